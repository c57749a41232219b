import { getOrigin } from '../ports.js';
import { getFunctionUrl, getStackPorts } from '../stack/environment.js';
import { connectToEmulators } from './connectToEmulators.js';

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

/** Signs in through an Identity Toolkit method, and returns the uid and a `call` as that user. */
export async function signIn(methodName, body) {
  const ports = getStackPorts();
  const { idToken } = await postJson(
    `${getOrigin(ports.auth)}/identitytoolkit.googleapis.com/v1/accounts:${methodName}?key=test`,
    { ...body, returnSecureToken: true },
  );
  const { uid } = await connectToEmulators(ports).auth.verifyIdToken(idToken);
  const call = (name, data = {}) =>
    callFunction(name, data, { Authorization: `Bearer ${idToken}` });
  return { uid, call };
}
