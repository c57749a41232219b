import { randomUUID } from 'node:crypto';
import { accountCollection, isValidRecord } from '@daysheaf/core';
import { callProvider } from '../../../dev/control/requestControl.js';
import { createLoopbackHostPolicy } from '../../../dev/functions/createLoopbackHostPolicy.js';
import {
  createEntitledUser,
  createMonthEvent,
  dependencies,
} from '../calendar/testSupport/connectTestAccount.js';
import { createHostPolicy } from '../network/createHostPolicy.js';
import { createEmail, firestore, getOutcome, ports } from '../testSupport/backendClient.js';
import { markNeedsReauth } from './markNeedsReauth.js';
import { connectMailAccount } from './serverAccounts.js';
import {
  answerConsent,
  checkCredentials,
  checkMailCredentials,
  connectWithOAuth,
  countAccounts,
  createStandInAccount,
  expectNotStored,
  readAccount,
  startConnection,
} from './testSupport/accountClient.js';

let user;
beforeEach(async () => {
  user = await createEntitledUser();
});

const callForAccountKey = async (name, data) => ({
  uid: user.uid,
  ...(await user.call(name, data)),
});
const syncCalendars = ({ accountId }) => user.call('syncCalendarAccount', { accountId });
const countEventChunks = async () =>
  (await firestore.collection(`users/${user.uid}/eventChunks`).get()).size;

describe('OAuth', () => {
  const calendars = [{ name: 'Work', events: [createMonthEvent('Review')] }];

  test.each(['google', 'microsoft'])(
    'adding mail at %s keeps the id and the events',
    async (provider) => {
      const { email } = await createStandInAccount(provider, { calendars });
      const accountKey = await connectWithOAuth(user, { provider, omitsMail: true }, { email });
      const { accountId } = accountKey;
      await syncCalendars(accountKey);
      const { kind, eventIndexHash } = await readAccount(accountKey);
      expect(kind).toBe('calendar');

      await connectWithOAuth(user, { provider, accountId }, { email });
      expect(await readAccount(accountKey)).toMatchObject({ kind: 'both', eventIndexHash });
      expect(await countEventChunks()).toBe(1);
      expect(await checkMailCredentials(accountKey)).toBe('accepted');
    },
  );

  test('reconnecting without calendars removes their events until they are granted again', async () => {
    const { email } = await createStandInAccount('google', { calendars });
    const accountKey = await connectWithOAuth(user, {}, { email });
    await syncCalendars(accountKey);

    await connectWithOAuth(user, {}, { email, calendarAccess: '' });
    expect(await readAccount(accountKey)).toMatchObject({ kind: 'mail', eventIndexHash: null });
    expect(await getOutcome(syncCalendars(accountKey))).toBe('notFound');
    expect(await countEventChunks()).toBe(0);

    await syncCalendars(await connectWithOAuth(user, {}, { email }));
    expect(await countEventChunks()).toBe(1);
  });

  test('a Google account without Gmail has only calendars', async () => {
    const { email } = await createStandInAccount('google', { hasMailbox: false });
    expect(await connectWithOAuth(user, {}, { email })).toMatchObject({ kind: 'calendar' });
  });

  test.each(['calendar', 'mail'])(
    'a server error of the %s API does not reduce the kind',
    async (service) => {
      const { email } = await createStandInAccount('google');
      const accountKey = await connectWithOAuth(user, {}, { email });
      const { connection: code } = await answerConsent(await startConnection(user), { email });
      const fault = { email, service, fault: 'serverError', count: null };
      await callProvider(ports, 'google', 'setFault', fault);
      expect(await getOutcome(user.call('finishAccountConnection', { code }))).toBe(
        'providerUnavailable',
      );
      expect(await readAccount(accountKey)).toMatchObject({ kind: 'both' });
    },
  );
});

describe('IMAP', () => {
  let request;
  beforeEach(async () => {
    const { email, password, servers } = await createStandInAccount('imap');
    request = { address: email, password, servers };
  });

  const connectMail = (changes) =>
    callForAccountKey('connectMailAccount', { ...request, ...changes });
  // The resolver is a stub, so neither a name nor the private address is contacted.
  const resolve = jest.fn(async () => [{ address: '10.0.0.1' }]);
  const hostPolicy = createLoopbackHostPolicy(
    [ports.imap, ports.submission, ports.closed],
    createHostPolicy({ resolve }),
  );
  const connectWithPolicy = (data, policy = hostPolicy) =>
    connectMailAccount.handle({ ...dependencies, hostPolicy: policy }, { uid: user.uid, data });

  test('connects typed servers and encrypts the password', async () => {
    const accountKey = await connectMail();
    const account = await readAccount(accountKey);
    expect(account).toMatchObject({ provider: 'imap', kind: 'mail', mailServers: request.servers });
    expect(isValidRecord(accountCollection, account)).toBe(true);
    expect(await checkMailCredentials(accountKey)).toBe('accepted');
    await expectNotStored(accountKey, request.password);
  });

  test('the user name can differ from the address', async () => {
    const servers = { ...request.servers, username: request.address };
    const accountKey = await connectMail({ address: createEmail(), servers });
    expect(await checkMailCredentials(accountKey)).toBe('accepted');
  });

  test('Reconnect replaces a revoked password, and an older refusal does not undo it', async () => {
    const accountKey = await connectMail();
    const { accountId } = accountKey;
    const refusal = { ...accountKey, startedAt: dependencies.clock.now() };
    await callProvider(ports, 'imap', 'revokeAccess', { email: request.address, password: 'new' });
    await markNeedsReauth(dependencies, refusal);
    await expect(connectMail({ accountId })).rejects.toMatchObject({
      reason: 'wrongPassword',
      server: 'imap',
    });
    expect(await readAccount(accountKey)).toMatchObject({ status: 'needsReauth' });

    expect(await connectMail({ accountId, password: 'new' })).toEqual(accountKey);
    await markNeedsReauth(dependencies, refusal);
    expect(await readAccount(accountKey)).toMatchObject({ status: 'ok' });
    expect(await checkMailCredentials(accountKey)).toBe('accepted');
  });

  test.each([
    [{ imapHost: 'imap.example.test' }, 'privateHost', 'imap'],
    [{ smtpHost: 'smtp.example.test' }, 'privateHost', 'smtp'],
    [{ imapPort: ports.closed }, 'hostUnreachable', 'imap'],
    [{ smtpPort: ports.closed }, 'hostUnreachable', 'smtp'],
    [{ smtpPort: 25 }, 'blockedPort', 'smtp'],
  ])('servers with %j fail with %s at %s', async (changes, reason, server) => {
    const connection = connectWithPolicy({
      ...request,
      servers: { ...request.servers, ...changes },
    });
    await expect(connection).rejects.toMatchObject({ reason, details: { server } });
    expect(await countAccounts(user)).toBe(0);
  });

  test.each([
    ['imap', ports.imap],
    ['smtp', ports.submission],
  ])('an %s server without TLS is refused', async (server, tlsPort) => {
    const resolveServer = async (target) => ({
      ...(await hostPolicy.resolveServer(target)),
      requiresTls: target.port === tlsPort,
    });
    await expect(connectWithPolicy(request, { resolveServer })).rejects.toMatchObject({
      reason: 'insecureUrl',
      details: { server },
    });
  });

  test("a preset's host goes through the host policy", async () => {
    const connection = connectWithPolicy({ address: 'user@fastmail.com', password: 'password' });
    expect(await getOutcome(connection)).toBe('privateHost');
    expect(resolve).toHaveBeenLastCalledWith('imap.fastmail.com');
  });
});

describe('iCloud', () => {
  const password = 'app-password';
  let mailAddress;
  beforeEach(async () => {
    mailAddress = `${randomUUID()}@icloud.com`;
    await createStandInAccount('imap', { email: mailAddress, password });
  });

  const connectAppleAccount = (username, changes) =>
    callForAccountKey('connectPasswordAccount', {
      provider: 'icloud',
      username,
      password,
      ...changes,
    });
  const connectMailAddress = () =>
    callForAccountKey('connectMailAccount', { address: mailAddress, password });

  test('either form gives the same account, with calendars and mail', async () => {
    await createStandInAccount('caldav', { email: mailAddress, password });
    const accountKey = await connectMailAddress();
    expect(await readAccount(accountKey)).toMatchObject({ provider: 'icloud', kind: 'both' });
    expect(await connectAppleAccount(mailAddress.toUpperCase())).toEqual(accountKey);
    await expectNotStored(accountKey, password);
  });

  test('an Apple Account with another address gains mail, and keeps both in either form', async () => {
    const { email } = await createStandInAccount('caldav', { password });
    const { accountId, kind } = await connectAppleAccount(email);
    expect(kind).toBe('calendar');
    const mistypedConnection = connectAppleAccount(email, {
      accountId,
      mailAddress: createEmail(),
    });
    await expect(mistypedConnection).rejects.toMatchObject({
      reason: 'wrongPassword',
      server: 'imap',
    });

    const expectedKey = { uid: user.uid, accountId, kind: 'both' };
    expect(await connectAppleAccount(email, { accountId, mailAddress })).toEqual(expectedKey);
    expect(await connectAppleAccount(email)).toEqual(expectedKey);
    expect(await connectMailAddress()).toEqual(expectedKey);
    expect(await readAccount(expectedKey)).toMatchObject({
      address: mailAddress,
      appleAccount: email,
    });
    expect(await checkCredentials(expectedKey)).toBe('accepted');
    expect(await checkMailCredentials(expectedKey)).toBe('accepted');
  });

  test('a mail address that CalDAV refuses has only mail until its Apple Account is given', async () => {
    const accountKey = await connectMailAddress();
    expect(accountKey.kind).toBe('mail');
    const { email } = await createStandInAccount('caldav', { password });
    expect(await connectAppleAccount(email, { mailAddress })).toEqual({
      ...accountKey,
      kind: 'both',
    });
  });

  test.each(['caldav', 'imap'])('a server error at %s connects nothing', async (standInName) => {
    await createStandInAccount('caldav', { email: mailAddress, password });
    const fault = { email: mailAddress, fault: 'serverError', count: null };
    await callProvider(ports, standInName, 'setFault', fault);
    expect(await getOutcome(connectMailAddress())).toBe('providerUnavailable');
    expect(await getOutcome(connectAppleAccount(mailAddress))).toBe('providerUnavailable');
  });
});
