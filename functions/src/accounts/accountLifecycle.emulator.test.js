import { ACCOUNT_RETURN_URL } from '@daysheaf/config';
import { accountCollection, isPurgedRecord } from '@daysheaf/core';
import { revokeGrant } from '../billing/grants.js';
import {
  connectTestAccount,
  createEntitledUser,
  createMonthEvent,
  dependencies,
} from '../calendar/testSupport/connectTestAccount.js';
import { createCalendarAdapter } from '../providers/createCalendarAdapter.js';
import {
  createEmail,
  createUser,
  firestore,
  getOutcome,
  readHead,
} from '../testSupport/backendClient.js';
import { connectAccount } from './connectAccount.js';
import { getCredentialReference } from './credentialStore.js';
import { openConnection } from './openConnection.js';
import {
  checkCredentials,
  connectWithOAuth,
  readAccount,
  readCredentialDocument,
  startConnection,
} from './testSupport/accountClient.js';

const disconnectAccount = (user, { accountId }) => user.call('disconnectAccount', { accountId });

/** Opens an adapter that keeps the current credentials, as a running sync does. */
async function openAdapter(accountKey) {
  const account = await readAccount(accountKey);
  return createCalendarAdapter(
    await openConnection(dependencies, { uid: accountKey.uid, account }),
  );
}

test.each([
  ['startAccountConnection', { provider: 'google', returnUrl: ACCOUNT_RETURN_URL }],
  ['finishAccountConnection', { code: 'code' }],
  ['connectPasswordAccount', { provider: 'icloud', username: 'user', password: 'password' }],
  ['connectMailAccount', { address: 'user@icloud.com', password: 'password' }],
  ['subscribeToCalendar', { url: '' }],
])('%s needs an entitlement that has not passed its expiry', async (name, data) => {
  const lapsedUser = await createEntitledUser();
  await firestore
    .doc(`users/${lapsedUser.uid}/entitlements/current`)
    .update({ expiresAt: Date.now() });
  for (const user of [await createUser(), lapsedUser]) {
    expect(await getOutcome(user.call(name, data))).toBe('entitlementRequired');
  }
});

test('renaming keeps the sync status and advances the head', async () => {
  const { user, key, sync } = await connectTestAccount('caldav', []);
  const { lastSyncAt, eventIndexHash, revision } = (await sync()).account;
  await user.call('renameAccount', { accountId: key.accountId, label: ' Family ' });
  expect(await readAccount(key)).toMatchObject({ label: 'Family', lastSyncAt, eventIndexHash });
  expect((await readHead(user.uid)).collectionRevisions.accounts).toBe(revision + 1);
});

test("another user's account cannot be renamed, reconnected or disconnected", async () => {
  const { key } = await connectTestAccount('google', []);
  const otherUser = await createEntitledUser();
  const calls = [
    otherUser.call('renameAccount', { accountId: key.accountId, label: 'Renamed' }),
    startConnection(otherUser, { accountId: key.accountId }),
    disconnectAccount(otherUser, key),
  ];
  expect(await Promise.all(calls.map(getOutcome))).toEqual(['notFound', 'notFound', 'notFound']);
  expect(await checkCredentials(key)).toBe('accepted');
});

test.each(['google', 'microsoft', 'caldav', 'subscription'])(
  'disconnecting %s removes its credentials and events, without a plan and repeatably',
  async (provider) => {
    const { user, key, sync, readCache } = await connectTestAccount(provider, [
      createMonthEvent('Review'),
    ]);
    expect((await sync()).titles).toEqual(['Review']);
    await revokeGrant(dependencies, user.uid);

    await disconnectAccount(user, key);
    const { account, index, calendars, unindexedChunkCount } = await readCache();
    expect(isPurgedRecord(accountCollection, account)).toBe(true);
    expect([index, calendars, unindexedChunkCount]).toEqual([undefined, {}, 0]);
    expect(await readCredentialDocument(key)).toBeUndefined();

    await disconnectAccount(user, key);
    const renaming = user.call('renameAccount', { accountId: key.accountId, label: 'Renamed' });
    expect(await getOutcome(renaming)).toBe('notFound');
    expect(await readAccount(key)).toEqual(account);
  },
);

test('a Google grant is revoked only when its last connection is removed', async () => {
  const email = createEmail();
  const [firstUser, secondUser] = [await createEntitledUser(), await createEntitledUser()];
  const firstKey = await connectWithOAuth(firstUser, {}, { email });
  const secondKey = await connectWithOAuth(secondUser, {}, { email });
  const adapter = await openAdapter(secondKey);

  await disconnectAccount(firstUser, firstKey);
  expect(await checkCredentials(secondKey)).toBe('accepted');
  await disconnectAccount(secondUser, secondKey);
  expect(await getOutcome(adapter.listCalendars())).toBe('needsReauth');
});

test('credentials copied to another account are unreadable, and it can still be disconnected', async () => {
  const original = await connectTestAccount('google', []);
  const { user, key } = await connectTestAccount('google', [], { user: original.user });
  await getCredentialReference(firestore, key).set(await readCredentialDocument(original.key));
  expect(await checkCredentials(key)).toBe('needsReauth');

  await disconnectAccount(user, original.key);
  expect(await getOutcome(disconnectAccount(user, key))).toBe('accepted');
});

describe('a token refresh', () => {
  let account;
  let adapter;
  beforeEach(async () => {
    account = await connectTestAccount('microsoft', []);
    adapter = await openAdapter(account.key);
  });
  const refreshToken = async () => {
    await account.callDriver('setFault', { fault: 'expiredAccessToken' });
    await adapter.listCalendars();
  };

  test('is stored', async () => {
    const { ciphertext } = await readCredentialDocument(account.key);
    await refreshToken();
    expect((await readCredentialDocument(account.key)).ciphertext).not.toBe(ciphertext);
    expect(await checkCredentials(account.key)).toBe('accepted');
  });

  test('does not restore the credentials of an account that was disconnected meanwhile', async () => {
    await disconnectAccount(account.user, account.key);
    await refreshToken();
    expect(await readCredentialDocument(account.key)).toBeUndefined();
  });

  test('does not overwrite the credentials of an account that was reconnected meanwhile', async () => {
    const { address } = await readAccount(account.key);
    const credentials = await account.callDriver('issueTokens');
    const identity = { provider: 'microsoft', subject: address, address };
    await connectAccount(dependencies, { ...account.key, ...identity, credentials });
    const document = await readCredentialDocument(account.key);
    await refreshToken();
    expect(await readCredentialDocument(account.key)).toEqual(document);
  });
});
