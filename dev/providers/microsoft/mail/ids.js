import { ApiError, assertRequest } from '../../ApiError.js';
import { NOT_FOUND } from '../errors.js';

/** The well-known name and the display name of each standard folder. */
export const STANDARD_FOLDERS = new Map(
  Object.entries({
    inbox: ['inbox', 'Inbox'],
    archive: ['archive', 'Archive'],
    sent: ['sentitems', 'Sent Items'],
    drafts: ['drafts', 'Drafts'],
    junk: ['junkemail', 'Junk Email'],
    trash: ['deleteditems', 'Deleted Items'],
    outbox: ['outbox', 'Outbox'],
  }),
);

const encodeId = (prefix, text) => `${prefix}${Buffer.from(text).toString('base64url')}=`;

export const getFolderId = (folder) => encodeId('AQMk', folder);

/** Returns the id of a message. Unless `isImmutable`, it changes with every move. */
export const getMessageId = ({ id, folders, uid }, isImmutable) =>
  isImmutable ? encodeId('AAkA', id) : encodeId('AAMk', `${id} ${folders} ${uid}`);

export const prefersImmutableIds = (request) => /IdType="ImmutableId"/.test(request.get('Prefer'));

/** Returns the folders of a mailbox. Exchange always has the standard ones. */
export const listFolders = ({ state }) => [
  ...new Set([...STANDARD_FOLDERS.keys(), ...state.folders]),
];

/** Returns the folder with an id or a well-known name. */
export function getFolder(mailbox, folderId) {
  const folder = listFolders(mailbox).find(
    (entry) =>
      getFolderId(entry) === folderId ||
      STANDARD_FOLDERS.get(entry)?.[0] === String(folderId).toLowerCase(),
  );
  if (!folder) throw new ApiError(...NOT_FOUND);
  return folder;
}

/** Returns the message with a current id of either kind. */
export function getMessage(mailbox, messageId) {
  assertRequest(/^(AAkA|AAMk)/.test(messageId), 'ErrorInvalidIdMalformed', 'Id is malformed.');
  const message = mailbox.state.messages.find(
    (entry) => getMessageId(entry, messageId.startsWith('AAkA')) === messageId,
  );
  if (!message) throw new ApiError(...NOT_FOUND);
  return message;
}
