import { randomUUID } from 'node:crypto';
import { MAIL } from '@daysheaf/config';
import { callProvider } from '../../../../dev/control/requestControl.js';
import { saveAccount } from '../../accounts/connectAccount.js';
import { createEntitledUser, dependencies } from '../../calendar/testSupport/connectTestAccount.js';
import { getTarget } from '../../providers/testSupport/mail/testMailbox.js';
import { createEmail, ports } from '../../testSupport/backendClient.js';
import { createOutgoingMessage } from './createOutgoingMessage.js';

/** Connects a new stand-in account with these seed messages, and returns its callables. */
export async function connectTestMailbox(provider, messages = [], { user, ...options } = {}) {
  user ??= await createEntitledUser();
  const address = createEmail();
  const callDriver = (methodName, options) =>
    callProvider(ports, provider, methodName, { email: address, ...options });
  await callDriver('createAccount', { calendars: [{ name: 'Work' }], messages, ...options });
  const credentials = await callDriver(provider === 'imap' ? 'getAccount' : 'issueTokens');
  const connect = (services = { hasMail: true }) =>
    saveAccount(
      dependencies,
      { uid: user.uid, provider, subject: address, address, credentials },
      services,
    );
  const { accountId } = await connect();
  const read = (type, request) => user.call('readMail', { accountId, type, ...request });
  const listPage = (folderId = 'inbox') =>
    read('page', { folderId, pageToken: null, limit: MAIL.pageSize });
  return {
    user,
    accountId,
    address,
    callDriver,
    connect,
    read,
    listPage,
    listTargets: async (folderId) => (await listPage(folderId)).headers.map(getTarget),
    runCommand: (command) =>
      user.call('runMailCommand', { commandId: randomUUID(), accountId, ...command }),
    send: (fields, commandId = randomUUID()) =>
      user.call('sendMail', { commandId, accountId, message: createOutgoingMessage(fields) }),
    countDeliveries: async () => (await callDriver('listDeliveries')).length,
  };
}
