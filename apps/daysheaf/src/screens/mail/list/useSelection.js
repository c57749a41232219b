import { LIMITS } from '@daysheaf/config';
import { useCallback, useMemo, useState } from 'react';

const EMPTY_SELECTION = { view: null, keys: new Set() };

/**
 * Selects among the listed `messages`. A selection ends with the `view` in which it was made.
 * @param {object[]} messages
 * @param {object} view
 * @returns {{selectedMessages: object[], selectedKeys: Set<string>, toggleKey: (key: string) => void,
 *   selectAll: () => void, clearSelection: () => void}}
 */
export function useSelection(messages, view) {
  const [selection, setSelection] = useState({ ...EMPTY_SELECTION, view });
  if (selection.view !== view) setSelection({ ...EMPTY_SELECTION, view });
  const { keys } = selection;

  const updateKeys = useCallback(
    (transform) => setSelection((current) => ({ ...current, keys: transform(current.keys) })),
    [],
  );
  return {
    selectedKeys: keys,
    selectedMessages: useMemo(
      () => (keys.size > 0 ? messages.filter(({ key }) => keys.has(key)) : []),
      [messages, keys],
    ),
    toggleKey: useCallback(
      (key) =>
        updateKeys((currentKeys) => {
          const nextKeys = new Set(currentKeys);
          return nextKeys.delete(key) ? nextKeys : nextKeys.add(key);
        }),
      [updateKeys],
    ),
    selectAll: () =>
      updateKeys(() => new Set(messages.slice(0, LIMITS.mailSelectionCount).map(({ key }) => key))),
    clearSelection: useCallback(() => updateKeys(() => EMPTY_SELECTION.keys), [updateKeys]),
  };
}
