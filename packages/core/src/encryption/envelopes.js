import { gcm } from '@noble/ciphers/aes.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { fromByteArray as encodeBase64, toByteArray as decodeBase64 } from 'base64-js';
import { ServiceError } from '../ServiceError.js';

/**
 * @typedef {string} Envelope A format digit, then Base64. Format 1 is a nonce and AES-256-GCM
 *   ciphertext. Format 2 has a one-time X25519 public key before them.
 */

/**
 * @typedef {object} EncryptionOptions
 * @property {string} purpose Names the kind of data. Decryption needs the same value.
 * @property {{getBytes: (byteCount: number) => Uint8Array}} random
 */

/** The size of a `secret`. */
export const SECRET_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const SECRET_FORMAT = '1';
const PUBLIC_KEY_FORMAT = '2';

const encodeText = (text) => new TextEncoder().encode(text);

const deriveKey = (material, purpose, salt) =>
  hkdf(sha256, material, salt, encodeText(`daysheaf/${purpose}`), SECRET_BYTE_COUNT);

const derivePrivateKey = (secret) => deriveKey(secret, 'x25519');

function encryptWithKey(key, bytes, random) {
  const nonce = random.getBytes(NONCE_BYTE_COUNT);
  return concatBytes(nonce, gcm(key, nonce).encrypt(bytes));
}

const decryptWithKey = (key, bytes) =>
  gcm(key, bytes.subarray(0, NONCE_BYTE_COUNT)).decrypt(bytes.subarray(NONCE_BYTE_COUNT));

const DECRYPTERS = {
  [SECRET_FORMAT]: (bytes, { secret, purpose }) =>
    decryptWithKey(deriveKey(secret, purpose), bytes),
  [PUBLIC_KEY_FORMAT](bytes, { secret, purpose }) {
    const oneTimeKey = bytes.subarray(0, x25519.lengths.publicKey);
    const sharedSecret = x25519.getSharedSecret(derivePrivateKey(secret), oneTimeKey);
    const key = deriveKey(sharedSecret, purpose, oneTimeKey);
    return decryptWithKey(key, bytes.subarray(oneTimeKey.length));
  },
};

/**
 * @param {Uint8Array} secret
 * @returns {string} In Base64, the key with which `encrypt` works on a device without `secret`.
 */
export function getPublicKey(secret) {
  return encodeBase64(x25519.getPublicKey(derivePrivateKey(secret)));
}

/**
 * @param {Uint8Array | string} data
 * @param {EncryptionOptions & ({secret: Uint8Array} | {publicKey: string})} options
 * @returns {Envelope} Only the secret decrypts it, whichever of the two was given.
 */
export function encrypt(data, { secret, publicKey, purpose, random }) {
  const bytes = typeof data === 'string' ? encodeText(data) : data;
  if (secret) {
    return SECRET_FORMAT + encodeBase64(encryptWithKey(deriveKey(secret, purpose), bytes, random));
  }
  const privateKey = random.getBytes(x25519.lengths.secretKey);
  const oneTimeKey = x25519.getPublicKey(privateKey);
  const sharedSecret = x25519.getSharedSecret(privateKey, decodeBase64(publicKey));
  const ciphertext = encryptWithKey(deriveKey(sharedSecret, purpose, oneTimeKey), bytes, random);
  return PUBLIC_KEY_FORMAT + encodeBase64(concatBytes(oneTimeKey, ciphertext));
}

/**
 * @param {Envelope} envelope
 * @param {{secret: Uint8Array, purpose: string}} options
 * @returns {Uint8Array} Throws `decryptionFailed` for another secret or purpose, or any damage.
 */
export function decrypt(envelope, options) {
  try {
    return DECRYPTERS[envelope[0]](decodeBase64(envelope.slice(1)), options);
  } catch (cause) {
    const message = `An envelope of "${options.purpose}" is damaged or has another secret.`;
    throw new ServiceError('decryptionFailed', message, { cause });
  }
}

/** @type {(envelope: Envelope, options: object) => string} Like `decrypt`, for encrypted text. */
export const decryptText = (envelope, options) =>
  new TextDecoder().decode(decrypt(envelope, options));
