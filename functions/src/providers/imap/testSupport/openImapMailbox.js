import { randomUUID } from 'node:crypto';
import { createLoopbackHostPolicy } from '../../../../../dev/functions/createLoopbackHostPolicy.js';
import { describeMailServers } from '../../../accounts/mailServers.js';
import { createTestMailbox } from '../../testSupport/mail/testMailbox.js';
import { createImapAdapter } from '../createImapAdapter.js';

/**
 * Creates an account on Dovecot or the stand-in, as the contract's `openMailbox`. The argument of
 * `createAdapter` replaces properties of the connection and of its two servers.
 */
export async function openImapMailbox({ driver }, { provider = 'icloud', ...seed } = {}) {
  const address = `${randomUUID()}@imap.test`;
  const account = await driver.createAccount({ email: address, ...seed });
  const servers = describeMailServers({ address, ...account });
  return {
    address,
    callDriver: (method, argument) => driver[method]({ email: address, ...argument }),
    createAdapter(overrides = {}) {
      const [imap, smtp] = ['imap', 'smtp'].map((name) => ({
        ...servers[name],
        ...overrides[name],
      }));
      const { resolveServer } = createLoopbackHostPolicy([imap.port, smtp.port]);
      return createImapAdapter({ provider, address, resolveServer, ...overrides, imap, smtp });
    },
  };
}

/** Like `createTestMailbox`. Its `connectWith(overrides)` gives the same with another connection. */
export async function openTestMailbox(server, seed) {
  const account = await openImapMailbox(server, seed);
  const connectWith = (overrides) =>
    createTestMailbox({ ...account, createAdapter: () => account.createAdapter(overrides) });
  return { ...account, ...connectWith(), connectWith };
}
