import { LIMITS } from '@daysheaf/config';
import { calendarCollection, eventCollection } from '@daysheaf/core';
import isEqual from 'fast-deep-equal';
import { createImportReport } from '../createImportReport.js';
import { mapInSteps, runStepsInSlices } from '../steps.js';
import { truncateText } from '../truncateText.js';
import { chooseCalendar } from './chooseCalendar.js';
import { findEventDates } from './findEventDates.js';
import { groupEntries } from './groupEntries.js';
import { indexAccount } from './indexAccount.js';
import { planEvents } from './planEvents.js';

/**
 * The events of one file.
 * @typedef {object} CalendarContent
 * @property {string} fileName Names a new calendar, unless the file states a name.
 * @property {string} [statedName]
 * @property {string} [statedId] The id of the calendar that Daysheaf exported.
 * @property {import('./readEntry.js').Entry[]} entries
 */

/**
 * @typedef {object} CalendarPlan
 * @property {{collection: string, id: string, fields: object}[]} records The new calendars, then the
 *   new and the changed events. They replace the stored fields.
 * @property {{collection: string, id: string}[]} deletions Events that are cancelled or replaced.
 * @property {number} newCalendarCount
 * @property {number} newEventCount A series counts once.
 * @property {number} updatedEventCount
 * @property {number} unchangedEventCount
 * @property {{firstDate: string, lastDate: string | null} | null} eventDates
 * @property {import('../import/importTypes.js').Remark[]} skipped
 * @property {import('../import/importTypes.js').Remark[]} omissions
 */

const MAX_TEXT_LENGTHS = Object.entries({
  title: LIMITS.eventTitleLength,
  location: LIMITS.eventLocationLength,
  notes: LIMITS.eventNotesLength,
});

function shortenTexts(entry, report) {
  let result = entry;
  for (const [fieldName, maxLength] of MAX_TEXT_LENGTHS) {
    const text = entry[fieldName] && truncateText(entry[fieldName], maxLength);
    if (text === entry[fieldName]) continue;
    result = { ...result, [fieldName]: text };
    report.addWarning('Events whose text was too long and was shortened', result.title);
  }
  return result;
}

// Each file sees what the earlier ones added, as if they were imported one after the other.
function* applyFile(content, { account, report, calendarRecords, eventRecords, deletedIds }) {
  const entries = yield* mapInSteps(content.entries, (entry) => shortenTexts(entry, report));
  const groups = yield* groupEntries(entries, report);
  const { id, newFields } = yield* chooseCalendar(content, groups, account);
  const changes = yield* planEvents(groups, { calendarId: id, account, report });
  if (newFields && changes.records.length > 0) {
    account.calendars.push({ id, ...newFields });
    calendarRecords.push({ collection: calendarCollection.name, id, fields: newFields });
  }
  for (const record of changes.records) {
    account.saveEvent({ id: record.id, ...record.fields });
    eventRecords.set(record.id, record);
    deletedIds.delete(record.id);
    yield;
  }
  for (const eventId of changes.deletedIds) {
    account.deleteEvent(eventId);
    eventRecords.delete(eventId);
    if (account.getStoredEvent(eventId)) deletedIds.add(eventId);
    yield;
  }
}

const hasChanges = (event, fields) =>
  Object.keys(fields).some((name) => !isEqual(event[name], fields[name]));

/**
 * The steps of `planCalendars`.
 * @param {CalendarContent[]} contents
 * @param {{existingCalendars: object[], existingEvents: object[]}} stored
 * @param {import('../createImportReport.js').ImportReport} report
 * @returns {import('../steps.js').Steps<CalendarPlan>}
 */
export function* planCalendarsInSteps(contents, { existingCalendars, existingEvents }, report) {
  const account = yield* indexAccount(existingCalendars, contents.length > 0 ? existingEvents : []);
  const calendarRecords = [];
  const eventRecords = new Map();
  const deletedIds = new Set();
  for (const content of contents) {
    yield* applyFile(content, { account, report, calendarRecords, eventRecords, deletedIds });
  }

  const changedRecords = [];
  const events = [];
  let newEventCount = 0;
  for (const record of eventRecords.values()) {
    const storedEvent = account.getStoredEvent(record.id);
    if (!storedEvent) newEventCount += 1;
    if (!storedEvent || hasChanges(storedEvent, record.fields)) changedRecords.push(record);
    events.push({ id: record.id, ...record.fields });
    yield;
  }
  return {
    records: [...calendarRecords, ...changedRecords],
    deletions: [...deletedIds].map((id) => ({ collection: eventCollection.name, id })),
    newCalendarCount: calendarRecords.length,
    newEventCount,
    updatedEventCount: changedRecords.length - newEventCount,
    unchangedEventCount: events.length - changedRecords.length,
    eventDates: yield* findEventDates(events),
    skipped: report.skipped,
    omissions: report.listOmissions(),
  };
}

/**
 * Converts the events of some files to records. It stores nothing. Ids are derived from the files,
 * so saving the result of a second import updates the records of the first.
 * @param {CalendarContent[]} contents
 * @param {{
 *   existingCalendars: object[],
 *   existingEvents: object[],
 *   pause: import('../import/importTypes.js').Pause,
 * }} stored The existing records exclude deleted ones.
 * @returns {Promise<CalendarPlan>}
 */
export function planCalendars(contents, { pause, ...stored }) {
  return runStepsInSlices(planCalendarsInSteps(contents, stored, createImportReport()), pause);
}
