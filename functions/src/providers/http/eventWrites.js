import {
  eventFieldSchemas,
  getEventFields,
  getSeriesChanges,
  ServiceError,
  shiftRecurrenceId,
  splitSeries,
} from '@daysheaf/core';
import * as v from 'valibot';
import { ignoreReasons } from './createJsonClient.js';
import { moveExceptions, readExceptions, restoreExceptions } from './seriesExceptions.js';

const isOneOccurrence = ({ event, master }, scope) =>
  !master || (scope === 'this' && event.recurrenceId !== null);

function requireKnownRecurrence({ times, rule }) {
  if (rule && v.is(eventFieldSchemas.rule, rule) && (times.allDay || times.timeZone)) return;
  throw new ServiceError('unsupportedRule', 'The series has no valid RRULE or no known time zone.');
}

// Returns the part of the series that `scope` selects as `tail`, and the rule of any part before it.
function splitAtScope({ api, event: { recurrenceId }, master }, scope) {
  const series = getEventFields(api.convertEvent(master));
  if (scope !== 'following' || !recurrenceId) return { headRule: null, tail: series };
  requireKnownRecurrence(series);
  return splitSeries({ series, recurrenceId });
}

async function endSeries({ api, event, master }, { headRule, exceptions, tailMaster }) {
  const mapRecurrenceId = (id) => (id < event.recurrenceId ? id : null);
  const write = { resource: master, changes: { rule: headRule }, mapRecurrenceId };
  const head = await api.patchEvent(write).catch(async (error) => {
    // No retry follows a refusal, so the tail would duplicate the series' later occurrences.
    const isRefused = ['readOnly', 'providerRefused'].includes(error.reason);
    if (tailMaster && isRefused) await api.removeEvent({ id: tailMaster.id });
    throw error;
  });
  await restoreExceptions(api, head, moveExceptions(exceptions, mapRecurrenceId));
}

function createSeriesWrite({ event, master }, tail, changes) {
  if (tail.rule && (changes.times || changes.rule)) requireKnownRecurrence(tail);
  const occurrence = { times: getEventFields(event).times, recurrenceId: event.recurrenceId };
  const seriesChanges = getSeriesChanges({ series: tail, occurrence, changes });
  const { times: newTimes, rule = tail.rule } = seriesChanges;
  function mapRecurrenceId(recurrenceId) {
    if (changes.rule === null || recurrenceId < tail.times.start) return null;
    if (!newTimes) return recurrenceId;
    return shiftRecurrenceId({ recurrenceId, oldTimes: tail.times, newTimes, rule });
  }
  return { resource: master, changes: seriesChanges, mapRecurrenceId };
}

// An edited occurrence keeps its own values, unless it is the one on which the user made `changes`.
function applyChanges(exceptions, { recurrenceId }, { rule, ...occurrenceChanges }) {
  const { times, ...sharedChanges } = occurrenceChanges;
  return exceptions.map((exception) => ({
    ...exception,
    fields: exception.fields && {
      ...sharedChanges,
      ...exception.fields,
      ...(exception.recurrenceId === recurrenceId && occurrenceChanges),
    },
  }));
}

/** Changes one occurrence, a series from that occurrence on, or a whole series. */
export async function updateEvent({ stored, scope, changes, commandId }) {
  const { api, event, resource, master } = stored;
  if (isOneOccurrence(stored, scope)) {
    await api.patchEvent({ resource, changes });
    return { eventId: event.eventId };
  }
  const { headRule, tail } = splitAtScope(stored, scope);
  const write = createSeriesWrite(stored, tail, changes);
  const exceptions = await readExceptions(api, master);
  const writtenMaster = headRule
    ? await api.insertEvent({ ...write, commandId, changes: { ...tail, ...write.changes } })
    : await api.patchEvent(write);
  const changedExceptions = applyChanges(exceptions, event, changes);
  const movedExceptions = moveExceptions(changedExceptions, write.mapRecurrenceId);
  await restoreExceptions(api, writtenMaster, movedExceptions);
  if (headRule) await endSeries(stored, { headRule, exceptions, tailMaster: writtenMaster });
  return { eventId: writtenMaster.id };
}

/** Deletes one occurrence, a series from that occurrence on, or a whole series. */
export async function deleteEvent({ stored, scope }) {
  const { api, resource, master } = stored;
  const isOne = isOneOccurrence(stored, scope);
  const headRule = isOne ? null : splitAtScope(stored, scope).headRule;
  if (headRule) {
    await endSeries(stored, { headRule, exceptions: await readExceptions(api, master) });
  } else {
    await ignoreReasons(['notFound'], api.removeEvent(isOne ? resource : master));
  }
}

/** Answers the invitation to one occurrence or to a whole series. */
export async function replyToEvent({ stored, scope, response }) {
  const { api, resource, master } = stored;
  await api.sendReply(isOneOccurrence(stored, scope) ? resource : master, response);
}
