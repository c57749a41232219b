import { formatUtcTime } from '@daysheaf/core';
import { ignoreReasons } from '../http/createJsonClient.js';
import { CONVERTED_PROPERTY_NAMES, createGraphConverter } from './createGraphConverter.js';
import { getStoredSchedule } from './graphRecurrence.js';
import { readCancelledRecurrenceId } from './graphTimes.js';
import { COPIED_PROPERTY_NAMES, createGraphCopy, createGraphPatch } from './graphWrites.js';

/** Lists the user's calendars. */
export const CALENDARS_PATH = '/me/calendars';
/** Without this preference on every request, an id changes when its item moves. */
export const ID_PREFERENCE = 'IdType="ImmutableId"';

// Larger pages of events with bodies risk status 504.
const PAGE_SIZE = 100;
const DELTA_HEADERS = { Prefer: `${ID_PREFERENCE}, odata.maxpagesize=${PAGE_SIZE}` };
// Graph returns `originalStart` only when it is selected.
const $select = [...new Set([...CONVERTED_PROPERTY_NAMES, ...COPIED_PROPERTY_NAMES])].join();
const REPLY_ACTIONS = { accepted: 'accept', tentative: 'tentativelyAccept', declined: 'decline' };

const getEtag = (resource) => resource['@odata.etag'];
const formatRange = ({ fromMs, toMs }) => ({
  startDateTime: formatUtcTime(fromMs),
  endDateTime: formatUtcTime(toMs),
});

/**
 * @param {ReturnType<import('../http/createJsonClient.js').createJsonClient>} client
 * @param {string} calendarId
 * @param {string} address The account's e-mail address.
 * @returns {Promise<import('../http/createRestAdapter.js').CalendarApi>}
 */
export async function openGraphCalendar({ sendRequest, listItems }, calendarId, address) {
  const calendarPath = `${CALENDARS_PATH}/${encodeURIComponent(calendarId)}`;
  const calendar = await sendRequest('GET', calendarPath);
  const convertEvent = createGraphConverter(calendar, address);
  const eventsPath = `${calendarPath}/events`;
  const getEventPath = (id) => `${eventsPath}/${encodeURIComponent(id)}`;
  const getEvent = (id, query = { $select }) => sendRequest('GET', getEventPath(id), { query });
  const sendWrite = (method, resource, body) =>
    sendRequest(method, getEventPath(resource.id), { etag: getEtag(resource), body });

  async function listEvents(path, query) {
    return (await listItems(path, { query: { $top: PAGE_SIZE, ...query } })).items;
  }

  // Graph cannot filter by `transactionId`.
  async function findCreatedId(commandId) {
    const resources = await listEvents(eventsPath, { $select: 'id,transactionId', $top: 1_000 });
    return resources.find(({ transactionId }) => transactionId === commandId)?.id ?? null;
  }

  async function listDelta(target, query) {
    const { items, lastPage } = await listItems(target, { query, headers: DELTA_HEADERS });
    // A removal or a partial item can be an occurrence that does not name its series.
    const resources = items.every(({ type }) => type) ? items : null;
    return { cursor: lastPage['@odata.deltaLink'] ?? null, resources };
  }
  const findDelta = (...request) =>
    ignoreReasons(['notFound', 'providerRefused'], listDelta(...request));

  return {
    identifyEvent: ({ id, seriesMasterId, subject, type }) => ({
      eventId: seriesMasterId ?? id,
      title: subject ?? '',
      isMaster: type === 'seriesMaster',
    }),
    convertEvent,
    getEtag,
    getStoredSchedule,
    findCreatedId,

    async findEvent(id) {
      const resource = await ignoreReasons(['notFound'], getEvent(id));
      return resource?.isCancelled ? null : resource;
    },

    async listInstances(range, masterId) {
      const path = masterId
        ? `${getEventPath(masterId)}/instances`
        : `${calendarPath}/calendarView`;
      const resources = await listEvents(path, { ...formatRange(range), $select });
      return resources.filter(({ isCancelled }) => !isCancelled);
    },

    listMasters: () =>
      listEvents(eventsPath, {
        $filter: "type eq 'seriesMaster'",
        $select: 'id,recurrence,isAllDay,start,end,originalStartTimeZone',
      }),

    async listExceptions(master) {
      const { cancelledOccurrences, exceptionOccurrences } = await getEvent(master.id, {
        $select: `${$select},cancelledOccurrences,exceptionOccurrences`,
        $expand: 'exceptionOccurrences',
      });
      return [
        ...(cancelledOccurrences ?? []).map((occurrenceId) => ({
          recurrenceId: readCancelledRecurrenceId(occurrenceId, master),
          resource: null,
        })),
        ...(exceptionOccurrences ?? []).map((resource) => ({
          recurrenceId: convertEvent(resource, master).recurrenceId,
          resource: resource.isCancelled ? null : resource,
        })),
      ];
    },

    // Version 1.0 documents a delta only for the default calendar.
    async createCursor(range) {
      if (!calendar.isDefaultCalendar) return null;
      return (await findDelta('/me/calendarView/delta', formatRange(range)))?.cursor ?? null;
    },

    listChanges: findDelta,

    async insertEvent({ commandId, ...write }) {
      const body = { ...createGraphCopy(write), transactionId: commandId };
      try {
        return await sendRequest('POST', eventsPath, { body });
      } catch (error) {
        // Graph refuses a repeated `transactionId` when the body differs from the first.
        const eventId = error.reason === 'duplicate' && (await findCreatedId(commandId));
        if (eventId) return getEvent(eventId);
        throw error;
      }
    },

    patchEvent: (write) => sendWrite('PATCH', write.resource, createGraphPatch(write)),

    removeEvent: (resource) => sendWrite('DELETE', resource),

    sendReply: ({ id, responseRequested }, response) =>
      sendRequest('POST', `${getEventPath(id)}/${REPLY_ACTIONS[response]}`, {
        body: { sendResponse: responseRequested !== false },
      }),
  };
}
