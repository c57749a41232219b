import { MINUTE_MS } from '@daysheaf/config';
import { mailSnoozeCollection } from '@daysheaf/core';
import { deleteRecords } from '../../records/recordThunks.js';
import { getMessageKey } from '../messageLists.js';
import { selectEffects } from '../selectors/cacheSelectors.js';
import { selectAccountSnoozes, selectCachedInboxCopies } from '../selectors/snoozeSelectors.js';
import { fetchMessages } from './fetchMessages.js';
import { createSortedMessages } from './results.js';

// The device that wrote a snooze can still be moving its message to the inbox.
const MIN_SPENT_AGE_MS = 10 * MINUTE_MS;

/** @type {(mailbox: object) => object[]} The snoozes whose message the cached inbox lacks. */
export function listUncachedSnoozes({ session, accountId, folders }) {
  const snoozes = selectAccountSnoozes(session.getState(), accountId);
  if (snoozes.length === 0 || !folders.has('inbox')) return [];
  const cachedCopies = selectCachedInboxCopies(session.getState(), accountId);
  return snoozes.filter(({ reference }) => !cachedCopies.has(reference));
}

/** @type {(snoozes: {id: string}[]) => Function} */
export const deleteSnoozes = (snoozes) =>
  deleteRecords(snoozes.map(({ id }) => ({ collection: mailSnoozeCollection.name, id })));

/**
 * Fetches the snoozed messages that the cached inbox lacks, and deletes the snoozes of those that
 * have left the inbox.
 * @param {import('../Mailbox.js').Mailbox} mailbox
 * @param {number} priority
 * @returns {Promise<object>} A `Folder` with the `snoozeIds` that were looked up.
 */
export async function readSnoozedFolder(mailbox, priority) {
  const { session, accountId } = mailbox;
  const snoozes = listUncachedSnoozes(mailbox);
  const links = snoozes.map(({ reference }) => ({ accountId, reference, folderId: 'inbox' }));
  const outcomes = [];
  await fetchMessages(mailbox, links, {
    priority,
    onMessage: (link, { header, reason }) => outcomes.push({ header, reason }),
  });

  const currentSnoozes = selectAccountSnoozes(session.getState(), accountId);
  const spentSnoozes = snoozes.filter((snooze, index) => {
    const { header, reason } = outcomes[index];
    return (
      (header ? header.folderId !== 'inbox' : reason === 'notFound') &&
      session.services.clock.now() - snooze.updatedAt > MIN_SPENT_AGE_MS &&
      currentSnoozes.includes(snooze) &&
      !selectEffects(session.getState(), accountId).copiesByKey.has(getMessageKey(snooze))
    );
  });
  await session
    .dispatch(deleteSnoozes(spentSnoozes))
    ?.catch((error) => session.logFailure('mail.saveFailed', error));

  const headers = outcomes.flatMap(({ header }) => (header?.folderId === 'inbox' ? header : []));
  return {
    messages: createSortedMessages(accountId, headers),
    snoozeIds: snoozes.map(({ id }) => id),
    since: 0,
    checkpoints: [],
  };
}
