import Constants from 'expo-constants';
import { loadLatestRelease } from './loadLatestRelease.web.js';

/** @returns {import('./createAppUpdater.js').AppUpdater} */
export function createAppUpdater() {
  return {
    platform: 'web',
    installedVersion: Constants.expoConfig?.version,
    startUpdate: loadLatestRelease,
  };
}
