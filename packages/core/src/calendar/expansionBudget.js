import { DAY_MS, LIMITS } from '@daysheaf/config';
import { STEPS_PER_START } from './rules/compileRule.js';

/** The most steps that one series may spend in one query. */
export const MAX_SERIES_STEP_COUNT = 2 * LIMITS.seriesOccurrenceCount * STEPS_PER_START;

const MIN_QUERY_STEP_COUNT = 1_000_000;
const QUERY_STEPS_PER_DAY = 100_000;
const MAX_QUERY_STEP_COUNT = 25_000_000;

/**
 * Divides the work budget of a query equally among its series, which bounds the query's duration
 * whatever their number and rules.
 * @param {number} seriesCount
 * @param {number} rangeMs The length of the queried range.
 * @returns {number} The steps that each series may spend.
 */
export function getSeriesStepCount(seriesCount, rangeMs) {
  const queryStepCount = Math.min(
    MIN_QUERY_STEP_COUNT + (rangeMs / DAY_MS) * QUERY_STEPS_PER_DAY,
    MAX_QUERY_STEP_COUNT,
  );
  return Math.min(queryStepCount / seriesCount, MAX_SERIES_STEP_COUNT);
}
