import { FieldPath } from 'firebase-admin/firestore';
import { readPages } from '../../database/readPages.js';

const PAGE_SIZE = 500;
const MAX_DELETE_ATTEMPT_COUNT = 5;

const filterByField = (fieldPath) => (collection, uid) => collection.where(fieldPath, '==', uid);
const filterById = filterByField(FieldPath.documentId());
// For a collection without indexes. "`" follows "_" in ASCII.
const filterByIdPrefix = (collection, uid) =>
  collection
    .where(FieldPath.documentId(), '>=', `${uid}_`)
    .where(FieldPath.documentId(), '<', `${uid}\``);

/** How to find a user's documents in each server collection. Null: they do not name a uid. */
export const USER_FILTERS = Object.freeze({
  accountAuthorizations: filterByField('payload.uid'),
  accountCredentials: filterByField('uid'),
  accountGrants: filterByField('payload.uid'),
  calendarSyncStates: filterByIdPrefix,
  commandResults: filterByField('uid'),
  mailSends: filterByField('uid'),
  purchaseOwners: filterByField('uid'),
  purgeStates: filterById,
  subscriptions: filterById,
  // The deletion's own state.
  accountDeletions: null,
  deletedAccounts: null,
  // `deleteSignIn` finds these by the user's address or provider ids.
  providerResults: null,
  signInCodes: null,
  signInLimits: null,
  // These hold nothing of a user.
  holidays: null,
  latestVersions: null,
  providerAuthorizations: null,
});

/** Returns the query for the documents of `uid` in a server collection. */
export function createUserQuery(firestore, collectionName, uid) {
  return USER_FILTERS[collectionName](firestore.collection(collectionName), uid);
}

/**
 * Deletes the results of `query`. It rejects if one changes meanwhile, as a purchase does that a
 * new account claims.
 * @param {import('firebase-admin/firestore').Query} query
 */
export async function deleteQueryResults(query) {
  for await (const page of readPages(query.select(), PAGE_SIZE)) {
    const batch = query.firestore.batch();
    for (const { ref, updateTime } of page) batch.delete(ref, { lastUpdateTime: updateTime });
    await batch.commit();
  }
}

/**
 * Deletes everything under `users/{uid}`, and the user's documents in the server collections.
 * @param {{firestore: import('firebase-admin/firestore').Firestore}} dependencies
 * @param {string} uid
 */
export async function deleteUserDocuments({ firestore }, uid) {
  const writer = firestore.bulkWriter();
  // By default only some status codes are retried, but a deletion is safe to repeat after any.
  writer.onWriteError(({ failedAttempts }) => failedAttempts < MAX_DELETE_ATTEMPT_COUNT);
  await firestore.recursiveDelete(firestore.collection('users').doc(uid), writer);
  for (const [collectionName, filter] of Object.entries(USER_FILTERS)) {
    if (filter) await deleteQueryResults(createUserQuery(firestore, collectionName, uid));
  }
}
