import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../ports.js';
import { getEmulatorEnvironment, getStackPorts } from '../stack/environment.js';

/**
 * Returns Admin SDK clients that can reach only the emulators.
 * @param {Record<string, number>} ports Those of the stack that `DAYSHEAF_PORT_OFFSET` selects.
 * @returns {{auth: object, firestore: object}}
 */
export function connectToEmulators(ports) {
  if (ports.firestore !== getStackPorts().firestore) {
    throw new Error(`ports.firestore (${ports.firestore}) does not match DAYSHEAF_PORT_OFFSET.`);
  }
  Object.assign(process.env, getEmulatorEnvironment());
  // Without `serviceAccountId`, the SDK asks the metadata server for one.
  const app =
    getApps()[0] ??
    initializeApp({ projectId: PROJECT_ID, serviceAccountId: 'emulator@example.test' });
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
