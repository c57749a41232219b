import { useLayoutEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { layoutDrag } from './layoutDrag.js';

function createReorderer(latestRef, setDrag) {
  const rowHeights = new Map();
  const findIndex = (id) => latestRef.current.items.findIndex((item) => item.id === id);

  function moveRow(id, offset) {
    const { itemLabel, onChange } = latestRef.current;
    const items = [...latestRef.current.items];
    const toIndex = Math.max(0, Math.min(findIndex(id) + offset, items.length - 1));
    items.splice(toIndex, 0, ...items.splice(findIndex(id), 1));
    onChange(items, id);
    AccessibilityInfo.announceForAccessibility(`${itemLabel} ${toIndex + 1} of ${items.length}`);
  }

  function startDrag(id) {
    const { items, gap } = latestRef.current;
    const blocks = items.map((item) => ({
      keys: [item.id],
      height: rowHeights.get(item.id) + gap,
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
 * Reorders a flat list whose rows are all mounted.
 * @param {object} options
 * @param {{id: string}[]} options.items
 * @param {string} options.itemLabel Starts the announcement of a new position, as in "Step 2 of 5".
 * @param {number} options.gap The distance between rows.
 * @param {(items: object[], movedId: string) => void} options.onChange
 * @returns {{reorderer: object, getRowProps: (id: string) => object}} The prop of `ReorderHandle`,
 *   and the props of the view around each row.
 */
export function useListReordering(options) {
  const latestRef = useRef(null);
  useLayoutEffect(() => {
    latestRef.current = options;
  });
  const [drag, setDrag] = useState(null);
  const [reorderer] = useState(() => createReorderer(latestRef, setDrag));
  const getRowProps = (id) => ({
    onLayout: ({ nativeEvent }) => reorderer.setRowHeight(id, nativeEvent.layout.height),
    style: drag && {
      zIndex: Number(drag.key === id),
      transform: [{ translateY: drag.offsets.get(id) ?? 0 }],
    },
  });
  return { reorderer, getRowProps };
}
