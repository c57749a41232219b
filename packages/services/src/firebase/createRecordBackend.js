import { advanceHead, getCollectionPath, getHeadPath, ServiceError } from '@daysheaf/core';
import {
  collection as getCollection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit as limitTo,
  orderBy,
  query,
  runTransaction,
  setDoc,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import { runAsUser } from './runAsUser.js';
import { createAdaptiveRunner } from './runRequest.js';

/**
 * @typedef {object} Head
 * @property {number} revision
 * @property {Record<string, number>} collectionRevisions By collection name.
 * @property {Record<string, number>} acknowledgedSequences By device id.
 */

/** @typedef {{revision: number, id: string}} PageCursor */

/**
 * @typedef {object} Push
 * @property {string} uid
 * @property {number} baseRevision The head revision that the records were merged with.
 * @property {string} deviceId
 * @property {number} acknowledgedSequence The last outbox entry that `writes` contain.
 * @property {{collection: string, record: object}[]} writes Each has `revision: baseRevision + 1`.
 */

/**
 * The server's copy of a user's records. A request without a valid session of `uid` rejects with
 * `unauthenticated`. From `push`, `permissionDenied` and `invalidArgument` always concern a record.
 * @typedef {object} RecordBackend
 * @property {(uid: string) => Promise<Head | null>} readHead
 * @property {(options: {uid: string, collection: string, afterRevision: number, pageCursor?: PageCursor | null, limit: number}) => Promise<{records: object[], nextPageCursor: PageCursor | null}>} pullPage
 *   Records with `revision > afterRevision`, ordered by revision and id.
 * @property {(push: Push) => Promise<{status: 'committed', revision: number} | {status: 'stale'}>} push
 *   Writes the records and the head atomically, unless the head is not at `baseRevision`.
 * @property {(request: {uid: string, path: string}) => Promise<object | null>} readCacheDocument
 *   Reads a document that is outside the head's revisions, such as an event index or chunk.
 * @property {(request: {uid: string, path: string}) => Promise<boolean>} hasDocument Tells whether
 *   a note image exists, without downloading it.
 * @property {(request: {uid: string, path: string, data: object}) => Promise<void>} createDocument
 *   Stores a note image. The rules refuse one that exists with `permissionDenied`.
 * @property {(uid: string, onHead: (head: Head) => void) => () => void} subscribeToHead A hint
 *   that can miss changes.
 */

const MIN_HEAD_TIMEOUT_MS = 10_000;
const MIN_TRANSFER_TIMEOUT_MS = 30_000;
const REFUSAL_CODES = ['failed-precondition', 'permission-denied'];
const STALE_RESULT = Object.freeze({ status: 'stale' });

function throwHeadError(cause) {
  if (cause.code !== 'permission-denied') throw cause;
  throw new ServiceError('unauthenticated', 'The session cannot read its own head.', { cause });
}

/**
 * Creates the request methods of the record backend.
 * @param {import('./initializeFirebase.js').Firebase} firebase
 * @returns {Omit<RecordBackend, 'subscribeToHead'>}
 */
export function createRecordBackend({ auth, liteFirestore }) {
  const getHeadReference = (uid) => doc(liteFirestore, getHeadPath(uid));
  const getCollectionReference = (uid, name) =>
    getCollection(liteFirestore, getCollectionPath(uid, name));

  const readDocument = async (path) => (await getDoc(doc(liteFirestore, path))).data() ?? null;
  const readHead = (uid) => readDocument(getHeadPath(uid));

  async function hasDocument(path) {
    const { parent, id } = doc(liteFirestore, path);
    return (await getCount(query(parent, where(documentId(), '==', id)))).data().count > 0;
  }

  async function pullPage({ uid, collection, afterRevision, pageCursor, limit }) {
    const { docs } = await getDocs(
      query(
        getCollectionReference(uid, collection),
        where('revision', '>', afterRevision),
        orderBy('revision'),
        orderBy(documentId()),
        ...(pageCursor ? [startAfter(pageCursor.revision, pageCursor.id)] : []),
        limitTo(limit),
      ),
    );
    const records = docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
    if (records.length < limit) return { records, nextPageCursor: null };
    const { revision, id } = records.at(-1);
    return { records, nextPageCursor: { revision, id } };
  }

  async function writeIfCurrent(transaction, request) {
    const { uid, baseRevision, deviceId, acknowledgedSequence, writes } = request;
    const head = (await transaction.get(getHeadReference(uid))).data();
    if (head?.revision !== baseRevision) return STALE_RESULT;
    for (const { collection, record } of writes) {
      transaction.set(doc(getCollectionReference(uid, collection), record.id), record);
    }
    const collectionNames = writes.map(({ collection }) => collection);
    const nextHead = {
      ...advanceHead(head, collectionNames),
      acknowledgedSequences: { ...head.acknowledgedSequences, [deviceId]: acknowledgedSequence },
    };
    transaction.update(getHeadReference(uid), nextHead);
    return { status: 'committed', revision: nextHead.revision };
  }

  async function push(request) {
    try {
      return await runTransaction(
        liteFirestore,
        (transaction) => writeIfCurrent(transaction, request),
        { maxAttempts: 1 },
      );
    } catch (cause) {
      if (cause.code === 'aborted') return STALE_RESULT;
      if (!REFUSAL_CODES.includes(cause.code)) throw cause;
      // Firestore Lite reports every HTTP 400 as `failed-precondition`, a lost race as well as an
      // oversized record. Only a readable, unchanged head shows that the records are at fault.
      const head = await readHead(request.uid).catch(throwHeadError);
      if (head?.revision !== request.baseRevision) return STALE_RESULT;
      if (cause.code === 'permission-denied') throw cause;
      throw new ServiceError('invalidArgument', 'Firestore refused a record in writes.', { cause });
    }
  }

  const runHeadRequest = createAdaptiveRunner(MIN_HEAD_TIMEOUT_MS);
  const runPull = createAdaptiveRunner(MIN_TRANSFER_TIMEOUT_MS);
  const runPush = createAdaptiveRunner(MIN_TRANSFER_TIMEOUT_MS);
  const runCacheRead = createAdaptiveRunner(MIN_TRANSFER_TIMEOUT_MS);
  const runUpload = createAdaptiveRunner(MIN_TRANSFER_TIMEOUT_MS);
  return {
    readHead: (uid) => runHeadRequest(() => runAsUser(auth, uid, () => readHead(uid))),
    pullPage: (request) => runPull(() => runAsUser(auth, request.uid, () => pullPage(request))),
    push: (request) => runPush(() => runAsUser(auth, request.uid, () => push(request))),
    readCacheDocument: ({ uid, path }) =>
      runCacheRead(() => runAsUser(auth, uid, () => readDocument(path))),
    hasDocument: ({ uid, path }) =>
      runHeadRequest(() => runAsUser(auth, uid, () => hasDocument(path))),
    createDocument: ({ uid, path, data }) =>
      runUpload(() => runAsUser(auth, uid, () => setDoc(doc(liteFirestore, path), data))),
  };
}
