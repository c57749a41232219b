import { getOrigin, LOOPBACK_HOST, PROJECT_ID } from '../ports.js';

/**
 * Returns the input of `parseBackendConfiguration` for the emulators.
 * @param {{auth: number, firestore: number, functions: number}} ports
 * @returns {Record<string, string>}
 */
export function getEmulatorSettings(ports) {
  return {
    apiKey: 'emulator-api-key',
    projectId: PROJECT_ID,
    authDomain: LOOPBACK_HOST,
    appId: 'emulator-app-id',
    authOrigin: getOrigin(ports.auth),
    firestoreOrigin: getOrigin(ports.firestore),
    functionsOrigin: getOrigin(ports.functions),
  };
}
