import { ServiceError } from '@daysheaf/core';
import { ignoreReasons } from '../../http/createJsonClient.js';

/**
 * The messages that have `labelId`, if there is one, and none of `excludedLabelIds`.
 * @typedef {{labelId?: string, excludedLabelIds: string[]}} FolderRule
 */

/** A message with one of these labels is hidden from its other labels. */
export const HIDING_LABEL_IDS = ['SPAM', 'TRASH'];

// A message that fits several rules is said to be in the first.
const RULES_BY_FOLDER_ID = new Map([
  ['trash', { labelId: 'TRASH', excludedLabelIds: [] }],
  ['junk', { labelId: 'SPAM', excludedLabelIds: ['TRASH'] }],
  ['drafts', { labelId: 'DRAFT', excludedLabelIds: HIDING_LABEL_IDS }],
  ['inbox', { labelId: 'INBOX', excludedLabelIds: HIDING_LABEL_IDS }],
  ['sent', { labelId: 'SENT', excludedLabelIds: HIDING_LABEL_IDS }],
  ['archive', { excludedLabelIds: [...HIDING_LABEL_IDS, 'INBOX', 'SENT', 'DRAFT'] }],
]);
const ARCHIVE_SEARCH_TERMS = ['-in:inbox', '-in:sent', '-in:drafts'];

/** Returns whether `folderId` is the id of a user's label. */
export const isUserLabel = (folderId) => !RULES_BY_FOLDER_ID.has(folderId);

/**
 * @param {string | null} folderId Null is every folder but junk and trash.
 * @returns {FolderRule}
 */
export const getFolderRule = (folderId) =>
  RULES_BY_FOLDER_ID.get(folderId) ?? { labelId: folderId, excludedLabelIds: HIDING_LABEL_IDS };

/** Returns whether a message resource fits the rule of `folderId`. */
export function isInFolder({ labelIds = [] }, folderId) {
  const { labelId, excludedLabelIds } = getFolderRule(folderId);
  const hasLabel = (id) => labelIds.includes(id);
  return (!labelId || hasLabel(labelId)) && !excludedLabelIds.some(hasLabel);
}

/** Returns `preferredFolderId` if `message` is in it, and otherwise its standard folder. */
export function getMessageFolderId(message, preferredFolderId) {
  const folderIds = [preferredFolderId, ...RULES_BY_FOLDER_ID.keys()];
  return folderIds.find((folderId) => folderId && isInFolder(message, folderId));
}

/**
 * Creates the query of `messages.list`.
 * @param {{folderId: string | null, isUnreadOnly?: boolean, terms?: string[]}} filter
 * @returns {{labelIds: string[], includeSpamTrash: boolean, q: string}}
 */
export function createListQuery({ folderId, isUnreadOnly, terms = [] }) {
  const { labelId } = getFolderRule(folderId);
  return {
    labelIds: [labelId, isUnreadOnly && 'UNREAD'].filter(Boolean),
    includeSpamTrash: HIDING_LABEL_IDS.includes(labelId),
    q: [...(folderId === 'archive' ? ARCHIVE_SEARCH_TERMS : []), ...terms].join(' '),
  };
}

/** Reads the label of a folder other than the archive. Rejects with `folderNotFound`. */
export async function readFolderLabel(client, folderId) {
  const id = getFolderRule(folderId).labelId;
  const label = await ignoreReasons(['notFound'], client.sendCall('getLabel', { id }));
  if (label && (label.type === 'user') === isUserLabel(folderId)) return label;
  throw new ServiceError('folderNotFound', 'folderId names no label of the user.');
}

/** Lists the user's labels as folders. Their names are paths already. */
export async function listUserLabels(client) {
  const { labels = [] } = await client.sendCall('listLabels');
  return labels.filter(({ type }) => type === 'user').map(({ id, name }) => ({ id, name }));
}
