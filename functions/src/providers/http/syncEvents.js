import { DAY_MS } from '@daysheaf/config';

// Each changed event takes up to two requests, so a full listing is cheaper beyond this count.
const MAX_CHANGED_EVENT_COUNT = 20;
const SKIP_EXPLANATION = 'Its dates or its repeat rule could not be read.';

const listEventIds = (api, resources) => [
  ...new Set(resources.map((resource) => api.identifyEvent(resource).eventId)),
];

function listMasterIds(api, resources) {
  const isInstance = (resource) => api.identifyEvent(resource).eventId !== resource.id;
  return listEventIds(api, resources.filter(isInstance));
}

const indexById = (resources) =>
  new Map(resources.filter(Boolean).map((resource) => [resource.id, resource]));

async function fetchAllEvents(api, range) {
  const instances = await api.listInstances(range);
  const masterIds = listMasterIds(api, instances);
  const listedMasters = indexById(masterIds.length > 0 ? await api.listMasters(range) : []);
  const masters = await Promise.all(
    masterIds.map((id) => listedMasters.get(id) ?? api.findEvent(id)),
  );
  return { instances, mastersById: indexById(masters), changedEventIds: null };
}

// Resolves to null when only a full listing gives the result.
async function fetchChangedEvents(api, range, changedResources) {
  const changedEventIds = listEventIds(api, changedResources);
  if (changedEventIds.length > MAX_CHANGED_EVENT_COUNT) return null;
  const eventsById = indexById(await Promise.all(changedEventIds.map((id) => api.findEvent(id))));
  // A guest of some occurrences has instances whose master is not in the calendar.
  if (listMasterIds(api, changedResources).some((id) => !eventsById.has(id))) return null;
  const groups = await Promise.all(
    [...eventsById.values()].map((resource) =>
      api.identifyEvent(resource).isMaster ? api.listInstances(range, resource.id) : resource,
    ),
  );
  return { instances: groups.flat(), mastersById: eventsById, changedEventIds };
}

function convertInstances(api, { instances, mastersById }, { fromMs, toMs }) {
  const events = [];
  const skippedByEventId = new Map();
  // An instance can repeat on a later page.
  for (const resource of indexById(instances).values()) {
    const { eventId, title } = api.identifyEvent(resource);
    try {
      const event = api.convertEvent(resource, mastersById.get(eventId));
      const [startMs, endMs] = [event.start, event.end].map(Date.parse);
      if (!(startMs <= endMs)) throw new RangeError('end is before start.');
      if (startMs < toMs && endMs >= fromMs) events.push(event);
    } catch {
      skippedByEventId.set(eventId, { eventId, title, explanation: SKIP_EXPLANATION });
    }
  }
  return { events, skipped: [...skippedByEventId.values()] };
}

/**
 * Lists a calendar's instances in a range: all of them, or those changed since `cursor`.
 * @param {import('./createRestAdapter.js').CalendarApi} api
 * @param {{range: {fromMs: number, toMs: number}, cursor: string | null}} request
 */
export async function syncEvents(api, { range: { fromMs, toMs }, cursor }) {
  // The providers place an all-day event in the calendar's zone, and the cache places it in UTC.
  const range = { fromMs: fromMs - DAY_MS, toMs: toMs + DAY_MS };
  const delta = cursor ? await api.listChanges(cursor) : null;
  // The cursor predates the listing, so that the next sync finds a change made during this one.
  const nextCursor = delta ? delta.cursor : await api.createCursor(range);
  const listing =
    (delta?.resources && (await fetchChangedEvents(api, range, delta.resources))) ??
    (await fetchAllEvents(api, range));
  const { changedEventIds } = listing;
  return { ...convertInstances(api, listing, range), cursor: nextCursor, changedEventIds };
}
