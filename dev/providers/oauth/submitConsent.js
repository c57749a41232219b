/**
 * Answers a stand-in's consent page without a browser.
 * @param {string} pageUrl
 * @param {{email: string, decision?: 'allow' | 'cancel', calendarAccess?: string, mailAccess?: string}} form
 *   An empty `calendarAccess` or `mailAccess` unticks those scopes of Google.
 * @returns {Promise<URL>} Where the page redirects.
 */
export async function submitConsent(pageUrl, form) {
  const body = new URLSearchParams({
    decision: 'allow',
    calendarAccess: 'on',
    mailAccess: 'on',
    ...form,
  });
  const { status, headers } = await fetch(pageUrl, { method: 'POST', body, redirect: 'manual' });
  if (status !== 302) throw new Error(`The consent page answered with status ${status}.`);
  return new URL(headers.get('Location'));
}
