import { takeLastValue } from './createScanner.js';
import {
  addBoundaries,
  BARE_DAY,
  compileExact,
  compilePhrase,
  DATE,
  DAY_PERIOD,
  DELAY,
  END_OF_DAY,
  MONTH_DATE,
  NAMED_DATE,
  RELATIVE_DATE,
  SHORT_NUMERIC_DATE,
  splitPeriod,
  TIME,
} from './patterns.js';
import { readDate, readDelayMs } from './readDate.js';

// "on" and "by" can also finish a verb: "turn the heating on tomorrow", "stop by tomorrow".
const LEAD = `(?:due:? )?(?:on (?=${NAMED_DATE})|(?<!\\b(?:stop|drop|swing|come|pop)\\s)by |before )?`;
const PHRASE = `(?<phrase>${DATE}(?: (?:in the )?${DAY_PERIOD})?)`;
const DATE_PATTERN = compilePhrase(
  `(?<lead>for |${LEAD})(?:${END_OF_DAY} (?:on )?)?${PHRASE}(?: (?:by )?${END_OF_DAY}|\\.(?= (?:at )?\\d))?`,
);
const DELAY_PATTERN = compilePhrase(`(?:due )?(?<phrase>${DELAY})`);
const RANGE_WORD = ' (?:[-–&]|to|until|till|through|or|and) ';
const RANGE_PATTERN = compilePhrase(
  [
    `${DATE}(?:${RANGE_WORD}${DATE}){1,3}`,
    `(?:from|between) \\d{1,2}${RANGE_WORD}(?:${MONTH_DATE}|${TIME})`,
    `${TIME}${RANGE_WORD}${TIME}`,
  ].join('|'),
);

const RELATIVE_PATTERN = compileExact(`${RELATIVE_DATE}(?: ${DAY_PERIOD})?`);
const BARE_DAY_PATTERN = compileExact(BARE_DAY);
const SHORT_NUMERIC_PATTERN = compileExact(SHORT_NUMERIC_DATE);
const FRACTION = compileExact('1/[2348]|2/3|3/[48]|[57]/8|24/7');
const TIME_AFTER = new RegExp(`^,?\\s+(?:(?:at\\s+|@\\s*)\\d|(?:at\\s+)?${TIME})`, 'i');
const TIME_PATTERN = new RegExp(addBoundaries(TIME), 'i');
const HOLIDAY = compileExact(
  '(?:black|good) friday|(?:cyber|easter) monday|(?:easter|palm) sunday|shrove tuesday|ash wednesday',
);
// Capitals that a date does not need mark an acronym or the name of a work.
const NAME = /^(?:[a-z]+\s+)?(?:SAT|SUN)$|^in\s+\w+\s+[A-Z][a-z]|^The\s+Day/;

function isName({ text, wordsBefore }) {
  return NAME.test(text) || HOLIDAY.test(`${wordsBefore.at(-1)} ${text}`.toLowerCase());
}

// Whether the phrase describes the word after it, as in "Friday meeting" or "end of year review".
function isAdjective({ phrase, lead, isFirst, endsClause, textAfter }) {
  if (endsClause) return false;
  if (isFirst && (lead || /^(?:this|next)|\d{4}/.test(phrase) || TIME_PATTERN.test(textAfter)))
    return false;
  return !RELATIVE_PATTERN.test(phrase) || /^(?:(?:the )?end|eo|next)/.test(phrase);
}

function isDueDate(candidate) {
  const { text, phrase, lead, isObject, wordsBefore, textAfter } = candidate;
  if ((isObject && !lead) || isName(candidate) || isAdjective(candidate)) return false;
  if (TIME_AFTER.test(textAfter) || TIME_PATTERN.test(wordsBefore.at(-1) ?? '')) return true;

  // These have other meanings, so without a time they need a preposition.
  if (FRACTION.test(phrase)) return /on|due/.test(lead);
  const isAmbiguous = SHORT_NUMERIC_PATTERN.test(phrase)
    ? phrase.endsWith('/16') || phrase.split('/').every((number) => number <= 12)
    : BARE_DAY_PATTERN.test(phrase) || /^(?:for\s+)?(?:sat|sun)$/.test(text);
  return !isAmbiguous || (lead !== '' && lead !== 'for');
}

/**
 * Leaves ranges and alternatives, such as "Monday or Tuesday", in the title.
 * @param {object} scanner
 */
export function keepRanges(scanner) {
  scanner.listCandidates(RANGE_PATTERN).forEach(scanner.keepInTitle);
}

/**
 * Takes the last due date. One after "for" counts only when there is no other.
 * @param {object} scanner
 * @param {{today: string, languageTag: string}} context
 * @returns {{phrase: string, period?: string} | null} A phrase for `readDate`, and the part of the
 *   day that was named with it.
 */
export function takeDate(scanner, context) {
  const takeDateWhere = (acceptsLead) =>
    takeLastValue(scanner, { pattern: DATE_PATTERN, type: 'due' }, (candidate) => {
      if (!acceptsLead(candidate.lead) || !isDueDate(candidate)) return null;
      const { phrase, period } = splitPeriod(candidate.phrase);
      const date = readDate(phrase, context);
      if (date === null || (date < context.today && !/due|by/.test(candidate.lead))) return null;
      return { phrase, period };
    });
  return takeDateWhere((lead) => lead !== 'for') ?? takeDateWhere((lead) => lead === 'for');
}

/**
 * @param {object} scanner
 * @returns {number | null} The milliseconds of a phrase such as "in 2 hours".
 */
export function takeDelayMs(scanner) {
  return takeLastValue(scanner, { pattern: DELAY_PATTERN, type: 'due' }, ({ text, phrase }) =>
    NAME.test(text) ? null : readDelayMs(phrase),
  );
}
