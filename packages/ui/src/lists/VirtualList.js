import { LAYOUT, SPACING } from '@daysheaf/config';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;
// Without this, the list follows a visible row that moves to another section.
const FIXED_SCROLL_OFFSET = { disabled: true };

/** A centred list that mounts only its visible `rows`. Each row has a `key` and a `type`. */
const VirtualList = ({ rows, renderRow, header, initialRowIndex }) => {
  const renderItem = useCallback(
    ({ item }) => <View style={styles.row}>{renderRow(item)}</View>,
    [renderRow],
  );
  return (
    <FlashList
      data={rows}
      initialScrollIndex={initialRowIndex}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderItem}
      ListHeaderComponent={header ? <View style={styles.row}>{header}</View> : undefined}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: 2 * SPACING.xxl },
  row: {
    width: '100%',
    maxWidth: LAYOUT.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});

export default VirtualList;
