import { disconnectAccount } from '@daysheaf/store';
import { Dialog, Notice, showToast } from '@daysheaf/ui';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../shared/useAsyncAction.js';

const DisconnectDialog = ({ account, unsentCount, onClose }) => {
  const dispatch = useDispatch();
  const { runAction, pendingName, failure } = useAsyncAction();

  const disconnect = () =>
    runAction('disconnect', async () => {
      await dispatch(disconnectAccount(account.id));
      showToast({ message: `Disconnected “${account.label}”` });
      onClose();
    });

  return (
    <Dialog
      title={`Disconnect “${account.label}”?`}
      message="Daysheaf forgets this sign-in and removes its mail and events from all your devices. Nothing is deleted from the account itself."
      actions={[
        { label: 'Keep', onPress: onClose },
        {
          label: 'Disconnect',
          variant: 'destructive',
          isBusy: pendingName !== null,
          onPress: disconnect,
        },
      ]}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          severity="warning"
          message="Your messages and changes that haven’t been sent will be lost."
        />
      )}
      {failure && <Notice severity="error" message={failure.message} />}
    </Dialog>
  );
};

export default DisconnectDialog;
