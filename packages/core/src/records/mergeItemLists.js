import isEqual from 'fast-deep-equal';

const indexById = (items) => new Map(items.map((item) => [item.id, item]));

function isReordered(itemsById, baseItemsById) {
  const listSharedIds = (first, second) => [...first.keys()].filter((id) => second.has(id));
  return !isEqual(listSharedIds(itemsById, baseItemsById), listSharedIds(baseItemsById, itemsById));
}

/**
 * Merges two versions of a list of `{id}` items against their common base. Additions, changes,
 * removals and a new order that only one side made all survive.
 * @param {object} versions
 * @param {object[]} versions.baseItems
 * @param {object[]} versions.storedItems
 * @param {object[]} versions.editedItems
 * @param {boolean} versions.isEditLater Whether `editedItems` wins where both sides differ.
 * @returns {object[]}
 */
export function mergeItemLists({ baseItems, storedItems, editedItems, isEditLater }) {
  if (isEqual(storedItems, baseItems)) return editedItems;
  const [base, stored, edited] = [baseItems, storedItems, editedItems].map(indexById);

  const usesEditedOrder = isReordered(edited, base) && (isEditLater || !isReordered(stored, base));
  const [leading, trailing] = usesEditedOrder ? [edited, stored] : [stored, edited];
  return [...new Set([...leading.keys(), ...trailing.keys()])].flatMap((id) => {
    const isChangedIn = (version) => !isEqual(version.get(id), base.get(id));
    const usesEditedItem = isChangedIn(edited) && (isEditLater || !isChangedIn(stored));
    return (usesEditedItem ? edited : stored).get(id) ?? [];
  });
}
