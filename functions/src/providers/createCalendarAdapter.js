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
 *   Promise<{event: object, seriesStart: string | null} | null>} readEvent
 * @property {(request: {stored: object, scope: string, changes: object, commandId: string}) =>
 *   Promise<{eventId: string}>} updateEvent
 * @property {(request: {stored: object, scope: string}) => Promise<void>} deleteEvent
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
