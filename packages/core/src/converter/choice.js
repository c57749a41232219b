import * as v from 'valibot';
import { CATEGORIES, getCategory } from './categories.js';

/**
 * @typedef {{categoryId: string, pairs: Record<string, {from: string, to: string}>}} Choice
 *   The last category, and the last unit ids by category id.
 * @typedef {import('./categories.js').Unit} Unit
 */

/** The schema of a stored `Choice`. It accepts unknown ids, which `resolveChoice` ignores. */
export const CHOICE_SCHEMA = v.object({
  categoryId: v.string(),
  pairs: v.record(v.string(), v.object({ from: v.string(), to: v.string() })),
});

/** @type {Choice} */
export const EMPTY_CHOICE = { categoryId: CATEGORIES[0].id, pairs: {} };

/**
 * Looks up the category and the units of a choice. An unknown id selects the default.
 * @param {Choice} choice
 * @returns {{category: import('./categories.js').Category, from: Unit, to: Unit}}
 */
export function resolveChoice({ categoryId, pairs }) {
  const category = getCategory(categoryId);
  const findUnit = (unitId) => category.units.find(({ id }) => id === unitId);
  const storedPair = pairs[category.id];
  const isKnown = findUnit(storedPair?.from) && findUnit(storedPair?.to);
  const pair = isKnown ? storedPair : category.defaultPair;
  return { category, from: findUnit(pair.from), to: findUnit(pair.to) };
}

/**
 * Sets one side to `unit` and switches to its category. Choosing the other side's unit swaps them.
 * @param {Choice} choice
 * @param {'from' | 'to'} side
 * @param {Unit} unit
 * @returns {Choice}
 */
export function chooseUnit(choice, side, { id, categoryId }) {
  const units = resolveChoice({ ...choice, categoryId });
  const otherSide = side === 'from' ? 'to' : 'from';
  const otherUnit = units[otherSide].id === id ? units[side] : units[otherSide];
  const pair = { [side]: id, [otherSide]: otherUnit.id };
  return { categoryId, pairs: { ...choice.pairs, [categoryId]: pair } };
}
