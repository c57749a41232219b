/**
 * @param {number} localMs
 * @returns {number} The number of whole months since January of the year 0.
 */
export function getMonthIndex(localMs) {
  const date = new Date(localMs);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/**
 * @param {number} monthIndex A result of `getMonthIndex`.
 * @returns {number} The start of that month in local milliseconds.
 */
export function getMonthStartMs(monthIndex) {
  // `Date.UTC` reads the years 0 to 99 as 1900 to 1999, so the month is counted from 2000.
  return Date.UTC(2000, monthIndex - 2000 * 12);
}
