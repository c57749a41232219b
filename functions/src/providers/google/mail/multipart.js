import { randomUUID } from 'node:crypto';
import libmime from 'libmime';

const CONTENT_ID_PATTERN = /^Content-ID:\s*<?response-\s*(\d+)/im;
const STATUS_LINE_PATTERN = /^HTTP\/[\d.]+ (\d{3}).*/m;
const EMPTY_LINE_PATTERN = /\r?\n\r?\n/;

/**
 * Creates the `headers` and `body` of a multipart request.
 * @param {'mixed' | 'related'} subtype
 * @param {{headerLines: string[], content: string | Buffer}[]} parts
 */
export function createMultipartRequest(subtype, parts) {
  const boundary = randomUUID();
  const chunks = parts.flatMap(({ headerLines, content }) => [
    [`--${boundary}`, ...headerLines, '', ''].join('\r\n'),
    content,
    '\r\n',
  ]);
  return {
    headers: { 'Content-Type': `multipart/${subtype}; boundary=${boundary}` },
    body: Buffer.concat([...chunks, `--${boundary}--\r\n`].map((chunk) => Buffer.from(chunk))),
  };
}

/**
 * Creates the `headers` and `body` of a batch request.
 * @param {{method: string, url: URL, body?: object}[]} members
 */
export function createBatchRequest(members) {
  const parts = members.map(({ method, url, body }, index) => {
    const json = body ? JSON.stringify(body) : '';
    const headerLines = body
      ? ['Content-Type: application/json', `Content-Length: ${Buffer.byteLength(json)}`]
      : [];
    const requestLine = `${method} ${url.pathname}${url.search} HTTP/1.1`;
    return {
      headerLines: ['Content-Type: application/http', `Content-ID: <${index}>`],
      content: [requestLine, ...headerLines, '', json].join('\r\n'),
    };
  });
  return createMultipartRequest('mixed', parts);
}

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Reads the members of a batch response, which can come in any order.
 * @param {Response} response
 * @returns {Promise<{status: number, headers: Headers, body: object | null}[]>} By the index of the
 *   request's member. One without an answer is undefined.
 */
export async function readBatchResponse(response) {
  const { boundary } = libmime.parseHeaderValue(response.headers.get('Content-Type') ?? '').params;
  const members = [];
  for (const part of (await response.text()).split(`--${boundary}`)) {
    const index = CONTENT_ID_PATTERN.exec(part)?.[1];
    const statusLine = STATUS_LINE_PATTERN.exec(part);
    if (!index || !statusLine) continue;
    const [head, ...bodyTexts] = part.slice(statusLine.index).split(EMPTY_LINE_PATTERN);
    const retryAfter = /^Retry-After:\s*(\d+)\s*$/im.exec(head)?.[1];
    members[index] = {
      status: Number(statusLine[1]),
      headers: new Headers(retryAfter && { 'Retry-After': retryAfter }),
      body: parseJsonOrNull(bodyTexts.join('')),
    };
  }
  return members;
}
