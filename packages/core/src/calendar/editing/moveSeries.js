import { DAY_MS } from '@daysheaf/config';
import isEqual from 'fast-deep-equal';
import { compileSeries } from '../compileSeries.js';
import { resolvePeriod } from '../createOccurrence.js';
import {
  floorToDay,
  formatEventTime,
  formatRecurrenceId,
  formatUtcTime,
  parseEventTime,
} from '../eventTimes.js';
import { isExcluded } from '../expandSeries.js';
import { listOriginalStarts } from './divideSeries.js';
import { moveRule } from './moveRule.js';
import { shiftWallTime } from './seriesChanges.js';
import { getFirstTimes, getOverride, getRegularTimes, getWallStart } from './seriesParts.js';
import { formatLocalTime } from './storedFields.js';
import { readWallTime } from './wallClock.js';

// The editor shows a floating time or a custom zone in the viewer's zone, so only another zone
// than the one shown replaces the series' own.
function readTarget(series, times, shownZone) {
  const keepsZone = !series.event.allDay && !times.allDay && times.timeZone === shownZone;
  if (!keepsZone) {
    return { to: readWallTime(times), zone: { timeZone: times.timeZone, customZone: null } };
  }
  const to = getWallStart(series, times);
  return { to, zone: { timeZone: getFirstTimes(series, to.localMs).timeZone } };
}

function formatTimes({ localMs, allDay, converter }, lengthMs) {
  const end = converter
    ? formatLocalTime(converter.toEpochMs(localMs) + lengthMs, converter)
    : formatEventTime(localMs + lengthMs, allDay);
  return { allDay, start: formatEventTime(localMs, allDay), end };
}

// Returns an override's times in a form that no zone affects, or null when it has the regular ones.
function readOwnTimes(series, override) {
  const [period, regularPeriod] = [
    override,
    getRegularTimes(series, series.getOriginalStartMs(override)),
  ].map((times) => resolvePeriod(times, series.event, series.viewerConverter));
  if (isEqual(period, regularPeriod)) return null;
  return period.allDay
    ? {}
    : { start: formatUtcTime(period.startMs), end: formatUtcTime(period.endMs) };
}

/**
 * Moves a whole series as one of its occurrences was moved, and gives it that length. Exceptions
 * follow, but another occurrence that was moved on its own keeps its times.
 * @param {import('../compileSeries.js').Series} series
 * @param {object} move
 * @param {number} move.anchorMs The original start of the moved occurrence.
 * @param {import('./wallClock.js').EventTimes} move.times Its new times.
 * @param {string} move.shownZone The zone in which its old times were shown.
 * @returns {{event: object, anchorMs: number}} The series and the original start after the move.
 */
export function moveSeries(series, { anchorMs, times, shownZone }) {
  const { event, viewerConverter, getOriginalStartMs } = series;
  const anchor = getOverride(series, anchorMs);
  const { to, zone } = readTarget(series, times, shownZone);
  const lengthMs = parseEventTime(times.end) - parseEventTime(times.start);
  const oldStart = getWallStart(series);
  const shiftTime = (time) => shiftWallTime(time, getWallStart(series, anchor), to);
  const newStart = shiftTime(oldStart);
  const moves = event.recurrence.rules.map((rule) =>
    moveRule(rule, { oldStart, newStart, anchorMs }),
  );
  const moveStart = (localMs) =>
    moves.reduce((movedMs, { moveRuleStart }) => movedMs ?? moveRuleStart(localMs), null) ??
    shiftTime({ ...oldStart, localMs }).localMs;

  // Several starts of one day share an id once the series is all-day.
  function moveItems(items, getChanges) {
    const entries = items.map((item) => {
      const startMs = moveStart(getOriginalStartMs(item));
      const id = formatRecurrenceId(startMs, to.allDay || !(event.allDay || item.id.includes('T')));
      return [id, { ...item, ...getChanges?.(item, startMs), id }];
    });
    return [...new Map(entries).values()];
  }

  // An exclusion must not come to hide the anchor, or another occurrence of the same day.
  function staysExcluded(item) {
    if (moveStart(getOriginalStartMs(item)) === moveStart(anchorMs)) return false;
    if (event.allDay || !to.allDay) return true;
    const dayMs = floorToDay(getOriginalStartMs(item));
    const starts = listOriginalStarts(series, dayMs, dayMs + DAY_MS - 1);
    return starts.every((startMs) => isExcluded(series, startMs));
  }

  const moveFutureOverride = (override) =>
    formatTimes(shiftTime(getWallStart(series, override)), lengthMs);
  const movedEvent = {
    ...event,
    ...zone,
    ...formatTimes({ ...newStart, localMs: moves[0]?.startMs ?? newStart.localMs }, lengthMs),
    recurrence: { ...event.recurrence, rules: moves.map(({ rule }) => rule) },
    extraDates: moveItems(event.extraDates, () => ({ end: null })),
    excludedDates: moveItems(event.excludedDates.filter(staysExcluded)),
    overrides: moveItems(
      event.overrides.filter(({ includesFuture }) => includesFuture),
      moveFutureOverride,
    ),
  };
  const movedSeries = compileSeries(movedEvent, viewerConverter);
  const overrides = moveItems(event.overrides, (override, startMs) => {
    if (override.includesFuture) return moveFutureOverride(override);
    if (override === anchor) return times;
    return readOwnTimes(series, override) ?? getRegularTimes(movedSeries, startMs);
  });
  return { event: { ...movedEvent, overrides }, anchorMs: moveStart(anchorMs) };
}
