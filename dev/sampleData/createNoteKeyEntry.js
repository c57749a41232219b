import { deriveRecoveryKey, getPublicKey, wrapSecret } from '@daysheaf/core/encryption';
import { randomBytes, scryptSync } from 'node:crypto';

export const SAMPLE_PASSCODE = 'sample passcode';
export const SAMPLE_RECOVERY_CODE = 'SAMP-1E00-C0DE-2345-6789-ABCD';

const SALT = '0'.repeat(32);
const LOG_COST = 10;
const random = { getBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)) };

/**
 * Creates the record of a key that `SAMPLE_PASSCODE` and `SAMPLE_RECOVERY_CODE` open. It uses Node's
 * scrypt, so a test that opens it also checks the app's against an independent implementation.
 * @param {{id: string, secret: Uint8Array}} key
 * @returns {{collection: string, id: string, fields: object}}
 */
export function createNoteKeyEntry({ id, secret }) {
  const passcodeKey = scryptSync(SAMPLE_PASSCODE, Buffer.from(SALT, 'hex'), 32, {
    N: 2 ** LOG_COST,
  });
  const wrap = (wrappingKey) => wrapSecret(secret, { wrappingKey, random });
  return {
    collection: 'noteKeys',
    id,
    fields: {
      publicKey: getPublicKey(secret),
      passcodeWrap: {
        envelope: wrap(Uint8Array.from(passcodeKey)),
        salt: SALT,
        logCost: LOG_COST,
        setAt: Date.parse('2026-10-01T12:00:00Z'),
        platform: 'ios',
      },
      recoveryWrap: wrap(deriveRecoveryKey(SAMPLE_RECOVERY_CODE)),
    },
  };
}
