import { CALENDAR_COLOURS, LIMITS } from '@daysheaf/config';
import { deriveId } from '../deriveId.js';
import { truncateText } from '../truncateText.js';
import { isRecordId } from './exportedIds.js';

// Shorter UIDs are often counters, which unrelated files share.
const MIN_UNIQUE_ID_LENGTH = 32;

// Browsers append a number to the name of a file that is downloaded again.
function getNameFromFile(fileName) {
  return (
    fileName
      .replace(/\.\w+$/, '')
      .replace(/ ?\(\d+\)$/, '')
      .trim() || 'Imported calendar'
  );
}

// Finds the calendar that holds most of the file's events, or most of whose events are in the file.
function* findByContent(groups, account) {
  const sharedCounts = new Map();
  for (const { externalId, master, exceptions } of groups) {
    const { title } = master ?? exceptions[0];
    const exportedEvent = account.findExportedEvent(externalId);
    for (const event of exportedEvent ? [exportedEvent] : account.listEvents(externalId)) {
      if (externalId.length < MIN_UNIQUE_ID_LENGTH && event.title !== title) continue;
      sharedCounts.set(event.calendarId, (sharedCounts.get(event.calendarId) ?? 0) + 1);
    }
    yield;
  }
  const countShared = ({ id }) => sharedCounts.get(id) ?? 0;
  const isMatch = (calendar) =>
    2 * countShared(calendar) > Math.min(account.countEvents(calendar.id), groups.length);
  return account.calendars
    .filter(isMatch)
    .sort((left, right) => countShared(right) - countShared(left))[0];
}

function chooseLeastUsedColour(existingCalendars) {
  const countUses = (hex) => existingCalendars.filter(({ colour }) => colour === hex).length;
  const colours = CALENDAR_COLOURS.map(({ hex }) => hex);
  return colours.sort((left, right) => countUses(left) - countUses(right))[0];
}

/**
 * Chooses the calendar that receives a file: the one that it was exported from or that an earlier
 * import of it created, else a new one.
 * @param {import('./planCalendars.js').CalendarContent} content
 * @param {import('./groupEntries.js').EntryGroup[]} groups
 * @param {import('./indexAccount.js').AccountIndex} account
 * @returns {import('../steps.js').Steps<{id: string, newFields: object | null}>} `newFields` is null
 *   for an existing calendar, which keeps the name, colour and visibility that the user gave it.
 */
export function* chooseCalendar({ statedName, statedId, fileName }, groups, account) {
  const sourceName = truncateText(statedName || getNameFromFile(fileName), LIMITS.externalIdLength);
  // Two exported calendars can have one name.
  const exportedId = isRecordId(statedId) ? statedId : null;
  const namedCalendar = account.calendars.find((calendar) =>
    exportedId ? calendar.id === exportedId : calendar.sourceName === sourceName,
  );
  const existingCalendar =
    (statedName ? namedCalendar : null) ?? (yield* findByContent(groups, account)) ?? namedCalendar;
  if (existingCalendar) return { id: existingCalendar.id, newFields: null };
  const name = truncateText(sourceName, LIMITS.calendarNameLength);
  const colour = chooseLeastUsedColour(account.calendars);
  return {
    id: exportedId ?? deriveId('calendar', sourceName),
    newFields: { name, colour, visible: true, sourceName },
  };
}
