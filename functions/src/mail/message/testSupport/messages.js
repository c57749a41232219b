import { parseMessage } from '../parseMessage.js';

export const createPart = (headers, body) => `${[headers].flat().join('\r\n')}\r\n\r\n${body}`;

export function createMultipart(subtype, ...parts) {
  const body = parts.map((part) => `--${subtype}\r\n${part}\r\n`).join('');
  const header = `Content-Type: multipart/${subtype}; boundary=${subtype}`;
  return createPart(header, `${body}--${subtype}--\r\n`);
}

export function createBinaryPart(headers, content) {
  const body = Buffer.from(content).toString('base64');
  return createPart([...headers, 'Content-Transfer-Encoding: base64'], body);
}

export const parseSource = (source) => parseMessage(Buffer.from(source));

export function parseBody(subtype, body, subject = 'Re: Plan') {
  const headers = [`Subject: ${subject}`, `Content-Type: text/${subtype}; charset=utf-8`];
  return parseSource(createPart(headers, body));
}
