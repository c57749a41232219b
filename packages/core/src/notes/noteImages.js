import { LIMITS } from '@daysheaf/config';
import { fromByteArray as encodeBase64, toByteArray as decodeBase64 } from 'base64-js';
import { getCollectionPath } from '../records/documentPaths.js';
import { isPurgedRecord } from '../records/recordContent.js';
import { noteCollection } from './noteCollections.js';

/**
 * An image has one immutable document for each variant: the clear one, and one for each key.
 * @typedef {object} ImageVariant
 * @property {string} imageId
 * @property {string | null} keyId Null for the clear variant.
 * @property {string} noteId The note for which it was stored.
 * @property {string} content A JPEG, PNG or WebP file in Base64, or its envelope.
 */

/** The name of the collection of `ImageVariant` documents. */
export const NOTE_IMAGE_COLLECTION = 'noteImages';

/** Most notes in one call of `lockNoteImages`. */
export const LOCK_BATCH_NOTE_COUNT = 30;

/** Most images of one note in that call: its own, and the removed ones that the device holds. */
export const LOCK_NOTE_IMAGE_COUNT = LIMITS.noteImageCount + LIMITS.cachedNoteImageCount;

/** The longest `content` of a clear variant. */
export const MAX_CLEAR_CONTENT_LENGTH = Math.ceil(LIMITS.noteImageBytes / 3) * 4;

/** The longest `content` of an encrypted variant, with a format digit, a key, a nonce and a tag. */
export const MAX_ENCRYPTED_CONTENT_LENGTH = MAX_CLEAR_CONTENT_LENGTH + 81;

const PURPOSE = 'noteImage';
const TYPES_BY_PREFIX = { iVBOR: 'image/png', UklGR: 'image/webp' };

const loadEncryption = () => import('../encryption/index.js');

/** @type {(variant: {imageId: string, keyId: string | null}) => string} Its document id. */
export const getVariantId = ({ imageId, keyId }) => (keyId ? `${imageId}.${keyId}` : imageId);

/** @type {(uid: string, variant: {imageId: string, keyId: string | null}) => string} */
export const getVariantPath = (uid, variant) =>
  `${getCollectionPath(uid, NOTE_IMAGE_COLLECTION)}/${getVariantId(variant)}`;

/** @type {(content: string) => string} The data URL of a clear variant's `content`. */
export const getImageDataUrl = (content) =>
  `data:${TYPES_BY_PREFIX[content.slice(0, 5)] ?? 'image/jpeg'};base64,${content}`;

/**
 * Decides which variants of an image must exist. A locked note can show the clear variant, so that
 * one is enough while an unlocked note names the image.
 * @param {object[]} notes The notes that name the image, including those in Trash.
 * @param {(object | undefined)[]} formerNotes Notes that have named it. They count only if none does.
 * @returns {(string | null)[] | null} The `keyId` of each; an empty list deletes the image. Null
 *   leaves it as it is, since Undo can bring it back.
 */
export function listRequiredKeyIds(notes, formerNotes) {
  if (notes.some(({ locked }) => !locked)) return [null];
  const isPurged = (note) => note && isPurgedRecord(noteCollection, note);
  if (notes.length === 0 && formerNotes.some(isPurged)) return [];
  const lockedNotes = notes.length > 0 ? notes : formerNotes.filter((note) => note?.locked);
  return lockedNotes.length > 0 ? [...new Set(lockedNotes.map(({ keyId }) => keyId))] : null;
}

/**
 * @param {string} content Of a clear variant.
 * @param {{secret?: Uint8Array, publicKey?: string}} key
 * @param {{getBytes: (byteCount: number) => Uint8Array}} random
 * @returns {Promise<string>} The `content` of the variant of `key`.
 */
export async function encryptImage(content, { secret, publicKey }, random) {
  const { encrypt } = await loadEncryption();
  return encrypt(decodeBase64(content), { secret, publicKey, purpose: PURPOSE, random });
}

/**
 * Reverses `encryptImage`.
 * @param {string} content
 * @param {{secret: Uint8Array}} key
 * @returns {Promise<string>} Rejects with `decryptionFailed`.
 */
export async function decryptImage(content, { secret }) {
  const { decrypt } = await loadEncryption();
  return encodeBase64(decrypt(content, { secret, purpose: PURPOSE }));
}
