import { getLocalDate } from '@daysheaf/core';
import { deriveDraft, parseMailtoUrl } from '@daysheaf/core/mail';
import { selectMailAccounts } from '@daysheaf/store';
import { createDraft } from '@daysheaf/store/mail';
import { useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';

/**
 * @returns {{
 *   composeNew: (options?: {accountId?: string, mailtoUrl?: string}) => void,
 *   composeFrom: (mode: string, original: {message: object, body: object}) => void,
 *   openDraft: (id: string) => void,
 * }} Each opens the editor; closing one that was opened from a message returns there.
 *   `deriveDraft` lists the modes.
 */
export function useCompose() {
  const dispatchReporting = useReportingDispatch();
  const accounts = useSelector(selectMailAccounts);
  const { timeZone, formatDate, formatTime } = useFormatter();
  const { openRecordEditor } = useAppNavigation();

  const openDraft = (id, isNested) => openRecordEditor({ collection: 'mailDrafts', id, isNested });
  const openNewDraft = (fields, isNested) =>
    dispatchReporting(async (dispatch) => openDraft(await dispatch(createDraft(fields)), isNested));

  return {
    openDraft,
    composeNew: ({ accountId, mailtoUrl } = {}) =>
      openNewDraft({ accountId, ...(mailtoUrl && parseMailtoUrl(mailtoUrl)) }, Boolean(mailtoUrl)),
    composeFrom(mode, { message, body }) {
      const date = getLocalDate(message.receivedAt, timeZone);
      const timeText = `${formatDate(date, 'withYear')} at ${formatTime(message.receivedAt)}`;
      return openNewDraft(
        deriveDraft(mode, { message, body, accounts, timeText }),
        mode !== 'continue',
      );
    },
  };
}
