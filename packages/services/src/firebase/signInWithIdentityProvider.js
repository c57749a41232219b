import {
  GoogleAuthProvider,
  linkWithCredential,
  OAuthProvider,
  reauthenticateWithCredential,
  signInWithCredential,
} from 'firebase/auth';

const CREDENTIAL_FACTORIES = {
  apple: ({ idToken, rawNonce }) =>
    new OAuthProvider('apple.com').credential({ idToken, rawNonce }),
  google: ({ idToken }) => GoogleAuthProvider.credential(idToken),
};

/**
 * Obtains an ID token from `identityProvider` and exchanges it for a Firebase session.
 * @param {import('firebase/auth').Auth} auth
 * @param {'apple' | 'google'} provider
 * @param {import('../identity/createIdentityProvider.js').IdentityProvider} identityProvider
 * @returns {Promise<import('firebase/auth').UserCredential>}
 */
export async function signInWithIdentityProvider(auth, provider, identityProvider) {
  const token = await identityProvider.requestIdToken(provider);
  return signInWithCredential(auth, CREDENTIAL_FACTORIES[provider](token));
}

/**
 * Obtains Apple's grant from `identityProvider`, and has Firebase check that it is that of `user`.
 * @param {import('firebase/auth').User} user
 * @param {import('../identity/createIdentityProvider.js').IdentityProvider} identityProvider
 * @returns {Promise<import('./requestAppleGrant.js').AppleGrant>}
 */
export async function reauthenticateWithAppleToken(user, identityProvider) {
  const token = await identityProvider.requestIdToken('apple');
  await reauthenticateWithCredential(user, CREDENTIAL_FACTORIES.apple(token));
  return token.appleGrant;
}

/**
 * Obtains an ID token from `identityProvider` and links its identity to `user`.
 * @param {import('firebase/auth').User} user
 * @param {'apple' | 'google'} provider
 * @param {import('../identity/createIdentityProvider.js').IdentityProvider} identityProvider
 * @returns {Promise<import('firebase/auth').UserCredential>}
 */
export async function linkWithIdentityProvider(user, provider, identityProvider) {
  const token = await identityProvider.requestIdToken(provider);
  return linkWithCredential(user, CREDENTIAL_FACTORIES[provider](token));
}
