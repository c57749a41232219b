import { createImportReport } from '../createImportReport.js';
import { createEventFields, getRecurrenceId } from '../icalendar/createEventFields.js';
import { decodeContentLines } from '../icalendar/decodeContentLines.js';
import { groupEntries } from '../icalendar/groupEntries.js';
import { readCalendarEntries } from '../icalendar/readCalendarEntries.js';
import { readComponents } from '../icalendar/readComponents.js';
import { runSteps } from '../steps.js';

/** @typedef {import('../icalendar/readComponents.js').Component} Component */
/** @typedef {import('../icalendar/readEntry.js').Entry & {component: Component}} SourceEntry */

/**
 * A single event or a series, with the components that it was read from.
 * @typedef {object} SourceEvent
 * @property {string} externalId
 * @property {object} record In the form of an own event, which core expands.
 * @property {SourceEntry} [master] Absent when the user is invited to some occurrences only.
 * @property {(SourceEntry & {id: string})[]} exceptions By ascending local recurrence id.
 */

const OTHER_ITEM_NAMES = ['VTODO', 'VJOURNAL', 'VFREEBUSY'];

const omitOtherItems = (calendar) => ({
  ...calendar,
  children: calendar.children.filter(({ name }) => !OTHER_ITEM_NAMES.includes(name)),
});

/**
 * @param {Uint8Array} bytes A server's response, in which one invalid byte must not hide the rest.
 * @returns {Component[]} The top-level components.
 * @throws {import('@daysheaf/core').ServiceError} `invalidFile` unless it is a whole calendar.
 */
export function parseCalendars(bytes) {
  const blocks = runSteps(decodeContentLines(bytes, { fatal: false }));
  return runSteps(readComponents(blocks, createImportReport())).children;
}

/**
 * Reads the events that are not cancelled.
 * @param {Component[]} calendars
 * @returns {{events: SourceEvent[], skipped: {title: string, explanation: string}[]}}
 */
export function readSourceEvents(calendars) {
  const report = createImportReport();
  const root = { name: '', lines: new Map(), children: calendars.map(omitOtherItems) };
  const { entries, componentsByEntry } = runSteps(readCalendarEntries(root, report));
  const addComponent = (entry) => ({ ...entry, component: componentsByEntry.get(entry) });

  function readGroup(group) {
    const record = runSteps(createEventFields(group, undefined, report));
    const exceptions = group.exceptions
      .map((entry) => ({ ...addComponent(entry), id: getRecurrenceId(entry.recurrenceId, record) }))
      .sort((left, right) => left.id.localeCompare(right.id));
    const master = group.master && addComponent(group.master);
    return { externalId: group.externalId, record, master, exceptions };
  }

  const events = runSteps(groupEntries(entries, report)).flatMap((group) => {
    const entry = group.master ?? group.exceptions.find(({ isCancelled }) => !isCancelled);
    if (!entry || entry.isCancelled) return [];
    return report.readOrSkip(entry.title, () => readGroup(group)) ?? [];
  });
  return { events, skipped: report.skipped };
}

/**
 * Reads a CalDAV resource, which holds one event. It is locked when an edit could not keep it
 * consistent: a part was skipped, or it lacks its series or the UID that joins the parts.
 * @param {Uint8Array} bytes
 * @returns {{
 *   source?: SourceEvent & {calendar: Component, isLocked: boolean},
 *   skipped: {title: string, explanation: string}[],
 * }}
 */
export function readCalendarObject(bytes) {
  let calendars;
  try {
    calendars = parseCalendars(bytes);
  } catch (error) {
    if (error.reason !== 'invalidFile') throw error;
    return { skipped: [{ title: '', explanation: 'The server sent it incomplete or damaged.' }] };
  }
  const { events, skipped } = readSourceEvents(calendars);
  for (const { record } of events.slice(1)) {
    skipped.push({ title: record.title, explanation: 'It is stored inside another event.' });
  }
  const isLocked = skipped.length > 0 || calendars.length > 1 || !events[0]?.master?.uid;
  return { source: events[0] && { ...events[0], calendar: calendars[0], isLocked }, skipped };
}
