import Icon from '../general/Icon.js';
import Text from '../general/Text.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import { CHIP_LAYOUT } from './Chip.js';
import Touchable from './Touchable.js';

/** A value that a press removes. `actionLabel` completes its accessible name. */
const RemovableChip = ({ icon, label, actionLabel, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${label}, ${actionLabel}`} onPress={onPress} style={styles.chip}>
      <Icon name={icon} size={16} tone="accent" />
      <Text variant="small" tone="accent" style={styles.label}>
        {label}
      </Text>
      <Icon name="close" size={16} tone="accent" />
    </Touchable>
  );
};

const useStyles = createStylesHook((colours) => ({
  chip: {
    ...CHIP_LAYOUT,
    backgroundColor: colours.accentFill,
  },
  label: { flexShrink: 1, minWidth: 0 },
}));

export default RemovableChip;
