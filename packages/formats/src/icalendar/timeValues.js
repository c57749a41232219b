import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import { floorToDay, getZoneConverter, parseBasicTime } from '@daysheaf/core';
import ICAL from 'ical.js';
import { ItemError, quoteText } from '../importErrors.js';

/**
 * The zone fields of an event record. Both are null for floating time.
 * @typedef {{timeZone: string | null, customZone: object | null}} Zone
 */

/**
 * @typedef {object} TimeValue
 * @property {number} localMs The wall-clock time in `zone`.
 * @property {boolean} isDate
 * @property {Zone} zone
 */

/** The zone of dates, and of times that follow the viewer's clock. */
export const FLOATING_ZONE = { timeZone: null, customZone: null };
/** The zone of times that end in `Z`. */
export const UTC_ZONE = { timeZone: 'UTC', customZone: null };

// Besides the standard form, this accepts ISO 8601 separators and a time without seconds.
const TIME_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)(?:T?(\d\d):?(\d\d)(?::?(\d\d)(?:\.\d+)?)?)?(Z)?$/i;
const DURATION_PATTERN = /^[+-]?P(?=T?\d)(\d+W)?(\d+D)?(T(\d+H)?(\d+M)?(\d+S)?)?$/;
const EASTERNMOST_OFFSET_MS = 13 * HOUR_MS;

/**
 * Parses a DATE or DATE-TIME value.
 * @param {string} text
 * @param {() => Zone} [getZone] Called only for a time that is not UTC.
 * @returns {TimeValue}
 * @throws {ItemError}
 */
export function parseTimeValue(text, getZone = () => FLOATING_ZONE) {
  const [, year, month, day, hour, minute, second = '00', utcSuffix] =
    TIME_PATTERN.exec(text.replace(/\s/g, '')) ?? [];
  const isDate = hour === undefined;
  const localMs = parseBasicTime(
    `${year}${month}${day}${isDate ? '' : `T${hour}${minute}${second}`}`,
  );
  if (Number.isNaN(localMs)) throw new ItemError(`${quoteText(text)} is not a valid date or time.`);
  if (isDate) return { localMs, isDate, zone: FLOATING_ZONE };
  return { localMs, isDate, zone: utcSuffix ? UTC_ZONE : getZone() };
}

/**
 * Parses a DURATION value.
 * @param {string} text
 * @returns {{nominalMs: number, exactMs: number}} Days follow the wall clock; the rest is exact.
 * @throws {ItemError}
 */
export function parseDuration(text) {
  const upperCaseText = text.toUpperCase();
  if (!DURATION_PATTERN.test(upperCaseText)) {
    throw new ItemError(`${quoteText(text)} is not a valid duration.`);
  }
  const duration = ICAL.Duration.fromString(upperCaseText);
  const nominalMs = (duration.isNegative ? -1 : 1) * (duration.weeks * 7 + duration.days) * DAY_MS;
  return { nominalMs, exactMs: duration.toSeconds() * 1_000 - nominalMs };
}

/**
 * Returns the wall-clock time of a value in another zone. A floating value is taken as written, as
 * is any value when `targetZone` is floating.
 * @param {{localMs: number, zone: Zone}} value
 * @param {Zone} targetZone
 * @returns {number} Local milliseconds.
 */
export function convertToZone({ localMs, zone }, targetZone) {
  const source = getZoneConverter(zone);
  const target = getZoneConverter(targetZone);
  if (!source || !target || source === target) return localMs;
  return target.toLocalMs(source.toEpochMs(localMs));
}

/**
 * Returns the date that a value names in an all-day series. Outlook writes such a date as local
 * midnight in UTC without naming the zone, which is taken to lie between UTC-10 and UTC+13.
 * @param {{localMs: number, zone: Zone}} value
 * @returns {number} A local midnight.
 */
export function convertToDate({ localMs, zone }) {
  return floorToDay(zone === UTC_ZONE ? localMs + EASTERNMOST_OFFSET_MS : localMs);
}
