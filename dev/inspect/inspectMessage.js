import { readFile } from 'node:fs/promises';
import { parseMessage } from '../../functions/src/mail/message/parseMessage.js';

const USAGE = 'Usage: node dev/inspect.js message FILE';
const MAIL_HEADER_PATTERN =
  /^(?:from|to|subject|date|message-id|received|mime-version|content-type)[ \t]*:/im;

// Servers never deliver lines that end in CR alone, but some editors save them.
const convertCarriageReturns = (bytes) =>
  bytes.includes('\n') ? bytes : bytes.map((byte) => (byte === 0x0d ? 0x0a : byte));

function assertMessage(bytes, filePath) {
  const text = bytes.toString('utf8', 0, 1_000_000).trimStart();
  if (!text) throw new Error(`'${filePath}' is empty`);
  const [headerSection] = text.split(/\r?\n\r?\n/, 1);
  if (!MAIL_HEADER_PATTERN.test(headerSection)) {
    throw new Error(
      `'${filePath}' is not a mail message: read as UTF-8 text, it does not start with headers such as From or Subject. Save the message as an .eml file.`,
    );
  }
}

/**
 * Parses a saved message as the app does. A note on standard error says if it was shortened.
 * @param {string[]} args
 * @returns {Promise<{subject: string, fromAddress: string, text: string, attachmentNames: string[]}>}
 */
export async function inspectMessage(args) {
  if (args.length !== 1) throw new Error(USAGE);
  const [filePath] = args;
  const bytes = convertCarriageReturns(await readFile(filePath));
  assertMessage(bytes, filePath);
  const { subject, from, text, attachments, isShortened } = await parseMessage(bytes);
  if (isShortened) console.error(`'${filePath}' exceeds a size limit and was shortened`);
  const attachmentNames = attachments.map(({ name }) => name).filter(Boolean);
  return { subject, fromAddress: from.address, text, attachmentNames };
}
