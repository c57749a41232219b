import { DAY_MS } from '@daysheaf/config';
import { DateTime } from 'luxon';
import { formatEventTime } from '../calendar/eventTimes.js';
import { getZoneConverter } from '../calendar/zoneConverters.js';

const parseDate = (date) => DateTime.fromISO(date, { zone: 'utc' });

/**
 * @param {number} instantMs
 * @param {string} timeZone
 * @returns {string} The `YYYY-MM-DD` date of the instant in `timeZone`.
 */
export function getLocalDate(instantMs, timeZone) {
  return formatEventTime(getZoneConverter({ timeZone }).toLocalMs(instantMs), true);
}

/**
 * @param {number} instantMs
 * @param {string} timeZone
 * @returns {boolean} Whether another instant has the same wall-clock time, as clocks go back.
 */
export function isRepeatedTime(instantMs, timeZone) {
  const { getOffsetMs } = getZoneConverter({ timeZone });
  const shiftMs = getOffsetMs(instantMs - DAY_MS) - getOffsetMs(instantMs + DAY_MS);
  return shiftMs > 0 && getOffsetMs(instantMs - shiftMs) !== getOffsetMs(instantMs + shiftMs);
}

/**
 * @param {number} instantMs
 * @param {string} timeZone
 * @returns {string} The `HH:mm` wall-clock time of the instant in `timeZone`.
 */
export function getLocalTime(instantMs, timeZone) {
  return formatEventTime(getZoneConverter({ timeZone }).toLocalMs(instantMs), false).slice(11, 16);
}

/**
 * @param {string} date `YYYY-MM-DD`.
 * @param {string} time `HH:mm`. A time that daylight saving skips moves forward, and one that it
 *   repeats is its first instant.
 * @param {string} timeZone
 * @returns {number} Epoch milliseconds.
 */
export function getInstantMs(date, time, timeZone) {
  return getZoneConverter({ timeZone }).toEpochMs(Date.parse(`${date}T${time}Z`));
}

/**
 * @param {string} date `YYYY-MM-DD`.
 * @param {{days?: number, months?: number, years?: number}} duration
 * @returns {string} The shifted date, clamped to the end of a shorter month.
 */
export function shiftDate(date, duration) {
  return parseDate(date).plus(duration).toISODate();
}

/**
 * @param {string} today `YYYY-MM-DD`.
 * @returns {{today: string, tomorrow: string, weekend: string, nextWeek: string}} The last two are
 *   the first Saturday and Monday after `today`.
 */
export function getPresetDates(today) {
  const findWeekday = (weekday) =>
    shiftDate(today, { days: ((weekday - parseDate(today).weekday + 13) % 7) + 1 });
  const tomorrow = shiftDate(today, { days: 1 });
  return { today, tomorrow, weekend: findWeekday(6), nextWeek: findWeekday(1) };
}

/**
 * @param {string} date `YYYY-MM-DD`.
 * @returns {string} The first date of the same month.
 */
export function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

/**
 * @param {string} startDate `YYYY-MM-DD`.
 * @param {{days?: number, months?: number}} duration
 * @param {string} timeZone
 * @returns {{fromMs: number, toMs: number, timeZone: string}} A range with an exclusive end.
 */
export function getDateRange(startDate, duration, timeZone) {
  return {
    fromMs: getInstantMs(startDate, '00:00', timeZone),
    toMs: getInstantMs(shiftDate(startDate, duration), '00:00', timeZone),
    timeZone,
  };
}

/**
 * Lays out a month as weeks of seven cells.
 * @param {string} monthStart The first date of the month.
 * @param {number} firstWeekday 1 for Monday to 7 for Sunday.
 * @returns {(string | null)[][]} Dates, and null for cells of adjacent months.
 */
export function listMonthWeeks(monthStart, firstWeekday) {
  const start = parseDate(monthStart);
  const leadingCount = (start.weekday - firstWeekday + 7) % 7;
  const weekCount = Math.ceil((leadingCount + start.daysInMonth) / 7);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, columnIndex) => {
      const day = weekIndex * 7 + columnIndex - leadingCount + 1;
      return day >= 1 && day <= start.daysInMonth ? start.set({ day }).toISODate() : null;
    }),
  );
}

/**
 * @param {string} date `YYYY-MM-DD`.
 * @returns {number} 1 for Monday to 7 for Sunday.
 */
export function getWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}
