import { DAY_MS } from '@daysheaf/config';
import { convertLocalPeriod, createOccurrence, resolvePeriod } from './createOccurrence.js';
import { floorToDay, formatEventTime, formatRecurrenceId } from './eventTimes.js';

function getSegmentPeriod(series, segment, originalStartMs) {
  const { event, converter, viewerConverter } = series;
  const sourcePeriod = resolvePeriod(segment.source, event, viewerConverter);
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
  const segment = series.segments.findLast(({ firstMs }) => firstMs <= originalStartMs);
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

function isExcluded({ excludedStarts, excludedDays }, originalStartMs) {
  return excludedStarts.has(originalStartMs) || excludedDays.has(floorToDay(originalStartMs));
}

// Lists the original starts from `firstMs` to `lastMs` that are neither excluded nor overridden.
function listRegularStarts(series, firstMs, lastMs, budget) {
  if (firstMs > lastMs) return { starts: [], isComplete: true };
  const { event, converter } = series;
  const ruleResults = series.rules.map((rule) => rule.listStarts(firstMs, lastMs, budget));
  const starts = new Set(ruleResults.flatMap((result) => result.starts));
  for (const startMs of series.explicitStarts.keys()) {
    if (startMs >= firstMs && startMs <= lastMs) starts.add(startMs);
  }
  const hasException = (startMs) => isExcluded(series, startMs) || series.overrides.has(startMs);

  // A start in a daylight-saving gap is the same instant as a later local time, which can be an
  // occurrence of its own or the id of an exception that the source gave in UTC.
  function isReplacedAfterGap(startMs) {
    const movedMs = event.allDay ? startMs : converter.toLocalMs(converter.toEpochMs(startMs));
    return movedMs !== startMs && (starts.has(movedMs) || hasException(movedMs));
  }

  return {
    starts: [...starts].filter((startMs) => !hasException(startMs) && !isReplacedAfterGap(startMs)),
    isComplete: ruleResults.every((result) => result.isComplete),
  };
}

// Returns the original starts between which a segment's occurrences can overlap a range.
function getSegmentWindow(series, segment, fromMs, toMs) {
  const period = getSegmentPeriod(series, segment, segment.localStartMs - segment.shiftMs);
  const durationMs = Math.max(
    0,
    period.endMs - period.startMs,
    segment.localEndMs - segment.localStartMs,
  );
  const { getOffsetMs } = period.allDay ? series.viewerConverter : series.converter;
  const offsets = [fromMs - durationMs, fromMs, toMs].flatMap((epochMs) => [
    getOffsetMs(epochMs - DAY_MS),
    getOffsetMs(epochMs + DAY_MS),
  ]);
  return {
    firstMs: fromMs + Math.min(...offsets) - durationMs - segment.shiftMs,
    lastMs: toMs + Math.max(...offsets) + (period.allDay ? DAY_MS : 0) - segment.shiftMs,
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
  const results = series.segments.map((segment, index) => {
    const { firstMs, lastMs } = getSegmentWindow(series, segment, fromMs, toMs);
    const nextSegmentMs = series.segments[index + 1]?.firstMs ?? Infinity;
    return listRegularStarts(
      series,
      Math.max(firstMs, segment.firstMs),
      Math.min(lastMs, nextSegmentMs - 1),
      budget,
    );
  });
  const starts = results.flatMap((result) => result.starts);
  for (const [startMs, override] of series.overrides) {
    if (isNear(override) && !isExcluded(series, startMs)) starts.push(startMs);
  }
  return {
    occurrences: starts.map((startMs) => createSeriesOccurrence(series, startMs)),
    isComplete: results.every((result) => result.isComplete),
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
  return exists ? createSeriesOccurrence(series, originalStartMs) : null;
}
