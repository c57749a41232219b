import { LAYOUT, SPACING } from '@daysheaf/config';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import WindowedList from './WindowedList';

/** A centred list that mounts only its visible `rows`. Each row has a `key` and a `type`. */
const VirtualList = ({ rows, renderRow, initialRowIndex }) => {
  const renderCentredRow = useCallback(
    (row) => <View style={styles.row}>{renderRow(row)}</View>,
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
    width: '100%',
    maxWidth: LAYOUT.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});

export default VirtualList;
