import { ApiError, assertRequest } from '../ApiError.js';
import { getPage } from '../calendar/getPage.js';
import { expandEvents, getItem, isActive } from '../calendar/items.js';
import { createSnapshotStore, listChangedEvents } from '../calendar/snapshots.js';
import { parseInstantMs } from '../calendar/times.js';
import { formatEvent, getItemId, getType } from './formatEvent.js';

const DEFAULT_PAGE_SIZE = 10;
const DELTA_OCCURRENCE_QUERY = { $select: 'type,seriesMasterId,start,end' };

/** Returns the request's URL with another query. */
export const createLink = ({ host, baseUrl, path }, query) =>
  `http://${host}${baseUrl}${path}?${new URLSearchParams(query)}`;

/** Returns the page size of a delta request. */
export const getPreferredPageSize = (request) =>
  Number(/maxpagesize=(\d+)/.exec(request.get('Prefer'))?.[1] ?? DEFAULT_PAGE_SIZE);

/** Formats the page of `allItems` that the request asks for. */
export function formatPage(request, allItems, formatItem) {
  const { $top = DEFAULT_PAGE_SIZE, $skiptoken = 0 } = request.query;
  const pageIndex = Number($skiptoken);
  const { items, hasNextPage } = getPage(allItems, pageIndex, Math.min($top, 1_000));
  const nextLink = createLink(request, { ...request.query, $skiptoken: pageIndex + 1 });
  return { value: items.map(formatItem), ...(hasNextPage && { '@odata.nextLink': nextLink }) };
}

const formatEventPage = (request, items) =>
  formatPage(request, items, (item) => formatEvent(item, request.account.email, request.query));

function parseRange({ startDateTime, endDateTime }) {
  const [fromMs, toMs] = [startDateTime, endDateTime].map((text) => parseInstantMs(text, 'UTC'));
  const message = 'This request requires a time window specified by startDateTime and endDateTime.';
  assertRequest(fromMs <= toMs, 'ErrorInvalidParameter', message);
  return { fromMs, toMs };
}

/** Formats a page of the single events and instances of `events` in the request's window. */
export const formatView = (request, events) =>
  formatEventPage(request, expandEvents(events, parseRange(request.query)).filter(isActive));

/** Formats a page of single events and series masters. `$filter` can compare `type` only. */
export function formatEventList(request) {
  const { $filter } = request.query;
  const type = /^type eq '(\w+)'$/.exec($filter)?.[1];
  assertRequest(type || !$filter, 'ErrorInvalidUrlQueryFilter', 'The stand-in lacks this $filter.');
  const items = request.calendar.events.filter(isActive).map((event) => getItem(event));
  return formatEventPage(
    request,
    items.filter((item) => !type || getType(item) === type),
  );
}

/** A changed series is sent again in full. An event outside `range` counts as removed. */
function formatDeltaEntries(event, range, email) {
  const items = expandEvents([event], range).filter(isActive);
  if (items.length === 0) return [{ id: getItemId({ event }), '@removed': { reason: 'deleted' } }];
  return [...items, ...(event.recurrence ? [getItem(event)] : [])].map((item) =>
    formatEvent(item, email, getType(item) === 'occurrence' ? DELTA_OCCURRENCE_QUERY : {}),
  );
}

/** Creates the handler of the default calendar's `calendarView/delta`. */
export function createDeltaHandler(faults) {
  const snapshots = createSnapshotStore();

  function readSnapshot(token) {
    const snapshot = snapshots.find(token);
    if (!snapshot) throw new ApiError(410, 'SyncStateNotFound', 'The sync state was not found.');
    return snapshot;
  }

  /** Returns the entries of all pages, and the token of the next delta. */
  function computeDelta({ account: { email, calendars }, query }) {
    const hasOptions = ['$select', '$filter', '$orderby', '$expand', '$top'].some(
      (name) => query[name],
    );
    assertRequest(!hasOptions, 'ErrorInvalidUrlQuery', 'Change tracking takes no query options.');
    const previous =
      query.$deltatoken &&
      readSnapshot(faults.takeFault(email, 'expiredCursor') ? null : query.$deltatoken);
    const range = previous?.range ?? parseRange(query);
    const { events } = calendars[0];
    const entries = listChangedEvents(previous?.events ?? [], events)
      .flatMap(({ event }) => formatDeltaEntries(event, range, email))
      .filter((entry) => previous || !entry['@removed']);
    return { entries, $deltatoken: snapshots.save({ range, events }) };
  }

  return (request, response) => {
    const [token, pageIndex = 0] = request.query.$skiptoken?.split('.') ?? [
      snapshots.save(computeDelta(request)),
    ];
    const { entries, $deltatoken } = readSnapshot(token);
    const { items, hasNextPage } = getPage(
      entries,
      Number(pageIndex),
      getPreferredPageSize(request),
    );
    const [linkName, query] = hasNextPage
      ? ['@odata.nextLink', { $skiptoken: `${token}.${Number(pageIndex) + 1}` }]
      : ['@odata.deltaLink', { $deltatoken }];
    response.json({ value: items, [linkName]: createLink(request, query) });
  };
}
