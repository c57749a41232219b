import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;
// Without this, the list follows a visible row that moves to another section.
const FIXED_SCROLL_OFFSET = { disabled: true };

/** Scrolls `rows` with recycled native views. */
const WindowedList = ({
  rows,
  renderRow,
  contentKey,
  initialRowIndex,
  paddingBottom,
  draggedKey,
  isRefreshing,
  onRefresh,
  onEndReached,
}) => (
  <FlashList
    key={contentKey}
    data={rows}
    initialScrollIndex={initialRowIndex}
    keyExtractor={getRowKey}
    getItemType={getRowType}
    renderItem={useCallback(({ item }) => renderRow(item), [renderRow])}
    maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
    scrollEnabled={!draggedKey}
    refreshing={isRefreshing}
    onRefresh={onRefresh}
    onEndReached={onEndReached}
    onEndReachedThreshold={1}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    contentContainerStyle={{ paddingBottom }}
  />
);

export default WindowedList;
