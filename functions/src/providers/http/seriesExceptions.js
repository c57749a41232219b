import { isDeepStrictEqual } from 'node:util';
import { expandFields, getEventFields } from '@daysheaf/core';
import { ignoreReasons } from './createJsonClient.js';
import { findInstance, getSurroundingRange } from './readEvent.js';

/**
 * @typedef {object} Exception
 * @property {string} recurrenceId
 * @property {object | null} fields The event fields that differ from the series'; null when the
 *   occurrence is deleted.
 */

const getLengthMs = ({ start, end }) => Date.parse(end) - Date.parse(start);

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
  const isInRule = ({ recurrenceId }) =>
    expandFields(series, getSurroundingRange(recurrenceId)).some(
      (instance) => instance.recurrenceId === recurrenceId,
    );
  return [
    ...exceptions.filter((exception) => !exception.resource && isInRule(exception)),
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

// `keptResource` is what the provider has kept of the exception: null for a deletion.
async function restoreException(api, master, { recurrenceId, fields }, keptResource) {
  const readFields = (resource) => getEventFields(api.convertEvent(resource, master));
  const getChanges = (resource) => omitEqualFields(fields, readFields(resource));
  const isIntact = (resource) => fields && Object.keys(getChanges(resource)).length === 0;
  if (keptResource === null || (keptResource && isIntact(keptResource))) return;

  // Each write changes the ETags of a Graph series' other instances, so this one is read afresh.
  async function writeException() {
    const start = keptResource && readFields(keptResource).times.start;
    const resource = await findInstance(api, master, { recurrenceId, start });
    if (!resource || isIntact(resource)) return;
    if (fields) await api.patchEvent({ resource, changes: getChanges(resource) });
    else await api.removeEvent(resource);
  }
  await writeException().catch((error) => {
    if (error.reason !== 'versionMismatch') throw error;
    return writeException();
  });
}

/**
 * Writes the exceptions that a series lacks: a new series has none, and the providers discard them
 * when a series' times or rule change. One that no longer fits the series is left out.
 * @param {import('./createRestAdapter.js').CalendarApi} api
 * @param {object} master
 * @param {Exception[]} exceptions
 */
export async function restoreExceptions(api, master, exceptions) {
  if (exceptions.length === 0) return;
  const keptExceptions = await api.listExceptions(master);
  for (const exception of exceptions) {
    const kept = keptExceptions.find(({ recurrenceId }) => recurrenceId === exception.recurrenceId);
    // To the caller, `versionMismatch` means that the series is unchanged and can be moved again.
    await ignoreReasons(
      ['occurrenceOverlap', 'providerRefused', 'notFound', 'versionMismatch'],
      restoreException(api, master, exception, kept?.resource),
    );
  }
}
