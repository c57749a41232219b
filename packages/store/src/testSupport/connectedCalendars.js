import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import { ENTITLEMENT_ID, formatUtcTime, getDateRange, ServiceError } from '@daysheaf/core';
import isEqual from 'fast-deep-equal';
import { MemoryProvider } from '../../../../dev/fakes/memoryServices.js';
import {
  selectEventDetailsReader,
  selectOccurrenceReader,
  selectSourceProblems,
  updateEvent,
} from '../../index.js';
import { createServer, signInDevice, START_MS } from './testDevices.js';

const TIME_ZONE = 'Europe/Berlin';

export const getMonthRange = (month) => getDateRange(`${month}-01`, { months: 1 }, TIME_ZONE);

const FEBRUARY = getMonthRange('2027-02');

/** Returns the times of an hour in 2027 that starts at the UTC time `MM-DDTHH`. */
export function createTimes(time) {
  const start = `2027-${time}:00:00Z`;
  return {
    allDay: false,
    start,
    end: formatUtcTime(Date.parse(start) + HOUR_MS),
    timeZone: TIME_ZONE,
  };
}

export function createFields(title, time, rule = null) {
  return { title, location: '', notes: '', times: createTimes(time), rule, alerts: [], guests: [] };
}

export function setPlanStatus(account, status) {
  const fields = { plan: 'yearly', status, expiresAt: START_MS + 365 * DAY_MS };
  account.writeRecords([{ collection: 'entitlements', id: ENTITLEMENT_ID, fields }]);
}

/** Adds events at the source, by default to the primary calendar, and syncs on the server. */
export function addEvents(provider, events) {
  for (const { guests, ...event } of events) {
    provider.events.add({ calendarId: provider.calendarIds[0], ...event });
  }
  provider.sync();
}

/** Signs in a user with a plan and one synced account that has two calendars. */
export async function createConnectedDevice(events = []) {
  const { backend, account } = createServer();
  setPlanStatus(account, 'active');
  const provider = new MemoryProvider(account, {
    label: 'Office',
    calendars: [{ name: 'Work' }, { name: 'Team' }],
  });
  addEvents(provider, events);
  const device = await signInDevice({ backend });
  return { backend, account, provider, device, calendarId: provider.calendarIds[0] };
}

export const listOccurrences = (device, range = FEBRUARY) =>
  device.select(selectOccurrenceReader)(range).occurrences;

/** Returns `MM-DDTHH title` for each occurrence. */
export const listAgenda = (device, range) =>
  listOccurrences(device, range).map(({ start, title }) => `${start.slice(5, 13)} ${title}`);

export const listProblems = (device, range = FEBRUARY) =>
  device.select(selectSourceProblems, range);

export const listProblemKinds = (device, range) =>
  listProblems(device, range).map(({ kind }) => kind);

export const getDetails = (device, reference) => device.select(selectEventDetailsReader)(reference);

/** Updates February's occurrence at `index`. */
export function updateOccurrence(device, index, changes, options) {
  const reference = listOccurrences(device)[index];
  const base = getDetails(device, reference).fields;
  return device.run(updateEvent({ reference, scope: 'this', changes, base, ...options }));
}

/** Returns an array that collects each new result of `readValue`, however briefly it lasts. */
export function recordChanges(device, readValue = listAgenda) {
  const values = [];
  let lastValue = readValue(device);
  device.subscribe(() => {
    const value = readValue(device);
    if (!isEqual(value, lastValue)) values.push((lastValue = value));
  });
  return values;
}

export const throwReason = (reason, details) => () => {
  throw new ServiceError(reason, 'The test injected this failure.', { details });
};
