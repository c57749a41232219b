import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import { alarmCollection } from '../alarms/alarmCollection.js';
import { planNotifications } from './planNotifications.js';

// A Monday.
const NOW_MS = Date.parse('2027-02-01T05:00Z');
const RING_MS = NOW_MS + 2 * HOUR_MS;
const WORKDAYS = [1, 2, 3, 4, 5];

const createAlarm = (id, fields) => ({
  ...alarmCollection.defaults,
  id,
  time: '07:00',
  weekdays: WORKDAYS,
  ...fields,
});

const createAlarms = (count) =>
  Array.from({ length: count }, (unused, index) => createAlarm(`alarm-${index}`));

const createIntervalSchedule = (id, intervalMs) => ({
  id,
  kind: 'reminder',
  findNext: (afterMs) => (Math.floor(afterMs / intervalMs) + 1) * intervalMs,
  describe: () => ({ title: id, body: '', link: { toolId: 'reminders' } }),
});

const FREQUENT_SCHEDULES = [createIntervalSchedule('reminders/frequent', MINUTE_MS)];

const createPlan = (input) =>
  planNotifications({
    alarms: [],
    alarmAnswers: {},
    schedules: [],
    priorityFirings: [],
    nowMs: NOW_MS,
    timeZone: 'UTC',
    capacity: 64,
    ...input,
  });

const listByType = (plan, type) => plan.filter(({ trigger }) => trigger.type === type);
const listTimes = (requests) => requests.map(({ trigger }) => trigger.fireAt);
const listFollowUps = (plan) => plan.filter(({ data }) => data.followedRingAt);
const listDatedRings = (plan) =>
  listByType(plan, 'date').filter(({ kind, data }) => kind === 'alarm' && !data.followedRingAt);

describe('the limit', () => {
  test('goes to snoozes and alarms before any number of sooner reminders', () => {
    const snoozedUntil = NOW_MS + 3 * HOUR_MS;
    const plan = createPlan({
      alarms: [...createAlarms(5), createAlarm('once', { weekdays: [], ringAt: RING_MS + DAY_MS })],
      alarmAnswers: { 'alarm-0': { answeredAt: NOW_MS, snoozedUntil, snoozeCount: 1 } },
      schedules: FREQUENT_SCHEDULES,
      priorityFirings: [
        { schedule: FREQUENT_SCHEDULES[0], occurrenceAt: NOW_MS, fireAt: snoozedUntil },
      ],
    });

    expect(plan).toHaveLength(62);
    expect(listByType(plan, 'weekly')).toHaveLength(25);
    expect(listTimes(listDatedRings(plan))).toEqual([snoozedUntil, RING_MS + DAY_MS]);
    expect(listTimes(plan.filter(({ kind }) => kind === 'reminder'))).toContain(snoozedUntil);
    expect(plan.at(-1).kind).toBe('refill');
  });

  test('keeps the repeating triggers when the dates of a skipped weekday do not all fit', () => {
    const alarms = createAlarms(12);
    alarms[0].exceptions = [{ id: '2027-02-02', time: null }];
    const plan = createPlan({ alarms, schedules: [] });

    expect(listByType(plan, 'weekly')).toHaveLength(59);
    expect(listTimes(listDatedRings(plan))).toEqual([8, 15].map((day) => RING_MS + day * DAY_MS));
    expect(plan.at(-1)).toMatchObject({
      kind: 'refill',
      trigger: { fireAt: RING_MS + 21 * DAY_MS },
    });
  });

  test('goes to the soonest rings when not even the repeating triggers fit', () => {
    const plan = createPlan({ alarms: createAlarms(13) });

    expect(plan).toHaveLength(62);
    expect(listTimes(listDatedRings(plan)).filter((at) => at < RING_MS + 3 * DAY_MS)).toHaveLength(
      39,
    );
    expect(plan.at(-1).kind).toBe('refill');
  });
});

test('a skipped weekday has four weeks of dates, however many reminders compete', () => {
  const alarms = [createAlarm('wake', { exceptions: [{ id: '2027-02-02', time: null }] })];
  const plan = createPlan({ alarms, schedules: FREQUENT_SCHEDULES });

  expect(listByType(plan, 'weekly').map(({ trigger }) => trigger.weekday)).toEqual([1, 3, 4, 5]);
  expect(listTimes(listDatedRings(plan))).toEqual(
    [8, 15, 22, 29].map((day) => RING_MS + day * DAY_MS),
  );
});

test('a ring that was moved earlier does not return to its time on that day', () => {
  const alarms = [createAlarm('wake', { exceptions: [{ id: '2027-02-01', time: '04:00' }] })];
  const plan = createPlan({ alarms });

  expect(listByType(plan, 'weekly').map(({ trigger }) => trigger.weekday)).toEqual([2, 3, 4, 5]);
  expect(listTimes(listDatedRings(plan))[0]).toBe(RING_MS + 7 * DAY_MS);
  expect(listByType(createPlan({ alarms, nowMs: NOW_MS + DAY_MS }), 'weekly')).toHaveLength(5);
});

test('a sounding ring keeps its remaining follow-ups until it is answered', () => {
  const input = { alarms: createAlarms(1), nowMs: RING_MS + 4 * MINUTE_MS };
  const answer = { answeredAt: input.nowMs, snoozedUntil: null, snoozeCount: 0 };
  const findFirstTime = (plan) => listTimes(listFollowUps(plan))[0];

  expect(findFirstTime(createPlan(input))).toBe(RING_MS + 4.5 * MINUTE_MS);
  expect(findFirstTime(createPlan({ ...input, alarmAnswers: { 'alarm-0': answer } }))).toBe(
    RING_MS + DAY_MS + 30_000,
  );
});

test('the plan does not depend on the order of its records', () => {
  const alarms = createAlarms(4);
  const schedules = ['a', 'b', 'c'].map((id) => createIntervalSchedule(id, HOUR_MS));
  const listIds = (input) => new Set(createPlan(input).map(({ id }) => id));

  expect(listIds({ alarms: alarms.toReversed(), schedules: schedules.toReversed() })).toEqual(
    listIds({ alarms, schedules }),
  );
});

test('a page gets only dates, without follow-ups or a request to open the app', () => {
  const plan = createPlan({ alarms: createAlarms(1), isInPage: true });

  expect(plan).toHaveLength(61);
  expect(listDatedRings(plan)).toEqual(plan);
});
