import { DAY_MS } from '@daysheaf/config';
import { parseBasicTime, parseEventTime } from './eventTimes.js';
import { MAX_PERIOD_MS, splitRule } from './rules/ruleParts.js';

/** Upper bound of the difference between a local time and UTC. */
export const MAX_OFFSET_MS = DAY_MS;

// A series' bound adds up to four stored times, each of which can be local or UTC.
const SERIES_MARGIN_MS = 4 * MAX_OFFSET_MS;
const DAY_IN_EVERY_MONTH = /^[+-]?([1-9]|1\d|2[0-8])$/;
const WEEKDAY_IN_EVERY_MONTH = /^([+-]?[1-4])?[A-Z]{2}(,|$)/;

const boundsBySeries = new WeakMap();

// Returns the most periods that one occurrence can take, or Infinity when that is unknown.
function getMaxPeriodsPerOccurrence(frequency, filters, startMs) {
  const filterNames = Object.keys(filters).join();
  if (filterNames === '') {
    // A UTC start from the 28th to the 1st can be a local day that some months lack.
    const mayMissMonths = new Date(startMs - MAX_OFFSET_MS).getUTCDate() > 26;
    return ['MONTHLY', 'YEARLY'].includes(frequency) && mayMissMonths ? Infinity : 1;
  }
  if (MAX_PERIOD_MS[frequency] < DAY_MS) return Infinity;
  if (filterNames === 'BYDAY' && WEEKDAY_IN_EVERY_MONTH.test(filters.BYDAY)) {
    return frequency === 'DAILY' ? 7 : 1;
  }
  const isMonthlyByDate = frequency === 'MONTHLY' && filterNames === 'BYMONTHDAY';
  return isMonthlyByDate && DAY_IN_EVERY_MONTH.test(filters.BYMONTHDAY) ? 1 : Infinity;
}

function getLatestRuleStartMs(rule, startMs) {
  const { FREQ, UNTIL, COUNT, INTERVAL = 1, WKST, ...filters } = splitRule(rule);
  if (UNTIL) return parseBasicTime(UNTIL) + DAY_MS;
  if (!COUNT) return Infinity;
  const periodCount = COUNT * INTERVAL * getMaxPeriodsPerOccurrence(FREQ, filters, startMs);
  return startMs + (periodCount + 1) * MAX_PERIOD_MS[FREQ];
}

function computeSeriesBounds(event, startMs, endMs) {
  let minMs = startMs;
  let maxMs = startMs;
  const includeTime = (timeMs) => {
    minMs = Math.min(minMs, timeMs);
    maxMs = Math.max(maxMs, timeMs);
  };
  for (const rule of event.recurrence.rules) includeTime(getLatestRuleStartMs(rule, startMs));
  for (const { id, end } of event.extraDates) {
    includeTime(parseBasicTime(id));
    if (end) includeTime(parseEventTime(end));
  }

  const futureOverrides = event.overrides.filter((override) => override.includesFuture);
  const getShifts = (fieldName) =>
    futureOverrides.map((item) => parseEventTime(item[fieldName]) - parseBasicTime(item.id));
  minMs += Math.min(0, ...getShifts('start'));
  maxMs += Math.max(endMs - startMs, ...getShifts('start'), ...getShifts('end'));

  for (const { start, end } of event.overrides) {
    includeTime(parseEventTime(start));
    includeTime(parseEventTime(end));
  }
  // A malformed rule gives NaN. Such a series is never rejected, so that expansion reports it.
  if (Number.isNaN(minMs + maxMs)) return { minMs: -Infinity, maxMs: Infinity };
  return { minMs: minMs - SERIES_MARGIN_MS, maxMs: maxMs + SERIES_MARGIN_MS };
}

/**
 * Derives an interval that contains every occurrence of an event, give or take `MAX_OFFSET_MS`,
 * without expanding a rule or looking up a zone. It is not stored, since the fields that it
 * depends on merge separately.
 * @param {object} event An event record, which must not be mutated afterwards.
 * @returns {{minMs: number, maxMs: number}} `maxMs` is Infinity when no end is known.
 */
export function getEventBounds(event) {
  if (boundsBySeries.has(event)) return boundsBySeries.get(event);
  const minMs = parseEventTime(event.start);
  const maxMs = Math.max(minMs + (event.allDay ? DAY_MS : 0), parseEventTime(event.end));
  if (!event.recurrence) return { minMs, maxMs };
  boundsBySeries.set(event, computeSeriesBounds(event, minMs, maxMs));
  return boundsBySeries.get(event);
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
