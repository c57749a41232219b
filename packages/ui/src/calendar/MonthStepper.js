import { shiftDate } from '@daysheaf/core';
import { StyleSheet } from 'react-native';
import IconButton from '../buttons/IconButton.js';
import Text from '../general/Text.js';
import Stack from '../layout/Stack.js';
import { useFormatter } from '../theme/FormatterContext.js';

/** A month's name between previous and next buttons. `monthStart` is its first date. */
const MonthStepper = ({ monthStart, hasYearSteps, onChange }) => {
  const { formatDate } = useFormatter();
  const shiftMonth = (months) => onChange(shiftDate(monthStart, { months }));
  return (
    <Stack direction="row" style={styles.stepper}>
      {hasYearSteps && (
        <IconButton
          icon="play-back-outline"
          label="Previous year"
          onPress={() => shiftMonth(-12)}
        />
      )}
      <IconButton icon="chevron-back" label="Previous month" onPress={() => shiftMonth(-1)} />
      <Text variant="label" aria-live="polite" isCentred style={styles.name}>
        {formatDate(monthStart, hasYearSteps ? 'shortMonth' : 'month')}
      </Text>
      <IconButton icon="chevron-forward" label="Next month" onPress={() => shiftMonth(1)} />
      {hasYearSteps && (
        <IconButton icon="play-forward-outline" label="Next year" onPress={() => shiftMonth(12)} />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({ stepper: { gap: 0 }, name: { flex: 1 } });

export default MonthStepper;
