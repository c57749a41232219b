import { MINUTE_MS } from '@daysheaf/config';
import { getInstantMs, getLocalDate, shiftDate } from '../time/localDates.js';
import { getStartDate } from './goalPace.js';

/** The most steps that the cumulative line has, whatever the number of entries. */
export const MAX_STEP_COUNT = 120;
const MIN_DAY_COUNT = 7;

// Keeps the last entry of each equal slice of time.
function listSteps(entries, getX) {
  const steps = [];
  let total = 0;
  let lastSliceIndex = -1;
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    const x = getX(entries[index].at);
    const sliceIndex = Math.floor(x * MAX_STEP_COUNT);
    if (sliceIndex !== lastSliceIndex) steps.push({});
    lastSliceIndex = sliceIndex;
    total += entries[index].value;
    const step = steps[steps.length - 1];
    step.x = x;
    step.total = total;
  }
  return steps;
}

/**
 * @typedef {object} GoalChart Each coordinate is from 0 to 1, rightwards and upwards.
 * @property {string} firstDate
 * @property {string} lastDate
 * @property {{x: number, y: number}[]} points The cumulative line, which keeps each `y` until the
 *   next `x`.
 * @property {number} zeroY
 * @property {number} targetY
 * @property {number | null} todayX Null when today is outside the chart.
 * @property {{startX: number, endX: number} | null} evenPace From zero to the target.
 */

/**
 * Lays out a goal's dates and entries. A goal without a deadline also spans today.
 * @param {{target: number, startDate: string, deadline: string | null}} goal
 * @param {{at: number, value: number}[]} entries Newest first.
 * @param {{nowMs: number, timeZone: string}} clock
 * @returns {GoalChart}
 */
export function layOutGoalChart(goal, entries, { nowMs, timeZone }) {
  const { target, deadline } = goal;
  const startDate = getStartDate(goal);
  const instants = entries.length > 0 ? [entries[0].at, entries.at(-1).at] : [];
  const dates = [...instants, ...(deadline ? [] : [nowMs])]
    .map((instantMs) => getLocalDate(instantMs, timeZone))
    .concat(startDate, deadline ?? shiftDate(startDate, { days: MIN_DAY_COUNT - 1 }))
    .sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];

  const getStartMs = (date) => getInstantMs(date, '00:00', timeZone);
  const getEndMs = (date) => getInstantMs(date, '23:59', timeZone) + MINUTE_MS;
  const fromMs = getStartMs(firstDate);
  const durationMs = getEndMs(lastDate) - fromMs;
  const getX = (instantMs) => Math.max(0, Math.min(1, (instantMs - fromMs) / durationMs));

  const steps = [{ x: 0, total: 0 }, ...listSteps(entries, getX)];
  steps.push({ ...steps.at(-1), x: Math.max(steps.at(-1).x, getX(nowMs)) });
  const totals = steps.map(({ total }) => total);
  const [minimum, maximum] = [Math.min(...totals), Math.max(target, ...totals)];
  const getY = (total) => (total - minimum) / (maximum - minimum);

  return {
    firstDate,
    lastDate,
    points: steps.map(({ x, total }) => ({ x, y: getY(total) })),
    zeroY: getY(0),
    targetY: getY(target),
    todayX: nowMs >= fromMs && nowMs < fromMs + durationMs ? getX(nowMs) : null,
    evenPace: deadline && { startX: getX(getStartMs(startDate)), endX: getX(getEndMs(deadline)) },
  };
}
