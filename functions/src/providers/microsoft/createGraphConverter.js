import { findMeetingUrl, getOrCompute } from '@daysheaf/core';
import { addOrganiser } from '../http/attendeeLists.js';
import { readNotes } from './graphBodies.js';
import { convertRecurrenceToRule } from './graphRecurrence.js';
import { readRecurrenceId, readTimes } from './graphTimes.js';

/** The properties of a Graph event that the conversion reads. */
export const CONVERTED_PROPERTY_NAMES = [
  ...['id', 'type', 'seriesMasterId', 'iCalUId', 'subject', 'location', 'body', 'showAs'],
  ...['isAllDay', 'start', 'end', 'originalStart', 'originalStartTimeZone', 'recurrence'],
  ...['attendees', 'organizer', 'isOrganizer', 'responseStatus', 'isCancelled'],
  ...['isReminderOn', 'reminderMinutesBeforeStart', 'onlineMeeting', 'onlineMeetingUrl'],
];

const RESPONSES = {
  accepted: 'accepted',
  organizer: 'accepted',
  tentativelyAccepted: 'tentative',
  declined: 'declined',
};

const readResponse = (status) => RESPONSES[status?.response] ?? 'needsAction';

/** Returns the lower-case address and the name of an attendee or an organiser. */
export function readRecipient(recipient) {
  const { address, name } = recipient?.emailAddress ?? {};
  return { email: address?.toLowerCase() ?? '', name: name === address ? '' : (name ?? '') };
}

function readAttendees({ attendees, organizer, isOrganizer, responseStatus }, ownEmails) {
  const organiser = { ...readRecipient(organizer), isSelf: isOrganizer === true };
  const guests = (attendees ?? [])
    .map((attendee) => ({
      ...readRecipient(attendee),
      response: readResponse(attendee.status),
      isOrganiser: false,
      isSelf: false,
    }))
    .filter(({ email }) => email !== organiser.email);
  if (isOrganizer || !attendees?.length) return addOrganiser(guests, organiser);

  // Someone invited through a group or an alias is not listed, and a listed reply can be outdated.
  const listedSelf = ownEmails
    .map((ownEmail) => guests.find(({ email }) => email === ownEmail))
    .find(Boolean);
  const self = listedSelf ?? { email: ownEmails.at(-1), name: '', isOrganiser: false };
  Object.assign(self, { response: readResponse(responseStatus), isSelf: true });
  return addOrganiser(listedSelf ? guests : [...guests, self], organiser);
}

/**
 * Creates the function that converts the Graph events of one calendar to external events.
 * @param {{canEdit: boolean, owner?: {address: string}}} calendar
 * @param {string} address The account's e-mail address.
 * @returns {(resource: object, master?: object | null) => object}
 */
export function createGraphConverter({ canEdit, owner }, address) {
  const ownEmails = [owner?.address, address].filter(Boolean).map((email) => email.toLowerCase());
  // The instances of a series repeat its HTML.
  const notesByContent = new Map();

  return function convertEvent(resource, knownMaster) {
    const master = knownMaster ?? resource;
    const { id, seriesMasterId, reminderMinutesBeforeStart: alertMinutes } = resource;
    const meetingUrl = resource.onlineMeeting?.joinUrl ?? resource.onlineMeetingUrl;
    return {
      eventId: seriesMasterId ?? id,
      recurrenceId: seriesMasterId ? readRecurrenceId(resource, master) : null,
      instanceId: seriesMasterId ? id : null,
      uid: resource.iCalUId ?? null,
      title: resource.subject ?? '',
      location: resource.location?.displayName ?? '',
      notes: getOrCompute(notesByContent, `${meetingUrl} ${resource.body?.content}`, () =>
        readNotes(resource),
      ),
      ...readTimes(resource, master),
      rule: master.recurrence
        ? convertRecurrenceToRule(master.recurrence, readTimes(master))
        : null,
      alerts: resource.isReminderOn && alertMinutes >= 0 ? [alertMinutes] : [],
      attendees: readAttendees(resource, ownEmails),
      meetingUrl: findMeetingUrl({ meetingUrl }),
      isBusy: !['free', 'workingElsewhere'].includes(resource.showAs),
      canEdit: canEdit === true && resource.isOrganizer === true,
    };
  };
}
