import { LIMITS } from '@daysheaf/config';
import {
  createRecord,
  createStore,
  deleteAccount,
  deleteRecords,
  purchasePlan,
  requestSignInCode,
  restoreSession,
  saveRecords,
  selectAccess,
  selectRecord,
  selectRecords,
  selectSession,
  selectSyncStatus,
  selectWasAccountDeleted,
  signInWithCode,
  signInWithProvider,
  startBackgroundWork,
  stopBackgroundWork,
  syncNow,
  updateRecord,
} from '@daysheaf/store';
import { createNote, lockNote, readNote, saveNote } from '@daysheaf/store/notes';
import { requestControl } from '../../../dev/control/requestControl.js';
import { createFakeBilling } from '../../../dev/fakes/createFakeBilling.js';
import { createFakeIdentityProvider } from '../../../dev/fakes/createFakeIdentityProvider.js';
import { DEFAULT_FAKE_STATES } from '../../../dev/fakes/createFakeStates.js';
import { createMemoryServices } from '../../../dev/fakes/memoryServices.js';
import { createNoteKeyEntry } from '../../../dev/sampleData/createNoteKeyEntry.js';
import {
  admin,
  createEmail,
  openClient,
  ports,
  registerClientCleanup,
} from './testSupport/emulatorClients.js';
import { waitUntil } from './testSupport/waitUntil.js';

let phone;
let laptop;

async function startDevice(identityEmail) {
  const fakeStates = { read: async () => ({ ...DEFAULT_FAKE_STATES, identityEmail }) };
  const client = await openClient({ identityProvider: createFakeIdentityProvider({ fakeStates }) });
  const { auth, functionsClient, recordBackend } = client;
  const billing = createFakeBilling({ fakeStates, ports });
  const { dispatch, getState } = createStore(
    createMemoryServices({ auth, billing, functionsClient, recordBackend }),
  );
  await dispatch(restoreSession());
  dispatch(startBackgroundWork());
  return {
    ...client,
    dispatch,
    select: (selector, ...parameters) => selector(getState(), ...parameters),
    addTask: (title) => dispatch(createRecord({ collection: 'tasks', fields: { title } })),
    updateTask: (id, changes) => dispatch(updateRecord({ collection: 'tasks', id, changes })),
  };
}

const expectTitles = (device, expectedTitles) =>
  waitUntil(() => {
    const titles = device.select(selectRecords, 'tasks').map(({ title }) => title);
    expect(titles.sort()).toEqual([...expectedTitles].sort());
  });

const expectStatus = (device, status) =>
  waitUntil(() => expect(device.select(selectSyncStatus)).toMatchObject(status));

beforeEach(async () => {
  const email = createEmail();
  phone = await startDevice(email);
  laptop = await startDevice(email);
  await phone.dispatch(requestSignInCode(email));
  const [{ code }] = await requestControl(ports, 'GET', `/mail?to=${email}`);
  await phone.dispatch(signInWithCode({ email, code }));
  await laptop.dispatch(signInWithProvider('google'));
  for (const device of [phone, laptop]) await expectStatus(device, { state: 'synced' });
});

afterEach(() => [phone, laptop].forEach((device) => device.dispatch(stopBackgroundWork())));
registerClientCleanup();

test('a new task and its deletion reach the other device', async () => {
  const id = await phone.addTask('Milk');
  await expectTitles(laptop, ['Milk']);
  await laptop.dispatch(deleteRecords([{ collection: 'tasks', id }]));
  await expectTitles(phone, []);
});

test('a trial bought on one device opens the other', async () => {
  await waitUntil(() => expect(laptop.select(selectAccess)).toBe('denied'));
  await phone.dispatch(purchasePlan('yearly'));
  await waitUntil(() => expect(laptop.select(selectAccess)).toBe('granted'));
});

test('an offline edit merges with an edit to another field of the same task', async () => {
  const id = await phone.addTask('Milk');
  await expectTitles(laptop, ['Milk']);

  phone.setReachable(false);
  await phone.updateTask(id, { title: 'Oat milk' });
  await expectStatus(phone, { state: 'offline', pendingCount: 1 });
  await laptop.updateTask(id, { priority: 3 });
  await expectStatus(laptop, { state: 'synced', pendingCount: 0 });

  phone.setReachable(true);
  phone.dispatch(syncNow());
  for (const device of [phone, laptop]) {
    await waitUntil(() =>
      expect(device.select(selectRecord, 'tasks', id)).toMatchObject({
        title: 'Oat milk',
        priority: 3,
      }),
    );
  }
});

test('simultaneous imports of several batches lose no record', async () => {
  const createTitles = (prefix) => Array.from({ length: 250 }, (_, index) => `${prefix}-${index}`);
  const importTasks = (device, titles) =>
    device.dispatch(
      saveRecords(titles.map((title) => ({ collection: 'tasks', id: title, fields: { title } }))),
    );
  await Promise.all([
    importTasks(phone, createTitles('a')),
    importTasks(laptop, createTitles('b')),
  ]);
  for (const device of [phone, laptop]) {
    await expectTitles(device, [...createTitles('a'), ...createTitles('b')]);
    await expectStatus(device, { state: 'synced', pendingCount: 0 });
  }
});

test('offline edits survive a revoked session and sync after the next sign-in', async () => {
  const { uid } = phone.select(selectSession).user;
  const titles = ['One', 'Two', 'Three'];
  laptop.setReachable(false);
  phone.setReachable(false);
  for (const title of titles) await phone.addTask(title);

  await admin.auth.updateUser(uid, { disabled: true });
  phone.expireIdToken();
  phone.setReachable(true);
  phone.dispatch(syncNow());
  await waitUntil(() => expect(phone.select(selectSession).needsSignIn).toBe(true));
  await expectStatus(phone, { pendingCount: titles.length });

  await admin.auth.updateUser(uid, { disabled: false });
  await phone.dispatch(signInWithProvider('apple'));
  await expectStatus(phone, { state: 'synced', pendingCount: 0 });
  laptop.setReachable(true);
  laptop.dispatch(syncNow());
  await expectTitles(laptop, titles);
});

test('a revoked session whose ID token still syncs is asked to sign in when a function refuses it', async () => {
  const { uid } = phone.select(selectSession).user;
  // Revocation has a resolution of one second.
  await new Promise((resolve) => setTimeout(resolve, 1_100));
  await admin.auth.revokeRefreshTokens(uid);
  // Unlike the service, the emulator refuses a revoked refresh token only for a disabled user.
  await admin.auth.updateUser(uid, { disabled: true });

  const deletion = phone.dispatch(deleteAccount({ revokesApple: false }));

  await expect(deletion).rejects.toMatchObject({ reason: 'unauthenticated' });
  expect(await phone.auth.getCurrentUser()).toBeNull();
  await waitUntil(() => expect(phone.select(selectSession).needsSignIn).toBe(true));
});

test('signing in again with a former address creates no account', async () => {
  const { uid, email } = phone.select(selectSession).user;
  await admin.auth.updateUser(uid, { email: createEmail(), emailVerified: true });
  await requestControl(ports, 'DELETE', `/sign-in-limits?email=${email}`);
  await phone.dispatch(requestSignInCode(email));
  const [{ code }] = await requestControl(ports, 'GET', `/mail?to=${email}`);

  const attempt = phone.dispatch(signInWithCode({ email, code }));

  await expect(attempt).rejects.toMatchObject({ reason: 'differentAccount' });
  expect((await admin.auth.getUsers([{ email }])).users).toEqual([]);
});

test('a note of the largest size is locked, edited on two devices and keeps both texts', async () => {
  const key = { id: 'key', secret: new Uint8Array(32).fill(7) };
  const createDocument = (letter) => {
    const padding = letter.repeat(
      LIMITS.noteBodyBytes - JSON.stringify({ type: 'doc', text: '' }).length,
    );
    return { type: 'doc', text: padding };
  };
  await phone.dispatch(createRecord(createNoteKeyEntry(key)));
  const id = await phone.dispatch(createNote({ document: createDocument('a') }));
  await waitUntil(() => expect(laptop.select(selectRecord, 'notes', id)).toBeDefined());

  laptop.setReachable(false);
  const { note: clearNote } = await laptop.dispatch(readNote(id));
  const lockedNote = await phone.dispatch(lockNote(id, key));
  await phone.dispatch(saveNote({ baseNote: lockedNote, document: createDocument('b'), key }));
  await expectStatus(phone, { state: 'synced', pendingCount: 0 });
  await laptop.dispatch(saveNote({ baseNote: clearNote, document: createDocument('c') }));
  laptop.setReachable(true);
  laptop.dispatch(syncNow());

  await waitUntil(() =>
    expect(phone.select(selectRecords, 'notes')).toMatchObject([
      { locked: true },
      { locked: true },
    ]),
  );
  const texts = [];
  for (const note of phone.select(selectRecords, 'notes')) {
    texts.push((await phone.dispatch(readNote(note.id, key))).document.text);
  }
  expect(texts.sort()).toEqual([createDocument('b').text, createDocument('c').text]);
});

test.each([
  ['still valid', false],
  ['expired', true],
])(
  'a device whose ID token is %s learns of a deletion and uploads nothing',
  async (_, isExpired) => {
    const { uid } = phone.select(selectSession).user;
    laptop.setReachable(false);
    await laptop.addTask('Pending');
    await expectStatus(laptop, { state: 'offline', pendingCount: 1 });
    await phone.dispatch(deleteAccount());
    const listCollections = () => admin.firestore.doc(`users/${uid}`).listCollections();
    await waitUntil(async () => expect(await listCollections()).toEqual([]));

    if (isExpired) laptop.expireIdToken();
    laptop.setReachable(true);
    laptop.dispatch(syncNow());
    for (const device of [phone, laptop]) {
      await waitUntil(() => expect(device.secureStorage.clear).toHaveBeenCalled());
      expect(device.select(selectWasAccountDeleted)).toBe(true);
      await expectTitles(device, []);
    }
    expect(await listCollections()).toEqual([]);
  },
);
