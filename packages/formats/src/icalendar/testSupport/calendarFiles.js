import { COLLECTIONS, getDateRange, listOccurrences, validateFields } from '@daysheaf/core';
import { parseCalendarFile } from '../index.js';

export const createComponent = (name, ...lines) =>
  [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
export const createEvent = (...lines) => createComponent('VEVENT', ...lines);
export const createAlarm = (trigger, action = 'DISPLAY') =>
  createComponent('VALARM', `ACTION:${action}`, `TRIGGER${trigger}`);
export const createFile = (...lines) =>
  `${createComponent('VCALENDAR', 'VERSION:2.0', ...lines)}\r\n`;

/** Creates a VTIMEZONE with the rules of New York. */
export function createEasternZone(zoneId, daylightRule = 'FREQ=YEARLY;BYDAY=2SU;BYMONTH=3') {
  const createObservance = (name, offsetFrom, offsetTo, rule) =>
    createComponent(
      name,
      'DTSTART:16010101T020000',
      `TZOFFSETFROM:${offsetFrom}`,
      `TZOFFSETTO:${offsetTo}`,
      `RRULE:${rule}`,
    );
  return createComponent(
    'VTIMEZONE',
    `TZID:${zoneId}`,
    createObservance('STANDARD', '-0400', '-0500', 'FREQ=YEARLY;BYDAY=1SU;BYMONTH=11'),
    createObservance('DAYLIGHT', '-0500', '-0400', daylightRule),
  );
}

function saveRecords(existingRecords, records, collectionName) {
  const recordsById = new Map(existingRecords.map((record) => [record.id, record]));
  for (const { collection, id, fields } of records) {
    if (collection === collectionName) recordsById.set(id, { id, ...fields });
  }
  return [...recordsById.values()];
}

/** Imports a file, checks that its records are valid, and adds the account that results. */
export function importFile(content, { calendars = [], events = [] } = {}, fileName = 'Work.ics') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const result = parseCalendarFile({
    bytes,
    fileName,
    existingCalendars: calendars,
    existingEvents: events,
  });
  for (const { collection, fields } of result.records) {
    expect(Object.keys(fields).sort()).toEqual(Object.keys(COLLECTIONS[collection].fields).sort());
    expect(validateFields(COLLECTIONS[collection], fields)).toEqual({});
  }
  return {
    ...result,
    calendars: saveRecords(calendars, result.records, 'calendars'),
    events: saveRecords(events, result.records, 'events'),
  };
}

/** Lists an account's occurrences in 2027 for a viewer in Berlin. */
export function listYear({ events }) {
  return listOccurrences(events, getDateRange('2027-01-01', { months: 12 }, 'Europe/Berlin'))
    .occurrences;
}

export const listStarts = (account) => listYear(account).map(({ start }) => start);
