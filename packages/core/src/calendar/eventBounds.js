import { DAY_MS } from '@daysheaf/config';
import { parseBasicTime, parseEventTime } from './eventTimes.js';
import { getOrCompute } from '../getOrCompute.js';
import { MAX_PERIOD_MS, splitRule } from './rules/ruleParts.js';

/** Upper bound of the difference between a local time and UTC. */
export const MAX_OFFSET_MS = DAY_MS;

// A series' bound adds up to four stored times, each of which can be local or UTC.
const SERIES_MARGIN_MS = 4 * MAX_OFFSET_MS;
const DAY_IN_EVERY_MONTH = /^[+-]?([1-9]|1\d|2[0-8])$/;
const WEEKDAY_IN_EVERY_MONTH = /^([+-]?[1-4])?[A-Z]{2}(,|$)/;
const UNTIL_PATTERN = /UNTIL=(\w*)/;

const boundsBySeries = new WeakMap();
const spansByCountedRule = new Map();

// Returns the most periods that one occurrence can take, or Infinity when that is unknown.
function getMaxPeriodsPerOccurrence(frequency, filters) {
  const filterNames = Object.keys(filters).join();
  if (filterNames === '') return 1;
  if (MAX_PERIOD_MS[frequency] < DAY_MS) return Infinity;
  if (filterNames === 'BYDAY' && WEEKDAY_IN_EVERY_MONTH.test(filters.BYDAY)) {
    return frequency === 'DAILY' ? 7 : 1;
  }
  const isMonthlyByDate = frequency === 'MONTHLY' && filterNames === 'BYMONTHDAY';
  return isMonthlyByDate && DAY_IN_EVERY_MONTH.test(filters.BYMONTHDAY) ? 1 : Infinity;
}

function computeCountedSpan(rule) {
  const { FREQ, COUNT, INTERVAL = 1, WKST, ...filters } = splitRule(rule);
  const periodCount = COUNT * INTERVAL * getMaxPeriodsPerOccurrence(FREQ, filters);
  return {
    spanMs: (periodCount + 1) * MAX_PERIOD_MS[FREQ],
    followsStartDay: ['MONTHLY', 'YEARLY'].includes(FREQ) && Object.keys(filters).length === 0,
  };
}

function getLatestRuleStartMs(rule, startMs) {
  const untilMatch = UNTIL_PATTERN.exec(rule);
  if (untilMatch) return parseBasicTime(untilMatch[1]) + DAY_MS;
  if (!rule.includes('COUNT=')) return Infinity;
  const { spanMs, followsStartDay } = getOrCompute(spansByCountedRule, rule, computeCountedSpan);
  // A UTC start from the 28th to the 1st can be a local day that some months lack.
  const mayMissMonths = followsStartDay && new Date(startMs - MAX_OFFSET_MS).getUTCDate() > 26;
  return mayMissMonths ? Infinity : startMs + spanMs;
}

function includeTime(bounds, timeMs) {
  bounds.minMs = Math.min(bounds.minMs, timeMs);
  bounds.maxMs = Math.max(bounds.maxMs, timeMs);
}

function getOwnBounds({ start, end, allDay }) {
  const minMs = parseEventTime(start);
  return { minMs, maxMs: Math.max(minMs + (allDay ? DAY_MS : 0), parseEventTime(end)) };
}

function computeSeriesBounds(event) {
  const { minMs: startMs, maxMs: endMs } = getOwnBounds(event);
  const bounds = { minMs: startMs, maxMs: startMs };
  for (const rule of event.recurrence.rules) {
    includeTime(bounds, getLatestRuleStartMs(rule, startMs));
  }
  for (const { id, end } of event.extraDates) {
    includeTime(bounds, parseBasicTime(id));
    if (end) includeTime(bounds, parseEventTime(end));
  }

  const latestStartMs = bounds.maxMs;
  includeTime(bounds, latestStartMs + endMs - startMs);
  for (const { id, start, end, includesFuture } of event.overrides) {
    const overrideStartMs = parseEventTime(start);
    const overrideEndMs = Math.max(overrideStartMs, parseEventTime(end));
    const remainingMs = includesFuture ? Math.max(0, latestStartMs - parseBasicTime(id)) : 0;
    includeTime(bounds, overrideStartMs);
    includeTime(bounds, overrideEndMs + remainingMs);
  }
  // A malformed rule gives NaN. Such a series is never rejected, so that expansion reports it.
  if (Number.isNaN(bounds.maxMs)) return { minMs: -Infinity, maxMs: Infinity };
  return { minMs: bounds.minMs - SERIES_MARGIN_MS, maxMs: bounds.maxMs + SERIES_MARGIN_MS };
}

/**
 * Derives an interval that contains every occurrence of an event, give or take `MAX_OFFSET_MS`,
 * without expanding a rule or looking up a zone. It is not stored, since the fields that it
 * depends on merge separately.
 * @param {object} event An event record, which must not be mutated afterwards.
 * @returns {{minMs: number, maxMs: number}} `maxMs` is Infinity when no end is known.
 */
export function getEventBounds(event) {
  return event.recurrence
    ? getOrCompute(boundsBySeries, event, computeSeriesBounds)
    : getOwnBounds(event);
}

/**
 * Tests whether events within `bounds` can overlap a range in some zone.
 * @param {{minMs: number, maxMs: number}} bounds
 * @param {number} fromMs
 * @param {number} toMs
 * @returns {boolean}
 */
export function canOverlapRange({ minMs, maxMs }, fromMs, toMs) {
  return minMs - MAX_OFFSET_MS < toMs && maxMs + MAX_OFFSET_MS > fromMs;
}
