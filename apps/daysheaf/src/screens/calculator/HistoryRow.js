import { RADII, SPACING } from '@daysheaf/config';
import { formatTokens } from '@daysheaf/core/calculator';
import {
  createStylesHook,
  Icon,
  ignoreDoublePress,
  Text,
  Touchable,
  useFormatter,
} from '@daysheaf/ui';
import { memo } from 'react';
import { View } from 'react-native';
import { formatListTime } from '../../shared/formatListTime.js';

/** One entry, whose expression and result are each a button that reuses it. */
const HistoryRow = ({ entry, onReuse, onDelete }) => {
  const styles = useStyles();
  const formatter = useFormatter();
  const expression = formatTokens(entry.expression, formatter);
  const result = formatTokens(entry.result, formatter);
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.line}>
        <Text variant="caption" tone="textMuted">
          {formatListTime(entry.at, formatter)}
        </Text>
        <Touchable
          aria-label={`Use calculation ${expression}`}
          style={[styles.button, styles.expression]}
          onPress={() => onReuse(entry.expression)}
        >
          <Text tone="textMuted" numberOfLines={3} style={styles.digits}>
            {expression}
          </Text>
        </Touchable>
      </View>
      <View style={styles.line}>
        <Touchable
          aria-label={`Delete ${expression}`}
          style={styles.deleteButton}
          onPress={ignoreDoublePress(() => onDelete(entry.id))}
        >
          <Icon name="trash-outline" size={18} tone="textMuted" />
        </Touchable>
        <Touchable
          aria-label={`Use result ${result}`}
          style={[styles.button, styles.result]}
          onPress={() => onReuse(entry.result)}
        >
          <Text variant="title" style={styles.digits}>
            {result}
          </Text>
        </Touchable>
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  row: { borderTopWidth: 1, borderTopColor: colours.border },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  button: { flex: 1, padding: SPACING.xs, borderRadius: RADII.card },
  expression: { justifyContent: 'flex-end' },
  result: { justifyContent: 'flex-start' },
  deleteButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  digits: { textAlign: 'right', writingDirection: 'ltr' },
}));

export default memo(HistoryRow);
