import { SPACING } from '@daysheaf/config';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/ThemeProvider.js';
import { renderNavigationItems } from './renderNavigationItems.js';

/** The bottom tabs of a narrow window. Each of `items` is `{id, title, icon, unreadCount}`. */
const NavigationBar = ({ items, selectedId, onSelect }) => {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom }]}>
      <View role="tablist" style={styles.tabs}>
        {renderNavigationItems(items, { variant: 'tab', selectedId, onSelect })}
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  bar: { borderTopWidth: 1, borderTopColor: colours.border, backgroundColor: colours.surface },
  tabs: {
    minHeight: 68,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
}));

export default NavigationBar;
