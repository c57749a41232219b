import { DAY_MS } from '@daysheaf/config';
import { compileSeries } from '../compileSeries.js';
import {
  formatEventTime,
  formatRecurrenceId,
  MAX_EVENT_TIME_MS,
  parseBasicTime,
} from '../eventTimes.js';
import { findSegment, getSegmentPeriod, listRegularStarts } from '../expandSeries.js';
import { MAX_SERIES_STEP_COUNT } from '../expansionBudget.js';
import { getZoneConverter } from '../zoneConverters.js';
import { formatLocalTime } from './storedFields.js';

/** @typedef {import('../compileSeries.js').Series} Series */

const WINDOW_GROWTH_FACTOR = 8;

/**
 * @param {Series} series
 * @param {{start: string, allDay: boolean}} [source] Stored times; defaults to the series' own.
 * @returns {import('./wallClock.js').WallTime}
 */
export function getWallStart(series, { start, allDay } = series.event) {
  const converter = series.isFloating ? null : series.converter;
  return { localMs: series.getLocalMs(start, allDay), allDay, converter };
}

/**
 * @param {Series} series
 * @param {number} originalStartMs
 * @returns {{start: string, end: string, allDay: boolean}} The stored times that an occurrence has
 *   without an override of its own.
 */
export function getRegularTimes(series, originalStartMs) {
  const segment = findSegment(series, originalStartMs);
  const { allDay, endMs } = getSegmentPeriod(series, segment, originalStartMs);
  const startMs = originalStartMs + segment.shiftMs;
  const localEndMs = allDay ? endMs : startMs + segment.localEndMs - segment.localStartMs;
  const end =
    allDay || series.isFloating
      ? formatEventTime(localEndMs, allDay)
      : formatLocalTime(endMs, series.converter);
  return { allDay, start: formatEventTime(startMs, allDay), end };
}

/**
 * @param {Series} series
 * @param {number} startMs Local milliseconds.
 * @returns {object} The stored times and zone with which the series begins at `startMs`.
 */
export function getFirstTimes(series, startMs) {
  const { timeZone, customZone } = series.event;
  return {
    ...getRegularTimes({ ...series, segments: series.segments.slice(0, 1) }, startMs),
    timeZone: series.isFloating || customZone ? timeZone : (timeZone ?? 'UTC'),
  };
}

/**
 * @param {Series} series
 * @param {number} originalStartMs
 * @returns {object} The occurrence's override, or a new one that changes nothing.
 */
export function getOverride(series, originalStartMs) {
  const { event, overrides } = series;
  const { source } = findSegment(series, originalStartMs);
  const ownEnd = source === event && series.explicitStarts.get(originalStartMs);
  return (
    overrides.get(originalStartMs) ?? {
      ...(source === event ? { title: null, location: null, notes: null } : source),
      ...getRegularTimes(series, originalStartMs),
      ...(ownEnd && { end: ownEnd }),
      id: formatRecurrenceId(originalStartMs, event.allDay),
      includesFuture: false,
    }
  );
}

/**
 * Restates the this-and-future override that is in effect at `fromMs` on the next occurrence that
 * depends on it.
 * @param {Series} series
 * @param {number} fromMs An original start.
 * @returns {object[]} One override, or none.
 */
export function restateFutureOverride(series, fromMs) {
  const segment = findSegment(series, fromMs);
  if (segment.source === series.event) return [];
  for (let windowMs = DAY_MS; windowMs < MAX_EVENT_TIME_MS; windowMs *= WINDOW_GROWTH_FACTOR) {
    const budget = { stepCount: MAX_SERIES_STEP_COUNT };
    const { starts } = listRegularStarts(series, fromMs, fromMs + windowMs, budget);
    if (starts.length === 0) continue;
    const nextMs = starts.reduce((left, right) => Math.min(left, right));
    if (findSegment(series, nextMs) !== segment) break;
    return [{ ...getOverride(series, nextMs), includesFuture: true }];
  }
  return [];
}

/**
 * @param {object} event An event record.
 * @param {import('../createOccurrence.js').Occurrence} occurrence One of its occurrences.
 * @param {string} timeZone The viewer's zone.
 * @returns {import('../eventFields.js').EventFields} Of several rules, `rule` is the first.
 */
export function readOccurrenceFields(event, occurrence, timeZone) {
  const { title, location, notes, allDay, start, end, recurrenceId } = occurrence;
  const series = recurrenceId && compileSeries(event, getZoneConverter({ timeZone }));
  const override = series && getOverride(series, parseBasicTime(recurrenceId));
  return {
    title,
    location: location ?? '',
    notes: notes ?? '',
    times: { allDay, start, end, timeZone: allDay ? null : (override?.timeZone ?? event.timeZone) },
    rule: event.recurrence?.rules[0] ?? null,
    alerts: override?.alerts ?? event.alerts,
    guests: [],
  };
}
