import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daysheaf/config';

/** Weekday codes of BYDAY, indexed like `Date.prototype.getUTCDay`. */
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

/** The weekday of 1 January 1970. */
export const EPOCH_WEEKDAY = 4;

/** The longest period of each FREQ value. */
export const MAX_PERIOD_MS = {
  SECONDLY: 1_000,
  MINUTELY: MINUTE_MS,
  HOURLY: HOUR_MS,
  DAILY: DAY_MS,
  WEEKLY: 7 * DAY_MS,
  MONTHLY: 31 * DAY_MS,
  YEARLY: 366 * DAY_MS,
};

/**
 * Splits a stored recurrence rule into its parts, without validating them.
 * @param {string} rule An RRULE value, such as `FREQ=WEEKLY;BYDAY=MO`.
 * @returns {Record<string, string>} Values by part name.
 */
export function splitRule(rule) {
  const parts = {};
  for (const part of rule.split(';')) {
    const nameLength = part.includes('=') ? part.indexOf('=') : part.length;
    parts[part.slice(0, nameLength)] = part.slice(nameLength + 1);
  }
  return parts;
}

/**
 * Joins parts into an RRULE value.
 * @param {Record<string, string>} parts
 * @returns {string}
 */
export function joinRule(parts) {
  return Object.entries(parts)
    .map((part) => part.join('='))
    .join(';');
}
