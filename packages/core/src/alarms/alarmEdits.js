import { MINUTE_MS } from '@daysheaf/config';
import isEqual from 'fast-deep-equal';
import { compareIds } from '../records/compareRecords.js';
import { getInstantMs, getLocalDate, getLocalTime, getWeekday } from '../time/localDates.js';
import { findAlarmTime } from './alarmTimes.js';

/** @typedef {{nowMs: number, timeZone: string}} Clock */

const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

// Today's exception stays all day: a ring that was moved earlier still has its usual time ahead.
function removePastExceptions(exceptions, { nowMs, timeZone }) {
  const today = getLocalDate(nowMs, timeZone);
  return exceptions.filter(({ id }) => id >= today);
}

function findNextInstant(time, { nowMs, timeZone }) {
  const dailyAlarm = { time, weekdays: EVERY_WEEKDAY, exceptions: [] };
  return findAlarmTime(dailyAlarm, nowMs, timeZone).instantMs;
}

/**
 * @param {object} alarm
 * @param {{isOn: boolean, timeZone: string}} options
 * @returns {string} The `HH:mm` time to display. A one-off alarm that is on keeps its instant after
 *   a change of zone, so this can differ from its `time`.
 */
export function getAlarmTime({ time, weekdays, ringAt }, { isOn, timeZone }) {
  return isOn && weekdays.length === 0 && ringAt !== null ? getLocalTime(ringAt, timeZone) : time;
}

/**
 * @param {object} alarm
 * @param {Clock} clock
 * @returns {{id: string, time: string | null}[]} The skipped and moved rings that are still ahead,
 *   soonest first.
 */
export function listUpcomingExceptions(alarm, { nowMs, timeZone }) {
  return alarm.exceptions
    .filter(
      ({ id, time }) =>
        alarm.weekdays.includes(getWeekday(id)) &&
        getInstantMs(id, time ?? alarm.time, timeZone) > nowMs,
    )
    .sort(compareIds);
}

/**
 * @param {object} alarm
 * @param {string} date `YYYY-MM-DD`.
 * @param {{isSkipped: boolean, clock: Clock}} options
 * @returns {{exceptions: object[]}} The changes that skip the ring of `date`, or restore it at the
 *   alarm's usual time.
 */
export function createSkipChanges(alarm, date, { isSkipped, clock }) {
  const others = removePastExceptions(alarm.exceptions, clock).filter(({ id }) => id !== date);
  return { exceptions: isSkipped ? [...others, { id: date, time: null }] : others };
}

/**
 * Computes the changes that apply `edits` and leave the alarm on. A new time or new days remove
 * every exception, and switching on removes the skips. Either gives a one-off alarm a new instant.
 * @param {object} alarm The current version, or the defaults of a new alarm.
 * @param {object} edits The edited fields, which can be none.
 * @param {{isOn: boolean, clock: Clock}} options
 * @returns {{changes: object, isRescheduled: boolean}} `isRescheduled` ends a snooze.
 */
export function planAlarmSave(alarm, edits, { isOn, clock }) {
  const currentTime = getAlarmTime(alarm, { isOn, timeZone: clock.timeZone });
  const { time = currentTime, weekdays = alarm.weekdays, ...otherEdits } = edits;
  const hasSameSchedule = time === currentTime && isEqual(weekdays, alarm.weekdays);
  const exceptions = hasSameSchedule ? removePastExceptions(alarm.exceptions, clock) : [];
  if (isOn && hasSameSchedule) {
    return { changes: { ...otherEdits, exceptions }, isRescheduled: false };
  }
  const changes = {
    ...otherEdits,
    time,
    weekdays,
    ringAt: weekdays.length === 0 ? findNextInstant(time, clock) : null,
    exceptions: exceptions.filter((exception) => exception.time !== null),
    enabled: true,
  };
  return { changes, isRescheduled: true };
}

/**
 * @param {string} time `HH:mm`.
 * @param {number} minuteCount Can be negative.
 * @returns {string} The shifted time, which wraps at midnight.
 */
export function shiftTimeOfDay(time, minuteCount) {
  const instantMs = Date.parse(`2000-01-02T${time}Z`) + minuteCount * MINUTE_MS;
  return new Date(instantMs).toISOString().slice(11, 16);
}
