import { connectToEmulators } from '../control/connectToEmulators.js';
import { signIn } from '../control/functionsClient.js';
import { callProvider } from '../control/requestControl.js';
import { seedAccount } from '../control/seedAccount.js';
import { getOrigin } from '../ports.js';
import { submitConsent } from '../providers/oauth/submitConsent.js';
import {
  createSampleAccounts,
  createSampleWeek,
  SAMPLE_EMAILS,
  SAMPLE_FEED_EMAIL,
  TEST_LOGIN_EMAIL,
} from '../sampleData/index.js';
import { createActivePlan } from './createActivePlan.js';

async function seedProviderAccounts(ports, clock) {
  try {
    await callProvider(ports, 'caldav', 'getAccount', { email: SAMPLE_FEED_EMAIL });
  } catch (error) {
    if (error.reason !== 'notFound') throw error;
    for (const { provider, ...account } of createSampleAccounts(clock)) {
      await callProvider(ports, provider, 'createAccount', account);
    }
  }
}

async function connectSampleAccount(ports, { call }, provider) {
  const returnUrl = `${getOrigin(ports.web)}/accounts`;
  const { authorizationUrl } = await call('startAccountConnection', { provider, returnUrl });
  // With a developer's own OAuth client, the URL is the real provider's.
  if (new URL(authorizationUrl).origin !== getOrigin(ports[provider])) return;

  const callbackUrl = await submitConsent(authorizationUrl, { email: SAMPLE_EMAILS[provider] });
  const { headers } = await fetch(callbackUrl, { redirect: 'manual' });
  const code = new URL(headers.get('Location')).searchParams.get('connection');
  const { accountId } = await call('finishAccountConnection', { code });
  await call('syncCalendarAccount', { accountId });
}

/**
 * Creates the stand-ins' sample accounts and the test login, unless they exist. A new test login
 * gets its sample week, and is connected to the Google and Microsoft accounts.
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
    records: createSampleWeek(clock),
    plan: createActivePlan(),
  });
  const user = await signIn('signInWithCustomToken', { token: await auth.createCustomToken(uid) });
  for (const provider of ['google', 'microsoft']) await connectSampleAccount(ports, user, provider);
}
