import * as v from 'valibot';

/**
 * @typedef {object} Stopwatch
 * @property {number | null} startedAt The epoch milliseconds at which the elapsed time was
 *   `accumulatedMs`; null while stopped.
 * @property {number} accumulatedMs
 * @property {number[]} laps The elapsed milliseconds at the end of each lap, oldest first.
 */

/** @type {Stopwatch} */
export const IDLE_STOPWATCH = Object.freeze({ startedAt: null, accumulatedMs: 0, laps: [] });

const integerSchema = v.pipe(v.number(), v.safeInteger());

/** Validates a stored `Stopwatch`. */
export const stopwatchSchema = v.pipe(
  v.object({
    startedAt: v.nullable(integerSchema),
    accumulatedMs: integerSchema,
    laps: v.array(integerSchema),
  }),
  v.check(({ laps, accumulatedMs }) =>
    [...laps, accumulatedMs].every((totalMs, index) => totalMs >= (laps[index - 1] ?? 0)),
  ),
);

/** @type {(stopwatch: Stopwatch) => 'idle' | 'running' | 'stopped'} */
export function getStopwatchStatus({ startedAt, accumulatedMs, laps }) {
  if (startedAt !== null) return 'running';
  return accumulatedMs > 0 || laps.length > 0 ? 'stopped' : 'idle';
}

/** @type {(durationMs: number) => number} Rounds down, as a stopwatch's display does. */
export const toCentiseconds = (durationMs) => Math.floor(durationMs / 10);
