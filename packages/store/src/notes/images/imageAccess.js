import { HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import { noteCollection, noteKeyCollection, ServiceError } from '@daysheaf/core';
import {
  decryptImage,
  encryptImage,
  getImageDataUrl,
  getVariantPath,
  MAX_CLEAR_CONTENT_LENGTH,
} from '@daysheaf/core/noteImages';
import { selectRecord, selectRecords } from '../../records/recordSelectors.js';
import { selectImageUsage, selectKeyRecord } from './imageSelectors.js';
import { ImageStorage } from './imageStorage.js';
import { selectImageEntries } from './noteImageState.js';

const HOLD_MS = MINUTE_MS;
const SKIPPED_UNLOCK_REASONS = ['notFound', 'keyRequired'];

const createImageThunk =
  (run) =>
  (...parameters) =>
  (dispatch, getState, context) => {
    const storage = new ImageStorage(dispatch, context);
    return run({ storage, getState, services: context.services }, ...parameters);
  };

const findEntry = (state, { imageId, keyId }) =>
  selectImageEntries(state).find((entry) => entry.imageId === imageId && entry.keyId === keyId);

/**
 * Stores the variant that `entry` describes, unless the device has it.
 * @param {{storage: ImageStorage, getState: Function, services: object}} context
 * @param {object} entry An `ImageEntry` without `length` and `usedAt`.
 * @param {string} content Of the clear variant.
 * @param {object} [key] Saves the public-key operation if it is that of `entry`.
 */
export async function storeVariant({ storage, getState, services }, entry, content, key) {
  if (findEntry(getState(), entry)) return;
  if (!entry.keyId) return storage.add(entry, content);
  const variantKey = key?.id === entry.keyId ? key : selectKeyRecord(getState(), entry.keyId);
  await storage.add(entry, await encryptImage(content, variantKey, services.random));
}

// The hold covers a leading tab that has not yet read the edit which requires the variant.
function queueVariant(context, entry, content, key) {
  const heldUntil = context.services.clock.now() + HOLD_MS;
  return storeVariant(context, { ...entry, isUploaded: false, heldUntil }, content, key);
}

async function queueRequiredVariants(context, imageId, content, key) {
  const { keyIds, noteIds } = selectImageUsage(context.getState(), { imageId });
  for (const keyId of keyIds ?? []) {
    await queueVariant(context, { imageId, keyId, noteIds }, content, key);
  }
}

async function readStoredVariant({ storage, getState, services }, variant) {
  const content = await storage.readContent(variant);
  const usedAt = services.clock.now();
  if (findEntry(getState(), variant)?.usedAt < usedAt - HOUR_MS) {
    await storage.update(variant, { usedAt }).catch(logCacheFailure(services));
  }
  return content;
}

const logCacheFailure =
  ({ logger }) =>
  (error) =>
    logger.warn('noteImages.cacheFailed', error);

async function fetchVariant({ storage, getState, services }, variant) {
  const { uid } = storage;
  const path = getVariantPath(uid, variant);
  const document = await services.recordBackend.readCacheDocument({ uid, path });
  if (!document) return null;
  const { keyIds, noteIds, revision } = selectImageUsage(getState(), {
    ...variant,
    noteIds: [document.noteId],
  });
  if (variant.keyId || !keyIds || keyIds.includes(null)) {
    const check = { isUploaded: true, checkedAt: services.clock.now(), checkedRevision: revision };
    const entry = { ...variant, noteIds, ...check };
    await storage.add(entry, document.content).catch(logCacheFailure(services));
  }
  return document.content;
}

async function findOtherKeyId({ storage: { uid }, getState, services }, imageId) {
  for (const { id: keyId } of selectRecords(getState(), noteKeyCollection.name)) {
    const path = getVariantPath(uid, { imageId, keyId });
    if (await services.recordBackend.hasDocument({ uid, path })) return keyId;
  }
  return null;
}

// The clear variant comes first, because it is deleted only once the encrypted one exists.
async function readFirstVariant(context, readVariant, imageId, key) {
  for (const keyId of key ? [null, key.id] : [null]) {
    const content = await readVariant(context, { imageId, keyId });
    if (content !== null) return keyId ? decryptImage(content, key) : content;
  }
  return null;
}

async function readImage(context, imageId, key) {
  const storedContent = await readFirstVariant(context, readStoredVariant, imageId, key);
  if (storedContent !== null) return storedContent;
  const otherEntry = selectImageEntries(context.getState()).find(
    (entry) => entry.imageId === imageId && entry.keyId && entry.keyId !== key?.id,
  );
  const content = await readFirstVariant(context, fetchVariant, imageId, key).catch((error) => {
    if (otherEntry && error.reason === 'offline') return null;
    throw error;
  });
  if (content !== null) return content;
  const keyId = otherEntry?.keyId ?? (await findOtherKeyId(context, imageId));
  if (!keyId || keyId === key?.id) throw new ServiceError('notFound', 'imageId has no variant.');
  throw new ServiceError('keyRequired', 'The image has another key.', { details: { keyId } });
}

// imageThunks.js documents these thunks.

export const addNoteImage = createImageThunk(async (context, { noteId, content, key }) => {
  if (content.length > MAX_CLEAR_CONTENT_LENGTH) {
    throw new ServiceError('invalidArgument', 'content exceeds LIMITS.noteImageBytes.');
  }
  const imageId = context.services.idGenerator.createId();
  const note = selectRecord(context.getState(), noteCollection.name, noteId);
  const keyId = key?.id ?? note?.keyId ?? null;
  const entry = { imageId, keyId, noteIds: [noteId], isUploaded: false };
  await storeVariant(context, entry, content, key);
  return { imageId, dataUrl: getImageDataUrl(content) };
});

// A note without this key can name the image too, and only now can its variant be made.
export const readNoteImage = createImageThunk(async (context, imageId, key) => {
  const content = await readImage(context, imageId, key);
  await queueRequiredVariants(context, imageId, content, key).catch(
    logCacheFailure(context.services),
  );
  return getImageDataUrl(content);
});

export const restoreNoteImage = createImageThunk((context, imageId, dataUrl) =>
  queueRequiredVariants(context, imageId, dataUrl.slice(dataUrl.indexOf(',') + 1)),
);

// An image that is skipped becomes clear when it is first read with its key.
export const unlockNoteImages = createImageThunk(async (context, { id, imageIds }, key) => {
  const contentsById = new Map();
  for (const imageId of imageIds) {
    try {
      contentsById.set(imageId, await readImage(context, imageId, key));
    } catch (error) {
      if (!SKIPPED_UNLOCK_REASONS.includes(error.reason)) throw error;
    }
  }
  for (const [imageId, content] of contentsById) {
    await queueVariant(context, { imageId, keyId: null, noteIds: [id] }, content);
  }
});
