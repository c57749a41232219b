import { createAllDayTimes } from '../calendar/eventFields.js';
import { formatRepeatRule } from '../calendar/repeatOptions.js';
import { joinRule, splitRule } from '../calendar/rules/ruleParts.js';
import { joinDueAt } from '../tasks/dueDates.js';
import { createRepeat } from '../tasks/taskRepeats.js';
import { getMonthStart, shiftDate } from '../time/localDates.js';
import { findFirstDate, readDate } from './readDate.js';

const MAX_ANCHOR_STEP_COUNT = 12;
const MIN_ANCHOR_DATE = '1970-01-01';

// The editor reads the day of the month from the anchor, so a clamped first occurrence is anchored
// a whole number of intervals earlier, in a month that has `day`.
function findAnchor(firstDate, day, { frequency, interval }) {
  if (!(day > Number(firstDate.slice(8)))) return firstDate;
  const monthCount = interval * (frequency === 'yearly' ? 12 : 1);
  for (let stepCount = 1; stepCount <= MAX_ANCHOR_STEP_COUNT; stepCount += 1) {
    const date = shiftDate(getMonthStart(firstDate), {
      months: -stepCount * monthCount,
      days: day - 1,
    });
    if (date >= MIN_ANCHOR_DATE && Number(date.slice(8)) === day) return date;
  }
  return firstDate;
}

function findEndDate({ endPhrase, duration }, { startDate, firstDate }, context) {
  if (endPhrase) return readDate(endPhrase, { ...context, fromDate: startDate });
  return duration ? shiftDate(shiftDate(firstDate, duration), { days: -1 }) : null;
}

function formatRuleParts(options, date) {
  const rule = formatRepeatRule(
    { weekdays: [], monthlyMode: 'day', ...options },
    createAllDayTimes(date),
  );
  return splitRule(rule);
}

/**
 * @param {object} typedRepeat The results of `takeRepeat` and `takeRepeatLength`.
 * @param {{startDate: string, fromDate: string, time: string | null}} start `startDate` supplies
 *   the days that were not named; the first occurrence is on or after `fromDate`.
 * @param {{today: string, timeZone: string, languageTag: string}} context
 * @returns {{dueAt: string, repeat: object} | null} Null when its end does not exist or is before
 *   its first occurrence.
 */
export function resolveRepeat(typedRepeat, { startDate, fromDate, time }, context) {
  const { frequency, interval, count, isAfterCompletion } = typedRepeat;
  const { timeZone } = context;
  const { FREQ, ...impliedParts } = formatRuleParts({ frequency, interval: 1 }, startDate);
  const dayParts = isAfterCompletion ? {} : (typedRepeat.dayParts ?? impliedParts);
  const date = findFirstDate({ FREQ, ...dayParts }, fromDate);
  const endDate = findEndDate(typedRepeat, { startDate, firstDate: date }, context);
  if (endDate === null ? typedRepeat.endPhrase : endDate < date) return null;

  // A daily rule names no days, which leaves the interval and the end.
  const endMode = endDate ? 'date' : count && 'count';
  const intervalParts = formatRuleParts({ frequency: 'daily', interval }, date);
  const endParts = formatRuleParts({ frequency: 'daily', interval, endMode, endDate, count }, date);
  return {
    dueAt: joinDueAt({ date, time }, timeZone),
    repeat: createRepeat({
      rule: joinRule({ ...intervalParts, ...dayParts, ...endParts, FREQ }),
      startDate: findAnchor(date, Number(dayParts.BYMONTHDAY), typedRepeat),
      time,
      timeZone,
      isAfterCompletion,
    }),
  };
}
