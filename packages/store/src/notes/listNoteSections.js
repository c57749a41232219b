import { getLocalDate, shiftDate } from '@daysheaf/core';
import { findPrefixLength } from '../findPrefixLength.js';

const PERIOD_DAY_COUNTS = { today: 0, yesterday: 1, last7Days: 7, last30Days: 30 };

/**
 * Splits the result of `selectListedNotes` into consecutive sections.
 * @param {object[]} notes
 * @param {{sortOrder: string, today: string, timeZone: string}} options
 * @returns {{id: string, notes: object[]}[]} An `id` is `pinned`, `unpinned` (in the title order),
 *   `today`, `yesterday`, `last7Days`, `last30Days` or an earlier month as `YYYY-MM`.
 */
export function listNoteSections(notes, { sortOrder, today, timeZone }) {
  const periods = Object.entries(PERIOD_DAY_COUNTS).map(([id, dayCount]) => ({
    id,
    startDate: shiftDate(today, { days: -dayCount }),
  }));
  function getSectionId(note) {
    if (note.pinned) return 'pinned';
    if (sortOrder === 'title') return 'unpinned';
    const date = getLocalDate(note[sortOrder], timeZone);
    return periods.find(({ startDate }) => date >= startDate)?.id ?? date.slice(0, 7);
  }

  const sections = [];
  const remainingNotes = [...notes];
  while (remainingNotes.length > 0) {
    const id = getSectionId(remainingNotes[0]);
    const noteCount = findPrefixLength(remainingNotes, (note) => getSectionId(note) === id);
    sections.push({ id, notes: remainingNotes.splice(0, noteCount) });
  }
  return sections;
}
