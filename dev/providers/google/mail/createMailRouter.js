import { STATUS_CODES } from 'node:http';
import express from 'express';
import { ApiError, assertRequest } from '../../ApiError.js';
import { createId } from '../../mail/Mailbox.js';
import { decodeBody, getField, parseMime } from '../../mail/mime.js';
import { formatError } from '../formatError.js';
import { getScopeUrl, INSUFFICIENT_PERMISSIONS } from '../scopes.js';
import { runMethod } from './runMethod.js';

export const MAIL_SCOPE = getScopeUrl('gmail.modify');

const SEND_PATH = '/gmail/v1/users/me/messages/send';
const MAX_BATCH_SIZE = 100;
const SEND_LIMIT = [429, 'rateLimitExceeded', 'User-rate limit exceeded (Mail sending)'];

const parseParts = (request) =>
  parseMime(
    `Content-Type: ${request.get('Content-Type')}\r\n\r\n${request.body?.toString('latin1')}`,
  ).parts;

async function answerBatchPart(context, part) {
  const [, method, url, message = ''] = /^(\w+) (\S+)[^\n]*\n?(.*)/s.exec(part.body) ?? [];
  const json = parseMime(message).body.trim() || '{}';
  const { status, body } = await runMethod(context, { method, url, body: JSON.parse(json) }).catch(
    (error) => {
      if (!error.status) throw error;
      return { status: error.status, body: formatError(error) };
    },
  );
  return [
    'Content-Type: application/http',
    `Content-ID: ${getField(part, 'Content-ID').replace(/^<?/, '$&response-')}`,
    '',
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json; charset=UTF-8',
    '',
    JSON.stringify(body, null, 2),
  ].join('\r\n');
}

async function answerBatch(request, response) {
  const parts = parseParts(request);
  assertRequest(
    parts.length > 0 && parts.length <= MAX_BATCH_SIZE,
    'invalidArgument',
    `A batch holds 1 to ${MAX_BATCH_SIZE} requests.`,
  );
  const boundary = `batch_${createId()}`;
  const replies = await Promise.all(
    parts.reverse().map((part) => answerBatchPart(response.locals, part)),
  );
  response
    .setHeader('Content-Type', `multipart/mixed; boundary=${boundary}`)
    .end(
      `${replies.map((reply) => `\r\n--${boundary}\r\n${reply}\r\n`).join('')}--${boundary}--\r\n`,
    );
}

async function answerUpload(request, response) {
  const [metadata, media] = parseParts(request);
  const isValid = request.query.uploadType === 'multipart' && media?.type === 'message/rfc822';
  assertRequest(isValid, 'badRequest', 'Expected a multipart upload of type message/rfc822.');
  const body = { ...JSON.parse(metadata.body), raw: decodeBody(media) };
  response.json((await runMethod(response.locals, { method: 'POST', url: SEND_PATH, body })).body);
}

async function answerCall({ method, originalUrl: url, body }, response) {
  const raw = Buffer.from(body?.raw ?? '', 'base64url');
  const reply = await runMethod(response.locals, { method, url, body: { ...body, raw } });
  response.status(reply.status).json(reply.body);
}

function checkAccess({ account, scopes }, response, next) {
  if (!scopes.includes(MAIL_SCOPE)) throw new ApiError(...INSUFFICIENT_PERMISSIONS);
  assertRequest(account.hasMailbox !== false, 'failedPrecondition', 'Mail service not enabled');
  next();
}

/**
 * Creates the routes of the Gmail API.
 * @param {(options: object) => Function[]} authenticate See `startOAuthStandIn`.
 */
export function createMailRouter(authenticate) {
  const authorize = (options) => [authenticate(options), checkAccess];
  const authorizeSend = authorize({ service: 'send', errors: { quota: SEND_LIMIT } });
  const readBytes = express.raw({ type: '*/*', limit: '35mb' });
  const readJson = express.json({ limit: '5mb' });
  return express
    .Router()
    .post(`/upload${SEND_PATH}`, readBytes, authorizeSend, answerUpload)
    .post(SEND_PATH, readJson, authorizeSend, answerCall)
    .post(
      '/batch/gmail/v1',
      readBytes,
      authorize({ service: 'mail', isWrite: ({ body }) => /^POST /m.test(body) }),
      answerBatch,
    )
    .use('/gmail/v1', readJson, authorize({ service: 'mail' }), answerCall);
}
