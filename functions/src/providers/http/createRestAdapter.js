import { planDeletion, planUpdate, replyToEvent } from './eventWrites.js';
import { createSeries, readEvent } from './readEvent.js';
import { restoreExceptions } from './seriesExceptions.js';
import { syncEvents } from './syncEvents.js';

/**
 * One calendar of a provider that expands series itself. A "resource" is the provider's own JSON of
 * a single event, an instance or a "master", which holds the rule of a series.
 * @typedef {object} CalendarApi
 * @property {(resource: object) => {eventId: string, title: string, isMaster: boolean}} identifyEvent
 *   An instance has its master's id as `eventId`.
 * @property {(resource: object, master?: object | null) => object} convertEvent Returns the external
 *   event, or throws for a malformed resource.
 * @property {(resource: object) => string} getEtag
 * @property {(fields: object) => object} [getStoredSchedule] The `times` and `rule` that a read
 *   gives after a write of those in `fields`, if they can differ.
 * @property {(commandId: string) => Promise<string | null>} findCreatedId
 * @property {(id: string) => Promise<object | null>} findEvent Null when deleted or cancelled.
 * @property {(range: object, masterId?: string) => Promise<object[]>} listInstances Of one series,
 *   or of all series and single events.
 * @property {(range: object) => Promise<object[]>} listMasters With only what `convertEvent` needs.
 * @property {(master: object) => Promise<{recurrenceId: string, resource: object | null,
 *   undelete?: Function}[]>} listExceptions `resource` is null for a deleted occurrence.
 * @property {(range: object) => Promise<string | null>} createCursor
 * @property {(cursor: string) => Promise<{cursor: string, resources: object[] | null} | null>} listChanges
 *   Null when the cursor has expired. `resources` is null when the changes need a full listing.
 * @property {(write: Write & {commandId: string}) => Promise<object>} insertEvent Creates an event,
 *   as a copy of `resource` if that is given.
 * @property {(write: Write) => Promise<object>} patchEvent
 * @property {(resource: object) => Promise<void>} removeEvent
 * @property {(resource: object, response: string) => Promise<void>} sendReply
 */

/**
 * @typedef {object} Write
 * @property {object} [resource]
 * @property {object} changes Event fields.
 * @property {(recurrenceId: string) => string | null} [mapRecurrenceId] Gives an occurrence's id in
 *   the written series, or null when it is not part of it.
 */

/**
 * Creates a calendar adapter from a provider's requests and conversions.
 * @param {object} provider
 * @param {() => Promise<object[]>} provider.listCalendars
 * @param {(calendarId: string) => Promise<CalendarApi>} provider.openCalendar
 */
export function createRestAdapter({ listCalendars, openCalendar }) {
  return {
    listCalendars,
    syncEvents: async (request) => syncEvents(await openCalendar(request.calendarId), request),
    readEvent: async ({ calendarId, target }) => readEvent(await openCalendar(calendarId), target),
    async createEvent({ calendarId, commandId, fields }) {
      const api = await openCalendar(calendarId);
      return { eventId: (await api.insertEvent({ commandId, changes: fields })).id };
    },
    async readSeries({ calendarId, eventId }) {
      const api = await openCalendar(calendarId);
      const resource = await api.findEvent(eventId);
      return resource && createSeries(api, resource);
    },
    findCreatedId: async ({ calendarId, commandId }) =>
      (await openCalendar(calendarId)).findCreatedId(commandId),
    async restoreExceptions({ calendarId, eventId, exceptions }) {
      const api = await openCalendar(calendarId);
      const master = await api.findEvent(eventId);
      if (master) await restoreExceptions(api, master, exceptions);
    },
    planUpdate,
    planDeletion,
    replyToEvent,
  };
}
