import { pickFields } from '@daysheaf/core';
import { applyGuests } from '../http/attendeeLists.js';
import { readRecipient } from './createGraphConverter.js';
import { copyBody, formatBody } from './graphBodies.js';
import {
  convertRecurrenceToRule,
  convertRuleToRecurrence,
  getStoredSchedule,
} from './graphRecurrence.js';
import { formatTimes, readTimes, readZone } from './graphTimes.js';

/** The writable properties that the second part of a split series takes from the first. */
export const COPIED_PROPERTY_NAMES = [
  ...['subject', 'location', 'locations', 'categories', 'importance', 'sensitivity', 'showAs'],
  ...['attendees', 'hideAttendees', 'responseRequested', 'allowNewTimeProposals'],
  ...['isReminderOn', 'reminderMinutesBeforeStart', 'isOnlineMeeting', 'onlineMeetingProvider'],
];

function formatAttendees(guests, { attendees, organizer }) {
  return applyGuests(attendees ?? [], guests, {
    readAttendee(attendee) {
      const { email } = readRecipient(attendee);
      return { email, isSelf: email === readRecipient(organizer).email };
    },
    createAttendee: (address) => ({ emailAddress: { address }, type: 'required' }),
  });
}

// An Outlook event has one reminder.
function formatReminder([minutes]) {
  return { isReminderOn: minutes !== undefined, reminderMinutesBeforeStart: minutes };
}

// The range holds the start's date and zone, so new times need a new recurrence too.
function formatSchedule(resource, changes) {
  if (!changes.times && changes.rule === undefined) return {};
  const { recurrence } = resource;
  const {
    // An all-day event has a zone too, in which Graph reads the range's dates.
    times = { ...readTimes(resource), timeZone: readZone(resource) },
    rule = recurrence && convertRecurrenceToRule(recurrence, readTimes(resource)),
  } = changes;
  const stored = rule ? getStoredSchedule({ rule, times }) : { times };
  return {
    ...((changes.times || stored.times !== times) && formatTimes(stored.times)),
    ...((rule || recurrence) && {
      recurrence: rule && convertRuleToRecurrence(stored.rule, stored.times, recurrence?.pattern),
    }),
  };
}

/**
 * Creates the body of a PATCH request, with only the changed properties.
 * @param {import('../http/createRestAdapter.js').Write} write
 */
export function createGraphPatch({ resource, changes }) {
  const { title, location, notes, alerts, guests } = changes;
  return {
    ...(title !== undefined && { subject: title }),
    // `location` replaces `locations`, unless both are sent.
    ...(location !== undefined && { location: { displayName: location }, locations: undefined }),
    ...(notes !== undefined && { body: formatBody(notes, resource) }),
    ...(alerts && formatReminder(alerts)),
    ...(guests && { attendees: formatAttendees(guests, resource) }),
    ...formatSchedule(resource, changes),
  };
}

/**
 * Creates the body of a POST request: the changes over the writable properties of the resource.
 * @param {import('../http/createRestAdapter.js').Write} write
 */
export function createGraphCopy({ resource = {}, changes }) {
  return {
    ...pickFields(resource, COPIED_PROPERTY_NAMES),
    body: copyBody(resource),
    ...createGraphPatch({ resource, changes }),
  };
}
