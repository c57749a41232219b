import { ServiceError } from '@daysheaf/core';
import {
  encryptImage,
  getVariantPath,
  listRequiredKeyIds,
  LOCK_BATCH_NOTE_COUNT,
  MAX_CLEAR_CONTENT_LENGTH,
  MAX_ENCRYPTED_CONTENT_LENGTH,
} from '@daysheaf/core/noteImages';

const random = { getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)) };

/** Returns the `ImageVariant` documents of a `MemoryAccount`. */
export const listImageDocuments = (account) =>
  [...account.cacheDocuments.values()].filter(({ imageId }) => imageId);

/** Stores an image's variant in a `MemoryAccount`, or refuses it as the rules do. */
export function createImageDocument(account, { uid, path, data }) {
  const isAllowed = data.keyId
    ? data.content.length <= MAX_ENCRYPTED_CONTENT_LENGTH
    : data.content.length <= MAX_CLEAR_CONTENT_LENGTH &&
      !account.getRecord('notes', data.noteId)?.locked;
  if (!isAllowed || path !== getVariantPath(uid, data) || account.cacheDocuments.has(path)) {
    throw new ServiceError('permissionDenied', 'The rules refuse the image.');
  }
  account.cacheDocuments.set(path, data);
}

/** The callable of the same name, for the in-memory backend. */
export async function lockNoteImages({ notes }, getCaller) {
  if (notes.length > LOCK_BATCH_NOTE_COUNT) {
    throw new ServiceError('invalidArgument', 'notes exceeds LOCK_BATCH_NOTE_COUNT.');
  }
  const account = getCaller();
  const getPath = (variant) => getVariantPath(account.user.uid, variant);
  for (const clear of listImageDocuments(account).filter(({ keyId }) => !keyId)) {
    const namesImage = ({ imageIds }) => imageIds?.includes(clear.imageId);
    const formerIds = notes
      .filter((note) => note.id === clear.noteId || namesImage(note))
      .map(({ id }) => id);
    const keyIds = listRequiredKeyIds(
      account.listRecords('notes').filter(namesImage),
      formerIds.map((id) => account.getRecord('notes', id)),
    );
    if (formerIds.length === 0 || !keyIds || keyIds.includes(null)) continue;
    for (const keyId of keyIds) {
      const key = account.getRecord('noteKeys', keyId);
      const variant = { ...clear, keyId, content: await encryptImage(clear.content, key, random) };
      const path = getPath(variant);
      if (!account.cacheDocuments.has(path)) account.cacheDocuments.set(path, variant);
    }
    account.cacheDocuments.delete(getPath(clear));
  }
  return {};
}
