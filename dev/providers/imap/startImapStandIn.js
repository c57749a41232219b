import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '../../ports.js';
import { createFaultInjector } from '../createFaultInjector.js';
import { DEFAULT_PASSWORD } from '../defaultPassword.js';
import { createMailService } from '../mail/createMailService.js';
import { openAccountStore } from '../openAccountStore.js';
import { serveImapSession } from './serveImapSession.js';
import { startSubmissionServer } from './startSubmissionServer.js';

async function startImapServer(port, standIn) {
  const sockets = new Set();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
    serveImapSession(socket, standIn);
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    port: server.address().port,
    async stop() {
      const closed = once(server.close(), 'close');
      for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}

/**
 * Starts an IMAP server and an SMTP submission server for any number of accounts. The user name is
 * the account's address. docs/stand-ins.md describes `driver`.
 * @param {{port?: number, submissionPort?: number, stateDirectory?: string, mailStores?: Set<object>}} [options]
 * @returns {Promise<{port: number, submissionPort: number, driver: object, stop: () => Promise<void>}>}
 */
export async function startImapStandIn({ port = 0, submissionPort, ...options } = {}) {
  const accounts = openAccountStore(options.stateDirectory, 'imap');
  const faults = createFaultInjector('mail');
  const { openMailbox, acceptSend, seedMailbox, methods } = createMailService(accounts, options);
  const checkPassword = (email, password) =>
    Boolean(password) && accounts.find(email)?.password === password;

  async function onSend(send) {
    if (accounts.get(send.email).savesSentCopy) {
      openMailbox(send.email).addMessage({ raw: send.raw, folder: 'sent' });
      accounts.save();
    }
    await acceptSend(send);
  }

  const imap = await startImapServer(port, {
    checkPassword,
    openMailbox,
    faults,
    save: accounts.save,
  });
  const smtp = await startSubmissionServer({
    port: submissionPort,
    checkPassword,
    faults,
    onSend,
  }).catch(async (error) => {
    await imap.stop();
    throw error;
  });
  const servers = {
    imapHost: LOOPBACK_HOST,
    imapPort: imap.port,
    smtpHost: LOOPBACK_HOST,
    smtpPort: smtp.port,
  };
  const getAccount = ({ email }) => ({ password: accounts.get(email).password, servers });

  const driver = accounts.createDriver({
    ...methods,
    getAccount,
    getFault: faults.getFault,
    setFault: faults.setFault,
    async createAccount({ email, password = DEFAULT_PASSWORD, savesSentCopy = false, ...seeds }) {
      accounts.put({ email, password, savesSentCopy });
      await seedMailbox({ email, ...seeds });
      return getAccount({ email });
    },
    revokeAccess({ email, password = randomUUID() }) {
      accounts.get(email).password = password;
    },
  });
  const stop = async () => void (await Promise.all([imap.stop(), smtp.stop()]));
  return { port: imap.port, submissionPort: smtp.port, driver, stop };
}
