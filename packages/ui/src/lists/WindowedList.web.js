import { useVirtualizer } from '@tanstack/react-virtual';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const ESTIMATED_ROW_HEIGHT = 72;
const OVERSCAN_ROW_COUNT = 6;
// More than any window shows.
const FIRST_PAINT_ROW_COUNT = 100;
const PULL_DISTANCE = 80;
const ROW_STYLE = { position: 'absolute', width: '100%', display: 'flex', flexDirection: 'column' };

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

// The first rows of new content take over the elements of the former content's first rows.
function useElementKeys(rows, contentKey) {
  const createState = () => ({
    contentKey,
    indexesByKey: new Map(
      rows.slice(0, FIRST_PAINT_ROW_COUNT).map(({ key }, index) => [key, index]),
    ),
  });
  const [state, setState] = useState(createState);
  if (state.contentKey !== contentKey) setState(createState());
  return (rowKey) => state.indexesByKey.get(rowKey) ?? `row:${rowKey}`;
}

/**
 * Scrolls `rows` with elements in document order. FlashList recycles elements out of order, and a
 * browser takes the focus order and the reading order from the document.
 */
const WindowedList = ({
  rows,
  renderRow,
  contentKey = '',
  initialRowIndex,
  estimatedRowHeight = ESTIMATED_ROW_HEIGHT,
  initialRowCount = 0,
  paddingBottom,
  draggedKey,
  onRefresh,
  onEndReached,
}) => {
  const viewportRef = useRef(null);
  const [firstRowIndex] = useState(initialRowIndex);
  // The visible rows do not wait for the overscan, or for the offsets of thousands of other rows.
  const isFirstPaint = useDeferredValue(contentKey, null) !== contentKey && !firstRowIndex;
  const hasNewRows = useDeferredValue(rows) !== rows;
  const [endIndex, setEndIndex] = useState(0);
  const urgentCount =
    FIRST_PAINT_ROW_COUNT + (isFirstPaint ? 0 : Math.max(endIndex, firstRowIndex ?? 0));
  const count = Math.min(rows.length, isFirstPaint || hasNewRows ? urgentCount : Infinity);
  const getElementKey = useElementKeys(rows, contentKey);
  const virtualizer = useVirtualizer({
    count,
    getItemKey: useCallback((index) => rows[index]?.key, [rows]),
    getScrollElement: () => viewportRef.current,
    estimateSize: () => estimatedRowHeight,
    initialRect: { width: 0, height: initialRowCount * estimatedRowHeight },
    overscan: isFirstPaint ? 0 : OVERSCAN_ROW_COUNT,
    paddingEnd: paddingBottom + (rows.length - count) * estimatedRowHeight,
    onChange: ({ range }) => range && setEndIndex(range.endIndex),
    useFlushSync: false,
    directDomUpdates: true,
  });

  useLayoutEffect(() => {
    const viewport = viewportRef.current;
    // React does not pass a reused element to its ref again.
    for (const element of viewport.firstChild.children) virtualizer.measureElement(element);
    if (virtualizer.scrollOffset > 0) {
      viewport.scrollTop = 0;
      // The browser's own event would come after a frame without rows.
      viewport.dispatchEvent(new Event('scroll'));
    }
  }, [virtualizer, contentKey]);

  useLayoutEffect(() => {
    if (firstRowIndex) virtualizer.scrollToIndex(firstRowIndex, { align: 'start' });
  }, [virtualizer, firstRowIndex]);

  const isUrgent = ({ key, index }) =>
    virtualizer.elementsCache.has(key) ||
    (index >= virtualizer.range.startIndex && index <= virtualizer.range.endIndex);
  const items = virtualizer.getVirtualItems().filter((item) => !hasNewRows || isUrgent(item));
  const isAtEnd = items.at(-1)?.index === rows.length - 1;
  const reportEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isAtEnd) reportEnd();
  }, [isAtEnd, rows.length]);
  const pullHandlers = usePullHandlers(onRefresh);

  // A ScrollView would replace the element's `scrollTo`, which the virtualizer calls.
  return (
    <View ref={viewportRef} style={styles.viewport} {...pullHandlers}>
      <View ref={virtualizer.containerRef}>
        {items.map(({ key, index }) => (
          <div
            key={getElementKey(key)}
            ref={virtualizer.measureElement}
            data-index={index}
            style={{
              ...ROW_STYLE,
              zIndex: Number(key === draggedKey),
            }}
          >
            {renderRow(rows[index])}
          </div>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflowY: 'auto', overscrollBehaviorY: 'contain', contain: 'strict' },
});

export default WindowedList;
