import { LIMITS } from '@daysheaf/config';

/** @typedef {import('./stopwatchSchema.js').Stopwatch} Stopwatch */

/** @type {(stopwatch: Stopwatch, nowMs: number) => number} Never less than `accumulatedMs`. */
export function getElapsedMs({ startedAt, accumulatedMs }, nowMs) {
  return accumulatedMs + (startedAt === null ? 0 : Math.max(0, nowMs - startedAt));
}

/** @type {(stopwatch: Stopwatch, nowMs: number) => Stopwatch} Leaves a running one unchanged. */
export function startStopwatch(stopwatch, nowMs) {
  return { ...stopwatch, startedAt: stopwatch.startedAt ?? nowMs };
}

/** @type {(stopwatch: Stopwatch, nowMs: number) => Stopwatch} */
export function stopStopwatch(stopwatch, nowMs) {
  return { ...stopwatch, startedAt: null, accumulatedMs: getElapsedMs(stopwatch, nowMs) };
}

/** @type {(stopwatch: Stopwatch) => boolean} */
export const hasReachedLapLimit = ({ laps }) => laps.length >= LIMITS.stopwatchLapCount;

/**
 * @param {Stopwatch} stopwatch
 * @param {number} nowMs
 * @returns {Stopwatch} `stopwatch` itself if it is stopped or has reached the lap limit.
 */
export function recordLap(stopwatch, nowMs) {
  if (stopwatch.startedAt === null || hasReachedLapLimit(stopwatch)) return stopwatch;
  const totalMs = getElapsedMs(stopwatch, nowMs);
  return { startedAt: nowMs, accumulatedMs: totalMs, laps: [...stopwatch.laps, totalMs] };
}

/**
 * Makes a running stopwatch continue from its last known time after the clock was set backwards.
 * @param {Stopwatch} stopwatch
 * @param {number} nowMs
 * @param {number} [previousNowMs] The previous reading of the clock for this `stopwatch`.
 * @returns {Stopwatch} `stopwatch` itself unless `nowMs` precedes `previousNowMs` or `startedAt`.
 */
export function correctClockRollback(stopwatch, nowMs, previousNowMs = nowMs) {
  const { startedAt } = stopwatch;
  if (startedAt === null || nowMs >= Math.max(startedAt, previousNowMs)) return stopwatch;
  return startStopwatch(stopStopwatch(stopwatch, previousNowMs), nowMs);
}
