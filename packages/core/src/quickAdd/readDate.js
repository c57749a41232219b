import { casual, GB } from 'chrono-node/en';
import { formatEventTime } from '../calendar/eventTimes.js';
import { joinRule, WEEKDAY_CODES } from '../calendar/rules/ruleParts.js';
import { getOrCompute } from '../getOrCompute.js';
import { findRepeatDate } from '../time/findRepeatDate.js';
import { getMonthStart, shiftDate } from '../time/localDates.js';
import { BARE_DAY, CALENDAR_DATE, compileExact, MONTH, WEEKDAY } from './patterns.js';

// chrono calculates with host-local Dates, so its references avoid the host's clock changes: noon
// for dates, and for delays five days in which no zone changed its offset.
const createReference = (date) => new Date(`${date}T12:00:00`);
const FIXED_REFERENCE_DATE = '2018-06-10';

const CALENDAR_DATE_PATTERN = compileExact(`(?:${WEEKDAY},? )?(${CALENDAR_DATE})`);
const BARE_DAY_PATTERN = compileExact(BARE_DAY);
const MONTH_PATTERN = compileExact(MONTH);
const WEEKDAY_PATTERN = new RegExp(`\\b${WEEKDAY}\\b`);
const OFFSET_PATTERN = /^(?:in )?(\w+ \w+) (from|after|before) (.+)$/;
const SYNONYMS = [
  [/^(?:at )?(?:the )?end of (?:the |this )?/, 'end of '],
  [/^(?:eod|end of day|tonight|this|now)$/, 'today'],
  [/^(?:eow|this week|end of (next )?week)$/, '$1friday'],
  [/^eom$/, 'end of month'],
  [/^(?:the )?day after tomorrow$/, 'in 2 days'],
  [/^a week (?:on |(?=to))/, 'a week from '],
  [/\bwk/, 'week'],
  [/^(?:in )?mid[- ]/, '15 '],
  [/a fortnight/, '2 weeks'],
  [/^next week$/, 'next monday'],
];

const dayFirstByLanguage = new Map();

function isDayFirst(languageTag) {
  return getOrCompute(dayFirstByLanguage, languageTag, () => {
    try {
      const options = { timeZone: 'UTC', calendar: 'gregory', numberingSystem: 'latn' };
      return !/11.*22/.test(
        new Intl.DateTimeFormat(languageTag, options).format(Date.UTC(2000, 10, 22)),
      );
    } catch {
      // Intl rejects malformed tags that some systems report, such as `en-US@posix`.
      return false;
    }
  });
}

function parseComponents(phrase, today, parser = casual) {
  return parser.parse(phrase, createReference(today))[0]?.start;
}

function getLocalMs(components) {
  const [year, month, ...rest] = ['year', 'month', 'day', 'hour', 'minute'].map((name) =>
    components.get(name),
  );
  return Date.UTC(year, month - 1, ...rest);
}

function parseRelativeDate(phrase, today) {
  const components = parseComponents(phrase, today);
  return components ? formatEventTime(getLocalMs(components), true) : null;
}

// Returns the date that `phrase` gives in full. chrono reads "30 February 2028" as a month.
function parseFullDate(phrase, languageTag) {
  const parser = /^\d\d?[-./]/.test(phrase) && isDayFirst(languageTag) ? GB : casual;
  const components = parseComponents(phrase.replace('the ', ''), FIXED_REFERENCE_DATE, parser);
  return components?.isCertain('day') ? formatEventTime(getLocalMs(components), true) : null;
}

/**
 * @param {string} phrase A day and a month.
 * @param {string} [languageTag]
 * @returns {{BYMONTH: number, BYMONTHDAY: number} | null} Null when no year has that day.
 */
export function readMonthDate(phrase, languageTag) {
  const leapDate = parseFullDate(`${phrase}${phrase.includes('/') ? '/' : ' '}2028`, languageTag);
  return (
    leapDate && { BYMONTH: Number(leapDate.slice(5, 7)), BYMONTHDAY: Number(leapDate.slice(8)) }
  );
}

/** Finds the first date on or after `startDate` that the RRULE `parts` select. */
export const findFirstDate = (parts, startDate) =>
  findRepeatDate({ rule: joinRule(parts), startDate }, startDate);

// Passes over months that lack the day, where a repeat would clamp to their last day.
function findExactDate(parts, fromDate) {
  const date = findFirstDate(parts, fromDate);
  const isExact = Number(date.slice(8)) === parts.BYMONTHDAY;
  return isExact ? date : findExactDate(parts, shiftDate(date, { days: 1 }));
}

function readCalendarDate(phrase, { fromDate, languageTag }) {
  if (/\d{4}|\/\d+\//.test(phrase)) return parseFullDate(phrase, languageTag);
  if (BARE_DAY_PATTERN.test(phrase)) {
    const day = Number(phrase.replace(/\D/g, ''));
    return day >= 1 && day <= 31
      ? findExactDate({ FREQ: 'MONTHLY', BYMONTHDAY: day }, fromDate)
      : null;
  }
  const dayParts = readMonthDate(phrase, languageTag);
  return dayParts && findExactDate({ FREQ: 'YEARLY', ...dayParts }, fromDate);
}

function readPeriodEnd(period, today) {
  if (period.endsWith('month')) {
    return shiftDate(getMonthStart(today), { months: period === 'month' ? 1 : 2, days: -1 });
  }
  if (period.endsWith('year')) {
    return shiftDate(`${today.slice(0, 4)}-12-31`, { years: period === 'year' ? 0 : 1 });
  }
  if (!MONTH_PATTERN.test(period)) return null;
  return findFirstDate({ FREQ: 'YEARLY', ...readMonthDate(`1 ${period}`), BYMONTHDAY: -1 }, today);
}

function readWeekday(phrase, BYDAY, { today, fromDate }) {
  const startDate = phrase.includes('next')
    ? findFirstDate({ FREQ: 'WEEKLY', BYDAY: 'MO' }, shiftDate(today, { days: 1 }))
    : fromDate;
  return findFirstDate({ FREQ: 'WEEKLY', BYDAY }, startDate);
}

/**
 * @param {string} typedPhrase A lower-case match of `DATE` or `MONTH`.
 * @param {{today: string, fromDate?: string, languageTag: string}} options A phrase that names
 *   many dates, such as a weekday, gives the first on or after `fromDate`.
 * @returns {string | null} `YYYY-MM-DD`, or null when there is no such date.
 */
export function readDate(typedPhrase, { today, fromDate = today, languageTag }) {
  const phrase = SYNONYMS.reduce((text, synonym) => text.replace(...synonym), typedPhrase);
  const calendarDate = MONTH_PATTERN.test(phrase)
    ? `1 ${phrase}`
    : CALENDAR_DATE_PATTERN.exec(phrase)?.[1];
  const weekdayCode = WEEKDAY_PATTERN.exec(phrase)?.[0].slice(0, 2).toUpperCase();
  if (calendarDate) {
    const date = readCalendarDate(calendarDate, { fromDate, languageTag });
    return !weekdayCode || WEEKDAY_CODES[new Date(date).getUTCDay()] === weekdayCode ? date : null;
  }
  const [, duration, direction, basePhrase] = OFFSET_PATTERN.exec(phrase) ?? [];
  if (duration) {
    const baseDate = readDate(basePhrase, { today, languageTag });
    return (
      baseDate &&
      parseRelativeDate(direction === 'before' ? `${duration} ago` : `in ${duration}`, baseDate)
    );
  }
  if (phrase.startsWith('end of ')) return readPeriodEnd(phrase.slice('end of '.length), today);
  const weekdayCodes = phrase.endsWith('weekend') ? 'SA,SU' : weekdayCode;
  return weekdayCodes
    ? readWeekday(phrase, weekdayCodes, { today, fromDate })
    : parseRelativeDate(phrase, today);
}

/**
 * @param {string} phrase A match of `DELAY`.
 * @returns {number | null} Its length in milliseconds.
 */
export function readDelayMs(phrase) {
  const components = parseComponents(phrase, FIXED_REFERENCE_DATE);
  return components ? getLocalMs(components) - Date.parse(`${FIXED_REFERENCE_DATE}T12:00Z`) : null;
}
