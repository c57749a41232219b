import { NOTIFICATIONS, SECOND_MS } from '@daysheaf/config';
import { alarmCollection } from '@daysheaf/core';
import { setDevicePreference } from '../preferences/preferenceThunks.js';
import { NOTIFICATION_SETTINGS_KEY, selectNotificationSettings } from './notificationSelectors.js';
import { notificationsChanged } from './notificationsSlice.js';
import { dueRequests, testAlarms, timers } from './storedValues.js';

/** @type {(timeMs: number) => number} iOS truncates a trigger's time to whole seconds. */
export const ceilToSecond = (timeMs) => Math.ceil(timeMs / SECOND_MS) * SECOND_MS;

/** @type {() => Promise<object>} Loads the planner and reconciler, which Today does not need. */
export const loadEngine = () => import('./engine/index.js');

const createEngineThunk =
  (name) =>
  (...parameters) =>
  async (dispatch) =>
    dispatch((await loadEngine())[name](...parameters));

/** @type {(ring: object, action: 'stop' | 'snooze') => Function} Answers a sounding `Ring`. */
export const answerAlarm = createEngineThunk('answerAlarm');

/** @type {(response: {action: 'open' | 'done' | 'snooze' | 'stop', request: object}) => Function} */
export const answerNotification = createEngineThunk('answerNotification');

/** @type {() => Function} Plans the notifications now, and resolves when the notifier has them. */
export const reconcileNotifications = createEngineThunk('reconcileNotifications');

/**
 * Shows a notification at once, on the leading tab or the phone.
 * @type {(fields: {id: string, scheduleId: string, kind: string, title: string, body: string,
 *   link: object}) => Function}
 */
export const showNotification = createEngineThunk('showNotification');

/**
 * Passes the notifier's responses and the background task's runs to the store. It must be
 * dispatched while the entry file loads, since a phone can start the app for them without a screen.
 * @param {(() => Promise<Function>)[]} [thunkLoaders] Each loads a tool's background thunk.
 * @returns {Function} A thunk.
 */
export function registerNotificationHandlers(thunkLoaders = []) {
  return (dispatch, getState, { services }) => {
    services.notifier.setResponseHandler((response) => dispatch(answerNotification(response)));
    services.backgroundTask.setHandler(() =>
      dispatch(createEngineThunk('refreshInBackground')(thunkLoaders)),
    );
  };
}

/** @type {() => Function} Shows the system's prompt, which on the web needs a press. */
export const requestNotificationPermission =
  () =>
  async (dispatch, getState, { services }) => {
    dispatch(notificationsChanged({ permission: await services.notifier.requestPermission() }));
  };

/** @type {(changes: {alarms?: boolean, reminders?: boolean, events?: boolean}) => Function} */
export const changeNotificationSettings = (changes) => (dispatch, getState) =>
  dispatch(
    setDevicePreference(NOTIFICATION_SETTINGS_KEY, {
      ...selectNotificationSettings(getState()),
      ...changes,
    }),
  );

/** @type {(ids: string[]) => Function} Removes entries of `selectDueNotifications`. */
export const dismissDueNotifications = (ids) =>
  dueRequests.update((requests) => requests.filter(({ id }) => !ids.includes(id)));

/** @type {() => object} Marks `pendingLink` as opened. */
export const clearPendingLink = () => notificationsChanged({ pendingLink: null });

/**
 * Rings once after `NOTIFICATIONS.testRingDelayMs`, in the same way as an alarm.
 * @param {{label: string, sound: string}} alarm
 * @returns {Function} A thunk.
 */
export function startTestRing({ label, sound }) {
  return (dispatch, getState, { services }) => {
    const ringAt = ceilToSecond(services.clock.now() + NOTIFICATIONS.testRingDelayMs);
    const alarm = { ...alarmCollection.defaults, id: '$test', label, sound, ringAt, maxSnoozes: 0 };
    return dispatch(testAlarms.update(() => [alarm]));
  };
}

/**
 * Makes this device notify at a timer's end, replacing the timer with the same `id`.
 * @param {{id: string, fireAt: number, title: string, body: string, link: object}} timer
 * @returns {Function} A thunk.
 */
export function setTimerNotification(timer) {
  const item = { ...timer, fireAt: ceilToSecond(timer.fireAt) };
  return timers.update((items) => [...items.filter(({ id }) => id !== timer.id), item]);
}

/** @type {(id: string) => Function} */
export const clearTimerNotification = (id) =>
  timers.update((items) => items.filter((item) => item.id !== id));
