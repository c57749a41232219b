import { LIMITS } from '@daysheaf/config';
import { splitTaskLines } from '../quickAdd/splitTaskLines.js';
import { validateFields } from '../records/validateFields.js';
import { getItemKey } from './getItemKey.js';
import { parseItem } from './parseItem.js';
import { shoppingItemCollection } from './shoppingCollections.js';

const CHECKBOX = '☐';
const QUANTITY_SEPARATOR = ' — ';
const HEADING_PATTERN = /^#+ |:$/;
// A longer line cannot be valid, so the patterns need not run on it.
const MAX_LINE_LENGTH = 3 * (LIMITS.shoppingItemTextLength + LIMITS.shoppingQuantityLength);

/** @type {(text: string) => string} On one line, trimmed and with single spaces. */
export const collapseSpaces = (text) => text.replace(/[\s\u200b]+/g, ' ').trim();

/**
 * @param {string} name The list's name.
 * @param {{text: string, qty: string | null}[]} items
 * @returns {string} Plain text that `parseListText` reads back.
 */
export function formatListText(name, items) {
  const formatLine = ({ text, qty }) => `${CHECKBOX} ${text}${qty ? QUANTITY_SEPARATOR + qty : ''}`;
  return [`${name}:`, ...items.map(formatLine)].join('\n');
}

function listItemLines(input) {
  const rows = input
    .split(/[\n\r\u2028\u2029]/)
    .map(collapseSpaces)
    .filter(Boolean);
  return rows.flatMap((row, index) => {
    const [line] = splitTaskLines(row);
    const isHeading = rows.length > 1 && HEADING_PATTERN.test(row) && (index === 0 || line === row);
    return line && !isHeading ? { line, isShared: row.startsWith(CHECKBOX) } : [];
  });
}

function parseLine({ line, isShared }, isName) {
  if (line.length > MAX_LINE_LENGTH || isName(line)) return { text: line, qty: null };
  const index = isShared ? line.lastIndexOf(QUANTITY_SEPARATOR) : -1;
  if (index < 0) return parseItem(line);
  return { text: line.slice(0, index), qty: line.slice(index + QUANTITY_SEPARATOR.length) };
}

// Two pasted recipes can need the same ingredient.
function combineRepeatedItems(items) {
  const itemsByKey = new Map();
  for (const item of items) {
    const earlierItem = itemsByKey.get(getItemKey(item));
    const qty = [earlierItem?.qty, item.qty].filter(Boolean).join(' + ') || null;
    itemsByKey.set(getItemKey(item), { text: (earlierItem ?? item).text, qty });
  }
  return [...itemsByKey.values()];
}

function findError(items) {
  for (const [index, item] of items.entries()) {
    const [message] = Object.values(validateFields(shoppingItemCollection, item));
    if (message) return items.length > 1 ? `Item ${index + 1}: ${message}` : message;
  }
  return undefined;
}

/**
 * Reads one item from each typed or pasted line, without list markers and headings.
 * @param {string} input
 * @param {(line: string) => boolean} [isName] Whether a whole line is a name, with no quantity.
 * @returns {{items: {text: string, qty: string | null}[], error?: string}} No two items have the
 *   same key. With `error`, which is for the user, there are none.
 */
export function parseListText(input, isName = () => false) {
  const lines = listItemLines(input);
  if (lines.length > LIMITS.pastedShoppingItemCount) {
    return { items: [], error: `Add up to ${LIMITS.pastedShoppingItemCount} items at a time.` };
  }
  const items = combineRepeatedItems(lines.map((line) => parseLine(line, isName)));
  const error = findError(items);
  return error ? { items: [], error } : { items };
}
