import { listUtcMonths, overlapsRange, ServiceError } from '@daysheaf/core';
import { computeDigest } from '../database/computeDigest.js';
import { shortenEventTexts } from './shortenTexts.js';

const MAX_CHUNK_BYTES = 250_000;
const MAX_EVENT_BYTES = 800_000;
const MAX_LISTING_BYTES = 100_000_000;
const ID_LENGTH = 32;

/** Derives a document id from `parts`, short enough that an index can name thousands. */
export const deriveDocumentId = (...parts) => computeDigest(parts.join('/')).slice(0, ID_LENGTH);

/** Serialises an instance for `createChunks`. */
export function createEntry(event) {
  const json = JSON.stringify(event);
  return {
    key: `${event.eventId}/${event.recurrenceId}`,
    json,
    byteCount: Buffer.byteLength(json) + 1,
  };
}

/**
 * Serialises an adapter's instances under each UTC month of `range` that they overlap.
 * @param {object[]} events
 * @param {{fromMs: number, toMs: number}} range Whole months.
 * @returns {{entriesByMonth: Map<string, object[]>, skipped: object[]}} `skipped` holds the events
 *   that fit no document.
 */
export function groupEntriesByMonth(events, range) {
  const entriesByMonth = new Map(listUtcMonths(range).map((month) => [month, []]));
  const skipped = [];
  let totalByteCount = 0;
  for (const event of events) {
    const [startMs, endMs] = [Date.parse(event.start), Date.parse(event.end)];
    if (!overlapsRange({ startMs, endMs }, range)) continue;
    const entry = createEntry(shortenEventTexts(event));
    totalByteCount += entry.byteCount;
    if (totalByteCount > MAX_LISTING_BYTES) {
      throw new ServiceError('responseTooLarge', `events exceed ${MAX_LISTING_BYTES} bytes.`);
    }
    if (entry.byteCount > MAX_EVENT_BYTES) {
      skipped.push({ eventId: event.eventId, title: event.title, explanation: 'It is too large.' });
      continue;
    }
    const overlap = { fromMs: Math.max(startMs, range.fromMs), toMs: Math.min(endMs, range.toMs) };
    for (const month of listUtcMonths(overlap)) entriesByMonth.get(month).push(entry);
  }
  return { entriesByMonth, skipped };
}

/** Halves by the keys' digests, not by position, so that an added event changes only one group. */
function partitionEntries(entries, depth = 0) {
  if (entries.length === 0) return [];
  const totalByteCount = entries.reduce((sum, { byteCount }) => sum + byteCount, 0);
  if (entries.length === 1 || totalByteCount < MAX_CHUNK_BYTES) return [entries];
  const halves = [[], []];
  for (const entry of entries) {
    entry.digest ??= computeDigest(entry.key);
    halves[parseInt(entry.digest[depth], 16) % 2].push(entry);
  }
  return halves.flatMap((half) => partitionEntries(half, depth + 1));
}

/**
 * Builds the chunks of one calendar's month. The same entries give the same chunks in any order.
 * @param {{calendarId: string, month: string, entries: object[]}} options
 * @returns {{id: string, calendarId: string, month: string, eventsJson: string}[]}
 */
export function createChunks({ calendarId, month, entries }) {
  const entriesByKey = new Map(entries.map((entry) => [entry.key, entry]));
  const sortedEntries = [...entriesByKey.keys()].sort().map((key) => entriesByKey.get(key));
  return partitionEntries(sortedEntries).map((group) => {
    const eventsJson = `[${group.map(({ json }) => json).join()}]`;
    return { id: deriveDocumentId(calendarId, month, eventsJson), calendarId, month, eventsJson };
  });
}

/** Builds the index document that names `chunkList` and covers `ranges`. */
export function createIndex(chunkList, ranges) {
  const months = ranges.flatMap(listUtcMonths).sort();
  const chunks = Object.fromEntries(
    chunkList.map(({ id, calendarId, month }) => [id, { calendarId, month }]),
  );
  return { hash: deriveDocumentId(months, Object.keys(chunks).sort()), months, chunks };
}

/** Returns `{id, calendarId, month}` for each chunk that an index names. */
export const listIndexedChunks = (index) =>
  Object.entries(index.chunks).map(([id, chunk]) => ({ id, ...chunk }));
