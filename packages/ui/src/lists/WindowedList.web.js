import { useVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const ESTIMATED_ROW_HEIGHT = 72;
const OVERSCAN_ROW_COUNT = 6;
const PULL_DISTANCE = 80;

// react-native-web's RefreshControl does nothing.
function usePullHandlers(onRefresh) {
  const startYRef = useRef(Infinity);
  return {
    onTouchStart({ currentTarget, nativeEvent }) {
      startYRef.current = currentTarget.scrollTop > 0 ? Infinity : nativeEvent.touches[0].pageY;
    },
    onTouchEnd({ nativeEvent }) {
      if (nativeEvent.changedTouches[0].pageY - startYRef.current > PULL_DISTANCE) onRefresh?.();
    },
  };
}

/**
 * Scrolls `rows` with elements in document order. FlashList recycles elements out of order, and a
 * browser takes the focus order and the reading order from the document.
 */
const WindowedList = ({
  rows,
  renderRow,
  initialRowIndex,
  paddingBottom,
  onRefresh,
  onEndReached,
}) => {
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

  const items = virtualizer.getVirtualItems();
  const isAtEnd = items.at(-1)?.index === rows.length - 1;
  const reportEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isAtEnd) reportEnd();
  }, [isAtEnd, rows.length]);
  const pullHandlers = usePullHandlers(onRefresh);

  // A ScrollView would replace the element's `scrollTo`, which the virtualizer calls.
  return (
    <View ref={viewportRef} style={styles.viewport} {...pullHandlers}>
      <View style={{ height: virtualizer.getTotalSize() }}>
        {items.map(({ key, index, start }) => (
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
  viewport: { flex: 1, overflowY: 'auto', overscrollBehaviorY: 'contain' },
  row: { position: 'absolute', width: '100%' },
});

export default WindowedList;
