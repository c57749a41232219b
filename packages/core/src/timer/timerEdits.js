import { MINUTE_MS, SECOND_MS } from '@daysheaf/config';
import { TIMER_LIMIT_MESSAGES, TIMER_LIMITS, TimerLimitError } from './timerLimits.js';
import { getRemainingMs, hasTimerEnded } from './timerState.js';

/** @typedef {import('./timerState.js').Timer} Timer */
/** @typedef {import('./timerState.js').TimerSetting} TimerSetting */
/** @typedef {import('./timerState.js').TimerState} TimerState */

/** The durations that start with one press, in milliseconds. */
export const TIMER_PRESETS = Object.freeze(
  [1, 2, 3, 5, 10, 15, 30, 60].map((minuteCount) => minuteCount * MINUTE_MS),
);

const runTimer = (timer, lengthMs, nowMs) => ({
  ...timer,
  endAt: nowMs + lengthMs,
  remainingMs: null,
});

/** @type {(timer: Timer, nowMs: number) => Timer} One that has ended is unchanged. */
export const pauseTimer = (timer, nowMs) =>
  hasTimerEnded(timer, nowMs)
    ? timer
    : { ...timer, endAt: null, remainingMs: getRemainingMs(timer, nowMs) };

/**
 * @param {Timer} timer
 * @param {number} nowMs
 * @returns {Timer} It runs for at least a second, in which its notification can be scheduled.
 */
export const resumeTimer = (timer, nowMs) =>
  timer.endAt === null ? runTimer(timer, Math.max(timer.remainingMs, SECOND_MS), nowMs) : timer;

/** @type {(timer: Timer, nowMs: number) => Timer} Runs it again, without added minutes. */
export const restartTimer = (timer, nowMs) =>
  runTimer({ ...timer, totalMs: timer.durationMs }, timer.durationMs, nowMs);

/**
 * @param {Timer} timer
 * @param {number} nowMs
 * @returns {Timer} A paused one stays paused, and one that has ended runs for a minute from now.
 * @throws {TimerLimitError} If more than `TIMER_LIMITS.durationMs` would remain.
 */
export function addTimerMinute(timer, nowMs) {
  if (hasTimerEnded(timer, nowMs))
    return runTimer({ ...timer, totalMs: MINUTE_MS }, MINUTE_MS, nowMs);
  const remainingMs = getRemainingMs(timer, nowMs) + MINUTE_MS;
  if (remainingMs > TIMER_LIMITS.durationMs)
    throw new TimerLimitError(TIMER_LIMIT_MESSAGES.tooLong);
  const extendedTimer = { ...timer, totalMs: timer.totalMs + MINUTE_MS };
  return timer.endAt === null
    ? { ...extendedTimer, remainingMs }
    : runTimer(extendedTimer, remainingMs, nowMs);
}

/** @type {(state: TimerState, id: string, edit: (timer: Timer) => Timer) => TimerState} */
export const editTimer = (state, id, edit) => ({
  ...state,
  timers: state.timers.map((timer) => (timer.id === id ? edit(timer) : timer)),
});

/** @type {(state: TimerState, ids: string[]) => TimerState} */
export const removeTimers = (state, ids) => ({
  ...state,
  timers: state.timers.filter(({ id }) => !ids.includes(id)),
});

/**
 * @param {TimerState} state
 * @param {Timer} timer Ignored if `state` has its id.
 * @param {number} index
 * @returns {TimerState}
 * @throws {TimerLimitError} If `state` has `TIMER_LIMITS.timerCount` timers.
 */
export function insertTimer(state, timer, index) {
  if (state.timers.some(({ id }) => id === timer.id)) return state;
  if (state.timers.length >= TIMER_LIMITS.timerCount) {
    throw new TimerLimitError(TIMER_LIMIT_MESSAGES.tooMany);
  }
  return { ...state, timers: state.timers.toSpliced(index, 0, timer) };
}

const isSameSetting = (left, right) =>
  left.name === right.name && left.durationMs === right.durationMs;

/**
 * @param {TimerState} state
 * @param {TimerSetting[]} settings
 * @returns {TimerState} With `settings` first among the recents, except presets without a name.
 */
export function addRecents(state, settings) {
  const recents = [...settings, ...state.recents]
    .map(({ name, durationMs }) => ({ name, durationMs }))
    .filter(({ name, durationMs }) => name || !TIMER_PRESETS.includes(durationMs))
    .filter(
      (item, index, items) => items.findIndex((other) => isSameSetting(item, other)) === index,
    );
  return { ...state, recents: recents.slice(0, TIMER_LIMITS.recentCount) };
}

/**
 * @param {TimerState} state
 * @param {TimerSetting & {id: string}} setting
 * @param {number} nowMs
 * @returns {TimerState}
 * @throws {TimerLimitError} As `insertTimer` does.
 */
export const startTimer = (state, { id, name, durationMs }, nowMs) =>
  addRecents(insertTimer(state, restartTimer({ id, name, durationMs }, nowMs), 0), [
    { name, durationMs },
  ]);

/** @type {(state: TimerState, id: string, name: string) => TimerState} Also renames its recent. */
export function renameTimer(state, id, name) {
  const timer = state.timers.find((item) => item.id === id);
  if (!timer) return state;
  const recents = state.recents.filter((setting) => !isSameSetting(setting, timer));
  const renamedTimer = { ...timer, name };
  return addRecents(
    editTimer({ ...state, recents }, id, () => renamedTimer),
    [renamedTimer],
  );
}
