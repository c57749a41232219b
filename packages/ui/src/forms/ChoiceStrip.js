import { SPACING } from '@daysheaf/config';
import { View } from 'react-native';
import Touchable from '../buttons/Touchable.js';
import ColourDot from '../general/ColourDot.js';
import Text from '../general/Text.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

/** A row of `options`, each `{value, label, colour?}`, in which the chosen one is underlined. */
const ChoiceStrip = ({ label, options, value, onChange }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.strip}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.option, option.value === value && styles.selected]}
        >
          {option.colour && <ColourDot colour={option.colour} size={10} />}
          <Text variant="smallLabel" tone={option.value === value ? 'accent' : 'textMuted'}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  strip: {
    flexGrow: 1,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.ms,
    borderBottomWidth: 3,
    borderBottomColor: colours.transparent,
  },
  selected: { borderBottomColor: colours.accent },
}));

export default ChoiceStrip;
