import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/**
 * @typedef {object} AppUpdater
 * @property {'ios' | 'android' | 'web'} platform
 * @property {string} installedVersion
 * @property {(release: {storeUrl: string | null}) => Promise<void>} startUpdate Opens the store's
 *   page on a phone. A browser downloads the new release and reloads, or rejects with `offline`.
 */

/** @returns {AppUpdater} */
export function createAppUpdater() {
  return {
    platform: Platform.OS,
    installedVersion: Constants.expoConfig?.version,
    startUpdate: ({ storeUrl }) => openURL(storeUrl),
  };
}
