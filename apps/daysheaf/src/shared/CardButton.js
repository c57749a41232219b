import { RADII, SPACING } from '@daysheaf/config';
import { createStylesHook, Icon, ignoreDoublePress, Text, Touchable } from '@daysheaf/ui';

/** The tinted main action at the end of a card. `tone` is `accent` or `success`. */
const CardButton = ({ label, accessibleName, icon, tone = 'accent', onPress }) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={ignoreDoublePress(onPress)}
      style={[styles.button, styles[tone]]}
    >
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="smallLabel" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createStylesHook((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.ms,
    borderRadius: RADII.card,
  },
  accent: { backgroundColor: colours.accentFill },
  success: { backgroundColor: colours.successFill },
}));

export default CardButton;
