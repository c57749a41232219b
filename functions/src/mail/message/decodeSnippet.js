import { decode as decodeCharset } from 'libmime/lib/charset';
import libqp from 'libqp';
import { extractText } from './html/extractText.js';
import { createSnippet } from './parseHeaders.js';

const MAX_CONTENT_BYTES = 100_000;

function decodeTransferEncoding(content, encoding) {
  const text = content.toString('latin1');
  if (encoding === 'base64') return Buffer.from(text, 'base64');
  if (encoding !== 'quoted-printable') return content;
  return libqp.decode(Buffer.from(text.replace(/=[\da-f\r]?$/i, ''), 'latin1'));
}

/**
 * Creates the snippet of a text part that can be cut off at any byte.
 * @param {{content: Buffer, encoding?: string, charset?: string, isHtml: boolean}} part `content`
 *   is still in its transfer encoding.
 * @returns {string}
 */
export function decodeSnippet({ content, encoding, charset, isHtml }) {
  const start = content.subarray(0, MAX_CONTENT_BYTES);
  const bytes = decodeTransferEncoding(start, encoding?.toLowerCase());
  const text = decodeCharset(bytes, charset).replace(/\ufffd$/, '');
  return createSnippet(isHtml ? extractText(text.replace(/(?:&#?\w{0,10}|<[/!]?-?)$/, '')) : text);
}
