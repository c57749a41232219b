import escapeHtml from 'escape-html';
import { ApiError } from '../../ApiError.js';
import { decodeField } from '../../mail/mime.js';
import { listLabelIds } from './labels.js';

const SNIPPET_LENGTH = 200;

/** Gmail leaves an empty list out of its replies. */
export const omitEmpty = (list) => (list.length > 0 ? list : undefined);

function formatPayload({ type, fields }, query) {
  const names = query.getAll('metadataHeaders').map((name) => name.toLowerCase());
  const headers = fields
    .filter(({ name }) => names.length === 0 || names.includes(name.toLowerCase()))
    .map(({ name, value }) => ({ name, value: decodeField(value) }));
  return { mimeType: type, headers: omitEmpty(headers) };
}

/** Formats a message as the replies to writes do. */
export const formatLabelledMessage = (mailbox, message) => ({
  id: message.id,
  threadId: message.threadId,
  labelIds: omitEmpty(listLabelIds(mailbox, message)),
});

/** Formats a message in the `format` of `query`, a `URLSearchParams`. */
export function formatMessage(mailbox, message, query) {
  const format = query.get('format') ?? 'full';
  if (!['minimal', 'metadata', 'raw'].includes(format)) {
    throw new ApiError(501, 'notImplemented', `The stand-in has no format ${format}.`);
  }
  const { raw, root, preview } = mailbox.readContent(message);
  return {
    ...formatLabelledMessage(mailbox, message),
    snippet: escapeHtml(preview.slice(0, SNIPPET_LENGTH)) || undefined,
    sizeEstimate: raw.length,
    historyId: String(message.revision),
    internalDate: String(message.receivedAt),
    ...(format === 'metadata' && { payload: formatPayload(root, query) }),
    ...(format === 'raw' && { raw: raw.toString('base64url') }),
  };
}
