import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@daysheaf/config';
import { createRequest, planNotifications } from '@daysheaf/core/notifications';
import { selectIsFullyLoaded } from '../../records/recordSelectors.js';
import { selectSession } from '../../session/sessionSlice.js';
import { selectNotificationStatus } from '../notificationSelectors.js';
import { notificationsChanged } from '../notificationsSlice.js';
import { acknowledgeRecords } from './acknowledgeRecords.js';
import { collectDueRequests } from './collectDueRequests.js';
import { listEnabledSources, readPlannerInput } from './readPlannerInput.js';
import { Reconciler } from './Reconciler.js';
import { removeExpiredValues } from './removeExpiredValues.js';

// Android can deliver a request this late, and cancelling it meanwhile would lose it.
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

function isUnansweredSince({ id }, timeMs, { alarms, alarmAnswers }) {
  const isAnswered = alarmAnswers[id]?.answeredAt >= timeMs;
  return !isAnswered && alarms.some((alarm) => alarm.enabled && alarm.id === id);
}

function mayBeInDelivery({ kind, scheduleId, trigger, data }, input) {
  const ageMs = input.nowMs - trigger?.fireAt;
  if (!(ageMs >= 0 && ageMs < MAX_DELIVERY_DELAY_MS)) return false;
  if (kind !== 'alarm') return input.isOpen(scheduleId, data.occurrenceAt);
  return isUnansweredSince(data.alarm, trigger.fireAt, input);
}

// If storage refused the answer, the pending request is the only record of a snooze.
function isUnstoredSnooze({ trigger, data: { alarm, snoozeCount, followedRingAt } }, input) {
  if (!snoozeCount || followedRingAt || trigger.fireAt <= input.nowMs) return false;
  return isUnansweredSince(alarm, trigger.fireAt - alarm.snoozeMin * MINUTE_MS - SECOND_MS, input);
}

// A phone has one instance, which also notifies when no sync runs.
const isNotifying = (state, { notifier }) =>
  selectSession(state).status === 'signedIn' &&
  (!notifier.isInPage || selectNotificationStatus(state).isLeader);

/**
 * Loads what `readPlannerInput` needs. It reads only the device.
 * @returns {Function} A thunk.
 */
export function prepareSources() {
  return async (dispatch, getState, { runtime }) => {
    if (!selectIsFullyLoaded(getState())) await runtime.replica.loadAll();
    const sources = listEnabledSources(getState()).filter(({ prepare }) => prepare);
    await Promise.all(sources.map(({ prepare }) => dispatch(prepare())));
  };
}

function applyCurrentPlan(reconciler) {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const input = readPlannerInput(state, services);
    const requests = planNotifications(input);
    const isApplied = await reconciler.applyPlan(
      requests,
      (request) => mayBeInDelivery(request, input) || isUnstoredSnooze(request, input),
    );
    if (selectSession(getState()).user !== selectSession(state).user) return;
    dispatch(
      notificationsChanged({ hasRequests: requests.length > 0, hasSchedulingFailed: !isApplied }),
    );
    await dispatch(collectDueRequests(input));
    await dispatch(removeExpiredValues(input));
    if (isApplied) await dispatch(acknowledgeRecords(state));
  };
}

/**
 * Plans the notifications and applies the difference. Signed out, or in a tab that does not lead,
 * it cancels them all.
 * @param {{rereadsDevice?: boolean}} [options] `rereadsDevice` reads the permission and the pending
 *   requests again, which can change while the app is in the background.
 * @returns {Function} A thunk. It logs a failure instead of rejecting.
 */
export function reconcileNotifications({ rereadsDevice = false } = {}) {
  return async (dispatch, getState, context) => {
    const { services, runtime } = context;
    const reconciler = Reconciler.get(context);
    try {
      await runtime.sessionMutex.waitForUnlock();
      if (rereadsDevice || selectNotificationStatus(getState()).permission === null) {
        dispatch(notificationsChanged({ permission: await services.notifier.permissionState() }));
      }
      const preparedReplica = isNotifying(getState(), services) ? runtime.replica : null;
      if (preparedReplica) await dispatch(prepareSources());

      await reconciler.mutex.runExclusive(async () => {
        // Without the user's records, the pending requests are the best plan that there is.
        if (['restoring', 'failed'].includes(selectSession(getState()).status)) return;
        // A system can ignore the requests of an app without permission.
        const { permission } = selectNotificationStatus(getState());
        if (rereadsDevice || permission !== reconciler.permission) reconciler.forgetRequests();
        reconciler.permission = permission;
        if (!isNotifying(getState(), services)) await reconciler.applyPlan([], () => false);
        else if (preparedReplica === runtime.replica) await dispatch(applyCurrentPlan(reconciler));
      });
    } catch (error) {
      services.logger.warn('notifications.reconcileFailed', error);
    }
  };
}

/**
 * @param {object} fields See `createRequest`.
 * @returns {Function} A thunk that shows the notification at once, if this instance notifies.
 */
export function showNotification(fields) {
  return async (dispatch, getState, { services }) => {
    if (isNotifying(getState(), services)) await services.notifier.schedule(createRequest(fields));
  };
}
