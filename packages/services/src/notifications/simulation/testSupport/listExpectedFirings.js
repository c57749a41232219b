// What a phone must show between two runs of the app. It never reads the plan: what may be omitted
// follows from the records and the platform's limit.
import {
  DAY_MS,
  getDate,
  getWeekday,
  isSkippedOrRepeated,
  listAlarmTimes,
  listReminderTimes,
  listTransitionDates,
  MINUTE_MS,
} from './occurrences.js';

// `requestCount` is the limit without the reserve for snoozes, the refill and other libraries.
const BUDGETS = {
  ios: { requestCount: 61, followUpCount: 18, transitionLookaheadMs: 58 * DAY_MS },
  android: { requestCount: 477, followUpCount: 90, transitionLookaheadMs: 368 * DAY_MS },
};
const WEEK_MS = 7 * DAY_MS;
const RING_DURATION_MS = 5 * MINUTE_MS;
const FOLLOW_UP_DELAYS = Array.from({ length: 9 }, (unused, index) => (index + 1) * 30_000);
// The requests that alarms leave to others when not even their weekly triggers fit.
const SHARED_REQUEST_COUNT = 20;

/**
 * @typedef {object} ExpectedFiring
 * @property {'ring' | 'snooze' | 'followUp' | 'reminder'} type
 * @property {number} at
 * @property {object} record
 * @property {boolean} isRequired False only for a follow-up, or for what the limit can exclude.
 * @property {number} [snoozeCount] Of an alarm.
 * @property {number} [occurrenceAt] Of a reminder.
 */

const countUntil = (firings, timeMs) => firings.filter(({ at }) => at <= timeMs).length;

// One series per one-off alarm and per weekday. One with `coveredUntil` needs date triggers, and
// `requestCount` is an upper bound.
function listSeries(alarm, { fromMs, zone, platform }) {
  if (alarm.weekdays.length === 0) {
    return alarm.ringAt > fromMs ? [{ alarm, requestCount: 1, coveredUntil: Infinity }] : [];
  }
  const today = getDate(fromMs, zone);
  const exceptionDates = alarm.exceptions.map(({ id }) => id).filter((date) => date >= today);
  const transitionDates = listTransitionDates(zone)
    .filter((date) => Date.parse(date) > fromMs - 10 * DAY_MS)
    .filter((date) => Date.parse(date) < fromMs + BUDGETS[platform].transitionLookaheadMs)
    .filter((date) => isSkippedOrRepeated(date, alarm.time, zone));
  const irregularDates = [...exceptionDates, ...transitionDates];
  if (alarm.weekdays.length === 7 && irregularDates.length === 0) {
    return [{ alarm, requestCount: 1 }];
  }
  return alarm.weekdays.map((weekday) => {
    const dates = irregularDates.filter((date) => getWeekday(date) === weekday);
    if (dates.length === 0) return { alarm, weekday, requestCount: 1 };
    const lastMs = Math.max(fromMs, ...dates.map(Date.parse));
    const exceptionTimes = dates.filter((date) => exceptionDates.includes(date)).map(Date.parse);
    return {
      alarm,
      weekday,
      requestCount: Math.ceil((lastMs + 30 * DAY_MS - fromMs) / WEEK_MS),
      coveredUntil: Math.max(fromMs, ...exceptionTimes) + 4 * WEEK_MS,
    };
  });
}

const isOfSeries = ({ alarm, weekday }, { record, date }) =>
  alarm.id === record.id && (!weekday || weekday === getWeekday(date));

const listRings = (alarms, range, zone) =>
  alarms.flatMap((record) =>
    listAlarmTimes(record, range, zone).map((time) => ({
      ...time,
      type: 'ring',
      record,
      snoozeCount: 0,
    })),
  );

function markRequiredRings(rings, allSeries, freeCount) {
  const getCoverage = (ring) => allSeries.find((series) => isOfSeries(series, ring)).coveredUntil;
  const datedRings = rings.filter(getCoverage);
  const demand = allSeries.reduce((sum, { requestCount }) => sum + requestCount, 0);
  const spareCount = freeCount - allSeries.length;
  for (const ring of rings) {
    const coveredUntil = getCoverage(ring);
    if (demand <= freeCount) ring.isRequired = !coveredUntil || ring.at <= coveredUntil;
    else if (spareCount < 0) {
      ring.isRequired = countUntil(rings, ring.at) <= freeCount - SHARED_REQUEST_COUNT;
    } else {
      const isAmongSoonest = countUntil(datedRings, ring.at) <= spareCount;
      ring.isRequired = !coveredUntil || (ring.at <= coveredUntil && isAmongSoonest);
    }
  }
  return freeCount - demand;
}

// Any unanswered ring may have follow-ups. The soonest must, if they fit and no other ring ties.
function listFollowUps(rings, { fromMs, answerTimes }, freeCount) {
  const openRings = rings.filter(({ record, at }) => !(answerTimes[record.id] >= at));
  return openRings.flatMap((ring) => {
    const isSoonest = ring.at > fromMs && countUntil(openRings, ring.at) === 1;
    const isRequired = isSoonest && freeCount >= FOLLOW_UP_DELAYS.length;
    return FOLLOW_UP_DELAYS.map((delayMs) => ({
      ...ring,
      type: 'followUp',
      at: ring.at + delayMs,
      isRequired,
    }));
  });
}

// Date triggers keep their instants. A repeating one follows the new zone: on iOS at once, and on
// Android after one more ring at the former zone's instant.
function applyZoneChange(rings, { zoneChange, platform, toMs }) {
  const { at: changedAt, zone, repeatingSeries } = zoneChange;
  return repeatingSeries.reduce((currentRings, series) => {
    const staleRings = rings.filter((ring) => ring.at > changedAt && isOfSeries(series, ring));
    const keptRings = platform === 'android' ? staleRings.slice(0, 1) : [];
    const fromMs = platform === 'android' ? (keptRings[0]?.at ?? toMs) : changedAt;
    const newRings = listRings([{ ...series.alarm, exceptions: [] }], { fromMs, toMs }, zone)
      .filter((ring) => isOfSeries(series, ring))
      .map((ring) => ({ ...ring, isRequired: true }));
    return [
      ...currentRings.filter((ring) => !staleRings.includes(ring)),
      ...keptRings,
      ...newRings,
    ];
  }, rings);
}

/**
 * @param {object} period From one run of the app to the next.
 * @param {string} period.platform
 * @param {number} period.fromMs
 * @param {number} period.toMs
 * @param {string} period.zone The zone at `fromMs`.
 * @param {object[]} period.alarms The enabled alarms that the phone knows.
 * @param {object[]} period.reminders The active reminders that the phone knows.
 * @param {object[]} period.snoozes `{record, at}`, with `snoozeCount` or `occurrenceAt`.
 * @param {Record<string, number>} period.answerTimes By alarm id.
 * @param {{fromMs: number, toMs: number}} [period.outage] The phone could show nothing.
 * @param {{at: number, zone: string, repeatingSeries: object[]}} [period.zoneChange]
 * @returns {ExpectedFiring[]} Soonest first.
 */
export function listExpectedFirings(period) {
  const { platform, fromMs, toMs, zone, alarms, outage, zoneChange } = period;
  const { requestCount, followUpCount } = BUDGETS[platform];
  const snoozes = period.snoozes.map((snooze) => ({ ...snooze, type: 'snooze', isRequired: true }));
  const pendingSnoozeCount = snoozes.filter(({ at }) => at > fromMs).length;

  const recentRings = listRings(alarms, { fromMs: fromMs - RING_DURATION_MS, toMs }, zone);
  const rings = recentRings.filter(({ at }) => at > fromMs);
  const allSeries = alarms.flatMap((alarm) => listSeries(alarm, period));
  const freeCount = markRequiredRings(rings, allSeries, requestCount - pendingSnoozeCount);
  const snoozedRings = snoozes.filter(
    ({ snoozeCount, at }) => snoozeCount && at > fromMs - RING_DURATION_MS,
  );
  const followUps = listFollowUps([...recentRings, ...snoozedRings], period, freeCount);

  const reminders = period.reminders.flatMap((record) =>
    listReminderTimes(record, period, zone).map((at) => ({
      type: 'reminder',
      record,
      at,
      occurrenceAt: at,
    })),
  );
  const competitors = [...reminders, ...rings.filter(({ isRequired }) => !isRequired)];
  for (const firing of competitors) {
    firing.isRequired = countUntil(competitors, firing.at) <= freeCount - followUpCount;
  }

  const shownRings = zoneChange ? applyZoneChange(rings, period) : rings;
  return [...shownRings, ...snoozes, ...reminders, ...followUps]
    .filter(({ at }) => at > fromMs && at <= toMs && !(at > outage?.fromMs && at <= outage.toMs))
    .sort((left, right) => left.at - right.at);
}
