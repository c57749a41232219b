import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/**
 * Verifies the device's owner by face, fingerprint or device passcode.
 * @typedef {object} LocalAuthentication
 * @property {() => Promise<boolean>} isAvailable False on a device without a screen lock.
 * @property {(options: {promptMessage: string}) => Promise<boolean>} authenticate False after a
 *   failed or cancelled attempt.
 */

/**
 * Creates the adapter for the system prompt, which falls back to the device passcode.
 * @returns {LocalAuthentication}
 */
export function createLocalAuthentication() {
  return {
    isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    authenticate: async ({ promptMessage }) => (await authenticateAsync({ promptMessage })).success,
  };
}
