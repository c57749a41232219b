import { removeCommands } from '../../commands/commandThunks.js';
import { predictEffects } from '../commandEffects.js';
import { PRIORITY } from '../Mailbox.js';
import { findCopies, isDiscardFolder } from '../messageLists.js';
import { selectIsGmail } from '../selectors/cacheSelectors.js';
import { listAnsweredCommands, reportFolderFailure, updateFolder } from './syncFolder.js';

/**
 * Removes an account's answered commands from the queue, after refreshing the cached folders that
 * they change. Until then their effects stay predicted, so an older response cannot undo them.
 * @param {import('../Mailbox.js').Mailbox} mailbox
 * @returns {Promise<void>} Rejects if a refresh fails.
 */
export async function settleCommands(mailbox) {
  const { session, accountId } = mailbox;
  const commands = listAnsweredCommands(mailbox);
  if (commands.length === 0) return;
  await mailbox.reload();

  const messages = commands.flatMap(({ summary }) => summary.messages);
  const isGmail = selectIsGmail(session.getState(), accountId);
  const predictedCopies = predictEffects(mailbox.folders, commands, isGmail).copiesByKey.values();
  const folderIds = new Set([messages, ...predictedCopies].flat().map(({ folderId }) => folderId));
  // Gmail shows a message under its former labels again when it leaves junk or trash.
  const affectsAnyFolder = isGmail && messages.some(({ folderId }) => isDiscardFolder(folderId));
  const priority = PRIORITY.background;

  async function refreshIfChanged(folderId) {
    const folder = mailbox.folders.get(folderId);
    const isListed = (message) => findCopies(folder.messages, message).length > 0;
    if (!folder || !(affectsAnyFolder || folderIds.has(folderId) || messages.some(isListed)))
      return;
    try {
      await updateFolder(mailbox, folderId, { priority });
    } catch (error) {
      await reportFolderFailure(mailbox, folderId, error);
      if (error.reason !== 'folderNotFound') throw error;
    }
  }

  await Promise.all(
    mailbox
      .listFolderIds()
      .map((folderId) => mailbox.lockFolder(folderId, priority, () => refreshIfChanged(folderId))),
  );
  const settledIds = new Set(commands.map(({ id }) => id));
  await session.dispatch(removeCommands(({ id }) => settledIds.has(id)));
}
