import { RADII, SPACING } from '@daysheaf/config';
import { View } from 'react-native';
import { memoizeControl } from '../buttons/memoizeControl.js';
import Touchable from '../buttons/Touchable.js';
import Icon from '../general/Icon.js';
import Text from '../general/Text.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

const MAX_BADGE_COUNT = 99;

/** A destination. `variant` is `row` (sidebar), `tab`, or `tile` (a button in a sheet). */
const NavigationItem = ({ variant, title, icon, unreadCount, isSelected, onPress }) => {
  const styles = useStyles();
  const isRow = variant === 'row';
  const isTile = variant === 'tile';
  const tone = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      {...(isTile ? { 'aria-current': isSelected } : { role: 'tab', 'aria-selected': isSelected })}
      aria-label={unreadCount > 0 ? `${title}, ${unreadCount} unread` : title}
      onPress={onPress}
      style={[styles.item, styles[variant]]}
      activeStyle={isSelected && styles.selected}
    >
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={isTile ? 28 : 22}
        tone={isTile ? 'accent' : tone}
      />
      <Text
        variant={isRow ? 'label' : 'captionLabel'}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
      {unreadCount > 0 && (
        <View style={[styles.badge, isRow ? styles.trailingBadge : styles.iconBadge]}>
          <Text variant="captionLabel" tone="textOnAccent" maxFontSizeMultiplier={1.2}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createStylesHook((colours) => ({
  item: { alignItems: 'center', borderRadius: RADII.modal },
  row: { flexDirection: 'row', gap: SPACING.ms, paddingHorizontal: SPACING.ms },
  tab: { flex: 1, justifyContent: 'center', gap: 2 },
  tile: { gap: SPACING.xs, paddingVertical: SPACING.ms },
  selected: { backgroundColor: colours.accentFill },
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.round,
    backgroundColor: colours.accent,
  },
  trailingBadge: { marginLeft: 'auto' },
  iconBadge: { position: 'absolute', top: 0, left: '50%', marginLeft: 6 },
}));

const MemoizedItem = memoizeControl(NavigationItem);

/**
 * @param {{id: string, title: string, icon: string, unreadCount?: number}[]} items
 * @param {{variant: string, selectedId: string, onSelect: (id: string) => void}} options
 * @returns {object[]} An element for each item.
 */
export const renderNavigationItems = (items, { variant, selectedId, onSelect }) =>
  items.map(({ id, title, icon, unreadCount }) => (
    <MemoizedItem
      key={id}
      variant={variant}
      title={title}
      icon={icon}
      unreadCount={unreadCount}
      isSelected={id === selectedId}
      onPress={() => onSelect(id)}
    />
  ));
