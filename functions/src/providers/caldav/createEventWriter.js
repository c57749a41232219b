import { ServiceError } from '@daysheaf/core';
import {
  createObjectEvent,
  deleteObjectEvent,
  replyToObjectEvent,
  updateObjectEvent,
} from '@daysheaf/formats/calendarObjects';
import { createCalendarObject, deleteCalendarObject, updateCalendarObject } from 'tsdav';

// After these failures, the write was certainly not applied and is not sent again unchanged.
const REFUSAL_REASONS = ['versionMismatch', 'readOnly', 'notFound', 'providerRefused'];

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
    const filename = `${commandId}.ics`;
    try {
      await createCalendarObject({ calendar: { url: calendarUrl }, filename, iCalString, fetch });
    } catch (error) {
      if (error.reason !== 'versionMismatch') throw error;
    }
    return { eventId: filename };
  }

  async function replaceObject({ calendarUrl, event, etag }, data) {
    const calendarObject = { url: calendarUrl + event.eventId, etag, data };
    await (data === null ? deleteCalendarObject : updateCalendarObject)({ calendarObject, fetch });
  }

  return {
    createEvent({ calendarUrl, commandId, fields, viewer: { ownAddresses } }) {
      const text = createObjectEvent(fields, { uid: commandId, ownAddresses, nowMs: Date.now() });
      return createObject(calendarUrl, commandId, text);
    },

    async updateEvent({ stored, scope, changes, commandId }) {
      assertEditable(stored);
      const { calendarUrl, event } = stored;
      const update = { changes, tailUid: commandId };
      const { text, tailText } = updateObjectEvent(getEditTarget(stored, scope), update);
      const tail = tailText && (await createObject(calendarUrl, commandId, tailText));
      try {
        await replaceObject(stored, text);
      } catch (error) {
        // The tail would double the occurrences, and lacks whatever changed at the source.
        if (tail && REFUSAL_REASONS.includes(error.reason)) {
          await replaceObject({ calendarUrl, event: tail }, null);
        }
        throw error;
      }
      return tail ?? { eventId: event.eventId };
    },

    async deleteEvent({ stored, scope }) {
      assertEditable(stored);
      await replaceObject(stored, deleteObjectEvent(getEditTarget(stored, scope)));
    },

    async replyToEvent({ stored, scope, response }) {
      await replaceObject(stored, replyToObjectEvent(getEditTarget(stored, scope), response));
    },
  };
}
