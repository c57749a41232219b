import { getCollectionPath, getHeadPath } from '@daysheaf/core';

/** Top-level collections, which no client can read or write. */
export const SERVER_COLLECTIONS = Object.freeze({
  accountAuthorizations: 'accountAuthorizations',
  accountCredentials: 'accountCredentials',
  accountDeletions: 'accountDeletions',
  accountGrants: 'accountGrants',
  calendarSyncStates: 'calendarSyncStates',
  commandResults: 'commandResults',
  deletedAccounts: 'deletedAccounts',
  holidays: 'holidays',
  latestVersions: 'latestVersions',
  mailSends: 'mailSends',
  providerAuthorizations: 'providerAuthorizations',
  providerResults: 'providerResults',
  purchaseOwners: 'purchaseOwners',
  purgeStates: 'purgeStates',
  signInCodes: 'signInCodes',
  signInLimits: 'signInLimits',
  subscriptions: 'subscriptions',
});

/** Server collections whose documents a TTL policy removes after their `deleteAt`. */
export const EXPIRING_COLLECTIONS = Object.freeze([
  SERVER_COLLECTIONS.accountAuthorizations,
  SERVER_COLLECTIONS.accountGrants,
  SERVER_COLLECTIONS.holidays,
  SERVER_COLLECTIONS.commandResults,
  SERVER_COLLECTIONS.mailSends,
  SERVER_COLLECTIONS.providerAuthorizations,
  SERVER_COLLECTIONS.providerResults,
  SERVER_COLLECTIONS.signInCodes,
  SERVER_COLLECTIONS.signInLimits,
]);

/** Returns the reference of a synced record. */
export function getRecordReference(firestore, uid, collectionName, id) {
  return firestore.collection(getCollectionPath(uid, collectionName)).doc(id);
}

/** Returns the reference of a user's sync head. */
export function getHeadReference(firestore, uid) {
  return firestore.doc(getHeadPath(uid));
}

/** Returns the reference of the document whose existence marks an account as deleted. */
export function getDeletionMarkerReference(firestore, uid) {
  return firestore.collection(SERVER_COLLECTIONS.deletedAccounts).doc(uid);
}

/** Returns the reference of `{requestedAt, revocations}`, which exists until a deletion is done. */
export function getDeletionJobReference(firestore, uid) {
  return firestore.collection(SERVER_COLLECTIONS.accountDeletions).doc(uid);
}

/** Returns the reference of `{cursors, nextPurgeAt}`, the progress of a user's Trash purges. */
export function getPurgeStateReference(firestore, uid) {
  return firestore.collection(SERVER_COLLECTIONS.purgeStates).doc(uid);
}
