import { randomUUID } from 'node:crypto';
import { requestControl } from '../../../../dev/control/requestControl.js';
import { createFakeIdentityProvider } from '../../../../dev/fakes/createFakeIdentityProvider.js';
import {
  admin,
  createAccount,
  createEmail,
  openClient,
  ports,
  registerClientCleanup,
} from '../testSupport/emulatorClients.js';

registerClientCleanup();

const listMail = (email) => requestControl(ports, 'GET', `/mail?to=${encodeURIComponent(email)}`);
const expectReason = (promise, reason) => expect(promise).rejects.toMatchObject({ reason });

async function openDevice({ uid, identityEmail = createEmail(), identityResult = 'success' } = {}) {
  const fakeStates = { read: async () => ({ identityResult, identityEmail }) };
  const client = await openClient({
    uid,
    identityProvider: createFakeIdentityProvider({ fakeStates }),
  });
  const { call } = client.functionsClient;
  const changeMethods = async (functionName, data) =>
    client.auth.signInWithCustomToken((await call(functionName, data)).customToken);
  async function receiveCode(email) {
    await requestControl(ports, 'DELETE', `/sign-in-limits?email=${encodeURIComponent(email)}`);
    await call('requestSignInCode', { email });
    return (await listMail(email))[0].code;
  }
  return {
    ...client,
    identityEmail,
    receiveCode,
    linkEmail: async (email, code) =>
      changeMethods('linkEmailAddress', { email, code: code ?? (await receiveCode(email)) }),
    unlink: (method) => changeMethods('unlinkSignInMethod', { method }),
    signInWithCode: async (email) =>
      changeMethods('verifySignInCode', { email, code: await receiveCode(email) }),
    async listLinkedIds() {
      const { methods } = await call('listSignInMethods', {});
      return methods.filter(({ isLinked }) => isLinked).map(({ id }) => id);
    },
  };
}

describe.each(['apple', 'google'])('%s', (provider) => {
  test('with another address signs in to the account only while it is linked', async () => {
    const account = await createAccount();
    const device = await openDevice(account);
    const otherDevice = await openDevice({ identityEmail: device.identityEmail });
    await device.auth.linkProvider(provider);
    await device.unlink(provider);
    await device.auth.linkProvider(provider);
    expect(await device.listLinkedIds()).toEqual([provider, 'email']);
    expect(await otherDevice.auth.signInWithProvider(provider)).toEqual(account);

    await device.unlink(provider);
    expect(await device.listLinkedIds()).toEqual(['email']);
    expect((await otherDevice.auth.signInWithProvider(provider)).uid).not.toBe(account.uid);
  });

  test("is refused if it or its address is another account's", async () => {
    const owner = await openDevice();
    await owner.auth.signInWithProvider(provider);
    const { uid } = await createAccount();
    for (const identityEmail of [owner.identityEmail, (await createAccount()).email]) {
      const device = await openDevice({ uid, identityEmail });
      await expectReason(device.auth.linkProvider(provider), 'identityInUse');
      expect(await device.listLinkedIds()).toEqual(['email']);
    }
  });
});

test('linking rejects when cancelled, offline or signed out', async () => {
  const { uid } = await createAccount();
  const cancellingDevice = await openDevice({ uid, identityResult: 'cancelled' });
  await expectReason(cancellingDevice.auth.linkProvider('apple'), 'cancelled');
  const device = await openDevice({ uid });
  device.setReachable(false);
  await expectReason(device.auth.linkProvider('apple'), 'offline');
  await expectReason((await openDevice()).auth.linkProvider('apple'), 'unauthenticated');
});

describe('an address', () => {
  test('replaces the previous one, whose owner is told', async () => {
    const { uid, email: previousEmail } = await createAccount();
    const email = createEmail();
    expect(await (await openDevice({ uid })).linkEmail(email)).toEqual({ uid, email });
    expect(await listMail(previousEmail)).toMatchObject([{ code: null }]);

    const otherDevice = await openDevice();
    expect((await otherDevice.signInWithCode(email)).uid).toBe(uid);
    expect((await otherDevice.signInWithCode(previousEmail)).uid).not.toBe(uid);
  });

  test('attaches only with the code that was sent to it', async () => {
    const account = await createAccount();
    const device = await openDevice(account);
    const email = createEmail();
    await expectReason(
      device.linkEmail(email, await device.receiveCode(account.email)),
      'codeExpired',
    );
    const wrongCode = (await device.receiveCode(email)) === '000000' ? '000001' : '000000';
    await expectReason(device.linkEmail(email, wrongCode), 'wrongCode');
    expect((await admin.auth.getUser(account.uid)).email).toBe(account.email);
  });

  test('is refused if another account has verified it, and taken if not', async () => {
    const device = await openDevice(await createAccount());
    await expectReason(device.linkEmail((await createAccount()).email), 'identityInUse');
    const { email } = await admin.auth.createUser({ email: createEmail() });
    expect((await device.linkEmail(email)).email).toBe(email);
  });

  test('no longer signs in once unlinked, while the provider does', async () => {
    const device = await openDevice();
    const { uid, email } = await device.auth.signInWithProvider('google');
    expect(await device.unlink('email')).toEqual({ uid, email: null });
    expect(await device.listLinkedIds()).toEqual(['google']);
    expect((await device.signInWithCode(email)).uid).not.toBe(uid);
    expect((await device.auth.signInWithProvider('google')).uid).toBe(uid);
  });
});

describe('the last method', () => {
  test('cannot be unlinked', async () => {
    const device = await openDevice(await createAccount());
    await expectReason(device.unlink('email'), 'lastSignInMethod');
    await device.auth.linkProvider('google');
    await device.unlink('email');
    await expectReason(device.unlink('google'), 'lastSignInMethod');
  });

  test('is Apple while the only address is a relay', async () => {
    const device = await openDevice({ identityEmail: `${randomUUID()}@privaterelay.appleid.com` });
    const { uid } = await device.auth.signInWithProvider('apple');
    await expectReason(device.unlink('apple'), 'lastSignInMethod');
    const { email } = await device.linkEmail(createEmail());
    await device.unlink('apple');
    expect((await (await openDevice()).signInWithCode(email)).uid).toBe(uid);
  });

  test('survives two simultaneous removals', async () => {
    const device = await openDevice(await createAccount());
    await device.auth.linkProvider('apple');
    await device.auth.linkProvider('google');
    await device.unlink('email');
    await Promise.allSettled([device.unlink('apple'), device.unlink('google')]);
    expect(await device.listLinkedIds()).not.toEqual([]);
  });
});

test('a revoked session can change nothing, and gets no new session', async () => {
  const { uid } = await createAccount();
  const device = await openDevice({ uid });
  // Revocation has a resolution of one second.
  await new Promise((resolve) => setTimeout(resolve, 1_100));
  await admin.auth.revokeRefreshTokens(uid);
  await expectReason(device.unlink('google'), 'unauthenticated');
});
