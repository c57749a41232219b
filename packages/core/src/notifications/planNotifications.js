import { DAY_MS, MINUTE_MS } from '@daysheaf/config';
import { listRings } from '../alarms/alarmTimes.js';
import { createAlarmSchedule, planAlarms } from './planAlarms.js';
import {
  createFiringRequest,
  createRefillRequest,
  createRingRequest,
  listFollowUpRequests,
  listTimerFollowUpRequests,
} from './requests.js';
import { takeSoonest } from './takeSoonest.js';

/**
 * @typedef {object} PlannerInput
 * @property {object[]} alarms
 * @property {Record<string, import('../alarms/alarmTimes.js').AlarmAnswer>} alarmAnswers
 * @property {import('./requests.js').Schedule[]} schedules
 * @property {import('./requests.js').Firing[]} priorityFirings Snoozes and timers.
 * @property {number} [knownUntil] After this time, `schedules` can be incomplete.
 * @property {number} nowMs
 * @property {string} timeZone
 * @property {number} capacity How many pending requests the platform keeps.
 * @property {boolean} [isInPage] Whether requests fire only while the app runs. They then need no
 *   repeating triggers, follow-ups or request to open the app.
 */

// One for the refill request, and two for snoozes that are scheduled before the next plan.
const RESERVED_REQUEST_COUNT = 3;
// A ring after the first gets follow-ups only while this many requests are free.
const MIN_FREE_COUNT_FOR_FOLLOW_UPS = 30;
const MAX_FOLLOWED_RING_COUNT = 10;
// Timers' follow-ups leave this many requests to reminders and events.
const MIN_FREE_COUNT_AFTER_TIMERS = 10;

function createScheduledRequest(firing) {
  const { alarm } = firing.schedule;
  if (!alarm) return createFiringRequest(firing);
  return createRingRequest({ alarm, ringAt: firing.fireAt, snoozeCount: 0 });
}

function listSnoozedRings({ alarms, alarmAnswers, nowMs }) {
  return alarms.flatMap((alarm) => {
    const { snoozedUntil, snoozeCount } = alarmAnswers[alarm.id] ?? {};
    return snoozedUntil > nowMs ? [{ alarm, ringAt: snoozedUntil, snoozeCount }] : [];
  });
}

function planFollowUps(input, freeCount) {
  const { alarms, alarmAnswers, nowMs, timeZone, capacity } = input;
  const count = Math.min(Math.ceil(capacity / 32), MAX_FOLLOWED_RING_COUNT);
  const schedules = alarms.map((alarm) => createAlarmSchedule(alarm, timeZone));
  const rings = [
    ...listRings(alarms, alarmAnswers, input).filter(({ ringAt }) => ringAt <= nowMs),
    ...listSnoozedRings(input),
    ...takeSoonest(schedules, { nowMs, count }).firings.map(({ schedule, fireAt }) => ({
      alarm: schedule.alarm,
      ringAt: fireAt,
      snoozeCount: 0,
    })),
  ];
  const requests = [];
  for (const ring of rings.sort((left, right) => left.ringAt - right.ringAt).slice(0, count)) {
    if (requests.length > 0 && freeCount - requests.length < MIN_FREE_COUNT_FOR_FOLLOW_UPS) break;
    requests.push(...listFollowUpRequests(ring, nowMs));
  }
  return requests.slice(0, freeCount);
}

// When room is short, every timer gets its next follow-up before any gets a later one.
function planTimerFollowUps({ priorityFirings, nowMs }, freeCount) {
  return priorityFirings
    .flatMap((firing) =>
      listTimerFollowUpRequests(firing, nowMs).map((request, index) => ({ request, index })),
    )
    .sort(
      (left, right) =>
        left.index - right.index || left.request.trigger.fireAt - right.request.trigger.fireAt,
    )
    .slice(0, Math.max(freeCount - MIN_FREE_COUNT_AFTER_TIMERS, 0))
    .map(({ request }) => request);
}

// A day before the first omitted notification, but after the last one that precedes it. Both are
// times of day at which the user chose to be notified.
function findRefillTime(firings, firstOmittedAt, nowMs) {
  const lastAt = firings.findLast(({ fireAt }) => fireAt < firstOmittedAt)?.fireAt ?? 0;
  const fireAt = Math.max(firstOmittedAt - DAY_MS, lastAt + MINUTE_MS);
  return fireAt > nowMs && fireAt < firstOmittedAt ? fireAt : firstOmittedAt;
}

/**
 * Chooses the requests that fit a platform's limit, in this order: snoozes and timers, alarms,
 * follow-ups of the soonest rings, follow-ups of timers, and everything else by time.
 * @param {PlannerInput} input
 * @returns {import('./requests.js').NotificationRequest[]}
 */
export function planNotifications(input) {
  const { schedules, priorityFirings, knownUntil = Infinity, nowMs, timeZone, isInPage } = input;
  const alarms = input.alarms.filter(({ enabled }) => enabled);
  const alarmInput = { ...input, alarms };
  const maxCount = input.capacity - RESERVED_REQUEST_COUNT;
  const requests = [
    ...listSnoozedRings(alarmInput).map(createRingRequest),
    ...priorityFirings
      .filter(({ fireAt }) => fireAt > nowMs)
      .sort((left, right) => left.fireAt - right.fireAt)
      .map(createFiringRequest),
  ].slice(0, maxCount);
  const countFree = () => maxCount - requests.length;

  const alarmPlan = isInPage
    ? { requests: [], laterSchedules: alarms.map((alarm) => createAlarmSchedule(alarm, timeZone)) }
    : planAlarms(alarms, { ...input, freeCount: countFree() });
  requests.push(...alarmPlan.requests);
  if (!isInPage) {
    requests.push(...planFollowUps(alarmInput, countFree()));
    requests.push(...planTimerFollowUps(input, countFree()));
  }

  const allSchedules = alarmPlan.laterSchedules.concat(schedules);
  const { firings, firstOmittedAt } = takeSoonest(allSchedules, { nowMs, count: countFree() });
  requests.push(...firings.map(createScheduledRequest));

  const coveredUntil = Math.min(firstOmittedAt, knownUntil);
  if (isInPage || coveredUntil === Infinity) return requests;
  return [...requests, createRefillRequest(findRefillTime(firings, coveredUntil, nowMs))];
}
