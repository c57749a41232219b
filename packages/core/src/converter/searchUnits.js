import { foldText } from '../searchText.js';
import { CATEGORIES } from './categories.js';

// Shorter words match only the start of a word: "gram" finds kilograms, but "in" not minutes.
const MIN_INFIX_LENGTH = 4;
const SYNONYMS = [
  [/metre/g, 'meter'],
  [/litre/g, 'liter'],
  [/grams/g, 'grammes'],
  [/imperial/g, 'uk british'],
];

const splitWords = (text) => text.split(/[\s()-]+/).filter(Boolean);
const listSpellings = (term) => [
  term,
  ...SYNONYMS.map(([pattern, synonym]) => term.replace(pattern, synonym)),
];

function createEntry(unit, category) {
  const terms = [unit.symbol, unit.name, ...unit.aliases];
  const pluralSymbols = unit.symbol.length > 1 ? [`${unit.symbol}s`] : [];
  const foldedTerms = terms.map(foldText).flatMap(listSpellings);
  const otherTerms = [...pluralSymbols, category.title, ...category.aliases].map(foldText);
  return { unit, terms, foldedTerms, words: [...foldedTerms, ...otherTerms].flatMap(splitWords) };
}

const ENTRIES = CATEGORIES.flatMap((category) =>
  category.units.map((unit) => createEntry(unit, category)),
);

/** Returns 0 for the best kind of match, and -1 for none. */
function rankEntry({ terms, foldedTerms, words }, query) {
  const foldedQuery = foldText(query);
  const queryWords = splitWords(foldedQuery);
  const matchesEach = (isMatch) =>
    queryWords.length > 0 && queryWords.every((part) => words.some((word) => isMatch(word, part)));
  return [
    terms.includes(query),
    foldedTerms.includes(foldedQuery),
    foldedQuery.length > 2 && foldedTerms.includes(`${foldedQuery}s`),
    matchesEach((word, part) => word === part || (part.length > 2 && word === `${part}s`)),
    matchesEach((word, part) => word.startsWith(part)),
    matchesEach(
      (word, part) =>
        word.startsWith(part) || (part.length >= MIN_INFIX_LENGTH && word.includes(part)),
    ),
  ].indexOf(true);
}

/**
 * Finds units of all categories by name, symbol, alias or category, best match first. Case decides
 * only the order ("Mb" and "MB"). Among equal matches, those of `category` come first.
 * @param {string} query
 * @param {import('./categories.js').Category} category Its units are the result of a blank query.
 * @returns {import('./categories.js').Unit[]}
 */
export function searchUnits(query, category) {
  const trimmedQuery = query.trim();
  if (!trimmedQuery) return category.units;
  const isInCategory = ({ unit }) => unit.categoryId === category.id;
  return ENTRIES.map((entry) => ({ unit: entry.unit, rank: rankEntry(entry, trimmedQuery) }))
    .filter(({ rank }) => rank >= 0)
    .sort((left, right) => left.rank - right.rank || isInCategory(right) - isInCategory(left))
    .map(({ unit }) => unit);
}
