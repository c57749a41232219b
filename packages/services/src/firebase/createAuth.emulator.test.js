import { createFakeIdentityProvider } from '../../../../dev/fakes/createFakeIdentityProvider.js';
import {
  admin,
  createAccount,
  openClient,
  registerClientCleanup,
} from '../testSupport/emulatorClients.js';

registerClientCleanup();

const openProviderClient = (states) =>
  openClient({
    identityProvider: createFakeIdentityProvider({
      fakeStates: { read: async () => ({ identityResult: 'success', ...states }) },
    }),
  });

test('a custom token starts a session, and signOut ends it without the network', async () => {
  const account = await createAccount();
  const client = await openClient();
  expect(await client.auth.getCurrentUser()).toBeNull();

  expect(await client.signIn(account.uid)).toEqual(account);
  expect(await client.auth.getCurrentUser()).toEqual(account);

  client.setReachable(false);
  await client.auth.signOut();
  expect(await client.auth.getCurrentUser()).toBeNull();
  expect(client.secureStorage.clear).toHaveBeenCalledTimes(1);
});

test('a malformed custom token rejects with invalidArgument', async () => {
  const { auth } = await openClient();
  await expect(auth.signInWithCustomToken('malformed')).rejects.toMatchObject({
    reason: 'invalidArgument',
  });
});

test('sign-in rejects with offline while the backend is unreachable', async () => {
  const { uid, email } = await createAccount();
  const client = await openProviderClient({ identityEmail: email });
  client.setReachable(false);
  await expect(client.signIn(uid)).rejects.toMatchObject({ reason: 'offline' });
  await expect(client.auth.signInWithProvider('google')).rejects.toMatchObject({
    reason: 'offline',
  });
});

describe.each(['apple', 'google'])('signInWithProvider(%s)', (provider) => {
  test('signs in to the account that has the same verified address', async () => {
    const account = await createAccount();
    const { auth } = await openProviderClient({ identityEmail: account.email });
    expect(await auth.signInWithProvider(provider)).toEqual(account);
    const { providerData } = await admin.auth.getUser(account.uid);
    expect(providerData.map(({ providerId }) => providerId)).toEqual([`${provider}.com`]);
  });

  test('rejects with useEmailCode when the account cannot be linked', async () => {
    const { email } = await createAccount();
    const idToken = JSON.stringify({ sub: email, email, email_verified: false });
    const { auth } = await openClient({
      identityProvider: { requestIdToken: async () => ({ idToken }) },
    });
    await expect(auth.signInWithProvider(provider)).rejects.toMatchObject({
      reason: 'useEmailCode',
    });
    expect(await auth.getCurrentUser()).toBeNull();
  });

  test('rejects with providerUnavailable for a token that Firebase refuses', async () => {
    const { auth } = await openClient({
      identityProvider: { requestIdToken: async () => ({ idToken: 'malformed' }) },
    });
    await expect(auth.signInWithProvider(provider)).rejects.toMatchObject({
      reason: 'providerUnavailable',
    });
  });

  test('keeps the reason of a cancellation', async () => {
    const { auth } = await openProviderClient({ identityResult: 'cancelled' });
    await expect(auth.signInWithProvider(provider)).rejects.toMatchObject({ reason: 'cancelled' });
  });
});
