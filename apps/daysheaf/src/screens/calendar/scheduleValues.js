import {
  formatUtcTime,
  getInstantMs,
  getLocalDate,
  getLocalTime,
  parseTimeOfDay,
  shiftDate,
} from '@daysheaf/core';
import { INVALID_TIME_MESSAGE } from '@daysheaf/ui';

/**
 * An event's times as the editor shows them.
 * @typedef {object} Schedule
 * @property {boolean} allDay
 * @property {string} startDate
 * @property {string} startTime Typed text.
 * @property {string} endDate Inclusive.
 * @property {string} endTime Typed text.
 * @property {string} timeZone
 */

/** @returns {Schedule} */
export function convertToSchedule({ allDay, start, end, timeZone: eventZone }, formatter) {
  const timeZone = eventZone ?? formatter.timeZone;
  if (allDay) {
    return {
      allDay,
      startDate: start,
      startTime: formatter.formatTimeOfDay('09:00'),
      endDate: shiftDate(end, { days: -1 }),
      endTime: formatter.formatTimeOfDay('10:00'),
      timeZone,
    };
  }
  const formatDate = (instant) => getLocalDate(Date.parse(instant), timeZone);
  const formatTime = (instant) =>
    formatter.formatTimeOfDay(getLocalTime(Date.parse(instant), timeZone));
  return {
    allDay,
    startDate: formatDate(start),
    startTime: formatTime(start),
    endDate: formatDate(end),
    endTime: formatTime(end),
    timeZone,
  };
}

/** @returns {string | undefined} The message for a typed time that cannot be read. */
export function findScheduleError({ allDay, startTime, endTime }) {
  return allDay || [startTime, endTime].every(parseTimeOfDay) ? undefined : INVALID_TIME_MESSAGE;
}

// An unchanged wall-clock time keeps its instant, which can lie in an hour that occurs twice.
function resolveInstant(date, timeText, timeZone, baseInstant) {
  const time = parseTimeOfDay(timeText);
  const baseMs = Date.parse(baseInstant);
  const isUnchanged =
    baseInstant?.includes('T') &&
    getLocalDate(baseMs, timeZone) === date &&
    getLocalTime(baseMs, timeZone) === time;
  return isUnchanged ? baseInstant : formatUtcTime(getInstantMs(date, time, timeZone));
}

/**
 * @param {Schedule} schedule
 * @param {object} [baseTimes] The times on which the editor was opened.
 * @returns {object | null} Event times, or null while a typed time cannot be read.
 */
export function convertToTimes(schedule, baseTimes) {
  const { allDay, startDate, startTime, endDate, endTime, timeZone } = schedule;
  if (findScheduleError(schedule)) return null;
  if (allDay) {
    return { allDay, start: startDate, end: shiftDate(endDate, { days: 1 }), timeZone: null };
  }
  return {
    allDay,
    start: resolveInstant(startDate, startTime, timeZone, baseTimes?.start),
    end: resolveInstant(endDate, endTime, timeZone, baseTimes?.end),
    timeZone,
  };
}

/**
 * Moves the end so that an event with a new start keeps its length.
 * @param {Schedule} schedule With the new start.
 * @param {Schedule} previousSchedule The last schedule whose times could be read.
 * @param {object} formatter
 * @returns {Schedule}
 */
export function keepDuration(schedule, previousSchedule, formatter) {
  const [times, previousTimes] = [convertToTimes(schedule), convertToTimes(previousSchedule)];
  if (!times || !previousTimes) return schedule;
  const durationMs = Date.parse(previousTimes.end) - Date.parse(previousTimes.start);
  if (durationMs < (times.allDay ? 1 : 0)) return schedule;
  const end = formatUtcTime(Date.parse(times.start) + durationMs).slice(0, times.start.length);
  const { endDate, endTime } = convertToSchedule({ ...times, end }, formatter);
  return { ...schedule, endDate, ...(!times.allDay && { endTime }) };
}
