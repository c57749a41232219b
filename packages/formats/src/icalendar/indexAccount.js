import { getOrCompute } from '@daysheaf/core';
import { parseExportedUid } from './exportedIds.js';

/**
 * The calendars and events of an account, as the files planned so far leave them.
 * @typedef {object} AccountIndex
 * @property {object[]} calendars
 * @property {(eventId: string) => object | undefined} getStoredEvent As it was before the import.
 * @property {(uid: string) => object | undefined} findExportedEvent The event that `uid` names.
 * @property {(externalId: string) => object[]} listEvents Of every calendar.
 * @property {(calendarId: string) => number} countEvents
 * @property {(event: object) => void} saveEvent
 * @property {(eventId: string) => void} deleteEvent
 */

/**
 * @param {object[]} calendars
 * @param {object[]} events
 * @returns {import('../steps.js').Steps<AccountIndex>}
 */
export function* indexAccount(calendars, events) {
  const storedEvents = new Map();
  const eventsById = new Map();
  const eventsByExternalId = new Map();
  const eventCounts = new Map();
  const countEvents = (calendarId) => eventCounts.get(calendarId) ?? 0;

  function deleteEvent(eventId) {
    const event = eventsById.get(eventId);
    if (!event) return;
    eventsById.delete(eventId);
    eventCounts.set(event.calendarId, countEvents(event.calendarId) - 1);
  }

  function saveEvent(event) {
    deleteEvent(event.id);
    eventsById.set(event.id, event);
    eventCounts.set(event.calendarId, countEvents(event.calendarId) + 1);
    getOrCompute(eventsByExternalId, event.externalId, () => []).push(event);
  }

  for (const event of events) {
    storedEvents.set(event.id, event);
    saveEvent(event);
    yield;
  }
  return {
    calendars: [...calendars],
    getStoredEvent: (eventId) => storedEvents.get(eventId),
    findExportedEvent: (uid) => eventsById.get(parseExportedUid(uid)),
    listEvents: (externalId) =>
      eventsByExternalId.get(externalId)?.filter((event) => eventsById.get(event.id) === event) ??
      [],
    countEvents,
    saveEvent,
    deleteEvent,
  };
}
