import { STANDARD_FOLDER_IDS } from '@daysheaf/core/mail';
import { assertRequest } from '../../ApiError.js';

const LABEL_IDS = new Map(
  Object.entries({ inbox: 'INBOX', sent: 'SENT', drafts: 'DRAFT', junk: 'SPAM', trash: 'TRASH' }),
);
const OTHER_SYSTEM_LABEL_IDS = ['UNREAD', 'STARRED', 'IMPORTANT', 'CHAT', 'CATEGORY_PERSONAL'];
const READ_ONLY_LABEL_IDS = ['SENT', 'DRAFT', 'CHAT'];
// A message has at most one of these.
const EXCLUSIVE_LABEL_IDS = ['INBOX', 'SPAM', 'TRASH'];

/** Returns every label as `{id, name, type, folder?}`. The archive has no label. */
export const listLabels = ({ state }) => [
  ...[...LABEL_IDS].map(([folder, id]) => ({ id, name: id, type: 'system', folder })),
  ...OTHER_SYSTEM_LABEL_IDS.map((id) => ({ id, name: id, type: 'system' })),
  ...state.folders
    .filter((folder) => !STANDARD_FOLDER_IDS.includes(folder))
    .map((folder, index) => ({ id: `Label_${index + 1}`, name: folder, type: 'user', folder })),
];

/** Returns the label ids of a message. */
export const listLabelIds = (mailbox, { folders, unread, flagged }) => [
  ...(unread ? ['UNREAD'] : []),
  ...(flagged ? ['STARRED'] : []),
  ...listLabels(mailbox).flatMap(({ id, folder }) => (folders.includes(folder) ? id : [])),
];

/** Throws a 400 unless each of `labelIds` exists and is none of `refusedIds`. */
export function assertLabelIds(mailbox, labelIds, refusedIds = []) {
  for (const labelId of labelIds) {
    const isValid =
      listLabels(mailbox).some(({ id }) => id === labelId) && !refusedIds.includes(labelId);
    assertRequest(isValid, 'invalidArgument', `Invalid label: ${labelId}`);
  }
}

/** Applies the body of `modify` or `batchModify` to `messages`. */
export function modifyLabels(mailbox, messages, { addLabelIds = [], removeLabelIds = [] }) {
  const labelIds = [...addLabelIds, ...removeLabelIds];
  assertRequest(labelIds.length > 0, 'invalidArgument', 'No label add or removes specified');
  assertLabelIds(mailbox, labelIds, READ_ONLY_LABEL_IDS);
  assertRequest(
    !addLabelIds.some((id) => removeLabelIds.includes(id)),
    'invalidArgument',
    'Cannot both add and remove the same label',
  );
  const isMove = addLabelIds.some((id) => EXCLUSIVE_LABEL_IDS.includes(id));
  const removedIds = [...removeLabelIds, ...(isMove ? EXCLUSIVE_LABEL_IDS : [])];

  for (const message of messages) {
    const ids = [
      ...listLabelIds(mailbox, message).filter((id) => !removedIds.includes(id)),
      ...addLabelIds,
    ];
    const folders = listLabels(mailbox).flatMap(({ id, folder }) =>
      folder && ids.includes(id) ? folder : [],
    );
    mailbox.updateMessage(message, {
      folders: folders.length > 0 ? folders : ['archive'],
      unread: ids.includes('UNREAD'),
      flagged: ids.includes('STARRED'),
    });
  }
}
