// A scan asks for the days of one month in turn.
let lastMonth = { monthIndex: 0, startMs: 0, endMs: 0 };

/**
 * @param {number} localMs
 * @returns {{monthIndex: number, startMs: number, endMs: number}} The month that holds it.
 *   `monthIndex` counts from January of the year 0, and `endMs` is exclusive.
 */
export function getMonth(localMs) {
  if (localMs >= lastMonth.startMs && localMs < lastMonth.endMs) return lastMonth;
  const date = new Date(localMs);
  const monthIndex = date.getUTCFullYear() * 12 + date.getUTCMonth();
  lastMonth = {
    monthIndex,
    startMs: getMonthStartMs(monthIndex),
    endMs: getMonthStartMs(monthIndex + 1),
  };
  return lastMonth;
}

/**
 * @param {number} monthIndex As in `getMonth`.
 * @returns {number} The start of that month in local milliseconds.
 */
export function getMonthStartMs(monthIndex) {
  // `Date.UTC` reads the years 0 to 99 as 1900 to 1999, so the month is counted from 2000.
  return Date.UTC(2000, monthIndex - 2000 * 12);
}
