import { LIMITS } from '@daysheaf/config';
import { validateFields } from '../records/validateFields.js';
import { getItemKey } from './getItemKey.js';
import { parseItem } from './parseItem.js';
import { shoppingItemCollection } from './shoppingCollections.js';
import { CHECKBOX, QUANTITY_SEPARATOR, splitItemLines } from './splitItemLines.js';

const COUNT_MESSAGE = `Add up to ${LIMITS.pastedShoppingItemCount} items at a time.`;

/**
 * @param {string} name The list's name.
 * @param {{text: string, qty: string | null}[]} items
 * @returns {string} Plain text that `parseListText` reads back.
 */
export function formatListText(name, items) {
  const formatLine = ({ text, qty }) => `${CHECKBOX} ${text}${qty ? QUANTITY_SEPARATOR + qty : ''}`;
  return [`${name}:`, ...items.map(formatLine)].join('\n');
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
 * Reads the items of typed or pasted text, without list markers and headings.
 * @param {string} input
 * @param {(line: string) => boolean} [isName] Whether a whole line is a name, with no quantity.
 * @returns {{items: {text: string, qty: string | null}[], error?: string}} No two items have the
 *   same key. With `error`, which is for the user, there are none.
 */
export function parseListText(input, isName = () => false) {
  if (input.length > LIMITS.pastedShoppingTextLength) {
    return { items: [], error: `This text is too long. ${COUNT_MESSAGE}` };
  }
  const lines = splitItemLines(input, isName);
  if (lines.length > LIMITS.pastedShoppingItemCount) return { items: [], error: COUNT_MESSAGE };
  const items = combineRepeatedItems(
    lines.map((line) => ('qty' in line ? line : parseItem(line.text))),
  );
  const error = findError(items);
  return error ? { items: [], error } : { items };
}
