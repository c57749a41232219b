import { SPACING } from '@daysheaf/config';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import ContentColumn from '../layout/ContentColumn.js';
import WindowedList from './WindowedList';

/**
 * A centred list that mounts only its visible `rows`. Each row has a `key` and a `type`. Optional
 * props: `initialRowIndex`, `estimatedRowHeight`, `onEndReached`, and `onRefresh` with
 * `isRefreshing` for a pull. The list returns to its top when `contentKey` changes. With
 * `draggedKey`, a phone stops scrolling and a browser draws that row above the others. A browser
 * renders `initialRowCount` rows before it has measured the list, which saves one layout.
 */
const VirtualList = ({ renderRow, ...listProps }) => {
  const renderCentredRow = useCallback(
    (row) => <ContentColumn style={styles.row}>{renderRow(row)}</ContentColumn>,
    [renderRow],
  );
  return (
    <WindowedList {...listProps} renderRow={renderCentredRow} paddingBottom={2 * SPACING.xxl} />
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});

export default VirtualList;
