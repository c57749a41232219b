import { scaleAmount } from '@daysheaf/core';
import { formatAmountInput } from '@daysheaf/core/goals';
import { selectGoalSummary } from '@daysheaf/store';
import { ChipGroup, SegmentedControl, TextField, useFormatter } from '@daysheaf/ui';
import isEqual from 'fast-deep-equal';
import { memo, useState } from 'react';
import { useStore } from 'react-redux';
import { formatAmount } from '../amountTexts.js';
import RequiredDateField from './RequiredDateField.js';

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

const EntryFields = ({ goal, isNew, values, amountError, dateError, onChange, onSubmit }) => {
  const { formatRelativeDate } = useFormatter();
  const setAmount = (amount) => onChange({ amount });
  return (
    <>
      <TextField
        label={goal.unit ? `Amount (${goal.unit})` : 'Amount'}
        value={values.amount}
        error={amountError}
        inputMode="decimal"
        autoComplete="off"
        autoFocus={isNew}
        blurOnSubmit={false}
        onChangeText={setAmount}
        onSubmitEditing={onSubmit}
      />
      {isNew && <RecentAmounts goal={goal} value={values.amount} onChange={setAmount} />}
      <SegmentedControl
        label="Add or subtract"
        options={SIGNS}
        value={values.sign}
        onChange={(sign) => onChange({ sign })}
      />
      <RequiredDateField
        label="Date"
        value={values.date}
        valueText={formatRelativeDate(values.date)}
        error={dateError}
        onChange={(date) => onChange({ date })}
      />
    </>
  );
};

// A submission renders the form three times with equal values.
export default memo(EntryFields, isEqual);
