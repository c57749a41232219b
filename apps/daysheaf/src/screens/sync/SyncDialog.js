import { selectSyncProblems, selectSyncStatus, syncNow } from '@daysheaf/store';
import { Dialog, Text, useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import SyncProblem from './SyncProblem.js';

const MAX_VISIBLE_PROBLEM_COUNT = 20;

const SyncDialog = ({ explanation, onClose }) => {
  const dispatch = useReportingDispatch();
  const { formatInstant, formatNumber } = useFormatter();
  const { lastSyncedAt } = useSelector(selectSyncStatus);
  const problems = useSelector(selectSyncProblems);
  const hiddenCount = problems.length - MAX_VISIBLE_PROBLEM_COUNT;
  return (
    <Dialog
      title="Sync"
      message={explanation}
      actions={[
        { label: 'Sync now', onPress: () => dispatch(syncNow()) },
        { label: 'Close', onPress: onClose },
      ]}
      onClose={onClose}
    >
      {lastSyncedAt > 0 && (
        <Text variant="small" tone="textMuted">
          Last synced: {formatInstant(lastSyncedAt)}
        </Text>
      )}
      {problems.slice(0, MAX_VISIBLE_PROBLEM_COUNT).map((problem) => (
        <SyncProblem key={problem.key} problem={problem} />
      ))}
      {hiddenCount > 0 && <Text variant="small">…and {formatNumber(hiddenCount)} more.</Text>}
    </Dialog>
  );
};

export default SyncDialog;
