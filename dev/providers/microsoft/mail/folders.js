import { formatPage } from '../listEvents.js';
import { selectProperties } from './formatMessage.js';
import { getFolderId, listFolders, STANDARD_FOLDERS } from './ids.js';

const listChildren = (mailbox, parent = '') =>
  listFolders(mailbox).filter((folder) => folder.split('/').slice(0, -1).join('/') === parent);

/** Formats `folder`. */
export function formatFolder({ query }, { mailbox, folder }) {
  const messages = mailbox.listMessages(folder);
  const resource = {
    id: getFolderId(folder),
    displayName: STANDARD_FOLDERS.get(folder)?.[1] ?? folder.split('/').at(-1),
    childFolderCount: listChildren(mailbox, folder).length,
    totalItemCount: messages.length,
    unreadItemCount: messages.filter(({ unread }) => unread).length,
  };
  return selectProperties(resource, query.$select);
}

/** Formats a page of the direct children of `folder`, or of the top level. */
export const formatFolderList = (request, { mailbox, folder: parent }) =>
  formatPage(request, listChildren(mailbox, parent), (folder) =>
    formatFolder(request, { mailbox, folder }),
  );
