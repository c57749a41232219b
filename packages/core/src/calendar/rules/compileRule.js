import { DAY_MS } from '@daysheaf/config';
import { MAX_EVENT_TIME_MS, parseBasicTime } from '../eventTimes.js';
import { getOrCompute } from '../../getOrCompute.js';
import { createRuleScanner } from './createRuleScanner.js';
import { parseRule } from './parseRule.js';

/** The budget steps charged for a visited start, which the caller turns into an occurrence. */
export const STEPS_PER_START = 50;

const rulesByText = new Map();

function getLocalUntilMs(until, converter) {
  if (until === undefined) return MAX_EVENT_TIME_MS;
  const untilMs = parseBasicTime(until);
  if (!until.includes('T')) return untilMs + DAY_MS - 1;
  return until.endsWith('Z') && converter ? converter.toLocalMs(untilMs) : untilMs;
}

/**
 * Prepares a recurrence rule for expansion in local time.
 * @param {string} ruleText An RRULE value.
 * @param {number} startMs The series' start in local milliseconds.
 * @param {import('../zoneConverters.js').ZoneConverter | null} converter Reads a UTC UNTIL.
 * @returns {{
 *   untilMs: number,
 *   visitStarts: (fromMs: number, toMs: number, budget: import('./createRuleScanner.js').Budget,
 *     visit: (localMs: number) => void) => boolean,
 * }} Times are local milliseconds and bounds are inclusive. `visitStarts` returns false when the
 *   budget was spent before the end of the range.
 * @throws {RangeError} When the rule is not valid.
 */
export function compileRule(ruleText, startMs, converter) {
  const rule = getOrCompute(rulesByText, ruleText, parseRule);
  const untilMs = getLocalUntilMs(rule.UNTIL, converter);
  const scanStarts = createRuleScanner(rule, startMs);

  // Every start up to `countedToMs` is within COUNT. Counting resumes from there.
  let countedToMs = rule.COUNT ? startMs - 1 : Infinity;
  let remainingCount = rule.COUNT;

  function countStartsUpTo(lastMs, budget) {
    const hasReachedEnd = scanStarts(countedToMs + 1, lastMs, budget, (localMs) => {
      countedToMs = localMs;
      remainingCount -= 1;
      return remainingCount > 0;
    });
    if (hasReachedEnd) countedToMs = lastMs;
  }

  const isCountedUpTo = (lastMs) => remainingCount === 0 || countedToMs >= lastMs;

  function visitStarts(fromMs, toMs, budget, visit) {
    const firstMs = Math.max(fromMs, startMs);
    const lastMs = Math.min(toMs, untilMs);
    if (firstMs > lastMs) return true;
    if (!isCountedUpTo(lastMs)) {
      const hasNoMatch = scanStarts(firstMs, lastMs, budget, () => false);
      if (hasNoMatch) return true;
      countStartsUpTo(lastMs, budget);
    }
    const hasReachedEnd = scanStarts(firstMs, Math.min(lastMs, countedToMs), budget, (localMs) => {
      budget.stepCount -= STEPS_PER_START;
      visit(localMs);
      return true;
    });
    return hasReachedEnd && isCountedUpTo(lastMs);
  }

  return { untilMs, visitStarts };
}
