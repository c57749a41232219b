import {
  CREDENTIAL_ITEM,
  formatCredentialId,
  registerCredential,
  requestAssertion,
} from './webAuthn.web.js';

/**
 * Creates the adapter for the platform's WebAuthn authenticator. Without a credential,
 * `authenticate` registers one, so see the key vault's `needsRegistration` first. The browser words
 * the prompt itself.
 * @param {import('../storage/createSecureStorage.js').SecureStorage} secureStorage
 * @returns {import('./createLocalAuthentication.js').LocalAuthentication}
 */
export function createLocalAuthentication(secureStorage) {
  return {
    isAvailable: async () =>
      (await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable()) ?? false,
    async authenticate() {
      const credentialId = await secureStorage.getItem(CREDENTIAL_ITEM);
      if (credentialId) return (await requestAssertion(credentialId)) !== null;
      const credential = await registerCredential();
      if (credential) await secureStorage.setItem(CREDENTIAL_ITEM, formatCredentialId(credential));
      return credential !== null;
    },
  };
}
