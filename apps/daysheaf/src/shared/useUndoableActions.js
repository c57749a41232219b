import { deleteRecords, restoreRecords } from '@daysheaf/store';
import { showToast } from '@daysheaf/ui';
import { useMemo } from 'react';
import { useReportingDispatch } from './useReportingDispatch.js';

/**
 * @returns {{
 *   offerUndo: (undoThunk: Function, message: string) => void,
 *   dispatchWithUndo: (thunk: Function, message: string) => Promise<boolean>,
 *   deleteWithUndo: (references: {collection: string, id: string}[], message: string) => Promise<boolean>,
 * }} Each shows `message` with an Undo button once the change is stored. `thunk` resolves to the
 *   thunk that reverses it.
 */
export function useUndoableActions() {
  const dispatch = useReportingDispatch();
  return useMemo(() => {
    const offerUndo = (undoThunk, message) =>
      showToast({ message, action: { label: 'Undo', onPress: () => dispatch(undoThunk) } });

    const dispatchWithUndo = (thunk, message) =>
      dispatch(async (storeDispatch) => offerUndo(await storeDispatch(thunk), message));

    const deleteWithUndo = (references, message) =>
      dispatchWithUndo(async (storeDispatch) => {
        await storeDispatch(deleteRecords(references));
        return restoreRecords(references);
      }, message);

    return { offerUndo, dispatchWithUndo, deleteWithUndo };
  }, [dispatch]);
}
