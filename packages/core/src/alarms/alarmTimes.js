import { ALARM_SOUNDS, MINUTE_MS, NOTIFICATIONS } from '@daysheaf/config';
import { createWeeklyRule, findRepeatInstant } from '../time/findRepeatInstant.js';
import { getLocalDate } from '../time/localDates.js';

/**
 * The user's last answer to an alarm on this device. `snoozeCount` includes the pending snooze.
 * @typedef {{answeredAt: number, snoozedUntil: number | null, snoozeCount: number}} AlarmAnswer
 */

/** @typedef {{alarm: object, ringAt: number, snoozeCount: number}} Ring */

const ANCHOR_DATE = '1970-01-01';
// The store's clock ticks once a minute, and later in a hidden tab.
const MAX_CLOCK_LAG_MS = 2 * MINUTE_MS;

/** @type {(alarm: {sound: string}) => {id: string, name: string}} */
export const getAlarmSound = ({ sound }) =>
  ALARM_SOUNDS.find(({ id }) => id === sound) ?? ALARM_SOUNDS[0];

/** @type {(ring: Ring) => boolean} */
export const canSnooze = ({ alarm, snoozeCount }) => snoozeCount < alarm.maxSnoozes;

/**
 * Finds an alarm's first ring after `afterMs`, whether or not it is enabled. Snoozes do not count.
 * @param {object} alarm
 * @param {number} afterMs
 * @param {string} timeZone
 * @returns {{date: string, instantMs: number} | null} `date` identifies the ring in `exceptions`.
 */
export function findAlarmTime({ time, weekdays, ringAt, exceptions }, afterMs, timeZone) {
  if (weekdays.length === 0) {
    return ringAt > afterMs ? { date: getLocalDate(ringAt, timeZone), instantMs: ringAt } : null;
  }
  const getTime = (date) => (exceptions.find(({ id }) => id === date) ?? { time }).time;
  const schedule = { rule: createWeeklyRule(weekdays), startDate: ANCHOR_DATE, getTime };
  return findRepeatInstant(schedule, afterMs, timeZone);
}

/**
 * @param {{updatedAt?: number}} record
 * @param {number} nowMs
 * @returns {number} The time up to which the record's occurrences were never due, because they
 *   precede its last edit. An edit time from a fast clock is ignored.
 */
export function getEditedUntil({ updatedAt = 0 }, nowMs) {
  return updatedAt <= nowMs + MAX_CLOCK_LAG_MS ? updatedAt : 0;
}

/**
 * Finds an alarm's first unanswered ring after `afterMs`, which can be the end of its snooze.
 * @param {object} alarm
 * @param {AlarmAnswer | undefined} answer
 * @param {{afterMs: number, nowMs: number, timeZone: string}} options
 * @returns {Ring | null}
 */
export function findRing(alarm, answer, { afterMs, nowMs, timeZone }) {
  if (!alarm.enabled) return null;
  const answeredUntil = getEditedUntil({ updatedAt: answer?.answeredAt }, nowMs);
  const fromMs = Math.max(afterMs, answeredUntil, getEditedUntil(alarm, nowMs));
  const ringAt = findAlarmTime(alarm, fromMs, timeZone)?.instantMs ?? Infinity;
  if (answer?.snoozedUntil > afterMs && answer.snoozedUntil < ringAt) {
    return { alarm, ringAt: answer.snoozedUntil, snoozeCount: answer.snoozeCount };
  }
  return ringAt === Infinity ? null : { alarm, ringAt, snoozeCount: 0 };
}

/**
 * @param {object[]} alarms
 * @param {Record<string, AlarmAnswer>} answers By alarm id.
 * @param {{nowMs: number, timeZone: string}} clock
 * @returns {Ring[]} Each alarm's current or next ring, soonest first. One whose `ringAt` is not
 *   after `nowMs` is sounding. An alarm without an entry is off.
 */
export function listRings(alarms, answers, { nowMs, timeZone }) {
  const options = { afterMs: nowMs - NOTIFICATIONS.ringDurationMs, nowMs, timeZone };
  return alarms
    .flatMap((alarm) => findRing(alarm, answers[alarm.id], options) ?? [])
    .sort((left, right) => left.ringAt - right.ringAt || (left.alarm.id < right.alarm.id ? -1 : 1));
}
