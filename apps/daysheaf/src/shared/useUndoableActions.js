import { deleteRecords, restoreRecords } from '@daysheaf/store';
import { showToast } from '@daysheaf/ui';
import { useReportingDispatch } from './useReportingDispatch.js';

/**
 * @returns {{
 *   dispatchWithUndo: (change: {thunk: Function, undoThunk: Function, message: string}) => Promise<void>,
 *   deleteWithUndo: (references: {collection: string, id: string}[], message: string) => Promise<void>,
 * }} Each shows `message` with an Undo button once the change is stored.
 */
export function useUndoableActions() {
  const dispatch = useReportingDispatch();

  const dispatchWithUndo = async ({ thunk, undoThunk, message }) => {
    if (!(await dispatch(thunk))) return;
    showToast({ message, action: { label: 'Undo', onPress: () => dispatch(undoThunk) } });
  };

  const deleteWithUndo = (references, message) =>
    dispatchWithUndo({
      thunk: deleteRecords(references),
      undoThunk: restoreRecords(references),
      message,
    });

  return { dispatchWithUndo, deleteWithUndo };
}
