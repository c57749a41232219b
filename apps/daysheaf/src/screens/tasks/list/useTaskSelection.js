import { useCallback, useState } from 'react';
import { useSelection } from '../../../shared/useSelection.js';

/**
 * The selection mode of the task list.
 * @param {object[]} rows
 * @param {string} viewKey
 * @returns {object} `toggleRow` also starts the mode.
 */
export function useTaskSelection(rows, viewKey) {
  const [isActive, setIsActive] = useState(false);
  const { selectedItems, selectedKeys, toggleKey, selectItems, clearSelection } = useSelection(
    rows,
    viewKey,
  );
  return {
    isActive,
    // A subtask can have a row under its parent and one in its own section.
    selectedTasks: [...new Set(selectedItems.map(({ task }) => task))],
    isRowSelected: (key) => (isActive ? selectedKeys.has(key) : undefined),
    startSelection: () => setIsActive(true),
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
    selectAll: () => selectItems(rows.filter(({ task }) => task)),
    selectSection: (id) =>
      selectItems(
        selectedItems.concat(rows.filter(({ task, sectionId }) => task && sectionId === id)),
      ),
  };
}
