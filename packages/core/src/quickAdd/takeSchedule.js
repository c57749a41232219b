import { MINUTE_MS } from '@daysheaf/config';
import { formatUtcTime } from '../calendar/eventTimes.js';
import { joinDueAt } from '../tasks/dueDates.js';
import { getInstantMs, getLocalDate, getLocalTime, shiftDate } from '../time/localDates.js';
import { readDate } from './readDate.js';
import { resolveRepeat } from './resolveRepeat.js';
import { keepRanges, takeDate, takeDelayMs } from './takeDate.js';
import { takeRepeat, takeRepeatLength } from './takeRepeat.js';
import { NIGHT_END_TIME, resolveTime, takeTime } from './takeTime.js';

// "this" is what `splitPeriod` leaves of "this evening".
const TODAY_PHRASES = ['today', 'tonight', 'this'];

function takeDelayedDueAt(scanner, nowMs) {
  const delayMs = takeDelayMs(scanner);
  return delayMs === null ? null : formatUtcTime(nowMs - (nowMs % MINUTE_MS) + delayMs);
}

/**
 * Takes a repeat, a date and a time from anywhere in the text and combines them.
 * @param {object} scanner
 * @param {{nowMs: number, timeZone: string, languageTag: string}} options
 * @returns {{dueAt: string | null, repeat: object | null} | null} Null when the repeat that was
 *   taken has no occurrence.
 */
export function takeSchedule(scanner, { nowMs, timeZone, languageTag }) {
  const today = getLocalDate(nowMs, timeZone);
  const context = { today, timeZone, languageTag };
  const typedRepeat = takeRepeat(scanner, context);
  keepRanges(scanner);
  const typedDate = typedRepeat?.startPhrase
    ? { phrase: typedRepeat.startPhrase }
    : takeDate(scanner, context);
  const typedTime = takeTime(scanner);
  if (!typedRepeat && !typedDate && !typedTime) {
    return { dueAt: takeDelayedDueAt(scanner, nowMs), repeat: null };
  }

  const datePeriod = typedTime && typedDate?.phrase === 'tonight' ? 'night' : typedDate?.period;
  const isToday = !typedRepeat && TODAY_PHRASES.includes(typedDate?.phrase);
  const time = resolveTime(typedTime, {
    period: typedTime?.period ?? datePeriod ?? typedRepeat?.period,
    earliestTime: isToday ? getLocalTime(nowMs, timeZone) : undefined,
  });
  const hasTimePassed = time !== null && getInstantMs(today, time, timeZone) < nowMs;
  const earliestDate = hasTimePassed ? shiftDate(today, { days: 1 }) : today;
  const isAfterMidnight = datePeriod === 'night' && time !== null && time < NIGHT_END_TIME;
  // A passed time moves a weekday by a week, but never today's calendar date by a month or a year.
  const fromDate = isAfterMidnight || /\d/.test(typedDate?.phrase ?? '') ? today : earliestDate;
  const date = typedDate && readDate(typedDate.phrase, { ...context, fromDate });
  if (!typedRepeat) {
    const dueDate = isAfterMidnight ? shiftDate(date, { days: 1 }) : (date ?? earliestDate);
    return { dueAt: joinDueAt({ date: dueDate, time }, timeZone), repeat: null };
  }

  const length = typedRepeat.endPhrase ? null : takeRepeatLength(scanner);
  const start = { startDate: date ?? today, fromDate: date ?? earliestDate, time };
  return resolveRepeat({ ...typedRepeat, ...length }, start, context);
}
