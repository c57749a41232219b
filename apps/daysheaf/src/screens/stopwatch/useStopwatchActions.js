import { LIMITS } from '@daysheaf/config';
import { formatCentiseconds } from '@daysheaf/core/clockDigits';
import {
  formatLapTable,
  getElapsedMs,
  hasReachedLapLimit,
  IDLE_STOPWATCH,
  recordLap,
  startStopwatch,
  stopStopwatch,
  toCentiseconds,
} from '@daysheaf/core/stopwatch';
import { showToast, useFormatter } from '@daysheaf/ui';
import { useStore } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { useCopyText } from '../../shared/useCopyText.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import { useUndoableActions } from '../../shared/useUndoableActions.js';
import { storedStopwatch } from './storedStopwatch.js';
import { useDecimalMark } from './useDecimalMark.js';

/** @returns {Record<string, Function>} Press handlers, which read the clock and the store when called. */
export function useStopwatchActions() {
  const { clock } = useServices();
  const store = useStore();
  const dispatch = useReportingDispatch();
  const { dispatchWithUndo } = useUndoableActions();
  const copyText = useCopyText();
  const { formatCount } = useFormatter();
  const decimalMark = useDecimalMark();

  const getStopwatch = () => storedStopwatch.select(store.getState());
  const readElapsedMs = () => getElapsedMs(getStopwatch(), clock.now());
  const applyTransition = (transition) =>
    dispatch(storedStopwatch.update((stopwatch) => transition(stopwatch, clock.now())));

  return {
    onStart: () => applyTransition(startStopwatch),
    onStop: () => applyTransition(stopStopwatch),
    onLap() {
      if (!hasReachedLapLimit(getStopwatch())) return applyTransition(recordLap);
      const limitText = formatCount(LIMITS.stopwatchLapCount, 'lap');
      const message = `The stopwatch holds up to ${limitText}. Copy them, then stop and reset it.`;
      return showToast({ message, isError: true });
    },
    onReset() {
      const previousStopwatch = getStopwatch();
      return dispatchWithUndo(async (storeDispatch) => {
        await storeDispatch(storedStopwatch.update(() => IDLE_STOPWATCH));
        return storedStopwatch.update(() => previousStopwatch);
      }, 'Stopwatch reset');
    },
    onCopyTime: () =>
      copyText(formatCentiseconds(toCentiseconds(readElapsedMs()), decimalMark), 'Time copied'),
    onCopyLaps: () =>
      copyText(formatLapTable(getStopwatch().laps, readElapsedMs(), decimalMark), 'Laps copied'),
  };
}
