import { selectSyncProblems, selectSyncStatus } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { describeFailure } from '../../shared/describeFailure.js';

/** @returns {{icon: string, tone: string, label: string, explanation: string}} */
export function useSyncSummary() {
  const { formatNumber } = useFormatter();
  const { state, pendingCount, errorReason } = useSelector(selectSyncStatus);
  const [firstProblem] = useSelector(selectSyncProblems);
  const pendingLabel = pendingCount > 0 && `${formatNumber(pendingCount)} pending`;

  if (state === 'error') {
    return {
      icon: 'alert-circle-outline',
      tone: 'error',
      label: 'Needs attention',
      explanation:
        errorReason === firstProblem?.kind
          ? 'The items below couldn’t be synced. Everything else syncs as usual.'
          : describeFailure({ reason: errorReason }),
    };
  }
  if (state === 'offline') {
    return {
      icon: 'cloud-offline-outline',
      tone: 'warning',
      label: pendingLabel ? `Offline, ${pendingLabel}` : 'Offline',
      explanation: 'You’re offline. Changes are saved on this device and sync when you reconnect.',
    };
  }
  if (state === 'syncing' || pendingLabel) {
    return {
      icon: 'sync-outline',
      tone: 'textMuted',
      label: pendingLabel || 'Syncing',
      explanation: 'Syncing now. You can keep working.',
    };
  }
  return {
    icon: 'cloud-done-outline',
    tone: 'textMuted',
    label: 'Synced',
    explanation: 'Everything on this device is synced.',
  };
}
