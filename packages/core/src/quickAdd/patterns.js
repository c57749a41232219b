// The allow-list of date and time phrases, as regular expression sources in which a space stands
// for any white space. chrono reads only text that one of them has matched.

const compiledPatterns = [];

/** Compiles a pattern, and lists it for `prepareQuickAdd`. */
export function compilePattern(source, flags) {
  compiledPatterns.push(new RegExp(source, flags));
  return compiledPatterns.at(-1);
}

/** Lists the results of `compilePattern`. */
export const listCompiledPatterns = () => [...compiledPatterns];

/** Joins sources into a group that matches any of them, preferring earlier ones. */
export const joinChoices = (...sources) => `(?:${sources.join('|')})`;

/** Wraps `source` in word boundaries that no URL, address, file name or possessive has inside. */
export const addBoundaries = (source) =>
  `(?<=(?:^|\\s)\\(?)(?:${source})(?=[,.;:!?)]{0,3}(?:\\s|$))`;

/** Compiles a pattern that finds `source` as whole words. */
export const compilePhrase = (source) =>
  compilePattern(addBoundaries(source.replaceAll(' ', '\\s+')), 'gi');

/** Compiles a pattern that matches when a whole phrase is one of `sources`. */
export const compileExact = (...sources) => compilePattern(`^${joinChoices(...sources)}$`);

export const NUMBER_WORDS = 'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve';
export const POSITION_WORDS = 'first|second|third|fourth|fifth';
export const NUMBER = `(?:\\d{1,3}|${NUMBER_WORDS})`;
export const DATE_UNIT = '(?:day|week|month|year)s?';
export const END_OF_DAY = '(?:eod|cob|(?:the )?end of (?:the )?day)';
export const DAY_PERIOD = '(?:morning|afternoon|evening|night)';
export const WEEKDAY =
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)';
export const MONTH = joinChoices(
  'january|february|march|april|may|june|july|august|september|october|november|december',
  'jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec',
);
export const ORDINAL = '\\d{1,2}(?:st|nd|rd|th)';

const MERIDIEM = '[ap](?:m|\\.m\\.?)';
const DAY = `(?:${ORDINAL}|\\d{1,2}\\b(?![:.]\\d| ${MERIDIEM}(?!\\w)))`;

export const MONTH_DATE = joinChoices(
  `(?:the )?${DAY} (?:of )?${MONTH}(?! ${DAY}(?! times))`,
  `${MONTH}\\.? (?:the )?${DAY}`,
);
export const SHORT_NUMERIC_DATE = '\\d{1,2}/\\d{1,2}';
export const BARE_DAY = `(?:the )?${ORDINAL}`;
export const CALENDAR_DATE = joinChoices(
  `${MONTH_DATE}(?:,? (?:19|20)\\d\\d)?`,
  '20\\d\\d[-/]\\d\\d[-/]\\d\\d',
  '\\d{1,2}[-./]\\d{1,2}[-./]20\\d\\d',
  `${SHORT_NUMERIC_DATE}(?:/\\d\\d)?`,
  BARE_DAY,
);

/** Dates that may follow "on". */
export const NAMED_DATE = joinChoices(
  `(?:${WEEKDAY},? )?${CALENDAR_DATE}`,
  `${WEEKDAY} (?:this|next) week`,
  `(?:this coming |this |next week (?:on )?|next )?${WEEKDAY}`,
);

export const RELATIVE_DATE = joinChoices(
  '(?:the )?day after tomorrow|today|tonight|tomorrow|tmrw?|eo[dwm]',
  `this (?:weekend|week|${DAY_PERIOD})|(?:at|on|over) the weekend|next (?:weekend|week|month|year)`,
  '(?:at )?(?:the )?end of (?:the |this |next )?(?:day|week|month|year)',
  `(?:at )?(?:the )?end of ${MONTH}|(?:in )?mid(?:-| )${MONTH}`,
  `(?:in|within) (?:(?:${NUMBER}|a|a couple of|a few) (?:${DATE_UNIT}|wks?)|a fortnight)`,
  `(?:in )?(?:${NUMBER}|a) ${DATE_UNIT} (?:from|after|before) (?:now|today|tomorrow|${NAMED_DATE})`,
  `(?<!\\bfor\\s)a week (?:today|tomorrow|on ${WEEKDAY})`,
);
export const DATE = joinChoices(NAMED_DATE, RELATIVE_DATE);

const MINUTES = `(?:\\d{1,3}\\s*|(?:${NUMBER_WORDS}) )min(?:ute)?s?`;
const HOURS = `(?:\\d{1,2}(?:\\.5)?\\s*|(?:${NUMBER_WORDS}|an|half an) )(?:hours?|hrs?|h)`;

export const DELAY = `in (?:${HOURS}(?: (?:and )?${MINUTES})?|${MINUTES})`;
export const EXPLICIT_TIME = `\\d{1,2}(?:[:.]?\\d\\d)?\\s?${MERIDIEM}|\\d{1,2} o['’]?clock`;
export const TIME = joinChoices(EXPLICIT_TIME, '\\d{1,2}:\\d\\d|(?:12 )?noon|midday|midnight');

const PERIOD_SUFFIX = new RegExp(` (?:in the |at )?(${DAY_PERIOD})$`);

/**
 * @param {string} phrase For example `friday evening`.
 * @returns {{phrase: string, period?: string}} The phrase and the part of the day that ends it.
 */
export function splitPeriod(phrase) {
  return { phrase: phrase.replace(PERIOD_SUFFIX, ''), period: PERIOD_SUFFIX.exec(phrase)?.[1] };
}

/**
 * @param {string} word A cardinal or ordinal number in digits or letters.
 * @returns {number} Its value; -1 for the last position.
 */
export function readNumber(word) {
  const findValue = (words) => words.split('|').indexOf(word) + 1;
  const value = { other: 2, a: 1, last: -1, end: -1 }[word];
  return value || findValue(NUMBER_WORDS) || findValue(POSITION_WORDS) || parseInt(word, 10);
}
