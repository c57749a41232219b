import { getOrigin } from '../ports.js';
import { submitConsent } from '../providers/oauth/submitConsent.js';
import { callProvider } from './requestControl.js';

/**
 * Connects a stand-in's account through the callables, without a browser.
 * @param {Record<string, number>} ports
 * @param {{call: Function}} user The result of `signIn`.
 * @param {{provider: 'google' | 'microsoft' | 'imap', email: string}} account
 * @returns {Promise<{accountId: string, kind: string} | null>} Null if a developer's own OAuth
 *   client has replaced the stand-in.
 */
export async function connectStandInAccount(ports, { call }, { provider, email }) {
  if (provider === 'imap') {
    const { password, servers } = await callProvider(ports, provider, 'getAccount', { email });
    return call('connectMailAccount', { address: email, password, servers });
  }
  const returnUrl = `${getOrigin(ports.web)}/accounts`;
  const { authorizationUrl } = await call('startAccountConnection', { provider, returnUrl });
  if (new URL(authorizationUrl).origin !== getOrigin(ports[provider])) return null;

  const callbackUrl = await submitConsent(authorizationUrl, { email });
  const { headers } = await fetch(callbackUrl, { redirect: 'manual' });
  const code = new URL(headers.get('Location')).searchParams.get('connection');
  return call('finishAccountConnection', { code });
}
