import { RADII, SPACING } from '@daysheaf/config';
import { formatRecipient, isValidMailAddress } from '@daysheaf/core/mail';
import { createStylesHook, Icon, Text, Touchable } from '@daysheaf/ui';
import { View } from 'react-native';

/** A recipient. Pressing it edits the address, which it shows only if there is no name. */
const RecipientChip = ({ recipient, onEdit, onRemove }) => {
  const styles = useStyles();
  const { name, address } = recipient;
  const isValid = isValidMailAddress(address);
  return (
    <View style={styles.chip}>
      <View style={[styles.outline, !isValid && styles.invalidOutline]} />
      <Touchable
        aria-label={`Edit ${formatRecipient(recipient)}${isValid ? '' : ', not a valid address'}`}
        onPress={onEdit}
        style={styles.editButton}
        activeStyle={styles.unfilled}
      >
        {!isValid && <Icon name="alert-circle" size={16} tone="error" />}
        <Text
          variant="small"
          tone={isValid ? 'text' : 'error'}
          numberOfLines={1}
          style={styles.text}
        >
          {(isValid && name) || address}
        </Text>
      </Touchable>
      <Touchable
        aria-label={`Remove ${address}`}
        onPress={onRemove}
        style={styles.removeButton}
        activeStyle={styles.unfilled}
      >
        <Icon name="close" size={16} tone="textMuted" />
      </Touchable>
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  chip: { flexDirection: 'row', maxWidth: '100%' },
  // The chip looks smaller than its touch targets.
  outline: {
    position: 'absolute',
    top: 6,
    right: SPACING.xs,
    bottom: 6,
    left: 0,
    borderWidth: 1,
    borderColor: colours.accentFill,
    borderRadius: RADII.chip,
    backgroundColor: colours.accentFaintFill,
  },
  invalidOutline: { borderColor: colours.error, backgroundColor: colours.errorFill },
  editButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.ms,
    marginRight: -SPACING.sm,
  },
  removeButton: { alignItems: 'center', justifyContent: 'center' },
  unfilled: { backgroundColor: colours.transparent },
  text: { flexShrink: 1 },
}));

export default RecipientChip;
