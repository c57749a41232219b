import { HOUR_MS } from '@daysheaf/config';
import { formatUtcTime, getInstantMs, getLocalTime } from '@daysheaf/core';

const TIME_PATTERN = /^[1-8]\d{3}-\d\d-\d\d(T\d\d:\d\d:\d\dZ)?$/;
const DEFAULT_START_TIME = '09:00';

/** Tests whether a route parameter is a date or a UTC instant that exists. */
export const isValidTime = (text) =>
  TIME_PATTERN.test(text) && Boolean(new Date(text).toJSON()?.startsWith(text.slice(0, 10)));

function getDefaultStartMs(date, nowMs, { today, timeZone }) {
  if (date !== today) return getInstantMs(date, DEFAULT_START_TIME, timeZone);
  const hourStart = `${getLocalTime(nowMs, timeZone).slice(0, 2)}:00`;
  return getInstantMs(today, hourStart, timeZone) + HOUR_MS;
}

function getInitialTimes({ date, start, end }, nowMs, formatter) {
  const { today, timeZone } = formatter;
  if (isValidTime(start) && isValidTime(end) && start.length === end.length && start < end) {
    const allDay = !start.includes('T');
    return { allDay, start, end, timeZone: allDay ? null : timeZone };
  }
  const startMs = getDefaultStartMs(
    isValidTime(date) ? date.slice(0, 10) : today,
    nowMs,
    formatter,
  );
  return {
    allDay: false,
    start: formatUtcTime(startMs),
    end: formatUtcTime(startMs + HOUR_MS),
    timeZone,
  };
}

/**
 * @param {{date?: string, start?: string, end?: string}} params Route parameters.
 * @param {number} nowMs
 * @param {object} formatter
 * @returns {object} The fields of a new event: the given period, else an hour on the given day.
 */
export function createInitialFields(params, nowMs, formatter) {
  const times = getInitialTimes(params, nowMs, formatter);
  return { title: '', location: '', notes: '', times, rule: null, alerts: [], guests: [] };
}
