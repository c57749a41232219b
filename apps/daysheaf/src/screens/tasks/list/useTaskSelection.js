import { useSelectionMode } from '../../../shared/useSelectionMode.js';

/**
 * The selection mode of the task list.
 * @param {object[]} rows
 * @param {string} viewKey
 * @returns {object} Extends the result of `useSelectionMode`.
 */
export function useTaskSelection(rows, viewKey) {
  const { selectedRows, selectRows, ...mode } = useSelectionMode(rows, viewKey);
  return {
    ...mode,
    // A subtask can have a row under its parent and one in its own section.
    selectedTasks: [...new Set(selectedRows.map(({ task }) => task))],
    selectAll: () => selectRows(rows.filter(({ task }) => task)),
    selectSection: (id) =>
      selectRows(
        selectedRows.concat(rows.filter(({ task, sectionId }) => task && sectionId === id)),
      ),
  };
}
