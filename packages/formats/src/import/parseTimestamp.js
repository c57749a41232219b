import { MINUTE_MS } from '@daysheaf/config';
import { getZoneConverter } from '@daysheaf/core';

const TIMESTAMP =
  /^(\d{4})[-/]?(\d\d)[-/]?(\d\d)(?:[T ](\d\d?):?(\d\d)(?::?(\d\d(?:\.\d{1,3})?)\d*)? ?(Z|UTC|([+-])(\d\d):?(\d\d)?)?)?$/i;

/**
 * @param {string | undefined} text A date or time with the year first, as in ISO 8601.
 * @param {string} [timeZone] Applies if `text` has no offset.
 * @returns {number | undefined} Epoch milliseconds.
 */
export function parseTimestamp(text = '', timeZone = 'UTC') {
  const match = TIMESTAMP.exec(text);
  if (!match) return undefined;
  const [year, month, day, hour, minute, second] = match
    .slice(1, 7)
    .map((part = 0) => Number(part));
  const [zone, sign, offsetHours = 0, offsetMinutes = 0] = match.slice(7);
  const localMs = Date.UTC(year, month - 1, day, hour, minute) + Math.round(second * 1_000);
  if (year < 1970 || new Date(localMs).getUTCMonth() !== month - 1) return undefined;
  if (!zone) return getZoneConverter({ timeZone }).toEpochMs(localMs);
  return localMs - (sign === '-' ? -1 : 1) * (offsetHours * 60 + Number(offsetMinutes)) * MINUTE_MS;
}
