import { ServiceError } from '@daysheaf/core';
import { openAuthSessionAsync } from 'expo-web-browser';

/**
 * Opens `url` in the phone's browser until it redirects to `returnUrl`.
 * @param {string} url
 * @param {string} returnUrl
 * @returns {Promise<Record<string, string>>} The redirect's query parameters. Rejects with
 *   `cancelled` if the user closes the browser.
 */
export async function runBrowserSession(url, returnUrl) {
  const result = await openAuthSessionAsync(url, returnUrl);
  if (result.type !== 'success') {
    throw new ServiceError('cancelled', `The browser session ended with type ${result.type}.`);
  }
  return Object.fromEntries(new URL(result.url).searchParams);
}
