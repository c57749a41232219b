import { createContext, memo, startTransition, useEffect, useLayoutEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useLayoutSize } from './useLayoutSize.js';
import { useSwipe } from './useSwipe.js';
import { useValueAfterFrame } from './useValueAfterFrame.js';

const SLOT_COUNT = 3;
// Longer than the animation that ends a swipe.
const NEIGHBOUR_DELAY_MS = 180;
// Selects the `touch-action` rule in index.html.
const SWIPEABLE_DATA = { swipeable: true };

/**
 * Lets the pages of a pager scroll together. The value is mutable and keeps its identity.
 * @type {import('react').Context<{isCurrent: boolean,
 *   sharedScroll: {offset: number | null, scrollViews: Set<object>}}>}
 */
export const PageContext = createContext(null);

const getSlot = (index) => ((index % SLOT_COUNT) + SLOT_COUNT) % SLOT_COUNT;

const PageContent = memo(function PageContent({ renderPage, index, size }) {
  return renderPage(index, size);
});

const Page = memo(function Page({ position, sharedScroll, ...contentProps }) {
  const isCurrent = position === 0;
  const [page] = useState({ isCurrent, sharedScroll });
  useLayoutEffect(() => {
    page.isCurrent = isCurrent;
  }, [page, isCurrent]);

  // A change of `inert` restyles and repaints the whole page, so it waits for the next frame.
  const isInert = useValueAfterFrame(!isCurrent);

  return (
    <View
      aria-hidden={!isCurrent}
      inert={isInert}
      style={[styles.page, { transform: [{ translateX: position * contentProps.size.width }] }]}
    >
      <PageContext value={page}>
        <PageContent {...contentProps} />
      </PageContext>
    </View>
  );
});

/**
 * Shows page `index` of an endless row that the user can swipe. Both neighbours are rendered off
 * screen shortly after any change, so a step to one of them only moves two views.
 * @param {{index: number, renderPage: (index: number, size: object) => import('react').ReactNode,
 *   onStep: (direction: 1 | -1) => void}} props A new `renderPage` renders every page again.
 */
const Pager = ({ index, renderPage, onStep }) => {
  const [size, handleLayout] = useLayoutSize();
  const { offset, panHandlers } = useSwipe(size?.width, onStep);
  const [sharedScroll] = useState(() => ({ offset: null, scrollViews: new Set() }));
  const [preparedPages, setPreparedPages] = useState([]);

  useEffect(() => {
    if (!size) return undefined;
    const pages = [-1, 0, 1].map((step) => ({ index: index + step, renderPage, size }));
    const timer = setTimeout(
      () => startTransition(() => setPreparedPages(pages)),
      NEIGHBOUR_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [index, renderPage, size]);

  const slots = [];
  for (const page of [...preparedPages, { index, renderPage, size }])
    slots[getSlot(page.index)] = page;

  return (
    <View dataSet={SWIPEABLE_DATA} style={styles.viewport} onLayout={handleLayout} {...panHandlers}>
      <Animated.View style={[styles.row, { transform: [{ translateX: offset }] }]}>
        {size &&
          slots.map((page, slot) => (
            <Page
              key={slot}
              {...page}
              position={Math.sign(page.index - index)}
              sharedScroll={sharedScroll}
            />
          ))}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  // A browser scrolls a `hidden` overflow sideways to reveal a focused element.
  viewport: { flex: 1, overflow: Platform.OS === 'web' ? 'clip' : 'hidden' },
  row: { flex: 1 },
  page: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    ...Platform.select({ web: { willChange: 'transform', contain: 'strict' } }),
  },
});

export default Pager;
