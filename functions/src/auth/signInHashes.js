import { createHmac } from 'node:crypto';

const MIN_KEY_LENGTH = 32;

function computeKeyedHash(signInKey, ...parts) {
  if (signInKey.length < MIN_KEY_LENGTH) {
    throw new RangeError(`signInKey must have at least ${MIN_KEY_LENGTH} characters.`);
  }
  return createHmac('sha256', signInKey).update(JSON.stringify(parts)).digest('hex');
}

/** Returns the document id of an e-mail address, which does not reveal the address. */
export const getAddressId = (signInKey, email) => computeKeyedHash(signInKey, 'address', email);

/** Returns the document id of a client's network address, which does not reveal the address. */
export const getClientId = (signInKey, clientAddress) =>
  computeKeyedHash(signInKey, 'client', clientAddress);

/** Returns the stored form of a code. Without the key, the million codes cannot be enumerated. */
export const hashCode = (signInKey, email, code) =>
  computeKeyedHash(signInKey, 'code', email, code);
