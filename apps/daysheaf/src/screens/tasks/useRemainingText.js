import { selectIsFullyLoaded, selectRemainingTaskCount } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';

/** @returns {string | null} The number of open tasks in words; null until all tasks are loaded. */
export function useRemainingText() {
  const { formatNumber } = useFormatter();
  const remainingCount = useSelector(selectRemainingTaskCount);
  return useSelector(selectIsFullyLoaded) ? `${formatNumber(remainingCount)} remaining` : null;
}
