import { DAY_MS, HOUR_MS, SECOND_MS } from '@daysheaf/config';
import { getLocalDate, getLocalTime, shiftDate } from '../time/localDates.js';
import { routineRunCollection } from './routineCollections.js';

/** @typedef {{nowMs: number, timeZone: string}} Clock */

const MORNING_START = '04:00';
const EVENING_START = '14:00';
const IDLE_TIMEOUT_MS = HOUR_MS;

/** @type {(clock: Clock) => 'morning' | 'evening'} The kind of routine that is due. */
export function getCurrentRoutineKind({ nowMs, timeZone }) {
  const time = getLocalTime(nowMs, timeZone);
  return time >= MORNING_START && time < EVENING_START ? 'morning' : 'evening';
}

/**
 * @param {'morning' | 'evening'} kind
 * @param {Clock} clock
 * @returns {string} The date for which a run that starts now counts. An evening lasts until 04:00.
 */
export function getRoutineDate(kind, { nowMs, timeZone }) {
  const date = getLocalDate(nowMs, timeZone);
  const isAfterMidnight = kind === 'evening' && getLocalTime(nowMs, timeZone) < MORNING_START;
  return isAfterMidnight ? shiftDate(date, { days: -1 }) : date;
}

/** @type {(routine: object, clock: Clock) => object} The fields of a run that starts now. */
export function createRunFields({ id, name, kind, steps }, clock) {
  return {
    ...routineRunCollection.defaults,
    routineId: id,
    name,
    kind,
    steps,
    date: getRoutineDate(kind, clock),
    startedAt: clock.nowMs,
    stepStartedAt: clock.nowMs,
  };
}

/** @type {(run: object) => number | null} When the current step's timer ends, if it is running. */
export function getStepEndMs({ steps, stepIndex, stepStartedAt, pausedAt, finishedAt }) {
  const durationSec = steps[stepIndex]?.durationSec;
  const isRunning = durationSec && pausedAt === null && finishedAt === null;
  return isRunning ? stepStartedAt + durationSec * SECOND_MS : null;
}

/**
 * @param {object} run
 * @param {Clock} clock
 * @returns {boolean} Whether it can be resumed: during its date, and later until it has been idle
 *   for an hour.
 */
export function isRunOpen(run, clock) {
  if (run.finishedAt !== null || run.stepIndex >= run.steps.length) return false;
  const idleSinceMs = run.pausedAt ?? getStepEndMs(run) ?? run.stepStartedAt;
  return clock.nowMs < idleSinceMs + IDLE_TIMEOUT_MS || run.date >= getRoutineDate(run.kind, clock);
}

/** @type {(run: object) => boolean} Whether it passed every step and did at least one. */
export const isRunComplete = ({ steps, stepIndex, completedStepIds }) =>
  stepIndex >= steps.length && completedStepIds.length > 0;

/**
 * Counts consecutive dates with a complete run.
 * @param {object[]} runs Of one routine.
 * @param {string} date The current date. A streak lasts until a whole date has no complete run.
 * @returns {{current: number, best: number}}
 */
export function countStreaks(runs, date) {
  const dates = new Set(runs.filter(isRunComplete).map((run) => run.date));
  let [length, best, lastDateMs] = [0, 0, -Infinity];
  for (const dateMs of [...dates].sort().map(Date.parse)) {
    length = dateMs - lastDateMs === DAY_MS ? length + 1 : 1;
    best = Math.max(best, length);
    lastDateMs = dateMs;
  }
  return { current: lastDateMs >= Date.parse(date) - DAY_MS ? length : 0, best };
}

/**
 * @typedef {object} RoutineStatus
 * @property {object} routine
 * @property {object[]} runs Newest first.
 * @property {string} date From `getRoutineDate`.
 * @property {object | undefined} openRun The newest run, if it is open.
 * @property {object | undefined} doneRun The newest complete run of `date`.
 */

/** @type {(routine: object, runs: object[], clock: Clock) => RoutineStatus} */
export function getRoutineStatus(routine, runs, clock) {
  const date = getRoutineDate(routine.kind, clock);
  return {
    routine,
    runs,
    date,
    openRun: runs[0] && isRunOpen(runs[0], clock) ? runs[0] : undefined,
    doneRun: runs.find((run) => run.date === date && isRunComplete(run)),
  };
}
