import { auth, firestore, ports } from '../../functions/src/testSupport/backendClient.js';
import { TEST_LOGIN_EMAIL } from '../sampleData/index.js';
import { seedTestLogin } from './seedTestLogin.js';

test('connects Google, Outlook and IMAP, and syncs the calendars, at the first start only', async () => {
  await seedTestLogin(ports);
  const { uid } = await auth.getUserByEmail(TEST_LOGIN_EMAIL);
  const query = firestore.collection(`users/${uid}/accounts`).orderBy('provider');
  const readAccounts = async () => (await query.get()).docs.map((snapshot) => snapshot.data());
  const accounts = await readAccounts();
  expect(accounts).toMatchObject([
    { provider: 'google', kind: 'both', status: 'ok', lastSyncAt: expect.any(Number) },
    { provider: 'imap', kind: 'mail', status: 'ok' },
    { provider: 'microsoft', kind: 'both', status: 'ok', lastSyncAt: expect.any(Number) },
  ]);

  await seedTestLogin(ports);
  expect(await readAccounts()).toEqual(accounts);
});
