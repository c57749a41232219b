import { RADII, SPACING } from '@daysheaf/config';
import { View } from 'react-native';
import Touchable from '../buttons/Touchable.js';
import Text from '../general/Text.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

/** A single choice among a few `options`, each `{value, label}`. */
const SegmentedControl = ({ label, options, value, isCompact, onChange }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isCompact && styles.compactSegment]}
            activeStyle={isSelected && styles.selected}
          >
            <Text variant="smallLabel" tone={isSelected ? 'accent' : 'textMuted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.card,
    backgroundColor: colours.hoverFill,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.ms,
    borderWidth: 1,
    borderColor: colours.transparent,
    borderRadius: RADII.card,
  },
  compactSegment: { paddingHorizontal: SPACING.xs },
  selected: { borderColor: colours.accent, backgroundColor: colours.accentFill },
}));

export default SegmentedControl;
