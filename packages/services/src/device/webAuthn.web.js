import { ServiceError } from '@daysheaf/core';

/** The item of the secure storage that holds the credential's id, as a JSON array of bytes. */
export const CREDENTIAL_ITEM = 'appLockCredentialId';
const CREDENTIAL_NAME = 'Daysheaf app lock';
const COSE_ALGORITHMS = { ES256: -7, RS256: -257 };

const createRandomBytes = () => crypto.getRandomValues(new Uint8Array(32));

function handleRefusal(cause) {
  // WebAuthn reports a cancellation, a timeout and a failed verification alike.
  if (cause.name === 'NotAllowedError') return null;
  throw new ServiceError('unavailable', `WebAuthn failed with ${cause.name}.`, { cause });
}

/**
 * Registers a credential of the platform authenticator, which verifies the user.
 * @param {object} [extensions]
 * @returns {Promise<PublicKeyCredential | null>} Null if the user was not verified.
 */
export function registerCredential(extensions) {
  const publicKey = {
    challenge: createRandomBytes(),
    rp: { name: 'Daysheaf' },
    user: { id: createRandomBytes(), name: CREDENTIAL_NAME, displayName: CREDENTIAL_NAME },
    pubKeyCredParams: Object.values(COSE_ALGORITHMS).map((alg) => ({ type: 'public-key', alg })),
    authenticatorSelection: {
      authenticatorAttachment: 'platform',
      residentKey: 'discouraged',
      userVerification: 'required',
    },
    extensions,
  };
  return navigator.credentials.create({ publicKey }).catch(handleRefusal);
}

/** @type {(credential: PublicKeyCredential) => string} The value for `CREDENTIAL_ITEM`. */
export const formatCredentialId = ({ rawId }) => JSON.stringify([...new Uint8Array(rawId)]);

/**
 * @param {string} credentialId From `formatCredentialId`.
 * @param {object} [extensions]
 * @returns {Promise<PublicKeyCredential | null>} Null if the user was not verified.
 */
export function requestAssertion(credentialId, extensions) {
  const id = Uint8Array.from(JSON.parse(credentialId));
  const publicKey = {
    challenge: createRandomBytes(),
    allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
    userVerification: 'required',
    extensions,
  };
  return navigator.credentials.get({ publicKey }).catch(handleRefusal);
}
