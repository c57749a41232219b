import { reauthenticateWithPopup, signInWithPopup } from 'firebase/auth';
import { reauthenticateWithApple, signInWithPlatformProvider } from './platformAuth.web.js';

jest.mock('firebase/auth', () => ({
  ...jest.requireActual('firebase/auth'),
  browserPopupRedirectResolver: 'resolver',
  reauthenticateWithPopup: jest.fn(),
  signInWithPopup: jest.fn(),
}));

test.each([
  ['apple', {}],
  ['google', { prompt: 'select_account' }],
])('the popup for %s asks for the e-mail address', (provider, customParameters) => {
  signInWithPlatformProvider('auth', provider);
  const [auth, authProvider, resolver] = signInWithPopup.mock.lastCall;
  expect([auth, authProvider.providerId, resolver]).toEqual([
    'auth',
    `${provider}.com`,
    'resolver',
  ]);
  expect(authProvider.getScopes()).toContain('email');
  expect(authProvider.getCustomParameters()).toEqual(customParameters);
});

test('reauthentication with Apple gives the access token of the popup', async () => {
  const _tokenResponse = { providerId: 'apple.com', oauthAccessToken: 'token' };
  reauthenticateWithPopup.mockResolvedValue({ _tokenResponse });
  expect(await reauthenticateWithApple('user')).toEqual({ type: 'accessToken', value: 'token' });
});
