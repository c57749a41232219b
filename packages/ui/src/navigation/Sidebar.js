import { LAYOUT, SPACING } from '@daysheaf/config';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/ThemeProvider.js';
import { renderNavigationItems } from './renderNavigationItems.js';

const LIST_PADDING = SPACING.xs;
const ROW_HEIGHT = LAYOUT.touchTarget;

/** Returns the props of a `ScrollView` that scrolls the row at `rowIndex` into view. */
function useRowScrolling(rowIndex) {
  const ref = useRef(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  useEffect(() => {
    if (rowIndex < 0 || viewportHeight === 0) return;
    const maxOffset = rowIndex * ROW_HEIGHT;
    const minOffset = LIST_PADDING + maxOffset + ROW_HEIGHT - viewportHeight;
    const y = Math.min(Math.max(offsetRef.current, minOffset), maxOffset);
    if (y !== offsetRef.current) ref.current.scrollTo({ y, animated: false });
  }, [rowIndex, viewportHeight]);
  return {
    ref,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
  };
}

/** The navigation of a wide window: `items` scroll, and `footerItems` stay in view below them. */
const Sidebar = ({ items, footerItems, selectedId, onSelect }) => {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const scrollProps = useRowScrolling(items.findIndex(({ id }) => id === selectedId));
  return (
    <View role="navigation" style={[styles.sidebar, { paddingBottom }]}>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        <ScrollView {...scrollProps} style={styles.list} contentContainerStyle={styles.rows}>
          {renderNavigationItems(items, { variant: 'row', selectedId, onSelect })}
        </ScrollView>
        <View style={styles.footer}>
          <View style={styles.footerTabs}>
            {renderNavigationItems(footerItems, { variant: 'tab', selectedId, onSelect })}
          </View>
        </View>
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  sidebar: {
    width: LAYOUT.sidebarWidth,
    borderRightWidth: 1,
    borderRightColor: colours.border,
    backgroundColor: colours.surface,
  },
  tabs: { flex: 1, justifyContent: 'space-between' },
  list: { flexGrow: 0 },
  rows: { paddingTop: LIST_PADDING, paddingHorizontal: SPACING.sm },
  // The footer gets its vertical margins only from height that the list does not need.
  footer: {
    flexGrow: 1,
    maxHeight: 68,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
  footerTabs: { flexGrow: 1, maxHeight: 52, flexDirection: 'row', paddingHorizontal: SPACING.xs },
}));

export default Sidebar;
