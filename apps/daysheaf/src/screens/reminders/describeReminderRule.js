import { describeRepeat, getReminderRule } from '@daysheaf/core';
import { describeWeekdays } from '../../shared/describeWeekdays.js';

/** @returns {string} A reminder's `repeat` in words, short enough for one line of a phone. */
export function describeReminderRule(repeat, formatter) {
  const { freq, weekdays, startDate } = repeat;
  return freq === 'weekly' && weekdays.length > 1
    ? describeWeekdays(weekdays, formatter)
    : describeRepeat({ rule: getReminderRule(repeat), startDate });
}
