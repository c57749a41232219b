import { formatCentiseconds } from '../time/clockDigits.js';
import { toCentiseconds } from './stopwatchSchema.js';

const CENTISECONDS_PER_HOUR = 360_000;

/**
 * @typedef {object} Lap Its times are in centiseconds.
 * @property {number} number From 1.
 * @property {number} duration The difference of two rounded totals, so that durations add up.
 * @property {number} total
 */

/**
 * @param {number[]} laps A stopwatch's `laps`.
 * @param {number} elapsedMs
 * @param {number} [index] The index in `laps`; by default, that of the unfinished lap.
 * @returns {Lap} The lap as of `elapsedMs`.
 */
export function getLap(laps, elapsedMs, index = laps.length) {
  const total = toCentiseconds(elapsedMs);
  return { number: index + 1, duration: total - toCentiseconds(laps[index - 1] ?? 0), total };
}

/**
 * @param {number[]} laps A stopwatch's `laps`.
 * @returns {(Lap & {rank: 'fastest' | 'slowest' | null})[]} The finished laps, oldest first. Equal
 *   durations share a rank, and no lap has one unless two durations differ.
 */
export function listLaps(laps) {
  const finishedLaps = laps.map((totalMs, index) => getLap(laps, totalMs, index));
  const durations = finishedLaps.map(({ duration }) => duration);
  const [minimum, maximum] = [Math.min(...durations), Math.max(...durations)];
  const ranks = new Map(
    minimum < maximum
      ? [
          [minimum, 'fastest'],
          [maximum, 'slowest'],
        ]
      : [],
  );
  return finishedLaps.map((lap) => ({ ...lap, rank: ranks.get(lap.duration) ?? null }));
}

/**
 * @param {number[]} laps A stopwatch's `laps`.
 * @param {number} elapsedMs
 * @param {string} decimalMark
 * @returns {string} Tab-separated lines: a header, each finished lap, and the unfinished lap unless
 *   its duration is 0. Times always have hours, without which `01:02` could mean 62 minutes.
 */
export function formatLapTable(laps, elapsedMs, decimalMark) {
  const formatCell = (count) =>
    (count < CENTISECONDS_PER_HOUR ? '0:' : '') + formatCentiseconds(count, decimalMark);
  const unfinishedLap = getLap(laps, elapsedMs);
  const lines = [...listLaps(laps), ...(unfinishedLap.duration > 0 ? [unfinishedLap] : [])].map(
    ({ number, duration, total }) => [number, formatCell(duration), formatCell(total)].join('\t'),
  );
  return ['Lap\tLap time\tTotal', ...lines].join('\n');
}
