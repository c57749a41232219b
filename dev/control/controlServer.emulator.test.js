import { DAY_MS } from '@daysheaf/config';
import { taskCollection } from '@daysheaf/core';
import * as v from 'valibot';
import {
  callControl,
  callFunction,
  createEmail,
  firestore,
  getOutcome,
  ports,
  readHead,
  readRecord,
} from '../../functions/src/testSupport/backendClient.js';
import { getOrigin } from '../ports.js';

const createTasks = (count, title = 'Task') =>
  Array.from({ length: count }, (item, index) => ({
    collection: 'tasks',
    id: `task-${index}`,
    fields: { title },
  }));
const plan = { plan: 'monthly', status: 'active', expiresAt: Date.now() + DAY_MS };

test('seeds valid records in several batches, with a profile and a plan', async () => {
  const { uid } = await callControl('POST', '/accounts', {
    email: createEmail(),
    records: createTasks(501),
    profile: { focus: 'work' },
    plan,
  });
  expect((await firestore.collection(`users/${uid}/tasks`).count().get()).data().count).toBe(501);
  const task = v.parse(taskCollection.recordSchema, await readRecord(uid, 'tasks/task-0'));
  expect((await readHead(uid)).collectionRevisions.tasks).toBe(task.revision);
  expect((await readRecord(uid, 'profiles/current')).focus).toBe('work');
  expect(await readRecord(uid, 'entitlements/current')).toMatchObject(plan);
});

test('refuses to seed an invalid record', async () => {
  const account = { email: createEmail(), records: createTasks(1, '') };
  expect(await getOutcome(callControl('POST', '/accounts', account))).toBe('invalidArgument');
});

test('a billing mode changes the entitlement only with notifyBackend', async () => {
  const email = createEmail();
  const { uid } = await callControl('POST', '/accounts', { email, plan });
  const changeBilling = async (body) => {
    await callControl('PUT', `/billing/${email}`, body);
    return (await readRecord(uid, 'entitlements/current')).status;
  };
  expect(await changeBilling({ mode: 'expired' })).toBe('active');
  expect(await changeBilling({ mode: 'expired', notifyBackend: true })).toBe('expired');
  expect(await changeBilling({ mode: 'grace', notifyBackend: true })).toBe('grace');
});

test('clears the send limit of one address or of all', async () => {
  const emails = [createEmail(), createEmail()];
  const requestCode = (email) => getOutcome(callFunction('requestSignInCode', { email }));
  for (const email of emails) await requestCode(email);
  await callControl('DELETE', `/sign-in-limits?email=${emails[0]}`);
  expect(await requestCode(emails[0])).toBe('accepted');
  expect(await requestCode(emails[1])).toBe('rateLimited');
  await callControl('DELETE', '/sign-in-limits');
  expect(await requestCode(emails[1])).toBe('accepted');
});

test.each([
  [`http://localhost:${ports.web}`, 200],
  ['https://example.test', 403],
  ['http://localhost.example.test', 403],
])('answers a page at %s with status %i', async (origin, expectedStatus) => {
  const response = await fetch(`${getOrigin(ports.control)}/mail`, { headers: { origin } });
  expect(response.status).toBe(expectedStatus);
});
