import { COLLECTIONS } from '@daysheaf/core';
import { getVariantPath } from '@daysheaf/core/noteImages';
import jwt from 'jsonwebtoken';
import { callProvider } from '../../../../../dev/control/requestControl.js';
import { seedAccount } from '../../../../../dev/control/seedAccount.js';
import { createActivePlan } from '../../../../../dev/stack/createActivePlan.js';
import {
  answerConsent,
  createStandInAccount,
  startConnection,
} from '../../../accounts/testSupport/accountClient.js';
import {
  connectTestAccount,
  createMonthEvent,
  dependencies,
} from '../../../calendar/testSupport/connectTestAccount.js';
import { connectTestMailbox } from '../../../mail/testSupport/connectTestMailbox.js';
import { buildUpdateCommand } from '../../../providers/testSupport/commands.js';
import {
  auth,
  callControl,
  callFunction,
  createUser,
  firestore,
  ports,
} from '../../../testSupport/backendClient.js';
import { purgeExpiredRecords } from '../../../trash/purgeExpiredRecords.js';

const getApplePath = ({ email }) => `/apple/users/${encodeURIComponent(email)}`;

export const isAppleAuthorized = async (user) =>
  (await callControl('GET', getApplePath(user))).isAuthorized;
export const setAppleOutage = (user, failingPath) =>
  callControl('PUT', getApplePath(user), { failingPath });

/** Links Apple sign-in to a user, and resolves to a grant of the stand-in. */
export async function linkApple(user, type = 'appCode') {
  const providerToLink = { providerId: 'apple.com', uid: `apple:${user.email}` };
  await auth.updateUser(user.uid, { providerToLink });
  return callControl('POST', `${getApplePath(user)}/grants`, { type });
}

async function abandonAppleSignIn({ email }) {
  const request = { provider: 'apple', codeChallenge: 'a'.repeat(64) };
  const { searchParams } = new URL(
    (await callFunction('startProviderSignIn', request)).authorizationUrl,
  );
  const idToken = jwt.sign({ sub: `apple:${email}`, email }, 'key');
  await fetch(searchParams.get('redirect_uri'), {
    method: 'POST',
    body: new URLSearchParams({ state: searchParams.get('state'), id_token: idToken }),
    redirect: 'manual',
  });
}

/** Resolves to a function that tells whether Google still honours the grant of `email`. */
async function watchGoogleGrant(email) {
  const { refreshToken } = await callProvider(ports, 'google', 'issueTokens', { email });
  const { tokenEndpoint, clientId, clientSecret } = dependencies.getConnectionSettings().google;
  const body = new URLSearchParams({
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
    client_id: clientId,
    client_secret: clientSecret,
  });
  return async () => (await fetch(tokenEndpoint, { method: 'POST', body })).ok;
}

/** Creates a user who has a document in every collection that can hold a user's data. */
export async function createFullUser() {
  const user = await createUser();
  const { uid, email } = user;
  const records = [{ collection: 'tasks', id: 'task', fields: { title: 'Private' }, deletedAt: 1 }];
  await seedAccount({ ports, email, records, plan: createActivePlan() });
  await purgeExpiredRecords(dependencies, uid);

  const calendar = await connectTestAccount('google', [createMonthEvent('Review')], { user });
  const { account, calendars, events } = await calendar.sync();
  await user.call('runCalendarCommand', {
    accountId: account.id,
    calendarId: calendars.Work.id,
    ...buildUpdateCommand(events[0], { title: 'Audit' }),
  });
  await connectTestAccount('microsoft', [], { user });
  await (await connectTestMailbox('imap', [], { user })).send();

  await startConnection(user);
  const unclaimed = await createStandInAccount('google');
  await answerConsent(await startConnection(user), { email: unclaimed.email });
  await callFunction('requestSignInCode', { email });
  const appleGrant = await linkApple(user);
  await abandonAppleSignIn(user);

  const variant = { imageId: 'image', keyId: null, noteId: 'note', content: '/9j/AAAA' };
  const batch = firestore.batch().set(firestore.doc(getVariantPath(uid, variant)), variant);
  const collections = Object.values(COLLECTIONS).filter(({ name }) => name !== 'accounts');
  for (const { name, defaults } of collections) {
    batch.set(firestore.doc(`users/${uid}/${name}/record`), { ...defaults, userId: uid });
  }
  await batch.set(firestore.doc(`users/${uid}/later/missing/children/child`), { uid }).commit();

  const grantChecks = await Promise.all([account.address, unclaimed.email].map(watchGoogleGrant));
  return {
    ...user,
    appleGrant,
    /** Resolves to whether Apple, the connected Google account and the unclaimed one still grant access. */
    readGrants: () =>
      Promise.all([isAppleAuthorized(user), ...grantChecks.map((check) => check())]),
  };
}
