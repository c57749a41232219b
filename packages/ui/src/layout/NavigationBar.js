import { LAYOUT, RADII, SPACING } from '@daysheaf/config';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Touchable from '../buttons/Touchable.js';
import Icon from '../general/Icon.js';
import Text from '../general/Text.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import { useIsWideLayout } from './useIsWideLayout.js';

/** The top-level `items`, each `{id, title, icon}`: a sidebar in wide windows, otherwise tabs. */
const NavigationBar = ({ items, selectedId, onSelect }) => {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View role="navigation" style={[isWide ? styles.sidebar : styles.bottomBar, { paddingBottom }]}>
      <View role="tablist" style={isWide ? styles.sidebarItems : styles.bottomItems}>
        {items.map(({ id, title, icon }) => {
          const isSelected = id === selectedId;
          const tone = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={id}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => onSelect(id)}
              style={isWide ? styles.sidebarItem : styles.bottomItem}
              activeStyle={isSelected && styles.selected}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} tone={tone} />
              <Text
                variant={isWide ? 'label' : 'captionLabel'}
                tone={tone}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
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
  selected: { backgroundColor: colours.accentFill },
}));

export default NavigationBar;
