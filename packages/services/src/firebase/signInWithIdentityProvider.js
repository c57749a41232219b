import { GoogleAuthProvider, OAuthProvider, signInWithCredential } from 'firebase/auth';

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
