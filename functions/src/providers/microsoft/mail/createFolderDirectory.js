import { ServiceError } from '@daysheaf/core';
import { ignoreReasons } from '../../http/createJsonClient.js';
import { encodeId } from '../../http/mail/deviceInput.js';

const FOLDERS_PATH = '/me/mailFolders';
const FOLDER_QUERY = { $select: 'id,displayName,childFolderCount,unreadItemCount' };

// A client cannot give a folder a well-known name, so one that it creates is found by `displayName`.
const STANDARD_FOLDERS = new Map([
  ['inbox', { wellKnownName: 'inbox', displayName: 'Inbox' }],
  ['sent', { wellKnownName: 'sentitems', displayName: 'Sent Items' }],
  ['archive', { wellKnownName: 'archive', displayName: 'Archive' }],
  ['trash', { wellKnownName: 'deleteditems', displayName: 'Deleted Items' }],
  ['drafts', { wellKnownName: 'drafts', displayName: 'Drafts' }],
  ['junk', { wellKnownName: 'junkemail', displayName: 'Junk Email' }],
]);
const SYSTEM_FOLDER_NAMES = ['outbox', 'conversationhistory', 'syncissues'];

const getFolderPath = (id) => `${FOLDERS_PATH}/${encodeId(id)}`;

/** Returns the path of the messages of a mailFolder resource. */
export const getFolderMessagesPath = ({ id }) => `${getFolderPath(id)}/messages`;

/**
 * Maps between the app's folder ids and Graph's mailFolder resources. Graph v1.0 does not say which
 * well-known name a folder has, so each takes a request, which the directory makes once.
 */
export function createFolderDirectory(client) {
  const standardFoldersById = new Map();

  async function fetchFolder(id) {
    const sendRequest = async () =>
      client.sendRequest('GET', getFolderPath(id), { query: FOLDER_QUERY });
    return ignoreReasons(['notFound'], sendRequest());
  }

  async function listChildFolders(parent) {
    const path = parent ? `${getFolderPath(parent.id)}/childFolders` : FOLDERS_PATH;
    return (await client.listItems(path, { query: { ...FOLDER_QUERY, $top: 250 } })).items;
  }

  /** Resolves to null for a missing standard folder; any other rejects with `folderNotFound`. */
  async function readFolder(folderId) {
    const names = STANDARD_FOLDERS.get(folderId);
    let folder = await fetchFolder(names?.wellKnownName ?? folderId);
    if (names) {
      const hasStandardName = ({ displayName }) => displayName === names.displayName;
      folder ??= (await listChildFolders()).find(hasStandardName) ?? null;
      standardFoldersById.set(folderId, folder);
    } else if (!folder) {
      throw new ServiceError('folderNotFound', 'folderId names no folder.');
    }
    return folder;
  }

  async function readOrCreateFolder(folderId) {
    const folder = await readFolder(folderId);
    if (folder) return folder;
    standardFoldersById.delete(folderId);
    const { displayName } = STANDARD_FOLDERS.get(folderId);
    return client.sendRequest('POST', FOLDERS_PATH, { body: { displayName } });
  }

  /** Resolves to the app's id of the folder that has `graphId`. */
  async function resolveFolderId(graphId) {
    for (const folderId of STANDARD_FOLDERS.keys()) {
      if (!standardFoldersById.has(folderId)) await readFolder(folderId);
      if (standardFoldersById.get(folderId)?.id === graphId) return folderId;
    }
    return graphId;
  }

  async function listOtherFolders() {
    const systemIds = [];
    for (const name of SYSTEM_FOLDER_NAMES) systemIds.push((await fetchFolder(name))?.id);
    const otherFolders = [];
    async function addChildFolders(parent, namePrefix) {
      for (const folder of await listChildFolders(parent)) {
        const { id, displayName, childFolderCount } = folder;
        if (systemIds.includes(id)) continue;
        const name = namePrefix + displayName;
        if ((await resolveFolderId(id)) === id) otherFolders.push({ id, name });
        if (childFolderCount > 0) await addChildFolders(folder, `${name}/`);
      }
    }
    await addChildFolders(null, '');
    return otherFolders;
  }

  return { readFolder, readOrCreateFolder, resolveFolderId, listOtherFolders };
}
