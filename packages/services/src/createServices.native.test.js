import { createHash } from 'node:crypto';
import { PROVIDER_SIGN_IN } from '@daysheaf/config';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { deleteApp, getApps } from 'firebase/app';
import { Platform } from 'react-native';
import { createServices } from './createServices.js';
import { keychain } from './testSupport/secureStoreMock.js';

jest.mock('expo-secure-store', () => require('./testSupport/secureStoreMock.js'));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('expo-crypto', () => {
  const nodeCrypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    getRandomValues: nodeCrypto.randomFillSync,
    digestStringAsync: async (name, text) => nodeCrypto.createHash(name).update(text).digest('hex'),
  };
});

const CONFIGURATION = {
  apiKey: 'api-key',
  projectId: 'demo-project',
  authDomain: 'localhost',
  appId: 'app-id',
  authOrigin: 'http://localhost:1',
  functionsOrigin: 'http://localhost:1',
};
const USER = { uid: 'uid', email: 'a@example.test' };
const TOKENS = {
  localId: USER.uid,
  idToken: 'e30.e30.',
  refreshToken: 'refresh',
  expiresIn: '3600',
};
const RESPONSES = {
  'accounts:signInWithCustomToken': TOKENS,
  'accounts:signInWithIdp': TOKENS,
  'accounts:lookup': { users: [{ localId: USER.uid, email: USER.email, emailVerified: true }] },
  startProviderSignIn: { result: { authorizationUrl: 'https://provider.example.test/authorize' } },
  finishProviderSignIn: { result: { idToken: 'browser-token' } },
};

const computeDigest = (text) => createHash('sha256').update(text).digest('hex');
const stopFirebase = () => Promise.all(getApps().map(deleteApp));
const getIdpParameters = () =>
  Object.fromEntries(new URLSearchParams(requestBodies['accounts:signInWithIdp'].postBody));
const setReturnQuery = (query) =>
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: `${PROVIDER_SIGN_IN.returnUrl}?${query}`,
  });

let requestBodies;
let services;

beforeEach(async () => {
  requestBodies = {};
  globalThis.fetch = async (url, { body }) => {
    const endpoint = new URL(url).pathname.split('/').at(-1);
    requestBodies[endpoint] = JSON.parse(body);
    return { ok: true, status: 200, json: async () => RESPONSES[endpoint] };
  };
  keychain.clear();
  await AsyncStorage.clear();
  services = createServices(CONFIGURATION);
});

afterEach(stopFirebase);

test('Firebase is initialised at its first use', async () => {
  await services.storage.openScope('device').getKeys();
  expect(getApps()).toHaveLength(0);
  expect(await services.auth.getCurrentUser()).toBeNull();
  expect(getApps()).toHaveLength(1);
});

test('the session survives a restart in the keychain, and signOut leaves nothing', async () => {
  await services.auth.signInWithCustomToken('custom-token');
  await services.secureStorage.setItem('passcodeHash', 'hash');
  expect([...keychain.values()].join('')).toContain('"refreshToken":"refresh"');

  await stopFirebase();
  const { auth } = createServices(CONFIGURATION);
  expect(await auth.getCurrentUser()).toEqual(USER);

  await auth.signOut();
  expect(keychain.size).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('billing offers no plans and refuses a purchase', async () => {
  expect(await services.billing.getPlans()).toEqual([]);
  expect(await services.billing.restore({ user: USER })).toBeNull();
  await expect(services.billing.purchase('yearly', { user: USER })).rejects.toMatchObject({
    reason: 'purchasesUnavailable',
  });
});

const BROWSER_PROVIDERS = Platform.select({ ios: ['google'], android: ['apple', 'google'] });

describe.each(BROWSER_PROVIDERS)('sign-in with %s in the browser', (provider) => {
  test('redeems the returned code with the verifier of its challenge', async () => {
    setReturnQuery('code=one-time');
    expect(await services.auth.signInWithProvider(provider)).toEqual(USER);

    const { code, codeVerifier } = requestBodies.finishProviderSignIn.data;
    expect(code).toBe('one-time');
    expect(codeVerifier).toMatch(/^[0-9a-f]{64}$/);
    expect(requestBodies.startProviderSignIn.data).toEqual({
      provider,
      codeChallenge: computeDigest(codeVerifier),
    });
    expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
      RESPONSES.startProviderSignIn.result.authorizationUrl,
      PROVIDER_SIGN_IN.returnUrl,
    );
    expect(getIdpParameters()).toEqual({
      id_token: 'browser-token',
      providerId: `${provider}.com`,
      nonce: provider === 'apple' ? codeVerifier : undefined,
    });
  });

  test('rejects with cancelled when the browser is closed', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    await expect(services.auth.signInWithProvider(provider)).rejects.toMatchObject({
      reason: 'cancelled',
    });
  });

  test.each([
    ['error=cancelled', 'cancelled'],
    ['error=other', 'providerUnavailable'],
  ])('rejects the return query %s with %s', async (query, reason) => {
    setReturnQuery(query);
    await expect(services.auth.signInWithProvider(provider)).rejects.toMatchObject({ reason });
  });
});

if (Platform.OS === 'ios') {
  describe('sign-in with the Apple sheet', () => {
    test('gives Apple the digest of the nonce, and Firebase the nonce', async () => {
      signInAsync.mockResolvedValue({ identityToken: 'sheet-token' });
      expect(await services.auth.signInWithProvider('apple')).toEqual(USER);
      const { nonce, ...parameters } = getIdpParameters();
      expect(parameters).toEqual({ id_token: 'sheet-token', providerId: 'apple.com' });
      expect(signInAsync.mock.lastCall[0].nonce).toBe(computeDigest(nonce));
    });

    test.each([
      ['ERR_REQUEST_CANCELED', 'cancelled'],
      ['ERR_REQUEST_FAILED', 'providerUnavailable'],
    ])('rejects %s with %s', async (code, reason) => {
      signInAsync.mockRejectedValue(Object.assign(new Error('The request failed.'), { code }));
      await expect(services.auth.signInWithProvider('apple')).rejects.toMatchObject({ reason });
    });
  });
}

test("Apple's grant is the authorization code of the sheet or of the browser", async () => {
  await services.auth.signInWithCustomToken('custom-token');
  const claims = Buffer.from(JSON.stringify({ sub: USER.uid })).toString('base64url');
  const responses = {
    'accounts:signInWithIdp': { ...TOKENS, idToken: `e30.${claims}.` },
    finishProviderSignIn: { result: { idToken: 'token', authorizationCode: 'browser-code' } },
  };
  for (const [name, body] of Object.entries(responses)) jest.replaceProperty(RESPONSES, name, body);
  signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'sheet-code' });
  setReturnQuery('code=one-time');
  expect(await services.auth.requestAppleGrant()).toEqual(
    Platform.select({
      ios: { type: 'appCode', value: 'sheet-code' },
      android: { type: 'browserCode', value: 'browser-code' },
    }),
  );
  jest.restoreAllMocks();
});
