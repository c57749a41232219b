import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_REMINDERS, findVideoUrl } from './formatEvent.js';

export const createId = () => randomBytes(13).toString('hex');

const createTextProperties = ({ title, location }) => ({
  ...(title !== undefined && { summary: title }),
  ...(location !== undefined && { location }),
});

function createReminders(alerts = []) {
  const overrides = alerts.map((minutes) => ({ method: 'popup', minutes }));
  const useDefault = isDeepStrictEqual(overrides, DEFAULT_REMINDERS);
  return useDefault ? { useDefault } : { useDefault, overrides };
}

function createAttendees(attendees = [], organiser) {
  const guests = attendees.filter(({ email }) => email !== organiser);
  if (guests.length === 0) return [];
  return [{ email: organiser, response: 'accepted' }, ...guests].map(
    ({ email, name, response = 'needsAction' }) => ({
      email,
      displayName: name,
      responseStatus: response,
    }),
  );
}

const createConferenceData = (uri) => ({
  conferenceId: uri.split('/').at(-1),
  conferenceSolution: { key: { type: 'hangoutsMeet' }, name: 'Google Meet' },
  entryPoints: [
    { entryPointType: 'phone', uri: 'tel:+1-202-555-0100' },
    { entryPointType: 'video', uri },
  ],
});

/** Converts between the driver's seeds and Google's event properties. */
export const seedFormat = {
  createCalendarId: ({ email, calendars }) =>
    calendars.length === 0 ? email : `${createId()}#calendar@group.calendar.google.com`,
  createTextProperties,
  createEvent: (seed, { calendar }) => ({
    id: createId(),
    recurrence: seed.rule ? [`RRULE:${seed.rule}`] : null,
    properties: {
      ...createTextProperties(seed),
      description: seed.notes,
      organizer: { email: seed.organiser ?? calendar.id },
      attendees: createAttendees(seed.attendees, seed.organiser ?? calendar.id),
      reminders: createReminders(seed.alerts),
      conferenceData: seed.meetingUrl && createConferenceData(seed.meetingUrl),
      extendedProperties: seed.extension && { private: { extension: seed.extension } },
    },
  }),
  readProperties: ({ reminders, attendees, organizer, ...properties }) => ({
    title: properties.summary ?? '',
    location: properties.location ?? '',
    notes: properties.description ?? '',
    alerts: (reminders?.useDefault ? DEFAULT_REMINDERS : (reminders?.overrides ?? []))
      .map(({ minutes }) => minutes)
      .sort((first, second) => first - second),
    attendees: (attendees ?? [])
      .filter(({ email }) => email !== organizer.email)
      .map(({ email, responseStatus }) => ({ email, response: responseStatus })),
    meetingUrl: findVideoUrl(properties) ?? null,
    extension: properties.extendedProperties?.private?.extension ?? null,
  }),
};
