import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { decrypt, encrypt, getPublicKey, SECRET_BYTE_COUNT } from './envelopes.js';

/** @typedef {{salt: string, logCost: number}} PasscodeParameters scrypt's N is `2 ** logCost`. */

const SALT_BYTE_COUNT = 16;
// 32 MiB. Hermes, which has no JIT compiler, needs several seconds for it.
const LOG_COST = 15;
// React Native fires a timer once per frame, so shorter slices would mostly wait.
const SLICE_MS = 60;
// Crockford's Base32. A random byte modulo its length has no bias.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 24;

const getPurpose = (publicKey) => `keyWrap/${publicKey}`;

/** @type {(random: object) => PasscodeParameters} The parameters of a new passcode. */
export const createPasscodeParameters = (random) => ({
  salt: bytesToHex(random.getBytes(SALT_BYTE_COUNT)),
  logCost: LOG_COST,
});

/**
 * @param {string} passcode It is normalised, since keyboards encode accents differently.
 * @param {PasscodeParameters} parameters
 * @param {(fraction: number) => void} [onProgress]
 * @returns {Promise<Uint8Array>} A wrapping key.
 */
export function derivePasscodeKey(passcode, { salt, logCost }, onProgress) {
  return scryptAsync(utf8ToBytes(passcode.normalize('NFKC')), hexToBytes(salt), {
    N: 2 ** logCost,
    r: 8,
    p: 1,
    dkLen: SECRET_BYTE_COUNT,
    asyncTick: SLICE_MS,
    onProgress,
  });
}

/** @type {(random: object) => string} 120 random bits in six groups of four characters. */
export const createRecoveryCode = (random) =>
  Array.from(random.getBytes(CODE_LENGTH), (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length])
    .join('')
    .match(/.{4}/g)
    .join('-');

/**
 * @param {string} code Case and separators are ignored. O is read as 0, and I and L as 1.
 * @returns {Uint8Array} A wrapping key. The code's entropy makes a slow derivation unnecessary.
 */
export function deriveRecoveryKey(code) {
  const characters = code.toUpperCase().replace(/[^0-9A-Z]/g, '');
  return utf8ToBytes(characters.replace(/O/g, '0').replace(/[IL]/g, '1'));
}

/**
 * @param {Uint8Array} secret
 * @param {{wrappingKey: Uint8Array, random: object}} options
 * @returns {import('./envelopes.js').Envelope} It is bound to the secret's public key.
 */
export function wrapSecret(secret, { wrappingKey, random }) {
  const purpose = getPurpose(getPublicKey(secret));
  return encrypt(secret, { secret: wrappingKey, purpose, random });
}

/**
 * @param {import('./envelopes.js').Envelope} envelope
 * @param {{wrappingKey: Uint8Array, publicKey: string}} options
 * @returns {Uint8Array | null} Null for another wrapping key or public key, or any damage.
 */
export function unwrapSecret(envelope, { wrappingKey, publicKey }) {
  try {
    return decrypt(envelope, { secret: wrappingKey, purpose: getPurpose(publicKey) });
  } catch {
    return null;
  }
}
