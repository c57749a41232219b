import { PROVIDER_ENDPOINTS } from '../../functions/src/accounts/providerEndpoints.js';
import { CommandError } from './CommandError.js';

function readClient(environment, provider) {
  const prefix = `DAYSHEAF_${provider.toUpperCase()}_CLIENT`;
  const { [`${prefix}_ID`]: clientId, [`${prefix}_SECRET`]: clientSecret } = environment;
  if (!clientId && !clientSecret) return {};
  if (!clientId || !clientSecret) {
    throw new CommandError(`Set both ${prefix}_ID and ${prefix}_SECRET, or neither.`);
  }
  return { [provider]: { ...PROVIDER_ENDPOINTS[provider], clientId, clientSecret } };
}

/**
 * Reads the opt-in of `npm run dev` to real accounts. No other command calls this.
 * @param {Record<string, string>} environment
 * @returns {object | null} The connection settings that replace the stand-ins', or null without
 *   the opt-in. An OAuth provider without a client keeps its stand-in.
 */
export function readRealAccountSettings(environment) {
  if (environment.DAYSHEAF_REAL_ACCOUNTS !== '1') return null;
  return {
    icloudUrl: PROVIDER_ENDPOINTS.icloudUrl,
    icloudMailServers: PROVIDER_ENDPOINTS.icloudMailServers,
    ...readClient(environment, 'google'),
    ...readClient(environment, 'microsoft'),
  };
}
