import { pickFields } from '../../records/recordContent.js';
import { compileSeries } from '../compileSeries.js';
import { createExclusionChanges } from '../createExclusionChanges.js';
import { listOriginalStarts } from './divideSeries.js';
import { advanceToRule } from './moveRule.js';
import { getFirstTimes, getOverride, restateFutureOverride } from './seriesParts.js';
import { convertDetails } from './storedFields.js';

/** @typedef {import('../compileSeries.js').Series} Series */

const TEXT_FIELD_NAMES = ['title', 'location', 'notes'];

/**
 * @param {Series} series
 * @param {number} originalStartMs
 * @param {object} changes Changed event fields.
 * @returns {object} The event with only that occurrence changed.
 */
export function changeOccurrence(series, originalStartMs, changes) {
  const override = getOverride(series, originalStartMs);
  const details = pickFields(changes, [...TEXT_FIELD_NAMES, 'alerts']);
  const overrides = [
    ...series.event.overrides.filter((item) => item !== override),
    { ...override, ...details, ...changes.times, includesFuture: false },
    ...(override.includesFuture ? restateFutureOverride(series, originalStartMs) : []),
  ];
  return { ...series.event, overrides };
}

/**
 * Changes the text and alerts of a series. Another occurrence that has its own keeps them.
 * @param {Series} series
 * @param {number} anchorMs The original start of the edited occurrence.
 * @param {object} changes Changed event fields.
 * @returns {object} The changed event.
 */
export function changeDetails({ event, overrides }, anchorMs, changes) {
  function inheritChanges(override) {
    if (!override.includesFuture && override !== overrides.get(anchorMs)) return override;
    const inheriting = { ...override };
    for (const name of Object.keys(pickFields(changes, TEXT_FIELD_NAMES))) inheriting[name] = null;
    if (changes.alerts) delete inheriting.alerts;
    return inheriting;
  }
  return { ...event, ...convertDetails(changes), overrides: event.overrides.map(inheritChanges) };
}

/**
 * Replaces all rules of a series. It then starts on the first day that the new rule selects, and
 * the overrides of occurrences that no longer exist are removed.
 * @param {Series} series
 * @param {number} anchorMs The original start of the edited occurrence.
 * @param {string} rule
 * @returns {object} The changed event.
 */
export function replaceRules(series, anchorMs, rule) {
  const startMs = advanceToRule(series.segments[0].localStartMs, rule, anchorMs);
  let event = {
    ...series.event,
    ...getFirstTimes(series, startMs),
    recurrence: { ...series.event.recurrence, rules: [rule] },
  };
  const newSeries = compileSeries(event, series.viewerConverter);
  for (const [originalStartMs, override] of series.overrides) {
    if (listOriginalStarts(newSeries, originalStartMs, originalStartMs).length > 0) continue;
    const changes = override.includesFuture
      ? createExclusionChanges(event, override.id)
      : { overrides: event.overrides.filter((item) => item !== override) };
    event = { ...event, ...changes };
  }
  return event;
}
