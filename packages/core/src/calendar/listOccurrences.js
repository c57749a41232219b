import { LIMITS } from '@daysheaf/config';
import { overlapsRange } from '../time/overlapsRange.js';
import { compileSeries } from './compileSeries.js';
import { createOccurrence, resolvePeriod } from './createOccurrence.js';
import { expandSeries } from './expandSeries.js';
import { getQueryStepCount, MAX_SERIES_STEP_COUNT } from './expansionBudget.js';
import { createRangeFilters } from './rangeFilters.js';
import { getZoneConverter } from './zoneConverters.js';

const occurrenceBySingleEvent = new WeakMap();
const lastExpansionBySeries = new WeakMap();

const compareStrings = (left, right) => Number(left > right) - Number(left < right);

/**
 * Orders occurrences by start, then all-day ones first, then by title.
 * @param {import('./createOccurrence.js').Occurrence} left
 * @param {import('./createOccurrence.js').Occurrence} right
 * @returns {number}
 */
export function compareOccurrences(left, right) {
  return (
    left.startMs - right.startMs ||
    right.allDay - left.allDay ||
    compareStrings(left.title, right.title) ||
    compareStrings(left.key, right.key)
  );
}

// Returns null when this device does not know the event's zone.
function getSingleOccurrence(event, viewerConverter) {
  const cached = occurrenceBySingleEvent.get(event);
  if (cached?.viewerConverter === viewerConverter) return cached.occurrence;
  try {
    const period = resolvePeriod(event, event, viewerConverter);
    const occurrence = createOccurrence(event, { period }, viewerConverter);
    occurrenceBySingleEvent.set(event, { viewerConverter, occurrence });
    return occurrence;
  } catch {
    return null;
  }
}

function expandEvent(event, range, viewerConverter, budget) {
  try {
    const candidates = expandSeries(compileSeries(event, viewerConverter), range, budget);
    const occurrences = candidates.occurrences.filter((item) => overlapsRange(item, range));
    if (occurrences.length <= LIMITS.seriesOccurrenceCount) {
      return { occurrences, isComplete: candidates.isComplete, queryKey: range.queryKey };
    }
    occurrences.sort(compareOccurrences).length = LIMITS.seriesOccurrenceCount;
    return { occurrences, isComplete: false, queryKey: range.queryKey };
  } catch {
    // This device cannot evaluate a rule or a zone.
    return { occurrences: [], isComplete: false, queryKey: range.queryKey };
  }
}

// Series that need more than an equal share of the budget get a second, larger share.
function updateExpansions(seriesEvents, range, viewerConverter, queryStepCount) {
  let pending = seriesEvents.filter(
    (event) => lastExpansionBySeries.get(event)?.queryKey !== range.queryKey,
  );
  let previousStepCount = null;
  for (let passIndex = 0; passIndex < 2; passIndex += 1) {
    const stepCount = Math.min(Math.floor(queryStepCount / pending.length), MAX_SERIES_STEP_COUNT);
    if (stepCount === previousStepCount) break;
    for (const event of pending) {
      lastExpansionBySeries.set(event, expandEvent(event, range, viewerConverter, { stepCount }));
    }
    pending = pending.filter((event) => !lastExpansionBySeries.get(event).isComplete);
    previousStepCount = stepCount;
  }
}

/**
 * Lists the occurrences that overlap a range, sorted by `startMs` with all-day ones first among
 * equals. An occurrence is the same object in every range while its record is, so neither
 * `events` nor records nor occurrences may be mutated.
 * @param {object[]} events Event records.
 * @param {{fromMs: number, toMs: number, timeZone: string, queryStepCount?: number}} query `toMs`
 *   is exclusive, `timeZone` is the viewer's, and `queryStepCount` replaces the work budget.
 * @returns {{
 *   occurrences: import('./createOccurrence.js').Occurrence[],
 *   incompleteEventIds: string[],
 * }} An event is incomplete when it failed to expand, exceeded `LIMITS.seriesOccurrenceCount`
 *   or spent its share of the query's work budget.
 */
export function listOccurrences(
  events,
  { fromMs, toMs, timeZone, queryStepCount = getQueryStepCount(toMs - fromMs) },
) {
  const viewerConverter = getZoneConverter({ timeZone });
  const { isNear, listNearEvents } = createRangeFilters(fromMs, toMs);
  const range = { fromMs, toMs, isNear, queryKey: `${fromMs} ${toMs} ${timeZone}` };
  const candidates = listNearEvents(events);
  const seriesEvents = candidates.filter((event) => event.recurrence);
  updateExpansions(seriesEvents, range, viewerConverter, queryStepCount);

  const occurrences = [];
  const incompleteEventIds = [];
  for (const event of candidates) {
    if (event.recurrence) {
      const expansion = lastExpansionBySeries.get(event);
      occurrences.push(...expansion.occurrences);
      if (!expansion.isComplete) incompleteEventIds.push(event.id);
    } else {
      const occurrence = getSingleOccurrence(event, viewerConverter);
      if (!occurrence) incompleteEventIds.push(event.id);
      else if (overlapsRange(occurrence, range)) occurrences.push(occurrence);
    }
  }
  return { occurrences: occurrences.sort(compareOccurrences), incompleteEventIds };
}
