import { ServiceError } from '@daysheaf/core';
import {
  admin,
  createAccount,
  createEmail,
  openClient,
  registerClientCleanup,
} from '../testSupport/emulatorClients.js';

registerClientCleanup();

const refreshEntitlement = (client) => client.functionsClient.call('refreshEntitlement', {});

test('a call carries the session and resolves with the result', async () => {
  const plan = { plan: 'monthly', status: 'active', expiresAt: Date.UTC(2100, 0) };
  const client = await openClient(await createAccount({ plan }));
  expect(await refreshEntitlement(client)).toMatchObject({ entitlement: plan });
});

test('a refusal keeps the reason and details that the function gave', async () => {
  const { functionsClient } = await openClient();
  const email = createEmail();
  await functionsClient.call('requestSignInCode', { email });
  const error = await functionsClient.call('requestSignInCode', { email }).catch((cause) => cause);
  expect(error).toBeInstanceOf(ServiceError);
  expect(error.reason).toBe('rateLimited');
  expect(error.details).toEqual({ retryAfterMs: expect.any(Number) });
});

test('a call without a session rejects with unauthenticated', async () => {
  await expect(refreshEntitlement(await openClient())).rejects.toMatchObject({
    reason: 'unauthenticated',
  });
});

test('an unknown function rejects with unavailable', async () => {
  const { functionsClient } = await openClient();
  await expect(functionsClient.call('missing', {})).rejects.toMatchObject({
    reason: 'unavailable',
  });
});

test('an unreachable backend rejects with offline until it returns', async () => {
  const client = await openClient(await createAccount());
  client.setReachable(false);
  await expect(refreshEntitlement(client)).rejects.toMatchObject({ reason: 'offline' });
  client.setReachable(true);
  expect(await refreshEntitlement(client)).toEqual({ entitlement: null });
});

test('a token refresh that the network fails rejects with offline, not unauthenticated', async () => {
  const client = await openClient(await createAccount());
  client.expireIdToken();
  client.setReachable(false, ['auth']);
  await expect(refreshEntitlement(client)).rejects.toMatchObject({ reason: 'offline' });
});

test('a revoked session can still request a sign-in code', async () => {
  const { uid, email } = await createAccount();
  const client = await openClient({ uid });
  await admin.auth.deleteUser(uid);
  client.expireIdToken();
  expect(await client.functionsClient.call('requestSignInCode', { email })).toEqual({});
  await expect(refreshEntitlement(client)).rejects.toMatchObject({ reason: 'unauthenticated' });
});
