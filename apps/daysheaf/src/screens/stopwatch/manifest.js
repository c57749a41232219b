import { formatCentiseconds } from '@daysheaf/core/clockDigits';
import { getStopwatchStatus, toCentiseconds } from '@daysheaf/core/stopwatchSchema';
import { useSelector } from 'react-redux';
import { createLazyComponent } from '../../shared/createLazyComponent.js';
import { storedStopwatch } from './storedStopwatch.js';
import { useDecimalMark } from './useDecimalMark.js';

function useStopwatchSummary() {
  const decimalMark = useDecimalMark();
  return useSelector((state) => {
    const stopwatch = storedStopwatch.select(state);
    const digits = formatCentiseconds(toCentiseconds(stopwatch.accumulatedMs), decimalMark);
    const summaries = { idle: null, running: 'Running', stopped: `Stopped at ${digits}` };
    return summaries[getStopwatchStatus(stopwatch)];
  });
}

/** @type {import('../../context/ToolsContext.js').ToolManifest} */
export const stopwatchManifest = {
  id: 'stopwatch',
  title: 'Stopwatch',
  description: 'Time and laps',
  icon: 'stopwatch',
  Screen: createLazyComponent(() => import('./StopwatchScreen.js')),
  useSummary: useStopwatchSummary,
};
