import { getCollectionPath, getLocalDate, getMonthStart, shiftDate } from '@daysheaf/core';
import { callProvider } from '../../../../dev/control/requestControl.js';
import { createDevelopmentDependencies } from '../../../../dev/functions/createDevelopmentDependencies.js';
import { createActivePlan } from '../../../../dev/stack/createActivePlan.js';
import { connectAccount } from '../../accounts/connectAccount.js';
import { connectPasswordAccount, subscribeToCalendar } from '../../accounts/serverAccounts.js';
import { grantPlan } from '../../billing/grants.js';
import { createSeedEvent } from '../../providers/testSupport/seedEvents.js';
import { createEmail, createUser, firestore, ports } from '../../testSupport/backendClient.js';
import { getSyncReferences } from '../getSyncReferences.js';

export const dependencies = createDevelopmentDependencies();

/** Returns the `YYYY-MM` month that is `monthOffset` months from now. */
export const getMonth = (monthOffset) =>
  shiftDate(getMonthStart(getLocalDate(Date.now(), 'UTC')), { months: monthOffset }).slice(0, 7);

/** Returns a driver's event on the 10th of the month that is `monthOffset` months from now. */
export const createMonthEvent = (title, monthOffset = 0, fields = {}) =>
  createSeedEvent(title, `${getMonth(monthOffset)}-10`, fields);

export async function createEntitledUser() {
  const user = await createUser();
  await grantPlan(dependencies, user.uid, createActivePlan());
  return user;
}

async function connectSource(uid, provider, { email, callDriver, serverUrl, password, feedUrls }) {
  if (provider === 'subscription') {
    return subscribeToCalendar.handle(dependencies, { uid, data: { url: feedUrls.Work } });
  }
  if (provider === 'caldav') {
    const data = { provider, serverUrl, username: email, password };
    return connectPasswordAccount.handle(dependencies, { uid, data });
  }
  const credentials = await callDriver('issueTokens');
  return connectAccount(dependencies, {
    uid,
    provider,
    subject: email,
    address: email,
    credentials,
  });
}

/** Reads an account's data as a device would, and checks that the documents agree. */
async function readCache({ uid, accountId }) {
  const references = getSyncReferences(firestore, { uid, accountId });
  const listDocuments = async (collectionName) =>
    (
      await firestore
        .collection(getCollectionPath(uid, collectionName))
        .where('accountId', '==', accountId)
        .get()
    ).docs;
  const [account, index] = (await firestore.getAll(references.account, references.index)).map(
    (snapshot) => snapshot.data(),
  );
  const chunkSnapshots = await listDocuments('eventChunks');
  const indexedSnapshots = chunkSnapshots.filter(({ id }) => index?.chunks[id]);
  expect(indexedSnapshots).toHaveLength(Object.keys(index?.chunks ?? {}).length);
  expect(account.eventIndexHash ?? undefined).toBe(index?.hash);

  const events = indexedSnapshots.flatMap((snapshot) => JSON.parse(snapshot.get('eventsJson')));
  const calendars = (await listDocuments('providerCalendars')).map((snapshot) => snapshot.data());
  return {
    account,
    index,
    events: events.sort((left, right) => left.start.localeCompare(right.start)),
    titles: events.map(({ title }) => title).sort(),
    calendars: Object.fromEntries(calendars.map((calendar) => [calendar.name, calendar])),
    unindexedChunkCount: chunkSnapshots.length - indexedSnapshots.length,
  };
}

/** Connects a new stand-in account, whose first calendar is "Work". It is not synced yet. */
export async function connectTestAccount(provider, events, { otherCalendars = [], user } = {}) {
  user ??= await createEntitledUser();
  const email = createEmail();
  const standInName = provider === 'subscription' ? 'caldav' : provider;
  const callDriver = (methodName, options) =>
    callProvider(ports, standInName, methodName, { email, calendarName: 'Work', ...options });
  const source = await callDriver('createAccount', {
    calendars: [{ name: 'Work', events }, ...otherCalendars],
  });
  const { accountId } = await connectSource(user.uid, provider, { ...source, email, callDriver });
  const key = { uid: user.uid, accountId };
  return {
    user,
    key,
    callDriver,
    readCache: () => readCache(key),
    renameEvent: (title, newTitle) =>
      callDriver('changeEvent', { title, changes: { title: newTitle } }),
    /** Syncs through the callable, and returns the cache. */
    async sync(options) {
      await user.call('syncCalendarAccount', { accountId, ...options });
      return readCache(key);
    },
  };
}
