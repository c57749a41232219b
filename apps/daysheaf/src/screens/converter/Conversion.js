import { SPACING } from '@daysheaf/config';
import { readAmount } from '@daysheaf/core/converter';
import {
  Card,
  createStylesHook,
  IconButton,
  Stack,
  useFormatter,
  useIsWideLayout,
} from '@daysheaf/ui';
import { useDeferredValue, useMemo, useState } from 'react';
import { Platform, View } from 'react-native';
import AmountField from './AmountField.js';
import Result from './Result.js';
import UnitButton from './UnitButton.js';
import UnitValues from './UnitValues.js';

// An empty field shows this amount as its placeholder, and converts it.
const DEFAULT_TEXT = '1';

function useAmount(text, unit) {
  const locale = useFormatter();
  return useMemo(() => readAmount(text || DEFAULT_TEXT, unit, locale), [text, unit, locale]);
}

/** The amount, its result and its value in the other units. A key press renders only this. */
const Conversion = ({ category, from, to, setUnit, onOpenUnits }) => {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const [text, setText] = useState('');
  const amount = useAmount(text, from);
  // The field and the result are painted before the list.
  const listedAmount = useAmount(useDeferredValue(text), from);

  return (
    <Stack gap={isWide ? 'lg' : 'sm'} style={isWide && styles.columns}>
      <Card style={isWide && [styles.column, styles.sticky]}>
        <View style={styles.side}>
          <UnitButton label="From" unit={from} onPress={() => onOpenUnits('from')} />
          <AmountField text={text} defaultText={DEFAULT_TEXT} amount={amount} onChange={setText} />
        </View>
        <View style={[styles.side, styles.resultSide]}>
          <Stack direction="row" style={styles.unitRow}>
            <UnitButton label="To" unit={to} onPress={() => onOpenUnits('to')} />
            <IconButton
              icon="swap-vertical"
              label="Swap units"
              isPrimary
              onPress={() => setUnit('from', to)}
            />
          </Stack>
          <Result value={amount.value} from={from} to={to} isDefault={!text} />
        </View>
      </Card>
      <View style={isWide && styles.column}>
        <UnitValues
          value={listedAmount.value}
          units={category.units}
          from={from}
          to={to}
          setUnit={setUnit}
        />
      </View>
    </Stack>
  );
};

const useStyles = createStylesHook((colours) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-start', marginTop: SPACING.ms },
  column: { flex: 1 },
  sticky: Platform.select({ web: { position: 'sticky', top: SPACING.md }, default: {} }),
  side: { padding: SPACING.ms, paddingTop: SPACING.sm, gap: SPACING.xs },
  resultSide: {
    borderTopWidth: 1,
    borderTopColor: colours.border,
    backgroundColor: colours.accentFaintFill,
  },
  unitRow: { justifyContent: 'space-between' },
}));

export default Conversion;
