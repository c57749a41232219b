import { selectRemainingTaskCount } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useIsAccountLoaded } from '../../shared/loadingState.js';

/** @returns {string | null} The number of open tasks in words; null until all tasks are loaded. */
export function useRemainingText() {
  const { formatNumber } = useFormatter();
  const remainingCount = useSelector(selectRemainingTaskCount);
  return useIsAccountLoaded() ? `${formatNumber(remainingCount)} remaining` : null;
}
