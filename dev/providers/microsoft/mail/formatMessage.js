import { assertRequest } from '../../ApiError.js';
import { getFolderId, getMessageId } from './ids.js';

const PREVIEW_LENGTH = 255;

const formatRecipient = ({ name, address }) => ({
  emailAddress: { name: name || address, address },
});

/** Returns `id` and the properties of `resource` that `$select` names. */
export function selectProperties(resource, $select) {
  const names = $select ? ['id', ...$select.split(',')] : Object.keys(resource);
  const unknownName = names.find((name) => !(name in resource));
  assertRequest(
    !unknownName,
    'RequestBroker--ParseUri',
    `Could not find a property named '${unknownName}'.`,
  );
  return Object.fromEntries(names.map((name) => [name, resource[name]]));
}

/** Formats a message. Its time is cut to seconds, although filters compare milliseconds. */
export function formatMessage(mailbox, message, { $select, isImmutable }) {
  const content = mailbox.readContent(message);
  const [folder] = message.folders;
  const resource = {
    id: getMessageId(message, isImmutable),
    conversationId: `AAQk${message.threadId}=`,
    parentFolderId: getFolderId(folder),
    internetMessageId: content.messageId || `<${message.id}@outlook.test>`,
    receivedDateTime: new Date(message.receivedAt).toISOString().replace(/\.\d+/, ''),
    subject: content.subject,
    bodyPreview: content.preview.slice(0, PREVIEW_LENGTH),
    from: content.from.map(formatRecipient)[0],
    toRecipients: content.to.map(formatRecipient),
    ccRecipients: content.cc.map(formatRecipient),
    bccRecipients: content.bcc.map(formatRecipient),
    hasAttachments: content.hasAttachments,
    isRead: !message.unread,
    isDraft: folder === 'drafts',
    flag: { flagStatus: message.flagged ? 'flagged' : 'notFlagged' },
  };
  return { '@odata.etag': `W/"${message.revision}"`, ...selectProperties(resource, $select) };
}
