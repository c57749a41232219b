import { buffer } from 'node:stream/consumers';
import { callbackify, promisify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../../ports.js';

/** iCloud's limit. */
const MAX_MESSAGE_BYTES = 20 * 1024 * 1024;
const FAULT_REPLIES = {
  serverError: [451, '4.3.0 Temporary server error'],
  rateLimit: [450, '4.7.1 Too many connections, try again later'],
  quota: [550, '5.4.5 Daily sending limit exceeded'],
};

const createReplyError = (responseCode, text) => Object.assign(new Error(text), { responseCode });

/**
 * Starts an SMTP submission server in plain text. It refuses a recipient whose local part starts
 * with `unknown`, and applies the faults of the service `send`.
 * @param {object} options
 * @param {number} [options.port] 0 selects a free port.
 * @param {(email: string, password: string) => boolean} options.checkPassword
 * @param {object} options.faults The result of `createFaultInjector`.
 * @param {(send: {email: string, recipients: string[], raw: Buffer}) => Promise<void>} options.onSend
 * @returns {Promise<{port: number, stop: () => Promise<void>}>}
 */
export async function startSubmissionServer({ port = 0, checkPassword, faults, onSend }) {
  const takeFault = ({ user }, fault) => faults.takeFault(user, fault, 'send');

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    size: MAX_MESSAGE_BYTES,
    onAuth({ username, password }, session, done) {
      if (checkPassword(username, password)) done(null, { user: username });
      else done(createReplyError(535, '5.7.8 Authentication failed'));
    },
    onMailFrom(address, session, done) {
      const fault = Object.keys(FAULT_REPLIES).find((name) => takeFault(session, name));
      if (!takeFault(session, 'timeout')) done(fault && createReplyError(...FAULT_REPLIES[fault]));
    },
    onRcptTo({ address }, session, done) {
      done(/^unknown/i.test(address) ? createReplyError(550, '5.1.1 User unknown') : null);
    },
    onData: callbackify(async (stream, session) => {
      const raw = await buffer(stream);
      if (stream.sizeExceeded) throw createReplyError(552, '5.3.4 Message size exceeds the limit');
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      await onSend({ email: session.user, recipients, raw });
      if (takeFault(session, 'lostResponse')) {
        [...server.connections].find(({ id }) => id === session.id)?.close();
      }
    }),
  });
  // The listener stays attached, since a dropped connection also emits `error`.
  await new Promise((resolve, reject) => {
    server.on('error', reject).listen(port, LOOPBACK_HOST, resolve);
  });
  return { port: server.server.address().port, stop: promisify(server.close.bind(server)) };
}
