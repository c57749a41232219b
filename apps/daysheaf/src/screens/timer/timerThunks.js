import {
  addRecents,
  editTimer,
  insertTimer,
  removeTimers,
  restartTimer,
  startTimer,
} from '@daysheaf/core/timer';
import { replaceTimerNotifications } from '@daysheaf/store';
import {
  getNotificationId,
  NOTIFICATION_ID_PREFIX,
  selectTimers,
  storedTimers,
} from './timerSelectors.js';
import { formatLength, getTimerTitle } from './timerTexts.js';

/** The id in `ALARM_SOUNDS` of the sound with which timers ring. */
export const TIMER_SOUND = 'beeps';

const createNotification = (timer) => ({
  id: getNotificationId(timer),
  fireAt: timer.endAt,
  title: `Time’s up: ${getTimerTitle(timer)}`,
  body: `Your ${formatLength(timer.durationMs)} timer has ended.`,
  link: { toolId: 'timer' },
  ringSound: TIMER_SOUND,
});

/**
 * Stores a change of the timers, and then their notifications. Both change in memory at once.
 * @param {(state: object, nowMs: number) => object} reduce Gives the new `TimerState`.
 * @returns {Function} A thunk.
 */
export function changeTimers(reduce) {
  return async (dispatch, getState, { services }) => {
    const formerState = { ...storedTimers.select(getState()), timers: selectTimers(getState()) };
    const state = reduce(formerState, services.clock.now());
    const notifications = state.timers
      .filter(({ endAt }) => endAt !== null)
      .map(createNotification);
    await Promise.all([
      dispatch(storedTimers.update(() => state)),
      dispatch(replaceTimerNotifications(NOTIFICATION_ID_PREFIX, notifications)),
    ]);
  };
}

/** @type {() => Function} Makes the stored timers and their notifications agree. */
export const reconcileTimers = () => changeTimers((state) => state);

/** @type {(setting: {name: string, durationMs: number}) => Function} */
export function createTimer(setting) {
  return (dispatch, getState, { services }) => {
    const id = services.idGenerator.createId();
    return dispatch(changeTimers((state, nowMs) => startTimer(state, { ...setting, id }, nowMs)));
  };
}

/** @type {(id: string, edit: (timer: object, nowMs: number) => object) => Function} */
export const updateTimer = (id, edit) =>
  changeTimers((state, nowMs) => editTimer(state, id, (timer) => edit(timer, nowMs)));

/** @type {(timer: object) => Function} It resolves to the thunk that restores the former run. */
export const replaceRun = (timer) => async (dispatch) => {
  await dispatch(updateTimer(timer.id, restartTimer));
  return updateTimer(timer.id, ({ name }) => ({ ...timer, name }));
};

/** @type {(ids: string[]) => Function} */
export const stopTimers = (ids) => changeTimers((state) => removeTimers(state, ids));

/** @type {(timer: object) => Function} It resolves to the thunk that restores the timer. */
export const deleteTimer = (timer) => async (dispatch, getState) => {
  const index = selectTimers(getState()).findIndex(({ id }) => id === timer.id);
  await dispatch(stopTimers([timer.id]));
  return changeTimers((state) => insertTimer(state, timer, index));
};

/** @type {() => Function} It resolves to the thunk that restores the recent timers. */
export const clearRecents = () => async (dispatch, getState) => {
  const { recents } = storedTimers.select(getState());
  await dispatch(changeTimers((state) => ({ ...state, recents: [] })));
  return changeTimers((state) => addRecents({ ...state, recents }, state.recents));
};
