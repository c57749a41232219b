import { getDateRange, ServiceError } from '@daysheaf/core';
import {
  createEventAsync,
  EntityTypes,
  getCalendarPermissionsAsync,
  getCalendarsAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { createNativeDetails } from './createNativeDetails.js';
import { listNativeEvents, readEvent } from './readEvents.js';
import { deleteEvent, updateEvent } from './writeEvents.js';

/**
 * An `ExternalEvent` with what the platform can do to it without losing data.
 * @typedef {object} DeviceEvent
 * @property {string} calendarId
 * @property {string[]} scopes Empty for a single event or a detached occurrence.
 * @property {string[]} timeScopes Those of `scopes` in which the times or the rule can change.
 * @property {boolean} canDelete
 */

/**
 * The phone's own calendars. Calls reject with `permissionDenied`, `notFound`, `readOnly`,
 * `conflict` (a field differs from `base`), `unsupportedRule`, `unsupportedChange` or
 * `deviceCalendarFailed`. A `target` is `{eventId, recurrenceId}`.
 * @typedef {object} DeviceCalendar
 * @property {() => Promise<'unavailable' | 'undetermined' | 'granted' | 'denied' | 'blocked'>}
 *   getPermission `blocked` can be changed only in the system's settings.
 * @property {() => Promise<string>} requestPermission
 * @property {() => Promise<object[]>} listCalendars Each is
 *   `{id, name, colour, writable, isPrimary, accountName, ownerAddress}`.
 * @property {(month: string) => Promise<DeviceEvent[]>} listEvents Of a UTC month, `YYYY-MM`.
 * @property {(request: {calendarId, fields}) => Promise<string>} createEvent Resolves to its id.
 * @property {(request: {calendarId, target, scope, changes, base}) => Promise<string>} updateEvent
 *   Resolves to the id of the event that then holds the occurrence.
 * @property {(request: {calendarId, target, scope, base}) => Promise<void>} deleteEvent
 */

function readPermission({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

const getPermission = async () => readPermission(await getCalendarPermissionsAsync());

// Without an entity type, iOS also demands the Reminders permission. Android lists no events of a
// calendar that the system hides.
async function runWithCalendars(operation) {
  try {
    const calendars = await getCalendarsAsync(EntityTypes.EVENT);
    return await operation(calendars.filter(({ isVisible }) => isVisible !== false));
  } catch (cause) {
    if (cause instanceof ServiceError) throw cause;
    const reason = /EVENT_NOT_FOUND/.test(cause.code) ? 'notFound' : 'deviceCalendarFailed';
    const isGranted = (await getPermission()) === 'granted';
    throw new ServiceError(isGranted ? reason : 'permissionDenied', 'expo-calendar failed.', {
      cause,
    });
  }
}

function convertCalendar({
  id,
  title,
  color,
  allowsModifications,
  isPrimary,
  source,
  ownerAccount,
}) {
  return {
    id,
    name: title ?? '',
    colour: /^#[0-9A-F]{6}/.exec(color?.toUpperCase())?.[0] ?? null,
    writable: allowsModifications,
    isPrimary: isPrimary ?? false,
    accountName: source?.name ?? '',
    ownerAddress: ownerAccount ?? null,
  };
}

/**
 * Creates the adapter for the phone's calendars.
 * @param {import('../device/createClock.js').Clock} clock
 * @returns {DeviceCalendar}
 */
export function createDeviceCalendar(clock) {
  async function listMonthEvents(calendars, month) {
    const calendarsById = new Map(calendars.map((calendar) => [calendar.id, calendar]));
    const range = getDateRange(`${month}-01`, { months: 1 }, 'UTC');
    const nativeEvents = await listNativeEvents([...calendarsById.keys()], range);
    const deviceZone = clock.getTimeZone();
    return Promise.all(
      nativeEvents.map((event) =>
        readEvent(event, calendarsById.get(event.calendarId), deviceZone),
      ),
    );
  }

  const createWriteMethod = (write) => (request) =>
    runWithCalendars((calendars) => {
      const calendar = calendars.find(({ id }) => id === request.calendarId);
      if (!calendar) throw new ServiceError('notFound', 'No calendar has the given calendarId.');
      if (!calendar.allowsModifications) {
        throw new ServiceError('readOnly', 'The calendar allows no modifications.');
      }
      return write({ calendar, deviceZone: clock.getTimeZone() }, request);
    });

  return {
    getPermission,
    requestPermission: async () => readPermission(await requestCalendarPermissionsAsync()),
    listCalendars: () => runWithCalendars((calendars) => calendars.map(convertCalendar)),
    listEvents: (month) => runWithCalendars((calendars) => listMonthEvents(calendars, month)),
    createEvent: createWriteMethod(({ calendar, deviceZone }, { fields }) =>
      createEventAsync(calendar.id, createNativeDetails({}, fields, deviceZone)),
    ),
    updateEvent: createWriteMethod(updateEvent),
    deleteEvent: createWriteMethod(deleteEvent),
  };
}
