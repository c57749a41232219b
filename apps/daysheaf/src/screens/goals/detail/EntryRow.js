import { SPACING } from '@daysheaf/config';
import { getLocalDate, scaleAmount } from '@daysheaf/core';
import { Card, Icon, Text, Touchable, useFormatter } from '@daysheaf/ui';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatAmount } from '../amountTexts.js';

const EntryRow = ({ entry, unit, onOpen }) => {
  const formatter = useFormatter();
  const dateText = formatter.formatRelativeDate(getLocalDate(entry.at, formatter.timeZone));
  const sign = entry.value > 0 ? '+' : '';
  const amountText = sign + formatAmount(scaleAmount(entry.value), unit, formatter);
  return (
    <Card>
      <Touchable
        aria-label={`Edit entry: ${amountText}, ${dateText}`}
        onPress={() => onOpen(entry)}
        style={styles.row}
      >
        <Text tone="textMuted">{dateText}</Text>
        <Text variant="label" style={styles.amount}>
          {amountText}
        </Text>
        <Icon name="chevron-forward" size={16} tone="textMuted" />
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.ms,
  },
  amount: { flex: 1, textAlign: 'right' },
});

export default memo(EntryRow);
