import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { ServiceError } from '@daysheaf/core';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function initializeCipher(createCipher, { key, context }, nonce) {
  const options = { authTagLength: TAG_BYTES };
  const cipher = createCipher(ALGORITHM, Buffer.from(key, 'base64'), nonce, options);
  return cipher.setAAD(Buffer.from(JSON.stringify(context)));
}

/**
 * Encrypts a JSON value.
 * @param {unknown} value
 * @param {{key: string, context: string[]}} options `key` is 32 bytes in Base64. `context` is
 *   authenticated, so the result cannot be decrypted for another user or account.
 * @returns {string} The nonce, the ciphertext and the tag in Base64.
 */
export function encryptValue(value, options) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = initializeCipher(createCipheriv, options, nonce);
  const parts = [nonce, cipher.update(JSON.stringify(value)), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64');
}

/** Reverses `encryptValue`. Throws `needsReauth` if the key, the context or the text differs. */
export function decryptValue(text, options) {
  const bytes = Buffer.from(text, 'base64');
  const decipher = initializeCipher(createDecipheriv, options, bytes.subarray(0, NONCE_BYTES));
  try {
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const parts = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
    return JSON.parse(Buffer.concat(parts));
  } catch (cause) {
    throw new ServiceError('needsReauth', 'The ciphertext failed authentication.', { cause });
  }
}
