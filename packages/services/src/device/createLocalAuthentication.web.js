import { ServiceError } from '@daysheaf/core';

const CREDENTIAL_KEY = 'appLockCredentialId';
const CREDENTIAL_NAME = 'Daysheaf app lock';
const COSE_ALGORITHMS = { ES256: -7, RS256: -257 };

const createRandomBytes = () => crypto.getRandomValues(new Uint8Array(32));

async function registerCredential() {
  const { rawId } = await navigator.credentials.create({
    publicKey: {
      challenge: createRandomBytes(),
      rp: { name: 'Daysheaf' },
      user: { id: createRandomBytes(), name: CREDENTIAL_NAME, displayName: CREDENTIAL_NAME },
      pubKeyCredParams: Object.values(COSE_ALGORITHMS).map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        residentKey: 'discouraged',
        userVerification: 'required',
      },
    },
  });
  return [...new Uint8Array(rawId)];
}

function requestAssertion(credentialId) {
  return navigator.credentials.get({
    publicKey: {
      challenge: createRandomBytes(),
      allowCredentials: [
        { type: 'public-key', id: Uint8Array.from(credentialId), transports: ['internal'] },
      ],
      userVerification: 'required',
    },
  });
}

/**
 * Creates the adapter for the platform's WebAuthn authenticator. The first `authenticate`
 * registers a credential, which also verifies the user. The browser words the prompt itself.
 * @param {import('../storage/createSecureStorage.js').SecureStorage} secureStorage
 * @returns {import('./createLocalAuthentication.js').LocalAuthentication}
 */
export function createLocalAuthentication(secureStorage) {
  return {
    isAvailable: async () =>
      (await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable()) ?? false,
    async authenticate() {
      const storedId = await secureStorage.getItem(CREDENTIAL_KEY);
      try {
        if (storedId) await requestAssertion(JSON.parse(storedId));
        else
          await secureStorage.setItem(CREDENTIAL_KEY, JSON.stringify(await registerCredential()));
        return true;
      } catch (cause) {
        // WebAuthn reports a cancellation, a timeout and a failed verification alike.
        if (cause.name === 'NotAllowedError') return false;
        throw new ServiceError('unavailable', `WebAuthn failed with ${cause.name}.`, { cause });
      }
    },
  };
}
