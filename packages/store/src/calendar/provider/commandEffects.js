import {
  expandFields,
  getDateRange,
  getEventFields,
  getSeriesChanges,
  moveTimes,
  shiftRecurrenceId,
} from '@daysheaf/core';

/** The callable that applies a change of an event. */
export const CALENDAR_COMMAND_FUNCTION = 'runCalendarCommand';

const NEW_EVENT = { uid: null, attendees: [], meetingUrl: null, isBusy: true, canEdit: true };
const NEW_GUEST = { name: '', response: 'needsAction', isOrganiser: false, isSelf: false };

/** @type {(command: object) => boolean} Whether it is shown on top of the cached events. */
export const hasCalendarEffect = ({ functionName, status }) =>
  functionName === CALENDAR_COMMAND_FUNCTION && status !== 'refused';

/** @type {(event: object) => string} Unique among the instances of one calendar. */
export const getInstanceKey = ({ eventId, recurrenceId }) => `${eventId}:${recurrenceId}`;

function isInScope({ recurrenceId }, { target, scope }) {
  if (!target.recurrenceId || scope === 'all') return true;
  if (scope === 'this') return recurrenceId === target.recurrenceId;
  return recurrenceId >= target.recurrenceId;
}

function replaceGuests(attendees, guests) {
  if (guests.length === 0) return [];
  const findAttendee = (email) => attendees.find((other) => other.email?.toLowerCase() === email);
  return [
    ...attendees.filter(({ isSelf }) => isSelf),
    ...guests.map((email) => findAttendee(email) ?? { ...NEW_GUEST, email }),
  ];
}

function applyFields(event, { times, guests, ...otherFields }) {
  const attendees = guests ? replaceGuests(event.attendees, guests) : event.attendees;
  return { ...event, ...otherFields, ...times, attendees, isPending: true };
}

function expandEvent(event, months) {
  const fields = getEventFields(event);
  const instances = [...new Set([event.start.slice(0, 7), ...months])]
    .flatMap((month) => expandFields(fields, getDateRange(`${month}-01`, { months: 1 }, 'UTC')))
    .map((instance) => [instance.recurrenceId, { ...event, ...instance, instanceId: null }]);
  return [...new Map(instances).values()];
}

// The cache does not hold a series' start, so its earliest instance in memory stands in for it.
function changeRule(instances, { data: { changes, target }, summary }, months) {
  const first = instances.reduce((earliest, event) =>
    event.start < earliest.start ? event : earliest,
  );
  const occurrence = { times: summary.originalTimes, recurrenceId: target.recurrenceId };
  const seriesChanges = getSeriesChanges({ series: getEventFields(first), occurrence, changes });
  return expandEvent(applyFields(first, seriesChanges), months);
}

function moveSeries(instances, { data: { changes, target }, summary }) {
  const oldTimes = summary.originalTimes;
  const { times: newTimes, ...otherChanges } = getSeriesChanges({
    series: { times: oldTimes, rule: summary.fields.rule },
    occurrence: { times: oldTimes, recurrenceId: target.recurrenceId },
    changes,
  });
  const move = { oldTimes, newTimes, rule: otherChanges.rule ?? summary.fields.rule };
  return instances.map((event) => {
    const recurrenceId = shiftRecurrenceId({ ...move, recurrenceId: event.recurrenceId });
    const movedEvent = { ...applyFields(event, otherChanges), recurrenceId, instanceId: null };
    if (event.recurrenceId === target.recurrenceId) return { ...movedEvent, ...changes.times };
    const hasOwnTimes = event.start !== event.recurrenceId;
    return hasOwnTimes ? movedEvent : { ...movedEvent, ...moveTimes(newTimes, recurrenceId) };
  });
}

function changeInstances(instances, command, months) {
  const { type, scope, changes, response } = command.data;
  if (type === 'delete' || instances.length === 0) return [];
  if (type === 'reply') {
    const reply = (attendee) => (attendee.isSelf ? { ...attendee, response } : attendee);
    return instances.map((event) => ({
      ...event,
      attendees: event.attendees.map(reply),
      isPending: true,
    }));
  }
  const movesSeries = changes.times && scope !== 'this';
  try {
    if (changes.rule !== undefined) return changeRule(instances, command, months);
    if (movesSeries) return moveSeries(instances, command);
  } catch {
    // A series whose zone or rule this device cannot evaluate changes when the server has answered.
    return instances.map((event) => applyFields(event, {}));
  }
  return instances.map((event) => applyFields(event, changes));
}

/**
 * Predicts what a command does at the source.
 * @param {object[]} events Distinct instances of the command's calendar.
 * @param {import('../../commands/commandQueue.js').Command} command
 * @param {object} options
 * @param {string[]} options.months Those in which a new series is expanded, besides its first.
 * @param {(eventId: string) => string} options.resolveEventId
 * @returns {object[]} The instances afterwards. Changed ones have `isPending`.
 */
export function applyCommand(events, command, { months, resolveEventId }) {
  const { data, creates } = command;
  const eventId = resolveEventId(creates?.provisionalId ?? data.target.eventId);
  if (data.type === 'create') {
    return [...events, ...expandEvent(applyFields({ ...NEW_EVENT, eventId }, data.fields), months)];
  }
  const targetId = resolveEventId(data.target.eventId);
  const isAffected = (event) => event.eventId === targetId && isInScope(event, data);
  return [
    ...events.filter((event) => !isAffected(event)),
    ...changeInstances(events.filter(isAffected), command, months).map((event) => ({
      ...event,
      eventId,
    })),
  ];
}
