import { useVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const ESTIMATED_ROW_HEIGHT = 72;
const OVERSCAN_ROW_COUNT = 6;

/**
 * Scrolls `rows` with elements in document order. FlashList recycles elements out of order, and a
 * browser takes the focus order and the reading order from the document.
 */
const WindowedList = ({ rows, renderRow, initialRowIndex, paddingBottom }) => {
  const viewportRef = useRef(null);
  const [firstRowIndex] = useState(initialRowIndex);
  const virtualizer = useVirtualizer({
    count: rows.length,
    getItemKey: useCallback((index) => rows[index]?.key, [rows]),
    getScrollElement: () => viewportRef.current,
    estimateSize: () => ESTIMATED_ROW_HEIGHT,
    overscan: OVERSCAN_ROW_COUNT,
    paddingEnd: paddingBottom,
    useFlushSync: false,
  });

  useLayoutEffect(() => {
    if (firstRowIndex) virtualizer.scrollToIndex(firstRowIndex, { align: 'start' });
  }, [virtualizer, firstRowIndex]);

  // A ScrollView would replace the element's `scrollTo`, which the virtualizer calls.
  return (
    <View ref={viewportRef} style={styles.viewport}>
      <View style={{ height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ key, index, start }) => (
          <View
            key={key}
            ref={virtualizer.measureElement}
            dataSet={{ index }}
            style={[styles.row, { top: start }]}
          >
            {renderRow(rows[index])}
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflowY: 'auto' },
  row: { position: 'absolute', width: '100%' },
});

export default WindowedList;
