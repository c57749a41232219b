import { ServiceError } from '@daysheaf/core';
import { STANDARD_FOLDER_IDS } from '@daysheaf/core/mail';
import { hashValue } from './hashValue.js';

const INBOX = Object.freeze({ id: 'inbox', path: 'INBOX' });
// Each name is also the folder's special-use attribute.
const NAMES_BY_FOLDER_ID = {
  archive: 'Archive',
  sent: 'Sent',
  drafts: 'Drafts',
  junk: 'Junk',
  trash: 'Trash',
};
const VIRTUAL_ATTRIBUTES = ['All', 'Flagged', 'Important'];

const hasAttribute = ({ flags }, name) =>
  [...flags].some((flag) => flag.toLowerCase() === `\\${name.toLowerCase()}`);

/**
 * imapflow matches localised names at any depth, and ignores attributes unless the server
 * announces SPECIAL-USE, which iCloud does not.
 */
function findStandardMailbox(mailboxes, name) {
  const isTopLevel = ({ parent }) => /^(INBOX)?$/i.test(parent.join('/'));
  return (
    mailboxes.find((mailbox) => hasAttribute(mailbox, name)) ??
    mailboxes.find((mailbox) => mailbox.specialUse === `\\${name}` && isTopLevel(mailbox))
  );
}

/**
 * Lists the folders that exist, the standard ones first. Another folder's id is a hash of its path.
 * @returns {Promise<{id: string, path: string, name?: string, isVirtual?: boolean}[]>} A virtual
 *   folder repeats the messages of others.
 */
export async function listAllFolders(session) {
  const mailboxes = (await session.listMailboxes()).filter(
    (mailbox) => mailbox.path !== INBOX.path && !hasAttribute(mailbox, 'Noselect'),
  );
  const standardFolders = Object.entries(NAMES_BY_FOLDER_ID)
    .map(([id, name]) => ({ id, path: findStandardMailbox(mailboxes, name)?.path }))
    .filter(({ path }) => path);
  const isInboxNamespace = mailboxes.every(({ parent }) => parent[0] === INBOX.path);
  const otherFolders = mailboxes
    .filter((mailbox) => !standardFolders.some(({ path }) => path === mailbox.path))
    .map((mailbox) => ({
      id: hashValue(mailbox.path),
      path: mailbox.path,
      name: [...mailbox.parent, mailbox.name].slice(isInboxNamespace ? 1 : 0).join('/'),
      isVirtual: VIRTUAL_ATTRIBUTES.some((name) => hasAttribute(mailbox, name)),
    }));
  return [INBOX, ...standardFolders, ...otherFolders];
}

/** Lists the folders to search: neither virtual ones nor those of `excludedIds`. */
export async function listFoldersExcept(session, excludedIds) {
  const folders = await listAllFolders(session);
  return folders.filter(({ id, isVirtual }) => !isVirtual && !excludedIds.includes(id));
}

/** Resolves to the folder with `folderId`, or to undefined. */
export async function findFolder(session, folderId) {
  if (folderId === INBOX.id) return INBOX;
  return (await listAllFolders(session)).find(({ id }) => id === folderId);
}

/** Like `findFolder`, but only a standard folder may be missing. */
export async function getFolder(session, folderId) {
  const folder = await findFolder(session, folderId);
  if (folder || STANDARD_FOLDER_IDS.includes(folderId)) return folder;
  throw new ServiceError('folderNotFound', 'No mailbox has this folderId.');
}

/** Like `getFolder`, but creates a missing standard folder. */
export async function ensureFolder(session, folderId) {
  const folder = await getFolder(session, folderId);
  if (folder) return folder;
  return { id: folderId, path: await session.createMailbox(NAMES_BY_FOLDER_ID[folderId]) };
}

/** Opens a folder. A missing standard folder is empty, and has no path and UIDVALIDITY 0. */
export async function openFolderById(session, folderId) {
  const folder = await getFolder(session, folderId);
  if (folder) return session.openFolder(folder);
  return { id: folderId, uidValidity: 0, uidNext: 1, messageCount: 0, modseq: '0' };
}

/** Opens and yields each of `folders` in turn, but none that is empty, gone or forbidden. */
export async function* openFolders(session, folders, options) {
  for await (const folder of folders) {
    const openFolder = await session.openFolder(folder, options).catch((error) => {
      const isForbidden =
        error.reason === 'providerRefused' && !STANDARD_FOLDER_IDS.includes(folder.id);
      if (error.reason !== 'folderNotFound' && !isForbidden) throw error;
    });
    if (openFolder?.messageCount) yield openFolder;
  }
}
