import {
  countUnsentMail,
  selectSyncProblems,
  selectUnsentChangeCount,
  signOut,
} from '@daysheaf/store';
import { Dialog, hideToast, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useReportingDispatch } from './useReportingDispatch.js';

const selectUnsyncedCount = (state) =>
  selectUnsentChangeCount(state) +
  selectSyncProblems(state).filter(({ kind }) => kind === 'rejectedEdit').length;

/**
 * @param {{confirmsWhenSynced?: boolean}} [options] Unsynced work always needs confirmation.
 * @returns {{requestSignOut: () => void, signOutDialog: import('react').ReactNode}}
 */
export function useSignOut({ confirmsWhenSynced = true } = {}) {
  const dispatch = useDispatch();
  const dispatchReporting = useReportingDispatch();
  const { formatCount } = useFormatter();
  const unsyncedCount = useSelector(selectUnsyncedCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const [unsentMailCount, setUnsentMailCount] = useState(0);
  const warnings = [
    unsyncedCount > 0 &&
      `This device has ${formatCount(unsyncedCount, 'change')} not yet synced. Unsynced changes are lost when you sign out.`,
    unsentMailCount > 0 &&
      `Signing out deletes ${formatCount(unsentMailCount, 'unsent message')} from this device’s Drafts and Outbox.`,
  ].filter(Boolean);
  const isSynced = warnings.length === 0;
  const closeDialog = () => setIsConfirming(false);

  const confirmSignOut = () => {
    closeDialog();
    hideToast();
    dispatchReporting(signOut());
  };

  const requestSignOut = async () => {
    // Storage that cannot be read must not prevent signing out.
    const mailCount = await dispatch(countUnsentMail()).catch(() => 0);
    setUnsentMailCount(mailCount);
    if (confirmsWhenSynced || unsyncedCount + mailCount > 0) setIsConfirming(true);
    else confirmSignOut();
  };

  const signOutDialog = isConfirming && (
    <Dialog
      title="Sign out?"
      message={
        isSynced
          ? 'Everything is synced. Your data leaves this device and returns when you sign in again.'
          : warnings.join(' ')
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

  return { requestSignOut, signOutDialog };
}
