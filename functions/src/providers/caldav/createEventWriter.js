import { ServiceError } from '@daysheaf/core';
import {
  createObjectEvent,
  deleteObjectEvent,
  readMasterFields,
  replyToObjectEvent,
  updateObjectEvent,
} from '@daysheaf/formats/calendarObjects';
import { createCalendarObject, deleteCalendarObject, updateCalendarObject } from 'tsdav';
import { computeDigest } from '../../database/computeDigest.js';

/** Returns the name of the resource that a command creates. */
export const getObjectName = (commandId) => `${commandId}.ics`;

const getEditTarget = ({ bytes, event, viewer }, scope) => ({
  bytes,
  scope,
  viewer,
  recurrenceId: event.recurrenceId,
  nowMs: Date.now(),
});

function assertEditable({ event }) {
  if (!event.canEdit) throw new ServiceError('readOnly', 'event.canEdit is false');
}

/** Creates the writes of the CalDAV adapter. `stored` is a result of its `readEvent`. */
export function createEventWriter({ fetch }) {
  // The name comes from the command, so 412 means that an earlier attempt created the resource.
  async function createObject(calendarUrl, commandId, iCalString) {
    const filename = getObjectName(commandId);
    try {
      await createCalendarObject({ calendar: { url: calendarUrl }, filename, iCalString, fetch });
    } catch (error) {
      if (error.reason !== 'versionMismatch') throw error;
    }
    return { eventId: filename };
  }

  async function replaceObject({ url, etag }, data) {
    const calendarObject = { url, etag, data };
    await (data === null ? deleteCalendarObject : updateCalendarObject)({ calendarObject, fetch });
  }

  const planReplacement = (stored, text) => ({
    commit: () => replaceObject(stored, text),
    newFields: text && readMasterFields(Buffer.from(text), stored.viewer),
  });

  return {
    createSeries({ url, bytes, viewer }) {
      const fields = readMasterFields(bytes, viewer);
      const remove = () => replaceObject({ url }, null);
      return fields && { fields, version: computeDigest(bytes), remove };
    },

    createEvent({ calendarUrl, commandId, fields, viewer: { ownAddresses } }) {
      const text = createObjectEvent(fields, { uid: commandId, ownAddresses, nowMs: Date.now() });
      return createObject(calendarUrl, commandId, text);
    },

    async planUpdate({ stored, scope, changes, tailKey }) {
      assertEditable(stored);
      const update = { changes, tailUid: tailKey };
      const { text, tailText } = updateObjectEvent(getEditTarget(stored, scope), update);
      const createTail = async () =>
        (await createObject(stored.calendarUrl, tailKey, tailText)).eventId;
      return { ...planReplacement(stored, text), ...(tailText && { createTail }) };
    },

    async planDeletion({ stored, scope }) {
      assertEditable(stored);
      return planReplacement(stored, deleteObjectEvent(getEditTarget(stored, scope)));
    },

    async replyToEvent({ stored, scope, response }) {
      await replaceObject(stored, replyToObjectEvent(getEditTarget(stored, scope), response));
    },
  };
}
