import { LAYOUT, RADII, SPACING } from '@daysheaf/config';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { memoizeControl } from '../buttons/memoizeControl.js';
import Touchable from '../buttons/Touchable.js';
import Icon from '../general/Icon.js';
import Text from '../general/Text.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import { useIsWideLayout } from './useIsWideLayout.js';

const MAX_BADGE_COUNT = 99;

const NavigationItem = memoizeControl(function NavigationItem(props) {
  const { title, icon, unreadCount, isSelected, isWide, onPress } = props;
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={unreadCount > 0 ? `${title}, ${unreadCount} unread` : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={isWide ? styles.sidebarItem : styles.bottomItem}
      activeStyle={isSelected && styles.selected}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} tone={tone} />
      <Text variant={isWide ? 'label' : 'captionLabel'} tone={tone} maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      {unreadCount > 0 && (
        <View style={[styles.badge, isWide ? styles.sidebarBadge : styles.bottomBadge]}>
          <Text variant="captionLabel" tone="textOnAccent" maxFontSizeMultiplier={1.2}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

/**
 * The top-level `items`, each `{id, title, icon, unreadCount}`: a sidebar in wide windows,
 * otherwise tabs.
 */
const NavigationBar = ({ items, selectedId, onSelect }) => {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const Container = isWide ? ScrollView : View;
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View role="navigation" style={[isWide ? styles.sidebar : styles.bottomBar, { paddingBottom }]}>
      <Container>
        <View role="tablist" style={isWide ? styles.sidebarItems : styles.bottomItems}>
          {items.map(({ id, title, icon, unreadCount }) => (
            <NavigationItem
              key={id}
              title={title}
              icon={icon}
              unreadCount={unreadCount}
              isSelected={id === selectedId}
              isWide={isWide}
              onPress={() => onSelect(id)}
            />
          ))}
        </View>
      </Container>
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
  sidebarItems: { gap: SPACING.xs, padding: SPACING.ms },
  sidebarItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.ms,
    padding: SPACING.ms,
    borderRadius: RADII.modal,
  },
  bottomBar: {
    borderTopWidth: 1,
    borderTopColor: colours.border,
    backgroundColor: colours.surface,
  },
  bottomItems: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.sm },
  bottomItem: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: RADII.modal,
  },
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.round,
    backgroundColor: colours.accent,
  },
  sidebarBadge: { marginLeft: 'auto' },
  bottomBadge: { position: 'absolute', top: 0, left: '50%', marginLeft: 6 },
  selected: { backgroundColor: colours.accentFill },
}));

export default NavigationBar;
