import { useCallback, useContext, useLayoutEffect, useRef } from 'react';
import { PageContext } from '../Pager.js';

const EDGE_SIZE = 20;
const SCROLL_STEP = 6;

const setOffset = (scrollView, y) => scrollView?.scrollTo({ y, animated: false });

/**
 * Controls the scroll view of a time grid, which shares its offset with those on other pages.
 * @param {number} contentHeight
 * @param {number} initialOffset Applies if no page has an offset yet.
 * @returns {{scrollProps: object, scrollTowards: (y: number) => number}} `scrollTowards` scrolls one
 *   step when the content position `y` is at an edge of the viewport, and returns the distance.
 */
export function useHourScroll(contentHeight, initialOffset) {
  const page = useContext(PageContext);
  const { sharedScroll } = page;
  const scrollRef = useRef(null);
  const heightRef = useRef(0);
  const initialOffsetRef = useRef(initialOffset);

  useLayoutEffect(() => {
    const scrollView = scrollRef.current;
    sharedScroll.offset ??= initialOffsetRef.current;
    setOffset(scrollView, sharedScroll.offset);
    sharedScroll.scrollViews.add(scrollView);
    return () => sharedScroll.scrollViews.delete(scrollView);
  }, [sharedScroll]);

  const scrollTowards = useCallback(
    (y) => {
      const { offset } = sharedScroll;
      const height = heightRef.current;
      const direction = Number(y > offset + height - EDGE_SIZE) - Number(y < offset + EDGE_SIZE);
      if (direction === 0) return 0;
      sharedScroll.offset = Math.max(
        0,
        Math.min(offset + direction * SCROLL_STEP, contentHeight - height),
      );
      setOffset(scrollRef.current, sharedScroll.offset);
      return sharedScroll.offset - offset;
    },
    [sharedScroll, contentHeight],
  );

  const scrollProps = {
    ref: scrollRef,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      // react-native-web reports the end of a scroll even after the view has unmounted.
      if (!page.isCurrent || !scrollRef.current) return;
      sharedScroll.offset = nativeEvent.contentOffset.y;
      for (const scrollView of sharedScroll.scrollViews) {
        if (scrollView !== scrollRef.current) setOffset(scrollView, sharedScroll.offset);
      }
    },
    onLayout({ nativeEvent }) {
      // A native scroll view ignores an offset that is set before its first layout.
      if (heightRef.current === 0) setOffset(scrollRef.current, sharedScroll.offset);
      heightRef.current = nativeEvent.layout.height;
    },
  };
  return { scrollProps, scrollTowards };
}
