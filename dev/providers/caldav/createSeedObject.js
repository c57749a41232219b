import { randomUUID } from 'node:crypto';
import ICAL from 'ical.js';
import { tzlib_get_ical_block as getZoneBlock } from 'timezones-ical-library';
import { findIana } from 'windows-iana';

/** The property that holds a seed event's `extension`. */
export const EXTENSION_PROPERTY = 'x-example-extension';

// Radicale stores this rule, whose month 13 makes it invalid.
const MALFORMED_RULE_LINE = 'RRULE:FREQ=YEARLY;COUNT=2;BYMONTH=1,2,3,4,5,6,7,8,9,10,11,12,13';

/** Creates a jCal property from a date, or from a local time in `timeZone`. */
export function createTimeProperty(name, time, timeZone = 'UTC') {
  if (!time.includes('T')) return [name, {}, 'date', time];
  if (timeZone === 'UTC') return [name, {}, 'date-time', `${time}Z`];
  return [name, { tzid: timeZone }, 'date-time', time];
}

function createZone(timeZone) {
  const [block] = getZoneBlock(findIana(timeZone, '001')[0] ?? timeZone);
  return ICAL.parse(block.replace(/^TZID:.*/m, `TZID:${timeZone}`));
}

function createParticipants({ attendees = [], organiser }) {
  if (attendees.length === 0) return [];
  return [
    ['organizer', {}, 'cal-address', `mailto:${organiser}`],
    ...attendees.map(({ email, name, response = 'needsAction' }) => {
      const partstat = response === 'needsAction' ? 'NEEDS-ACTION' : response.toUpperCase();
      return [
        'attendee',
        { ...(name && { cn: name }), partstat },
        'cal-address',
        `mailto:${email}`,
      ];
    }),
  ];
}

const createAlarm = (minutes) => [
  'valarm',
  [
    ['action', {}, 'text', 'DISPLAY'],
    ['description', {}, 'text', 'Reminder'],
    ['trigger', {}, 'duration', `-PT${minutes}M`],
  ],
  [],
];

function createEvent(event) {
  const createTime = (name, time) => (time ? createTimeProperty(name, time, event.timeZone) : []);
  const properties = [
    ['uid', {}, 'text', event.uid],
    ['dtstamp', {}, 'date-time', '2026-01-01T00:00:00Z'],
    ['summary', {}, 'text', event.title],
    ['location', {}, 'text', event.location],
    ['description', {}, 'text', event.notes],
    ['conference', {}, 'uri', event.meetingUrl],
    [EXTENSION_PROPERTY, {}, 'unknown', event.extension],
    ['rrule', {}, 'recur', event.rule && ICAL.parse.property(`RRULE:${event.rule}`)[3]],
    createTime('recurrence-id', event.originalStart),
    createTime('dtstart', event.start),
    createTime('dtend', event.end),
    ...(event.excludedStarts ?? []).map((start) => createTime('exdate', start)),
    ...createParticipants(event),
  ];
  return ['vevent', properties.filter(([, , , value]) => value), event.alerts.map(createAlarm)];
}

/**
 * Converts a seed event (docs/stand-ins.md) to the text of a calendar object.
 * @param {object} seedEvent
 * @param {string} email The account's address.
 * @returns {string}
 */
export function createSeedObject(seedEvent, email) {
  const event = { uid: randomUUID(), timeZone: 'UTC', organiser: email, alerts: [], ...seedEvent };
  const overrides = (event.overrides ?? []).map((override) =>
    createEvent({ ...event, rule: null, excludedStarts: [], ...override }),
  );
  const text = ICAL.stringify([
    'vcalendar',
    [
      ['version', {}, 'text', '2.0'],
      ['prodid', {}, 'text', '-//Daysheaf//Stand-in//EN'],
    ],
    [
      ...(event.timeZone === 'UTC' ? [] : [createZone(event.timeZone)]),
      createEvent(event),
      ...overrides,
    ],
  ]);
  return event.isMalformed ? text.replace(/^UID:/m, `${MALFORMED_RULE_LINE}\r\nUID:`) : text;
}
