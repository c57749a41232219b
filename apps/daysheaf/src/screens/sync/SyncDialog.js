import { dismissSyncProblem, selectSyncProblems, selectSyncStatus, syncNow } from '@daysheaf/store';
import { Dialog, Notice, Stack, Text, useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useToolEntries } from '../../context/ToolsContext.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';

const MAX_VISIBLE_PROBLEM_COUNT = 20;
const TEXT_FIELD_NAMES = ['title', 'name', 'location', 'notes'];

const SyncProblem = ({ problem: { key, kind, collection, fields } }) => {
  const dispatch = useReportingDispatch();
  const recordTypes = useToolEntries('recordTypes');
  const noun = recordTypes.find((entry) => entry.collection === collection)?.noun ?? 'setting';
  const content = TEXT_FIELD_NAMES.map((name) => fields?.[name])
    .filter((value) => value && typeof value === 'string')
    .join('\n');
  return (
    <Stack>
      <Notice
        severity="warning"
        message={
          kind === 'rejectedEdit'
            ? `Your change to this ${noun} wasn’t accepted. Copy any text you want to keep.`
            : `One ${noun} can’t be shown in this version of Daysheaf. It is kept as it is.`
        }
        action={{ label: 'Dismiss', onPress: () => dispatch(dismissSyncProblem(key)) }}
      />
      {content !== '' && (
        <Text variant="small" selectable>
          {content}
        </Text>
      )}
    </Stack>
  );
};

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
