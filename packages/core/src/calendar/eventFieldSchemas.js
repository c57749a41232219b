import { LIMITS } from '@daysheaf/config';
import { IANAZone } from 'luxon';
import * as v from 'valibot';
import { parseEmailAddress } from '../profile/emailSchema.js';
import { eventCollection } from './calendarCollections.js';
import { parseBasicTime } from './eventTimes.js';
import { parseRule } from './rules/parseRule.js';

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):\d\d:\d\dZ$/;
const { title, location, notes, alerts, recurrence } = eventCollection.fields;

function hasValidTimes({ allDay, start, end }) {
  const pattern = allDay ? DATE_PATTERN : INSTANT_PATTERN;
  return [start, end].every(
    (time) => pattern.test(time) && !Number.isNaN(parseBasicTime(time.replace(/[-:]/g, ''))),
  );
}

/**
 * @param {string} rule
 * @returns {boolean} Whether `rule` is an RRULE value that can be stored and expanded.
 */
export function isValidRule(rule) {
  if (!v.is(recurrence, { rules: [rule], hasNominalDuration: false })) return false;
  try {
    const { COUNT, UNTIL } = parseRule(rule);
    return !(COUNT && UNTIL);
  } catch {
    return false;
  }
}

/** The valibot schema of each event field that is written, with messages for the person typing. */
export const eventFieldSchemas = {
  title,
  location: v.unwrap(location),
  notes: v.unwrap(notes),
  times: v.pipe(
    v.object({
      allDay: v.boolean(),
      start: v.string(),
      end: v.string(),
      timeZone: v.nullable(v.string()),
    }),
    v.check(hasValidTimes, 'Choose a valid date and time.'),
    v.check(
      ({ allDay, start, end }) => (allDay ? end > start : end >= start),
      'The event cannot end before it starts.',
    ),
    v.check(
      ({ allDay, timeZone }) => (allDay ? timeZone === null : IANAZone.isValidZone(timeZone)),
      'Choose a time zone from the list.',
    ),
  ),
  rule: v.nullable(v.pipe(v.string(), v.check(isValidRule, 'Choose how the event repeats.'))),
  alerts,
  guests: v.pipe(
    v.array(
      v.pipe(
        v.string(),
        v.check(
          (address) => parseEmailAddress(address) !== null,
          'Enter an email address such as name@example.com.',
        ),
        v.transform(parseEmailAddress),
      ),
    ),
    v.maxLength(
      LIMITS.eventAttendeeCount,
      `An event can have up to ${LIMITS.eventAttendeeCount} guests.`,
    ),
  ),
};
