import { formatUtcTime, ServiceError } from '@daysheaf/core';
import { computeDigest } from '../../database/computeDigest.js';
import { ignoreReasons } from '../http/createJsonClient.js';
import { convertGoogleEvent, readTime } from './convertGoogleEvent.js';
import { createGoogleCopy, createGooglePatch } from './googleWrites.js';

/** Lists the user's calendars with the access role and the default reminders of each. */
export const CALENDAR_LIST_PATH = '/users/me/calendarList';

const PAGE_SIZE = 1_000;
const NOTIFY_QUERY = { sendUpdates: 'all' };
const WRITE_QUERY = { ...NOTIFY_QUERY, conferenceDataVersion: 1, supportsAttachments: true };

const isCancelled = ({ status }) => status === 'cancelled';
// A working location labels a day; it is no appointment.
const isShown = (resource) => !isCancelled(resource) && resource.eventType !== 'workingLocation';

const formatRange = ({ fromMs, toMs }) => ({
  timeMin: formatUtcTime(fromMs),
  timeMax: formatUtcTime(toMs),
});

/**
 * @param {ReturnType<import('../http/createJsonClient.js').createJsonClient>} client
 * @param {string} calendarId
 * @returns {Promise<import('../http/createRestAdapter.js').CalendarApi>}
 */
export async function openGoogleCalendar({ sendRequest, listItems }, calendarId) {
  const encodedId = encodeURIComponent(calendarId);
  const calendar = await sendRequest('GET', `${CALENDAR_LIST_PATH}/${encodedId}`);
  const eventsPath = `/calendars/${encodedId}/events`;
  const getEventPath = (id) => `${eventsPath}/${encodeURIComponent(id)}`;
  const listEvents = (query, path = eventsPath) =>
    listItems(path, { query: { maxResults: PAGE_SIZE, ...query } });
  const sendPatch = ({ id, etag }, body) =>
    sendRequest('PATCH', getEventPath(id), { query: WRITE_QUERY, etag, body });

  // These settings change what every event converts to, and no sync token reports them.
  const settings = JSON.stringify([calendar.accessRole, calendar.defaultReminders]);
  const formatCursor = ({ nextSyncToken: syncToken }) =>
    syncToken ? JSON.stringify({ syncToken, settings }) : null;

  return {
    identifyEvent: ({ id, recurringEventId, summary, recurrence }) => ({
      eventId: recurringEventId ?? id,
      title: summary ?? '',
      isMaster: recurrence?.length > 0,
    }),
    convertEvent: (resource, master) => convertGoogleEvent(resource, master ?? resource, calendar),
    getEtag: ({ etag }) => etag,
    findCreatedId: async (commandId) => computeDigest(commandId),

    async findEvent(id) {
      const resource = await ignoreReasons(['notFound'], sendRequest('GET', getEventPath(id)));
      return resource && isShown(resource) ? resource : null;
    },

    async listInstances(range, masterId) {
      const { items } = masterId
        ? await listEvents(formatRange(range), `${getEventPath(masterId)}/instances`)
        : await listEvents({ ...formatRange(range), singleEvents: true });
      return items.filter(isShown);
    },

    async listMasters(range) {
      const fields = 'nextPageToken,items(id,recurrence)';
      return (await listEvents({ ...formatRange(range), fields })).items;
    },

    async listExceptions({ id, iCalUID }) {
      const { items } = await listEvents({ iCalUID, showDeleted: true });
      return items
        .filter(({ recurringEventId }) => recurringEventId === id)
        .map((resource) => ({
          recurrenceId: readTime(resource.originalStartTime),
          resource: isCancelled(resource) ? null : resource,
          undelete: () => sendPatch(resource, { status: 'confirmed' }),
        }));
    },

    // A token for `singleEvents=true` would report hundreds of instances for one changed series.
    async createCursor(range) {
      const query = { timeMin: formatRange(range).timeMin, fields: 'nextPageToken,nextSyncToken' };
      return formatCursor((await listEvents(query)).lastPage);
    },

    async listChanges(cursor) {
      const { syncToken, settings: cursorSettings } = JSON.parse(cursor);
      if (cursorSettings !== settings) return null;
      const listing = await ignoreReasons(
        ['notFound', 'providerRefused'],
        listEvents({ syncToken }),
      );
      return listing && { cursor: formatCursor(listing.lastPage), resources: listing.items };
    },

    async insertEvent({ commandId, ...write }) {
      if (write.resource && !write.resource.organizer?.self) {
        throw new ServiceError('readOnly', 'Only the organiser can split a series.');
      }
      // Hexadecimal digits are valid in an event id.
      const id = computeDigest(commandId);
      const body = { ...createGoogleCopy(write, calendar), id };
      const insertion = sendRequest('POST', eventsPath, { query: WRITE_QUERY, body });
      return (
        (await ignoreReasons(['duplicate'], insertion)) ?? sendRequest('GET', getEventPath(id))
      );
    },

    patchEvent: (write) => sendPatch(write.resource, createGooglePatch(write, calendar)),

    removeEvent: ({ id, etag }) =>
      sendRequest('DELETE', getEventPath(id), { query: NOTIFY_QUERY, etag }),

    async sendReply(resource, responseStatus) {
      const attendee = resource.attendees?.find(({ self }) => self);
      if (!attendee) throw new ServiceError('providerRefused', 'The user is not an attendee.');
      const attendees = [{ ...attendee, responseStatus }];
      await sendPatch(resource, { attendeesOmitted: true, attendees });
    },
  };
}
