import {
  listOccurrences,
  MAX_EVENT_TIME_MS,
  MIN_EVENT_TIME_MS,
  parseBasicTime,
} from '@daysheaf/core';
import { applyContent } from './applyContent.js';
import { createComponent, formatComponent, setProperty } from './contentLines.js';
import { startSeries } from './localSeries.js';
import {
  chooseTimeFormat,
  detachOccurrence,
  formatDraft,
  listEventComponents,
  openDraft,
} from './openDraft.js';
import { setOwnResponse } from './participants.js';
import { readSourceEvents } from './readSourceEvents.js';
import { addTimeFormat, setTimes } from './timeProperties.js';
import { excludeOccurrence, trimSeries } from './trimSeries.js';
import { updateSeries } from './updateSeries.js';

/** @typedef {import('./openDraft.js').EditTarget} EditTarget */
/** @typedef {'this' | 'following' | 'all'} Scope */

const ALL_TIME_QUERY = {
  fromMs: MIN_EVENT_TIME_MS,
  toMs: MAX_EVENT_TIME_MS,
  timeZone: 'UTC',
  queryStepCount: 20_000,
};

const readEditedRecord = ({ calendar }) => readSourceEvents([calendar]).events[0].record;

function resolveScope({ occurrence: { recurrenceId }, master }, scope) {
  if (!recurrenceId) return 'all';
  const isFirst = parseBasicTime(recurrenceId) <= master.start.localMs;
  return scope === 'following' && isFirst ? 'all' : scope;
}

// Servers can refuse a series without occurrences.
function formatUnlessEmpty(draft) {
  const result = listOccurrences([readEditedRecord(draft)], ALL_TIME_QUERY);
  const isEmpty = result.occurrences.length + result.incompleteEventIds.length === 0;
  return isEmpty ? null : formatDraft(draft);
}

function setSchedule(component, { times, rule }, format) {
  if (rule) startSeries(component, { times, rule }, format);
  else setTimes(component, times, format);
}

function updateOccurrence(draft, changes) {
  const component = detachOccurrence(draft);
  applyContent(component, changes, draft);
  if (!changes.times && !changes.rule) return;
  const { times = draft.times, rule } = changes;
  setSchedule(component, { times, rule }, chooseTimeFormat(draft, draft.entry, times));
}

function createTail(target, changes, uid) {
  const draft = openDraft(target);
  trimSeries(draft, 'tail');
  for (const component of listEventComponents(draft)) {
    setProperty(component, ['uid', {}, 'text', uid]);
  }
  const bytes = new TextEncoder().encode(formatComponent(draft.calendar));
  const recurrenceId = readEditedRecord(draft).recurrence && target.recurrenceId;
  return updateObjectEvent({ ...target, bytes, recurrenceId }, { scope: 'all', changes }).text;
}

/**
 * Formats the CalDAV resource of a new event.
 * @param {object} fields Event fields.
 * @param {{uid: string, ownAddresses: string[], nowMs: number}} options
 * @returns {string}
 */
export function createObjectEvent(fields, { uid, ownAddresses, nowMs }) {
  const calendar = createComponent('VCALENDAR', [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Daysheaf//Calendar//EN'],
  ]);
  const component = createComponent('VEVENT', [['uid', {}, 'text', uid]]);
  calendar.children.push(component);
  setSchedule(component, fields, addTimeFormat(calendar, fields.times));
  applyContent(component, fields, { guests: [], ownAddresses });
  return formatDraft({ calendar, nowMs }, { isRevision: false });
}

/**
 * Changes an event whose `canEdit` is true.
 * @param {EditTarget} target
 * @param {{scope: Scope, changes: object, tailUid: string}} edit
 * @returns {{text: string | null, tailText?: string}} The resource, or null to delete it; after a
 *   split, also the resource of the new series, whose UID is `tailUid`.
 * @throws {import('@daysheaf/core').ServiceError} With reason `unsupportedRule`.
 */
export function updateObjectEvent(target, { scope, changes, tailUid }) {
  const draft = openDraft(target);
  if (resolveScope(draft, scope) === 'following') {
    return {
      text: deleteObjectEvent(target, scope),
      tailText: createTail(target, changes, tailUid),
    };
  }
  if (scope !== 'this' && draft.record.recurrence) updateSeries(draft, changes);
  else updateOccurrence(draft, changes);
  return { text: formatDraft(draft) };
}

/**
 * Deletes occurrences of an event whose `canEdit` is true.
 * @param {EditTarget} target
 * @param {Scope} scope
 * @returns {string | null} The resource, or null when nothing remains of it.
 * @throws {import('@daysheaf/core').ServiceError} With reason `unsupportedRule`.
 */
export function deleteObjectEvent(target, scope) {
  const draft = openDraft(target);
  if (resolveScope(draft, scope) === 'all') return null;
  if (scope === 'this') excludeOccurrence(draft);
  else trimSeries(draft, 'head');
  return formatUnlessEmpty(draft);
}

/**
 * Sets the user's reply to an invitation.
 * @param {EditTarget} target
 * @param {{scope: 'this' | 'all', response: string}} reply
 * @returns {string} The resource.
 * @throws {import('@daysheaf/core').ServiceError} With reason `unsupportedRule`.
 */
export function replyToObjectEvent(target, { scope, response }) {
  const draft = openDraft(target);
  const components = scope === 'this' ? [detachOccurrence(draft)] : listEventComponents(draft);
  for (const component of components) setOwnResponse(component, response, draft.ownAddresses);
  return formatDraft(draft, { isRevision: false });
}
