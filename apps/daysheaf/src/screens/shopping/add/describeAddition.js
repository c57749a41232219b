import { isolateText } from '@daysheaf/core';

function describeExistingItem({ qty }, entry) {
  const hasNewQuantity = qty !== null && qty !== entry.qty;
  const status = entry.checked
    ? 'was already on the list and is unchecked'
    : 'is already on the list';
  return {
    message: `“${isolateText(entry.text)}” ${status}${hasNewQuantity ? `. Quantity: ${qty}` : ''}`,
    hasChanged: entry.checked || hasNewQuantity,
  };
}

/**
 * @param {{text: string, qty: string | null}[]} items
 * @param {object[]} existingEntries From `addShoppingItems`.
 * @param {object} formatter
 * @returns {{message: string, hasChanged: boolean}}
 */
export function describeAddition(items, existingEntries, { formatCount, formatNumber }) {
  const { length: existingCount } = existingEntries;
  if (items.length === 1) {
    if (existingCount > 0) return describeExistingItem(items[0], existingEntries[0]);
    return { message: `Added “${items[0].text}”`, hasChanged: true };
  }
  const addedCount = items.length - existingCount;
  const sentences = [
    addedCount > 0 && `Added ${formatCount(addedCount, 'item')}`,
    existingCount > 0 &&
      `${formatNumber(existingCount)} ${existingCount === 1 ? 'was' : 'were'} already on the list`,
  ];
  return { message: sentences.filter(Boolean).join('. '), hasChanged: true };
}
