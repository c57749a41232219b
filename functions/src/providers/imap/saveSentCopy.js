import { setTimeout as delay } from 'node:timers/promises';
import { ensureFolder } from './folders.js';
import { fetchIdentities } from './identities.js';

// An SMTP server can store its own copy a moment after it has accepted the message.
const CHECK_DELAYS_MS = [0, 500, 1_500];
const CHECKED_MESSAGE_COUNT = 20;

async function hasCopy(session, folder, messageId) {
  const { messageCount } = await session.openFolder(folder);
  if (messageCount === 0) return false;
  const uids = (await session.search({ all: true })).slice(-CHECKED_MESSAGE_COUNT);
  return (await fetchIdentities(session, uids)).some((message) => message.messageId === messageId);
}

/** Appends a sent message to Sent, unless it is there already. */
export async function saveSentCopy(session, { provider, message }) {
  const folder = await ensureFolder(session, 'sent');
  for (const delayMs of provider === 'icloud' ? [0] : CHECK_DELAYS_MS) {
    await delay(delayMs);
    if (await hasCopy(session, folder, message.messageId)) return;
  }
  await session.append(folder.path, await message.buildMime({ keepBcc: true }), ['\\Seen']);
}
