import { addBoundaries, compilePattern, DATE, joinChoices, NUMBER, TIME } from './patterns.js';

const PART_MASK = '\uFFFC';
const TEXT_MASK = '_';
const QUOTATION =
  /(?<![\p{L}\p{N}])(?:["“„][^"“”]*["“”]|«[^«»]*»|`[^`]*`|['‘].*?['’](?![\p{L}\p{N}]))/gu;

const EMOJI_START = '[\\u2600-\\u27BF\\uD83C-\\uD83E]';

// A phrase that any other word follows describes that word, as in "weekly report".
const CLAUSE_END = compilePattern(
  `^\\s*(?:$|[,.;:!?()@${PART_MASK}]|[-–—]\\s|https?:|${EMOJI_START}|${joinChoices(
    'about|after|and|around|at|before|by|for|from|if|in|on|re|regarding|so|then|to|via|with|the',
    `starting|starts|beginning|until|till|ending|please|${NUMBER} times`,
    DATE,
    TIME,
  )}(?![\\w'’-]))`,
  'i',
);

// A phrase after one of these words is what the task is about, as in "notes from Friday".
const OBJECT_MARKER = new RegExp(
  `^${joinChoices(
    'the|my|your|his|our|their|some|any|last|past|every!?|each|other',
    'of|from|to|about|since|after|until|till|through|between|than|except|starting',
  )}$`,
  'i',
);

const escapePattern = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/**
 * A phrase and its surroundings.
 * @typedef {object} Candidate
 * @property {number} index
 * @property {string} text As typed.
 * @property {string} phrase The pattern's `phrase` group, in lower case with single spaces.
 * @property {string} lead Likewise its `lead` group: a preposition, or an empty string.
 * @property {string[]} wordsBefore
 * @property {string} textAfter
 * @property {boolean} isFirst Whether no title text precedes it.
 * @property {boolean} isObject Whether the preceding word makes it a noun of the title.
 * @property {boolean} endsClause
 * @property {boolean} adjoinsSchedule Whether a date or a repeat was taken beside it.
 */

/**
 * Creates a scanner that finds phrases in `text`, apart from quoted, ignored and taken ones.
 * @param {string} text
 * @param {string[]} ignoredTexts
 * @returns {object} `listCandidates(pattern)`, `takePart(candidate, type)`, `keepInTitle(candidate)`
 *   and `listParts()`.
 */
export function createScanner(text, ignoredTexts) {
  const parts = [];
  let maskedText = text.replace(QUOTATION, (quotation) => TEXT_MASK.repeat(quotation.length));
  for (const ignoredText of [...ignoredTexts].sort((left, right) => right.length - left.length)) {
    const pattern = new RegExp(addBoundaries(escapePattern(ignoredText)), 'g');
    maskedText = maskedText.replace(pattern, PART_MASK.repeat(ignoredText.length));
  }

  function maskCandidate({ index, text: { length } }, mask) {
    maskedText =
      maskedText.slice(0, index) + mask.repeat(length) + maskedText.slice(index + length);
  }

  const areAdjacent = (left, right) =>
    left.index < right.index &&
    /^,?\s+$/.test(text.slice(left.index + left.text.length, right.index));

  function createCandidate({ 0: matchedText, index, groups }) {
    const span = { index, text: matchedText };
    const readGroup = (name) => (groups?.[name] ?? '').toLowerCase().replace(/\s+/g, ' ').trim();
    const wordsBefore = maskedText.slice(0, index).match(/[^\s(]+/g) ?? [];
    const textAfter = maskedText.slice(index + matchedText.length);
    return {
      ...span,
      phrase: readGroup('phrase'),
      lead: readGroup('lead'),
      wordsBefore,
      textAfter,
      isFirst: wordsBefore.every((word) => word.startsWith(PART_MASK)),
      isObject: wordsBefore.at(-1) === 'a' || OBJECT_MARKER.test(wordsBefore.at(-1) ?? ''),
      endsClause: CLAUSE_END.test(textAfter),
      adjoinsSchedule: parts.some(
        (part) =>
          (part.type === 'due' || part.type === 'repeat') &&
          (areAdjacent(part, span) || areAdjacent(span, part)),
      ),
    };
  }

  return {
    listCandidates: (pattern) => [...maskedText.matchAll(pattern)].map(createCandidate),
    listParts: () => [...parts].sort((left, right) => left.index - right.index),
    keepInTitle: (candidate) => maskCandidate(candidate, TEXT_MASK),
    takePart(candidate, type) {
      parts.push({ type, index: candidate.index, text: candidate.text });
      maskCandidate(candidate, PART_MASK);
    },
  };
}

/**
 * Takes the last phrase of `pattern` for which `readValue` does not return null.
 * @param {object} scanner
 * @param {{pattern: RegExp, type: string}} options
 * @param {(candidate: Candidate) => unknown} readValue
 * @returns {unknown} That value, or null.
 */
export function takeLastValue(scanner, { pattern, type }, readValue) {
  for (const candidate of scanner.listCandidates(pattern).reverse()) {
    const value = readValue(candidate);
    if (value === null) continue;
    scanner.takePart(candidate, type);
    return value;
  }
  return null;
}
