import { CALENDAR_COLOURS, RADII } from '@daysheaf/config';
import Touchable from '../buttons/Touchable.js';
import ColourDot from '../general/ColourDot.js';
import Stack from '../layout/Stack.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import FormField from './FormField.js';

/** A choice among `CALENDAR_COLOURS`. `value` is a hex colour. */
const ColourField = ({ label, value, onChange }) => {
  const styles = useStyles();
  return (
    <FormField label={label}>
      <Stack role="radiogroup" aria-label={label} direction="wrap" gap="xs" style={styles.grid}>
        {CALENDAR_COLOURS.map(({ name, hex }) => (
          <Touchable
            key={hex}
            role="radio"
            aria-label={name}
            aria-checked={hex === value}
            onPress={() => onChange(hex)}
            style={styles.swatch}
            activeStyle={hex === value && styles.selected}
          >
            <ColourDot colour={hex} size={32} />
          </Touchable>
        ))}
      </Stack>
    </FormField>
  );
};

const useStyles = createStylesHook((colours) => ({
  grid: { maxWidth: 200 },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.transparent,
    borderRadius: RADII.round,
  },
  selected: { borderColor: colours.text },
}));

export default ColourField;
