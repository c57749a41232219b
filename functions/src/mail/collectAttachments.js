import { LIMITS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { joinLines } from '@daysheaf/core/mail';

const BINARY_TYPE = 'application/octet-stream';
const CONTENT_TYPE_PATTERN = /^(?!multipart\/)[\w.+-]{1,127}\/[\w.+-]{1,127}(; charset=[\w-]+)?$/i;
const NOT_SEVEN_BIT_PATTERN = /[^\t\r\n -~]|\r(?!\n)|(?<!\r)\n|^.{999}/m;

function selectContentType({ contentType, content }) {
  if (!CONTENT_TYPE_PATTERN.test(contentType)) return BINARY_TYPE;
  // A message/* part cannot be encoded (RFC 2046), so servers would alter or refuse other bytes.
  const isMessage = /^message\//i.test(contentType);
  return isMessage && NOT_SEVEN_BIT_PATTERN.test(content.toString('latin1'))
    ? BINARY_TYPE
    : contentType;
}

function createAttachment(part, contentId) {
  const defaultName = /^message\/rfc822$/i.test(part.contentType) ? 'message.eml' : 'attachment';
  return {
    name: joinLines(part.name).trim() || defaultName,
    contentType: selectContentType(part),
    content: part.content,
    ...(contentId && { contentId: contentId.replace(/[\p{Cc}<>]/gu, '') }),
  };
}

/**
 * Lists the parts that a message copies from its source, then its own files.
 * @param {import('@daysheaf/core/mail').OutgoingMessage} message
 * @param {{sourceParts: object[], keepsInlineParts: boolean}} options
 * @returns {{name: string, contentType: string, content: Buffer, contentId?: string}[]}
 */
export function collectAttachments(message, { sourceParts, keepsInlineParts }) {
  const chosenIndexes = message.source?.attachmentIndexes ?? [];
  if (!chosenIndexes.every((index) => sourceParts.some((part) => part.index === index))) {
    throw new ServiceError('sourceNotFound', 'attachmentIndexes names a missing part.');
  }
  const attachments = [
    ...sourceParts.flatMap((part) => {
      if (keepsInlineParts && part.isInline) return createAttachment(part, part.contentId);
      return chosenIndexes.includes(part.index) ? createAttachment(part) : [];
    }),
    ...message.attachments.map((file) =>
      createAttachment({ ...file, content: Buffer.from(file.content, 'base64') }),
    ),
  ];
  const byteCount = attachments.reduce((sum, { content }) => sum + content.length, 0);
  if (byteCount > LIMITS.mailAttachmentBytes) {
    throw new ServiceError('messageTooLarge', `The attachments have ${byteCount} bytes.`);
  }
  return attachments;
}
