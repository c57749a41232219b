import { DAY_MS } from '@daysheaf/config';
import { MAX_EVENT_TIME_MS, parseBasicTime } from '../eventTimes.js';
import { createRuleScanner } from './createRuleScanner.js';
import { parseRule } from './parseRule.js';

/** The budget steps charged for a listed start, which the caller turns into an occurrence. */
export const STEPS_PER_START = 50;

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
 *   listStarts: (fromMs: number, toMs: number, budget: import('./createRuleScanner.js').Budget)
 *     => {starts: number[], isComplete: boolean},
 * }} Times are local milliseconds and bounds are inclusive. A list is incomplete when the budget
 *   was spent.
 * @throws {RangeError} When the rule is not valid.
 */
export function compileRule(ruleText, startMs, converter) {
  const rule = parseRule(ruleText);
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

  function listStarts(fromMs, toMs, budget) {
    const firstMs = Math.max(fromMs, startMs);
    const lastMs = Math.min(toMs, untilMs);
    const starts = [];
    if (firstMs > lastMs) return { starts, isComplete: true };
    const isCounted = () => remainingCount === 0 || countedToMs >= lastMs;
    if (!isCounted()) countStartsUpTo(lastMs, budget);
    const hasReachedEnd = scanStarts(firstMs, Math.min(lastMs, countedToMs), budget, (localMs) => {
      starts.push(localMs);
      budget.stepCount -= STEPS_PER_START;
      return true;
    });
    return { starts, isComplete: hasReachedEnd && isCounted() };
  }

  return { untilMs, listStarts };
}
