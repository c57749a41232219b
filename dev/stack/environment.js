import { REGION } from '../../functions/src/callables/functionOptions.js';
import { getOrigin, getPorts, LOOPBACK_HOST, PROJECT_ID } from '../ports.js';
import { CommandError } from './CommandError.js';

const MAX_PORT_OFFSET = 65_535 - Math.max(...Object.values(getPorts()));

/**
 * Reads and validates `DAYSHEAF_PORT_OFFSET`.
 * @returns {number}
 */
export function getPortOffset() {
  const value = process.env.DAYSHEAF_PORT_OFFSET || '0';
  if (!/^\d+$/.test(value) || Number(value) > MAX_PORT_OFFSET) {
    throw new CommandError(
      `DAYSHEAF_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, not "${value}".`,
    );
  }
  return Number(value);
}

/**
 * Returns the ports that `DAYSHEAF_PORT_OFFSET` selects.
 * @returns {Record<string, number>}
 */
export function getStackPorts() {
  return getPorts(getPortOffset());
}

/**
 * Returns the URL of a function in this stack's emulator.
 * @param {string} functionName
 * @returns {string}
 */
export function getFunctionUrl(functionName) {
  return `${getOrigin(getStackPorts().functions)}/${PROJECT_ID}/${REGION}/${functionName}`;
}

/**
 * Returns the variables that direct Google's libraries to this stack's emulators and nowhere else.
 * @returns {Record<string, string>}
 */
export function getEmulatorEnvironment() {
  const ports = getStackPorts();
  return {
    DAYSHEAF_PORT_OFFSET: String(getPortOffset()),
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    CLOUD_TASKS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.tasks}`,
    METADATA_SERVER_DETECTION: 'none',
    // google-auth-library ignores METADATA_SERVER_DETECTION on a host that looks like a cloud VM.
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.closed}`,
  };
}
