import { describeRepeat, getReminderRule } from '@daysheaf/core';
import { describeWeekdays } from '../../shared/describeWeekdays.js';

/** @returns {string} A reminder's `repeat` in words, short enough for one line of a phone. */
export function describeReminderRule(repeat, formatter) {
  const { freq, weekdays, startDate } = repeat;
  if (freq !== 'weekly' || weekdays.length < 2) {
    return describeRepeat({ rule: getReminderRule(repeat), startDate });
  }
  const daysText = describeWeekdays(weekdays, formatter);
  return daysText.includes(',') ? `Every ${daysText}` : daysText;
}
