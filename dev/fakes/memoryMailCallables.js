import { getOrCompute } from '@daysheaf/core';
import { MemoryMailbox } from './memoryMailbox.js';
import { MemoryProvider } from './memoryProvider.js';

const mailboxesByProvider = new WeakMap();

function getMailbox(account, accountId, getNowMs = () => Date.now()) {
  return getOrCompute(mailboxesByProvider, account.providers.get(accountId), (provider) => {
    const record = account.getRecord('accounts', accountId);
    const hasLabels = record.provider === 'google';
    const mailbox = new MemoryMailbox({ address: record.address, hasLabels, getNowMs });
    return Object.assign(mailbox, { accountId, provider });
  });
}

/**
 * Connects a mail account, by default an IMAP one.
 * @param {import('./memoryAccount.js').MemoryAccount} account
 * @param {object} [options] Those of `MemoryProvider`, `folders`, and `messages` to add.
 * @returns {MemoryMailbox} With its `accountId` and its `provider`, a `MemoryProvider`.
 */
export function connectMemoryMailbox(account, { messages = [], folders = [], ...options } = {}) {
  const defaults = { provider: 'imap', kind: 'mail', calendars: [] };
  const { id } = new MemoryProvider(account, { ...defaults, ...options });
  const mailbox = getMailbox(account, id, options.getNowMs);
  mailbox.folders = folders;
  messages.forEach((message) => mailbox.addMessage(message));
  return mailbox;
}

/**
 * Creates the in-memory callables of mail. A send is delivered to the caller's own accounts. A test
 * replaces a callable to make it fail.
 * @param {{getNowMs: () => number}} options
 * @returns {Record<string, Function>}
 */
export function createMailCallables({ getNowMs }) {
  const callMailbox = (handle) => (data, getCaller) =>
    handle(getMailbox(getCaller(), data.accountId, getNowMs), data, getCaller()) ?? {};

  return {
    readMail: callMailbox((mailbox, request) => mailbox.read(request)),
    runMailCommand: callMailbox((mailbox, command) => mailbox.runCommand(command)),
    sendMail: callMailbox((mailbox, command, account) => {
      const fields = mailbox.send(command);
      const { to, cc, bcc } = command.message;
      const addresses = [...to, ...cc, ...bcc].map(({ address }) => address);
      for (const provider of fields ? account.providers.values() : []) {
        const recipient = mailboxesByProvider.get(provider);
        if (addresses.includes(recipient?.address)) recipient.addMessage(fields);
      }
    }),
  };
}
