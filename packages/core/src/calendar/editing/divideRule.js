import { DAY_MS, SECOND_MS } from '@daysheaf/config';
import { ServiceError } from '../../ServiceError.js';
import { floorToDay } from '../eventTimes.js';
import { MAX_QUERY_STEP_COUNT } from '../expansionBudget.js';
import { compileRule } from '../rules/compileRule.js';
import { joinRule, MAX_PERIOD_MS, splitRule } from '../rules/ruleParts.js';
import { formatUntil } from './wallClock.js';

/**
 * @param {Record<string, string>} parts
 * @returns {boolean} Whether the rule can have several starts on one day.
 */
export function repeatsWithinDay({ FREQ, BYHOUR, BYMINUTE, BYSECOND }) {
  return MAX_PERIOD_MS[FREQ] < DAY_MS || `${BYHOUR}${BYMINUTE}${BYSECOND}`.includes(',');
}

/**
 * Divides a rule into the starts before `splitMs` and the rest.
 * @param {string} rule
 * @param {import('./wallClock.js').WallTime} start The series' start.
 * @param {number} splitMs Local milliseconds.
 * @returns {{headRule: string, tailRule: string | null}} No tail when the rule has ended by then.
 * @throws {ServiceError} `unsupportedRule` when the starts are too many to count.
 */
export function divideRule(rule, start, splitMs) {
  const parts = splitRule(rule);
  const { COUNT, ...uncountedParts } = parts;
  const { untilMs, visitStarts } = compileRule(rule, start.localMs, start.converter);
  const budget = { stepCount: MAX_QUERY_STEP_COUNT };
  let headCount = 0;
  if (COUNT && !visitStarts(start.localMs, splitMs - 1, budget, () => (headCount += 1))) {
    throw new ServiceError('unsupportedRule', `Rule '${rule}' exceeds the expansion limit.`);
  }
  if (untilMs < splitMs || headCount >= COUNT) return { headRule: rule, tailRule: null };

  const isLaterInDay = splitMs - floorToDay(splitMs) > start.localMs - floorToDay(start.localMs);
  const headEndMs =
    (repeatsWithinDay(parts) || isLaterInDay ? splitMs : floorToDay(splitMs)) - SECOND_MS;
  return {
    headRule: joinRule(
      headCount > 0
        ? { ...parts, COUNT: headCount }
        : { ...uncountedParts, UNTIL: formatUntil(headEndMs, start) },
    ),
    tailRule: COUNT ? joinRule({ ...parts, COUNT: COUNT - headCount }) : rule,
  };
}
