import { RADII, SPACING } from '@daysheaf/config';
import Icon from '../general/Icon.js';
import Text from '../general/Text.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import { memoizeControl } from './memoizeControl.js';
import Touchable from './Touchable.js';

/** The style that every kind of chip shares. */
export const CHIP_LAYOUT = {
  maxWidth: '100%',
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.xs,
  paddingHorizontal: SPACING.ms,
  borderRadius: RADII.chip,
};

/** One compact choice. With the role `checkbox`, several of a group can be selected. */
const Chip = ({ role = 'radio', label, accessibleName = label, isSelected, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.chip}
      activeStyle={isSelected && styles.selected}
    >
      {isSelected && <Icon name="checkmark" size={16} tone="accent" />}
      <Text variant="small" tone={isSelected ? 'accent' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createStylesHook((colours) => ({
  chip: {
    ...CHIP_LAYOUT,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  label: { flexShrink: 1, minWidth: 0 },
  selected: { borderColor: colours.accent, backgroundColor: colours.accentFill },
}));

export default memoizeControl(Chip);
