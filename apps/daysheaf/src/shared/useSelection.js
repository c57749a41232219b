import { useCallback, useMemo, useState } from 'react';
import { toggleMember } from './toggleMember.js';

const NO_KEYS = new Set();

/**
 * Selects among the listed `items`. A selection ends with the `view` in which it was made.
 * @param {{key: string}[]} items
 * @param {unknown} view
 * @returns {{selectedItems: object[], selectedKeys: Set<string>, toggleKey: (key: string) => void,
 *   selectItems: (items: object[]) => void, clearSelection: () => void}}
 */
export function useSelection(items, view) {
  const [selection, setSelection] = useState({ keys: NO_KEYS, view });
  if (selection.view !== view) setSelection({ keys: NO_KEYS, view });
  const { keys } = selection;

  const updateKeys = useCallback(
    (transform) => setSelection((current) => ({ ...current, keys: transform(current.keys) })),
    [],
  );
  return {
    selectedKeys: keys,
    selectedItems: useMemo(
      () => (keys.size > 0 ? items.filter(({ key }) => keys.has(key)) : []),
      [items, keys],
    ),
    toggleKey: useCallback(
      (key) => updateKeys((currentKeys) => toggleMember(currentKeys, key)),
      [updateKeys],
    ),
    selectItems: (newItems) => updateKeys(() => new Set(newItems.map(({ key }) => key))),
    clearSelection: useCallback(() => updateKeys(() => NO_KEYS), [updateKeys]),
  };
}
