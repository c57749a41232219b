import { ACCOUNT_DELETION } from '@daysheaf/config';
import { COLLECTIONS } from '@daysheaf/core';
import { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import { dependencies } from '../../calendar/testSupport/connectTestAccount.js';
import {
  auth,
  callControl,
  callFunction,
  firestore,
  getOutcome,
  signIn,
} from '../../testSupport/backendClient.js';
import { deleteAccount } from './deletionFunctions.js';
import { finishDeletion } from './runDeletion.js';
import { createFullUser, setAppleOutage } from './testSupport/createFullUser.js';
import {
  clearEmulator,
  expectOnlyMarker,
  readJob,
  runSweep,
  scanEmulator,
} from './testSupport/scanEmulator.js';
import { USER_FILTERS } from './userDocuments.js';

const failOperation = () => Promise.reject(new Error('interrupted'));
// Without a task queue, only the sweep can resume a deletion.
const isolatedDependencies = { ...dependencies, taskQueue: { enqueue: failOperation } };

let otherUser, baseline, user;

const requestDeletion = () =>
  deleteAccount.handle(isolatedDependencies, {
    uid: user.uid,
    data: { appleGrant: user.appleGrant },
  });

beforeEach(async () => {
  await clearEmulator();
  otherUser = await createFullUser();
  baseline = await scanEmulator();
  user = await createFullUser();
});

afterEach(() => jest.restoreAllMocks());

test('only an empty marker remains, every grant is revoked, and another user keeps all', async () => {
  const paths = Object.keys(await scanEmulator()).filter((path) => !(path in baseline));
  const collectionNames = new Set(paths.map((path) => path.split('/').at(-2)));
  expect([...collectionNames].sort()).toEqual(
    [
      ...Object.keys(COLLECTIONS),
      ...Object.keys(USER_FILTERS).filter((name) => USER_FILTERS[name]),
      ...['metadata', 'noteImages', 'eventIndexes', 'eventChunks', 'children'],
      ...['auth', 'signInCodes', 'signInLimits', 'providerResults'],
    ].sort(),
  );
  expect(await user.readGrants()).toEqual([true, true, true]);
  const writer = firestore.bulkWriter();
  for (let index = 0; index < 1_001; index += 1) {
    writer.set(firestore.doc(`mailSends/${user.uid}_${index}`), { uid: user.uid });
    writer.set(firestore.doc(`users/${user.uid}/tasks/${index}`), { userId: user.uid });
  }
  await writer.close();
  const readStatus = ({ uid }) => callFunction('getAccountStatus', { uid });
  expect(await readStatus(user)).toEqual({ isDeleted: false });

  await user.call('deleteAccount', { appleGrant: user.appleGrant });
  await expectOnlyMarker(baseline, user.uid);
  expect(await user.readGrants()).toEqual([false, false, false]);
  expect(await otherUser.readGrants()).toEqual([true, true, true]);
  expect(await readStatus(user)).toEqual({ isDeleted: true });
  expect(await readStatus(otherUser)).toEqual({ isDeleted: false });
});

const INTERRUPTIONS = {
  'withdrawing the credentials': () => {
    const runTransaction = firestore.runTransaction.bind(firestore);
    jest
      .spyOn(firestore, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockImplementation(failOperation);
  },
  "redeeming Apple's code": () => setAppleOutage(user, 'token'),
  "revoking Apple's token": () => setAppleOutage(user, 'revoke'),
  'recording the revocations': () =>
    jest
      .spyOn(DocumentReference.prototype, 'update')
      .mockImplementation(async function update(path, value) {
        if (typeof value !== 'string') await failOperation();
        await firestore.batch().update(this, path, value).commit();
      }),
  'deleting the sign-in': () => jest.spyOn(auth, 'deleteUser').mockImplementation(failOperation),
  'deleting the records': () => {
    const recursiveDelete = firestore.recursiveDelete.bind(firestore);
    jest.spyOn(firestore, 'recursiveDelete').mockImplementation(async (reference) => {
      await recursiveDelete(reference.collection('accounts'));
      await recursiveDelete(reference.collection('metadata'));
      await failOperation();
    });
  },
  'deleting the server documents': () => {
    const { delete: addDeletion } = WriteBatch.prototype;
    jest.spyOn(WriteBatch.prototype, 'delete').mockImplementation(function remove(...parameters) {
      if (parameters[0].parent.id === 'mailSends') throw new Error('interrupted');
      return addDeletion.apply(this, parameters);
    });
  },
  'deleting the job': () => {
    const { delete: deleteDocument } = DocumentReference.prototype;
    jest.spyOn(DocumentReference.prototype, 'delete').mockImplementation(function remove() {
      return this.parent.id === 'accountDeletions' ? failOperation() : deleteDocument.call(this);
    });
  },
};

test.each(Object.keys(INTERRUPTIONS))('the sweep resumes after a failure in %s', async (step) => {
  await INTERRUPTIONS[step]();
  expect(await requestDeletion()).toEqual({});
  expect(await getOutcome(finishDeletion(dependencies, user.uid))).not.toBe('accepted');
  expect(await readJob(user.uid)).toBeDefined();

  jest.restoreAllMocks();
  await setAppleOutage(user, null);
  await runSweep();
  await expectOnlyMarker(baseline, user.uid);
  expect(await user.readGrants()).toEqual([false, false, false]);
});

test('providers that stay down delay only their own tokens, and for a limited time', async () => {
  const settings = dependencies.getConnectionSettings();
  const revocationEndpoint = dependencies.getProviderSettings().google.authorizationEndpoint;
  jest.spyOn(isolatedDependencies, 'getConnectionSettings').mockReturnValue({
    ...settings,
    google: { ...settings.google, revocationEndpoint },
  });
  await setAppleOutage(user, 'revoke');
  await requestDeletion();
  expect(await getOutcome(finishDeletion(isolatedDependencies, user.uid))).toBe(
    'providerUnavailable',
  );
  expect(Object.keys(await scanEmulator()).filter((path) => !(path in baseline))).toEqual([
    `accountDeletions/${user.uid}`,
    `deletedAccounts/${user.uid}`,
  ]);
  expect(Object.keys((await readJob(user.uid)).revocations)).toHaveLength(3);

  const clock = { now: () => Date.now() + ACCOUNT_DELETION.revocationTimeoutMs };
  await finishDeletion({ ...isolatedDependencies, clock }, user.uid);
  await expectOnlyMarker(baseline, user.uid);
});

test('the address at once gets a new, empty account, which can restore the purchase', async () => {
  const { email } = user;
  await requestDeletion();
  await callFunction('requestSignInCode', { email });
  const [{ code }] = await callControl('GET', `/mail?to=${email}`);
  const { customToken } = await callFunction('verifySignInCode', { email, code });
  const newUser = await signIn('signInWithCustomToken', { token: customToken });
  await newUser.call('initializeAccount');
  const { purchaseToken } = await callControl('GET', `/billing/${email}/purchase`);
  const { entitlement } = await newUser.call('verifyPurchase', { purchaseToken });
  expect(entitlement.status).toBe('active');

  await finishDeletion(dependencies, user.uid);
  const entries = Object.entries(await scanEmulator()).filter(([path]) => !(path in baseline));
  expect(entries.map(([path]) => path.replace(/\/[\da-f]{64}$/, '')).sort()).toEqual([
    `auth/${newUser.uid}`,
    `deletedAccounts/${user.uid}`,
    'purchaseOwners',
    'signInLimits',
    `subscriptions/${newUser.uid}`,
    ...['entitlements/current', 'metadata/syncState', 'profiles/current'].map(
      (path) => `users/${newUser.uid}/${path}`,
    ),
  ]);
});
