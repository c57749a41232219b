import { findMeetingUrl, formatEventTime, formatUtcTime } from '@daysheaf/core';
import { findIanaZone } from '@daysheaf/formats/zoneNames';
import { addOrganiser } from '../http/attendeeLists.js';
import { convertHtmlToText } from '../http/htmlText.js';
import { readRule } from './recurrenceLines.js';

const WRITER_ROLES = ['owner', 'writer', 'writerWithoutPrivateAccess'];
const PRIVATE_READER_ROLES = ['owner', 'writer'];
const GENERATED_EVENT_TYPES = ['birthday', 'fromGmail'];
const HTML_TAG_PATTERN =
  /<\/?(a|b|br|div|em|h\d|html-blob|i|li|ol|p|span|strong|table|u|ul)[\s/>]/i;

/** Tests whether the user may write to the calendar of a calendar list entry. */
export const isWritableCalendar = ({ accessRole }) => WRITER_ROLES.includes(accessRole);

/** Tests whether a description is HTML, which the API does not declare. */
export const isHtml = (description) => HTML_TAG_PATTERN.test(description);

/** Tests whether a reminder is an alert on a device and not an e-mail. */
export const isAlert = ({ method }) => method === 'popup';

/** Converts an EventDateTime to a date or a UTC instant. Throws `RangeError` if it is invalid. */
export function readTime({ date, dateTime }) {
  return date ? formatEventTime(Date.parse(date), true) : formatUtcTime(Date.parse(dateTime));
}

/** Reads an event's times. An event without a zone of its own is in its calendar's. */
export function readTimes({ start, end }, calendar) {
  const allDay = Boolean(start.date);
  if (allDay !== Boolean(end.date)) throw new RangeError('Only one of start and end is a date.');
  const timeZone = [start.timeZone, calendar.timeZone].find(findIanaZone) ?? null;
  return { allDay, start: readTime(start), end: readTime(end), timeZone: allDay ? null : timeZone };
}

/** Converts an attendee or an organiser. */
export function readAttendee({ email = '', displayName = '', responseStatus, organizer, self }) {
  return {
    email: email.toLowerCase(),
    name: displayName,
    response: responseStatus ?? 'needsAction',
    isOrganiser: organizer === true,
    isSelf: self === true,
  };
}

// Google Calendar shows a description's line breaks also when it is HTML.
function readNotes({ description = '' }) {
  if (!isHtml(description)) return description;
  return convertHtmlToText(description.replace(/(?<!>)\n|\n(?!\s*<)/g, '<br>'));
}

/** Lists the reminders that apply to an event: its own or its calendar's. */
export function listReminders({ reminders }, { defaultReminders }) {
  return (reminders?.useDefault ? defaultReminders : reminders?.overrides) ?? [];
}

function readAlerts(resource, calendar) {
  const alerts = listReminders(resource, calendar).filter(isAlert);
  return [...new Set(alerts.map(({ minutes }) => minutes))].sort((left, right) => left - right);
}

function readMeetingUrl({ conferenceData, hangoutLink }) {
  const isVideo = ({ entryPointType }) => entryPointType === 'video';
  const meetingUrl = conferenceData?.entryPoints?.find(isVideo)?.uri ?? hangoutLink;
  return findMeetingUrl({ meetingUrl });
}

function hasHiddenDetails({ summary, visibility }, { accessRole }) {
  if (summary || PRIVATE_READER_ROLES.includes(accessRole)) return false;
  return accessRole === 'freeBusyReader' || ['private', 'confidential'].includes(visibility);
}

function isEditable({ locked, eventType, organizer, guestsCanModify }) {
  if (locked || GENERATED_EVENT_TYPES.includes(eventType)) return false;
  return Boolean(!organizer || organizer.self || guestsCanModify);
}

/**
 * Converts a Google event to an external event.
 * @param {object} resource
 * @param {object} master The resource that holds the rule, if there is one.
 * @param {object} calendar Its calendar list entry.
 */
export function convertGoogleEvent(resource, master, calendar) {
  const { id, recurringEventId, attendees = [], organizer = {} } = resource;
  const isHidden = hasHiddenDetails(resource, calendar);
  return {
    eventId: recurringEventId ?? id,
    recurrenceId: recurringEventId ? readTime(resource.originalStartTime) : null,
    instanceId: recurringEventId ? id : null,
    uid: resource.iCalUID ?? null,
    title: isHidden ? 'Busy' : (resource.summary ?? ''),
    location: resource.location ?? '',
    notes: readNotes(resource),
    ...readTimes(resource, calendar),
    rule: readRule(master.recurrence),
    alerts: readAlerts(resource, calendar),
    attendees: addOrganiser(attendees.map(readAttendee), readAttendee(organizer)),
    meetingUrl: readMeetingUrl(resource),
    isBusy: resource.transparency !== 'transparent',
    canEdit: isWritableCalendar(calendar) && !isHidden && isEditable(resource),
  };
}
