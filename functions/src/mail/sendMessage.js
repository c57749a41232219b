import { ServiceError } from '@daysheaf/core';
import { logError } from '../callables/logError.js';
import { composeMessage } from './composeMessage.js';
import { findRecipientIndexes } from './recipients.js';
import { readMailAccount, runWithMailAdapter } from './runWithMailAdapter.js';

const SEND_REASONS_BY_SOURCE_REASON = {
  notFound: 'sourceNotFound',
  folderNotFound: 'sourceNotFound',
  mailNotEnabled: 'sourceNotFound',
  // As a transient reason, it would hold up the sending account's later messages.
  needsReauth: 'sourceNeedsReauth',
  responseTooLarge: 'messageTooLarge',
};

async function readSource(dependencies, { uid, accountId: senderId }, { accountId, target }) {
  try {
    const readMessage = (adapter) => adapter.readMessage(target);
    return (await runWithMailAdapter(dependencies, { uid, accountId }, readMessage)).raw;
  } catch (cause) {
    if (cause.reason === 'needsReauth' && accountId === senderId) throw cause;
    const reason = SEND_REASONS_BY_SOURCE_REASON[cause.reason];
    throw reason ? new ServiceError(reason, `Reading the source gave ${cause.reason}.`) : cause;
  }
}

function createRecipientError(reason, message, { rejectedAddresses = [] }) {
  const details = { rejectedIndexes: findRecipientIndexes(message, rejectedAddresses) };
  return new ServiceError(reason, 'The provider refused recipients.', { details });
}

async function submitMessage(adapter, message, composedMessage) {
  try {
    const result = await adapter.sendMessage(composedMessage);
    if (result.rejectedAddresses.length > 0) {
      throw createRecipientError('partlyRejected', message, result);
    }
    // After a success, the device would delete the user's only copy.
    if (result.isCopyMissing) throw new ServiceError('sentWithoutCopy', 'APPEND to Sent failed.');
  } catch (error) {
    const { reason, details } = error;
    if (reason === 'recipientsRejected') throw createRecipientError(reason, message, details);
    if (error instanceof ServiceError) throw error;
    logError('sendFailed', error);
    throw new ServiceError('outcomeUnknown', 'The adapter failed during the send.');
  }
}

/**
 * Composes a message and hands it to its account's provider. It is a `send` for `sendOnce`.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {{uid: string, accountId: string, commandId: string,
 *   message: import('@daysheaf/core/mail').OutgoingMessage}} command
 */
export async function sendMessage(dependencies, { uid, accountId, commandId, message }) {
  const { address } = await readMailAccount(dependencies, { uid, accountId });
  const composedMessage = await composeMessage({
    address,
    commandId,
    message,
    nowMs: dependencies.clock.now(),
    sourceRaw:
      message.source && (await readSource(dependencies, { uid, accountId }, message.source)),
  });
  await runWithMailAdapter(dependencies, { uid, accountId }, (adapter) =>
    submitMessage(adapter, message, composedMessage),
  );
}
