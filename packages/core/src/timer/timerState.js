import { NOTIFICATIONS } from '@daysheaf/config';
import * as v from 'valibot';
import { timestampSchema } from '../records/fieldSchemas.js';

/**
 * A countdown. Exactly one of `endAt` and `remainingMs` is null.
 * @typedef {object} Timer
 * @property {string} id
 * @property {string} name Can be empty.
 * @property {number} durationMs What it was started with, and restarts with.
 * @property {number} totalMs The length of this run, with added minutes.
 * @property {number | null} endAt Null while it is paused.
 * @property {number | null} remainingMs Null unless it is paused.
 */

/** @typedef {{name: string, durationMs: number}} TimerSetting */

/** @typedef {{timers: Timer[], recents: TimerSetting[]}} TimerState Both are newest first. */

/** @type {TimerState} */
export const EMPTY_TIMER_STATE = Object.freeze({ timers: [], recents: [] });

const lengthSchema = v.pipe(timestampSchema, v.minValue(1));
const settingEntries = { name: v.string(), durationMs: lengthSchema };
const timerSchema = v.pipe(
  v.object({
    ...settingEntries,
    id: v.string(),
    totalMs: lengthSchema,
    endAt: v.nullable(timestampSchema),
    remainingMs: v.nullable(lengthSchema),
  }),
  v.check(({ endAt, remainingMs }) => (endAt === null) !== (remainingMs === null)),
);

const createListSchema = (itemSchema) =>
  v.fallback(v.pipe(v.array(v.fallback(itemSchema, null)), v.filterItems(Boolean)), []);

/** The schema of a stored `TimerState`. It omits an invalid item and keeps the others. */
export const timerStateSchema = v.object({
  timers: createListSchema(timerSchema),
  recents: createListSchema(v.object(settingEntries)),
});

/** @type {(timer: Timer, nowMs: number) => number} Zero or negative once it has ended. */
export const getRemainingMs = ({ endAt, remainingMs }, nowMs) => remainingMs ?? endAt - nowMs;

/** @type {(timer: Timer, nowMs: number) => boolean} */
export const hasTimerEnded = (timer, nowMs) => getRemainingMs(timer, nowMs) <= 0;

/** @type {(timer: Timer, nowMs: number) => boolean} A ring lasts as long as an alarm's. */
export const isTimerRinging = (timer, nowMs) =>
  hasTimerEnded(timer, nowMs) && nowMs < timer.endAt + NOTIFICATIONS.ringDurationMs;
