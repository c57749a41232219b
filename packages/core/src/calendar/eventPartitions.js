import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import { canOverlapRange, getEventBounds } from './eventBounds.js';

const WEEK_MS = 7 * DAY_MS;
const MAX_CALENDAR_DAY_MS = 26 * HOUR_MS;
const UNBOUNDED_PARTITION = 'unbounded';

// Longer events are rounded to coarser steps, which keeps the number of partitions small.
function getStepWeekCount(spanMs) {
  if (spanMs <= WEEK_MS) return 1;
  return spanMs <= 52 * WEEK_MS ? 13 : 52;
}

/**
 * Names the storage partition of an event after the weeks, counted from 1970, that contain it.
 * @param {object} event
 * @returns {string} `<first week>_<exclusive last week>`, or `unbounded`.
 */
export function getEventPartition(event) {
  const { minMs, maxMs } = getEventBounds(event);
  if (!Number.isFinite(maxMs)) return UNBOUNDED_PARTITION;
  const stepWeekCount = getStepWeekCount(maxMs - minMs);
  const roundDown = (timeMs) => Math.floor(timeMs / WEEK_MS / stepWeekCount) * stepWeekCount;
  return `${roundDown(minMs)}_${roundDown(maxMs) + stepWeekCount}`;
}

/**
 * Tests whether a partition can hold an event of today or tomorrow in some zone.
 * @param {string} partition
 * @param {number} nowMs
 * @returns {boolean}
 */
export function isStartupEventPartition(partition, nowMs) {
  if (partition === UNBOUNDED_PARTITION) return true;
  const [minMs, maxMs] = partition.split('_').map((weekIndex) => weekIndex * WEEK_MS);
  return canOverlapRange(
    { minMs, maxMs },
    nowMs - MAX_CALENDAR_DAY_MS,
    nowMs + 2 * MAX_CALENDAR_DAY_MS,
  );
}

/**
 * Tests whether a partition holds only events that ended before today in every zone.
 * @param {string} partition
 * @param {number} nowMs
 * @returns {boolean}
 */
export function isPastEventPartition(partition, nowMs) {
  const endMs = partition.split('_')[1] * WEEK_MS;
  return !isStartupEventPartition(partition, nowMs) && endMs < nowMs;
}
