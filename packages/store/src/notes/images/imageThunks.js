import { ServiceError } from '@daysheaf/core';

/** @typedef {import('../noteThunks.js').NoteKey} NoteKey */

function throwLoadError(cause) {
  throw new ServiceError('offline', 'The chunk of note images failed to load.', { cause });
}

const createLazyThunk =
  (name) =>
  (...parameters) =>
  async (dispatch) =>
    dispatch((await import('./index.js').catch(throwLoadError))[name](...parameters));

/**
 * Stores a new image on the device and queues its upload. For a locked note, or with `key`, it is
 * encrypted first. The thunk resolves to `{imageId, dataUrl}`.
 * @type {(image: {noteId: string, content: string, key?: NoteKey}) => Function}
 */
export const addNoteImage = createLazyThunk('addNoteImage');

/**
 * Reads an image from the device, or else from the server. The thunk resolves to a data URL. It
 * rejects with `offline`, `notFound`, `decryptionFailed`, or `keyRequired` and `details: {keyId}`.
 * @type {(imageId: string, key?: NoteKey) => Function}
 */
export const readNoteImage = createLazyThunk('readNoteImage');

/**
 * Stores an image that a note names again, in case it was deleted or encrypted meanwhile.
 * @type {(imageId: string, dataUrl: string) => Function}
 */
export const restoreNoteImage = createLazyThunk('restoreNoteImage');

/**
 * Queues the clear variants of a locked note's images; call it just before `removeNoteLock`. If an
 * image cannot be fetched, the thunk rejects with `offline` and stores nothing in the clear.
 * @type {(note: {id: string, imageIds: string[]}, key: NoteKey) => Function}
 */
export const unlockNoteImages = createLazyThunk('unlockNoteImages');
