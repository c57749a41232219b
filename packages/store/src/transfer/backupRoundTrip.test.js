import { COLLECTIONS, compareIds } from '@daysheaf/core';
import fc from 'fast-check';
import { stopBackgroundWork } from '../../index.js';
import { createServer, signInDevice, useFakeTime } from '../testSupport/testDevices.js';
import {
  exportDevice,
  listImageVariants,
  restoreDevice,
  signInOtherUser,
  writeImageDocuments,
} from './testSupport/backups.js';
import {
  accountArbitrary,
  createImageDocuments,
  FIELD_GENERATORS,
} from './testSupport/randomAccounts.js';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 25);

const OWNER_COLLECTION_NAMES = Object.keys(COLLECTIONS).filter(
  (name) => COLLECTIONS[name].writer === 'owner',
);

const listRecords = (account, name) =>
  account
    .listRecords(name)
    .map(({ userId: _userId, revision: _revision, ...record }) => record)
    .sort(compareIds);

useFakeTime();

test('every collection that the owner writes has a generator', () => {
  expect(Object.keys(FIELD_GENERATORS).sort()).toEqual([...OWNER_COLLECTION_NAMES].sort());
});

async function expectRoundTrip(entries) {
  const { backend, account } = createServer();
  account.writeRecords(entries);
  writeImageDocuments(account, await createImageDocuments(entries));
  const device = await signInDevice({ backend });
  const { bytes } = await exportDevice(device);

  const target = await signInOtherUser(backend);
  const plan = await restoreDevice(target.device, bytes);

  expect(plan.skipped).toEqual([]);
  for (const name of OWNER_COLLECTION_NAMES.filter((name) => !/^(phones|profiles)$/.test(name))) {
    expect(listRecords(account, name)).not.toEqual([]);
    expect(listRecords(target.account, name)).toEqual(listRecords(account, name));
  }
  // Signing up has created the profile, which keeps its times and its app lock.
  const [profile] = account.listRecords('profiles');
  for (const fieldName of Object.keys(COLLECTIONS.profiles.fields)) {
    const expectedValue = fieldName === 'lockEnabled' ? false : profile[fieldName];
    expect(target.account.listRecords('profiles')[0][fieldName]).toEqual(expectedValue);
  }
  expect(plan.records.filter(({ collection }) => collection === 'phones')).toEqual([]);
  expect(listImageVariants(target.account)).toEqual(listImageVariants(account));

  expect(await restoreDevice(target.device, bytes)).toMatchObject({ records: [], images: [] });
  expect(await restoreDevice(device, bytes)).toMatchObject({ records: [], images: [] });
  for (const { dispatch } of [device, target.device]) dispatch(stopBackgroundWork());
}

test('a random account is equal after a restore into another user’s empty one', async () => {
  await fc.assert(fc.asyncProperty(accountArbitrary, expectRoundTrip), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
}, 120_000);
