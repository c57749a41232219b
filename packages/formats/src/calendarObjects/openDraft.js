import { formatUtcTime, getEventFields, parseBasicTime, ServiceError } from '@daysheaf/core';
import { findIanaZone } from '../zoneNames.js';
import { formatComponent, listValidProperties, setProperty } from './contentLines.js';
import {
  createExternalEvent,
  findSourceOccurrence,
  getEntry,
  isExceptionOf,
} from './externalEvents.js';
import { readCalendarObject } from './readSourceEvents.js';
import { addTimeFormat, readTimeFormat, setTimeList, setTimes } from './timeProperties.js';

/**
 * An instance that `findObjectEvent` found.
 * @typedef {object} EditTarget
 * @property {Uint8Array} bytes The resource.
 * @property {string | null} recurrenceId
 * @property {import('./externalEvents.js').Viewer} viewer
 * @property {number} nowMs
 */

/**
 * A parsed resource whose components an edit mutates. Everything else keeps its value as read: the
 * source event, the viewer, and the `occurrence`, `entry`, `times` and `guests` of the instance.
 * @typedef {ReturnType<typeof openDraft>} Draft
 */

/** The properties that make a VEVENT part of a series. */
export const SERIES_PROPERTIES = ['RRULE', 'RDATE', 'EXDATE', 'RECURRENCE-ID'];

/** @param {EditTarget} target */
export function openDraft({ bytes, recurrenceId, viewer, nowMs }) {
  const { source } = readCalendarObject(bytes);
  const occurrence = findSourceOccurrence(source, recurrenceId, viewer);
  const { times, guests } = getEventFields(createExternalEvent(source, occurrence, viewer));
  const entry = getEntry(source, occurrence);
  const originalTexts = new Set(source.calendar.children.map(formatComponent));
  return { ...source, ...viewer, occurrence, entry, times, guests, originalTexts, nowMs };
}

/**
 * @param {Draft} draft
 * @returns {import('../icalendar/readComponents.js').Component[]}
 */
export const listEventComponents = ({ calendar }) =>
  calendar.children.filter(({ name }) => name === 'VEVENT');

/**
 * @param {Draft} draft
 * @param {{component: object}[]} entries
 */
export function removeEntries({ calendar }, entries) {
  const components = new Set(entries.map(({ component }) => component));
  calendar.children = calendar.children.filter((child) => !components.has(child));
}

/**
 * Stamps the VEVENTs that changed, and formats the resource.
 * @param {Draft} draft
 * @param {{isRevision?: boolean}} [options] Only the organiser's revisions increase SEQUENCE.
 * @returns {string}
 */
export function formatDraft(draft, { isRevision = true } = {}) {
  for (const component of listEventComponents(draft)) {
    if (draft.originalTexts?.has(formatComponent(component))) continue;
    for (const name of ['dtstamp', 'last-modified']) {
      setProperty(component, [name, {}, 'date-time', formatUtcTime(draft.nowMs)]);
    }
    const sequence = parseInt(listValidProperties(component, 'SEQUENCE')[0]?.value, 10) || 0;
    if (isRevision) setProperty(component, ['sequence', {}, 'integer', sequence + 1]);
  }
  return formatComponent(draft.calendar);
}

/**
 * Chooses how to write changed times. Unless the user chose another zone, `entry` keeps its own,
 * also a floating or file-defined one. A single event in UTC has none.
 * @param {Draft} draft
 * @param {import('./readSourceEvents.js').SourceEntry} entry
 * @param {{allDay: boolean, timeZone: string | null}} times
 * @returns {import('./timeProperties.js').TimeFormat}
 */
export function chooseTimeFormat(draft, entry, { allDay, timeZone }) {
  const format = readTimeFormat(entry, draft.timeZone);
  const [oldZone, newZone] = [draft.times.timeZone, timeZone].map((name) =>
    findIanaZone(name ?? draft.timeZone),
  );
  const hasZone = format.kind === 'utc' ? draft.record.recurrence : format.kind !== 'date';
  return hasZone && !allDay && oldZone === newZone
    ? format
    : addTimeFormat(draft.calendar, { allDay, timeZone: newZone });
}

/**
 * Returns the VEVENT that describes only the instance, adding an exception if there is none.
 * @param {Draft} draft
 * @returns {import('../icalendar/readComponents.js').Component}
 * @throws {ServiceError} `unsupportedRule` when its VEVENT also changes the later occurrences.
 */
export function detachOccurrence({ calendar, master, entry, occurrence, timeZone }) {
  if (!occurrence.recurrenceId) return entry.component;
  if (isExceptionOf(entry, occurrence)) {
    if (!entry.includesFuture) return entry.component;
    throw new ServiceError('unsupportedRule', 'The occurrence has RANGE=THISANDFUTURE');
  }
  const component = { ...entry.component, lines: new Map(entry.component.lines) };
  for (const name of SERIES_PROPERTIES) component.lines.delete(name);
  const originalStartMs = parseBasicTime(occurrence.recurrenceId);
  const seriesFormat = readTimeFormat(master ?? entry, timeZone);
  setTimeList(component, 'RECURRENCE-ID', [originalStartMs], seriesFormat);
  setTimes(component, occurrence, readTimeFormat(entry, timeZone));
  calendar.children.push(component);
  return component;
}
