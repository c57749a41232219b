import { formatEventTime } from '@daysheaf/core';
import { formatInstant } from '../taskTimes.js';
import { getEpochMs } from './itemProperties.js';

/** @typedef {import('../../icalendar/timeValues.js').TimeValue} TimeValue */

/**
 * @param {TimeValue} time
 * @param {string} timeZone The user's.
 * @returns {string} A value of `dueAt`.
 */
export function formatDueAt(time, timeZone) {
  return time.isDate
    ? formatEventTime(time.localMs, true)
    : formatInstant(getEpochMs(time, timeZone));
}
