import { BACKUP_COLLECTIONS } from '@daysheaf/formats/files';
import {
  createStore,
  restoreSession,
  selectHasCompletedFirstPull,
  selectSyncStatus,
  signInWithProvider,
  startBackgroundWork,
  stopBackgroundWork,
} from '@daysheaf/store';
import { exportAccount, getImportSession } from '@daysheaf/store/transfer';
import fc from 'fast-check';
import { createFakeIdentityProvider } from '../../../dev/fakes/createFakeIdentityProvider.js';
import { DEFAULT_FAKE_STATES } from '../../../dev/fakes/createFakeStates.js';
import { createMemoryServices } from '../../../dev/fakes/memoryServices.js';
import {
  createPickedFile,
  writeImageDocuments,
} from '../../store/src/transfer/testSupport/backups.js';
import {
  accountArbitrary,
  createImageDocuments,
} from '../../store/src/transfer/testSupport/randomAccounts.js';
import {
  admin,
  createEmail,
  openClient,
  registerClientCleanup,
} from './testSupport/emulatorClients.js';
import { waitUntil } from './testSupport/waitUntil.js';

const stores = [];

async function signIn(services) {
  const store = createStore(services);
  stores.push(store);
  await store.dispatch(restoreSession());
  store.dispatch(startBackgroundWork());
  await store.dispatch(signInWithProvider('google'));
  await waitUntil(() => expect(selectHasCompletedFirstPull(store.getState())).toBe(true));
  return store;
}

async function exportEntries(entries, imageDocuments) {
  const services = createMemoryServices({ identityEmail: 'source@example.test' });
  const account = services.backend.getAccount('source@example.test');
  account.writeRecords(entries);
  writeImageDocuments(account, imageDocuments);
  const chunks = [];
  services.fileSystem.createFileWriter = () => ({
    write: (chunk) => chunks.push(chunk),
    save() {},
    discard() {},
  });
  await (await signIn(services)).dispatch(exportAccount({ timeZone: 'UTC' }));
  return new Uint8Array(Buffer.concat(chunks));
}

async function signInToEmulator() {
  const states = { ...DEFAULT_FAKE_STATES, identityEmail: createEmail() };
  const identityProvider = createFakeIdentityProvider({ fakeStates: { read: async () => states } });
  const { auth, functionsClient, recordBackend } = await openClient({ identityProvider });
  const store = await signIn(createMemoryServices({ auth, functionsClient, recordBackend }));
  return { ...store, uid: (await admin.auth.getUserByEmail(states.identityEmail)).uid };
}

registerClientCleanup();
afterEach(() => stores.splice(0).forEach(({ dispatch }) => dispatch(stopBackgroundWork())));

test.each([1, 2])(
  'the rules accept the restore of random account %d, and its Undo',
  async (seed) => {
    const [entries] = fc.sample(accountArbitrary, { seed, numRuns: 1, unbiased: true });
    const imageDocuments = await createImageDocuments(entries);
    const file = createPickedFile(await exportEntries(entries, imageDocuments));
    const { dispatch, getState, uid } = await signInToEmulator();
    const expectSynced = () =>
      waitUntil(() =>
        expect(selectSyncStatus(getState())).toMatchObject({ state: 'synced', errorReason: null }),
      );
    const readCollection = async (name) =>
      (await admin.firestore.collection(`users/${uid}/${name}`).get()).docs.map((document) =>
        document.data(),
      );

    const session = dispatch(getImportSession());
    await session.start([file]);
    await session.confirm();
    await expectSynced();

    for (const { name } of BACKUP_COLLECTIONS.filter(({ name }) => name !== 'profiles')) {
      const expectedRecords = entries
        .filter(({ collection }) => collection === name)
        .map(({ id, fields }) => ({ ...fields, id, userId: uid, revision: expect.any(Number) }));
      const records = await readCollection(name);
      expect(records).toEqual(expect.arrayContaining(expectedRecords));
      expect(records).toHaveLength(expectedRecords.length);
    }
    expect((await readCollection('noteImages')).map(({ content }) => content).sort()).toEqual(
      imageDocuments.map(({ content }) => content).sort(),
    );

    await session.undo(session.getSnapshot().summary.entry);
    await expectSynced();
    expect((await readCollection('tasks')).filter(({ deleted }) => !deleted)).toEqual([]);
  },
);
