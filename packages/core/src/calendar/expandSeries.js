import { DAY_MS, HOUR_MS, LIMITS } from '@daysheaf/config';
import { getOrCompute } from '../getOrCompute.js';
import { convertLocalPeriod, createOccurrence, resolvePeriod } from './createOccurrence.js';
import { floorToDay, formatEventTime, formatRecurrenceId } from './eventTimes.js';

// A period that spans a clock change is longer than its local times say, by at most this much.
const MAX_CLOCK_CHANGE_MS = 2 * HOUR_MS;

/** Returns the segment of a series that holds an original start. */
export function findSegment({ segments }, originalStartMs) {
  return segments.findLast(({ firstMs }) => firstMs <= originalStartMs);
}

/** Returns the period of an occurrence that takes its times from `segment`. */
export function getSegmentPeriod(series, segment, originalStartMs) {
  const { event, converter, viewerConverter } = series;
  segment.period ??= resolvePeriod(segment.source, event, viewerConverter);
  const sourcePeriod = segment.period;
  const localStartMs = originalStartMs + segment.shiftMs;
  if (sourcePeriod.allDay) {
    const startMs = floorToDay(localStartMs);
    return { allDay: true, startMs, endMs: startMs + sourcePeriod.endMs - sourcePeriod.startMs };
  }
  const localDurationMs = segment.localEndMs - segment.localStartMs;
  if (series.isFloating) {
    return convertLocalPeriod(localStartMs, localStartMs + localDurationMs, converter);
  }
  // RFC 5545, section 3.8.5.3: the days of a DURATION follow the clock; other lengths are exact.
  const nominalMs = event.recurrence.hasNominalDuration ? floorToDay(localDurationMs) : 0;
  const exactMs = sourcePeriod.endMs - converter.toEpochMs(segment.localStartMs + nominalMs);
  return {
    allDay: false,
    startMs: converter.toEpochMs(localStartMs),
    endMs: converter.toEpochMs(localStartMs + nominalMs) + exactMs,
  };
}

function createSeriesOccurrence(series, originalStartMs) {
  const { event, viewerConverter } = series;
  const segment = findSegment(series, originalStartMs);
  const override = series.overrides.get(originalStartMs);
  const ownEnd = series.explicitStarts.get(originalStartMs);
  let period;
  if (override) {
    period = resolvePeriod(override, event, viewerConverter);
  } else if (ownEnd && segment.source === event) {
    const start = formatEventTime(originalStartMs, event.allDay);
    period = resolvePeriod({ start, end: ownEnd, allDay: event.allDay }, event, viewerConverter);
  } else {
    period = getSegmentPeriod(series, segment, originalStartMs);
  }
  const recurrenceId = formatRecurrenceId(originalStartMs, event.allDay);
  const instance = { period, recurrenceId, override: override ?? segment.source };
  return createOccurrence(event, instance, viewerConverter);
}

function getSeriesOccurrence(series, originalStartMs) {
  const { occurrences } = series;
  if (occurrences.size > LIMITS.seriesOccurrenceCount) occurrences.clear();
  return getOrCompute(occurrences, originalStartMs, () =>
    createSeriesOccurrence(series, originalStartMs),
  );
}

/** Tests whether an original start is excluded, alone or with its whole day. */
export function isExcluded({ excludedStarts, excludedDays }, originalStartMs) {
  return excludedStarts.has(originalStartMs) || excludedDays.has(floorToDay(originalStartMs));
}

function hasException(series, originalStartMs) {
  return isExcluded(series, originalStartMs) || series.overrides.has(originalStartMs);
}

// A start in a daylight-saving gap is the same instant as a later local time, which can be an
// occurrence of its own or the id of an exception that the source gave in UTC.
function isReplacedAfterGap(series, starts, startMs) {
  const { event, converter } = series;
  const movedMs = event.allDay ? startMs : converter.toLocalMs(converter.toEpochMs(startMs));
  return movedMs !== startMs && (starts.has(movedMs) || hasException(series, movedMs));
}

/** Lists the original starts from `firstMs` to `lastMs` that are neither excluded nor overridden. */
export function listRegularStarts(series, firstMs, lastMs, budget) {
  const result = { starts: [], isComplete: true };
  if (firstMs > lastMs) return result;
  const starts = new Set();
  for (const rule of series.rules) {
    const isComplete = rule.visitStarts(firstMs, lastMs, budget, (startMs) => starts.add(startMs));
    result.isComplete &&= isComplete;
  }
  for (const startMs of series.explicitStarts.keys()) {
    if (startMs >= firstMs && startMs <= lastMs) starts.add(startMs);
  }
  for (const startMs of starts) {
    if (hasException(series, startMs) || isReplacedAfterGap(series, starts, startMs)) continue;
    result.starts.push(startMs);
  }
  return result;
}

// Returns the original starts between which a segment's occurrences can overlap a range.
function getSegmentWindow(series, segment, fromMs, toMs) {
  const { allDay } = segment.source;
  const localDurationMs = segment.localEndMs - segment.localStartMs;
  const durationMs = allDay
    ? Math.max(localDurationMs, DAY_MS)
    : localDurationMs + MAX_CLOCK_CHANGE_MS;
  const { getOffsetMs } = allDay ? series.viewerConverter : series.converter;
  const earliestMs = fromMs - durationMs;
  const minOffsetMs = Math.min(
    getOffsetMs(earliestMs - DAY_MS),
    getOffsetMs(earliestMs + DAY_MS),
    getOffsetMs(fromMs),
  );
  const maxOffsetMs = Math.max(getOffsetMs(toMs - DAY_MS), getOffsetMs(toMs + DAY_MS));
  return {
    firstMs: earliestMs + minOffsetMs - segment.shiftMs,
    lastMs: toMs + maxOffsetMs + (allDay ? DAY_MS : 0) - segment.shiftMs,
  };
}

/**
 * Expands a series near a range. The result holds every occurrence that overlaps the range, in no
 * order, and can hold others.
 * @param {import('./compileSeries.js').Series} series
 * @param {{fromMs: number, toMs: number, isNear: (times: object) => boolean}} range `isNear`
 *   rejects stored times that are far from the range.
 * @param {import('./rules/createRuleScanner.js').Budget} budget
 * @returns {{occurrences: import('./createOccurrence.js').Occurrence[], isComplete: boolean}}
 */
export function expandSeries(series, { fromMs, toMs, isNear }, budget) {
  const { segments, overrides } = series;
  const starts = new Set();
  let isComplete = true;
  segments.forEach((segment, index) => {
    const { firstMs, lastMs } = getSegmentWindow(series, segment, fromMs, toMs);
    const nextSegmentMs = segments[index + 1]?.firstMs ?? Infinity;
    const result = listRegularStarts(
      series,
      Math.max(firstMs, segment.firstMs),
      Math.min(lastMs, nextSegmentMs - 1),
      budget,
    );
    result.starts.forEach((startMs) => starts.add(startMs));
    isComplete &&= result.isComplete;
  });
  // An extra date with its own end can begin before the window of the series' usual length.
  series.explicitStarts.forEach((end, startMs) => {
    const isCandidate = end && isNear({ start: formatEventTime(startMs, false), end });
    if (isCandidate && !isExcluded(series, startMs)) starts.add(startMs);
  });
  overrides.forEach((override, startMs) => {
    if (isNear(override) && !isExcluded(series, startMs)) starts.add(startMs);
  });
  return {
    occurrences: [...starts].map((startMs) => getSeriesOccurrence(series, startMs)),
    isComplete,
  };
}

/**
 * Finds the occurrence of a series that has a given original start.
 * @param {import('./compileSeries.js').Series} series
 * @param {number} originalStartMs Local milliseconds.
 * @param {import('./rules/createRuleScanner.js').Budget} budget
 * @returns {import('./createOccurrence.js').Occurrence | null}
 */
export function findSeriesOccurrence(series, originalStartMs, budget) {
  const exists = series.overrides.has(originalStartMs)
    ? !isExcluded(series, originalStartMs)
    : listRegularStarts(series, originalStartMs, originalStartMs, budget).starts.length > 0;
  return exists ? getSeriesOccurrence(series, originalStartMs) : null;
}
