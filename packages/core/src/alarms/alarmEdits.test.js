import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import { alarmCollection } from './alarmCollection.js';
import {
  createSkipChanges,
  getAlarmTime,
  listUpcomingExceptions,
  planAlarmSave,
  shiftTimeOfDay,
} from './alarmEdits.js';
import { findAlarmTime } from './alarmTimes.js';
import { formatRingDelay } from './formatRingDelay.js';

const timeZone = 'America/New_York';
const createClock = (isoTime) => ({ nowMs: Date.parse(isoTime), timeZone });
// A Tuesday.
const clock = createClock('2026-10-20T10:05-04:00');
const createAlarm = (fields) => ({ ...alarmCollection.defaults, time: '07:00', ...fields });
const createWeekdayAlarm = (exceptions) => createAlarm({ weekdays: [1, 2, 3, 4, 5], exceptions });

const PAST_SKIP = { id: '2026-10-19', time: null };
const SKIP = { id: '2026-10-21', time: null };
const MOVE = { id: '2026-10-22', time: '06:15' };

test.each([
  [1, '1 min'],
  [MINUTE_MS + 1, '2 min'],
  [HOUR_MS - 1, '1 h'],
  [7 * HOUR_MS + 19.5 * MINUTE_MS, '7 h 20 min'],
  [DAY_MS - MINUTE_MS, '23 h 59 min'],
  [DAY_MS - 1, '1 day'],
  [DAY_MS + 1, '1 day 1 h'],
  [3 * DAY_MS - 30 * MINUTE_MS, '3 days'],
])('formatRingDelay rounds %i ms up to %s', (delayMs, expected) => {
  expect(formatRingDelay(delayMs)).toBe(expected);
});

test.each([
  ['07:00', 5, '07:05'],
  ['00:02', -5, '23:57'],
  ['23:30', 60, '00:30'],
])('shiftTimeOfDay shifts %s by %i minutes to %s', (time, minuteCount, expected) => {
  expect(shiftTimeOfDay(time, minuteCount)).toBe(expected);
});

describe('getAlarmTime', () => {
  const ringAt = Date.parse('2026-10-21T07:00+01:00');

  test('returns the local time of a one-off alarm that was set in another zone', () => {
    expect(getAlarmTime(createAlarm({ ringAt }), { isOn: true, timeZone })).toBe('02:00');
  });

  test('returns `time` for an alarm that is off or repeats', () => {
    expect(getAlarmTime(createAlarm({ ringAt }), { isOn: false, timeZone })).toBe('07:00');
    const repeatingAlarm = createAlarm({ ringAt, weekdays: [3] });
    expect(getAlarmTime(repeatingAlarm, { isOn: true, timeZone })).toBe('07:00');
  });
});

test('listUpcomingExceptions omits past rings and other weekdays, and sorts by date', () => {
  const laterToday = { id: '2026-10-20', time: '11:00' };
  const saturdaySkip = { id: '2026-10-24', time: null };
  const alarm = createWeekdayAlarm([MOVE, saturdaySkip, SKIP, PAST_SKIP, laterToday]);
  expect(listUpcomingExceptions(alarm, clock)).toEqual([laterToday, SKIP, MOVE]);
  expect(listUpcomingExceptions(createAlarm({ exceptions: [SKIP] }), clock)).toEqual([]);
});

describe('createSkipChanges', () => {
  test('replaces a move on that date and removes past exceptions', () => {
    const alarm = createWeekdayAlarm([PAST_SKIP, MOVE]);
    expect(createSkipChanges(alarm, MOVE.id, { isSkipped: true, clock })).toEqual({
      exceptions: [{ id: MOVE.id, time: null }],
    });
  });

  test('restores only the given date', () => {
    const alarm = createWeekdayAlarm([SKIP, MOVE]);
    expect(createSkipChanges(alarm, SKIP.id, { isSkipped: false, clock })).toEqual({
      exceptions: [MOVE],
    });
  });

  test('does not revive today’s usual time after an earlier, moved ring', () => {
    const alarm = { ...createWeekdayAlarm([{ id: '2026-10-20', time: '09:00' }]), time: '11:00' };
    const changes = createSkipChanges(alarm, SKIP.id, { isSkipped: true, clock });
    expect(findAlarmTime({ ...alarm, ...changes }, clock.nowMs, timeZone).date).toBe('2026-10-22');
  });
});

describe('planAlarmSave', () => {
  const alarm = createWeekdayAlarm([PAST_SKIP, SKIP, MOVE]);

  test.each([
    ['2026-10-20T10:05-04:00', '10:06', '2026-10-20T10:06-04:00'],
    ['2026-10-20T10:05-04:00', '10:05', '2026-10-21T10:05-04:00'],
    ['2026-10-31T22:00-04:00', '07:00', '2026-11-01T07:00-05:00'],
    ['2027-03-13T22:00-05:00', '02:30', '2027-03-14T03:30-04:00'],
  ])('at %s, a one-off alarm for %s rings at %s', (isoTime, time, expected) => {
    const options = { isOn: false, clock: createClock(isoTime) };
    const { changes } = planAlarmSave(alarmCollection.defaults, { time }, options);
    expect(changes).toMatchObject({ time, ringAt: Date.parse(expected), enabled: true });
  });

  test('gives a one-off alarm that has rung a new instant', () => {
    const rungAlarm = createAlarm({ ringAt: Date.parse('2026-10-20T07:00-04:00') });
    const { changes } = planAlarmSave(rungAlarm, {}, { isOn: false, clock });
    expect(changes.ringAt).toBe(Date.parse('2026-10-21T07:00-04:00'));
  });

  test('keeps the schedule and upcoming exceptions when other fields change', () => {
    expect(planAlarmSave(alarm, { label: 'Gym' }, { isOn: true, clock })).toEqual({
      changes: { label: 'Gym', exceptions: [SKIP, MOVE] },
      isRescheduled: false,
    });
  });

  test.each([{ time: '07:30' }, { weekdays: [3, 4] }])('removes all exceptions for %j', (edits) => {
    expect(planAlarmSave(alarm, edits, { isOn: true, clock })).toMatchObject({
      changes: { ...edits, ringAt: null, exceptions: [] },
      isRescheduled: true,
    });
  });

  test('removes skips and keeps moves when it switches the alarm on', () => {
    const { changes } = planAlarmSave({ ...alarm, enabled: false }, {}, { isOn: false, clock });
    expect(changes).toMatchObject({ enabled: true, exceptions: [MOVE] });
  });

  test('edits a one-off alarm from another zone at its displayed time', () => {
    const travelledAlarm = createAlarm({ ringAt: Date.parse('2026-10-21T07:00+01:00') });
    const planSave = (edits) => planAlarmSave(travelledAlarm, edits, { isOn: true, clock });
    expect(planSave({ label: 'Train' }).changes).not.toHaveProperty('ringAt');
    expect(planSave({ weekdays: [3] }).changes.time).toBe('02:00');
    expect(planSave({ time: '07:00' }).changes.ringAt).toBe(Date.parse('2026-10-21T07:00-04:00'));
  });
});
