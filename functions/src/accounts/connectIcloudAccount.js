import { accountCollection, getCollectionPath, hasCalendar, hasMail } from '@daysheaf/core';
import { findMailPreset } from '@daysheaf/core/accountSetup';
import { deriveDocumentId } from '../calendar/eventChunks.js';
import { getSyncReferences } from '../calendar/getSyncReferences.js';
import { saveAccount } from './connectAccount.js';
import { ignoreReason, verifyCalendars, verifyMail } from './verifyServices.js';

async function listIcloudAccounts({ firestore }, uid) {
  const { docs } = await firestore.collection(getCollectionPath(uid, accountCollection.name)).get();
  return docs.map((snapshot) => snapshot.data()).filter(({ provider }) => provider === 'icloud');
}

/** A calendar's path holds the number of its Apple Account, whichever address signed in. */
async function listOwnerIds({ firestore }, accounts, calendar) {
  if (!calendar || accounts.length === 0) return [];
  const references = accounts.map(({ userId: uid, id: accountId }) =>
    getSyncReferences(firestore, { uid, accountId }).getCalendar(
      deriveDocumentId(accountId, calendar.externalId),
    ),
  );
  const snapshots = await firestore.getAll(...references);
  return accounts.filter((account, index) => snapshots[index].exists).map(({ id }) => id);
}

/** Apple's IMAP user name is the whole address for some accounts and its local part for others. */
function verifyIcloudMail(dependencies, login) {
  return verifyMail(dependencies, login).catch((error) => {
    if (error.reason !== 'needsReauth' || error.details.server !== 'imap') throw error;
    const credentials = { ...login.credentials, imapUsername: login.address.split('@')[0] };
    return verifyMail(dependencies, { ...login, credentials });
  });
}

/** With an address that was only assumed to fit, a refused login means that the service is absent. */
const tolerateRefusal = (verification, isAssumed) =>
  isAssumed ? verification.catch(ignoreReason('needsReauth')) : verification;

/**
 * Connects iCloud's calendars and mail as one account. Calendars sign in with `appleAccount` and
 * mail with `mailAddress`. A missing one is taken from the connected account, or else from the other.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {{uid: string, accountId?: string, password: string, appleAccount?: string,
 *   mailAddress?: string}} request The addresses are in lower case.
 * @returns {Promise<{accountId: string, kind: string}>}
 */
export async function connectIcloudAccount(dependencies, request) {
  const { uid, accountId, password } = request;
  const accounts = await listIcloudAccounts(dependencies, uid);
  const namedAccounts = accounts.filter(({ address, appleAccount }) =>
    [request.appleAccount, request.mailAddress].some(
      (name) => name && [address.toLowerCase(), appleAccount].includes(name),
    ),
  );
  const calendarAccount = namedAccounts.find(hasCalendar);
  const knownAppleAccount =
    request.appleAccount ?? calendarAccount?.appleAccount ?? calendarAccount?.address.toLowerCase();
  const knownMailAddress = request.mailAddress ?? namedAccounts.find(hasMail)?.address;
  const appleAccount = knownAppleAccount ?? knownMailAddress;
  const mailAddress =
    knownMailAddress ?? (findMailPreset(appleAccount)?.provider === 'icloud' ? appleAccount : null);

  const serverUrl = dependencies.getConnectionSettings().icloudUrl;
  const credentials = { serverUrl, username: appleAccount, password };
  const login = { provider: 'icloud', address: appleAccount, credentials };
  const calendars = await tolerateRefusal(verifyCalendars(dependencies, login), !knownAppleAccount);
  const mailLogin =
    mailAddress &&
    (await tolerateRefusal(
      verifyIcloudMail(dependencies, { ...login, address: mailAddress }),
      !knownMailAddress,
    ));

  const ownerIds = await listOwnerIds(dependencies, accounts, calendars?.[0]);
  const accountRequest = {
    ...(mailLogin ?? login),
    uid,
    accountId,
    subject: `${new URL(serverUrl).origin} ${appleAccount}`,
    aliasAccountIds: [...namedAccounts.map(({ id }) => id), ...ownerIds],
    serverFields: { appleAccount },
  };
  return saveAccount(dependencies, accountRequest, { calendars, hasMail: mailLogin !== null });
}
