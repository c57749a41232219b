import { LIMITS } from '@daysheaf/config';
import { formatRepeatRule, parseRepeatOptions } from '@daysheaf/core';

/** @returns {object | null} Repeat options with numbers as text, or null if none fit the rule. */
export function convertToRepeat({ rule, times, isSeries }) {
  const options = isSeries && !rule ? null : parseRepeatOptions(rule, times);
  return options && { ...options, interval: `${options.interval}`, count: `${options.count}` };
}

/** @returns {string | null} The rule of options that `findRepeatError` accepts. */
export function formatRepeat(repeat, times) {
  const options = { ...repeat, interval: Number(repeat.interval), count: Number(repeat.count) };
  return formatRepeatRule(options, times);
}

/** @returns {string | undefined} The message for invalid repeat options. */
export function findRepeatError(repeat, startDate) {
  if (!repeat || repeat.frequency === 'none') return undefined;
  const numberTexts = [repeat.interval, ...(repeat.endMode === 'count' ? [repeat.count] : [])];
  const isInRange = (value) =>
    Number.isInteger(value) && value >= 1 && value <= LIMITS.repeatInterval;
  if (!numberTexts.map(Number).every(isInRange)) {
    return `Enter a whole number from 1 to ${LIMITS.repeatInterval}.`;
  }
  const endsTooEarly = repeat.endMode === 'date' && repeat.endDate < startDate;
  return endsTooEarly ? 'The repeat can’t end before it starts.' : undefined;
}
