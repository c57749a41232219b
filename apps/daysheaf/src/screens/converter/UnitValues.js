import { SPACING } from '@daysheaf/config';
import {
  createStylesHook,
  Icon,
  ListGroup,
  Text,
  Touchable,
  useFormatter,
  useIsWideLayout,
} from '@daysheaf/ui';
import { memo } from 'react';
import { View } from 'react-native';
import { describeConversion } from './describeConversion.js';

const TITLE = 'In other units';
const significantDigits = 7;

/** `value` in each unit other than `from`. Pressing a row makes its unit the result's. */
const UnitValues = ({ value, units, from, to, setUnit }) => {
  const styles = useStyles();
  const locale = useFormatter();
  const isWide = useIsWideLayout();

  const renderRow = (unit) => {
    const { text, result } = describeConversion(value, {
      from,
      to: unit,
      locale,
      significantDigits,
    });
    const isSelected = unit === to;
    return (
      <Touchable
        key={unit.id}
        role="radio"
        aria-label={value ? `${unit.name}, ${text}` : unit.name}
        aria-checked={isSelected}
        onPress={() => setUnit('to', unit)}
        style={styles.row}
        activeStyle={isSelected && styles.selected}
      >
        <View style={styles.name}>
          <Text variant="small" tone={isSelected ? 'accent' : 'textMuted'} style={styles.shrinking}>
            {unit.name}
          </Text>
          {isSelected && <Icon name="checkmark" size={16} tone="accent" />}
        </View>
        <Text tone={result ? 'text' : 'textMuted'} style={styles.value}>
          {text}
        </Text>
      </Touchable>
    );
  };

  return (
    <View role="radiogroup" aria-label={TITLE}>
      <ListGroup title={isWide ? undefined : TITLE}>
        {units.filter((unit) => unit !== from).map(renderRow)}
      </ListGroup>
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.ms,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  selected: { backgroundColor: colours.accentFaintFill },
  name: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  shrinking: { flexShrink: 1 },
  value: { maxWidth: '100%', marginLeft: 'auto', fontVariant: ['tabular-nums'] },
}));

export default memo(UnitValues);
