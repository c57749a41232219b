import { selectHasCurrentRecords } from '@daysheaf/store';
import { useSelector } from 'react-redux';
import { useIsFirstSyncRunning } from '../../shared/loadingState.js';

/** @returns {boolean} False while a sum could lack entries that storage or the first sync holds. */
export function useAreEntriesLoaded() {
  const isFetching = useIsFirstSyncRunning();
  return useSelector((state) => selectHasCurrentRecords(state, 'goalEntries')) && !isFetching;
}
