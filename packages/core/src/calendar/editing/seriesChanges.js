import { floorToDay } from '../eventTimes.js';
import { divideRule } from './divideRule.js';
import { advanceToRule, moveRule, snapToRule } from './moveRule.js';
import { formatWallTime, moveTimes, readWallTime } from './wallClock.js';

/** @typedef {import('./wallClock.js').EventTimes} EventTimes */
/** @typedef {import('./wallClock.js').WallTime} WallTime */

// A start that daylight saving skips has the instant of a later wall-clock time.
function readOriginalStart(times, recurrenceId) {
  const [start, instance] = [readWallTime(times), readWallTime(times, recurrenceId)];
  const dayShiftMs = floorToDay(instance.localMs) - floorToDay(start.localMs);
  const regular = { ...start, localMs: start.localMs + dayShiftMs };
  return formatWallTime(regular) === recurrenceId ? regular : instance;
}

/**
 * Moves `start` as `from` was moved to `to`. Unless all three have a time of day, it moves by whole
 * days and takes the time of `to`.
 * @param {WallTime} start
 * @param {WallTime} from
 * @param {WallTime} to
 * @returns {WallTime} On the wall clock of `to`.
 */
export function shiftWallTime(start, from, to) {
  const distanceMs =
    start.allDay || from.allDay || to.allDay
      ? floorToDay(start.localMs) - floorToDay(from.localMs)
      : start.localMs - from.localMs;
  return { ...to, localMs: to.localMs + distanceMs };
}

/**
 * Turns changes made on one occurrence into changes of the series' first occurrence: the same
 * wall-clock shift and the new length. The rule follows unless `changes.rule` is given. The series
 * then starts on that rule's first day. When it is null, the edited occurrence remains.
 * @param {object} edit
 * @param {{times: EventTimes, rule: string | null}} edit.series
 * @param {{times: EventTimes, recurrenceId: string}} edit.occurrence
 * @param {object} edit.changes Changed event fields.
 * @returns {object} Changed event fields of the series.
 */
export function getSeriesChanges({ series, occurrence, changes }) {
  if (changes.rule === null) return { times: occurrence.times, ...changes };
  if (!changes.times) {
    if (!changes.rule || !series.rule) return changes;
    const start = readWallTime(series.times);
    const anchor = readWallTime(series.times, occurrence.recurrenceId ?? series.times.start);
    const localMs = advanceToRule(start.localMs, changes.rule, anchor.localMs);
    if (localMs === start.localMs) return changes;
    return { ...changes, times: moveTimes(series.times, formatWallTime({ ...start, localMs })) };
  }

  const oldZone = series.times.timeZone ?? changes.times.timeZone;
  const keepsZone = !changes.times.allDay && changes.times.timeZone === occurrence.times.timeZone;
  const oldTimes = { ...series.times, timeZone: oldZone };
  const newTimes = keepsZone ? { ...changes.times, timeZone: oldZone } : changes.times;
  const oldStart = readWallTime(oldTimes);
  const from = readWallTime({ ...occurrence.times, timeZone: oldZone });
  const newStart = shiftWallTime(oldStart, from, readWallTime(newTimes));
  const anchorMs = readWallTime(oldTimes, occurrence.recurrenceId ?? oldTimes.start).localMs;
  const moved = series.rule && moveRule(series.rule, { oldStart, newStart, anchorMs });
  let startMs = moved?.startMs ?? newStart.localMs;
  if (moved && changes.rule) {
    const newAnchorMs = moved.moveRuleStart(anchorMs) ?? readWallTime(newTimes).localMs;
    startMs = advanceToRule(startMs, changes.rule, newAnchorMs);
  }
  return {
    ...(moved && moved.rule !== series.rule && { rule: moved.rule }),
    ...changes,
    times: moveTimes(newTimes, formatWallTime({ ...newStart, localMs: startMs })),
  };
}

/**
 * Splits a series before one of its occurrences. COUNT is divided between the two parts.
 * @param {{series: {times: EventTimes, rule: string}, recurrenceId: string}} split
 * @returns {{headRule: string | null, tail: {times: EventTimes, rule: string | null}}} `headRule`
 *   is null when `recurrenceId` is the first occurrence.
 */
export function splitSeries({ series: { times, rule }, recurrenceId }) {
  const start = readWallTime(times);
  const splitMs = readOriginalStart(times, recurrenceId).localMs;
  if (splitMs <= start.localMs) return { headRule: null, tail: { times, rule } };
  const { headRule, tailRule } = divideRule(rule, start, splitMs);
  return { headRule, tail: { times: moveTimes(times, recurrenceId), rule: tailRule } };
}

/**
 * Returns the recurrence id that an occurrence has after its series has moved.
 * @param {object} move
 * @param {string} move.recurrenceId A date or a UTC instant.
 * @param {EventTimes} move.oldTimes Of the series' first occurrence.
 * @param {EventTimes} move.newTimes
 * @param {string | null} [move.rule] The moved series' rule, which monthly and yearly series need.
 * @returns {string}
 */
export function shiftRecurrenceId({ recurrenceId, oldTimes, newTimes, rule = null }) {
  const times = { ...oldTimes, timeZone: oldTimes.timeZone ?? newTimes.timeZone };
  const newStart = readWallTime(newTimes);
  const { localMs } = shiftWallTime(
    readOriginalStart(times, recurrenceId),
    readWallTime(times),
    newStart,
  );
  return formatWallTime({ ...newStart, localMs: snapToRule(localMs, rule, newStart.localMs) });
}
