import MimeNode from 'nodemailer/lib/mime-node';
import { ApiError, assertRequest } from '../../ApiError.js';
import { createId } from '../../mail/Mailbox.js';
import { parseMime, replaceFields } from '../../mail/mime.js';
import { NOT_FOUND } from '../errors.js';

const MIN_UPLOAD_BYTES = 3 * 1024 * 1024;

/** The path of upload URLs, which belong to Outlook rather than to Graph. */
export const UPLOAD_PATH = '/api/v2.0/AttachmentSessions';

function listPartSources({ type, parts, fields, body }) {
  if (type === 'multipart/mixed') return parts.map((part) => part.header + part.body);
  const contentFields = fields.filter(({ name }) => /^Content-/i.test(name));
  return [`${contentFields.map(({ line }) => line).join('')}\r\n${body}`];
}

async function attachFile(
  { mailbox, message },
  { name, contentType, isInline, contentId },
  content,
) {
  const attachment = await new MimeNode(contentType, { filename: name })
    .setHeader({
      'Content-Disposition': isInline ? 'inline' : 'attachment',
      'Content-Transfer-Encoding': 'base64',
      ...(contentId && { 'Content-ID': `<${contentId}>` }),
    })
    .setContent(content)
    .build();
  const { root } = mailbox.readContent(message);
  const boundary = createId();
  const parts = [root, parseMime(attachment.toString('latin1'))]
    .flatMap(listPartSources)
    .map((source) => `--${boundary}\r\n${source}\r\n`);
  const raw = Buffer.from(`${root.header}${parts.join('')}--${boundary}--\r\n`, 'latin1');
  const fields = {
    'Content-Type': `multipart/mixed; boundary=${boundary}`,
    'Content-Transfer-Encoding': null,
  };
  mailbox.replaceContent(message, replaceFields(raw, fields));
}

/** Answers a POST of a file attachment. */
export async function addAttachment({ body }, context) {
  assertRequest(
    /microsoft\.graph\.fileAttachment$/.test(body['@odata.type']),
    'BadRequest',
    '@odata.type must be fileAttachment.',
  );
  await attachFile(context, body, Buffer.from(body.contentBytes, 'base64'));
  return { id: createId(), name: body.name };
}

/** Creates the handlers that open an upload session and that receive its ranges in order. */
export function createUploadHandlers() {
  const sessionsById = new Map();
  return {
    createSession({ host, body: { AttachmentItem: item } }, context) {
      assertRequest(
        item?.size >= MIN_UPLOAD_BYTES,
        'ErrorAttachmentSizeShouldNotBeLessThanMinimumSize',
        'Attachment size must be greater than the minimum size.',
      );
      const id = createId();
      sessionsById.set(id, { context, item, content: Buffer.alloc(0) });
      return { uploadUrl: `http://${host}${UPLOAD_PATH}/${id}`, nextExpectedRanges: ['0-'] };
    },
    async receiveRange({ headers, params, body }, response) {
      if (headers.authorization)
        throw new ApiError(401, 'InvalidAudience', 'The upload URL takes no Authorization header.');
      const session = sessionsById.get(params.sessionId);
      if (!session) throw new ApiError(...NOT_FOUND);
      const { context, item, content } = session;
      const length = content.length + body.length;
      const expectedRange = `bytes ${content.length}-${length - 1}/${item.size}`;
      assertRequest(
        headers['content-range'] === expectedRange,
        'InvalidStart',
        `Content-Range must be ${expectedRange}.`,
      );
      session.content = Buffer.concat([content, body]);
      if (length < item.size) return response.json({ nextExpectedRanges: [String(length)] });
      sessionsById.delete(params.sessionId);
      await attachFile(context, item, session.content);
      return response.status(201).end();
    },
  };
}
