import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@daysheaf/config';
import { formatUtcTime, getEventFields } from '@daysheaf/core';

export const BERLIN = 'Europe/Berlin';

/** Returns the times of a one-hour event from its UTC start, such as `2027-02-02T09:00`. */
export function createTimes(utcStart, timeZone = BERLIN) {
  const start = `${utcStart}:00Z`;
  return { allDay: false, start, end: formatUtcTime(Date.parse(start) + HOUR_MS), timeZone };
}

export const createAllDayTimes = (start, end) => ({ allDay: true, start, end, timeZone: null });

export const buildCreateCommand = (fields) => ({
  type: 'create',
  commandId: randomUUID(),
  fields: {
    title: 'Review',
    location: '',
    notes: '',
    times: createTimes('2027-02-02T09:00'),
    rule: null,
    alerts: [],
    guests: [],
    ...fields,
  },
});

function buildEventCommand(type, { eventId, recurrenceId, instanceId, start }, scope = 'this') {
  const target = { eventId, recurrenceId, instanceId, start };
  return { type, commandId: randomUUID(), target, scope };
}

function pickBase(event, fieldNames) {
  const fields = getEventFields(event);
  return Object.fromEntries(fieldNames.map((name) => [name, fields[name]]));
}

export const buildUpdateCommand = (event, changes, scope) => ({
  ...buildEventCommand('update', event, scope),
  changes,
  base: pickBase(event, Object.keys(changes)),
});

export const buildDeleteCommand = (event, scope) => ({
  ...buildEventCommand('delete', event, scope),
  base: pickBase(event, ['title', 'times']),
});

export const buildReplyCommand = (event, response, scope) => ({
  ...buildEventCommand('reply', event, scope),
  response,
});
