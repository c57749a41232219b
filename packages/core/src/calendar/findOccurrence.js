import { compileSeries } from './compileSeries.js';
import { parseBasicTime } from './eventTimes.js';
import { findSeriesOccurrence } from './expandSeries.js';
import { MAX_SERIES_STEP_COUNT } from './expansionBudget.js';
import { listOutermostOccurrences } from './listOutermostOccurrences.js';
import { getZoneConverter } from './zoneConverters.js';

/**
 * Finds one occurrence of an event.
 * @param {object} event
 * @param {string | null} recurrenceId Null selects the first occurrence.
 * @param {string} timeZone The viewer's zone.
 * @returns {import('./createOccurrence.js').Occurrence | null} Null when the event has no such
 *   occurrence or cannot be expanded.
 */
export function findOccurrence(event, recurrenceId, timeZone) {
  if (!recurrenceId) {
    return listOutermostOccurrences([event], 'first', timeZone).occurrences[0] ?? null;
  }
  const originalStartMs = parseBasicTime(recurrenceId);
  if (!event.recurrence || Number.isNaN(originalStartMs)) return null;
  const viewerConverter = getZoneConverter({ timeZone });
  const budget = { stepCount: MAX_SERIES_STEP_COUNT };
  try {
    return findSeriesOccurrence(compileSeries(event, viewerConverter), originalStartMs, budget);
  } catch {
    return null;
  }
}
