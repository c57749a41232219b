import { LIMITS } from '@daysheaf/config';
import {
  calendarCollection,
  eventCollection,
  getEventDateRange,
  getOrCompute,
  pickFields,
} from '@daysheaf/core';
import { createImportReport } from '../createImportReport.js';
import { deriveId } from '../deriveId.js';
import { createFileError } from '../importErrors.js';
import { assertImportSize, assertStorableFields } from '../importLimits.js';
import { truncateText } from '../truncateText.js';
import { chooseCalendar } from './chooseCalendar.js';
import { createEventFields } from './createEventFields.js';
import { decodeContentLines } from './decodeContentLines.js';
import { groupEntries } from './groupEntries.js';
import { readCalendarEntries } from './readCalendarEntries.js';
import { readComponents } from './readComponents.js';

/**
 * @typedef {object} CalendarImport
 * @property {{id: string, name: string, isNew: boolean}} calendar
 * @property {{collection: string, id: string, fields: object}[]} records What to save: the events,
 *   preceded by the calendar when it is new. Empty when the file yields no event.
 * @property {number} eventCount A series counts once.
 * @property {number} newEventCount
 * @property {{title: string, explanation: string}[]} skipped Items that were left out.
 * @property {string[]} warnings Sentences about items that were changed or partly read.
 * @property {string[]} cancelledEventIds Existing events that the file cancels or replaces.
 * @property {string | null} firstDate
 * @property {string | null} lastDate Null when a series never ends.
 */

const MAX_TEXT_LENGTHS = Object.entries({
  title: LIMITS.eventTitleLength,
  location: LIMITS.eventLocationLength,
  notes: LIMITS.eventNotesLength,
});

function shortenTexts(entry, report) {
  for (const [fieldName, maxLength] of MAX_TEXT_LENGTHS) {
    const text = entry[fieldName] && truncateText(entry[fieldName], maxLength);
    if (text === entry[fieldName]) continue;
    entry[fieldName] = text;
    report.addWarning('Events whose text was too long and was shortened', entry.title);
  }
}

const pickContentFields = (event) => pickFields(event, Object.keys(eventCollection.fields));

/** The parts of a series that was split share one `externalId`. The earliest comes first. */
function groupStoredEvents(existingEvents, calendarId) {
  const eventsByExternalId = new Map();
  for (const event of existingEvents) {
    if (event.calendarId !== calendarId) continue;
    const parts = getOrCompute(eventsByExternalId, event.externalId, () => []);
    if (event.start < parts[0]?.start) parts.unshift(event);
    else parts.push(event);
  }
  return eventsByExternalId;
}

function createEventRecords(groups, calendarId, existingEvents, report) {
  const storedEvents = groupStoredEvents(existingEvents, calendarId);
  const result = { records: [], newEventCount: 0, cancelledEventIds: [] };
  for (const group of groups) {
    const { externalId, master, exceptions } = group;
    const [storedEvent, ...laterParts] = storedEvents.get(externalId) ?? [];
    const replacedIds = master ? laterParts.map(({ id }) => id) : [];
    const { title } = master ?? exceptions[0];
    const isCancelled = master
      ? master.isCancelled
      : !storedEvent && exceptions.every((exception) => exception.isCancelled);
    if (isCancelled) {
      if (storedEvent) result.cancelledEventIds.push(storedEvent.id, ...replacedIds);
      else report.skipped.push({ title, explanation: 'It is cancelled.' });
      continue;
    }
    report.readOrSkip(title, () => {
      const storedFields = storedEvent && !master ? pickContentFields(storedEvent) : undefined;
      const fields = { calendarId, externalId, ...createEventFields(group, storedFields, report) };
      // Only a series has parts whose size is not limited while it is read.
      if (fields.recurrence) assertStorableFields(eventCollection, fields);
      const id = storedEvent?.id ?? deriveId(calendarId, externalId);
      result.records.push({ collection: eventCollection.name, id, fields });
      result.cancelledEventIds.push(...replacedIds);
      if (!storedEvent) result.newEventCount += 1;
    });
  }
  return result;
}

/**
 * Converts an iCalendar file to records. It stores nothing. Ids are derived from the file, so
 * saving the result of a second import updates the records of the first.
 * @param {{
 *   bytes: Uint8Array,
 *   fileName: string,
 *   existingCalendars?: object[],
 *   existingEvents?: object[],
 * }} source The existing records exclude deleted ones.
 * @returns {CalendarImport}
 * @throws {import('@daysheaf/core').ServiceError} With reason `invalidFile` and a sentence for the
 *   user in `details.explanation`.
 */
export function parseCalendarFile({
  bytes,
  fileName,
  existingCalendars = [],
  existingEvents = [],
}) {
  assertImportSize(bytes.length);
  if (/\.zip$/i.test(fileName)) {
    throw createFileError(
      'fileName has the extension .zip',
      'This is a ZIP archive. Unpack it and choose one of the .ics files inside.',
    );
  }
  const report = createImportReport();
  const root = readComponents(decodeContentLines(bytes), report);
  const { statedName, entries } = readCalendarEntries(root, report);
  for (const entry of entries) shortenTexts(entry, report);
  const groups = groupEntries(entries, report);
  const { id, name, newFields } = chooseCalendar({
    statedName,
    fileName,
    groups,
    existingCalendars,
    existingEvents,
  });
  const { records, newEventCount, cancelledEventIds } = createEventRecords(
    groups,
    id,
    existingEvents,
    report,
  );
  const calendarRecord = { collection: calendarCollection.name, id, fields: newFields };
  return {
    calendar: { id, name, isNew: newFields !== null },
    records: newFields && records.length > 0 ? [calendarRecord, ...records] : records,
    eventCount: records.length,
    newEventCount,
    skipped: report.skipped,
    warnings: report.listWarnings(),
    cancelledEventIds,
    ...getEventDateRange(records.map((record) => ({ id: record.id, ...record.fields }))),
  };
}
