import { ServiceError } from '@daysheaf/core';
import { ignoreReasons } from '../../http/createJsonClient.js';
import { awaitSubmission, TRANSFER_TIMEOUT_MS } from '../../http/mail/messageTransfer.js';
import { getFolderMessagesPath } from './createFolderDirectory.js';
import { getMessagePath, MESSAGES_PATH, quoteODataString } from './graphMessages.js';

// In Base64, this fits the 4 MB limit of a request.
const MAX_CONTENT_BYTES = 2_990_000;
const UPLOAD_CHUNK_BYTES = 10 * 320 * 1_024;

const createMimeOptions = (mime) => ({
  headers: { 'Content-Type': 'text/plain' },
  body: Buffer.from(mime.toString('base64')),
  timeoutMs: TRANSFER_TIMEOUT_MS,
});

async function uploadContent(client, uploadUrl, content) {
  for (let offset = 0; offset < content.length; offset += UPLOAD_CHUNK_BYTES) {
    const body = content.subarray(offset, offset + UPLOAD_CHUNK_BYTES);
    const headers = {
      'Content-Type': 'application/octet-stream',
      'Content-Range': `bytes ${offset}-${offset + body.length - 1}/${content.length}`,
    };
    await client.sendUpload(uploadUrl, { headers, body, timeoutMs: TRANSFER_TIMEOUT_MS });
  }
}

async function addAttachment(client, draftPath, { name, contentType, content, contentId }) {
  const path = `${draftPath}/attachments`;
  const fields = {
    // Graph requires a name.
    name: name || 'attachment',
    contentType,
    ...(contentId && { isInline: true, contentId }),
  };
  if (content.length > MAX_CONTENT_BYTES) {
    const body = { AttachmentItem: { ...fields, attachmentType: 'file', size: content.length } };
    const request = client.sendRequest('POST', `${path}/createUploadSession`, { body });
    // Graph refuses a session below "3 MB", and then takes the attachment in one request.
    const session = await ignoreReasons(['attachmentTooSmall'], request);
    if (session) return uploadContent(client, session.uploadUrl, content);
  }
  const contentBytes = content.toString('base64');
  const body = { '@odata.type': '#microsoft.graph.fileAttachment', ...fields, contentBytes };
  return client.sendRequest('POST', path, { body, timeoutMs: TRANSFER_TIMEOUT_MS });
}

// An earlier attempt leaves its draft if it lost the draft's id or could not reach Graph again.
async function removeEarlierDrafts(client, messageId) {
  const query = { $select: 'id', $filter: `internetMessageId eq ${quoteODataString(messageId)}` };
  const { items } = await client.listItems(getFolderMessagesPath({ id: 'drafts' }), { query });
  for (const { id } of items) {
    await ignoreReasons(['notFound'], client.sendRequest('DELETE', getMessagePath(id)));
  }
}

async function sendThroughDraft(client, { messageId, attachments, buildMime }) {
  const mime = await buildMime({ keepBcc: true, omitsAttachments: true });
  if (mime.length > MAX_CONTENT_BYTES) {
    throw new ServiceError('messageTooLarge', `The body exceeds ${MAX_CONTENT_BYTES} bytes.`);
  }
  await removeEarlierDrafts(client, messageId);
  const draft = await client.sendRequest('POST', MESSAGES_PATH, createMimeOptions(mime));
  const draftPath = getMessagePath(draft.id);
  try {
    for (const attachment of attachments) await addAttachment(client, draftPath, attachment);
    await awaitSubmission(client.sendRequest('POST', `${draftPath}/send`));
  } catch (error) {
    if (error.reason === 'outcomeUnknown') {
      // The Sent copy has the draft's immutable id, so it can confirm the send and must not be deleted.
      const query = { $select: 'isDraft' };
      const message = await client.sendRequest('GET', draftPath, { query }).catch(() => null);
      if (message?.isDraft === false) return;
    } else {
      await client.sendRequest('DELETE', draftPath).catch(() => null);
    }
    throw error;
  }
}

/** Sends a message. Graph reads the recipients from its headers, and stores the Sent copy. */
export async function sendGraphMessage(client, message) {
  const mime = await message.buildMime({ keepBcc: true });
  if (mime.length > MAX_CONTENT_BYTES) await sendThroughDraft(client, message);
  else await awaitSubmission(client.sendRequest('POST', '/me/sendMail', createMimeOptions(mime)));
}
