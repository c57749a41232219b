import { MAIL } from '@daysheaf/config';
import { mailSettingsCollection } from '@daysheaf/core';
import {
  joinLines,
  listDraftFiles,
  listDraftRecipients,
  RECIPIENT_FIELDS,
} from '@daysheaf/core/mail';
import { createSelector } from '@reduxjs/toolkit';
import { selectMailAccounts } from '../../accounts/accountSelectors.js';
import { getQueueKey, sendsMail } from '../../commands/commandQueue.js';
import { selectCommands } from '../../commands/commandSelectors.js';
import { selectLiveRecord } from '../../records/recordSelectors.js';
import { selectRequest } from '../../requests/requestsSlice.js';
import { selectIsOffline } from '../../sync/syncSelectors.js';
import { findSendCommand } from './draftStorage.js';

/** @type {(state: object) => Map<string, object> | undefined} Undefined until they are loaded. */
export const selectStoredDrafts = (state) => state.mail.drafts;

/** @type {(state: object, id: string) => object | undefined} What this tab has yet to store. */
export const selectDraftEdits = (state, id) => state.mail.draftEdits?.get(id);

/** @type {(state: object) => object[]} */
export const selectSendCommands = createSelector([selectCommands], (commands) =>
  commands.filter(sendsMail),
);

/**
 * @param {object} state
 * @param {string} accountId
 * @returns {{senderName: string, signature: string}}
 */
export function selectMailSettings(state, accountId) {
  return (
    selectLiveRecord(state, mailSettingsCollection.name, accountId) ??
    mailSettingsCollection.defaults
  );
}

const listAllRecipients = (draft) =>
  RECIPIENT_FIELDS.flatMap((field) => listDraftRecipients(draft, field));

/**
 * Selects a draft to edit. It is undefined before the drafts are loaded, and null if it is absent,
 * discarded or in the Outbox.
 * @type {(state: object, id: string) => import('./draftStorage.js').StoredDraft | null | undefined}
 */
export const selectDraft = createSelector(
  [
    (state, id) => selectStoredDrafts(state) && (selectStoredDrafts(state).get(id) ?? null),
    selectDraftEdits,
    (state, id) => Boolean(findSendCommand(selectCommands(state), id)),
  ],
  (draft, edits, isInOutbox) =>
    draft && (isInOutbox || draft.status === 'discarded' ? null : { ...draft, ...edits }),
);

/**
 * Selects the drafts on this device, newest first.
 * @type {(state: object) => {id: string, accountId: string, to: object[], subject: string,
 *   snippet: string, updatedAt: number, hasAttachments: boolean}[]}
 */
export const selectDrafts = createSelector(
  [selectStoredDrafts, selectSendCommands],
  (drafts, commands) =>
    [...(drafts?.values() ?? [])]
      .filter(({ id, expiresAt }) => !expiresAt && !findSendCommand(commands, id))
      .sort((left, right) => right.updatedAt - left.updatedAt)
      .map((draft) => ({
        id: draft.id,
        accountId: draft.accountId,
        to: listAllRecipients(draft),
        subject: draft.subject,
        snippet: joinLines(draft.text.trim().slice(0, MAIL.snippetLength)),
        updatedAt: draft.updatedAt,
        hasAttachments: listDraftFiles(draft).length > 0,
      })),
);

/**
 * @param {{reason: string, details?: {rejectedIndexes?: number[]}}} command A refused one.
 * @param {object} draft
 * @returns {{reason: string, addresses: string[]}} With the addresses that the server rejected.
 */
export function getSendFailure({ reason, details }, draft) {
  const addresses = listAllRecipients(draft)
    .filter((recipient, index) => details?.rejectedIndexes?.includes(index))
    .map(({ address }) => address);
  return { reason, addresses };
}

function getOutboxStatus({ status, reason, heldUntil }, waitReason) {
  if (status === 'refused') return reason === 'outcomeUnknown' ? 'unknown' : 'failed';
  if (status === 'queued' && heldUntil) return 'held';
  return waitReason ? 'queued' : 'sending';
}

/**
 * Selects the messages that were submitted and are not known to be sent, newest first. `id` is the
 * draft's. `waitReason` is why a `queued` one waits, and `failure` why one was refused.
 * @type {(state: object) => {id: string, commandId: string, draft: object,
 *   status: 'held' | 'queued' | 'sending' | 'failed' | 'unknown', mayHaveArrived: boolean,
 *   waitReason: string | null, failure: {reason: string, addresses: string[]} | null}[]}
 */
export const selectOutbox = createSelector(
  [
    selectStoredDrafts,
    selectSendCommands,
    selectMailAccounts,
    selectIsOffline,
    (state) => state.requests,
  ],
  (drafts, commands, accounts, isOffline, requests) => {
    function getWaitReason(command) {
      const account = accounts.find(({ id }) => id === command.accountId);
      if (account?.status === 'needsReauth') return 'needsReauth';
      if (isOffline) return 'offline';
      return selectRequest({ requests }, 'command', getQueueKey(command)).failureReason;
    }

    return commands
      .filter(({ status, summary }) => status !== 'answered' && drafts?.has(summary.draftId))
      .map((command) => {
        const draft = drafts.get(command.summary.draftId);
        const waitReason = getWaitReason(command);
        const status = getOutboxStatus(command, waitReason);
        return {
          id: draft.id,
          commandId: command.id,
          draft,
          status,
          mayHaveArrived: status === 'unknown' || command.status === 'sent',
          waitReason,
          failure: command.status === 'refused' ? getSendFailure(command, draft) : null,
        };
      })
      .reverse();
  },
);
