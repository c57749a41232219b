import { Readable } from 'node:stream';
import { ServiceError } from '@daysheaf/core';
import SMTPConnection from 'nodemailer/lib/smtp-connection';
import { throwConnectionError } from '../../network/createHostPolicy.js';
import { resolveEndpoint } from './resolveEndpoint.js';

const CHUNK_BYTES = 65_536;
const SIZE_PATTERN = /\b5\.(3\.4|2\.3)\b|too (large|big)|message (file )?size/i;
const LIMIT_PATTERN =
  /\b5\.4\.5\b|too many (messages|e?mails)|(rate|sending|daily|hourly).{0,12}(limit|quota)/i;
// Postfix refuses a sender, or relaying, in its reply to RCPT TO.
const SENDER_PATTERN = /sender address|relay(ing)? (access )?denied/i;
const UNSUPPORTED_COMMAND_CODES = [500, 502, 503, 504];

function getReplyReason({ code, command, response, responseCode }) {
  if (responseCode < 500)
    return LIMIT_PATTERN.test(response) ? 'rateLimited' : 'providerUnavailable';
  if (['STARTTLS', 'EHLO'].includes(command) || responseCode === 538) return 'insecureUrl';
  if (code === 'EAUTH' && !UNSUPPORTED_COMMAND_CODES.includes(responseCode)) return 'needsReauth';
  if (SIZE_PATTERN.test(response)) return 'messageTooLarge';
  if (LIMIT_PATTERN.test(response)) return 'sendLimitReached';
  if (command === 'RCPT TO' && !SENDER_PATTERN.test(response)) return 'recipientsRejected';
  // With 5.7.x, 552 refuses the content instead.
  return responseCode === 552 && !/\b5\.7\./.test(response) ? 'messageTooLarge' : 'providerRefused';
}

function throwSmtpError(cause, { isDataSent }) {
  const { code, command, responseCode, originalCode, rejected } = cause;
  const throwAs = (reason) => {
    const details = reason === 'recipientsRejected' ? { rejectedAddresses: rejected } : {};
    const message = `SMTP ${command} failed with code ${responseCode ?? code}.`;
    throw new ServiceError(reason, message, { details, cause });
  };
  const isRefusal = responseCode >= 400;
  if (isDataSent && !(isRefusal && code === 'EMESSAGE')) throwAs('outcomeUnknown');
  if (isRefusal) throwAs(getReplyReason(cause));
  // nodemailer itself checks the announced SIZE and the syntax of the addresses.
  if (code === 'EMESSAGE') throwAs('messageTooLarge');
  if (code === 'EENVELOPE') throwAs('providerRefused');
  throwConnectionError(Object.assign(cause, { code: originalCode ?? code }));
}

function* splitIntoChunks(bytes) {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
  }
}

/**
 * Logs in to the SMTP server and, if `mail` is given, submits it. A nodemailer transport does not
 * tell whether a connection failed before or after the end of the data, so this uses its
 * `SMTPConnection`.
 * @param {object} connection
 * @param {{envelope: {from: string, to: string[]}, raw: Buffer}} [mail]
 * @returns {Promise<{rejected: string[]} | undefined>}
 */
async function runSession(connection, mail) {
  const { options, usesStartTls } = await resolveEndpoint(connection, connection.smtp);
  const client = new SMTPConnection({
    ...options,
    requireTLS: usesStartTls,
    ignoreTLS: !usesStartTls,
  });
  const callClient = (method, ...parameters) =>
    new Promise((resolve, reject) => {
      client.on('error', reject);
      client[method](...parameters, (error, result) => (error ? reject(error) : resolve(result)));
    });
  const data = mail && Readable.from(splitIntoChunks(mail.raw), { objectMode: false });
  try {
    await callClient('connect');
    await callClient('login', { user: connection.smtp.username, pass: connection.smtp.password });
    const result =
      mail && (await callClient('send', { ...mail.envelope, size: mail.raw.length }, data));
    client.quit();
    return result;
  } catch (error) {
    // The final dot follows the end of the stream, and without it a server discards the message.
    return throwSmtpError(error, { isDataSent: data?.readableEnded });
  } finally {
    client.close();
  }
}

/** Checks the SMTP server's TLS and the login. */
export async function verifySmtp(connection) {
  await runSession(connection);
}

/** Submits a message once, and resolves to the recipients that the server refused. */
export async function submitMessage(connection, mail) {
  return (await runSession(connection, mail)).rejected;
}
