import { connectStandInAccount } from '../control/connectStandInAccount.js';
import { connectToEmulators } from '../control/connectToEmulators.js';
import { signIn } from '../control/functionsClient.js';
import { callProvider } from '../control/requestControl.js';
import { seedAccount } from '../control/seedAccount.js';
import { getOrigin } from '../ports.js';
import {
  createSampleAccounts,
  createSampleAlarms,
  createSampleGoals,
  createSampleLists,
  createSampleNotes,
  createSampleReminders,
  createSampleRoutines,
  createSampleShopping,
  createSampleWeek,
  SAMPLE_EMAILS,
  SAMPLE_FEED_EMAIL,
  TEST_LOGIN_EMAIL,
} from '../sampleData/index.js';
import { createSampleMail } from '../sampleData/mail/createSampleMail.js';
import { createActivePlan } from './createActivePlan.js';

async function hasAccount(ports, provider, email) {
  try {
    await callProvider(ports, provider, 'getAccount', { email });
    return true;
  } catch (error) {
    if (error.reason !== 'notFound') throw error;
    return false;
  }
}

async function seedProviderAccounts(ports, clock) {
  if (!(await hasAccount(ports, 'caldav', SAMPLE_FEED_EMAIL))) {
    for (const { provider, ...account } of createSampleAccounts(clock)) {
      await callProvider(ports, provider, 'createAccount', account);
    }
  }
  if (!(await hasAccount(ports, 'imap', SAMPLE_EMAILS.imap))) {
    const mailboxes = createSampleMail(clock, `${getOrigin(ports.control)}/images`);
    for (const { provider, ...mailbox } of mailboxes) {
      const methodName = provider === 'imap' ? 'createAccount' : 'addMessages';
      await callProvider(ports, provider, methodName, mailbox);
    }
  }
}

async function connectSampleAccount(ports, user, provider) {
  const account = await connectStandInAccount(ports, user, {
    provider,
    email: SAMPLE_EMAILS[provider],
  });
  if (account && provider !== 'imap') {
    await user.call('syncCalendarAccount', { accountId: account.accountId });
  }
}

/**
 * Creates the stand-ins' sample accounts and the test login, unless they exist. A new test login
 * gets its sample week, and is connected to the Google, Microsoft and IMAP accounts.
 * @param {Record<string, number>} ports
 */
export async function seedTestLogin(ports) {
  const clock = { nowMs: Date.now(), timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
  await seedProviderAccounts(ports, clock);

  const { auth } = connectToEmulators(ports);
  const { users } = await auth.getUsers([{ email: TEST_LOGIN_EMAIL }]);
  if (users.length > 0) return;

  console.log('Creating the test login…');
  const { uid } = await seedAccount({
    ports,
    email: TEST_LOGIN_EMAIL,
    records: [
      ...createSampleWeek(clock),
      ...createSampleLists(clock),
      ...createSampleAlarms(),
      ...createSampleNotes(clock),
      ...createSampleRoutines(clock),
      ...createSampleGoals(clock),
      ...createSampleReminders(clock),
      ...createSampleShopping(),
    ],
    plan: createActivePlan(),
  });
  const user = await signIn('signInWithCustomToken', { token: await auth.createCustomToken(uid) });
  for (const provider of ['google', 'microsoft', 'imap']) {
    await connectSampleAccount(ports, user, provider);
  }
}
