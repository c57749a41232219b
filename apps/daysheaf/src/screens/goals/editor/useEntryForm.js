import { getInstantMs, getLocalDate, scaleAmount } from '@daysheaf/core';
import { formatAmountInput, parseAmount } from '@daysheaf/core/goals';
import {
  createRecord,
  deleteRecords,
  selectGoalSummary,
  selectRecord,
  writeRecordsWithUndo,
} from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useStore } from 'react-redux';
import { useServices } from '../../../context/ServicesContext.js';
import { useDraftForm } from '../../../shared/useDraftForm.js';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';
import { formatAmount } from '../amountTexts.js';
import { useAreEntriesLoaded } from '../useAreEntriesLoaded.js';

const collection = 'goalEntries';

function findErrors({ values, changes }, formatter) {
  const { amount, message } = parseAmount(values.amount, formatter);
  const isFuture = 'date' in changes && changes.date > formatter.today;
  return {
    ...(!amount && { amount: message ?? 'Enter an amount other than 0.' }),
    ...(isFuture && { date: 'Choose today or an earlier date.' }),
  };
}

/**
 * @param {{goal: object, entry?: object, onClose: () => void}} options Without `entry` it logs one.
 * @returns {object} A result of `useDraftForm` with the values `amount`, `sign` and `date`.
 */
export function useEntryForm({ goal, entry, onClose }) {
  const { dispatch, getState } = useStore();
  const { clock } = useServices();
  const { offerUndo } = useUndoableActions();
  const formatter = useFormatter();
  const isLoaded = useAreEntriesLoaded();
  const { today, timeZone } = formatter;

  // Noon keeps its date in most other zones.
  const getInstant = (date) =>
    date === today ? clock.now() : getInstantMs(date, '12:00', timeZone);
  const isAchieved = () => selectGoalSummary(getState(), goal).percent === 100;

  async function logEntry({ value, date }) {
    const couldAchieve = isLoaded && !isAchieved();
    const fields = { goalId: goal.id, at: getInstant(date), value };
    const id = await dispatch(createRecord({ collection, fields }));
    const message = `Logged ${formatAmount(scaleAmount(value), goal.unit, formatter)}`;
    offerUndo(
      deleteRecords([{ collection, id }]),
      couldAchieve && isAchieved() ? `${message}. Goal achieved!` : message,
    );
  }

  async function updateEntry({ date, ...changes }, baseRecord) {
    const fields = { ...changes, ...(date && { at: getInstant(date) }) };
    if (Object.keys(fields).length === 0) return;
    // Another device can delete the entry while its dialog is open.
    const edit = selectRecord(getState(), collection, entry.id)?.deleted
      ? { fields: { ...fields, deleted: false } }
      : { fields, baseRecord };
    const request = { collection, id: entry.id, ...edit, mustExist: true };
    offerUndo(await dispatch(writeRecordsWithUndo([request])), 'Entry changed');
  }

  return useDraftForm({
    draftId: entry ? `${collection}:${entry.id}` : `${collection}:new:${goal.id}`,
    record: entry,
    convertToValues: (record) => ({
      amount: record ? formatAmountInput(Math.abs(record.value), formatter) : '',
      sign: record?.value < 0 ? -1 : 1,
      date: record ? getLocalDate(record.at, timeZone) : today,
    }),
    convertToFields: ({ amount: text, sign, date }) => {
      const { amount } = parseAmount(text, formatter);
      // A typed minus subtracts, also when Subtract is chosen.
      return { value: amount < 0 ? amount : sign * amount, date };
    },
    validate: (edit) => findErrors(edit, formatter),
    onSave: ({ changes, baseRecord }) =>
      entry ? updateEntry(changes, baseRecord) : logEntry(changes),
    onClose,
  });
}
