import { LIMITS } from '@daysheaf/config';
import { overlapsRange } from '../time/overlapsRange.js';
import { compileSeries } from './compileSeries.js';
import { createOccurrence, resolvePeriod } from './createOccurrence.js';
import { expandSeries } from './expandSeries.js';
import { getQueryStepCount, MAX_SERIES_STEP_COUNT } from './expansionBudget.js';
import { createSeriesFilter, createTimesFilter } from './rangeFilters.js';
import { getZoneConverter } from './zoneConverters.js';

const lastExpansionByEvent = new WeakMap();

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

function listCandidates(event, range, viewerConverter, budget) {
  try {
    if (event.recurrence) return expandSeries(compileSeries(event, viewerConverter), range, budget);
    const period = resolvePeriod(event, event, viewerConverter);
    return {
      occurrences: [createOccurrence(event, { period }, viewerConverter)],
      isComplete: true,
    };
  } catch {
    // A rule or zone that this device cannot evaluate is reported through `incompleteEventIds`.
    return { occurrences: [], isComplete: false };
  }
}

function expandEvent(event, range, viewerConverter, budget) {
  const candidates = listCandidates(event, range, viewerConverter, budget);
  const occurrences = candidates.occurrences
    .filter((occurrence) => overlapsRange(occurrence, range))
    .sort(compareOccurrences);
  return {
    occurrences: occurrences.slice(0, LIMITS.seriesOccurrenceCount),
    isComplete: candidates.isComplete && occurrences.length <= LIMITS.seriesOccurrenceCount,
  };
}

/**
 * Lists the occurrences that overlap a range, sorted by `startMs` with all-day ones first among
 * equals. Repeating a query returns the same occurrence objects for records that kept their
 * identity, so neither records nor occurrences may be mutated.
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
  const range = { fromMs, toMs, isNear: createTimesFilter(fromMs, toMs) };
  const isSeriesNear = createSeriesFilter(fromMs, toMs);
  const queryKey = `${fromMs} ${toMs} ${timeZone}`;
  const candidates = events.filter((event) =>
    event.recurrence ? isSeriesNear(event) : range.isNear(event),
  );
  const isIncomplete = (event) => !lastExpansionByEvent.get(event).isComplete;

  // Series that need more than an equal share of the budget get a second, larger share.
  let pending = candidates.filter(
    (event) => lastExpansionByEvent.get(event)?.queryKey !== queryKey,
  );
  let previousStepCount = 0;
  for (let passIndex = 0; passIndex < 2; passIndex += 1) {
    const seriesCount = pending.filter((event) => event.recurrence).length;
    const stepCount = Math.min(queryStepCount / seriesCount, MAX_SERIES_STEP_COUNT);
    if (stepCount === previousStepCount) break;
    for (const event of pending) {
      const expansion = expandEvent(event, range, viewerConverter, { stepCount });
      lastExpansionByEvent.set(event, { queryKey, ...expansion });
    }
    pending = pending.filter(isIncomplete);
    previousStepCount = stepCount;
  }

  return {
    occurrences: candidates
      .flatMap((event) => lastExpansionByEvent.get(event).occurrences)
      .sort(compareOccurrences),
    incompleteEventIds: candidates.filter(isIncomplete).map((event) => event.id),
  };
}
