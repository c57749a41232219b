import { DAY_MS } from '@daysheaf/config';
import fc from 'fast-check';
import { getGoalProgress, scaleAmount, shiftDate, sumEntries } from '../../index.js';
import { formatAmountInput, getGoalPace, layOutGoalChart, parseAmount } from './index.js';
import { MAX_STEP_COUNT } from './layOutGoalChart.js';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 300 };
const ENGLISH = { languageTag: 'en-US' };
const GOAL = { target: 100, startDate: '2027-01-01', deadline: '2027-04-10', archived: false };
const START_MS = Date.parse(GOAL.startDate);

const createEntries = (values) => values.map((value) => ({ value }));
const scaledAmounts = fc.bigInt({ min: -(10n ** 15n), max: 10n ** 15n });
const parseDecimal = (scaledAmount) => Number(`${scaledAmount}e-3`);

describe('progress', () => {
  test.each([
    [10, [4, 7], 100, 'achieved'],
    [1, Array(10).fill(0.1), 100, 'achieved'],
    [0.8, [0.7, 0.1], 100, 'achieved'],
    [100, [29], 29, 'active'],
    [1e12, [999_999_999_999.999], 99, 'active'],
    [10, [11, -2], 90, 'active'],
    [10, [-5], 0, 'active'],
    [10, [], 0, 'active'],
    [0.001, Array(20_000).fill(1e12), 100, 'achieved'],
  ])('case %#: a target of %d', (target, values, percent, status) => {
    const total = sumEntries(createEntries(values));
    expect(getGoalProgress({ ...GOAL, target }, total)).toEqual({ percent, status });
  });

  test('an archived goal keeps its percentage', () => {
    const progress = getGoalProgress({ ...GOAL, archived: true }, scaleAmount(100));
    expect(progress).toEqual({ percent: 100, status: 'archived' });
  });

  test('the sum of stored numbers equals the sum of their decimals', () => {
    const property = fc.property(fc.array(scaledAmounts), (amounts) => {
      const expectedTotal = amounts.reduce((total, amount) => total + amount, 0n);
      expect(sumEntries(createEntries(amounts.map(parseDecimal)))).toBe(expectedTotal);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('typed amounts', () => {
  test.each([
    ['', 'Enter a number.'],
    ['ten', 'Enter a number, such as 12 or 2.5.'],
    ['Infinity', 'Enter a number, such as 12 or 2.5.'],
    ['1e400', 'Enter a number from 0.001 to 1,000,000,000,000.'],
    ['-1000000000000.001', 'Enter a number from 0.001 to 1,000,000,000,000.'],
    ['0.0004', 'Use at most 3 decimal places.'],
    ['1/3', 'Use at most 3 decimal places.'],
  ])('"%s" is refused', (text, message) => {
    expect(parseAmount(text, ENGLISH)).toEqual({ message });
  });

  test('every amount is read back from its input text', () => {
    const languageTags = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'ar-EG', 'en-IN', 'es-ES');
    const amounts = fc.oneof(scaledAmounts, fc.bigInt({ min: -9_999_999n, max: 9_999_999n }));
    const property = fc.property(amounts.map(parseDecimal), languageTags, (amount, languageTag) => {
      const text = formatAmountInput(amount, { languageTag });
      expect(parseAmount(text, { languageTag })).toEqual({ amount });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('pace', () => {
  const getPace = (changes, total, today) =>
    getGoalPace({ ...GOAL, ...changes }, scaleAmount(total), today);

  test.each([
    [100, '2027-04-10', { amount: 1_000n, period: 'day' }],
    [52, '2027-12-30', { amount: 1_000n, period: 'week' }],
    [12, '2027-12-31', { amount: 1_000n, period: 'month' }],
    [10_000, '2027-01-03', { amount: 3_334_000n, period: 'day' }],
    [1, '2027-01-03', { amount: 340n, period: 'day' }],
  ])('%d by %s', (target, deadline, neededRate) => {
    expect(getPace({ target, deadline }, 0, GOAL.startDate)).toMatchObject({ neededRate });
  });

  test.each([
    [40, -10_000n],
    [48, 0n],
    [53, 0n],
    [60, 9_000n],
  ])('a total of %d on day 51 of 100', (total, lead) => {
    expect(getPace({}, total, '2027-02-20')).toMatchObject({ lead, dayCount: 50 });
  });

  test.each([
    ['2026-12-01', 0, { phase: 'notStarted', dayCount: 100 }],
    ['2027-04-10', 70, { phase: 'running', dayCount: 1, neededRate: { amount: 30_000n } }],
    ['2027-04-13', 70, { phase: 'overdue', dayCount: 3, remaining: 30_000n }],
    ['2027-04-13', 170, { phase: 'achieved', remaining: 0n }],
  ])('on %s with %d', (today, total, expectedPace) => {
    expect(getPace({}, total, today)).toMatchObject(expectedPace);
  });

  test('without a deadline, the average gives a forecast after a week', () => {
    const getOpenPace = (total, today) => getPace({ deadline: null }, total, today);
    expect(getOpenPace(20, '2027-01-06')).toEqual({ phase: 'open', remaining: 80_000n });
    expect(getOpenPace(-1, '2027-03-01')).toEqual({ phase: 'open', remaining: 101_000n });
    expect(getOpenPace(0.001, '2027-03-01')).not.toHaveProperty('forecastDate');
    expect(getOpenPace(20, '2027-01-10')).toMatchObject({
      averageRate: { amount: 2_000n, period: 'day' },
      forecastDate: '2027-02-19',
    });
    expect(getOpenPace(20.1, '2027-01-10').averageRate).toEqual({ amount: 2_000n, period: 'day' });
  });

  test('the needed rate reaches the target, also when a merge put the start after the deadline', () => {
    const days = fc.integer({ min: -800, max: 800 });
    const targets = fc.bigInt({ min: 1n, max: 10n ** 6n });
    const property = fc.property(targets, days, fc.nat(800), (target, startDay, deadlineDay) => {
      const [startDate, deadline] = [startDay, deadlineDay].map((day) =>
        shiftDate(GOAL.startDate, { days: day }),
      );
      const pace = getPace(
        { target: parseDecimal(target), startDate, deadline },
        0,
        GOAL.startDate,
      );
      const { amount, period } = pace.neededRate;
      const periodCount = pace.dayCount / { day: 1, week: 7, month: 365 / 12 }[period];
      const ratio = (Number(amount) * periodCount) / Number(target);
      expect(ratio).toBeGreaterThan(1 - 1e-12);
      if (amount > 20n) expect(ratio).toBeLessThan(1.15);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('the chart', () => {
  const getClock = (day) => ({ nowMs: START_MS + day * DAY_MS, timeZone: 'UTC' });
  const createEntry = ([day, value]) => ({ at: START_MS + day * DAY_MS, value });

  test('spans the start to the end of the deadline, and continues the line to now', () => {
    const entries = [
      [40, 35],
      [10, -10],
    ].map(createEntry);
    expect(layOutGoalChart({ ...GOAL, target: 90 }, entries, getClock(50))).toEqual({
      firstDate: GOAL.startDate,
      lastDate: GOAL.deadline,
      points: [
        { x: 0, y: 0.1 },
        { x: 0.1, y: 0 },
        { x: 0.4, y: 0.35 },
        { x: 0.5, y: 0.35 },
      ],
      zeroY: 0.1,
      targetY: 1,
      todayX: 0.5,
      evenPace: { startX: 0, endX: 1 },
    });
  });

  test('has a bounded number of ordered points inside its frame, and ends at the total', () => {
    const days = fc.integer({ min: -500, max: 500 });
    const entryLists = fc.array(fc.tuple(days, fc.integer({ min: -99, max: 99 })), {
      maxLength: 600,
      size: 'max',
    });
    const deadlines = fc.constantFrom(null, '2026-06-01', GOAL.startDate, GOAL.deadline);
    const property = fc.property(entryLists, deadlines, days, (pairs, deadline, day) => {
      const entries = pairs.map(createEntry).sort((left, right) => right.at - left.at);
      const { points, zeroY, targetY } = layOutGoalChart(
        { ...GOAL, deadline },
        entries,
        getClock(day),
      );
      expect(points.length).toBeLessThanOrEqual(MAX_STEP_COUNT + 2);
      const isInside = ({ x, y }, index) =>
        x >= (points[index - 1]?.x ?? 0) && x <= 1 && y >= 0 && y <= 1;
      expect(points.every(isInside)).toBe(true);
      const drawnTotal = (GOAL.target * (points.at(-1).y - zeroY)) / (targetY - zeroY);
      expect(scaleAmount(drawnTotal)).toBe(sumEntries(entries));
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
  });
});
