import { createCaldavAdapter } from './caldav/createCaldavAdapter.js';
import { createGoogleAdapter } from './google/createGoogleAdapter.js';
import { createMicrosoftAdapter } from './microsoft/createMicrosoftAdapter.js';
import { createSubscriptionAdapter } from './subscription/createSubscriptionAdapter.js';

const ADAPTER_FACTORIES = {
  google: createGoogleAdapter,
  microsoft: createMicrosoftAdapter,
  icloud: createCaldavAdapter,
  caldav: createCaldavAdapter,
  subscription: createSubscriptionAdapter,
};

/**
 * @typedef {object} Series A series without its exceptions, or a single event.
 * @property {object} fields Event fields with the times of its start.
 * @property {string} version Changes with the series.
 * @property {() => Promise<unknown>} remove Deletes it, whatever its version.
 */

/**
 * @typedef {object} WritePlan The steps of an update or a deletion, in their order.
 * @property {() => Promise<string>} [createTail] Creates the new series of a split, and gives its
 *   id. Idempotent for one `tailKey`.
 * @property {() => Promise<unknown>} commit The one conditional write of the stored event.
 * @property {object | null} [newFields] What `readSeries` gives as `fields` after a commit that
 *   changes the series.
 * @property {object[]} [exceptions] JSON for `restoreExceptions` after the commit.
 */

/**
 * @typedef {object} CalendarAdapter A subscription has only the first two methods. `calendarId` is
 *   the calendar's `externalId`. A write throws `versionMismatch` if the event changed after
 *   `readEvent` returned `stored`.
 * @property {() => Promise<{externalId: string, name: string, colour: string | null,
 *   writable: boolean, isPrimary: boolean}[]>} listCalendars
 * @property {(request: {calendarId: string, range: object, cursor: string | null}) =>
 *   Promise<{events: object[], skipped: object[], cursor: string | null,
 *   changedEventIds: string[] | null}>} syncEvents `events` and `skipped` replace the entries of
 *   `changedEventIds`, or all entries if that is null. A cursor is valid only for its range.
 * @property {(request: {calendarId: string, commandId: string, fields: object}) =>
 *   Promise<{eventId: string}>} createEvent Idempotent for one `commandId`.
 * @property {(request: {calendarId: string, target: object}) =>
 *   Promise<{event: object, series: Series | null} | null>} readEvent
 * @property {(request: {calendarId: string, eventId: string}) => Promise<Series | null>} readSeries
 * @property {(request: {calendarId: string, commandId: string}) => Promise<string | null>}
 *   findCreatedId The id of the event for a `commandId` or `tailKey`, which need not exist.
 * @property {(request: {stored: object, scope: string, changes: object, tailKey: string}) =>
 *   Promise<WritePlan>} planUpdate
 * @property {(request: {stored: object, scope: string}) => Promise<WritePlan>} planDeletion
 * @property {(request: {calendarId: string, eventId: string, exceptions: object[]}) =>
 *   Promise<void>} [restoreExceptions] Idempotent.
 * @property {(request: {stored: object, scope: string, response: string}) => Promise<void>}
 *   replyToEvent
 */

/**
 * Creates the adapter for a connection's provider.
 * @param {{provider: string, address: string, baseUrl: string, fetch: Function}} connection
 * @returns {CalendarAdapter}
 */
export function createCalendarAdapter(connection) {
  return ADAPTER_FACTORIES[connection.provider](connection);
}
