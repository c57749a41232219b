import { accountCollection, pickFields, ServiceError } from '@daysheaf/core';
import { getRecordReference } from '../database/references.js';

/** Returns the reference of a connected account's record. */
export function getAccountReference(firestore, { uid, accountId }) {
  return getRecordReference(firestore, uid, accountCollection.name, accountId);
}

/** Returns the content fields of an account. Throws `notFound` unless it is connected. */
export function getAccountFields(snapshot) {
  if (!snapshot.exists || snapshot.get('deleted')) {
    throw new ServiceError('notFound', 'accountId names no connected account.');
  }
  return pickFields(snapshot.data(), Object.keys(accountCollection.fields));
}
