import { formatEventTime } from '../calendar/eventTimes.js';
import { compileRule } from '../calendar/rules/compileRule.js';
import { createRuleScanner } from '../calendar/rules/createRuleScanner.js';
import { parseRule } from '../calendar/rules/parseRule.js';
import { getOrCompute } from '../getOrCompute.js';

// About a century of days, after which a rule counts as having no further match.
const MAX_STEP_COUNT = 40_000;

const compiledSchedules = new Map();

function compileSchedule(rule, startDate) {
  const startMs = Date.parse(startDate);
  const { untilMs } = compileRule(rule, startMs, null);
  const scanStarts = createRuleScanner({ ...parseRule(rule), clampsMonthDay: true }, startMs);
  return { startMs, untilMs, scanStarts };
}

/**
 * Finds a date of a schedule that follows the wall clock. Unlike in an event's rule, a day that a
 * month lacks becomes its last day, and COUNT is left to the caller.
 * @param {{rule: string, startDate: string}} schedule An RRULE value and its anchor.
 * @param {string} fromDate `YYYY-MM-DD`.
 * @returns {string | null} The first date on or after `fromDate`; null when there is none.
 */
export function findRepeatDate({ rule, startDate }, fromDate) {
  const { startMs, untilMs, scanStarts } = getOrCompute(compiledSchedules, startDate + rule, () =>
    compileSchedule(rule, startDate),
  );
  const fromMs = Math.max(startMs, Date.parse(fromDate));
  let date = null;
  scanStarts(fromMs, untilMs, { stepCount: MAX_STEP_COUNT }, (localMs) => {
    date = formatEventTime(localMs, true);
    return false;
  });
  return date;
}
