import { getOrigin } from '../../dev/ports.js';
import { getStackPorts } from '../../dev/stack/environment.js';

const { auth, firestore, functions, control } = getStackPorts();
const BACKEND_ORIGINS = [auth, firestore, functions, control].map(getOrigin);

/**
 * Tells whether a URL belongs to an emulator or to the control server.
 * @param {string | URL} url
 * @returns {boolean}
 */
export function isBackendUrl(url) {
  return BACKEND_ORIGINS.some((origin) => String(url).startsWith(`${origin}/`));
}

/**
 * Refuses or allows new requests to the backend from every tab of the page's browser context. The
 * app's own origin stays reachable, so that the page can reload.
 * @param {import('@playwright/test').Page} page
 * @param {boolean} isReachable
 */
export async function setBackendReachable(page, isReachable) {
  const context = page.context();
  if (!isReachable) {
    await context.route(isBackendUrl, (route) => route.abort('internetdisconnected'));
    return;
  }
  await context.unroute(isBackendUrl);
  await Promise.all(
    context.pages().map((tab) => tab.evaluate(() => window.dispatchEvent(new Event('online')))),
  );
}
