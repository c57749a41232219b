import { scaleAmount } from '@daysheaf/core';
import { formatAmountInput } from '@daysheaf/core/goals';
import { selectGoalSummary } from '@daysheaf/store';
import { ChipGroup, Dialog, Notice, SegmentedControl, TextField, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useDiscardDialog } from '../../../shared/useDiscardDialog.js';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';
import { formatAmount } from '../amountTexts.js';
import RequiredDateField from './RequiredDateField.js';
import { useEntryForm } from './useEntryForm.js';

const SIGNS = [
  { value: 1, label: 'Add' },
  { value: -1, label: 'Subtract' },
];
const RECENT_ENTRY_COUNT = 20;
const RECENT_AMOUNT_COUNT = 3;

const RecentAmounts = ({ goal, value, onChange }) => {
  const store = useStore();
  const formatter = useFormatter();
  const [amounts] = useState(() => {
    const entries = selectGoalSummary(store.getState(), goal).entries.slice(0, RECENT_ENTRY_COUNT);
    const values = entries.map((entry) => entry.value).filter((amount) => amount > 0);
    return [...new Set(values)].slice(0, RECENT_AMOUNT_COUNT);
  });
  if (amounts.length === 0) return null;
  const options = amounts.map((amount) => ({
    label: formatAmount(scaleAmount(amount), goal.unit, formatter),
    value: formatAmountInput(amount, formatter),
  }));
  return <ChipGroup label="Recent amounts" {...{ options, value, onChange }} />;
};

/** Edits `entry` of `goal`, or without one, logs progress. */
const EntryDialog = ({ goal, entry, onClose }) => {
  const { formatRelativeDate } = useFormatter();
  const { deleteWithUndo } = useUndoableActions();
  const form = useEntryForm({ goal, entry, onClose });
  const { requestClose, discardDialog } = useDiscardDialog(form);
  const { values, errors, setValues, submit } = form;
  const setAmount = (amount) => setValues({ amount });

  const deleteEntry = () => {
    form.discardAndClose();
    deleteWithUndo([{ collection: 'goalEntries', id: entry.id }], 'Entry deleted');
  };

  return (
    <Dialog
      title={entry ? 'Edit entry' : 'Log progress'}
      message={goal.title}
      footer={form.failure && <Notice severity="error" message={form.failure.message} />}
      actions={[
        entry && { label: 'Delete', variant: 'destructive', onPress: deleteEntry },
        { label: 'Cancel', onPress: requestClose },
        { label: 'Save', variant: 'primary', onPress: submit },
      ].filter(Boolean)}
      onClose={requestClose}
    >
      <TextField
        label={goal.unit ? `Amount (${goal.unit})` : 'Amount'}
        value={values.amount}
        // A valid number such as "0.5" begins with an invalid one.
        error={form.hasSubmitted ? errors.amount : undefined}
        inputMode="decimal"
        autoComplete="off"
        autoFocus={!entry}
        blurOnSubmit={false}
        onChangeText={setAmount}
        onSubmitEditing={submit}
      />
      {!entry && <RecentAmounts goal={goal} value={values.amount} onChange={setAmount} />}
      <SegmentedControl
        label="Add or subtract"
        options={SIGNS}
        value={values.sign}
        onChange={(sign) => setValues({ sign })}
      />
      <RequiredDateField
        label="Date"
        value={values.date}
        valueText={formatRelativeDate(values.date)}
        error={errors.date}
        onChange={(date) => setValues({ date })}
      />
      {discardDialog}
    </Dialog>
  );
};

export default EntryDialog;
