import { SPACING } from '@daysheaf/config';
import { reorderTask } from '@daysheaf/store';
import { useLayoutEffect, useRef, useState } from 'react';
import { layoutDrag } from '../../../shared/layoutDrag.js';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';

const ESTIMATED_ROW_HEIGHT = 64;

// A row moves among its siblings. A block is a sibling with the rows of its expanded subtasks.
function listSiblingBlocks(rows, key, rowHeights) {
  const { sectionId, parentKey } = rows.find((row) => row.key === key);
  const blocks = [];
  for (const row of rows.filter((item) => item.task && item.sectionId === sectionId)) {
    if (row.parentKey === parentKey) blocks.push({ task: row.task, keys: [], height: 0 });
    else if (parentKey !== null) continue;
    blocks.at(-1).keys.push(row.key);
    blocks.at(-1).height += (rowHeights.get(row.key) ?? ESTIMATED_ROW_HEIGHT) + SPACING.sm;
  }
  return { blocks, fromIndex: blocks.findIndex(({ keys }) => keys[0] === key) };
}

function createReorderer(latestRef, setDrag) {
  const rowHeights = new Map();
  const findSiblings = (key) => listSiblingBlocks(latestRef.current.rows, key, rowHeights);
  const moveBlock = ({ blocks, fromIndex }, index) => {
    const toIndex = Math.max(0, Math.min(index, blocks.length - 1));
    if (toIndex === fromIndex) return;
    const tasks = blocks.map(({ task }) => task);
    const message = `Moved “${tasks[fromIndex].title}” ${toIndex < fromIndex ? 'up' : 'down'}`;
    latestRef.current.dispatchWithUndo(reorderTask({ tasks, fromIndex, toIndex }), message);
  };

  return {
    setRowHeight: (key, height) => rowHeights.set(key, height),
    moveRow(key, offset) {
      const siblings = findSiblings(key);
      moveBlock(siblings, siblings.fromIndex + offset);
    },
    startDrag(key) {
      const siblings = findSiblings(key);
      return {
        updateDrag: (distance) => setDrag(layoutDrag(siblings, distance)),
        endDrag(distance) {
          setDrag(null);
          moveBlock(siblings, layoutDrag(siblings, distance).toIndex);
        },
      };
    },
  };
}

/**
 * Changes the manual order within a section, or among the subtasks of one task.
 * @param {object[]} rows
 * @returns {{reorderer: object, drag: {key: string, offsets: Map<string, number>} | null}}
 *   `reorderer` keeps its identity. `offsets` has the displacement of rows by key.
 */
export function useRowReordering(rows) {
  const { dispatchWithUndo } = useUndoableActions();
  const latestRef = useRef(null);
  useLayoutEffect(() => {
    latestRef.current = { rows, dispatchWithUndo };
  });
  const [drag, setDrag] = useState(null);
  const [reorderer] = useState(() => createReorderer(latestRef, setDrag));
  return { reorderer, drag };
}
