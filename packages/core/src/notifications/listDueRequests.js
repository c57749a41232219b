import { NOTIFICATIONS } from '@daysheaf/config';
import { findRing, getEditedUntil } from '../alarms/alarmTimes.js';
import { createFiringRequest, createRingRequest } from './requests.js';

function findLastBefore(findNext, afterMs, untilMs) {
  let lastAt = null;
  for (let time = findNext(afterMs); time !== null && time <= untilMs; time = findNext(time)) {
    lastAt = time;
  }
  return lastAt;
}

/**
 * Lists what fell due after `checkedAt`: the last occurrence of each schedule, snoozes, timers, and
 * the last ring of each alarm that ended unanswered. A timer that rings falls due when its ring ends.
 * @param {import('./planNotifications.js').PlannerInput} input
 * @param {number} checkedAt
 * @returns {import('./requests.js').NotificationRequest[]} Oldest first.
 */
export function listDueRequests(input, checkedAt) {
  const { alarms, alarmAnswers, schedules, priorityFirings, nowMs, timeZone } = input;
  const { missedLookbackMs, ringDurationMs } = NOTIFICATIONS;
  const fromMs = Math.max(checkedAt, nowMs - missedLookbackMs);

  const firings = priorityFirings.filter(({ schedule, fireAt }) => {
    const dueAt = schedule.ringSound ? fireAt + ringDurationMs : fireAt;
    return dueAt > fromMs && dueAt <= nowMs;
  });
  for (const schedule of schedules) {
    const afterMs = Math.max(fromMs, getEditedUntil(schedule, nowMs));
    const fireAt = findLastBefore(schedule.findNext, afterMs, nowMs);
    if (fireAt !== null) firings.push({ schedule, occurrenceAt: fireAt, fireAt });
  }

  const missedRings = alarms.flatMap((alarm) => {
    const findNext = (afterMs) =>
      findRing(alarm, alarmAnswers[alarm.id], { afterMs, nowMs, timeZone })?.ringAt ?? null;
    const ringAt = findLastBefore(findNext, fromMs - ringDurationMs, nowMs - ringDurationMs);
    return ringAt === null ? [] : [{ alarm, ringAt, snoozeCount: 0 }];
  });

  return [...firings.map(createFiringRequest), ...missedRings.map(createRingRequest)].sort(
    (left, right) => left.trigger.fireAt - right.trigger.fireAt,
  );
}
