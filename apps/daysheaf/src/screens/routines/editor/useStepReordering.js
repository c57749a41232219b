import { SPACING } from '@daysheaf/config';
import { useLayoutEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { layoutDrag } from '../../../shared/layoutDrag.js';

function createReorderer(latestRef, setDrag) {
  const rowHeights = new Map();
  const findIndex = (id) => latestRef.current.steps.findIndex((step) => step.id === id);

  function moveRow(id, offset) {
    const steps = [...latestRef.current.steps];
    const toIndex = Math.max(0, Math.min(findIndex(id) + offset, steps.length - 1));
    steps.splice(toIndex, 0, ...steps.splice(findIndex(id), 1));
    latestRef.current.onChange(steps);
    AccessibilityInfo.announceForAccessibility(`Step ${toIndex + 1} of ${steps.length}`);
  }

  function startDrag(id) {
    const blocks = latestRef.current.steps.map((step) => ({
      keys: [step.id],
      height: rowHeights.get(step.id) + SPACING.sm,
    }));
    const siblings = { blocks, fromIndex: findIndex(id) };
    return {
      updateDrag: (distance) => setDrag(layoutDrag(siblings, distance)),
      endDrag(distance) {
        setDrag(null);
        const offset = layoutDrag(siblings, distance).toIndex - siblings.fromIndex;
        if (offset !== 0) moveRow(id, offset);
      },
    };
  }

  return { setRowHeight: (id, height) => rowHeights.set(id, height), moveRow, startDrag };
}

/**
 * @param {{id: string}[]} steps
 * @param {(steps: object[]) => void} onChange
 * @returns {{reorderer: object, drag: object | null}} The prop of `ReorderHandle`, and the result
 *   of `layoutDrag`.
 */
export function useStepReordering(steps, onChange) {
  const latestRef = useRef(null);
  useLayoutEffect(() => {
    latestRef.current = { steps, onChange };
  });
  const [drag, setDrag] = useState(null);
  const [reorderer] = useState(() => createReorderer(latestRef, setDrag));
  return { reorderer, drag };
}
