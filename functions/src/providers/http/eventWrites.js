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
import {
  addReplacements,
  moveExceptions,
  readExceptions,
  restoreExceptions,
} from './seriesExceptions.js';

const isOneOccurrence = ({ event, master }, scope) =>
  !master || (scope === 'this' && event.recurrenceId !== null);

function requireKnownRecurrence({ times, rule }) {
  if (rule && v.is(eventFieldSchemas.rule, rule) && (times.allDay || times.timeZone)) return;
  throw new ServiceError('unsupportedRule', 'The series has no valid RRULE or no known time zone.');
}

// Returns the part of the series that `scope` selects as `tail`, and the rule of any part before it.
function splitAtScope({ event: { recurrenceId }, series: { fields: series } }, scope) {
  if (scope !== 'following' || !recurrenceId) return { headRule: null, tail: series };
  requireKnownRecurrence(series);
  return splitSeries({ series, recurrenceId });
}

function planPatch({ api, series }, write) {
  const fields = { ...series.fields, ...write.changes };
  const hasNewSchedule = fields.rule && (write.changes.times || write.changes.rule);
  return {
    commit: () => api.patchEvent(write),
    newFields: { ...fields, ...(hasNewSchedule && api.getStoredSchedule?.(fields)) },
  };
}

function planEnd(stored, rule, exceptions) {
  const mapRecurrenceId = (id) => (id < stored.event.recurrenceId ? id : null);
  return {
    ...planPatch(stored, { resource: stored.master, changes: { rule }, mapRecurrenceId }),
    exceptions: moveExceptions(exceptions, mapRecurrenceId),
  };
}

function createSeriesWrite({ event, master }, tail, changes) {
  if (tail.rule && (changes.times || changes.rule)) requireKnownRecurrence(tail);
  const occurrence = { times: getEventFields(event).times, recurrenceId: event.recurrenceId };
  const seriesChanges = getSeriesChanges({ series: tail, occurrence, changes });
  // A new rule can also change the start, but moves no occurrence.
  const move = { series: tail, occurrence, changes: { times: changes.times } };
  const { times: newTimes, rule = tail.rule } = getSeriesChanges(move);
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

/** Plans a change of one occurrence, a series from that occurrence on, or a whole series. */
export async function planUpdate({ stored, scope, changes, tailKey }) {
  const { api, event, resource, master } = stored;
  if (!master && !event.recurrenceId) return planPatch(stored, { resource, changes });
  if (isOneOccurrence(stored, scope))
    return { commit: () => api.patchEvent({ resource, changes }) };

  const { headRule, tail } = splitAtScope(stored, scope);
  const write = createSeriesWrite(stored, tail, changes);
  const oldExceptions = await readExceptions(api, master);
  const changedExceptions = applyChanges(oldExceptions, event, changes);
  const exceptions = moveExceptions(changedExceptions, write.mapRecurrenceId);
  if (!headRule) {
    const plan = planPatch(stored, write);
    const oldIds = oldExceptions.map(({ recurrenceId }) => recurrenceId);
    const vacatedIds = oldIds.filter((id) => write.mapRecurrenceId(id) !== id);
    return { ...plan, exceptions: addReplacements(exceptions, vacatedIds, plan.newFields) };
  }
  async function createTail() {
    const tailWrite = { ...write, commandId: tailKey, changes: { ...tail, ...write.changes } };
    const tailMaster = await api.insertEvent(tailWrite);
    await restoreExceptions(api, tailMaster, exceptions);
    return tailMaster.id;
  }
  return { ...planEnd(stored, headRule, oldExceptions), createTail };
}

/** Plans the deletion of one occurrence, a series from that occurrence on, or a whole series. */
export async function planDeletion({ stored, scope }) {
  const { api, resource, master } = stored;
  const isOne = isOneOccurrence(stored, scope);
  const headRule = isOne ? null : splitAtScope(stored, scope).headRule;
  if (headRule) return planEnd(stored, headRule, await readExceptions(api, master));
  return { commit: () => ignoreReasons(['notFound'], api.removeEvent(isOne ? resource : master)) };
}

/** Answers the invitation to one occurrence or to a whole series. */
export async function replyToEvent({ stored, scope, response }) {
  const { api, resource, master } = stored;
  await api.sendReply(isOneOccurrence(stored, scope) ? resource : master, response);
}
