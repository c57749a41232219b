import { DAY_MS } from '@daysheaf/config';
import { compileSeries } from './compileSeries.js';
import { getEventBounds, MAX_OFFSET_MS } from './eventBounds.js';
import { parseBasicTime } from './eventTimes.js';
import { findSeriesOccurrence } from './expandSeries.js';
import { listOccurrences } from './listOccurrences.js';
import { getZoneConverter } from './zoneConverters.js';

const SEARCH_DAY_COUNTS = [14, 400, 40_000];

function findFirstOccurrence(event, timeZone) {
  const fromMs = getEventBounds(event).minMs - 2 * MAX_OFFSET_MS;
  for (const dayCount of SEARCH_DAY_COUNTS) {
    const toMs = fromMs + dayCount * DAY_MS;
    const [first] = listOccurrences([event], { fromMs, toMs, timeZone }).occurrences;
    if (first) return first;
  }
  return null;
}

/**
 * Finds one occurrence of an event.
 * @param {object} event
 * @param {string | null} recurrenceId Null selects the first occurrence.
 * @param {string} timeZone The viewer's zone.
 * @returns {import('./createOccurrence.js').Occurrence | null} Null when the event has no such
 *   occurrence or cannot be expanded.
 */
export function findOccurrence(event, recurrenceId, timeZone) {
  if (!recurrenceId) return findFirstOccurrence(event, timeZone);
  const originalStartMs = parseBasicTime(recurrenceId);
  if (!event.recurrence || Number.isNaN(originalStartMs)) return null;
  const viewerConverter = getZoneConverter({ timeZone });
  try {
    return findSeriesOccurrence(compileSeries(event, viewerConverter), originalStartMs);
  } catch {
    return null;
  }
}
