import { promisify } from 'node:util';
import { SIGN_IN_CODE } from '@daysheaf/config';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../ports.js';

const MAX_MESSAGE_COUNT = 1_000;
const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE.digitCount}}\\b`);

/**
 * Starts an SMTP server that keeps the sign-in code of each message and delivers nothing.
 * @param {{port: number, onMail?: (message: object) => void}} options
 * @returns {Promise<{listMessages: (to?: string) => object[], stop: () => Promise<void>}>}
 *   Messages are `{to, code, receivedAt}`, newest first.
 */
export async function startMailServer({ port, onMail }) {
  const messages = [];
  const receiveMessage = async (stream, { envelope }) => {
    const { text = '' } = await simpleParser(stream);
    const code = CODE_PATTERN.exec(text)?.[0] ?? null;
    for (const { address } of envelope.rcptTo) {
      messages.unshift({ to: address, code, receivedAt: Date.now() });
      onMail?.(messages[0]);
    }
    messages.splice(MAX_MESSAGE_COUNT);
  };

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1_000,
    onData: (stream, session, done) => receiveMessage(stream, session).then(() => done(), done),
  });
  // The listener stays attached, since a dropped connection also emits `error`.
  await new Promise((resolve, reject) => {
    server.on('error', reject).listen(port, LOOPBACK_HOST, resolve);
  });
  return {
    listMessages: (to) => messages.filter((message) => !to || message.to === to),
    stop: promisify(server.close.bind(server)),
  };
}
