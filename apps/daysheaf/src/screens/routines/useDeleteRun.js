import { useUndoableActions } from '../../shared/useUndoableActions.js';

/** @returns {(run: object) => Promise<boolean>} Deletes a run and offers Undo. */
export function useDeleteRun() {
  const { deleteWithUndo } = useUndoableActions();
  return ({ id, name }) =>
    deleteWithUndo([{ collection: 'routineRuns', id }], `Deleted a run of “${name}”`);
}
