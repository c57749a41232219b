import { RADII, SPACING } from '@daysheaf/config';
import { createStylesHook, Icon, ignoreDoublePress, Text, Touchable } from '@daysheaf/ui';

const TEXT_VARIANTS = { primary: 'subtitle', outlined: 'label', stacked: 'small' };

/** A control of the Run screen. It ignores the second press of a double press on any control. */
const RunButton = ({ variant = 'stacked', icon, label, isDisabled, onPress }) => {
  const styles = useStyles();
  const tone = variant === 'primary' ? 'textOnAccent' : 'text';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={ignoreDoublePress(onPress)}
      style={[styles.button, isDisabled && styles.disabled]}
      activeStyle={styles[variant]}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant={TEXT_VARIANTS[variant]} tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createStylesHook((colours) => ({
  button: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  primary: { flex: 1, outlineOffset: 2, backgroundColor: colours.accent },
  outlined: {
    minWidth: 136,
    minHeight: 48,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.ms,
    borderWidth: 1,
    borderColor: colours.controlBorder,
  },
  stacked: { minWidth: 72 },
  disabled: { opacity: 0.4 },
}));

export default RunButton;
