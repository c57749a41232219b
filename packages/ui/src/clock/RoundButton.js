import { RADII } from '@daysheaf/config';
import Touchable from '../buttons/Touchable.js';
import Text from '../general/Text.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

/**
 * A round control of 88 dp with a one-word `label`. `variant` is `primary`, `stop` or `secondary`.
 * Other props, such as `aria-label`, go to `Touchable`.
 */
const RoundButton = ({ label, variant = 'primary', isDisabled = false, ...touchableProps }) => {
  const styles = useStyles();
  const isOutlined = variant === 'secondary';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
      activeStyle={styles[variant]}
      {...touchableProps}
    >
      <Text variant="label" tone={isOutlined ? 'text' : 'textOnAccent'} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createStylesHook((colours) => ({
  button: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    outlineOffset: 2,
    userSelect: 'none',
  },
  primary: { backgroundColor: colours.accent },
  stop: { backgroundColor: colours.error },
  secondary: { borderWidth: 1, borderColor: colours.controlBorder },
  disabled: { opacity: 0.4 },
}));

export default RoundButton;
