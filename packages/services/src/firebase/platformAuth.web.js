import {
  browserPopupRedirectResolver,
  GoogleAuthProvider,
  indexedDBLocalPersistence,
  linkWithPopup,
  OAuthProvider,
  reauthenticateWithPopup,
  signInWithPopup,
} from 'firebase/auth';

const PROVIDER_FACTORIES = {
  apple: () => new OAuthProvider('apple.com').addScope('email'),
  // Without the prompt, Google reuses the browser's account and no other one can be chosen.
  google: () =>
    new GoogleAuthProvider().addScope('email').setCustomParameters({ prompt: 'select_account' }),
};

/**
 * Returns the persistence that shares the session between the tabs of one browser.
 * @returns {import('firebase/auth').Persistence}
 */
export function createPersistence() {
  return indexedDBLocalPersistence;
}

/**
 * Signs in through a popup. The resolver is passed here and not to `initializeAuth`, which on
 * Safari and mobile browsers would load Google's script and iframe at every start.
 * @param {import('firebase/auth').Auth} auth
 * @param {'apple' | 'google'} provider
 * @returns {Promise<import('firebase/auth').UserCredential>}
 */
export function signInWithPlatformProvider(auth, provider) {
  return signInWithPopup(auth, PROVIDER_FACTORIES[provider](), browserPopupRedirectResolver);
}

/**
 * Obtains Apple's access token through a popup, in which Firebase redeems the authorization code.
 * @param {import('firebase/auth').User} user
 * @returns {Promise<import('./requestAppleGrant.js').AppleGrant>}
 */
export async function reauthenticateWithApple(user) {
  const provider = PROVIDER_FACTORIES.apple();
  const result = await reauthenticateWithPopup(user, provider, browserPopupRedirectResolver);
  return { type: 'accessToken', value: OAuthProvider.credentialFromResult(result).accessToken };
}

/**
 * Links an identity to `user` through a popup.
 * @param {import('firebase/auth').User} user
 * @param {'apple' | 'google'} provider
 * @returns {Promise<import('firebase/auth').UserCredential>}
 */
export function linkPlatformProvider(user, provider) {
  return linkWithPopup(user, PROVIDER_FACTORIES[provider](), browserPopupRedirectResolver);
}
