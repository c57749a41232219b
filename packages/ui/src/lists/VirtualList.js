import { SPACING } from '@daysheaf/config';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import ContentColumn from '../layout/ContentColumn.js';
import WindowedList from './WindowedList';

/** A centred list that mounts only its visible `rows`. Each row has a `key` and a `type`. */
const VirtualList = ({ rows, renderRow, initialRowIndex }) => {
  const renderCentredRow = useCallback(
    (row) => <ContentColumn style={styles.row}>{renderRow(row)}</ContentColumn>,
    [renderRow],
  );
  return (
    <WindowedList
      rows={rows}
      renderRow={renderCentredRow}
      initialRowIndex={initialRowIndex}
      paddingBottom={2 * SPACING.xxl}
    />
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});

export default VirtualList;
