import {
  selectRefusedCommands,
  selectSyncProblems,
  selectSyncStatus,
  signOut,
} from '@daysheaf/store';
import { Dialog, hideToast, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from './useReportingDispatch.js';

const selectUnsyncedCount = (state) =>
  selectSyncStatus(state).pendingCount +
  selectRefusedCommands(state).length +
  selectSyncProblems(state).filter(({ kind }) => kind === 'rejectedEdit').length;

/**
 * @param {{confirmsWhenSynced?: boolean}} [options] Unsynced work always needs confirmation.
 * @returns {{requestSignOut: () => void, signOutDialog: import('react').ReactNode}}
 */
export function useSignOut({ confirmsWhenSynced = true } = {}) {
  const dispatch = useReportingDispatch();
  const { formatCount } = useFormatter();
  const unsyncedCount = useSelector(selectUnsyncedCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const isSynced = unsyncedCount === 0;
  const closeDialog = () => setIsConfirming(false);

  const confirmSignOut = () => {
    closeDialog();
    hideToast();
    dispatch(signOut());
  };

  const signOutDialog = isConfirming && (
    <Dialog
      title="Sign out?"
      message={
        isSynced
          ? 'Everything is synced. Your data leaves this device and returns when you sign in again.'
          : `This device has ${formatCount(unsyncedCount, 'change')} not yet synced. Unsynced changes are lost when you sign out.`
      }
      actions={[
        { label: 'Stay signed in', onPress: closeDialog },
        {
          label: isSynced ? 'Sign out' : 'Sign out anyway',
          variant: 'destructive',
          onPress: confirmSignOut,
        },
      ]}
      onClose={closeDialog}
    />
  );

  return {
    requestSignOut: () =>
      isSynced && !confirmsWhenSynced ? confirmSignOut() : setIsConfirming(true),
    signOutDialog,
  };
}
