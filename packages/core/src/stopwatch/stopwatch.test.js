import { DAY_MS, HOUR_MS, LIMITS } from '@daysheaf/config';
import fc from 'fast-check';
import * as v from 'valibot';
import { formatCentiseconds } from '../time/clockDigits.js';
import {
  correctClockRollback,
  formatLapTable,
  getElapsedMs,
  getLap,
  getStopwatchStatus,
  IDLE_STOPWATCH,
  listLaps,
  recordLap,
  startStopwatch,
  stopStopwatch,
  stopwatchSchema,
  toCentiseconds,
} from './index.js';

const START_MS = Date.parse('2027-03-27T23:00:00+01:00');
const RUNNING = startStopwatch(IDLE_STOPWATCH, START_MS);

const reloadStopwatch = (stopwatch) =>
  v.parse(stopwatchSchema, JSON.parse(JSON.stringify(stopwatch)));

test('U4: it runs for 7 hours from 23:00 to 07:00 in the night that Berlin’s clocks advance', () => {
  const stopwatch = reloadStopwatch(RUNNING);
  const elapsedMs = getElapsedMs(stopwatch, Date.parse('2027-03-28T07:00:00+02:00'));
  expect(getStopwatchStatus(stopwatch)).toBe('running');
  expect(formatCentiseconds(toCentiseconds(elapsedMs), '.')).toBe('7:00:00.00');
});

test('two laps in one millisecond both count', () => {
  expect(recordLap(recordLap(RUNNING, START_MS + 5), START_MS + 5).laps).toEqual([5, 5]);
});

test('a lap beyond the limit changes nothing', () => {
  const almostFull = { ...RUNNING, laps: Array(LIMITS.stopwatchLapCount - 1).fill(0) };
  const full = recordLap(almostFull, START_MS + 1);
  expect(full.laps).toHaveLength(LIMITS.stopwatchLapCount);
  expect(recordLap(full, START_MS + 2)).toBe(full);
});

test.each([
  ['no lap', [], []],
  ['one lap', [1_000], [null]],
  ['equal laps', [1_000, 2_000], [null, null]],
  ['laps that differ by less than is shown', [1_001, 2_009], [null, null]],
  ['distinct laps', [2_000, 3_000, 6_000], [null, 'fastest', 'slowest']],
  ['ties', [1_000, 3_000, 4_000, 6_000], ['fastest', 'slowest', 'fastest', 'slowest']],
])('ranks with %s', (_, laps, expected) => {
  expect(listLaps(laps).map(({ rank }) => rank)).toEqual(expected);
});

test('the table has a line per lap, and one for an unfinished lap that has begun', () => {
  const lines = ['Lap\tLap time\tTotal', '1\t0:01:02,34\t0:01:02,34'];
  expect(formatLapTable([62_345], 62_349, ',').split('\n')).toEqual(lines);
  expect(formatLapTable([62_345], DAY_MS + HOUR_MS, ',').split('\n')).toEqual([
    ...lines,
    '2\t24:58:57,66\t25:00:00,00',
  ]);
});

describe('a clock that is set backwards', () => {
  const stopwatch = recordLap(RUNNING, START_MS + 5_000);

  test.each([
    ['the last lap', START_MS - HOUR_MS, undefined, 5_000],
    ['the previous reading', START_MS - HOUR_MS, START_MS + 9_000, 9_000],
    ['the previous reading after a small step', START_MS + 8_000, START_MS + 9_000, 9_000],
  ])('continues from %s', (_, nowMs, previousNowMs, expectedMs) => {
    const corrected = correctClockRollback(stopwatch, nowMs, previousNowMs);
    expect(getElapsedMs(corrected, nowMs + 100)).toBe(expectedMs + 100);
    expect(correctClockRollback(corrected, nowMs)).toBe(corrected);
  });

  test('does not start a stopped stopwatch', () => {
    const stopped = stopStopwatch(stopwatch, START_MS + 6_000);
    expect(correctClockRollback(stopped, START_MS - HOUR_MS, START_MS)).toBe(stopped);
  });
});

test.each([
  null,
  { startedAt: '2027', accumulatedMs: 0, laps: [] },
  { startedAt: null, accumulatedMs: -1, laps: [] },
  { startedAt: null, accumulatedMs: 9, laps: [5, 4] },
  { startedAt: null, accumulatedMs: 3, laps: [4] },
])('the schema rejects %j', (storedValue) => {
  expect(v.is(stopwatchSchema, storedValue)).toBe(false);
});

describe('any sequence of presses', () => {
  const TRANSITIONS = { start: startStopwatch, stop: stopStopwatch, lap: recordLap };

  function assertForPresses(minDelayMs, assertPresses) {
    const press = fc.record({
      name: fc.constantFrom(...Object.keys(TRANSITIONS)),
      delayMs: fc.oneof(fc.nat(25), fc.integer({ min: minDelayMs, max: DAY_MS })),
    });
    const presses = fc.array(press, { maxLength: 60, size: 'max' });
    fc.assert(fc.property(presses, assertPresses), { seed: 1, numRuns: 300 });
  }

  test('agrees with a counter that adds each delay while running', () => {
    assertForPresses(0, (presses) => {
      let [stopwatch, nowMs, isRunning, countedMs] = [IDLE_STOPWATCH, START_MS, false, 0];
      const expectedLaps = [];
      for (const { name, delayMs } of presses) {
        nowMs += delayMs;
        if (isRunning) countedMs += delayMs;
        if (name !== 'lap') isRunning = name === 'start';
        else if (isRunning) expectedLaps.push(countedMs);
        stopwatch = reloadStopwatch(TRANSITIONS[name](stopwatch, nowMs));
        expect(getElapsedMs(stopwatch, nowMs)).toBe(countedMs);
      }
      expect(stopwatch.laps).toEqual(expectedLaps);
    });
  });

  test('shows non-negative laps that add up to each total, however the clock jumps', () => {
    assertForPresses(-DAY_MS, (presses) => {
      let [stopwatch, nowMs] = [IDLE_STOPWATCH, START_MS];
      for (const { name, delayMs } of presses) {
        stopwatch = reloadStopwatch(TRANSITIONS[name](stopwatch, nowMs));
        nowMs += delayMs;
      }
      const { laps } = stopwatch;
      let sum = 0;
      for (const lap of [...listLaps(laps), getLap(laps, getElapsedMs(stopwatch, nowMs))]) {
        sum += lap.duration;
        expect(lap.duration).toBeGreaterThanOrEqual(0);
        expect(lap.total).toBe(sum);
      }
    });
  });
});
