import { findIanaZone } from '../zoneNames.js';
import { applyContent, getContent } from './applyContent.js';
import { getEntry, getShownZone } from './externalEvents.js';
import {
  addTimeFormat,
  DATE_LIST_NAMES,
  formatDateLine,
  readTimeFormat,
  setRecurrenceId,
  setRules,
  setTimes,
} from './timeProperties.js';

// Core edits a resource as it edits an own event's record. This module writes the difference
// between the two records into copies of the resource's components.

/** @typedef {import('./readSourceEvents.js').SourceEvent} SourceEvent */

const hasChanged = (value, oldValue) => JSON.stringify(value) !== JSON.stringify(oldValue);
const hasMoved = (times, oldTimes) => times.start !== oldTimes.start || times.end !== oldTimes.end;
const copyComponent = ({ component }) => ({ ...component, lines: new Map(component.lines) });

/**
 * Returns the record that core edits. Each override names its `origin`, which core's copies keep.
 * @param {SourceEvent} source
 * @returns {object}
 */
export function getEditableRecord(source) {
  const overrides = source.record.overrides.map((override) => {
    const entry = getEntry(source, { recurrenceId: override.id });
    return { ...override, timeZone: getShownZone(entry, source.record), origin: override };
  });
  return { ...source.record, overrides };
}

function removeSeriesProperties({ lines }) {
  for (const name of ['RRULE', 'RDATE', 'EXDATE', 'RECURRENCE-ID']) lines.delete(name);
}

// Copies the VEVENT of `origin`, or else of the series, as one that describes a single occurrence.
function copyOccurrence(source, origin, content) {
  const component = copyComponent(getEntry(source, { recurrenceId: origin?.id }));
  if (!origin) removeSeriesProperties(component);
  applyContent(component, content, getContent(source.record, origin));
  return component;
}

// The edited occurrence remains, with its own guests and properties, when the repetition ends.
function rebuildRemainingOccurrence({ source, record, format, occurrence }) {
  const { id } = getEntry(source, occurrence);
  const origin = source.record.overrides.find((override) => override.id === id);
  const component = copyOccurrence(source, origin, record);
  removeSeriesProperties(component);
  setTimes(component, record, format);
  return component;
}

function rebuildMaster({ source, record, format, isMoved }) {
  const oldRecord = source.record;
  const component = copyComponent(source.master);
  applyContent(component, record, oldRecord);
  if (isMoved) setTimes(component, record, format);
  if (isMoved || hasChanged(record.recurrence, oldRecord.recurrence)) {
    setRules(component, record.recurrence?.rules ?? [], format);
  }
  for (const [name, listName] of Object.entries(DATE_LIST_NAMES)) {
    if (isMoved || hasChanged(record[listName], oldRecord[listName])) {
      const lines = record[listName].map((item) => formatDateLine(name, item, format));
      component.lines.set(name, lines);
    }
  }
  return component;
}

function rebuildException({ source, record, calendar, format, isMoved, viewerZone }, override) {
  const { origin, id, includesFuture, allDay, start, timeZone } = override;
  const component = copyOccurrence(source, origin, getContent(record, override));
  if (isMoved || id !== origin?.id || includesFuture !== origin.includesFuture) {
    setRecurrenceId(component, override, format);
  }
  const isInstant = start.endsWith('Z');
  if (!origin || hasMoved(override, origin) || (isMoved && !isInstant)) {
    const hasOwnZone = timeZone && findIanaZone(timeZone) !== (record.timeZone ?? viewerZone);
    const hasOwnFormat = allDay || record.allDay || (isInstant && hasOwnZone);
    setTimes(component, override, hasOwnFormat ? addTimeFormat(calendar, override) : format);
  }
  return component;
}

/**
 * Creates the components of a resource from an edited record.
 * @param {SourceEvent & {calendar: object}} source
 * @param {object} record An edited result of `getEditableRecord(source)`.
 * @param {{occurrence: object, viewerZone: string}} edit `occurrence` is the edited one, as read.
 * @returns {{calendar: object, entries: {id?: string, component: object}[]}} The VCALENDAR without
 *   VEVENTs, and the VEVENTs with their recurrence ids.
 */
export function rebuildCalendar(source, record, { occurrence, viewerZone }) {
  const { record: oldRecord, master, exceptions } = source;
  const children = source.calendar.children.filter(({ name }) => name !== 'VEVENT');
  const calendar = { ...source.calendar, children };
  const getZone = ({ allDay, timeZone, customZone }) => [
    allDay,
    findIanaZone(timeZone),
    customZone,
  ];
  const hasNewZone = hasChanged(getZone(record), getZone(oldRecord));
  const format = hasNewZone
    ? addTimeFormat(calendar, record)
    : readTimeFormat(master ?? getEntry(source, occurrence), viewerZone);
  const isMoved = hasNewZone || hasMoved(record, oldRecord);
  const context = { source, record, calendar, format, isMoved, occurrence, viewerZone };
  if (oldRecord.recurrence && !record.recurrence) {
    return { calendar, entries: [{ component: rebuildRemainingOccurrence(context) }] };
  }

  // Other apps can show an exception despite its EXDATE. A rewritten EXDATE list also replaces the
  // exceptions that cancel an occurrence.
  const hasNewExclusions = isMoved || hasChanged(record.excludedDates, oldRecord.excludedDates);
  const droppedIds = new Set(hasNewExclusions ? record.excludedDates.map(({ id }) => id) : []);
  const entries = [
    ...(master ? [{ component: rebuildMaster(context) }] : []),
    ...record.overrides
      .filter(({ id, includesFuture }) => includesFuture || !droppedIds.has(id))
      .map((override) => ({ id: override.id, component: rebuildException(context, override) })),
    ...exceptions
      .filter(({ isCancelled }) => isCancelled && !hasNewExclusions)
      .map((exception) => ({ id: exception.id, component: copyComponent(exception) })),
  ];
  return { calendar, entries };
}
