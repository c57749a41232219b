// When alarms and reminders are due, calculated without any code of the app.
import { DateTime } from 'luxon';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function memoize(compute) {
  const results = new Map();
  return (...parameters) => {
    const key = parameters.join();
    if (!results.has(key)) results.set(key, compute(...parameters));
    return results.get(key);
  };
}

const parseDate = memoize((date) => DateTime.fromISO(date, { zone: 'utc' }));
const parseTime = (date, time, zone) => DateTime.fromISO(`${date}T${time}`, { zone });

export const getWeekday = (date) => parseDate(date).weekday;

export const getDate = (timeMs, zone) => DateTime.fromMillis(timeMs, { zone }).toISODate();

/** A skipped time moves forward by the gap, and a repeated time is its first instant. */
export const getInstant = memoize((date, time, zone) =>
  Math.min(...parseTime(date, time, zone).getPossibleOffsets()),
);

export const isSkippedOrRepeated = memoize((date, time, zone) => {
  const dateTime = parseTime(date, time, zone);
  return dateTime.toFormat('HH:mm') !== time || dateTime.getPossibleOffsets().length > 1;
});

// These include the dates of both instants in every zone.
function listDates(fromMs, toMs) {
  const dates = [];
  for (let timeMs = fromMs - DAY_MS; timeMs < toMs + 2 * DAY_MS; timeMs += DAY_MS) {
    dates.push(new Date(timeMs).toISOString().slice(0, 10));
  }
  return dates;
}

/** Returns the dates from 2026 to 2029 that are within a day of a change of offset. */
export const listTransitionDates = memoize((zone) => {
  const getOffset = (timeMs) => DateTime.fromMillis(timeMs, { zone }).offset;
  return listDates(Date.UTC(2026, 11), Date.UTC(2029, 5)).filter(
    (date) => getOffset(Date.parse(date) - DAY_MS) !== getOffset(Date.parse(date) + 2 * DAY_MS),
  );
});

const isInRange = (at, { fromMs, toMs }) => at > fromMs && at <= toMs;

/** Returns `{at, date}` for each ring in `(fromMs, toMs]`. A one-off ring has no date. */
export function listAlarmTimes({ time, weekdays, ringAt, exceptions }, range, zone) {
  if (weekdays.length === 0) return isInRange(ringAt, range) ? [{ at: ringAt }] : [];
  return listDates(range.fromMs, range.toMs)
    .filter((date) => weekdays.includes(getWeekday(date)))
    .map((date) => ({ date, time, ...exceptions.find(({ id }) => id === date) }))
    .filter((ring) => ring.time !== null)
    .map((ring) => ({ date: ring.date, at: getInstant(ring.date, ring.time, zone) }))
    .filter(({ at }) => isInRange(at, range));
}

function isRepeatDate({ freq, weekdays, startDate }, date) {
  const start = parseDate(startDate);
  const { weekday, day, month, daysInMonth } = parseDate(date);
  const isAnchorDay = day === Math.min(start.day, daysInMonth);
  const matchesByFrequency = {
    daily: true,
    weekly: weekdays.length > 0 ? weekdays.includes(weekday) : weekday === start.weekday,
    monthly: isAnchorDay,
    yearly: isAnchorDay && month === start.month,
  };
  return date >= startDate && matchesByFrequency[freq];
}

/** Returns a reminder's instants in `(fromMs, toMs]`. */
export function listReminderTimes({ fireAt, repeat }, range, zone) {
  if (!repeat) return isInRange(fireAt, range) ? [fireAt] : [];
  return listDates(range.fromMs, range.toMs)
    .filter((date) => isRepeatDate(repeat, date))
    .map((date) => getInstant(date, repeat.time, zone))
    .filter((at) => isInRange(at, range));
}
