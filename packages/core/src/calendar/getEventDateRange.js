import { getEventBounds, MAX_OFFSET_MS } from './eventBounds.js';
import { formatEventTime, MAX_EVENT_TIME_MS } from './eventTimes.js';
import { findOccurrence } from './findOccurrence.js';
import { listOccurrences } from './listOccurrences.js';
import { splitRule } from './ruleParts.js';
import { getZoneConverter } from './zoneConverters.js';

const convertToLocalMs = (epochMs, timeZone) => getZoneConverter({ timeZone }).toLocalMs(epochMs);

function isEndless({ recurrence }) {
  return recurrence?.rules.map(splitRule).some(({ UNTIL, COUNT }) => !UNTIL && !COUNT);
}

// Both searches visit events in the order of their bounds, and so expand only a few.
function findFirstLocalMs(entries) {
  let firstMs = Infinity;
  entries.sort((left, right) => left.minMs - right.minMs);
  for (const { event, timeZone, minMs } of entries) {
    if (minMs - MAX_OFFSET_MS > firstMs) break;
    const first = findOccurrence(event, null, timeZone);
    if (first) firstMs = Math.min(firstMs, convertToLocalMs(first.startMs, timeZone));
  }
  return firstMs;
}

function findLastLocalMs(entries) {
  let lastMs = -Infinity;
  entries.sort((left, right) => right.maxMs - left.maxMs);
  for (const { event, timeZone, minMs, maxMs } of entries) {
    if (maxMs + MAX_OFFSET_MS < lastMs) break;
    const fromMs = Math.max(minMs, lastMs) - MAX_OFFSET_MS;
    const result = listOccurrences([event], { fromMs, toMs: maxMs + MAX_OFFSET_MS, timeZone });
    if (result.incompleteEventIds.length > 0) return Infinity;
    for (const { startMs, endMs } of result.occurrences) {
      lastMs = Math.max(lastMs, convertToLocalMs(Math.max(startMs, endMs - 1), timeZone));
    }
  }
  return lastMs;
}

/**
 * Finds the first and last dates on which any of some events occurs, each in its own zone.
 * @param {object[]} events
 * @returns {{firstDate: string | null, lastDate: string | null}} Both are null when nothing
 *   occurs. `lastDate` is also null when a series is endless or exceeds the expansion limit.
 */
export function getEventDateRange(events) {
  const entries = events.map((event) => {
    const { minMs, maxMs } = getEventBounds(event);
    const timeZone = event.timeZone ?? 'UTC';
    return { event, timeZone, minMs, maxMs: Math.min(maxMs, MAX_EVENT_TIME_MS) };
  });
  const formatDate = (localMs) =>
    Number.isFinite(localMs) ? formatEventTime(localMs, true) : null;
  return {
    firstDate: formatDate(findFirstLocalMs(entries)),
    lastDate: events.some(isEndless) ? null : formatDate(findLastLocalMs(entries)),
  };
}
