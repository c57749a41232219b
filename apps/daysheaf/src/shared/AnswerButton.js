import { RADII, SPACING } from '@daysheaf/config';
import { createStylesHook, Text, Touchable } from '@daysheaf/ui';
import { useDelayedFlag } from './useDelayedFlag.js';

// A press within this time was aimed at the previous screen, or at the previous ring.
const INPUT_DELAY_MS = 600;

/** A button that is large enough for someone half asleep. */
const AnswerButton = ({ label, detail, isPrimary, style, onPress }) => {
  const styles = useStyles();
  const isDisabled = !useDelayedFlag(true, INPUT_DELAY_MS);
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
      activeStyle={isPrimary && styles.primary}
    >
      <Text
        variant={isPrimary ? 'headline' : 'title'}
        tone={isPrimary ? 'textOnAccent' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
      {detail && (
        <Text variant="small" tone="textMuted" maxFontSizeMultiplier={1.4}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
};

const useStyles = createStylesHook((colours) => ({
  button: {
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: colours.controlBorder,
    borderRadius: RADII.modal,
    backgroundColor: colours.card,
    outlineOffset: 2,
  },
  primary: { borderColor: colours.accent, backgroundColor: colours.accent },
}));

export default AnswerButton;
