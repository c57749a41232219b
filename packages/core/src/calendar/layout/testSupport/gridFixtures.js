import { getDateRange } from '../../../time/localDates.js';
import { getPeriod } from '../periods.js';

export const NEW_YORK = 'America/New_York';

/** A week from Sunday in which a day is 140 dp wide and a minute is 1 dp high. */
export function createGeometry(date, { view = 'week', timeZone = NEW_YORK, ...overrides } = {}) {
  const { days } = getPeriod({ view, date, firstWeekday: 7, timeZone });
  const sizes = { width: 980, hourHeight: 60, rowHeight: 24, weekHeight: 100, headerHeight: 26 };
  return { days, timeZone, ...sizes, ...overrides };
}

export function createTimed(title, start, end) {
  return { title, allDay: false, startMs: Date.parse(start), endMs: Date.parse(end) };
}

export function createAllDay(title, start, end) {
  const [startMs, endMs] = [start, end].map((date) => getDateRange(date, {}, NEW_YORK).fromMs);
  return { title, allDay: true, start, end, startMs, endMs };
}
