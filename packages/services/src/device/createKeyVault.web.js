import {
  CREDENTIAL_ITEM,
  formatCredentialId,
  registerCredential,
  requestAssertion,
} from './webAuthn.web.js';

const ENVELOPES_ITEM = 'noteKeyEnvelopes';
// The output differs per credential, so the input can be constant.
const PRF_EXTENSION = { prf: { eval: { first: new TextEncoder().encode('daysheaf/keyVault') } } };

const loadEncryption = () => import('@daysheaf/core/encryption');
const getPurpose = (id) => `keyVault/${id}`;

function getPrfOutput(credential) {
  const output = credential?.getClientExtensionResults().prf?.results?.first;
  return output ? new Uint8Array(output) : null;
}

// Some authenticators evaluate the function only in an assertion.
async function evaluateNewCredential(credential) {
  if (!credential.getClientExtensionResults().prf?.enabled) return null;
  return (
    getPrfOutput(credential) ??
    getPrfOutput(await requestAssertion(formatCredentialId(credential), PRF_EXTENSION))
  );
}

/**
 * Creates the vault of a browser. `storeKeys` registers a new credential and replaces the stored
 * keys with ones wrapped by its PRF extension. Without that extension it stores no key.
 * @param {{secureStorage: object, random: object}} services
 * @returns {import('./createKeychainVault.js').KeyVault}
 */
export function createKeyVault({ secureStorage, random }) {
  const readEnvelopes = async () => JSON.parse(await secureStorage.getItem(ENVELOPES_ITEM)) ?? {};

  return {
    getState: async () => ({
      keyIds: Object.keys(await readEnvelopes()),
      needsRegistration: !(await secureStorage.getItem(CREDENTIAL_ITEM)),
      promptsToStore: true,
    }),

    async storeKeys(keys) {
      const credential = await registerCredential(PRF_EXTENSION);
      if (!credential) return false;
      const wrappingKey = await evaluateNewCredential(credential);
      await secureStorage.removeItem(ENVELOPES_ITEM);
      await secureStorage.setItem(CREDENTIAL_ITEM, formatCredentialId(credential));
      if (!wrappingKey) return true;
      const { encrypt } = await loadEncryption();
      const entries = keys.map(({ id, secret }) => [
        id,
        encrypt(secret, { secret: wrappingKey, purpose: getPurpose(id), random }),
      ]);
      await secureStorage.setItem(ENVELOPES_ITEM, JSON.stringify(Object.fromEntries(entries)));
      return true;
    },

    async readKeys() {
      const credentialId = await secureStorage.getItem(CREDENTIAL_ITEM);
      const wrappingKey =
        credentialId && getPrfOutput(await requestAssertion(credentialId, PRF_EXTENSION));
      if (!wrappingKey) return null;
      const { decrypt } = await loadEncryption();
      return Object.entries(await readEnvelopes()).map(([id, envelope]) => ({
        id,
        secret: decrypt(envelope, { secret: wrappingKey, purpose: getPurpose(id) }),
      }));
    },
  };
}
