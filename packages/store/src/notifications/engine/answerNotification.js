import { MINUTE_MS, NOTIFICATIONS } from '@daysheaf/config';
import { canSnooze } from '@daysheaf/core';
import { createRingRequest, getAlarmScheduleId } from '@daysheaf/core/notifications';
import { clockTicked, readClock } from '../../clock/clockSlice.js';
import { selectSession } from '../../session/sessionSlice.js';
import { notificationsChanged } from '../notificationsSlice.js';
import { ceilToSecond } from '../notificationThunks.js';
import { SOURCES } from '../sources/index.js';
import { alarmAnswers, dueRequests, snoozes, timers } from '../storedValues.js';
import { getTimerScheduleId, readPlannerInput } from './readPlannerInput.js';
import { prepareSources, reconcileNotifications } from './reconcileNotifications.js';
import { Reconciler } from './Reconciler.js';
import { syncInBackground } from './refreshInBackground.js';

const removeSchedule = (items, id) => items.filter(({ scheduleId }) => scheduleId !== id);

// Resolves to whether a user is signed in. A phone can deliver a response while the session loads.
function waitForSession() {
  return async (dispatch, getState, { runtime }) => {
    await runtime.sessionMutex.waitForUnlock();
    return selectSession(getState()).status === 'signedIn';
  };
}

// A failed write keeps its value in memory, so the answer still holds while the app runs.
function storeAnswer(scheduleId, updateThunks) {
  return async (dispatch, getState, { services }) => {
    const logFailure = (error) => services.logger.warn('notifications.answerFailed', error);
    const dismissal = services.notifier.dismiss(scheduleId).catch(logFailure);
    if (await dispatch(waitForSession())) {
      dispatch(clockTicked(readClock(services)));
      const thunks = [
        ...updateThunks,
        dueRequests.update((all) => removeSchedule(all, scheduleId)),
      ];
      await Promise.all(thunks.map((thunk) => dispatch(thunk).catch(logFailure)));
    }
    await dismissal;
  };
}

/**
 * Stops or snoozes a ring. The follow-ups are cancelled and the snooze is scheduled from `ring`
 * alone, before the session and the records have loaded.
 * @param {{alarm: object, snoozeCount: number}} ring
 * @param {'stop' | 'snooze'} action A snooze past the alarm's maximum stops it.
 * @returns {Function} A thunk.
 */
export function answerAlarm(ring, action) {
  return async (dispatch, getState, context) => {
    const { alarm } = ring;
    const answeredAt = context.services.clock.now();
    const isSnoozed = action === 'snooze' && canSnooze(ring);
    const snoozedUntil = isSnoozed ? ceilToSecond(answeredAt + alarm.snoozeMin * MINUTE_MS) : null;
    const snoozeCount = isSnoozed ? ring.snoozeCount + 1 : 0;
    const scheduleId = getAlarmScheduleId(alarm);
    const answer = { answeredAt, snoozedUntil, snoozeCount };
    const storing = dispatch(
      storeAnswer(scheduleId, [alarmAnswers.update((all) => ({ ...all, [alarm.id]: answer }))]),
    );

    const reconciler = Reconciler.get(context);
    const isOfThisRing = (request) =>
      request.scheduleId === scheduleId &&
      (request.data.snoozeCount > 0 || request.data.followedRingAt <= answeredAt);
    await reconciler.mutex.runExclusive(async () => {
      await reconciler.change({
        cancelled: (await reconciler.listRequests()).filter(isOfThisRing),
        scheduled: isSnoozed
          ? [createRingRequest({ alarm, ringAt: snoozedUntil, snoozeCount })]
          : [],
      });
      await storing;
    });
    await dispatch(reconcileNotifications());
  };
}

function stopTimerRing(scheduleId) {
  return async (dispatch) => {
    const markStopped = (timer) =>
      getTimerScheduleId(timer.id) === scheduleId ? { ...timer, isStopped: true } : timer;
    await dispatch(storeAnswer(scheduleId, [timers.update((items) => items.map(markStopped))]));
    await dispatch(reconcileNotifications());
    // A follow-up can be delivered until the plan has cancelled it.
    await dispatch(storeAnswer(scheduleId, []));
  };
}

/** @type {(timerId: string) => Function} Ends a ringing timer's sound, follow-ups and row. */
export const silenceTimer = (timerId) => stopTimerRing(getTimerScheduleId(timerId));

// A notification can outlive its occurrence, and must then not complete a later one.
function completeOccurrence({ scheduleId, data: { occurrenceAt } }) {
  return async (dispatch, getState, { services }) => {
    if (!(await dispatch(waitForSession()))) return;
    await dispatch(prepareSources());
    if (!readPlannerInput(getState(), services).isOpen(scheduleId, occurrenceAt)) return;
    const [sourceId, id] = scheduleId.split('/');
    await dispatch(SOURCES.find((source) => source.id === sourceId).complete(id, occurrenceAt));
  };
}

/**
 * Carries out what the user chose on a notification. It needs no mounted screen.
 * @param {{action: 'open' | 'done' | 'snooze' | 'stop', request: object}} response
 * @returns {Function} A thunk that resolves when a phone may end the process.
 */
export function answerNotification({ action, request }) {
  return async (dispatch, getState, { services }) => {
    const { kind, category, scheduleId, link, data } = request;
    const isRingingTimer = category === 'ringingTimer';
    if (action === 'open') {
      // Opening a sounding alarm or timer leads to its Stop button, and does not answer it.
      await dispatch(
        kind === 'alarm' || isRingingTimer ? waitForSession() : storeAnswer(scheduleId, []),
      );
      dispatch(notificationsChanged({ pendingLink: link }));
      return;
    }
    if (kind === 'alarm') return dispatch(answerAlarm(data, action));
    if (isRingingTimer) return dispatch(stopTimerRing(scheduleId));

    const fireAt = ceilToSecond(services.clock.now() + NOTIFICATIONS.reminderSnoozeMs);
    const newSnoozes =
      action === 'snooze' ? [{ scheduleId, occurrenceAt: data.occurrenceAt, fireAt }] : [];
    if (action === 'done') await dispatch(completeOccurrence(request));
    await dispatch(
      storeAnswer(scheduleId, [
        snoozes.update((items) => [...removeSchedule(items, scheduleId), ...newSnoozes]),
      ]),
    );
    await dispatch(reconcileNotifications());
    if (action !== 'done' || services.notifier.isInPage) return;
    await dispatch(syncInBackground(() => dispatch(reconcileNotifications())));
  };
}
