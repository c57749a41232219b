import { ACCOUNT_RETURN_URL } from '@daysheaf/config';
import { callProvider } from '../../../../dev/control/requestControl.js';
import { submitConsent } from '../../../../dev/providers/oauth/submitConsent.js';
import { dependencies } from '../../calendar/testSupport/connectTestAccount.js';
import { createCalendarAdapter } from '../../providers/createCalendarAdapter.js';
import { openMailAdapter } from '../../providers/openMailAdapter.js';
import {
  createEmail,
  firestore,
  getOutcome,
  ports,
  readRecord,
} from '../../testSupport/backendClient.js';
import { getCredentialReference } from '../credentialStore.js';
import { openConnection, openMailConnection } from '../openConnection.js';

export const readAccount = ({ uid, accountId }) => readRecord(uid, `accounts/${accountId}`);
export const readCredentialDocument = async (accountKey) =>
  (await getCredentialReference(firestore, accountKey).get()).data();
export const countAccounts = async ({ uid }) =>
  (await firestore.collection(`users/${uid}/accounts`).get()).size;

/** Resolves to 'accepted' if the provider takes the stored credentials, or else to the reason. */
export async function checkCredentials(accountKey) {
  const account = await readAccount(accountKey);
  const opening = openConnection(dependencies, { uid: accountKey.uid, account });
  return getOutcome(
    opening.then((connection) => createCalendarAdapter(connection).listCalendars()),
  );
}

/** As `checkCredentials`, for the account's mail. */
export async function checkMailCredentials(accountKey) {
  const account = await readAccount(accountKey);
  const connection = await openMailConnection(dependencies, { uid: accountKey.uid, account });
  const adapter = await openMailAdapter(connection);
  return getOutcome(adapter.verify().finally(() => adapter.close()));
}

/** Asserts that neither the account's record nor its credential document has `secret` in plain. */
export async function expectNotStored(accountKey, secret) {
  const { ciphertext, ...metadata } = await readCredentialDocument(accountKey);
  expect(JSON.stringify([await readAccount(accountKey), metadata])).not.toContain(secret);
  expect(Buffer.from(ciphertext, 'base64').includes(secret)).toBe(false);
}

/** Creates an account with the calendar "Work" at a stand-in. */
export async function createStandInAccount(provider, options) {
  const account = { email: createEmail(), calendars: [{ name: 'Work' }], ...options };
  return { ...account, ...(await callProvider(ports, provider, 'createAccount', account)) };
}

/** Resolves to the consent page's URL. */
export async function startConnection(user, request) {
  const data = { provider: 'google', returnUrl: ACCOUNT_RETURN_URL, ...request };
  return (await user.call('startAccountConnection', data)).authorizationUrl;
}

/** Requests the callback, and resolves to the URL in the app to which it redirects. */
export async function requestCallback(callbackUrl) {
  const { headers } = await fetch(callbackUrl, { redirect: 'manual' });
  return new URL(headers.get('Location'));
}

/** Submits a consent page, and resolves to the parameters with which the browser returns. */
export async function answerConsent(authorizationUrl, form) {
  const { searchParams } = await requestCallback(await submitConsent(authorizationUrl, form));
  return Object.fromEntries(searchParams);
}

/** Runs the whole OAuth flow, and resolves to `{uid, accountId}`. */
export async function connectWithOAuth(user, request, form) {
  const { connection } = await answerConsent(await startConnection(user, request), form);
  return { uid: user.uid, ...(await user.call('finishAccountConnection', { code: connection })) };
}
