import { MAIL } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import {
  createOutgoingMessage,
  EMPTY_DRAFT,
  RECIPIENT_FIELDS,
  validateDraft,
} from '@daysheaf/core/mail';
import { selectMailAccounts } from '../../accounts/accountSelectors.js';
import { SEND_MAIL_FUNCTION } from '../../commands/commandQueue.js';
import { selectMailSettings, getSendFailure } from './composeSelectors.js';
import {
  announceDraft,
  findSendCommand,
  getDraftKey,
  getPartKey,
  runDraftTask,
} from './draftStorage.js';
import { createDraft, createStatusFields, saveDraft } from './draftThunks.js';

const getDataKey = (draftId) => getPartKey(draftId, 'request');

// Replaces a draft, its command and the command's data in one transaction.
function updateSubmission(id, transform) {
  function transformValues({ commands }, [value]) {
    const oldCommand = findSendCommand(commands, id);
    const result = transform(JSON.parse(value), oldCommand);
    if (!result) return {};
    return {
      commands: commands.filter((command) => command !== oldCommand).concat(result.command ?? []),
      values: {
        [getDraftKey(id)]: JSON.stringify(result.draft),
        [getDataKey(id)]: result.data ? JSON.stringify(result.data) : null,
      },
    };
  }

  return async (dispatch) => {
    try {
      await dispatch(runDraftTask((storage) => storage.update(transformValues, [getDraftKey(id)])));
    } finally {
      await dispatch(announceDraft(id));
    }
  };
}

function assertSendable(state, draft) {
  if (!draft || draft.status === 'discarded') {
    throw new ServiceError('notFound', 'The draft is no longer stored.');
  }
  const fieldNames = Object.keys(validateDraft(draft));
  if (!selectMailAccounts(state).some(({ id }) => id === draft.accountId))
    fieldNames.push('accountId');
  if (fieldNames.length > 0) {
    throw new ServiceError(
      'invalidArgument',
      `The draft has invalid fields: ${fieldNames.join(', ')}.`,
    );
  }
}

/**
 * Moves a valid draft to the Outbox, unless it is there already.
 * @param {string} id
 * @param {{holdMs?: number}} [options] How long the send can be undone.
 * @returns {Function} A thunk.
 */
export function sendDraft(id, { holdMs = MAIL.undoSendMs } = {}) {
  return async (dispatch, getState, { services }) => {
    await dispatch(saveDraft(id));
    await dispatch(
      updateSubmission(id, (draft, command) => {
        if (command) return null;
        assertSendable(getState(), draft);
        const { senderName } = selectMailSettings(getState(), draft.accountId);
        const message = createOutgoingMessage(draft, senderName);
        const attachments = draft.attachments.map((file) => ({
          name: file.name,
          contentType: file.contentType,
          content: { blobKey: getPartKey(id, file.id) },
        }));
        return {
          draft: {
            ...draft,
            ...Object.fromEntries(RECIPIENT_FIELDS.map((field) => [field, message[field]])),
            ...createStatusFields('submitted', services),
            typedRecipients: EMPTY_DRAFT.typedRecipients,
            sendFailure: undefined,
          },
          data: { message: { ...message, attachments } },
          command: {
            id: services.idGenerator.createId(),
            accountId: draft.accountId,
            functionName: SEND_MAIL_FUNCTION,
            dataKey: getDataKey(id),
            summary: { draftId: id },
            timeoutMs: MAIL.sendTimeoutMs,
            status: 'queued',
            queuedAt: services.clock.now(),
            ...(holdMs > 0 && { holdMs, heldUntil: services.clock.now() + holdMs }),
          },
        };
      }),
    );
  };
}

/**
 * Queues a message without files or Undo, such as the reply to an invitation.
 * @param {{accountId: string, message: object}} request The account's settings give `senderName`.
 * @returns {Function} A thunk.
 */
export function sendMessage({ accountId, message }) {
  return async (dispatch) => {
    const id = await dispatch(createDraft({ ...message, accountId }));
    await dispatch(sendDraft(id, { holdMs: 0 }));
  };
}

function restoreDraft(draft, command) {
  if (command.status !== 'refused') return draft;
  const sendFailure = getSendFailure(command, draft);
  const isUnserved = ({ address }) =>
    sendFailure.reason !== 'partlyRejected' || sendFailure.addresses.includes(address);
  const recipients = RECIPIENT_FIELDS.map((field) => [field, draft[field].filter(isUnserved)]);
  return { ...draft, ...Object.fromEntries(recipients), sendFailure };
}

/**
 * Returns a message from the Outbox to Drafts. A partly rejected one keeps only the recipients who
 * did not get it.
 * @param {string} id
 * @param {{mayHaveArrived?: boolean}} [options] Also takes back one whose call has no answer yet.
 * @returns {Function} A thunk that rejects with `alreadySent` when it is too late.
 */
export function withdrawMessage(id, { mayHaveArrived = false } = {}) {
  return (dispatch, getState, { services }) =>
    dispatch(
      updateSubmission(id, (draft, command) => {
        if (
          !draft ||
          command?.status === 'answered' ||
          (command?.status === 'sent' && !mayHaveArrived)
        ) {
          throw new ServiceError('alreadySent', 'The message has left the device.');
        }
        if (!command) return null;
        return {
          draft: { ...restoreDraft(draft, command), ...createStatusFields('edited', services) },
        };
      }),
    );
}
