import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { decryptValue, encryptValue } from '../../accounts/encryption.js';
import { revokeUnusedGrant } from '../../accounts/revokeUnusedGrant.js';
import { logError } from '../../callables/logError.js';
import { getDeletionJobReference } from '../../database/references.js';
import { redeemAppleCode, revokeAppleToken } from './appleTokens.js';

/**
 * A token that is still to be revoked.
 * @typedef {{provider: 'apple', subject: string, grant: object, refreshToken?: string}
 *   | {provider: string, identityId: string, credentials: object}} Revocation
 */

// The token or code is already invalid, so no retry can succeed.
const FINAL_OAUTH_ERRORS = ['invalid_grant', 'invalid_token'];

const getCipherOptions = ({ getCredentialKey }, uid) => ({
  key: getCredentialKey(),
  context: [uid, 'revocation'],
});

/**
 * Builds entries of a deletion job's `revocations`.
 * @param {import('../../createFunctions.js').Dependencies} dependencies
 * @param {string} uid
 * @param {Revocation[]} revocations
 * @returns {Record<string, string>} Ciphertexts by a new id.
 */
export function encryptRevocations(dependencies, uid, revocations) {
  const options = getCipherOptions(dependencies, uid);
  return Object.fromEntries(revocations.map((item) => [randomUUID(), encryptValue(item, options)]));
}

async function revokeAppleSignIn(dependencies, { uid, revocation, saveRevocation }) {
  const { subject, grant } = revocation;
  // A late retry must not end the sign-in of an account that the same person has created since.
  const { users } = await dependencies.auth.getUsers([
    { providerId: 'apple.com', providerUid: subject },
  ]);
  if (users.some((user) => user.uid !== uid)) return;
  let { refreshToken } = revocation;
  if (!refreshToken && grant.type !== 'accessToken') {
    refreshToken = await redeemAppleCode(dependencies, grant);
    await saveRevocation({ ...revocation, refreshToken });
  }
  await revokeAppleToken(dependencies, grant, refreshToken);
}

/** Resolves to whether the entry needs another attempt. */
async function runRevocation(dependencies, uid, [id, ciphertext]) {
  const options = getCipherOptions(dependencies, uid);
  const updateEntry = (value) =>
    getDeletionJobReference(dependencies.firestore, uid).update(`revocations.${id}`, value);
  const saveRevocation = (revocation) => updateEntry(encryptValue(revocation, options));
  try {
    const revocation = decryptValue(ciphertext, options);
    await (revocation.provider === 'apple'
      ? revokeAppleSignIn(dependencies, { uid, revocation, saveRevocation })
      : revokeUnusedGrant(dependencies, revocation));
  } catch (error) {
    logError('revocationFailed', error);
    if (!FINAL_OAUTH_ERRORS.includes(error.cause?.error)) return true;
  }
  await updateEntry(FieldValue.delete());
  return false;
}

/**
 * Tries each revocation of a deletion job once, and removes those that are settled.
 * @param {import('../../createFunctions.js').Dependencies} dependencies
 * @param {string} uid
 * @returns {Promise<number>} The count of those that remain.
 */
export async function runRevocations(dependencies, uid) {
  const job = await getDeletionJobReference(dependencies.firestore, uid).get();
  const entries = Object.entries(job.get('revocations') ?? {});
  const results = await Promise.all(
    entries.map((entry) => runRevocation(dependencies, uid, entry)),
  );
  return results.filter(Boolean).length;
}
