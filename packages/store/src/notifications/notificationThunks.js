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
 * @typedef {object} TimerNotification
 * @property {string} id
 * @property {number} fireAt
 * @property {string} title
 * @property {string} body
 * @property {object} link
 * @property {string} [ringSound] An id of `ALARM_SOUNDS`. Instead of one chime, the system then
 *   repeats that sound for `NOTIFICATIONS.ringDurationMs`, with a Stop button. Where
 *   `selectNotifiesInApp` holds, the tool plays it. A row appears only if the ring ends unanswered.
 */

/**
 * Makes this device notify at a timer's end, replacing the timer with the same `id`.
 * @param {TimerNotification} timer
 * @returns {Function} A thunk.
 */
export function setTimerNotification(timer) {
  const item = { ...timer, fireAt: ceilToSecond(timer.fireAt) };
  return timers.update((items) =>
    items.some(({ id }) => id === item.id)
      ? items.map((other) => (other.id === item.id ? item : other))
      : [...items, item],
  );
}

/** @type {(id: string) => Function} It also silences a timer that rings. */
export function clearTimerNotification(id) {
  return (dispatch, getState, { services }) => {
    const timer = timers.select(getState()).find((item) => item.id === id);
    // The phone adapter shows a request at once when it is less than a second ahead.
    const hasRung = timer?.ringSound && timer.fireAt < services.clock.now() + SECOND_MS;
    return Promise.all([
      dispatch(timers.update((items) => items.filter((item) => item !== timer))),
      hasRung && dispatch(createEngineThunk('silenceTimer')(id)),
    ]);
  };
}

/**
 * Makes one tool's timer notifications agree with its state. A timer that has already ended is added
 * only while it would still ring, and a stopped one stays stopped.
 * @param {string} idPrefix Starts the ids of all the tool's timers.
 * @param {TimerNotification[]} expectedTimers An `id` must change with its `fireAt`.
 * @returns {Function} A thunk.
 */
export function replaceTimerNotifications(idPrefix, expectedTimers) {
  return (dispatch, getState, { services }) => {
    const storedTimers = new Map(timers.select(getState()).map((timer) => [timer.id, timer]));
    const isObsolete = (id) =>
      id.startsWith(idPrefix) && !expectedTimers.some((timer) => timer.id === id);
    const isNeeded = ({ id, fireAt, ringSound }) =>
      storedTimers.has(id) ||
      fireAt + (ringSound ? NOTIFICATIONS.ringDurationMs : 0) > services.clock.now();
    const thunks = [
      ...[...storedTimers.keys()].filter(isObsolete).map(clearTimerNotification),
      ...expectedTimers
        .filter(isNeeded)
        .map((timer) => setTimerNotification({ ...storedTimers.get(timer.id), ...timer })),
    ];
    return Promise.all(thunks.map((thunk) => dispatch(thunk)));
  };
}
