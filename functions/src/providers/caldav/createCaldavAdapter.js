import { findObjectEvent, listObjectEvents } from '@daysheaf/formats/calendarObjects';
import { createDavClient } from './createDavClient.js';
import { createEventWriter, getObjectName } from './createEventWriter.js';
import { discoverAccount, listCalendars } from './discovery.js';
import { fetchMembers, fetchObject } from './fetchMembers.js';
import { getMemberName } from './hrefs.js';
import { listChanges } from './listChanges.js';

/**
 * Creates the calendar adapter for iCloud and other CalDAV servers.
 * @param {object} connection Its `timeZone`, if any, is the one in which floating times are read.
 */
export function createCaldavAdapter(connection) {
  const client = createDavClient(connection);
  const { createSeries, ...writer } = createEventWriter(client);
  let account;
  const getAccount = async () => (account ??= await discoverAccount(client, connection.baseUrl));

  async function openCalendar(calendarId) {
    const { origin, addresses } = await getAccount();
    const viewer = {
      timeZone: connection.timeZone ?? 'UTC',
      // A server without scheduling lists no e-mail address, but the user name often is one.
      ownAddresses: [...addresses, connection.address],
    };
    return { calendarUrl: origin + calendarId, viewer };
  }

  async function readObject(calendarId, eventId) {
    const { calendarUrl, viewer } = await openCalendar(calendarId);
    const url = calendarUrl + eventId;
    // `eventId` comes from the client, and must not name the calendar itself or another path.
    if (getMemberName(url, calendarUrl) !== eventId) return null;
    const object = await fetchObject(client, url);
    return object && { ...object, url, calendarUrl, viewer };
  }

  return {
    ...writer,

    listCalendars: async () => listCalendars(client, await getAccount()),

    async syncEvents({ calendarId, range, cursor }) {
      const { calendarUrl, viewer } = await openCalendar(calendarId);
      const changes = await listChanges(client, { calendarUrl, range, cursor: JSON.parse(cursor) });
      const bytesByName = await fetchMembers(client, calendarUrl, changes.members);
      const names = new Set(changes.members.map(({ name }) => name));
      return {
        ...listObjectEvents(bytesByName, range, viewer),
        cursor: JSON.stringify(changes.cursor),
        changedEventIds: changes.isIncremental ? [...names] : null,
      };
    },

    async readEvent({ calendarId, target }) {
      const object = await readObject(calendarId, target.eventId);
      const event = object && findObjectEvent(object.bytes, target, object.viewer);
      return event && { ...object, event, series: createSeries(object) };
    },

    async readSeries({ calendarId, eventId }) {
      const object = await readObject(calendarId, eventId);
      return object && createSeries(object);
    },

    findCreatedId: async ({ commandId }) => getObjectName(commandId),

    createEvent: async ({ calendarId, ...command }) =>
      writer.createEvent({ ...command, ...(await openCalendar(calendarId)) }),
  };
}
