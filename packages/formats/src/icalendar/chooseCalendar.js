import { CALENDAR_COLOURS, LIMITS } from '@daysheaf/config';
import { getOrCompute } from '@daysheaf/core';
import { deriveId } from '../deriveId.js';
import { truncateText } from '../truncateText.js';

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
function findByContent(groups, existingCalendars, existingEvents) {
  const groupsByExternalId = new Map(groups.map((group) => [group.externalId, group]));
  function isInFile({ externalId, title }) {
    const group = groupsByExternalId.get(externalId);
    if (!group) return false;
    const entry = group.master ?? group.exceptions[0];
    return externalId.length >= MIN_UNIQUE_ID_LENGTH || entry.title === title;
  }

  const eventsByCalendarId = new Map();
  for (const event of existingEvents) {
    getOrCompute(eventsByCalendarId, event.calendarId, () => []).push(event);
  }
  const matches = existingCalendars
    .map((calendar) => {
      const events = eventsByCalendarId.get(calendar.id) ?? [];
      return { calendar, eventCount: events.length, sharedCount: events.filter(isInFile).length };
    })
    .filter(({ eventCount, sharedCount }) => 2 * sharedCount > Math.min(eventCount, groups.length));
  return matches.sort((left, right) => right.sharedCount - left.sharedCount)[0]?.calendar;
}

function chooseLeastUsedColour(existingCalendars) {
  const countUses = (hex) => existingCalendars.filter(({ colour }) => colour === hex).length;
  const colours = CALENDAR_COLOURS.map(({ hex }) => hex);
  return colours.sort((left, right) => countUses(left) - countUses(right))[0];
}

/**
 * Chooses the calendar that receives a file: the one that an earlier import of it created, else a
 * new one.
 * @param {{
 *   statedName: string,
 *   fileName: string,
 *   groups: import('./groupEntries.js').EntryGroup[],
 *   existingCalendars: object[],
 *   existingEvents: object[],
 * }} source
 * @returns {{id: string, name: string, newFields: object | null}} `newFields` is null for an
 *   existing calendar, which keeps the name, colour and visibility that the user gave it.
 */
export function chooseCalendar({
  statedName,
  fileName,
  groups,
  existingCalendars,
  existingEvents,
}) {
  const sourceName = truncateText(statedName || getNameFromFile(fileName), LIMITS.externalIdLength);
  const sameNameCalendar = existingCalendars.find((calendar) => calendar.sourceName === sourceName);
  const existingCalendar =
    (statedName ? sameNameCalendar : null) ??
    findByContent(groups, existingCalendars, existingEvents) ??
    sameNameCalendar;
  if (existingCalendar) {
    return { id: existingCalendar.id, name: existingCalendar.name, newFields: null };
  }
  const name = truncateText(sourceName, LIMITS.calendarNameLength);
  const colour = chooseLeastUsedColour(existingCalendars);
  return {
    id: deriveId('calendar', sourceName),
    name,
    newFields: { name, colour, visible: true, sourceName },
  };
}
