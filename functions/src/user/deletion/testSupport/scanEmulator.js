import { getOrigin, PROJECT_ID } from '../../../../../dev/ports.js';
import { waitUntil } from '../../../../../packages/services/src/testSupport/waitUntil.js';
import { getDeletionJobReference } from '../../../database/references.js';
import { auth, firestore, getFunctionUrl, ports } from '../../../testSupport/backendClient.js';

const DOCUMENTS_PATH = `projects/${PROJECT_ID}/databases/(default)/documents`;
const headers = { Authorization: 'Bearer owner', 'Content-Type': 'application/json' };

/** Empties Firestore and Auth, so that a scan is short and no earlier test's task changes it. */
export async function clearEmulator() {
  const urls = [
    `${getOrigin(ports.firestore)}/emulator/v1/${DOCUMENTS_PATH}`,
    `${getOrigin(ports.auth)}/emulator/v1/projects/${PROJECT_ID}/accounts`,
  ];
  for (const url of urls) expect((await fetch(url, { method: 'DELETE', headers })).ok).toBe(true);
}

/**
 * Resolves to the fields of every document by path, at any depth and also below a missing parent,
 * and to every Auth user under `auth/{uid}`.
 */
export async function scanEmulator() {
  const response = await fetch(`${getOrigin(ports.firestore)}/v1/${DOCUMENTS_PATH}:runQuery`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  const documents = (await response.json()).flatMap(({ document }) => document ?? []);
  const { users } = await auth.listUsers();
  return Object.fromEntries([
    ...documents.map(({ name, fields = {} }) => [name.slice(DOCUMENTS_PATH.length + 1), fields]),
    ...users.map(({ uid, email }) => [`auth/${uid}`, { email }]),
  ]);
}

/** Runs the scheduled sweep in the functions emulator. */
export async function runSweep() {
  const response = await fetch(getFunctionUrl('scheduleAccountDeletions-0'), { method: 'POST' });
  expect(response.ok).toBe(true);
}

export const readJob = async (uid) => (await getDeletionJobReference(firestore, uid).get()).data();

/** Waits for the deletion's end, and asserts that the emulator is `baseline` plus an empty marker. */
export async function expectOnlyMarker(baseline, uid) {
  await waitUntil(async () => expect(await readJob(uid)).toBeUndefined());
  expect(await scanEmulator()).toEqual({ ...baseline, [`deletedAccounts/${uid}`]: {} });
}
