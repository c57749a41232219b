import { useCallback, useState } from 'react';
import ConfirmChangeDialog from './ConfirmChangeDialog.js';

/**
 * @param {string[]} guests
 * @param {object} [editedDetails] The event, if the change is an edit.
 * @returns {string | undefined} The warning for a change to an event that has guests.
 */
export function describeGuestNotification(guests, editedDetails) {
  if (guests.length === 0) return undefined;
  const message = `${guests.length === 1 ? guests[0] : `${guests.length} guests`} will be notified.`;
  const isOutlookSeries =
    editedDetails?.calendar.provider === 'microsoft' && editedDetails.scopes.length > 0;
  return isOutlookSeries
    ? `${message} “This and following” sends new invitations, with a new meeting link.`
    : message;
}

/**
 * Asks before a change to a series, or a change that has a `message` about who is notified.
 * @returns {{
 *   confirmChange: (question: {verb: string, scopes: string[], message?: string}) => Promise<string | null>,
 *   confirmationDialog: import('react').ReactNode,
 * }} `confirmChange` resolves to the scope, or to null if the user cancels.
 */
export function useChangeConfirmation() {
  const [dialogProps, setDialogProps] = useState(null);

  const confirmChange = useCallback(async (question) => {
    if (question.scopes.length === 0 && !question.message) return 'this';
    const scope = await new Promise((resolve) => {
      setDialogProps({ ...question, onConfirm: resolve, onClose: () => resolve(null) });
    });
    setDialogProps(null);
    return scope;
  }, []);

  return {
    confirmChange,
    confirmationDialog: dialogProps && <ConfirmChangeDialog {...dialogProps} />,
  };
}
