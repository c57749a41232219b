import { useCallback, useState } from 'react';
import { useSelection } from './useSelection.js';

/**
 * `useSelection` with a mode that lasts while nothing is selected.
 * @param {{key: string}[]} rows
 * @param {string} viewKey
 * @returns {object} `toggleRow` also starts the mode, and `isRowSelected` gives undefined outside it.
 */
export function useSelectionMode(rows, viewKey) {
  const [isActive, setIsActive] = useState(false);
  const { selectedItems, selectedKeys, toggleKey, selectItems, clearSelection } = useSelection(
    rows,
    viewKey,
  );
  return {
    isActive,
    selectedRows: selectedItems,
    selectRows: selectItems,
    isRowSelected: (key) => (isActive ? selectedKeys.has(key) : undefined),
    startSelection: useCallback(() => setIsActive(true), []),
    endSelection() {
      setIsActive(false);
      clearSelection();
    },
    toggleRow: useCallback(
      (key) => {
        setIsActive(true);
        toggleKey(key);
      },
      [toggleKey],
    ),
  };
}
