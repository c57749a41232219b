import { takeLastValue } from './createScanner.js';
import { compilePhrase, DATE, DATE_UNIT, MONTH, NUMBER, splitPeriod } from './patterns.js';
import { readDate } from './readDate.js';
import { readNumber, readRepeat, REPEAT } from './repeatPhrases.js';

const BOUND = `(?:on |in |from )?(?<phrase>${DATE}|${MONTH})`;
const REPEAT_PATTERN = compilePhrase(`(?<phrase>${REPEAT})`);
const START_PATTERN = compilePhrase(`(?<lead>starting|starts|beginning|from) ${BOUND}`);
const END_PATTERN = compilePhrase(`(?<lead>until|till|ending|ends|through) ${BOUND}`);
const LENGTH_PATTERN = compilePhrase(
  `(?:for |(?=${NUMBER} times))(?<phrase>(?:${NUMBER}|a) (?:times|${DATE_UNIT}))(?! (?:an?|per)\\b)`,
);

function isRepeat({ text, isFirst, isObject, endsClause, wordsBefore, textAfter }) {
  if (isObject || /^\s+(?:except|but|of)\b/i.test(textAfter)) return false;
  if (/\s/.test(text)) return endsClause || isFirst;
  // An adverb is also a name ("Guardian Weekly") or part of a rate ("twice daily").
  const isName = !isFirst && /^[A-Z][a-z]/.test(text);
  return endsClause && !isName && !/^(?:twice|times|\dx)$/i.test(wordsBefore.at(-1) ?? '');
}

function takeBound(scanner, pattern, context) {
  return takeLastValue(scanner, { pattern, type: 'repeat' }, (candidate) => {
    const { phrase, lead, adjoinsSchedule, endsClause, isFirst, wordsBefore } = candidate;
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
  scanner.listCandidates(REPEAT_PATTERN).forEach(scanner.keepInTitle);
  return (
    repeat && {
      ...repeat,
      startPhrase: takeBound(scanner, START_PATTERN, context),
      endPhrase: takeBound(scanner, END_PATTERN, context),
    }
  );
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
