import { takeLastValue } from './createScanner.js';
import {
  compilePhrase,
  DATE,
  DATE_UNIT,
  DAY_PERIOD,
  MONTH,
  NUMBER,
  readNumber,
  splitPeriod,
} from './patterns.js';
import { readDate } from './readDate.js';
import { ADVERB, readRepeat, REPEAT } from './repeatPhrases.js';

const BOUND = `(?:on |in |from )?(?<phrase>${DATE}|${MONTH})`;
const REPEAT_PATTERN = compilePhrase(`(?<phrase>${REPEAT})`);
const START_PATTERN = compilePhrase(`(?<lead>starting|starts|beginning|from) ${BOUND}`);
const END_PATTERN = compilePhrase(`(?<lead>until|till|ending|ends|through) ${BOUND}`);
const LENGTH_PATTERN = compilePhrase(
  `(?:for |(?=${NUMBER} times))(?<phrase>(?:${NUMBER}|a) (?:times|${DATE_UNIT}))(?! (?:an?|per)\\b)`,
);
// A repeat that goes on in one of these ways would be read only in part.
const CONTINUATION = new RegExp(
  `^\\s+(?:except|but|of|(?:and|or)\\s+(?:every|${ADVERB}|${DAY_PERIOD}))\\b`,
  'i',
);

function isRepeat({ text, isFirst, isObject, endsClause, wordsBefore, textAfter }) {
  if (isObject || CONTINUATION.test(textAfter)) return false;
  if (/^(?:and|or)$/i.test(wordsBefore.at(-1) ?? '')) return false;
  if (/\s/.test(text)) return endsClause || isFirst;
  // An adverb is also a name ("Guardian Weekly") or part of a rate ("twice daily").
  const isName = !isFirst && /^[A-Z][a-z]/.test(text);
  return endsClause && !isName && !/^(?:twice|times|\dx)$/i.test(wordsBefore.at(-1) ?? '');
}

function takeBound(scanner, pattern, context) {
  return takeLastValue(scanner, { pattern, type: 'repeat' }, (candidate) => {
    const { phrase, lead, adjoinsSchedule, endsClause, isFirst, wordsBefore } = candidate;
    // The time is taken later, so it is still text here.
    const followsSchedule = adjoinsSchedule || /\d|^[ap]m$/i.test(wordsBefore.at(-1) ?? '');
    const isBound = (endsClause || isFirst) && (lead !== 'from' || followsSchedule);
    return isBound && readDate(phrase, context) ? phrase : null;
  });
}

/**
 * Takes the last repeat with its start and end dates. Other repeat phrases stay in the title whole.
 * @param {object} scanner
 * @param {{today: string, languageTag: string}} context
 * @returns {object | null} The result of `readRepeat` with `period`, `startPhrase` and `endPhrase`.
 */
export function takeRepeat(scanner, context) {
  const repeat = takeLastValue(
    scanner,
    { pattern: REPEAT_PATTERN, type: 'repeat' },
    (candidate) => {
      const value = isRepeat(candidate) ? readRepeat(candidate.phrase) : null;
      return value && { ...value, period: splitPeriod(candidate.phrase).period };
    },
  );
  const otherCandidates = scanner.listCandidates(REPEAT_PATTERN);
  otherCandidates.forEach(scanner.keepInTitle);
  if (repeat) {
    const startPhrase = takeBound(scanner, START_PATTERN, context);
    return { ...repeat, startPhrase, endPhrase: takeBound(scanner, END_PATTERN, context) };
  }
  if (otherCandidates.some(isRepeat)) {
    [START_PATTERN, END_PATTERN].flatMap(scanner.listCandidates).forEach(scanner.keepInTitle);
  }
  return null;
}

/**
 * Takes "10 times" or "for 3 weeks" after a repeat. Before one, they describe each occurrence.
 * @param {object} scanner
 * @returns {{count?: number, duration?: object} | null}
 */
export function takeRepeatLength(scanner) {
  const repeatIndex = scanner.listParts().find(({ type }) => type === 'repeat').index;
  return takeLastValue(scanner, { pattern: LENGTH_PATTERN, type: 'repeat' }, (candidate) => {
    const [number, unit] = candidate.phrase.split(' ');
    const count = readNumber(number);
    if (count === 0 || candidate.index < repeatIndex || !candidate.adjoinsSchedule) return null;
    return unit === 'times' ? { count } : { duration: { [unit]: count } };
  });
}
