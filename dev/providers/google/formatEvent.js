import { formatBasicInstant, formatDate, formatInstant } from '../calendar/times.js';

/** Google writes `dateTime` with the offset of the calendar's zone, not that of the event's. */
export const CALENDAR_TIME_ZONE = 'America/Los_Angeles';
export const DEFAULT_REMINDERS = [{ method: 'popup', minutes: 10 }];

export const formatTime = (instantMs, { allDay, timeZone }) =>
  allDay
    ? { date: formatDate(instantMs, timeZone) }
    : { dateTime: formatInstant(instantMs, CALENDAR_TIME_ZONE), timeZone };

export const getEtag = ({ version }) => `"${version}"`;

export const getUid = (event) => `${event.id}@google.com`;

export function getItemId({ event, originalStartMs }) {
  if (originalStartMs === null) return event.id;
  const { date } = event.times.allDay ? formatTime(originalStartMs, event.times) : {};
  return `${event.id}_${date?.replaceAll('-', '') ?? formatBasicInstant(originalStartMs)}`;
}

export const findVideoUrl = ({ conferenceData }) =>
  conferenceData?.entryPoints?.find(({ entryPointType }) => entryPointType === 'video')?.uri;

const omitEmptyFields = (object) =>
  Object.fromEntries(Object.entries(object).filter(([, value]) => value && value.length !== 0));

/** Formats an `Item` of `calendar` as an event resource. A cancelled one has only its identity. */
export function formatEvent(item, calendar) {
  const { event, originalStartMs, times, properties } = item;
  const isInstance = originalStartMs !== null;
  const identity = {
    kind: 'calendar#event',
    etag: getEtag(item),
    id: getItemId(item),
    status: item.isCancelled ? 'cancelled' : 'confirmed',
    recurringEventId: isInstance && event.id,
    originalStartTime: isInstance && formatTime(originalStartMs, event.times),
  };
  if (item.isCancelled) return omitEmptyFields(identity);

  const formatPerson = (person) =>
    omitEmptyFields({ ...person, self: person.email === calendar.id });
  const videoUrl = findVideoUrl(properties);
  return omitEmptyFields({
    eventType: 'default',
    ...properties,
    ...identity,
    iCalUID: getUid(event),
    start: event.isMalformed ? { dateTime: 'invalid' } : formatTime(times.startMs, times),
    end: formatTime(times.endMs, times),
    recurrence: !isInstance && event.recurrence,
    organizer: formatPerson(properties.organizer),
    attendees: properties.attendees?.map((attendee) =>
      formatPerson({ ...attendee, organizer: attendee.email === properties.organizer.email }),
    ),
    hangoutLink: videoUrl?.startsWith('https://meet.google.com/') && videoUrl,
    reminders: { useDefault: false, ...omitEmptyFields(properties.reminders ?? {}) },
  });
}
