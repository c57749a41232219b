import {
  findRecordIssue,
  noteCollection,
  noteKeyCollection,
  pickFields,
  ServiceError,
} from '@daysheaf/core';
import { createNoteContent, EMPTY_DOCUMENT } from '@daysheaf/core/notes';
import { createRecord, updateRecord } from '../records/recordThunks.js';
import { selectRecord } from '../records/recordSelectors.js';
import { getReplica } from '../runtime.js';
import { decryptBody, lockVersion } from './bodyEncryption.js';

/** @typedef {{id: string, secret: Uint8Array}} NoteKey It must never enter the state or a log. */

const COLLECTION = noteCollection.name;

/**
 * Reads notes with their bodies from the device. A locked body stays encrypted.
 * @param {string[]} ids
 * @returns {Function} A thunk that resolves to one record or undefined for each id.
 */
export function readNoteRecords(ids) {
  return (dispatch, getState, { runtime }) =>
    getReplica(runtime).readWholeRecords(ids.map((id) => ({ collection: COLLECTION, id })));
}

/**
 * Reads a note for display. Rejects with `notFound`; for a locked note, with `keyRequired` and
 * `details: {keyId}` unless `key` is its key, or with `decryptionFailed`.
 * @param {string} id
 * @param {NoteKey} [key]
 * @returns {Function} A thunk that resolves to `{note, document}`. `note` has no `body`.
 */
export function readNote(id, key) {
  return async (dispatch) => {
    const [{ body, ...note } = {}] = await dispatch(readNoteRecords([id]));
    if (body === undefined) throw new ServiceError('notFound', 'No note has the given id.');
    if (note.locked && note.keyId !== key?.id) {
      const details = { keyId: note.keyId };
      throw new ServiceError('keyRequired', 'key is not that of the locked note.', { details });
    }
    return { note, document: JSON.parse(note.locked ? await decryptBody(body, key) : body) };
  };
}

/**
 * Adds an unlocked note.
 * @param {{id?: string, document?: object, title?: string, folderId?: string | null}} values
 * @returns {Function} A thunk that resolves to its id, and rejects as `createRecord` does.
 */
export function createNote({ id, document = EMPTY_DOCUMENT, ...values } = {}) {
  return (dispatch, getState, { services }) => {
    const fields = {
      ...createNoteContent(document),
      bodyVersion: document === EMPTY_DOCUMENT ? null : services.idGenerator.createId(),
      editedAt: services.clock.now(),
      ...values,
    };
    return dispatch(createRecord({ collection: COLLECTION, id, fields }));
  };
}

function writeNote(baseNote, changes) {
  return async (dispatch) => {
    const { id } = baseNote;
    await dispatch(updateRecord({ collection: COLLECTION, id, changes, baseRecord: baseNote }));
    const { body: _body, ...note } = { ...baseNote, ...changes };
    return note;
  };
}

// The limits apply to the clear text, which the encrypted record no longer shows.
function assertValidContent(note, content) {
  const issue = findRecordIssue(noteCollection, { ...note, ...content });
  if (!issue) return;
  throw new ServiceError('invalidArgument', `The note has an invalid ${issue.fieldName}.`, {
    details: { fieldName: issue.fieldName, explanation: issue.message },
  });
}

// A lock that was added since `baseNote` applies to the edit. One that was removed no longer does,
// unless the text has changed too.
function applyCurrentLock(baseNote, record) {
  const isCurrent = record?.locked || (record && record.bodyVersion === baseNote.bodyVersion);
  if (!isCurrent) return baseNote;
  return { ...baseNote, ...pickFields(record, ['locked', 'keyId', 'preview']) };
}

function getEncryptionKey(state, { keyId }, key) {
  if (key?.id === keyId) return key;
  const keyRecord = selectRecord(state, noteKeyCollection.name, keyId);
  if (keyRecord?.publicKey) return keyRecord;
  const details = { keyId };
  throw new ServiceError('keyRequired', 'The device has no key for keyId.', { details });
}

/**
 * Saves an editor's title, document or both. If another device has changed the document since
 * `baseNote`, the earlier of the two becomes a conflict copy.
 * @param {object} request
 * @param {object} request.baseNote The `note` of `readNote`, or the result of the last write.
 * @param {string} [request.title]
 * @param {object} [request.document] Only if it has changed.
 * @param {NoteKey} [request.key] Without it, a locked note is encrypted with its public key.
 * @returns {Function} A thunk that resolves to the next `baseNote`. Past a limit, it rejects with
 *   `invalidArgument` and `details.explanation`.
 */
export function saveNote({ baseNote, title, document, key }) {
  return async (dispatch, getState, { services }) => {
    const changes = pickFields({ title, editedAt: services.clock.now() }, ['title', 'editedAt']);
    if (!document) return dispatch(writeNote(baseNote, changes));
    let content = { ...createNoteContent(document), bodyVersion: services.idGenerator.createId() };
    assertValidContent(baseNote, content);
    const note = applyCurrentLock(baseNote, selectRecord(getState(), COLLECTION, baseNote.id));
    if (note.locked) {
      content = await lockVersion(content, getEncryptionKey(getState(), note, key), services);
    }
    return dispatch(writeNote(note, { ...changes, ...content }));
  };
}

/**
 * Encrypts a note's body. The leading tab then encrypts its earlier versions on the device.
 * @param {string} id
 * @param {NoteKey} key
 * @returns {Function} A thunk that resolves to the next `baseNote`.
 */
export function lockNote(id, key) {
  return async (dispatch, getState, { services }) => {
    const { note, document } = await dispatch(readNote(id, key));
    const content = await lockVersion(createNoteContent(document), key, services);
    return dispatch(writeNote(note, content));
  };
}

/**
 * Stores a locked note's body in the clear again. Rejects as `readNote` does.
 * @param {string} id
 * @param {NoteKey} key
 * @returns {Function} A thunk that resolves to the next `baseNote`.
 */
export function removeNoteLock(id, key) {
  return async (dispatch) => {
    const { note, document } = await dispatch(readNote(id, key));
    return dispatch(writeNote(note, createNoteContent(document)));
  };
}
