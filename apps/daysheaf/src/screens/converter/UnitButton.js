import { RADII, SPACING } from '@daysheaf/config';
import { Icon, Stack, Text, Touchable } from '@daysheaf/ui';
import { StyleSheet } from 'react-native';

/** The unit of one side, which opens the list of units. */
const UnitButton = ({ label, unit, onPress }) => (
  <Touchable
    aria-label={`${label}: ${unit.name}`}
    aria-haspopup="dialog"
    onPress={onPress}
    style={styles.button}
  >
    <Text variant="caption" tone="textMuted">
      {label}
    </Text>
    <Stack direction="row" gap="xs">
      <Text variant="label" tone="accent" style={styles.name}>
        {unit.name}
      </Text>
      <Icon name="chevron-down" size={16} tone="accent" />
    </Stack>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
  },
  name: { flexShrink: 1 },
});

export default UnitButton;
