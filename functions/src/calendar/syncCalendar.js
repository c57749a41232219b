import { listUtcMonths, ServiceError } from '@daysheaf/core';
import { logError } from '../callables/logError.js';
import {
  createChunks,
  createEntry,
  groupEntriesByMonth,
  listIndexedChunks,
} from './eventChunks.js';
import { shortenText } from './shortenTexts.js';

const MAX_REPORTED_EVENT_COUNT = 10;
const REPORTED_TEXT_LENGTH = 200;

/**
 * @typedef {object} CalendarResult
 * @property {string} calendarId
 * @property {object} fields Fields of the calendar's record; `failureReason` is always set.
 * @property {object[]} chunks All of its chunks. Those that were not rebuilt have no `eventsJson`.
 * @property {Record<string, {cursor: string, skipped: object[]}>} listings What the next sync of a
 *   range continues from. A range without one is listed in full.
 */

/** Returns the reason to store for a failed sync, and logs an unexpected error. */
export function getFailureReason(error) {
  if (error instanceof ServiceError) return error.reason;
  logError('calendarSyncFailed', error);
  return 'unavailable';
}

async function syncRange({ adapter, readChunks }, { calendar, range }, previous) {
  const { events, skipped, cursor, changedEventIds } = await adapter.syncEvents({
    calendarId: calendar.externalId,
    range,
    cursor: previous.cursor ?? null,
  });
  if (changedEventIds?.length === 0) return { ...previous, cursor };

  const changedIds = new Set(changedEventIds);
  const isUnchanged = ({ eventId }) => !changedIds.has(eventId);
  const { entriesByMonth, skipped: oversized } = groupEntriesByMonth(events, range);
  if (changedEventIds && previous.chunks.length > 0) {
    for (const { month, eventsJson } of await readChunks(previous.chunks)) {
      entriesByMonth
        .get(month)
        .push(...JSON.parse(eventsJson).filter(isUnchanged).map(createEntry));
    }
  }
  return {
    cursor,
    skipped: [
      ...(changedEventIds ? previous.skipped.filter(isUnchanged) : []),
      ...skipped,
      ...oversized,
    ],
    chunks: [...entriesByMonth].flatMap(([month, entries]) =>
      createChunks({ calendarId: calendar.id, month, entries }),
    ),
  };
}

function summariseSkippedEvents(skipped) {
  const events = [...new Map(skipped.map((event) => [event.eventId, event])).values()];
  return {
    skippedEventCount: events.length,
    skippedEvents: events.slice(0, MAX_REPORTED_EVENT_COUNT).map(({ title, explanation }) => ({
      title: shortenText(title, REPORTED_TEXT_LENGTH),
      explanation: shortenText(explanation, REPORTED_TEXT_LENGTH),
    })),
  };
}

/**
 * Fetches a calendar's changes and computes its chunks, without writing anything. After a failure,
 * the calendar keeps what it had in `ranges`.
 * @param {{adapter: object, index: object, ranges: object[], timeZone: string,
 *   readChunks: (chunks: {id: string}[]) => Promise<object[]>}} context
 * @param {{id: string, externalId: string}} calendar
 * @param {CalendarResult['listings']} previousListings
 * @returns {Promise<CalendarResult>} Never rejects.
 */
export async function syncCalendar(context, calendar, previousListings = {}) {
  const { index, ranges, timeZone } = context;
  const result = { calendarId: calendar.id, chunks: [], listings: {} };
  const indexedChunks = listIndexedChunks(index).filter(
    ({ calendarId }) => calendarId === calendar.id,
  );
  const skippedLists = [];
  let failureReason = null;
  for (const range of ranges) {
    const key = `${range.fromMs} ${range.toMs} ${timeZone}`;
    const months = listUtcMonths(range);
    let rangeResult = {
      ...previousListings[key],
      chunks: indexedChunks.filter(({ month }) => months.includes(month)),
    };
    try {
      if (!failureReason) rangeResult = await syncRange(context, { calendar, range }, rangeResult);
    } catch (error) {
      failureReason = getFailureReason(error);
    }
    const { chunks, cursor, skipped } = rangeResult;
    result.chunks.push(...chunks);
    if (cursor) result.listings[key] = { cursor, skipped };
    skippedLists.push(skipped);
  }
  const skippedFields = failureReason ? {} : summariseSkippedEvents(skippedLists.flat());
  return { ...result, fields: { failureReason, ...skippedFields } };
}
