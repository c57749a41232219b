import { getEventFields, planEventDeletion, planEventUpdate } from '@daysheaf/core';
import { applyContent } from './applyContent.js';
import {
  createCalendar,
  createComponent,
  formatComponent,
  listValidProperties,
  setProperty,
  setTimestamps,
} from './contentLines.js';
import { createExternalEvent, findSourceOccurrence, isExceptionOf } from './externalEvents.js';
import { changeGuests, setOwnResponse } from './participants.js';
import { readCalendarObject } from './readSourceEvents.js';
import { getEditableRecord, rebuildCalendar } from './rebuildCalendar.js';
import { addTimeFormat, setRules, setTimes } from './timeProperties.js';

/**
 * An instance that `findObjectEvent` found, and the occurrences that an edit of it affects.
 * @typedef {object} EditTarget
 * @property {Uint8Array} bytes The resource.
 * @property {string | null} recurrenceId
 * @property {'this' | 'following' | 'all'} scope
 * @property {import('./externalEvents.js').Viewer} viewer
 * @property {number} nowMs
 */

function openEdit({ bytes, recurrenceId, scope, viewer, nowMs }) {
  const { source } = readCalendarObject(bytes);
  const occurrence = findSourceOccurrence(source, recurrenceId, viewer);
  const coreTarget = { recurrenceId: occurrence.recurrenceId, scope, timeZone: viewer.timeZone };
  return { source, occurrence, nowMs, coreTarget, record: getEditableRecord(source) };
}

// `editParticipants` receives each VEVENT in the edit's scope. A reply is no revision, since only
// the organiser may increase SEQUENCE.
function formatRecord(edit, record, { uid, editParticipants, isRevision = true } = {}) {
  const { source, occurrence, nowMs, coreTarget } = edit;
  const viewerZone = coreTarget.timeZone;
  const { calendar, entries } = rebuildCalendar(source, record, { occurrence, viewerZone });
  const isOneOccurrence = coreTarget.scope === 'this' && occurrence.recurrenceId;
  const originalTexts = new Set(source.calendar.children.map(formatComponent));
  for (const entry of entries) {
    const { component } = entry;
    calendar.children.push(component);
    if (uid) setProperty(component, ['uid', {}, 'text', uid]);
    if (!isOneOccurrence || isExceptionOf(entry, occurrence)) editParticipants?.(component);
    if (originalTexts.has(formatComponent(component))) continue;
    setTimestamps(component, nowMs);
    const sequence = parseInt(listValidProperties(component, 'SEQUENCE')[0]?.value, 10) || 0;
    if (isRevision) setProperty(component, ['sequence', {}, 'integer', sequence + 1]);
  }
  return formatComponent(calendar);
}

/**
 * Formats the CalDAV resource of a new event.
 * @param {object} fields Event fields.
 * @param {{uid: string, ownAddresses: string[], nowMs: number}} options
 * @returns {string}
 */
export function createObjectEvent(fields, { uid, ownAddresses, nowMs }) {
  const calendar = createCalendar();
  const format = addTimeFormat(calendar, fields.times);
  const component = createComponent('VEVENT', [['uid', {}, 'text', uid]]);
  calendar.children.push(component);
  setTimestamps(component, nowMs);
  setTimes(component, fields.times, format);
  setRules(component, fields.rule ? [fields.rule] : [], format);
  applyContent(component, fields, {});
  changeGuests(component, { guests: fields.guests, oldGuests: [] }, ownAddresses);
  return formatComponent(calendar);
}

/**
 * Changes an event whose `canEdit` is true.
 * @param {EditTarget} target
 * @param {{changes: object, tailUid: string}} update
 * @returns {{text: string, tailText?: string}} The resource; after a split, also the resource of
 *   the new series, whose UID is `tailUid`.
 */
export function updateObjectEvent(target, { changes, tailUid }) {
  const edit = openEdit(target);
  const { event, remainder } = planEventUpdate(edit.record, { ...edit.coreTarget, changes });
  const { viewer } = target;
  const oldGuests = getEventFields(
    createExternalEvent(edit.source, edit.occurrence, viewer),
  ).guests;
  const editParticipants = (component) =>
    changeGuests(
      component,
      { guests: changes.guests ?? oldGuests, oldGuests },
      viewer.ownAddresses,
    );
  const editedText = formatRecord(edit, event, { uid: remainder && tailUid, editParticipants });
  return remainder
    ? { text: formatRecord(edit, remainder), tailText: editedText }
    : { text: editedText };
}

/**
 * Deletes occurrences of an event whose `canEdit` is true.
 * @param {EditTarget} target
 * @returns {string | null} The resource, or null when no occurrence remains.
 */
export function deleteObjectEvent(target) {
  const edit = openEdit(target);
  const remainder = planEventDeletion(edit.record, edit.coreTarget);
  return remainder && formatRecord(edit, remainder);
}

/**
 * Sets the user's reply to an invitation.
 * @param {EditTarget} target Its scope is `this` or `all`.
 * @param {string} response
 * @returns {string} The resource.
 */
export function replyToObjectEvent(target, response) {
  const edit = openEdit(target);
  const { event } = planEventUpdate(edit.record, { ...edit.coreTarget, changes: {} });
  const editParticipants = (component) =>
    setOwnResponse(component, response, target.viewer.ownAddresses);
  return formatRecord(edit, event, { editParticipants, isRevision: false });
}
