import { DAY_MS } from '@daysheaf/config';
import { getEventFields } from '@daysheaf/core';

/** Returns a range that contains each of `times`, which are dates or instants, in every zone. */
export function getSurroundingRange(...times) {
  const timesMs = times.map(Date.parse);
  return { fromMs: Math.min(...timesMs) - DAY_MS, toMs: Math.max(...timesMs) + DAY_MS };
}

/**
 * Finds the resource of a series' instance by its original start.
 * @param {import('./createRestAdapter.js').CalendarApi} api
 * @param {object} master
 * @param {{recurrenceId: string, start?: string}} target `start` locates a moved instance.
 * @returns {Promise<object | undefined>}
 */
export async function findInstance(api, master, { recurrenceId, start }) {
  const range = getSurroundingRange(recurrenceId, start ?? recurrenceId);
  const instances = await api.listInstances(range, master.id);
  return instances.find((item) => api.convertEvent(item, master).recurrenceId === recurrenceId);
}

async function findTargetInstance(api, master, target) {
  const instance = target.instanceId && (await api.findEvent(target.instanceId));
  // An instance keeps its id when another app splits its series, but then has another master.
  if (instance) return api.identifyEvent(instance).eventId === target.eventId ? instance : null;
  if (!master) return null;
  const isTarget = ({ recurrenceId }) => recurrenceId === target.recurrenceId;
  return (
    (await findInstance(api, master, target)) ??
    (await api.listExceptions(master)).find(isTarget)?.resource
  );
}

/**
 * @param {import('./createRestAdapter.js').CalendarApi} api
 * @param {object} resource A master or a single event.
 * @returns {import('../createCalendarAdapter.js').Series}
 */
export const createSeries = (api, resource) => ({
  fields: getEventFields(api.convertEvent(resource)),
  version: api.getEtag(resource),
  remove: () => api.removeEvent({ id: resource.id }),
});

/**
 * Reads one occurrence with the resources that a write needs.
 * @param {import('./createRestAdapter.js').CalendarApi} api
 * @param {{eventId: string, recurrenceId: string | null, instanceId: string | null, start: string}} target
 * @returns {Promise<object | null>} Null when the occurrence no longer exists.
 */
export async function readEvent(api, target) {
  const root = await api.findEvent(target.eventId);
  const master = root && api.identifyEvent(root).isMaster ? root : null;
  const resource = target.recurrenceId ? await findTargetInstance(api, master, target) : root;
  if (!resource) return null;
  const series = root && createSeries(api, root);
  return { event: api.convertEvent(resource, master), series, api, resource, master };
}
