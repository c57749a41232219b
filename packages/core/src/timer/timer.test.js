import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@daysheaf/config';
import fc from 'fast-check';
import * as v from 'valibot';
import {
  addTimerMinute,
  editTimer,
  insertTimer,
  parseTimerDuration,
  pauseTimer,
  removeTimers,
  renameTimer,
  restartTimer,
  resumeTimer,
  startTimer,
  TIMER_LIMIT_MESSAGES,
  TIMER_LIMITS,
  TimerLimitError,
  validateTimerName,
} from './index.js';
import {
  EMPTY_TIMER_STATE,
  getRemainingMs,
  hasTimerEnded,
  isTimerRinging,
  timerStateSchema,
} from './timerState.js';

const START_MS = Date.parse('2027-02-01T10:00Z');
const PROPERTY_OPTIONS = { seed: 20_270_201, numRuns: 300 };

const startTimers = (settings) =>
  settings.reduce(
    (state, [name, durationMs], index) =>
      startTimer(state, { id: `timer-${index}`, name, durationMs }, START_MS),
    EMPTY_TIMER_STATE,
  );
const createTimer = (durationMs) => startTimers([['Tea', durationMs]]).timers[0];
const parseTexts = (texts, languageTag = 'en-GB') =>
  parseTimerDuration({ hours: '', minutes: '', seconds: '', ...texts }, { languageTag });

describe('a timer', () => {
  test('rings from its end for 5 minutes, and stays ended', () => {
    const timer = createTimer(MINUTE_MS);
    const getFlags = (delayMs) =>
      [hasTimerEnded, isTimerRinging].map((check) => check(timer, timer.endAt + delayMs));

    expect([-1, 0, 5 * MINUTE_MS - 1, 5 * MINUTE_MS].map(getFlags)).toEqual([
      [false, false],
      [true, true],
      [true, true],
      [true, false],
    ]);
  });

  test('never ends while it is paused', () => {
    const timer = pauseTimer(createTimer(MINUTE_MS), START_MS + 20 * SECOND_MS);

    expect(getRemainingMs(timer, START_MS + HOUR_MS)).toBe(40 * SECOND_MS);
    expect(isTimerRinging(timer, START_MS + MINUTE_MS)).toBe(false);
  });

  test('restarts without its added minutes', () => {
    const timer = addTimerMinute(createTimer(30 * SECOND_MS), START_MS);

    expect(timer).toMatchObject({ totalMs: 90_000, endAt: START_MS + 90_000 });
    expect(restartTimer(timer, START_MS + 5)).toMatchObject({
      totalMs: 30_000,
      endAt: START_MS + 30_005,
    });
  });

  test('refuses a minute past the longest duration', () => {
    const timer = createTimer(TIMER_LIMITS.durationMs);

    expect(() => addTimerMinute(timer, START_MS + MINUTE_MS - 1)).toThrow(TimerLimitError);
    expect(addTimerMinute(timer, START_MS + MINUTE_MS).endAt).toBe(timer.endAt + MINUTE_MS);
  });

  test('agrees with a counter that is decremented, after any edits', () => {
    const edits = { pauseTimer, resumeTimer, restartTimer, addTimerMinute };
    const stepArbitrary = fc.tuple(
      fc.oneof(fc.nat(2 * SECOND_MS), fc.nat(3 * MINUTE_MS)),
      fc.constantFrom(...Object.keys(edits)),
    );
    const property = (secondCount, steps) => {
      const durationMs = secondCount * SECOND_MS;
      let [timer, nowMs, counterMs, isPaused] = [
        createTimer(durationMs),
        START_MS,
        durationMs,
        false,
      ];
      for (const [delayMs, editName] of steps) {
        nowMs += delayMs;
        if (!isPaused) counterMs -= delayMs;
        if (editName === 'pauseTimer') isPaused = counterMs > 0;
        if (editName === 'addTimerMinute') counterMs = Math.max(counterMs, 0) + MINUTE_MS;
        if (editName === 'restartTimer') [counterMs, isPaused] = [durationMs, false];
        if (editName === 'resumeTimer' && isPaused) {
          [counterMs, isPaused] = [Math.max(counterMs, SECOND_MS), false];
        }
        const json = JSON.stringify({ timers: [edits[editName](timer, nowMs)], recents: [] });
        [timer] = v.parse(timerStateSchema, JSON.parse(json)).timers;

        expect([getRemainingMs(timer, nowMs), timer.endAt === null]).toEqual([counterMs, isPaused]);
        expect(counterMs).toBeLessThanOrEqual(timer.totalMs);
      }
    };
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 300 }),
        fc.array(stepArbitrary, { maxLength: 30 }),
        property,
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('the list', () => {
  test('refuses an eleventh timer, also from Undo', () => {
    const state = startTimers(Array.from({ length: 10 }, () => ['', MINUTE_MS]));
    const timer = { ...createTimer(MINUTE_MS), id: 'other' };

    expect(() => startTimer(state, timer, START_MS)).toThrow(TIMER_LIMIT_MESSAGES.tooMany);
    expect(() => insertTimer(state, timer, 3)).toThrow(TimerLimitError);
  });

  test('restores a removed timer at its index, once', () => {
    const state = startTimers([
      ['a', 1_000],
      ['b', 2_000],
      ['c', 3_000],
    ]);
    const timer = state.timers[1];

    expect(insertTimer(removeTimers(state, [timer.id]), timer, 1)).toEqual(state);
    expect(insertTimer(state, timer, 0)).toEqual(state);
  });

  test('ignores an edit of a timer that is gone', () => {
    const state = startTimers([['a', 1_000]]);

    expect(editTimer(state, 'gone', () => null)).toEqual(state);
    expect(renameTimer(state, 'gone', 'b')).toEqual(state);
  });

  test('keeps six distinct recents, newest first, without unnamed presets', () => {
    const names = ['a', 'b', 'c', 'd', 'e', 'f', 'b', '', 'g'];
    const { recents } = startTimers(names.map((name) => [name, MINUTE_MS]));

    expect(recents.map(({ name }) => name)).toEqual(['g', 'b', 'f', 'e', 'd', 'c']);
  });

  test('renames the recent with its timer', () => {
    const state = renameTimer(startTimers([['Tae', 4_000]]), 'timer-0', 'Tea');

    expect(state.timers[0].name).toBe('Tea');
    expect(state.recents).toEqual([{ name: 'Tea', durationMs: 4_000 }]);
  });

  test('is read from the released format, without its damaged items', () => {
    const timer = { id: 'a', name: '', durationMs: 5, totalMs: 5, endAt: 9, remainingMs: null };
    const timers = [null, { ...timer, endAt: null }, { ...timer, totalMs: 0 }, timer];

    expect(v.parse(timerStateSchema, { timers, recents: 7 })).toEqual({
      timers: [timer],
      recents: [],
    });
  });
});

describe('input', () => {
  test('is the sum of its fields', () => {
    const property = (hours, minutes, seconds) => {
      const texts = { hours: ` ${hours}`, minutes: `0${minutes}`, seconds: `${seconds} ` };
      const durationMs = ((hours * 60 + minutes) * 60 + seconds) * SECOND_MS;
      expect(parseTexts(texts)).toEqual({ durationMs, errors: {} });
    };
    fc.assert(
      fc.property(fc.nat(80), fc.nat(999), fc.integer({ min: 1, max: 999 }), property),
      PROPERTY_OPTIONS,
    );
  });

  test('accepts the longest duration and the digits of the locale', () => {
    expect(parseTexts({ hours: '99' }).durationMs).toBe(99 * HOUR_MS);
    expect(parseTexts({ minutes: '١٢' }, 'ar-EG').durationMs).toBe(12 * MINUTE_MS);
  });

  test.each([
    [{}, { duration: 'Set at least 1 second.' }],
    [{ seconds: '00' }, { duration: 'Set at least 1 second.' }],
    [{ hours: '99', seconds: '1' }, { duration: 'A timer can run for up to 99 hours.' }],
    [{ hours: '9'.repeat(400) }, { duration: 'A timer can run for up to 99 hours.' }],
    ...['ten', '1.5', '-1', '1e2', '1 0', '0x10'].map((minutes) => [
      { minutes, seconds: '5' },
      { minutes: 'Enter the minutes as a whole number.' },
    ]),
  ])('case %# is refused with a message', (texts, errors) => {
    expect(parseTexts(texts)).toEqual({ durationMs: null, errors });
  });

  test('limits a name to 100 characters', () => {
    expect(validateTimerName('🍵'.repeat(100))).toBeUndefined();
    expect(validateTimerName('a'.repeat(101))).toBe('Name can have up to 100 characters.');
  });
});
