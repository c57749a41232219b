import { DAY_MS } from '@daysheaf/config';
import { shiftDate } from '../time/localDates.js';
import { AMOUNT_SCALE, scaleAmount } from './goalProgress.js';

// In days, as numerator and denominator.
const PERIOD_LENGTHS = { day: [1, 1], week: [7, 1], month: [365, 12] };
const TOLERANCE_PERCENT = 2n;
const MIN_AVERAGE_DAY_COUNT = 7;
const MAX_FORECAST_DAY_COUNT = 3_650n;

const countDays = (fromDate, toDate) => (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
const divideUp = (dividend, divisor) => (dividend + divisor - 1n) / divisor;

// Rounds to two significant digits, or to whole units if that is finer.
function roundAmount(amount, divide) {
  const step = BigInt(Math.min(AMOUNT_SCALE, 10 ** Math.max(0, String(amount).length - 2)));
  return divide(amount, step) * step;
}

const divideNearest = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);

// Takes the shortest period with at least one unit, among those that fit twice into `dayCount`.
function getRate(amount, dayCount, divide) {
  const rates = Object.entries(PERIOD_LENGTHS)
    .filter(([period, [days, parts]]) => period === 'day' || 2 * days <= dayCount * parts)
    .map(([period, [days, parts]]) => ({
      period,
      amount: roundAmount(divideUp(amount * BigInt(days), BigInt(dayCount * parts)), divide),
    }));
  return rates.find((rate) => rate.amount >= AMOUNT_SCALE) ?? rates.at(-1);
}

// Any total between the even pace at the start and at the end of today is on track.
function getLead({ target, total, elapsedDayCount, totalDayCount }) {
  const getExpected = (dayCount) => (target * BigInt(dayCount)) / BigInt(totalDayCount);
  const tolerance = (target * TOLERANCE_PERCENT) / 100n;
  const shortfall = getExpected(elapsedDayCount) - total;
  if (shortfall > tolerance) return -roundAmount(shortfall, divideNearest);
  const surplus = total - getExpected(elapsedDayCount + 1);
  return surplus > tolerance ? roundAmount(surplus, divideNearest) : 0n;
}

function getOpenPace({ total, remaining, dayCount, today }) {
  if (total <= 0n || dayCount < MIN_AVERAGE_DAY_COUNT) return {};
  const neededDayCount = divideUp(remaining * BigInt(dayCount), total);
  return {
    averageRate: getRate(total, dayCount, divideNearest),
    ...(neededDayCount <= MAX_FORECAST_DAY_COUNT && {
      forecastDate: shiftDate(today, { days: Number(neededDayCount) }),
    }),
  };
}

/**
 * @typedef {object} GoalPace Amounts are in thousandths.
 * @property {'achieved' | 'open' | 'overdue' | 'notStarted' | 'running'} phase `open` has no
 *   deadline.
 * @property {bigint} remaining
 * @property {number} [dayCount] The days left, including today and the deadline; when `overdue`,
 *   the days since the deadline.
 * @property {{amount: bigint, period: 'day' | 'week' | 'month'}} [neededRate] Rounded up, so that
 *   keeping it reaches the target.
 * @property {bigint} [lead] The distance from an even pace: negative behind, 0 on track.
 * @property {{amount: bigint, period: string}} [averageRate] When `open`, after the first week.
 * @property {string} [forecastDate] When `averageRate` reaches the target, if within ten years.
 */

/**
 * @param {{target: number, startDate: string, deadline: string | null}} goal
 * @param {bigint} total The result of `sumEntries`.
 * @param {string} today `YYYY-MM-DD`.
 * @returns {GoalPace}
 */
export function getGoalPace(goal, total, today) {
  const { deadline } = goal;
  const target = scaleAmount(goal.target);
  const remaining = target - total;
  if (remaining <= 0n) return { phase: 'achieved', remaining: 0n };

  const startDate = getStartDate(goal);
  const elapsedDayCount = countDays(startDate, today);
  if (!deadline) {
    const dayCount = elapsedDayCount + 1;
    return { phase: 'open', remaining, ...getOpenPace({ total, remaining, dayCount, today }) };
  }
  if (deadline < today) {
    return { phase: 'overdue', remaining, dayCount: countDays(deadline, today) };
  }
  const totalDayCount = countDays(startDate, deadline) + 1;
  const dayCount = totalDayCount - Math.max(0, elapsedDayCount);
  const pace = { remaining, dayCount, neededRate: getRate(remaining, dayCount, divideUp) };
  if (elapsedDayCount < 0) return { phase: 'notStarted', ...pace };
  const lead = getLead({ target, total, elapsedDayCount, totalDayCount });
  return { phase: 'running', ...pace, lead };
}

/**
 * @param {{startDate: string, deadline: string | null}} goal
 * @returns {string} `startDate`, or `deadline` if edits on two devices made that the earlier one.
 */
export const getStartDate = ({ startDate, deadline }) =>
  deadline && deadline < startDate ? deadline : startDate;
