import { ACCOUNT_RETURN_URL } from '@daysheaf/config';
import { Linking } from 'react-native';
import { runBrowserSession } from './runBrowserSession.js';

/**
 * Pages outside the app.
 * @typedef {object} Browser
 * @property {string} accountReturnUrl Where a provider's consent page sends the user back.
 * @property {(url: string) => Promise<Record<string, string>>} openConsentPage Resolves to the
 *   parameters of the return URL. On the web it leaves the app and resolves to no parameters; they
 *   arrive with the next page load.
 * @property {(url: string) => Promise<void>} openUrl
 * @property {() => Promise<void>} [openSystemSettings] Phones only.
 */

/** @returns {Browser} */
export function createBrowser() {
  return {
    accountReturnUrl: ACCOUNT_RETURN_URL,
    openConsentPage: (url) => runBrowserSession(url, ACCOUNT_RETURN_URL),
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
