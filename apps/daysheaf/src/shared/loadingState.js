import {
  selectHasCompletedFirstPull,
  selectIsFullyLoaded,
  selectSyncStatus,
} from '@daysheaf/store';
import { useSelector } from 'react-redux';

const selectIsFirstSyncRunning = (state) =>
  !selectHasCompletedFirstPull(state) && selectSyncStatus(state).state === 'syncing';

/** @returns {boolean} Whether this device is still fetching the account for the first time. */
export const useIsFirstSyncRunning = () => useSelector(selectIsFirstSyncRunning);

/** @returns {boolean} False while a record can still arrive from storage or from the first sync. */
export const useIsAccountLoaded = () =>
  useSelector((state) => selectIsFullyLoaded(state) && !selectIsFirstSyncRunning(state));
