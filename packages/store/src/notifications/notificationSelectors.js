import { listRings } from '@daysheaf/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectClock } from '../clock/clockSlice.js';
import { selectDevicePreference } from '../preferences/preferencesSlice.js';
import { selectRecords } from '../records/recordSelectors.js';
import { alarmAnswers, dueRequests, snoozes, testAlarms, timers } from './storedValues.js';

/** Key of the device preference that `selectNotificationSettings` reads. */
export const NOTIFICATION_SETTINGS_KEY = 'notificationSettings';

/**
 * @param {object} state
 * @returns {{isLeader: boolean, permission: string | null, hasRequests: boolean,
 *   hasSchedulingFailed: boolean, pendingLink: object | null}} `permission` is the notifier's
 *   `permissionState`, or null before it has answered.
 */
export const selectNotificationStatus = (state) => state.notifications;

/**
 * @param {object} state
 * @param {{isInPage: boolean}} notifier
 * @returns {boolean} Whether the app itself shows and sounds notifications, instead of the system.
 */
export const selectNotifiesInApp = (state, { isInPage }) =>
  isInPage || state.notifications.permission !== 'granted';

/**
 * What notifies on this device. `reminders` includes those of tasks.
 * @type {(state: object) => {alarms: boolean, reminders: boolean, events: boolean}}
 */
export const selectNotificationSettings = createSelector(
  [(state) => selectDevicePreference(state, NOTIFICATION_SETTINGS_KEY)],
  (settings) => ({ alarms: true, reminders: true, events: true, ...settings }),
);

const selectAlarms = (state) => selectRecords(state, 'alarms');

/** @type {(state: object) => object[]} The alarms that may ring here, with a test ring. */
export const selectDeviceAlarms = createSelector(
  [selectAlarms, testAlarms.select, selectNotificationSettings],
  (alarms, tests, settings) => (settings.alarms ? [...alarms, ...tests] : tests),
);

/** @type {(state: object) => object[]} The current or next `Ring` of each alarm that is on. */
export const selectRings = createSelector(
  [selectAlarms, alarmAnswers.select, selectClock],
  listRings,
);

/** @type {(state: object) => object | null} The `Ring` that this tab or phone sounds now. */
export const selectCurrentRing = createSelector(
  [selectDeviceAlarms, alarmAnswers.select, selectClock, (state) => state.notifications.isLeader],
  (alarms, answers, clock, isLeader) => {
    const [ring] = isLeader ? listRings(alarms, answers, clock) : [];
    return ring?.ringAt <= clock.nowMs ? ring : null;
  },
);

/** @type {(state: object) => object[]} The `NotificationRequest`s to show in the app. */
export const selectDueNotifications = dueRequests.select;

/** @type {(state: object) => object[]} Each `TimerNotification`, with `isStopped` after its Stop. */
export const selectTimerNotifications = timers.select;

/**
 * @param {object} state
 * @param {string} collection
 * @param {{id: string}} record
 * @returns {{occurrenceAt: number, fireAt: number} | undefined} Its snooze on this device.
 */
export function selectSnooze(state, collection, { id }) {
  const { nowMs } = selectClock(state);
  return snoozes
    .select(state)
    .find(({ scheduleId, fireAt }) => scheduleId === `${collection}/${id}` && fireAt > nowMs);
}

/** @type {(state: object) => boolean} Whether a phone has ever planned this user's notifications. */
export const selectHasPhone = (state) => selectRecords(state, 'phones').length > 0;

/**
 * @param {object} state
 * @param {'alarms' | 'reminders' | 'tasks'} collection
 * @param {object} record
 * @returns {boolean} Whether a phone has planned this version. An edit that is not yet pushed has
 *   its former `revision`, so `updatedAt` is compared too.
 */
export function selectIsOnPhone(state, collection, { revision, updatedAt }) {
  return selectRecords(state, 'phones').some(
    ({ [collection]: version }) =>
      version !== null &&
      revision > 0 &&
      revision <= version.revision &&
      updatedAt <= version.updatedAt,
  );
}
