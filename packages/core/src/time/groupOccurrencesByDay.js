import { getDateRange, getLocalDate, shiftDate } from './localDates.js';
import { overlapsRange } from './overlapsRange.js';

/**
 * Lists the days of a range that have occurrences. One that spans several days appears on each.
 * @param {{startMs: number, endMs: number, allDay: boolean}[]} occurrences Sorted by `startMs`.
 * @param {{fromMs: number, toMs: number, timeZone: string}} range Whole local days.
 * @returns {{date: string, dayRange: object, occurrences: object[]}[]} All-day ones come first.
 */
export function groupOccurrencesByDay(occurrences, { fromMs, toMs, timeZone }) {
  const days = [];
  const endDate = getLocalDate(toMs, timeZone);
  let date = getLocalDate(fromMs, timeZone);
  for (; date < endDate; date = shiftDate(date, { days: 1 })) {
    const dayRange = getDateRange(date, { days: 1 }, timeZone);
    const dayOccurrences = occurrences
      .filter((occurrence) => overlapsRange(occurrence, dayRange))
      .sort((left, right) => right.allDay - left.allDay);
    if (dayOccurrences.length > 0) days.push({ date, dayRange, occurrences: dayOccurrences });
  }
  return days;
}
