import { DAY_MS } from '@daysheaf/config';
import { ApiError, assertRequest } from '../ApiError.js';
import { getPage } from '../calendar/getPage.js';
import { expandEvents, getItem, isActive, listExceptions } from '../calendar/items.js';
import { createSnapshotStore, listChangedEvents } from '../calendar/snapshots.js';
import { hasOffset } from '../calendar/times.js';
import {
  CALENDAR_TIME_ZONE,
  DEFAULT_REMINDERS,
  formatEvent,
  getItemId,
  getUid,
} from './formatEvent.js';

const EXPANSION_HORIZON_MS = 730 * DAY_MS;
const SYNC_FORBIDDEN_PATTERN =
  /^(timeMin|timeMax|updatedMin|orderBy|q|iCalUID|(private|shared)ExtendedProperty)$/;

/** Selects the page that `query` asks for. Its `nextPageToken` starts with `tokenPrefix`. */
export function selectPage(allItems, { pageToken = '.0', maxResults = 250 }, tokenPrefix = '') {
  const pageIndex = Number(pageToken.split('.')[1]);
  assertRequest(pageIndex >= 0 && maxResults > 0, 'invalid', 'Invalid pageToken or maxResults.');
  const { items, hasNextPage } = getPage(allItems, pageIndex, Math.min(maxResults, 2_500));
  return { items, nextPageToken: hasNextPage ? `${tokenPrefix}.${pageIndex + 1}` : undefined };
}

function parseRange({ timeMin, timeMax }) {
  const bounds = [timeMin, timeMax].filter(Boolean);
  assertRequest(bounds.every(hasOffset), 'badRequest', 'timeMin and timeMax need an offset.');
  const [fromMs, toMs] = [timeMin, timeMax].map((bound) => bound && Date.parse(bound));
  assertRequest(!(fromMs >= toMs), 'timeRangeEmpty', 'The specified time range is empty.');
  return { fromMs, toMs };
}

function listItems(events, query) {
  const { fromMs, toMs } = parseRange(query);
  const isListed = (item) => isActive(item) || query.showDeleted === 'true';
  return events
    .filter((event) => isListed(event) && (!query.iCalUID || query.iCalUID === getUid(event)))
    .flatMap((event) => {
      const { startMs } = event.times;
      const items = expandEvents([event], {
        fromMs: fromMs ?? startMs - EXPANSION_HORIZON_MS,
        toMs: toMs ?? Math.max(Date.now(), startMs, fromMs ?? 0) + EXPANSION_HORIZON_MS,
      });
      if (query.singleEvents === 'true') return items.filter(isListed);
      return items.length > 0 ? [getItem(event), ...listExceptions(event)] : [];
    });
}

/** Lists the items of one event that differ, at any date: a delta ignores the first window. */
function listChangedItems({ oldEvent, event }, { singleEvents }) {
  const [oldItemsById, itemsById] = [oldEvent ? [oldEvent] : [], [event]].map(
    (events) => new Map(listItems(events, { singleEvents }).map((item) => [getItemId(item), item])),
  );
  return [...new Map([...oldItemsById, ...itemsById])]
    .filter(([id]) => oldItemsById.get(id)?.version !== itemsById.get(id)?.version)
    .map(([id, item]) => (itemsById.has(id) ? item : { ...item, isCancelled: true }));
}

function formatPage(allItems, { calendar, query }, syncToken) {
  const { items, nextPageToken } = selectPage(allItems, query, syncToken);
  return {
    kind: 'calendar#events',
    timeZone: CALENDAR_TIME_ZONE,
    accessRole: calendar.writable ? 'owner' : 'reader',
    defaultReminders: DEFAULT_REMINDERS,
    nextPageToken,
    nextSyncToken: nextPageToken || query.orderBy ? undefined : syncToken,
    items: items.length > 0 ? items.map((item) => formatEvent(item, calendar)) : undefined,
  };
}

/** Handles events.instances. */
export function sendInstances(request, response) {
  const items = listItems([request.item.event], { ...request.query, singleEvents: 'true' });
  response.json(formatPage(items, request));
}

/** Creates the handler of events.list. */
export function createListHandler(faults) {
  const snapshots = createSnapshotStore();

  function readEvents(token, { calendar, query }) {
    const { id, singleEvents, events } = snapshots.find(token) ?? {};
    if (id === calendar.id && singleEvents === (query.singleEvents === 'true')) return events;
    const message = 'Sync token is no longer valid, a full sync is required.';
    throw new ApiError(410, 'fullSyncRequired', message);
  }

  function listDelta(events, request) {
    const { account, query } = request;
    const hasFilter = Object.keys(query).some((name) => SYNC_FORBIDDEN_PATTERN.test(name));
    const message = 'Sync token cannot be used with other request restrictions.';
    assertRequest(!hasFilter && query.showDeleted !== 'false', 'invalid', message);
    const token = faults.takeFault(account.email, 'expiredCursor') ? null : query.syncToken;
    const changes = listChangedEvents(readEvents(token, request), events);
    return changes.flatMap((change) => listChangedItems(change, query));
  }

  return (request, response) => {
    const { calendar, query } = request;
    const singleEvents = query.singleEvents === 'true';
    const token = query.pageToken?.split('.')[0] ?? snapshots.save({ ...calendar, singleEvents });
    const events = readEvents(token, request);
    const items = query.syncToken ? listDelta(events, request) : listItems(events, query);
    response.json(formatPage(items, request, token));
  };
}
