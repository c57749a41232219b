import { ServiceError } from '@daysheaf/core';
import { ignoreReasons } from '../../http/createJsonClient.js';
import { listTargetIds } from '../../http/mail/deviceInput.js';
import { awaitSubmission, TRANSFER_TIMEOUT_MS } from '../../http/mail/messageTransfer.js';
import { getFolderRule, HIDING_LABEL_IDS, isUserLabel, readFolderLabel } from './gmailFolders.js';
import { createMultipartRequest } from './multipart.js';

// One `batchModify` costs as much as this many calls of `modify`.
const MAX_SINGLE_MODIFY_COUNT = 10;
const MAX_UPLOAD_BYTES = 35 * 2 ** 20;
// Only Gmail itself adds and removes these.
const FIXED_LABEL_IDS = ['SENT', 'DRAFT'];

async function modifyLabels(client, ids, body) {
  if (ids.length > MAX_SINGLE_MODIFY_COUNT) {
    try {
      await client.sendCall('modifyMessages', { body: { ...body, ids }, readBody: () => null });
      return;
    } catch (error) {
      // One deleted message can fail the whole call.
      if (!['notFound', 'providerRefused'].includes(error.reason)) throw error;
    }
  }
  await client.sendBatch('modifyMessage', { ids, body });
}

/** Implements `MailAdapter.markMessages`. */
export async function markGmailMessages(client, { targets, unread, flagged }) {
  const states = { UNREAD: unread, STARRED: flagged };
  const [addLabelIds, removeLabelIds] = [true, false].map((state) =>
    Object.keys(states).filter((labelId) => states[labelId] === state),
  );
  if (addLabelIds.length + removeLabelIds.length === 0) return;
  await modifyLabels(client, listTargetIds(targets), { addLabelIds, removeLabelIds });
}

// Resolves to null for a folder that has no label that a client can add or remove.
async function readWritableLabelId(client, folderId) {
  if (isUserLabel(folderId)) return (await readFolderLabel(client, folderId)).id;
  const { labelId = null } = getFolderRule(folderId);
  return FIXED_LABEL_IDS.includes(labelId) ? null : labelId;
}

/**
 * Replaces the label of each target's folder with that of `folderId`. Other labels stay, so that
 * the reverse move restores the message; only a move to the archive always removes INBOX.
 */
export async function moveGmailMessages(client, { targets, folderId }) {
  const addedLabelId = await readWritableLabelId(client, folderId);
  for (const sourceId of new Set(targets.map((target) => target.folderId))) {
    const ids = listTargetIds(targets.filter((target) => target.folderId === sourceId));
    // A draft takes no labels.
    if ([sourceId, folderId].includes('drafts') && [sourceId, folderId].includes('trash')) {
      await client.sendBatch(folderId === 'trash' ? 'trashMessage' : 'untrashMessage', { ids });
      continue;
    }
    const removedLabelIds = new Set([
      await ignoreReasons(['folderNotFound'], readWritableLabelId(client, sourceId)),
      folderId === 'archive' && 'INBOX',
      ...HIDING_LABEL_IDS,
    ]);
    await modifyLabels(client, ids, {
      addLabelIds: addedLabelId ? [addedLabelId] : [],
      removeLabelIds: [...removedLabelIds].filter((labelId) => labelId && labelId !== addedLabelId),
    });
  }
}

/** Sends a message. Gmail reads the recipients from its headers, and stores the Sent copy. */
export async function sendGmailMessage(client, { threadId, buildMime }) {
  const mime = await buildMime({ keepBcc: true });
  if (mime.length > MAX_UPLOAD_BYTES) {
    throw new ServiceError('messageTooLarge', `The message exceeds ${MAX_UPLOAD_BYTES} bytes.`);
  }
  function uploadMessage(metadata) {
    const request = createMultipartRequest('related', [
      { headerLines: ['Content-Type: application/json'], content: JSON.stringify(metadata) },
      { headerLines: ['Content-Type: message/rfc822'], content: mime },
    ]);
    const parameters = { ...request, timeoutMs: TRANSFER_TIMEOUT_MS };
    return awaitSubmission(client.sendCall('sendMessage', parameters));
  }
  try {
    await uploadMessage(threadId ? { threadId } : {});
  } catch (error) {
    // Gmail refuses a reply to a conversation that has been deleted.
    if (!threadId || error.reason !== 'notFound') throw error;
    await uploadMessage({});
  }
}
