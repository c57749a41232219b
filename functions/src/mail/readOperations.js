import { MAIL } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { parseMessage, readMessageParts } from './message/parseMessage.js';

// Leaves room in a response of 32 MB for the one body that passes this bound.
const BATCH_BYTES = 4_000_000;
const BATCH_DURATION_MS = MAIL.timeoutMs / 6;
// A multiple of 3, so that the chunks' Base64 concatenates.
const CHUNK_BYTES = 15_000_000;
const MESSAGE_REASONS = ['notFound', 'folderNotFound', 'responseTooLarge', 'providerRefused'];

async function readMessages(adapter, { targets, timeZone }, clock) {
  const deadline = clock.now() + BATCH_DURATION_MS;
  const messages = [];
  let byteCount = 0;
  // One at a time, since a message can have 60 MB.
  for (const target of targets) {
    try {
      const { header, raw } = await adapter.readMessage(target);
      messages.push({ header, body: await parseMessage(raw, { timeZone }) });
    } catch (error) {
      const { reason } = error;
      if (reason === 'rateLimited' && messages.length > 0) return [...messages, { reason }];
      if (!MESSAGE_REASONS.includes(reason)) throw error;
      messages.push({ reason });
    }
    byteCount += Buffer.byteLength(JSON.stringify(messages.at(-1)));
    if (byteCount > BATCH_BYTES || clock.now() > deadline) break;
  }
  return messages;
}

async function readAttachment(adapter, { target, index, offset }) {
  const { attachments } = await readMessageParts((await adapter.readMessage(target)).raw);
  const content = attachments.find((part) => part.index === index)?.content;
  if (!content) throw new ServiceError('notFound', `The message has no part with index ${index}.`);
  const endOffset = offset + CHUNK_BYTES;
  return {
    content: content.subarray(offset, endOffset).toString('base64'),
    nextOffset: endOffset < content.length ? endOffset : null,
  };
}

/** The operations of `readMail` by `type`. Each takes an adapter, the request and a clock. */
export const READ_OPERATIONS = {
  folders: async (adapter) => ({ folders: await adapter.listFolders() }),
  page: (adapter, request) => adapter.listMessages(request),
  changes: (adapter, request) => adapter.listChanges(request),
  search: (adapter, request) => adapter.searchMessages({ ...request, limit: MAIL.pageSize }),
  thread: async (adapter, request) => ({ headers: await adapter.listThread(request) }),
  messages: async (...parameters) => ({ messages: await readMessages(...parameters) }),
  attachment: readAttachment,
};
