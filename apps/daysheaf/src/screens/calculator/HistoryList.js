import { LIMITS } from '@daysheaf/config';
import { restoreEntries } from '@daysheaf/core/calculator';
import { Button, Stack, StatusMessage, Text, useFormatter } from '@daysheaf/ui';
import { memo, useCallback, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useUndoableActions } from '../../shared/useUndoableActions.js';
import HistoryRow from './HistoryRow.js';
import { storedHistory } from './storedValues.js';

const removeEntries = (ids) => async (dispatch, getState) => {
  const previousHistory = storedHistory.select(getState());
  await dispatch(storedHistory.update((history) => history.filter(({ id }) => !ids.includes(id))));
  return storedHistory.update((history) => restoreEntries(history, previousHistory, ids));
};

const HistoryList = ({ onReuse }) => {
  const { formatNumber } = useFormatter();
  // The result of Equals is painted before its new row.
  const history = useDeferredValue(useSelector(storedHistory.select));
  const { dispatchWithUndo } = useUndoableActions();
  const deleteEntry = useCallback(
    (id) => dispatchWithUndo(removeEntries([id]), 'Calculation deleted'),
    [dispatchWithUndo],
  );
  const clearHistory = () =>
    dispatchWithUndo(removeEntries(history.map(({ id }) => id)), 'History cleared');

  if (history.length === 0) {
    return (
      <StatusMessage
        icon="time-outline"
        title="No calculations yet"
        description={`Press = to keep one here. The last ${formatNumber(LIMITS.calculatorHistoryCount)} stay on this device.`}
      />
    );
  }
  return (
    <Stack gap="sm">
      <View style={styles.header}>
        <Text variant="small" tone="textMuted" style={styles.hint}>
          Choose a result or a calculation to use it again.
        </Text>
        <Button variant="destructive" label="Clear history" onPress={clearHistory} />
      </View>
      <View role="list" aria-label="Calculations">
        {history.map((entry) => (
          <HistoryRow key={entry.id} entry={entry} onReuse={onReuse} onDelete={deleteEntry} />
        ))}
      </View>
    </Stack>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  hint: { flex: 1 },
});

export default memo(HistoryList);
