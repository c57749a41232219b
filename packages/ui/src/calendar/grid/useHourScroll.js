import { useCallback, useRef } from 'react';

const EDGE_SIZE = 20;
const SCROLL_STEP = 6;

/**
 * Controls the scroll view of the time grid.
 * @param {number} initialOffset
 * @returns {{scrollProps: object, scrollTowards: (y: number) => number}} `scrollTowards` scrolls one
 *   step when the content position `y` is at an edge of the viewport, and returns the distance.
 */
export function useHourScroll(initialOffset) {
  const scrollRef = useRef(null);
  const { current: viewport } = useRef({ offset: 0, height: 0, contentHeight: 0 });

  const scrollTowards = useCallback(
    (y) => {
      const { offset, height, contentHeight } = viewport;
      const direction = Number(y > offset + height - EDGE_SIZE) - Number(y < offset + EDGE_SIZE);
      if (direction === 0) return 0;
      viewport.offset = Math.max(
        0,
        Math.min(offset + direction * SCROLL_STEP, contentHeight - height),
      );
      scrollRef.current.scrollTo({ y: viewport.offset, animated: false });
      return viewport.offset - offset;
    },
    [viewport],
  );

  const scrollProps = {
    ref: scrollRef,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      viewport.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewport.height = nativeEvent.layout.height;
    },
    onContentSizeChange(_, contentHeight) {
      if (viewport.contentHeight === 0) {
        scrollRef.current?.scrollTo({ y: initialOffset, animated: false });
      }
      viewport.contentHeight = contentHeight;
    },
  };
  return { scrollProps, scrollTowards };
}
