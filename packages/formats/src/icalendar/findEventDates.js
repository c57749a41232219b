import { DAY_MS } from '@daysheaf/config';
import { getEventBounds, getEventDateRange } from '@daysheaf/core';

// Bounds ignore zones, and a date is a whole day.
const MARGIN_MS = 2 * DAY_MS;
const SUB_DAILY_PATTERN = /SECONDLY|MINUTELY|HOURLY|BYSECOND|BYMINUTE/;

// A rule that repeats within a day can use the whole expansion budget, so it counts as endless.
function getDates(event) {
  return event.recurrence?.rules.some((rule) => SUB_DAILY_PATTERN.test(rule))
    ? { firstDate: event.start.split('T')[0], lastDate: null }
    : getEventDateRange([event]);
}

function canExtend({ firstDate, lastDate }, event) {
  const { minMs, maxMs } = getEventBounds(event);
  const canBeLast = lastDate !== null && maxMs + MARGIN_MS > Date.parse(lastDate);
  return canBeLast || minMs - MARGIN_MS < Date.parse(firstDate);
}

/**
 * Finds the first and last dates on which any of many events occurs.
 * @param {object[]} events
 * @returns {import('../steps.js').Steps<{firstDate: string, lastDate: string | null} | null>} Null
 *   when nothing occurs. `lastDate` is null when a series never ends.
 */
export function* findEventDates(events) {
  let dates = null;
  for (const event of events) {
    yield;
    if (dates && !canExtend(dates, event)) continue;
    const { firstDate, lastDate } = getDates(event);
    if (!firstDate) continue;
    dates ??= { firstDate, lastDate };
    if (firstDate < dates.firstDate) dates.firstDate = firstDate;
    if (!lastDate || (dates.lastDate && lastDate > dates.lastDate)) dates.lastDate = lastDate;
  }
  return dates;
}
