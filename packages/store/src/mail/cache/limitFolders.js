import { MAIL } from '@daysheaf/config';
import { takeSince } from '../messageLists.js';
import { SNOOZED_FOLDER_ID } from './folders.js';

const MIN_OTHER_HEADER_COUNT = MAIL.maxCachedHeaderCount / 4;

function trimFolder(folder, maxCount) {
  if (folder.messages.length <= maxCount) return folder;
  const index = folder.checkpoints.findLastIndex(
    ({ since }) => folder.messages[maxCount].receivedAt < since,
  );
  if (index === -1) return null;
  const checkpoint = folder.checkpoints[index];
  return {
    ...folder,
    ...checkpoint,
    messages: takeSince(folder.messages, checkpoint.since),
    checkpoints: folder.checkpoints.slice(0, index),
    isTrimmed: true,
  };
}

/**
 * Cuts an account's folders to `MAIL.maxCachedHeaderCount` headers. The inbox yields up to a
 * quarter of them to the folders that were refreshed last.
 * @param {Map<string, import('./folders.js').Folder>} folders
 * @returns {Map<string, import('./folders.js').Folder>}
 */
export function limitFolders(folders) {
  const inboxCount = folders.get('inbox')?.messages.length ?? 0;
  const maxOtherCount = Math.max(MIN_OTHER_HEADER_COUNT, MAIL.maxCachedHeaderCount - inboxCount);
  const getRank = (folderId) =>
    Number(folderId === 'inbox') - Number(folderId === SNOOZED_FOLDER_ID);
  const entries = [...folders].sort(
    ([leftId, left], [rightId, right]) =>
      getRank(leftId) - getRank(rightId) || right.syncedAt - left.syncedAt,
  );

  const limitedFolders = new Map();
  let headerCount = 0;
  for (const [folderId, folder] of entries) {
    const maxCount = folderId === 'inbox' ? MAIL.maxCachedHeaderCount : maxOtherCount;
    const trimmedFolder = trimFolder(folder, maxCount - headerCount);
    if (!trimmedFolder) continue;
    limitedFolders.set(folderId, trimmedFolder);
    headerCount += trimmedFolder.messages.length;
  }
  return limitedFolders;
}
