import { DAY_MS, LIMITS } from '@daysheaf/config';
import { STEPS_PER_START } from './rules/compileRule.js';

/** The most steps that one series may spend in one query. */
export const MAX_SERIES_STEP_COUNT = 4 * LIMITS.seriesOccurrenceCount * STEPS_PER_START;

/** The steps that all series of a query may spend together, however short its range. */
export const MIN_QUERY_STEP_COUNT = 1_000_000;

/** The same, however long its range. */
export const MAX_QUERY_STEP_COUNT = 25_000_000;

const QUERY_STEPS_PER_DAY = 100_000;

/**
 * Returns the work budget of a query, which bounds its duration whatever its series' rules.
 * @param {number} rangeMs The length of the queried range.
 * @returns {number} The steps that all series may spend together.
 */
export function getQueryStepCount(rangeMs) {
  const stepCount = MIN_QUERY_STEP_COUNT + (rangeMs / DAY_MS) * QUERY_STEPS_PER_DAY;
  return Math.min(stepCount, MAX_QUERY_STEP_COUNT);
}
