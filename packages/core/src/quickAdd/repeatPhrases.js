import { LIMITS } from '@daysheaf/config';
import {
  DAY_PERIOD,
  joinChoices,
  MONTH_DATE,
  NUMBER_WORDS,
  ORDINAL,
  POSITION_WORDS,
  TIME,
  WEEKDAY,
  readNumber,
} from './patterns.js';
import { readMonthDate } from './readDate.js';

const UNITS = {
  day: ['daily', 1],
  week: ['weekly', 1],
  fortnight: ['weekly', 2],
  month: ['monthly', 1],
  quarter: ['monthly', 3],
  year: ['yearly', 1],
};
const UNIT_BY_ADVERB = {
  daily: 'day',
  everyday: 'day',
  weekly: 'week',
  biweekly: 'fortnight',
  fortnightly: 'fortnight',
  monthly: 'month',
  quarterly: 'quarter',
  yearly: 'year',
  annually: 'year',
};
const WORKDAY_CODES = 'MO,TU,WE,TH,FR';
const WEEK_NAMES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

const createList = (item) => `${item}(?:(?:,? (?:and|&) |[,/]\\s*| )${item}){0,6}`;

const POSITION = `(?:${ORDINAL}|${POSITION_WORDS}|last)`;
const WORKDAY = '(?:week|work|work |working |business )day';
const EVERY = '(?:every!?|each)';
const INTERVAL = `(?:other|${ORDINAL}|\\d+|${NUMBER_WORDS}|second|third)`;
const UNIT = joinChoices(...Object.keys(UNITS));
export const ADVERB = joinChoices(...Object.keys(UNIT_BY_ADVERB));
const WEEKDAY_RANGE = `(${WEEKDAY})(?:\\s?[-–]\\s?| (?:to|through) )(${WEEKDAY})`;
const PLURAL_DAYS = `(?:${createList(`${WEEKDAY}(?<=day)s`)}|${WORKDAY}s|weekends)`;
const SHORT_INTERVAL = `(?:${EVERY} (?:${INTERVAL} )?(?:hour|hr|minute|min)s?|hourly)`;
const WEEK_DAYS = `(?:${WEEKDAY_RANGE}|${createList(`${WEEKDAY}s?`)}|${WORKDAY}s?|weekends?)`;
const MONTH_DAYS = `${createList(`(?:the )?${POSITION}`)}(?: (?:${WEEKDAY}|${WORKDAY}|day))?`;
const DAYS = joinChoices(MONTH_DATE, MONTH_DAYS, WEEK_DAYS);
const AFTER_COMPLETION = ' after (?:completion|completing|completed|done)';

/** The allow-list of repeat phrases. */
export const REPEAT = `(?:due )?${joinChoices(
  `(?:on |by |${EVERY} )?${MONTH_DAYS} (?:of the|(?:of )?${EVERY}(?: ${INTERVAL})?) months?`,
  `(?:at )?(?:the )?end of ${EVERY} month`,
  `(?:${EVERY} (?:${INTERVAL} )?${UNIT}s?|once a ${UNIT}|${ADVERB})(?: on ${DAYS})?`,
  `${EVERY} (?:other )?(?:${DAYS}|${DAY_PERIOD})`,
  `on ${PLURAL_DAYS}|${PLURAL_DAYS}(?= (?:at \\d|${TIME}))`,
  SHORT_INTERVAL,
  `(?:${INTERVAL}|a) ${UNIT}s?(?=${AFTER_COMPLETION})`,
)}(?: (?:in the )?${DAY_PERIOD}|${AFTER_COMPLETION})?`;

const ADVERB_PATTERN = new RegExp(ADVERB);
// In "last day" and "2nd day of the month", "day" is not the unit that repeats.
const INTERVAL_PATTERN = new RegExp(
  `\\b(?:(${INTERVAL}) )?(?<!(?:last|first|\\b1st|work|working|business) )(${UNIT})s?\\b(?! (?:of|every|each))`,
);
const MONTH_DATE_PATTERN = new RegExp(`\\b${MONTH_DATE}\\b`);
const POSITION_PATTERN = new RegExp(`\\b(?:${POSITION}|end)\\b`, 'g');
const WEEKDAY_PATTERN = new RegExp(`\\b${WEEKDAY}s?\\b`, 'g');
const RANGE_PATTERN = new RegExp(WEEKDAY_RANGE);
const SHORT_INTERVAL_PATTERN = new RegExp(SHORT_INTERVAL);
const WORKDAY_PATTERN = new RegExp(WORKDAY);

function expandWeekdayRange(_, firstName, lastName) {
  const [firstIndex, lastIndex] = [firstName, lastName].map((name) =>
    WEEK_NAMES.indexOf(name.slice(0, 3)),
  );
  const getOffset = (index) => (index - firstIndex + 7) % 7;
  return WEEK_NAMES.filter((name, index) => getOffset(index) <= getOffset(lastIndex)).join();
}

// Returns the frequency that the named days imply, and null `dayParts` when they do not exist.
function readDays(phrase) {
  const monthDate = MONTH_DATE_PATTERN.exec(phrase)?.[0];
  if (monthDate) return { frequency: 'yearly', dayParts: readMonthDate(monthDate) };

  const names =
    phrase
      .replace('weekend', 'sat')
      .replace(RANGE_PATTERN, expandWeekdayRange)
      .match(WEEKDAY_PATTERN) ?? [];
  const codes = WEEK_NAMES.filter((prefix) => names.some((name) => name.startsWith(prefix))).map(
    (name) => name.slice(0, 2).toUpperCase(),
  );
  const BYDAY = WORKDAY_PATTERN.test(phrase) ? WORKDAY_CODES : codes.join();
  const positions = [...new Set(phrase.match(POSITION_PATTERN)?.map(readNumber))];
  if (positions.length === 0) return BYDAY ? { frequency: 'weekly', dayParts: { BYDAY } } : {};
  return { frequency: 'monthly', dayParts: createMonthlyParts(positions, BYDAY) };
}

function createMonthlyParts(positions, BYDAY) {
  if (positions.some((position) => position === 0 || position > (BYDAY ? 5 : 31))) return null;
  if (!BYDAY) return { BYMONTHDAY: positions.join() };
  if (BYDAY === WORKDAY_CODES) return { BYDAY, BYSETPOS: positions.join() };
  return { BYDAY: positions.map((position) => position + BYDAY).join() };
}

/**
 * @param {string} typedPhrase A lower-case match of `REPEAT`.
 * @returns {{frequency: string, interval: number, dayParts?: object, isAfterCompletion: boolean} |
 *   null} `dayParts` has the RRULE parts of named days. Null when no task can repeat that way.
 */
export function readRepeat(typedPhrase) {
  if (SHORT_INTERVAL_PATTERN.test(typedPhrase)) return null;
  const phrase = typedPhrase.replace(ADVERB_PATTERN, (adverb) => UNIT_BY_ADVERB[adverb]);
  const [, number = phrase.includes('other') ? '2' : '1', unit] =
    INTERVAL_PATTERN.exec(phrase) ?? [];
  const { frequency: dayFrequency, dayParts } = readDays(phrase.replace(INTERVAL_PATTERN, ''));
  const [frequency, unitCount] = UNITS[unit] ?? [dayFrequency ?? 'daily', 1];
  const interval = readNumber(number) * unitCount;
  const isAfterCompletion = /!| after /.test(phrase);
  if (interval < 1 || interval > LIMITS.repeatInterval || dayParts === null) return null;
  if (dayParts && (dayFrequency !== frequency || isAfterCompletion)) return null;
  return { frequency, interval, dayParts, isAfterCompletion };
}
