import { useCallback } from 'react';
import { useAppNavigation } from '../../context/useAppNavigation.js';

/** The `collection` of the record type that opens a message. */
export const MAIL_MESSAGES = 'mailMessages';

/** @returns {(message: object) => void} A function with a stable identity. */
export function useOpenMessage() {
  const { openRecordEditor } = useAppNavigation();
  return useCallback(
    ({ accountId, reference, folderId }) =>
      openRecordEditor({
        collection: MAIL_MESSAGES,
        id: accountId,
        params: { reference, folder: folderId },
      }),
    [openRecordEditor],
  );
}
