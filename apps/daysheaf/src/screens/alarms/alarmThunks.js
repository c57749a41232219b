import { alarmCollection, findAlarmTime } from '@daysheaf/core';
import { planAlarmSave } from '@daysheaf/core/alarmEdits';
import {
  answerAlarm,
  createRecord,
  readClock,
  selectLiveRecord,
  selectRings,
  updateRecord,
} from '@daysheaf/store';
import { showToast } from '@daysheaf/ui';
import { describeRing } from './describeRing.js';

/** @type {(state: object, id?: string) => object | undefined} The `Ring` of an alarm that is on. */
export const selectAlarmRing = (state, id) =>
  selectRings(state).find(({ alarm }) => alarm.id === id);

/**
 * @param {object} state
 * @param {{id?: string, edits: object, clock: object}} save `id` is undefined for a new alarm.
 * @returns {{changes: object, nextRing: object, endedSnooze?: object}} What `saveAlarm` would do.
 */
export function previewAlarmSave(state, { id, edits, clock }) {
  const alarm = selectLiveRecord(state, 'alarms', id) ?? alarmCollection.defaults;
  const ring = selectAlarmRing(state, id);
  const { changes, isRescheduled } = planAlarmSave(alarm, edits, { isOn: Boolean(ring), clock });
  if (!isRescheduled) return { changes, nextRing: ring };
  const { instantMs } = findAlarmTime({ ...alarm, ...changes }, clock.nowMs, clock.timeZone);
  return {
    changes,
    nextRing: { ringAt: instantMs, snoozeCount: 0 },
    endedSnooze: ring?.snoozeCount > 0 ? ring : undefined,
  };
}

/**
 * Applies `edits` to the alarm's current version, switches it on, and confirms when it rings.
 * @param {{id?: string, edits: object, formatter: object}} save
 * @returns {Function} A thunk.
 */
export function saveAlarm({ id, edits, formatter }) {
  return async (dispatch, getState, { services }) => {
    const clock = readClock(services);
    const { changes, nextRing, endedSnooze } = previewAlarmSave(getState(), { id, edits, clock });
    await dispatch(
      id
        ? updateRecord({ collection: 'alarms', id, changes })
        : createRecord({ collection: 'alarms', fields: changes }),
    );
    if (endedSnooze) await dispatch(answerAlarm(endedSnooze, 'stop'));
    showToast({ message: describeRing(getState(), nextRing, formatter) });
  };
}
