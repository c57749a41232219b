import { profileCollection } from '@daysheaf/core';
import * as v from 'valibot';
import {
  createUser,
  firestore,
  getOutcome,
  markAccountDeleted,
  readHead,
  readRecord,
} from '../testSupport/backendClient.js';
import { createAccountRecords } from './createAccountRecords.js';

const FIRST_HEAD = { revision: 1, collectionRevisions: { profiles: 1 }, acknowledgedSequences: {} };

let user;
beforeEach(async () => {
  user = await createUser();
});
const readProfile = () => readRecord(user.uid, 'profiles/current');

test('creates the head and a valid profile from partial answers', async () => {
  await user.call('initializeAccount', { profile: { focus: 'work' } });
  expect(v.parse(profileCollection.recordSchema, await readProfile())).toMatchObject({
    ...profileCollection.defaults,
    focus: 'work',
    userId: user.uid,
    revision: 1,
  });
  expect(await readHead(user.uid)).toEqual(FIRST_HEAD);
});

test.each([null, {}, { profile: null }])('uses the defaults for the argument %j', async (data) => {
  await user.call('initializeAccount', data);
  expect(await readProfile()).toMatchObject(profileCollection.defaults);
});

test('a second device does not overwrite the profile', async () => {
  await user.call('initializeAccount', { profile: { wakeTime: '05:30' } });
  await user.call('initializeAccount', { profile: { wakeTime: '09:00' } });
  expect((await readProfile()).wakeTime).toBe('05:30');
  expect(await readHead(user.uid)).toEqual(FIRST_HEAD);
});

test('parallel calls write once', async () => {
  await Promise.all([user.call('initializeAccount'), user.call('initializeAccount')]);
  expect(await readHead(user.uid)).toEqual(FIRST_HEAD);
});

test('an account deleted after the check of the caller is not recreated', async () => {
  await markAccountDeleted(user.uid);
  const write = createAccountRecords({ firestore, clock: Date }, user.uid);
  expect(await getOutcome(write)).toBe('accountDeleted');
  expect(await readHead(user.uid)).toBeUndefined();
});
