import { getEmulatorSettings } from '../fakes/getEmulatorSettings.js';

/**
 * Returns the `EXPO_PUBLIC_FIREBASE_*` variables that direct a production build to the emulators.
 * @param {Record<string, number>} ports
 * @returns {Record<string, string>}
 */
export function getReleaseEnvironment(ports) {
  return Object.fromEntries(
    Object.entries(getEmulatorSettings(ports)).map(([name, value]) => [
      `EXPO_PUBLIC_FIREBASE_${name.replace(/[A-Z]/g, '_$&').toUpperCase()}`,
      value,
    ]),
  );
}
