import { DAY_MS } from '@daysheaf/config';
import {
  assertFieldsUnchanged,
  getEventFields,
  getLocalDate,
  getSeriesChanges,
  ServiceError,
  splitSeries,
} from '@daysheaf/core';
import {
  createEventAsync,
  deleteEventAsync,
  getEventAsync,
  updateEventAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { createNativeDetails } from './createNativeDetails.js';
import { listNativeEvents, readEvent } from './readEvents.js';

function assertSupported(isSupported, description) {
  if (isSupported) return;
  throw new ServiceError('unsupportedChange', `${Platform.OS} cannot ${description} without loss.`);
}

async function findEvent({ calendar, deviceZone }, { eventId, recurrenceId }) {
  const first = await getEventAsync(eventId);
  if (!recurrenceId) {
    // An Android event without an end repeats on dates that expo-calendar does not report.
    assertSupported(first.endDate, 'change a series as a single event');
    const event = await readEvent(first, calendar, deviceZone);
    return event.recurrenceId ? null : { first, instance: first, event };
  }
  const startMs = Date.parse(recurrenceId);
  const range = { fromMs: startMs - DAY_MS, toMs: startMs + DAY_MS };
  const instances = await listNativeEvents([calendar.id], range);
  for (const instance of instances.filter(({ id }) => id === eventId)) {
    const event = await readEvent(instance, calendar, deviceZone);
    if (event.recurrenceId === recurrenceId) return { first, instance, event };
  }
  return null;
}

// Reads the target afresh. Without `instanceStartDate`, a write goes to the first occurrence.
async function openTarget(context, { target, scope, changes, base }) {
  const found = await findEvent(context, target);
  if (!found) throw new ServiceError('notFound', 'The event has no such recurrenceId.');
  const { event, instance } = found;
  if (!event.canEdit) throw new ServiceError('readOnly', 'The event has another organiser.');
  assertFieldsUnchanged(getEventFields(event), { base, changes });
  if (!event.recurrenceId) return { ...found, options: {} };
  assertSupported(event.scopes.includes(scope), `apply scope '${scope}'`);
  const instanceStartDate = scope === 'all' ? undefined : instance.startDate;
  return { ...found, options: { instanceStartDate, futureEvents: scope !== 'this' } };
}

// A rule that names days must move with them. COUNT is divided by date, as the zone is unknown.
function getFollowingRule({ first, event }, times, deviceZone) {
  const occurrence = { times: getEventFields(event).times, recurrenceId: event.recurrenceId };
  const moveRule = (rule) =>
    getSeriesChanges({ series: { ...occurrence, rule }, occurrence, changes: { times } }).rule;
  if (!moveRule(event.rule)) return undefined;
  const getDate = (instant) => getLocalDate(Date.parse(instant), deviceZone);
  const firstDate = getDate(first.startDate);
  const series = { times: { allDay: true, start: firstDate, end: firstDate }, rule: event.rule };
  const recurrenceId = event.allDay ? event.start : getDate(event.start);
  return moveRule(splitSeries({ series, recurrenceId }).tail.rule);
}

/**
 * @param {{calendar: object, deviceZone: string}} context
 * @param {{target: object, scope: string, changes: object, base: object}} request
 * @returns {Promise<string>} The id of the event that holds the edited occurrence.
 */
export async function updateEvent(context, request) {
  const { calendar, deviceZone } = context;
  const { scope, changes } = request;
  const opened = await openTarget(context, request);
  const { first, instance, event, options } = opened;
  const times = changes.times ?? getEventFields(event).times;
  const save = (stored, fields) =>
    updateEventAsync(event.eventId, createNativeDetails(stored, fields, deviceZone), options);
  if (!event.recurrenceId) return save(instance, changes.rule ? { ...changes, times } : changes);

  const changesTiming = changes.times || changes.rule !== undefined;
  assertSupported(!changesTiming || event.timeScopes.includes(scope), 'move a whole series');
  if (scope === 'all') return save(first, changes);
  if (Platform.OS === 'ios' && changes.rule !== null) {
    const isMoved = scope === 'following' && changes.times;
    const rule = changes.rule ?? (isMoved ? getFollowingRule(opened, times, deviceZone) : null);
    return save(instance, rule ? { ...changes, times, rule } : changes);
  }

  // Android cannot change one occurrence, and iOS cannot remove a rule, so a copy replaces them.
  assertSupported(event.attendees.length === 0, 'copy an event with guests');
  const details = createNativeDetails(instance, { ...changes, times, rule: null }, deviceZone);
  const copyId = await createEventAsync(calendar.id, { ...details, url: instance.url });
  try {
    await deleteEventAsync(event.eventId, options);
  } catch (error) {
    await deleteEventAsync(copyId);
    throw error;
  }
  return copyId;
}

/**
 * @param {{calendar: object, deviceZone: string}} context
 * @param {{target: object, scope: string, base: object}} request
 * @returns {Promise<void>}
 */
export async function deleteEvent(context, request) {
  const { event, options } = await openTarget(context, request);
  assertSupported(event.canDelete, 'delete an exception of a series');
  await deleteEventAsync(event.eventId, options);
}
