const PURPOSE = 'noteBody';

const loadEncryption = () => import('@daysheaf/core/encryption');

/**
 * Returns the locked form of a version of a note.
 * @param {object} version Unlocked fields, with or without `body`.
 * @param {{id: string, secret?: Uint8Array, publicKey?: string}} key
 * @param {{random: object}} services
 * @returns {Promise<object>}
 */
export async function lockVersion(version, { id, secret, publicKey }, { random }) {
  const lockedVersion = { ...version, locked: true, keyId: id, preview: '' };
  if (!('body' in version)) return lockedVersion;
  const { encrypt } = await loadEncryption();
  const body = encrypt(version.body, { secret, publicKey, purpose: PURPOSE, random });
  return { ...lockedVersion, body };
}

/**
 * @param {string} body Of a locked note.
 * @param {{secret: Uint8Array}} key
 * @returns {Promise<string>} Rejects with `decryptionFailed`.
 */
export async function decryptBody(body, { secret }) {
  const { decryptText } = await loadEncryption();
  return decryptText(body, { secret, purpose: PURPOSE });
}
