import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import fc from 'fast-check';
import { validateFields } from '../records/validateFields.js';
import { shiftDate } from '../time/localDates.js';
import { routineRunCollection } from './routineCollections.js';
import {
  countStreaks,
  createRunFields,
  getCurrentRoutineKind,
  getRoutineDate,
  getRoutineStatus,
  getStepEndMs,
  isRunOpen,
} from './routineStatus.js';
import { getStepElapsedMs, planRunAction, summariseRun } from './runProgress.js';

const START_MS = Date.parse('2027-03-10T07:00:00Z');
const ROUTINE = {
  id: 'routine',
  name: 'Early',
  kind: 'morning',
  steps: [
    { id: 'stretch', title: 'Stretch', durationSec: 300 },
    { id: 'shower', title: 'Shower', durationSec: null },
    { id: 'eat', title: 'Eat', durationSec: 600 },
  ],
};
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const createClock = (nowMs, timeZone = 'UTC') => ({ nowMs, timeZone });
const applyAction = (run, action, nowMs) => ({ ...run, ...planRunAction(run, action, nowMs) });

/** Starts a run at `startMs`, and applies space-separated actions a minute apart. */
function createRun(actions = '', startMs = START_MS) {
  return (actions.match(/\w+/g) ?? []).reduce(
    (run, action, index) => applyAction(run, action, startMs + (index + 1) * MINUTE_MS),
    createRunFields(ROUTINE, createClock(startMs)),
  );
}

test.each([
  ['next next next', 'complete', 'done done done', 3],
  ['next skip next', 'complete', 'done skipped done', 3],
  ['skip skip skip', 'skipped', 'skipped skipped skipped', 3],
  ['next back skip', 'unfinished', 'skipped remaining remaining', 3],
  ['back next', 'unfinished', 'done remaining remaining', 2],
  ['next stop next', 'stopped', 'done remaining remaining', 2],
  ['pause pause resume next', 'unfinished', 'done remaining remaining', 2],
  ['pause next next next back', 'complete', 'done done done', 3],
])('"%s" is %s, with the steps %s in %i minutes', (actions, outcome, states, minuteCount) => {
  const run = createRun(actions);
  const summary = summariseRun(run);
  expect(summary.outcome).toBe(outcome);
  expect(summary.steps.map(({ state }) => state).join(' ')).toBe(states);
  expect(run.elapsedMs).toBe(minuteCount * MINUTE_MS);
});

test.each([
  ['', 5],
  ['pause', null],
  ['pause pause resume', 7],
  ['next', null],
  ['next next', 12],
  ['stop', null],
])('after "%s", the timer ends at minute %s', (actions, minute) => {
  expect(getStepEndMs(createRun(actions))).toBe(minute && START_MS + minute * MINUTE_MS);
});

test.each([
  ['2027-03-10T03:59', 'evening', '2027-03-09'],
  ['2027-03-10T04:00', 'morning', '2027-03-10'],
  ['2027-03-10T13:59', 'morning', '2027-03-10'],
  ['2027-03-10T14:00', 'evening', '2027-03-10'],
])('at %s the %s routine is due, and an evening run counts for %s', (time, kind, date) => {
  const clock = createClock(Date.parse(`${time}+09:00`), 'Asia/Tokyo');
  expect(getCurrentRoutineKind(clock)).toBe(kind);
  expect(getRoutineDate('evening', clock)).toBe(date);
  expect(getRoutineDate('morning', clock)).toBe('2027-03-10');
});

test('a run is open during its date, and past midnight until it is idle for an hour', () => {
  expect(isRunOpen(createRun('next'), createClock(START_MS + 16 * HOUR_MS))).toBe(true);
  expect(isRunOpen(createRun('next'), createClock(START_MS + 17 * HOUR_MS))).toBe(false);
  const lateMs = Date.parse('2027-03-10T23:58:00Z');
  expect(isRunOpen(createRun('', lateMs), createClock(lateMs + 64 * MINUTE_MS))).toBe(true);
  expect(isRunOpen(createRun('', lateMs), createClock(lateMs + 65 * MINUTE_MS))).toBe(false);
});

test('a run keeps its date and its streak in another zone', () => {
  const runs = [createRun('next next next'), createRun('next next next', START_MS - DAY_MS)];
  const getStatus = (timeZone) =>
    getRoutineStatus(ROUTINE, runs, createClock(START_MS + HOUR_MS, timeZone));
  expect(getStatus('Asia/Tokyo').doneRun).toBe(runs[0]);
  expect(getStatus('Pacific/Honolulu').doneRun).toBe(runs[1]);
  expect(countStreaks(runs, getStatus('Pacific/Honolulu').date)).toEqual({ current: 2, best: 2 });
});

test('streaks equal a count of consecutive dates with a complete run', () => {
  const endings = ['next skip skip', 'next next next', 'next stop', 'skip skip skip'];
  const entries = fc.array(fc.tuple(fc.nat(12), fc.nat(3)), { maxLength: 30 });
  const property = fc.property(entries, (runEntries) => {
    const runs = runEntries.map(([age, index]) =>
      createRun(endings[index], START_MS - age * DAY_MS),
    );
    const isDone = (age) => runEntries.some((entry) => entry[0] === age && entry[1] < 2);
    const countFrom = (age) => (isDone(age) ? 1 + countFrom(age + 1) : 0);
    expect(countStreaks(runs, '2027-03-10')).toEqual({
      current: countFrom(0) || countFrom(1),
      best: Math.max(0, ...runEntries.map(([age]) => countFrom(age))),
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any actions, also under a clock that goes back, leave a valid run', () => {
  const action = fc.constantFrom('next', 'skip', 'back', 'stop', 'pause', 'resume');
  const offsetMs = fc.integer({ min: -HOUR_MS, max: HOUR_MS });
  const property = fc.property(fc.array(fc.tuple(action, offsetMs)), (entries) => {
    let run = createRun();
    for (const [name, offset] of entries) {
      const previousRun = run;
      run = applyAction(run, name, START_MS + offset);
      const { doneCount, skippedCount } = summariseRun(run);
      expect(validateFields(routineRunCollection, run)).toEqual({});
      expect(doneCount).toBe(run.completedStepIds.length);
      expect(doneCount + skippedCount).toBe(run.stepIndex);
      expect(run.elapsedMs).toBeGreaterThanOrEqual(previousRun.elapsedMs);
      expect(getStepElapsedMs(run, START_MS)).toBeGreaterThanOrEqual(0);
      if (run.stepIndex === ROUTINE.steps.length) expect(run.finishedAt).not.toBeNull();
      if (previousRun.finishedAt !== null) expect(run).toEqual(previousRun);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the runs of the last two dates load before Today, and those of last fortnight do not', () => {
  const { getPartition, isStartupPartition } = routineRunCollection;
  for (let days = 0; days < 7; days += 1) {
    const date = shiftDate('2027-03-10', { days });
    const isLoadedAt = (nowMs) => isStartupPartition(getPartition({ date }), nowMs);
    expect(isLoadedAt(Date.parse(date) + 2 * DAY_MS)).toBe(true);
    expect(isLoadedAt(Date.parse(date) + 10 * DAY_MS)).toBe(false);
  }
});
