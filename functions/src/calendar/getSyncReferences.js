import { getEventChunkPath, getEventIndexPath, providerCalendarCollection } from '@daysheaf/core';
import { getAccountReference } from '../accounts/accountRecords.js';
import { getRecordReference, SERVER_COLLECTIONS } from '../database/references.js';

/**
 * Returns the references of a connected account's calendar documents.
 * @param {import('firebase-admin/firestore').Firestore} firestore
 * @param {{uid: string, accountId: string}} accountKey
 */
export function getSyncReferences(firestore, { uid, accountId }) {
  const getServerReference = (collectionName, id) =>
    firestore.collection(collectionName).doc(`${uid}_${id}`);
  return {
    account: getAccountReference(firestore, { uid, accountId }),
    index: firestore.doc(getEventIndexPath(uid, accountId)),
    state: getServerReference(SERVER_COLLECTIONS.calendarSyncStates, accountId),
    getCalendar: (calendarId) =>
      getRecordReference(firestore, uid, providerCalendarCollection.name, calendarId),
    getChunk: (chunkId) => firestore.doc(getEventChunkPath(uid, chunkId)),
    getCommand: (commandId) => getServerReference(SERVER_COLLECTIONS.commandResults, commandId),
    unfinishedCommands: firestore
      .collection(SERVER_COLLECTIONS.commandResults)
      .where('uid', '==', uid)
      .where('accountId', '==', accountId),
  };
}
