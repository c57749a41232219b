import { SPACING } from '@daysheaf/config';
import { StyleSheet, View } from 'react-native';
import Touchable from '../buttons/Touchable.js';
import Icon from '../general/Icon.js';
import Text from '../general/Text.js';

/**
 * A row with an icon and a title between an optional `overline` and `description`. `accessory` is
 * a separate trailing control.
 */
const ListRow = ({
  icon,
  leading,
  overline,
  title,
  description,
  tone,
  trailingIcon,
  accessory,
  ...containerProps
}) => {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container style={styles.content} {...containerProps}>
        {icon ? <Icon name={icon} size={20} tone={tone ?? 'textMuted'} /> : leading}
        <View style={styles.texts}>
          {overline && (
            <Text variant="caption" tone="textMuted">
              {overline}
            </Text>
          )}
          {title !== undefined && (
            <Text tone={tone} selectable={!containerProps.onPress}>
              {title}
            </Text>
          )}
          {description && (
            <Text variant="small" tone="textMuted">
              {description}
            </Text>
          )}
        </View>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone="textMuted" />}
      </Container>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.ms,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.ms,
  },
  texts: { flex: 1 },
  accessory: { paddingRight: SPACING.xs },
});

export default ListRow;
