import { shiftDate } from '../time/localDates.js';
import { describeRecurrence } from './describeRecurrence.js';
import { createStoredFields } from './editing/storedFields.js';
import { formatWallTime, readWallTime } from './editing/wallClock.js';
import { parseBasicTime } from './eventTimes.js';
import { listOccurrences } from './listOccurrences.js';

/**
 * What the user can edit of an event, in the same form for every source.
 * @typedef {object} EventFields
 * @property {string} title
 * @property {string} location
 * @property {string} notes Plain text.
 * @property {import('./editing/wallClock.js').EventTimes} times Of the occurrence at hand.
 * @property {string | null} rule The RRULE value of its series.
 * @property {number[]} alerts Sorted minutes before the start.
 * @property {string[]} guests Sorted lower-case addresses of the attendees, without the user.
 */

/**
 * @param {object} externalEvent An instance from a provider or the device.
 * @returns {EventFields}
 */
export function getEventFields(externalEvent) {
  const { title, location, notes, allDay, start, end, timeZone, rule, alerts } = externalEvent;
  const guests = externalEvent.attendees.filter(({ email, isSelf }) => email && !isSelf);
  return {
    title: title ?? '',
    location: location ?? '',
    notes: notes ?? '',
    times: { allDay, start, end, timeZone },
    rule,
    alerts: [...alerts].sort((left, right) => left - right),
    guests: [...new Set(guests.map(({ email }) => email.toLowerCase()))].sort(),
  };
}

/**
 * @param {{attendees: object[]}} externalEvent
 * @returns {string | null} The user's reply; null unless they are a guest and not the organiser.
 */
export function getOwnResponse({ attendees }) {
  const self = attendees.find(({ isSelf }) => isSelf);
  return self && !self.isOrganiser ? self.response : null;
}

/**
 * Lists the instances of an event that overlap a range. Dates count as UTC.
 * @param {Pick<EventFields, 'times' | 'rule'>} fields Of the first occurrence.
 * @param {{fromMs: number, toMs: number}} range
 * @returns {{recurrenceId: string | null, allDay: boolean, start: string, end: string}[]}
 */
export function expandFields(fields, { fromMs, toMs }) {
  const range = { fromMs, toMs, timeZone: 'UTC' };
  const firstStart = readWallTime(fields.times);
  const { occurrences } = listOccurrences([createStoredFields(fields)], range);
  return occurrences.map(({ recurrenceId, allDay, start, end }) => ({
    recurrenceId:
      recurrenceId && formatWallTime({ ...firstStart, localMs: parseBasicTime(recurrenceId) }),
    allDay,
    start,
    end,
  }));
}

/**
 * @param {string | null} rule
 * @param {import('./editing/wallClock.js').EventTimes} times
 * @returns {string | null} For example `Every 2 weeks on Monday`; null without a rule.
 */
export function describeRule(rule, times) {
  return describeRecurrence(createStoredFields({ times, rule }));
}

/**
 * @param {string} date `YYYY-MM-DD`.
 * @returns {import('./editing/wallClock.js').EventTimes} The whole of that day.
 */
export function createAllDayTimes(date) {
  return { allDay: true, start: date, end: shiftDate(date, { days: 1 }), timeZone: null };
}
