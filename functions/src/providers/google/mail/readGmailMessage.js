import { MAIL } from '@daysheaf/config';
import libmime from 'libmime';
import { TRANSFER_TIMEOUT_MS } from '../../http/mail/messageTransfer.js';
import { createHeaders } from './gmailHeaders.js';

const MAX_HEADER_BYTES = 256_000;
const BASE64_EXPANSION = 4 / 3;

// The `raw` format has no `payload`, and reading the metadata too would cost a third more.
function createPayload(raw) {
  const [headerText] = raw.toString('utf8', 0, MAX_HEADER_BYTES).split(/(?:^|\n)\r?\n/, 1);
  const valuesByName = libmime.decodeHeaders(headerText);
  const mimeType = libmime.parseHeaderValue(
    valuesByName['content-type']?.[0] ?? 'text/plain',
  ).value;
  return {
    mimeType,
    headers: Object.entries(valuesByName).map(([name, values]) => ({ name, value: values.at(-1) })),
  };
}

/** Implements `MailAdapter.readMessage`. */
export async function readGmailMessage(client, { reference, folderId }) {
  const { raw: encodedRaw = '', ...message } = await client.sendCall('getRaw', {
    id: reference,
    timeoutMs: TRANSFER_TIMEOUT_MS,
    maxResponseBytes: MAIL.maxMessageBytes * BASE64_EXPANSION,
  });
  const raw = Buffer.from(encodedRaw, 'base64url');
  const messages = [{ ...message, payload: createPayload(raw) }];
  const [header] = await createHeaders(client, messages, { folderId });
  return { header, raw };
}
