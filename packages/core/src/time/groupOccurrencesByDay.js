import { overlapsRange } from './overlapsRange.js';

/**
 * Lists the days that have occurrences. One that spans several days appears on each.
 * @param {{startMs: number, endMs: number, allDay: boolean}[]} occurrences Sorted by `startMs`.
 * @param {{fromMs: number, toMs: number}[]} days
 * @returns {{day: object, dayOccurrences: object[]}[]} All-day ones come first.
 */
export function groupOccurrencesByDay(occurrences, days) {
  return days.flatMap((day) => {
    const dayOccurrences = occurrences
      .filter((occurrence) => overlapsRange(occurrence, day))
      .sort((left, right) => right.allDay - left.allDay);
    return dayOccurrences.length > 0 ? [{ day, dayOccurrences }] : [];
  });
}
