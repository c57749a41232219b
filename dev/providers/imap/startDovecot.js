import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmodSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import which from 'which';
import { startLoopbackServer } from '../../control/startLoopbackServer.js';
import { LOOPBACK_HOST } from '../../ports.js';
import { CommandError } from '../../stack/CommandError.js';
import { startServerProcess } from '../../stack/startServerProcess.js';
import { createFaultInjector } from '../createFaultInjector.js';
import { DEFAULT_PASSWORD } from '../defaultPassword.js';
import { createMailDriver } from '../mail/createMailDriver.js';
import { createMaildirStore } from './dovecot/createMaildirStore.js';
import { formatConfiguration } from './dovecot/formatConfiguration.js';
import { PROFILES } from './dovecot/profiles.js';
import { startSubmissionServer } from './startSubmissionServer.js';

const INITIAL_FOLDERS = ['inbox', 'sent', 'drafts', 'junk', 'trash'];
// Dovecot checks a password file at most once a second.
const PASSWORD_CACHE_MS = 1_050;

const readOutput = (file, ...parameters) =>
  execFileSync(file, parameters, { encoding: 'utf8' }).trim();

/** Returns the path of Dovecot, or throws a `CommandError` that says what to install. */
export function findDovecot() {
  const searchPath = [process.env.PATH, '/usr/sbin', '/usr/local/sbin'].join(path.delimiter);
  const executable = which.sync('dovecot', { path: searchPath, nothrow: true });
  // Version 2.4 has another configuration format.
  if (executable && readOutput(executable, '--version').startsWith('2.3.')) return executable;
  throw new CommandError(
    'Dovecot 2.3 is not on PATH or in /usr/sbin: install it (dovecot-imapd in Debian 12).',
  );
}

/** Dovecot refuses to read mail as root. */
function getOwner() {
  const names = process.getuid() === 0 ? ['nobody'] : [];
  const [uid, gid, user, group] = ['-u', '-g', '-un', '-gn'].map((option) =>
    readOutput('id', option, ...names),
  );
  return { uid: Number(uid), gid: Number(gid), user, group };
}

/** To Dovecot, port 0 means no listener. */
async function findFreePort() {
  const { port, stop } = await startLoopbackServer();
  await stop();
  return port;
}

function startProcess({ executable, certificate, ...settings }) {
  const [configurationPath, certificatePath, logPath] = ['dovecot.conf', 'tls.pem', 'log'].map(
    (name) => path.join(settings.directory, name),
  );
  if (certificate) writeFileSync(certificatePath, `${certificate.key}\n${certificate.cert}`);
  writeFileSync(
    configurationPath,
    formatConfiguration({ ...settings, hasCertificate: Boolean(certificate) }),
  );
  return startServerProcess({
    name: 'Dovecot',
    command: [executable, '-F', '-c', configurationPath],
    environment: { TZ: settings.profile.timeZone },
    logPath,
    readyPattern: /starting up/,
  });
}

function createAccounts({ directory, owner, mailboxes }) {
  const store = createMaildirStore({ directory, owner, mailboxes });
  const { methods, acceptSend } = createMailDriver(store);
  const accountsByEmail = new Map();
  let passwordCount = 0;

  function setPassword({ email, password = randomUUID() }) {
    accountsByEmail.get(email).password = password;
    const passwordPath = path.join(directory, email, 'passwd');
    writeFileSync(passwordPath, `${email}:{PLAIN}${password}\n`);
    // Dovecot reads the file again when the second of its modification time differs.
    utimesSync(passwordPath, 0, ++passwordCount);
  }

  return {
    getPassword: (email) => accountsByEmail.get(email)?.password,
    async onSend(send) {
      if (accountsByEmail.get(send.email).savesSentCopy) {
        store.add(send.email, [{ folder: 'sent', raw: send.raw, receivedAt: Date.now() }]);
      }
      await acceptSend(send);
    },
    methods: {
      ...methods,
      async revokeAccess(account) {
        setPassword(account);
        await delay(PASSWORD_CACHE_MS);
      },
      expireMailCursors: ({ email }) => store.renumber(email),
    },
    async create({
      email,
      password = DEFAULT_PASSWORD,
      savesSentCopy,
      folders = [],
      messages = [],
    }) {
      for (const folder of [...INITIAL_FOLDERS, ...folders]) store.ensureFolder(email, folder);
      accountsByEmail.set(email, { savesSentCopy });
      setPassword({ email, password });
      await methods.addMessages({ email, messages });
    },
  };
}

/**
 * Starts Dovecot with temporary storage, and an SMTP submission server that delivers to it. Its
 * `driver` has the mail methods of the IMAP stand-in's; only the faults of `send` apply.
 * @param {object} [options]
 * @param {number} [options.port] A free one by default, as is `submissionPort`.
 * @param {number} [options.submissionPort]
 * @param {keyof PROFILES} [options.capabilities]
 * @param {{key: string, cert: string}} [options.certificate] Makes Dovecot offer STARTTLS.
 * @returns {Promise<{port: number, submissionPort: number, driver: object, stop: () => Promise<void>}>}
 */
export async function startDovecot({ capabilities = 'full', certificate, ...ports } = {}) {
  const executable = findDovecot();
  const [owner, profile] = [getOwner(), PROFILES[capabilities]];
  const directory = mkdtempSync(path.join(tmpdir(), 'daysheaf-dovecot-'));
  chmodSync(directory, 0o711);
  const accounts = createAccounts({ ...profile, owner, directory: path.join(directory, 'mail') });
  const faults = createFaultInjector('mail');
  let smtp;
  let dovecot;
  async function stop() {
    await Promise.all([smtp?.stop(), dovecot?.stop()]);
    rmSync(directory, { recursive: true, maxRetries: 5 });
  }

  const port = ports.port || (await findFreePort());
  try {
    dovecot = await startProcess({ executable, certificate, directory, port, owner, profile });
    smtp = await startSubmissionServer({
      port: ports.submissionPort,
      checkPassword: (email, password) => accounts.getPassword(email) === password,
      faults,
      onSend: accounts.onSend,
    });
  } catch (error) {
    await stop();
    throw error;
  }

  const getAccount = ({ email }) => ({
    password: accounts.getPassword(email),
    servers: {
      imapHost: LOOPBACK_HOST,
      imapPort: port,
      smtpHost: LOOPBACK_HOST,
      smtpPort: smtp.port,
    },
  });
  const driver = {
    ...accounts.methods,
    getAccount,
    setFault: faults.setFault,
    createAccount: (account) => accounts.create(account).then(() => getAccount(account)),
  };
  return { port, submissionPort: smtp.port, driver, stop };
}
