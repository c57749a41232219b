import { emptyTrash, selectDeletions, selectTrashEntries } from '@daysheaf/store/trash';
import { Dialog, Notice, showToast, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useAsyncAction } from '../../shared/useAsyncAction.js';
import { describeRecordCounts } from './describeRecordCounts.js';

const OFFLINE_MESSAGE = 'You’re offline. Connect to the internet to empty Trash.';

/** Removes what Trash held when the dialog opened, so that a deletion which arrives later stays. */
const EmptyTrashDialog = ({ onClose }) => {
  const { dispatch, getState } = useStore();
  const formatter = useFormatter();
  const { runAction, pendingName, failure } = useAsyncAction();
  const [deletions] = useState(() => selectDeletions(getState()));
  const [countsText] = useState(() => {
    const records = selectTrashEntries(getState()).flatMap((entry) => entry.deletions);
    return describeRecordCounts(records, formatter);
  });

  const confirmEmptying = () =>
    runAction('emptyTrash', async () => {
      await dispatch(emptyTrash(deletions));
      showToast({ message: 'Trash emptied' });
      onClose();
    });

  return (
    <Dialog
      title="Empty Trash?"
      message={`This removes ${countsText} from all your devices. It can’t be undone.`}
      actions={[
        { label: pendingName ? 'Close' : 'Keep', onPress: onClose },
        {
          label: 'Empty Trash',
          variant: 'destructive',
          isBusy: pendingName !== null,
          onPress: confirmEmptying,
        },
      ]}
      onClose={onClose}
    >
      {failure && (
        <Notice
          severity="error"
          message={failure.reason === 'offline' ? OFFLINE_MESSAGE : failure.message}
        />
      )}
    </Dialog>
  );
};

export default EmptyTrashDialog;
