import { randomUUID } from 'node:crypto';
import { connectToEmulators } from '../../../dev/control/connectToEmulators.js';
import { callFunction, signIn } from '../../../dev/control/functionsClient.js';
import { requestControl } from '../../../dev/control/requestControl.js';
import { getFunctionUrl, getStackPorts } from '../../../dev/stack/environment.js';
import { getDeletionMarkerReference, getHeadReference } from '../database/references.js';

export { callFunction, getFunctionUrl, signIn };
export const ports = getStackPorts();
export const { auth, firestore } = connectToEmulators(ports);

export const callControl = (method, path, body) => requestControl(ports, method, path, body);
export const setClockOffset = (offsetMs) => callControl('PUT', '/clock', { offsetMs });
export const createEmail = () => `${randomUUID()}@example.test`;
export const markAccountDeleted = (uid) => getDeletionMarkerReference(firestore, uid).set({});
export const readHead = async (uid) => (await getHeadReference(firestore, uid).get()).data();
export const readRecord = async (uid, path) =>
  (await firestore.doc(`users/${uid}/${path}`).get()).data();

/** Resolves to the `reason` of a failed call, or to 'accepted'. */
export const getOutcome = (call) =>
  call.then(
    () => 'accepted',
    (error) => error.reason ?? error.message,
  );

/** Creates a signed-in user who has no documents. */
export async function createUser() {
  const email = createEmail();
  const { uid } = await auth.createUser({ email, emailVerified: true });
  const token = await auth.createCustomToken(uid);
  return { email, ...(await signIn('signInWithCustomToken', { token })) };
}
