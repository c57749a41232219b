import { MAIL } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { ensureFolder } from './folders.js';
import { hashValue } from './hashValue.js';
import { findByReferences, locateMessages } from './locateMessages.js';
import { getUids } from './uidSets.js';

/** Sets the flags that are given on each target that still exists. */
export async function markMessages(session, { targets, unread, flagged }) {
  for await (const { messages } of locateMessages(session, targets, { isWritable: true })) {
    if (unread !== undefined) await session.setFlag(getUids(messages), '\\Seen', !unread);
    if (flagged !== undefined) await session.setFlag(getUids(messages), '\\Flagged', flagged);
  }
}

/** Returns a value that is equal only for exact copies. */
async function fetchFingerprint(session, { uid, reference, size }) {
  const [fetched] = size > MAIL.maxMessageBytes ? [] : await session.fetch([uid], { source: true });
  return `${reference} ${size} ${hashValue(fetched?.source || '')}`;
}

/** Copies the messages of `source` that an interrupted attempt has not copied already. */
async function copyOnce(session, { source, destination, messages }) {
  const { messageCount } = await session.openFolder(destination);
  const references = messages.map(({ reference }) => reference);
  const copies = messageCount > 0 ? await findByReferences(session, references) : [];
  const fingerprints = new Set();
  for (const copy of copies) fingerprints.add(await fetchFingerprint(session, copy));

  const { uidValidity } = await session.openFolder(source, { isWritable: true });
  if (uidValidity !== source.uidValidity) {
    throw new ServiceError('providerUnavailable', 'UIDVALIDITY changed during the move.');
  }
  const uids = [];
  for (const message of messages) {
    const isCopied =
      copies.some(({ reference }) => reference === message.reference) &&
      fingerprints.has(await fetchFingerprint(session, message));
    if (!isCopied) uids.push(message.uid);
  }
  await session.copy(uids, destination.path);
}

/** Moves each target that still exists to the folder with `folderId`. */
export async function moveMessages(session, { targets, folderId }) {
  const destination = await ensureFolder(session, folderId);
  const options = { isWritable: true, likelyFolderId: folderId };
  for await (const { folder: source, messages } of locateMessages(session, targets, options)) {
    if (source.path === destination.path) continue;
    const uids = getUids(messages);
    if (session.hasCapability('MOVE')) {
      await session.move(uids, destination.path);
      continue;
    }
    await copyOnce(session, { source, destination, messages });
    if (session.hasCapability('UIDPLUS')) await session.expunge(uids);
    else await session.setFlag(uids, '\\Deleted', true);
  }
}
