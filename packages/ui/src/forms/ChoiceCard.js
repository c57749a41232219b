import { RADII, SPACING } from '@daysheaf/config';
import { View } from 'react-native';
import Touchable from '../buttons/Touchable.js';
import Icon from '../general/Icon.js';
import Text from '../general/Text.js';
import Stack from '../layout/Stack.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

const STATE_ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/**
 * A large radio button or checkbox with a title, a description and an optional badge. With
 * `isCompact`, two fit in a phone's width.
 */
const ChoiceCard = ({
  role = 'radio',
  icon,
  title,
  description,
  badge,
  isCompact,
  isSelected,
  onPress,
}) => {
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      role={role}
      aria-label={[title, badge, description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isCompact && styles.compactCard]}
      activeStyle={isSelected && styles.selected}
    >
      {icon && <Icon name={icon} size={isCompact ? 20 : 24} tone={tone} />}
      <View style={styles.texts}>
        <Stack direction="wrap">
          <Text variant={isCompact ? 'smallLabel' : 'label'}>{title}</Text>
          {badge && (
            <View style={styles.badge}>
              <Text variant="captionLabel" tone="textOnAccent">
                {badge}
              </Text>
            </View>
          )}
        </Stack>
        {description && (
          <Text variant="small" tone="textMuted">
            {description}
          </Text>
        )}
      </View>
      <Icon name={STATE_ICONS[role][isSelected ? 'selected' : 'unselected']} tone={tone} />
    </Touchable>
  );
};

const useStyles = createStylesHook((colours) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADII.card,
    backgroundColor: colours.card,
  },
  compactCard: { gap: SPACING.sm, padding: SPACING.sm },
  selected: { borderColor: colours.accent, backgroundColor: colours.accentFaintFill },
  texts: { flex: 1, gap: 2 },
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.tag,
    backgroundColor: colours.accent,
  },
}));

export default ChoiceCard;
