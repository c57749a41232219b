import { getOrCompute } from '../getOrCompute.js';

const keysByItem = new WeakMap();

const computeKey = ({ text }) =>
  text.normalize('NFC').toLowerCase().replace(/’/g, "'").replace(/\s+/g, ' ').trim();

/**
 * @param {{text: string}} item
 * @returns {string} Equal for shopping items that differ only in case and spacing. Accents count,
 *   since "pâte" is not "pâté".
 */
export const getItemKey = (item) => getOrCompute(keysByItem, item, computeKey);
