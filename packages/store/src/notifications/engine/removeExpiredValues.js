import { NOTIFICATIONS } from '@daysheaf/config';
import { selectLiveRecord } from '../../records/recordSelectors.js';
import { alarmAnswers, snoozes, testAlarms, timers } from '../storedValues.js';

/**
 * Removes the stored values that can no longer cause a notification. An alarm that was switched off
 * loses its snooze, so that switching it on does not resume that.
 * @param {{nowMs: number}} clock
 * @returns {Function} A thunk.
 */
export function removeExpiredValues({ nowMs }) {
  return async (dispatch, getState) => {
    const isRecent = (timeMs) => timeMs > nowMs - NOTIFICATIONS.missedLookbackMs;
    const isSounding = ({ ringAt }) => ringAt > nowMs - NOTIFICATIONS.ringDurationMs;
    const updateAnswer = ([id, answer]) => {
      const isOn = selectLiveRecord(getState(), 'alarms', id)?.enabled;
      return isRecent(answer.answeredAt)
        ? [[id, isOn ? answer : { ...answer, snoozedUntil: null }]]
        : [];
    };
    await Promise.all([
      dispatch(
        alarmAnswers.update((all) => Object.fromEntries(Object.entries(all).flatMap(updateAnswer))),
      ),
      dispatch(testAlarms.update((alarms) => alarms.filter(isSounding))),
      dispatch(snoozes.update((items) => items.filter(({ fireAt }) => fireAt > nowMs))),
      dispatch(timers.update((items) => items.filter(({ fireAt }) => isRecent(fireAt)))),
    ]);
  };
}
