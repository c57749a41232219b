import { createCredentialQuery } from './credentialStore.js';
import { revokeTokens } from './tokenRequests.js';

/** Tests whether `provider` can revoke the grant of one application. */
export const isRevocable = ({ getConnectionSettings }, provider) =>
  Boolean(getConnectionSettings()[provider]?.revocationEndpoint);

/**
 * Revokes a grant whose credential document is already deleted, unless any user still has that
 * identity connected: Google ends every grant of the identity.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {{provider: string, identityId: string, credentials: {refreshToken: string}}} grant
 */
export async function revokeUnusedGrant(dependencies, { provider, identityId, credentials }) {
  const query = createCredentialQuery(dependencies.firestore, 'identityId', identityId);
  if (!(await query.limit(1).get()).empty) return;
  await revokeTokens(dependencies.getConnectionSettings()[provider], credentials);
}
