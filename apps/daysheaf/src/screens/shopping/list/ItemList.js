import { SPACING } from '@daysheaf/config';
import { getOrCompute } from '@daysheaf/core';
import { clearShoppingEntries, moveShoppingEntry } from '@daysheaf/store/shopping';
import { SectionHeading, useFormatter } from '@daysheaf/ui';
import VirtualList from '@daysheaf/ui/VirtualList';
import { useMemo } from 'react';
import { useListReordering } from '../../../shared/useListReordering.js';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';
import ItemRow from './ItemRow.js';

const ESTIMATED_ROW_HEIGHT = 60;
const HEADING_ROW = { key: 'heading:checked', type: 'heading' };

const rowsByEntry = new WeakMap();
const createRow = (entry) => ({ key: entry.id, type: 'item', entry });
const listRows = (entries) => entries.map((entry) => getOrCompute(rowsByEntry, entry, createRow));

const CheckedHeading = ({ entries }) => {
  const { formatCount } = useFormatter();
  const { dispatchWithUndo } = useUndoableActions();
  const clearEntries = () =>
    dispatchWithUndo(
      clearShoppingEntries(entries),
      `Cleared ${formatCount(entries.length, 'item')}`,
    );
  return (
    <SectionHeading
      title="Checked"
      count={entries.length}
      action={{ label: 'Clear checked', onPress: clearEntries }}
    />
  );
};

/** The items to buy, which can be reordered, above the checked ones. */
const ItemList = ({ listId, openEntries, checkedEntries }) => {
  const { dispatchWithUndo } = useUndoableActions();
  const { reorderer, getRowProps } = useListReordering({
    items: openEntries,
    itemLabel: 'Item',
    gap: SPACING.sm,
    onChange(movedEntries, movedId) {
      const [fromIndex, toIndex] = [openEntries, movedEntries].map((entries) =>
        entries.findIndex(({ id }) => id === movedId),
      );
      if (fromIndex === toIndex) return;
      dispatchWithUndo(
        moveShoppingEntry(openEntries, fromIndex, toIndex),
        `Moved “${openEntries[fromIndex].text}” ${toIndex < fromIndex ? 'up' : 'down'}`,
      );
    },
  });
  const rows = useMemo(
    () =>
      listRows(openEntries).concat(
        checkedEntries.length > 0 ? HEADING_ROW : [],
        listRows(checkedEntries),
      ),
    [openEntries, checkedEntries],
  );
  // Rows have a style only during a drag.
  const getDragStyle = (id) => getRowProps(id).style;
  const draggedRow = getDragStyle(rows[0].key) && rows.find(({ key }) => getDragStyle(key).zIndex);

  const renderRow = ({ entry }) =>
    entry ? (
      <ItemRow entry={entry} reorderer={reorderer} style={getDragStyle(entry.id)} />
    ) : (
      <CheckedHeading entries={checkedEntries} />
    );

  return (
    <VirtualList
      rows={rows}
      renderRow={renderRow}
      contentKey={listId}
      estimatedRowHeight={ESTIMATED_ROW_HEIGHT}
      draggedKey={draggedRow?.key}
    />
  );
};

export default ItemList;
