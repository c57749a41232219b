import { randomUUID } from 'node:crypto';
import { connectToEmulators } from '../../../dev/control/connectToEmulators.js';
import { requestControl } from '../../../dev/control/requestControl.js';
import { getOrigin } from '../../../dev/ports.js';
import { getFunctionUrl, getStackPorts } from '../../../dev/stack/environment.js';
import { getDeletionMarkerReference, getHeadReference } from '../database/references.js';

export { getFunctionUrl };
export const ports = getStackPorts();
export const { auth, firestore } = connectToEmulators(ports);

export const callControl = (method, path, body) => requestControl(ports, method, path, body);
export const setClockOffset = (offsetMs) => callControl('PUT', '/clock', { offsetMs });
export const createEmail = () => `${randomUUID()}@example.test`;
export const markAccountDeleted = (uid) => getDeletionMarkerReference(firestore, uid).set({});
export const readHead = async (uid) => (await getHeadReference(firestore, uid).get()).data();
export const readRecord = async (uid, path) =>
  (await firestore.doc(`users/${uid}/${path}`).get()).data();

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Calls a callable over HTTP. A failure rejects with an error that has the fields of `details`. */
export async function callFunction(name, data, headers) {
  const { result, error } = await postJson(getFunctionUrl(name), { data }, headers);
  if (error) throw Object.assign(new Error(error.message), { status: error.status }, error.details);
  return result;
}

/** Resolves to the `reason` of a failed call, or to 'accepted'. */
export const getOutcome = (call) =>
  call.then(
    () => 'accepted',
    (error) => error.reason ?? error.message,
  );

/** Signs in through an Identity Toolkit method, and returns the uid and a `call` as that user. */
export async function signIn(methodName, body) {
  const { idToken } = await postJson(
    `${getOrigin(ports.auth)}/identitytoolkit.googleapis.com/v1/accounts:${methodName}?key=test`,
    { ...body, returnSecureToken: true },
  );
  const { uid } = await auth.verifyIdToken(idToken);
  const call = (name, data = {}) =>
    callFunction(name, data, { Authorization: `Bearer ${idToken}` });
  return { uid, call };
}

/** Creates a signed-in user who has no documents. */
export async function createUser() {
  const email = createEmail();
  const { uid } = await auth.createUser({ email, emailVerified: true });
  const token = await auth.createCustomToken(uid);
  return { email, ...(await signIn('signInWithCustomToken', { token })) };
}
