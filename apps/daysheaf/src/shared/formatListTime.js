import { getLocalDate } from '@daysheaf/core';

/** @type {(instantMs: number, formatter: object) => string} Today's time, else the date. */
export function formatListTime(instantMs, { timeZone, today, formatTime, formatRelativeDate }) {
  const date = getLocalDate(instantMs, timeZone);
  return date === today ? formatTime(instantMs) : formatRelativeDate(date);
}
