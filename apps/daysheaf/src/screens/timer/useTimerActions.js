import { TimerLimitError } from '@daysheaf/core/timer';
import { showToast } from '@daysheaf/ui';
import { useMemo } from 'react';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import { useUndoableActions } from '../../shared/useUndoableActions.js';
import { getTimerTitle } from './timerTexts.js';
import {
  clearRecents,
  createTimer,
  deleteTimer,
  replaceRun,
  stopTimers,
  updateTimer,
} from './timerThunks.js';

const reportLimit = (thunk) => (dispatch) =>
  dispatch(thunk).catch((error) => {
    if (!(error instanceof TimerLimitError)) throw error;
    showToast({ message: error.message, isError: true });
  });

/** @returns {object} The timers' actions, which show an exceeded limit or a failure as a toast. */
export function useTimerActions() {
  const dispatch = useReportingDispatch();
  const { dispatchWithUndo } = useUndoableActions();
  return useMemo(
    () => ({
      startTimer: (setting) => dispatch(reportLimit(createTimer(setting))),
      updateTimer: (id, edit) => dispatch(reportLimit(updateTimer(id, edit))),
      restartTimer: (timer) =>
        dispatchWithUndo(replaceRun(timer), `Restarted “${getTimerTitle(timer)}”`),
      stopTimers: (ids) => dispatch(stopTimers(ids)),
      deleteTimer: (timer) =>
        dispatchWithUndo(
          async (storeDispatch) => reportLimit(await storeDispatch(deleteTimer(timer))),
          `Deleted “${getTimerTitle(timer)}”`,
        ),
      clearRecents: () => dispatchWithUndo(clearRecents(), 'Cleared recent timers'),
    }),
    [dispatch, dispatchWithUndo],
  );
}
