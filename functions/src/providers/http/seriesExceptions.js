import { isDeepStrictEqual } from 'node:util';
import { expandFields, getEventFields, moveTimes } from '@daysheaf/core';
import { findInstance, getSurroundingRange } from './readEvent.js';

/**
 * @typedef {object} Exception
 * @property {string} recurrenceId
 * @property {object | null} fields The event fields that differ from the series'; null when the
 *   occurrence is deleted.
 * @property {boolean} [isReplacement] Whether another occurrence's exception had this id.
 */

const getLengthMs = ({ start, end }) => Date.parse(end) - Date.parse(start);

const isInRule = (series, recurrenceId) =>
  expandFields(series, getSurroundingRange(recurrenceId)).some(
    (instance) => instance.recurrenceId === recurrenceId,
  );

function omitEqualFields(fields, baseFields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !isDeepStrictEqual(value, baseFields[name])),
  );
}

function getOwnFields(event, series) {
  const { times, ...fields } = getEventFields(event);
  const isMoved =
    times.start !== event.recurrenceId || getLengthMs(times) !== getLengthMs(series.times);
  return { ...omitEqualFields(fields, series), ...(isMoved && { times }) };
}

/**
 * Reads the deleted and the edited occurrences of a series.
 * @param {import('./createRestAdapter.js').CalendarApi} api
 * @param {object} master
 * @returns {Promise<Exception[]>} The deleted ones first, which frees their days for moved ones.
 */
export async function readExceptions(api, master) {
  const series = getEventFields(api.convertEvent(master));
  const exceptions = await api.listExceptions(master);
  // Google keeps cancelled instances of a series' earlier rules and times.
  return [
    ...exceptions.filter(
      ({ resource, recurrenceId }) => !resource && isInRule(series, recurrenceId),
    ),
    ...exceptions.filter((exception) => exception.resource),
  ].map(({ recurrenceId, resource }) => ({
    recurrenceId,
    fields: resource && getOwnFields(api.convertEvent(resource, master), series),
  }));
}

/** Gives each exception its new recurrence id, and drops those that have none. */
export function moveExceptions(exceptions, mapRecurrenceId) {
  return exceptions
    .map(({ recurrenceId, fields }) => ({ recurrenceId: mapRecurrenceId(recurrenceId), fields }))
    .filter(({ recurrenceId }) => recurrenceId);
}

/**
 * Adds what overwrites the exceptions that Google can keep at `vacatedIds`. After a move by whole
 * intervals, those ids belong to other occurrences of `series`.
 * @param {Exception[]} exceptions
 * @param {string[]} vacatedIds
 * @param {object} series Event fields after the move.
 * @returns {Exception[]}
 */
export function addReplacements(exceptions, vacatedIds, series) {
  const exceptionsById = new Map(exceptions.map((item) => [item.recurrenceId, item]));
  for (const recurrenceId of vacatedIds.filter((id) => isInRule(series, id))) {
    const { fields = {} } = exceptionsById.get(recurrenceId) ?? {};
    exceptionsById.set(recurrenceId, { recurrenceId, fields, isReplacement: true });
  }
  return [...exceptionsById.values()];
}

// `kept` is the exception that the provider has at the same id.
async function restoreException(api, master, { recurrenceId, fields, isReplacement, kept }) {
  const readFields = (resource) => getEventFields(api.convertEvent(resource, master));
  const series = readFields(master);
  const regularFields = { ...series, times: moveTimes(series.times, recurrenceId) };
  const getChanges = (resource) =>
    omitEqualFields(
      { ...(kept && isReplacement && regularFields), ...fields },
      readFields(resource),
    );
  const isIntact = (resource) => fields && Object.keys(getChanges(resource)).length === 0;
  if (kept?.resource && isIntact(kept.resource)) return;
  if (kept?.resource === null) {
    if (!(fields && isReplacement && kept.undelete)) return;
    await kept.undelete();
  }
  // Each write changes the ETags of a Graph series' other instances, so this one is read afresh.
  const start = kept?.resource && readFields(kept.resource).times.start;
  const resource = await findInstance(api, master, { recurrenceId, start });
  if (!resource || isIntact(resource)) return;
  if (fields) await api.patchEvent({ resource, changes: getChanges(resource) });
  else await api.removeEvent(resource);
}

/**
 * Writes the exceptions that a series lacks: a new series has none, and the providers discard them
 * when a series' times or rule change. One that the rule no longer has is left out.
 * @param {import('./createRestAdapter.js').CalendarApi} api
 * @param {object} master
 * @param {Exception[]} exceptions
 * @throws {import('@daysheaf/core').ServiceError} `providerRefused` only after the other writes.
 */
export async function restoreExceptions(api, master, exceptions) {
  if (exceptions.length === 0) return;
  const keptExceptions = await api.listExceptions(master);
  let refusal;
  // Returns those whose times Outlook refuses, in reverse order.
  async function writeExceptions(pendingExceptions) {
    const overlappingExceptions = [];
    for (const exception of pendingExceptions) {
      const kept = keptExceptions.find((item) => item.recurrenceId === exception.recurrenceId);
      await restoreException(api, master, { ...exception, kept }).catch((error) => {
        if (error.reason === 'occurrenceOverlap') overlappingExceptions.unshift(exception);
        else if (error.reason === 'providerRefused') refusal = error;
        else if (error.reason !== 'notFound') throw error;
      });
    }
    return overlappingExceptions;
  }
  // An occurrence can pass the next one's day only after that one has moved. If it still overlaps,
  // it keeps its other fields.
  const omitTimes = ({ fields: { times, ...fields }, ...exception }) => ({ ...exception, fields });
  await writeExceptions((await writeExceptions(await writeExceptions(exceptions))).map(omitTimes));
  if (refusal) throw refusal;
}
