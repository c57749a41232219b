import { ServiceError } from '../../ServiceError.js';
import { createExclusionChanges } from '../createExclusionChanges.js';
import { formatRecurrenceId } from '../eventTimes.js';
import { listRegularStarts } from '../expandSeries.js';
import { MAX_SERIES_STEP_COUNT } from '../expansionBudget.js';
import { divideRule } from './divideRule.js';
import { getFirstTimes, getWallStart, restateFutureOverride } from './seriesParts.js';

/** @typedef {import('../compileSeries.js').Series} Series */

function filterLists({ event, getOriginalStartMs }, splitMs, isHead) {
  const isIncluded = (item) => getOriginalStartMs(item) < splitMs === isHead;
  return {
    ...event,
    extraDates: event.extraDates.filter(isIncluded),
    excludedDates: event.excludedDates.filter(isIncluded),
    overrides: event.overrides.filter(isIncluded),
  };
}

/**
 * Lists the original starts in an inclusive range, whatever their exceptions.
 * @param {Series} series
 * @param {number} firstMs
 * @param {number} lastMs
 * @returns {number[]}
 * @throws {ServiceError} `unsupportedRule` when they are too many.
 */
export function listOriginalStarts(series, firstMs, lastMs) {
  const none = new Set();
  const plainSeries = { ...series, excludedStarts: none, excludedDays: none, overrides: none };
  const budget = { stepCount: MAX_SERIES_STEP_COUNT };
  const { starts, isComplete } = listRegularStarts(plainSeries, firstMs, lastMs, budget);
  if (isComplete) return starts;
  throw new ServiceError('unsupportedRule', 'The series exceeds the expansion limit.');
}

/**
 * @param {Series} series
 * @param {number} splitMs The original start of an occurrence.
 * @returns {object} An event with the occurrences before it.
 */
export function createHead(series, splitMs) {
  const head = filterLists(series, splitMs, true);
  const start = getWallStart(series);
  const rules = head.recurrence.rules.map((rule) => divideRule(rule, start, splitMs).headRule);
  const startId = formatRecurrenceId(start.localMs, start.allDay);
  return {
    ...head,
    ...(start.localMs >= splitMs && createExclusionChanges(head, startId)),
    recurrence: { ...head.recurrence, rules },
  };
}

/**
 * @param {Series} series
 * @param {number} splitMs The original start of an occurrence.
 * @param {boolean} keepsRules False when the caller replaces the rules.
 * @returns {object} An event with that occurrence and the later ones.
 */
export function createTail(series, splitMs, keepsRules) {
  const tail = filterLists(series, splitMs, false);
  tail.overrides.push(...restateFutureOverride(series, splitMs));
  if (splitMs <= getWallStart(series).localMs) return tail;
  const rules = tail.recurrence.rules.flatMap(
    (rule) => divideRule(rule, getWallStart(series), splitMs).tailRule ?? [],
  );
  const isRuleStart =
    series.rules.length === 1 &&
    listOriginalStarts({ ...series, explicitStarts: new Map() }, splitMs, splitMs).length > 0;
  if (isRuleStart || rules.length === 0 || !keepsRules) {
    return {
      ...tail,
      ...getFirstTimes(series, splitMs),
      recurrence: { ...tail.recurrence, rules },
    };
  }
  // Rules count their intervals from the start, so it stays and the earlier starts are excluded.
  const exclusions = listOriginalStarts(series, -Infinity, splitMs - 1).map((startMs) => ({
    id: formatRecurrenceId(startMs, tail.allDay),
  }));
  return { ...tail, excludedDates: [...exclusions, ...tail.excludedDates] };
}
