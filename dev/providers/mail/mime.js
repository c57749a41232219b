import libmime from 'libmime';

/**
 * @typedef {object} MimePart Its strings hold one byte per character.
 * @property {string} header With the empty line that ends it.
 * @property {string} body Still transfer-encoded.
 * @property {{name: string, value: string, line: string}[]} fields
 * @property {string} type In lower case.
 * @property {Record<string, string>} parameters
 * @property {{value: string, params: Record<string, string>}} disposition
 * @property {string} encoding
 * @property {MimePart[]} parts Empty unless it is a multipart.
 */

/** Returns the unfolded value of the first header field called `name`, or ''. */
export const getField = ({ fields }, name) =>
  fields.find((field) => field.name.toLowerCase() === name.toLowerCase())?.value ?? '';

/** Decodes the UTF-8 bytes and encoded words of a header value. */
export const decodeField = (value) => libmime.decodeWords(Buffer.from(value, 'latin1').toString());

/** Returns the file name of a part, or ''. */
export const getFileName = ({ disposition, parameters }) =>
  libmime.decodeWords(disposition.params.filename ?? parameters.name ?? '');

/** Returns the parts that are no multiparts, in order. */
export const listLeaves = (part) =>
  part.parts.length > 0 ? part.parts.flatMap(listLeaves) : [part];

function splitMultipart(body, boundary) {
  const [sections] = `\n${body}`.split(`\n--${boundary}--`);
  return sections
    .split(`\n--${boundary}\r\n`)
    .flatMap((section) => section.split(`\n--${boundary}\n`))
    .slice(1)
    .map((section) => section.replace(/\r$/, ''));
}

/**
 * Splits a message into its parts without changing a byte, as IMAP and Gmail serve them.
 * @param {string} source
 * @returns {MimePart}
 */
export function parseMime(source) {
  const separator = /(^|\n)\r?\n/.exec(source);
  const header = separator ? source.slice(0, separator.index + separator[0].length) : source;
  const body = source.slice(header.length);
  const fields = [...header.matchAll(/^([^\s:]+):([^\n]*(?:\n[ \t][^\n]*)*\n?)/gm)].map(
    ([line, name, value]) => ({
      line,
      name,
      value: value.replace(/\r?\n/g, '').replace(/^[ \t]+/, ''),
    }),
  );
  const readValue = (name) => libmime.parseHeaderValue(getField({ fields }, name));
  const { value, params: parameters } = readValue('Content-Type');
  const type = /^\S+\/\S+$/.test(value) ? value.toLowerCase() : 'text/plain';
  return {
    ...{ header, body, fields, type, parameters },
    disposition: readValue('Content-Disposition'),
    encoding: (readValue('Content-Transfer-Encoding').value || '7bit').toLowerCase(),
    parts: type.startsWith('multipart/')
      ? splitMultipart(body, parameters.boundary).map(parseMime)
      : [],
  };
}

/** Returns the bytes of a part, in its own charset. */
export function decodeBody({ body, encoding }) {
  if (encoding === 'base64') return Buffer.from(body, 'base64');
  if (encoding !== 'quoted-printable') return Buffer.from(body, 'latin1');
  const decodeEscape = (match, digits) => (digits ? String.fromCharCode(parseInt(digits, 16)) : '');
  return Buffer.from(body.replace(/=(?:([\dA-F]{2})|\r?\n)/gi, decodeEscape), 'latin1');
}

/**
 * Returns `raw` with other header fields.
 * @param {Buffer} raw
 * @param {Record<string, string | null>} values By field name; null removes the field.
 */
export function replaceFields(raw, values) {
  const { fields, body } = parseMime(raw.toString('latin1'));
  const names = Object.keys(values).map((name) => name.toLowerCase());
  const lines = [
    ...Object.entries(values).flatMap(([name, value]) => (value ? `${name}: ${value}\r\n` : [])),
    ...fields.filter(({ name }) => !names.includes(name.toLowerCase())).map(({ line }) => line),
  ];
  return Buffer.from(`${lines.join('')}\r\n${body}`, 'latin1');
}
