import { isNewerVersion } from '@daysheaf/core';
import { selectDevicePreference } from '../preferences/preferencesSlice.js';
import { setDevicePreference } from '../preferences/preferenceThunks.js';

const RELEASE_KEY = 'latestRelease';
const ANNOUNCED_KEY = 'announcedVersion';

/**
 * @param {object} state
 * @param {string} installedVersion
 * @returns {{version: string, storeUrl: string | null} | null} The release that the server last
 *   reported, if it is newer than `installedVersion`.
 */
export function selectUpdate(state, installedVersion) {
  const release = selectDevicePreference(state, RELEASE_KEY);
  return isNewerVersion(release?.version, installedVersion) ? release : null;
}

/** @type {(state: object) => string | undefined} The version whose toast this device last showed. */
export const selectAnnouncedVersion = (state) => selectDevicePreference(state, ANNOUNCED_KEY);

/** @type {(version: string) => Function} Creates the thunk that sets `selectAnnouncedVersion`. */
export const markVersionAnnounced = (version) => setDevicePreference(ANNOUNCED_KEY, version);

/**
 * Asks the server for the platform's latest release. A failure changes nothing.
 * @returns {Function} A thunk that never rejects.
 */
export function checkForUpdate() {
  return async (dispatch, getState, { services: { appUpdater, functionsClient, logger } }) => {
    try {
      const { platform, installedVersion } = appUpdater;
      const release = await functionsClient.call('getLatestVersion', { platform });
      // The second case is a release that the operator withdrew.
      if (
        isNewerVersion(release.version, installedVersion) ||
        selectUpdate(getState(), installedVersion)
      ) {
        await dispatch(setDevicePreference(RELEASE_KEY, release));
      }
    } catch (error) {
      logger.warn('updateCheckFailed', error);
    }
  };
}
