import { randomBytes } from 'node:crypto';
import { getCollectionPath, getOrCompute, noteCollection, noteKeyCollection } from '@daysheaf/core';
import {
  encryptImage,
  getVariantPath,
  listRequiredKeyIds,
  NOTE_IMAGE_COLLECTION,
} from '@daysheaf/core/noteImages';
import { getRecordReference } from '../database/references.js';
import { runUserTransaction } from '../database/runUserTransaction.js';

const MAX_IN_FILTER_VALUE_COUNT = 30;
const NOTE_FIELDS = ['locked', 'keyId', 'deleted', 'imageIds'];
const random = { getBytes: randomBytes };

/** Returns the query of a user's image variants, without their content. */
export const getVariantQuery = (firestore, uid) =>
  firestore
    .collection(getCollectionPath(uid, NOTE_IMAGE_COLLECTION))
    .select('imageId', 'keyId', 'noteId');

/** Returns the query of a user's notes, with the fields that concern images. */
export const getNoteQuery = (firestore, uid) =>
  firestore.collection(getCollectionPath(uid, noteCollection.name)).select(...NOTE_FIELDS);

async function readUsage(firestore, transaction, { uid, imageId, formerNoteIds = [] }) {
  const variantQuery = getVariantQuery(firestore, uid).where('imageId', '==', imageId);
  const noteQuery = getNoteQuery(firestore, uid).where('imageIds', 'array-contains', imageId);
  const { docs: variants } = await transaction.get(variantQuery);
  const notes = (await transaction.get(noteQuery)).docs.map((note) => note.data());
  const formerIds = new Set([
    ...formerNoteIds,
    ...variants.map((variant) => variant.get('noteId')),
  ]);
  const references = [...formerIds].map((id) =>
    getRecordReference(firestore, uid, noteCollection.name, id),
  );
  const needsFormerNotes = notes.length === 0 && references.length > 0;
  const formerNotes = needsFormerNotes
    ? (await transaction.getAll(...references, { fieldMask: NOTE_FIELDS })).map((note) =>
        note.data(),
      )
    : [];
  return { variants, isUsed: notes.length > 0, keyIds: listRequiredKeyIds(notes, formerNotes) };
}

async function replaceClearVariant(firestore, transaction, { uid, reference, keyIds }) {
  const [clear, ...keys] = await transaction.getAll(
    reference,
    ...keyIds.map((keyId) => getRecordReference(firestore, uid, noteKeyCollection.name, keyId)),
  );
  if (!keys.every((key) => key.get('publicKey'))) return;
  for (const key of keys) {
    const content = await encryptImage(clear.get('content'), key.data(), random);
    const variant = { ...clear.data(), keyId: key.id, content };
    transaction.create(firestore.doc(getVariantPath(uid, variant)), variant);
  }
  transaction.delete(reference);
}

/**
 * In one transaction with the notes that decide it, deletes an image or replaces its clear variant
 * with encrypted ones, as `listRequiredKeyIds` requires.
 * @param {import('firebase-admin/firestore').Firestore} firestore
 * @param {{uid: string, imageId: string, formerNoteIds?: string[], deletesUnused?: boolean}} image
 * @returns {Promise<boolean>} Whether it remains although no note names it.
 */
export function reconcileImage(firestore, image) {
  return runUserTransaction(firestore, image.uid, async (transaction) => {
    const { variants, isUsed, keyIds } = await readUsage(firestore, transaction, image);
    if (keyIds?.length === 0 || (image.deletesUnused && !isUsed)) {
      variants.forEach(({ ref }) => transaction.delete(ref));
      return false;
    }
    const findVariant = (keyId) => variants.find((variant) => variant.get('keyId') === keyId);
    if (findVariant(null) && keyIds && !keyIds.includes(null)) {
      await replaceClearVariant(firestore, transaction, {
        uid: image.uid,
        reference: findVariant(null).ref,
        keyIds: keyIds.filter((keyId) => !findVariant(keyId)),
      });
    }
    return !isUsed;
  });
}

async function listVariants(query, fieldName, values) {
  const variants = [];
  for (let index = 0; index < values.length; index += MAX_IN_FILTER_VALUE_COUNT) {
    const filterValues = values.slice(index, index + MAX_IN_FILTER_VALUE_COUNT);
    const { docs } = await query.where(fieldName, 'in', filterValues).get();
    variants.push(...docs.map((variant) => variant.data()));
  }
  return variants;
}

/**
 * Runs `reconcileImage` for the images that notes name or that were stored for them.
 * @param {import('firebase-admin/firestore').Firestore} firestore
 * @param {{uid: string, notes: {id: string, imageIds: string[]}[], isClearOnly?: boolean}} options
 *   `isClearOnly` skips the images without a clear variant.
 */
export async function reconcileImagesOfNotes(firestore, { uid, notes, isClearOnly = false }) {
  const noteIdsByImageId = new Map();
  for (const { id, imageIds } of notes) {
    for (const imageId of imageIds) getOrCompute(noteIdsByImageId, imageId, () => []).push(id);
  }
  const query = getVariantQuery(firestore, uid);
  const noteIds = notes.map(({ id }) => id);
  const variants = [
    ...(await listVariants(query, 'noteId', noteIds)),
    ...(await listVariants(query, 'imageId', [...noteIdsByImageId.keys()])),
  ].filter(({ keyId }) => !isClearOnly || keyId === null);
  // Concurrent transactions with queries can contend for the same locks.
  for (const imageId of new Set(variants.map((variant) => variant.imageId))) {
    await reconcileImage(firestore, { uid, imageId, formerNoteIds: noteIdsByImageId.get(imageId) });
  }
}
