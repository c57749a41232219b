import { MINUTE_MS, NOTIFICATIONS } from '@daysheaf/config';
import { combineStopFunctions, subscribeToState } from '../../background/subscriptions.js';
import { clockTicked, readClock, selectClock } from '../../clock/clockSlice.js';
import { selectProfile } from '../../records/recordSelectors.js';
import { selectSession } from '../../session/sessionSlice.js';
import { selectDeviceAlarms, selectNotificationStatus } from '../notificationSelectors.js';
import { SOURCES } from '../sources/index.js';
import { alarmAnswers, snoozes, testAlarms, timers } from '../storedValues.js';
import { reconcileNotifications } from './reconcileNotifications.js';

// Lets an edit paint first, and joins the pages of a pull.
const RECONCILE_DELAY_MS = 200;

const PLAN_SELECTORS = [
  selectSession,
  selectClock,
  selectDeviceAlarms,
  (state) => selectProfile(state).timeFormat,
  (state) => selectNotificationStatus(state).isLeader,
  (state) => selectNotificationStatus(state).permission,
  alarmAnswers.select,
  snoozes.select,
  timers.select,
  ...SOURCES.flatMap(({ selectors }) => selectors),
];

// Records fall due at the clock's ticks. These can fall due between two.
const listSubMinuteTimes = (state) => [
  ...Object.values(alarmAnswers.select(state)).map(({ snoozedUntil }) => snoozedUntil),
  ...testAlarms.select(state).map(({ ringAt }) => ringAt),
  ...[...snoozes.select(state), ...timers.select(state)].map(({ fireAt }) => fireAt),
  ...timers
    .select(state)
    .flatMap(({ fireAt, ringSound }) => (ringSound ? fireAt + NOTIFICATIONS.ringDurationMs : [])),
];

/**
 * Reconciles now, after each change of the plan's inputs, and when the app enters or leaves the
 * foreground. The clock is an input, so that includes a change of zone.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function watchNotifications() {
  return (dispatch, getState, { services }) => {
    const { appLifecycle, clock, logger, notifier } = services;
    let reconcileTimer = null;
    let tickTimer = null;
    let areTimersStopped = false;
    let { user } = selectSession(getState());
    const updateClock = () => dispatch(clockTicked(readClock(services)));

    function reconcile(options) {
      clearTimeout(reconcileTimer);
      reconcileTimer = null;
      dispatch(reconcileNotifications(options));
    }

    function handleChange() {
      if (areTimersStopped) reconcile();
      else reconcileTimer ??= setTimeout(reconcile, RECONCILE_DELAY_MS);
      const { nowMs } = selectClock(getState());
      const times = listSubMinuteTimes(getState()).filter((timeMs) => timeMs > nowMs);
      const delayMs = Math.min(...times) - clock.now();
      clearTimeout(tickTimer);
      if (delayMs < MINUTE_MS) tickTimer = setTimeout(updateClock, Math.max(delayMs, 0));
    }

    function dismissAfterSignOut() {
      const formerUser = user;
      ({ user } = selectSession(getState()));
      if (!formerUser || formerUser.uid === user?.uid) return;
      notifier.dismiss().catch((error) => logger.warn('notifications.dismissFailed', error));
    }

    return combineStopFunctions([
      dispatch(subscribeToState(PLAN_SELECTORS, handleChange)),
      dispatch(subscribeToState([selectSession], dismissAfterSignOut)),
      // A phone stops timers in the background, so a run cannot be left to its timer there.
      appLifecycle.subscribe((state) => {
        areTimersStopped = state !== 'active' && !notifier.isInPage;
        if (state === 'active' || reconcileTimer) reconcile({ rereadsDevice: state === 'active' });
      }),
      notifier.subscribeToDeliveries(updateClock),
      () => [reconcileTimer, tickTimer].forEach((timer) => clearTimeout(timer)),
    ]);
  };
}
