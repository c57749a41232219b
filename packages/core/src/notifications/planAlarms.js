import { DAY_MS, NOTIFICATIONS } from '@daysheaf/config';
import { findAlarmTime } from '../alarms/alarmTimes.js';
import { formatEventTime } from '../calendar/eventTimes.js';
import { getZoneConverter } from '../calendar/zoneConverters.js';
import {
  getInstantMs,
  getLocalDate,
  getLocalTime,
  getWeekday,
  isRepeatedTime,
} from '../time/localDates.js';
import { createAlarmRequest, createRingRequest, getAlarmScheduleId } from './requests.js';
import { takeSoonest } from './takeSoonest.js';

// Android derives a weekly trigger's next date from that weekday of the current week.
const PAST_TRANSITION_DAY_COUNT = 8;
const HORIZON_DAY_COUNT = 366;
// Left to follow-ups and reminders when the alarms' own requests cannot all fit.
const SHARED_REQUEST_COUNT = 20;

/**
 * @param {object} alarm
 * @param {string} timeZone
 * @param {number} [fromMs] Rings up to this time are omitted.
 * @returns {{id: string, alarm: object, findNext: Function, horizonMs: number}} The alarm's rings.
 */
export function createAlarmSchedule(alarm, timeZone, fromMs = 0) {
  const findNext = (afterMs) =>
    findAlarmTime(alarm, Math.max(afterMs, fromMs), timeZone)?.instantMs ?? null;
  return { id: getAlarmScheduleId(alarm), alarm, findNext, horizonMs: HORIZON_DAY_COUNT * DAY_MS };
}

// A platform with more room looks further ahead: 8 weeks for 64 requests, a year for 420.
function listTransitionDates({ nowMs, timeZone, capacity }) {
  const { getOffsetMs } = getZoneConverter({ timeZone });
  const dayCount = Math.min(Math.floor(capacity / 8) * 7, HORIZON_DAY_COUNT);
  const todayIndex = Math.floor(nowMs / DAY_MS);
  const dates = [];
  for (let offset = -PAST_TRANSITION_DAY_COUNT; offset <= dayCount; offset += 1) {
    const dayMs = (todayIndex + offset) * DAY_MS;
    if (getOffsetMs(dayMs - DAY_MS) !== getOffsetMs(dayMs + 2 * DAY_MS)) {
      dates.push(formatEventTime(dayMs, true));
    }
  }
  return dates;
}

// The dates on which a repeating trigger would be wrong: exceptions, and times that daylight saving
// skips or repeats. Today's exception counts all day, since its original time can still be ahead.
function listIrregularDates({ time, exceptions }, { nowMs, timeZone, transitionDates }) {
  const today = getLocalDate(nowMs, timeZone);
  const isIrregular = (date) => {
    const instantMs = getInstantMs(date, time, timeZone);
    return getLocalTime(instantMs, timeZone) !== time || isRepeatedTime(instantMs, timeZone);
  };
  const exceptionDates = exceptions.map(({ id }) => id).filter((date) => date >= today);
  return [...exceptionDates, ...transitionDates.filter(isIrregular)].sort();
}

function createRepeatingRequest(alarm, weekday, timeZone) {
  const [hour, minute] = alarm.time.split(':').map(Number);
  const days = weekday ? { type: 'weekly', weekday } : { type: 'daily' };
  const options = { key: weekday ?? 'daily', trigger: { ...days, hour, minute, timeZone } };
  return createAlarmRequest({ alarm, snoozeCount: 0 }, options);
}

function listRingRequests({ alarm, findNext }, afterMs, untilMs) {
  const requests = [];
  for (let ringAt = findNext(afterMs); ringAt && ringAt <= untilMs; ringAt = findNext(ringAt)) {
    requests.push(createRingRequest({ alarm, ringAt, snoozeCount: 0 }));
  }
  return requests;
}

function planAlarm(alarm, options) {
  const { nowMs, timeZone } = options;
  const weekdays = [...new Set(alarm.weekdays)];
  if (weekdays.length === 0) {
    const requests = listRingRequests(createAlarmSchedule(alarm, timeZone), nowMs, Infinity);
    return requests.length > 0 ? [{ requests, datedAlarm: alarm }] : [];
  }
  const irregularDates = listIrregularDates(alarm, options);
  if (weekdays.length === 7 && irregularDates.length === 0) {
    return [{ requests: [createRepeatingRequest(alarm, null, timeZone)] }];
  }
  return weekdays.map((weekday) => {
    const lastDate = irregularDates.findLast((date) => getWeekday(date) === weekday);
    if (!lastDate) return { requests: [createRepeatingRequest(alarm, weekday, timeZone)] };
    const weekdayAlarm = { ...alarm, weekdays: [weekday] };
    const lastMs = Math.min(Date.parse(lastDate), nowMs + HORIZON_DAY_COUNT * DAY_MS);
    const untilMs = Math.max(lastMs, nowMs) + NOTIFICATIONS.exceptionCoverageMs + 2 * DAY_MS;
    return {
      requests: listRingRequests(createAlarmSchedule(weekdayAlarm, timeZone), nowMs, untilMs),
      laterSchedule: createAlarmSchedule(weekdayAlarm, timeZone, untilMs),
      datedAlarm: weekdayAlarm,
    };
  });
}

function planSoonestRings(alarms, count, { nowMs, timeZone }) {
  const schedules = alarms.map((alarm) => createAlarmSchedule(alarm, timeZone));
  const { firings } = takeSoonest(schedules, { nowMs, count });
  const lastRingTimes = new Map(firings.map(({ schedule, fireAt }) => [schedule.alarm, fireAt]));
  return {
    requests: firings.map(({ schedule: { alarm }, fireAt }) =>
      createRingRequest({ alarm, ringAt: fireAt, snoozeCount: 0 }),
    ),
    laterSchedules: alarms.map((alarm) =>
      createAlarmSchedule(alarm, timeZone, lastRingTimes.get(alarm)),
    ),
  };
}

/**
 * Plans enabled alarms for a phone, with repeating triggers wherever those are exact. If that needs
 * more than `freeCount` requests, only the soonest date triggers remain. If not even one request
 * per weekday fits, every ring gets a date trigger instead, soonest first.
 * @param {object[]} alarms
 * @param {{nowMs: number, timeZone: string, capacity: number, freeCount: number}} options
 * @returns {{requests: object[], laterSchedules: object[]}} `laterSchedules` have the rings that
 *   `requests` do not cover.
 */
export function planAlarms(alarms, options) {
  const transitionDates = alarms.length > 0 ? listTransitionDates(options) : [];
  const plans = alarms.flatMap((alarm) => planAlarm(alarm, { ...options, transitionDates }));
  const requests = plans.flatMap((plan) => plan.requests);
  const { freeCount } = options;
  if (requests.length <= freeCount) {
    return { requests, laterSchedules: plans.flatMap(({ laterSchedule }) => laterSchedule ?? []) };
  }
  if (plans.length > freeCount) {
    return planSoonestRings(alarms, Math.max(freeCount - SHARED_REQUEST_COUNT, 0), options);
  }
  const repeatingRequests = requests.filter(({ trigger }) => trigger.type !== 'date');
  const datedAlarms = plans.flatMap(({ datedAlarm }) => datedAlarm ?? []);
  const datedPlan = planSoonestRings(datedAlarms, freeCount - repeatingRequests.length, options);
  return { ...datedPlan, requests: [...repeatingRequests, ...datedPlan.requests] };
}
