import { getTaskReminderTime } from '@daysheaf/core';
import { selectClock } from '../../clock/clockSlice.js';
import {
  selectHasCompletedFirstPull,
  selectLiveRecord,
  selectRecords,
} from '../../records/recordSelectors.js';
import { writeRecords } from '../../records/recordThunks.js';
import { selectNotificationSettings, selectNotificationStatus } from '../notificationSelectors.js';

// Other tasks would make the phone write after every edit.
function listRemindedTasks(state) {
  const { nowMs, timeZone } = selectClock(state);
  return selectRecords(state, 'tasks').filter(
    (task) => getTaskReminderTime(task, timeZone) > nowMs,
  );
}

function getVersion(records, storedVersion) {
  const findHighest = (name) => records.reduce((highest, item) => Math.max(highest, item[name]), 0);
  const revision = findHighest('revision');
  if (storedVersion && revision <= storedVersion.revision) return storedVersion;
  return { revision, updatedAt: findHighest('updatedAt') };
}

/**
 * Tells the user's other devices which versions this phone has planned. What it may not show counts
 * as not planned.
 * @param {object} state The state from which the applied plan was made.
 * @returns {Function} A thunk.
 */
export function acknowledgeRecords(state) {
  return async (dispatch, getState, { services, runtime }) => {
    if (services.notifier.isInPage || !selectHasCompletedFirstPull(state)) return;
    const id = runtime.replica.view.manifest.deviceId;
    const phone = selectLiveRecord(getState(), 'phones', id);
    const isAllowed = selectNotificationStatus(state).permission === 'granted';
    if (!isAllowed && !phone) return;
    const settings = selectNotificationSettings(state);
    const getField = (name, setting, records = selectRecords(state, name)) =>
      isAllowed && settings[setting] ? getVersion(records, phone?.[name]) : null;
    const fields = {
      alarms: getField('alarms', 'alarms'),
      reminders: getField('reminders', 'reminders'),
      tasks: getField('tasks', 'reminders', listRemindedTasks(state)),
    };
    await dispatch(writeRecords([{ collection: 'phones', id, fields }]));
  };
}
