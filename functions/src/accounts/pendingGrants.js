import { MINUTE_MS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { consumeToken, issueToken } from '../auth/oneTimeTokens.js';
import { SERVER_COLLECTIONS } from '../database/references.js';
import { decryptValue, encryptValue } from './encryption.js';

const GRANT_LIFETIME_MS = 10 * MINUTE_MS;

const getCipherOptions = ({ getCredentialKey }, uid) => ({
  key: getCredentialKey(),
  context: [uid],
});

/** Stores a grant encrypted, and resolves to the single-use code with which `uid` can claim it. */
export function storePendingGrant(dependencies, { uid, grant }) {
  return issueToken(dependencies, SERVER_COLLECTIONS.accountGrants, {
    payload: { uid, ciphertext: encryptValue(grant, getCipherOptions(dependencies, uid)) },
    lifetimeMs: GRANT_LIFETIME_MS,
  });
}

/** Returns the grant in the `payload` of a stored document. */
export function decryptPendingGrant(dependencies, { uid, ciphertext }) {
  return decryptValue(ciphertext, getCipherOptions(dependencies, uid));
}

/** Resolves to the grant of `code`. An attempt by another uid also invalidates the code. */
export async function claimPendingGrant(dependencies, { uid, code }) {
  const payload = await consumeToken(dependencies, SERVER_COLLECTIONS.accountGrants, code);
  if (payload?.uid !== uid) {
    throw new ServiceError('connectionExpired', 'code is unknown, expired or for another uid.');
  }
  return decryptPendingGrant(dependencies, payload);
}
