import { findMeetingUrl, formatUtcTime, getLocalDate, shiftDate } from '@daysheaf/core';
import { listEvents } from 'expo-calendar';
import { getAttendeesForEventAsync, getEventsAsync } from 'expo-calendar/legacy';
import { IANAZone } from 'luxon';
import { Platform } from 'react-native';
import { readNativeRule } from './nativeRules.js';

const RESPONSES = ['accepted', 'tentative', 'declined'];

/**
 * Lists the instances that overlap a range, which iOS cuts to 4 years.
 * @param {string[]} calendarIds
 * @param {{fromMs: number, toMs: number}} range
 * @returns {Promise<object[]>}
 */
export async function listNativeEvents(calendarIds, { fromMs, toMs }) {
  if (calendarIds.length === 0) return [];
  // On Android, the legacy function omits an event that crosses an edge of the range.
  const listInstances = Platform.OS === 'android' ? listEvents : getEventsAsync;
  const nativeEvents = await listInstances(calendarIds, new Date(fromMs), new Date(toMs));
  return nativeEvents.filter(({ status }) => status !== 'canceled');
}

// Android stores dates as UTC midnights; iOS as local midnight to 23:59:59 of the last day.
function readTimes({ allDay, startDate, endDate, timeZone }, deviceZone) {
  const isAndroid = Platform.OS === 'android';
  const startMs = Date.parse(startDate);
  const endMs = Math.max(startMs, Date.parse(endDate));
  if (allDay) {
    const getDate = (timeMs) => getLocalDate(timeMs, isAndroid ? 'UTC' : deviceZone);
    const end = shiftDate(getDate(Math.max(startMs, endMs - 1)), { days: 1 });
    return { allDay, start: getDate(startMs), end, timeZone: null };
  }
  return {
    allDay: false,
    start: formatUtcTime(startMs),
    end: formatUtcTime(endMs),
    // iOS gives only a localised abbreviation.
    timeZone: isAndroid && IANAZone.create(timeZone).isValid ? timeZone : null,
  };
}

function convertAttendee({ email, url, name, role, status, isCurrentUser }, organiser, calendar) {
  const address = (email ?? /^mailto:(.*)/i.exec(url)?.[1] ?? '').toLowerCase();
  return {
    email: address,
    name: name ?? '',
    response: RESPONSES.includes(status) ? status : 'needsAction',
    isOrganiser: role === 'organizer' || (Boolean(url) && url === organiser?.url),
    isSelf: isCurrentUser ?? address === calendar.ownerAccount?.toLowerCase(),
  };
}

// Resolves to null when they cannot be read, as on Android when one of them has no name.
async function readAttendees({ id, startDate, organizer }, calendar) {
  if (Platform.OS === 'ios' && !organizer) return [];
  const options = { instanceStartDate: startDate };
  const guests = await getAttendeesForEventAsync(id, options).catch(() => null);
  if (!guests) return null;
  const isOrganiserListed = !organizer || guests.some(({ url }) => url === organizer.url);
  return (isOrganiserListed ? guests : [organizer, ...guests]).map((attendee) =>
    convertAttendee(attendee, organizer, calendar),
  );
}

/*
 * Android updates only whole series, and moving one would orphan its exceptions. One occurrence is
 * edited by cancelling it and adding a copy, which would have no guests. A cancellation needs a
 * synced series, and deleting an exception would bring back the occurrence that it replaces.
 */
function getCapabilities({ recurrenceRule, originalId, isDetached }, calendar, hasGuests) {
  if (!recurrenceRule || isDetached) return { scopes: [], timeScopes: [], canDelete: !originalId };
  if (Platform.OS === 'ios') {
    const timeScopes = ['this', 'following'];
    return { scopes: [...timeScopes, 'all'], timeScopes, canDelete: true };
  }
  const timeScopes = hasGuests || calendar.source?.type === 'LOCAL' ? [] : ['this'];
  return { scopes: [...timeScopes, 'all'], timeScopes, canDelete: true };
}

/**
 * @param {object} nativeEvent
 * @param {object} calendar Its native calendar.
 * @param {string} deviceZone
 * @returns {Promise<import('./createDeviceCalendar.js').DeviceEvent>}
 */
export async function readEvent(nativeEvent, calendar, deviceZone) {
  const { id, title, location, notes, alarms, availability, url } = nativeEvent;
  const attendees = await readAttendees(nativeEvent, calendar);
  const guests = attendees?.filter(({ isSelf }) => !isSelf) ?? [];
  const capabilities = getCapabilities(nativeEvent, calendar, guests.length > 0);
  const isSeries = capabilities.scopes.length > 0;
  const times = readTimes(nativeEvent, deviceZone);
  return {
    calendarId: calendar.id,
    eventId: id,
    recurrenceId: isSeries ? times.start : null,
    instanceId: null,
    uid: null,
    title: title ?? '',
    location: location ?? '',
    notes: notes ?? '',
    ...times,
    // Android gives a rule without its day parts.
    rule: isSeries && Platform.OS === 'ios' ? readNativeRule(nativeEvent, deviceZone) : null,
    alerts: [...new Set(alarms?.map(getAlertMinutes))].filter((minutes) => minutes !== null),
    attendees: guests.length > 0 ? attendees : [],
    meetingUrl: findMeetingUrl({ location: url }),
    isBusy: availability !== 'free',
    canEdit: attendees !== null && !guests.some(({ isOrganiser }) => isOrganiser),
    ...capabilities,
  };
}

/**
 * @param {object} alarm
 * @returns {number | null} Minutes before the start; null for an alarm that the editor cannot show.
 */
export function getAlertMinutes({ relativeOffset, absoluteDate, structuredLocation }) {
  return absoluteDate || structuredLocation || relativeOffset > 0 ? null : Math.abs(relativeOffset);
}
