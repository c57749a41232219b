import { LIMITS, MINUTE_MS } from '@daysheaf/config';
import {
  getVariantPath,
  LOCK_BATCH_NOTE_COUNT,
  LOCK_NOTE_IMAGE_COUNT,
} from '@daysheaf/core/noteImages';
import isEqual from 'fast-deep-equal';
import { selectIsFullyLoaded } from '../../records/recordSelectors.js';
import { storeVariant } from './imageAccess.js';
import { selectImageUsage, selectIsInStep, selectLockedNoteImages } from './imageSelectors.js';
import { selectImageEntries } from './noteImageState.js';

/**
 * The leading tab's tasks. Each can be repeated, and can resolve to the delay until its next run.
 * @typedef {(context: {storage: import('./imageStorage.js').ImageStorage,
 *   batch: import('./imageStorage.js').ImageBatch, getState: Function, services: object,
 *   signal: AbortSignal}) => Promise<number | undefined>} ImageTask
 */

const LOCKS_KEY = 'noteImageLocks';
const CHECK_INTERVAL_MS = 10 * MINUTE_MS;

const isObsolete = (entry, keyIds) =>
  keyIds !== null && (entry.keyId ? keyIds.length === 0 : !keyIds.includes(null));

// One entry's failure must not hold up the others, unless the server cannot be reached.
async function processEntries(context, processEntry) {
  const delaysMs = [];
  let failure;
  for (const entry of selectImageEntries(context.getState())) {
    if (context.signal.aborted || failure?.reason === 'offline') break;
    try {
      const usage = selectImageUsage(context.getState(), entry);
      const delayMs = await processEntry(context, entry, usage);
      if (delayMs) delaysMs.push(delayMs);
    } catch (error) {
      failure = error;
    }
  }
  if (failure) throw failure;
  return delaysMs.length > 0 ? Math.min(...delaysMs) : undefined;
}

async function reconcileEntry(context, { heldUntil, ...entry }, { keyIds, noteIds }) {
  const { storage, batch, services } = context;
  if (!isObsolete(entry, keyIds)) {
    const isHoldOver = heldUntil && keyIds?.includes(entry.keyId);
    if (isHoldOver || noteIds.length > entry.noteIds.length) {
      await batch.update(entry, { noteIds, heldUntil: isHoldOver ? undefined : heldUntil });
    }
    return undefined;
  }
  const holdMs = heldUntil - services.clock.now();
  if (holdMs > 0) return holdMs;
  const content = await storage.readContent(entry);
  for (const keyId of content === null ? [] : keyIds) {
    await storeVariant(context, { ...entry, keyId, noteIds }, content);
  }
  return storage.remove(entry);
}

/** @type {ImageTask} Encrypts the clear variants of locked notes, and removes those of purged ones. */
export async function reconcileDevice(context) {
  if (!selectIsFullyLoaded(context.getState())) return undefined;
  return processEntries(context, reconcileEntry).finally(() => context.batch.flush());
}

// An edit can arrive after the purge of its note, or of the original of its note. So after a note
// has changed, the server is asked whether it still has the images.
async function uploadEntry({ storage, getState, services }, entry, usage) {
  const { clock, recordBackend } = services;
  if (!selectIsInStep(getState()) || isObsolete(entry, usage.keyIds)) return undefined;
  if (entry.isUploaded) {
    if (usage.revision <= entry.checkedRevision) return undefined;
    const delayMs = entry.checkedAt + CHECK_INTERVAL_MS - clock.now();
    if (delayMs > 0) return Math.min(delayMs, CHECK_INTERVAL_MS);
  }
  const { imageId, keyId } = entry;
  const request = { uid: storage.uid, path: getVariantPath(storage.uid, entry) };
  if (!(await recordBackend.hasDocument(request))) {
    const content = await storage.readContent(entry);
    if (content === null) return storage.remove(entry);
    const noteId = usage.notes.find((note) => note.keyId === keyId)?.id ?? entry.noteIds[0];
    await recordBackend.createDocument({ ...request, data: { imageId, keyId, noteId, content } });
  }
  const check = { isUploaded: true, checkedAt: clock.now(), checkedRevision: usage.revision };
  return storage.update(entry, check);
}

async function evictEntries({ storage, getState }) {
  const isEvictable = (entry) =>
    entry.isUploaded && selectImageUsage(getState(), entry).revision <= entry.checkedRevision;
  const entries = selectImageEntries(getState())
    .filter(({ isUploaded }) => isUploaded)
    .sort((first, second) => second.usedAt - first.usedAt);
  let totalLength = 0;
  for (const [index, entry] of entries.entries()) {
    totalLength += entry.length;
    const isWithinLimits =
      index < LIMITS.cachedNoteImageCount && totalLength <= LIMITS.cachedNoteImageBytes;
    if (!isWithinLimits && isEvictable(entry)) await storage.remove(entry);
  }
}

/** @type {ImageTask} Uploads what the server lacks, then bounds the cache. */
export async function uploadImages(context) {
  if (!selectIsInStep(context.getState())) return undefined;
  const delayMs = await processEntries(context, uploadEntry);
  await evictEntries(context);
  return delayMs;
}

/** @type {ImageTask} Has the server encrypt the images of each note whose lock or images are new. */
export async function lockServerImages({ storage: { scope }, getState, services, signal }) {
  if (!selectIsInStep(getState())) return;
  const notes = selectLockedNoteImages(getState());
  const storedNotes = JSON.parse((await scope.getMany([LOCKS_KEY]))[0]) ?? [];
  const storedNotesById = new Map(storedNotes.map((note) => [note.id, note]));
  const newNotes = notes.filter((note) => !isEqual(note, storedNotesById.get(note.id)));
  if (newNotes.length === 0 && notes.length === storedNotes.length) return;

  while (newNotes.length > 0) {
    if (signal.aborted) return;
    const batch = newNotes.splice(0, LOCK_BATCH_NOTE_COUNT);
    await services.functionsClient.call('lockNoteImages', {
      notes: batch.map(({ id, imageIds }) => ({
        id,
        imageIds: imageIds.slice(0, LOCK_NOTE_IMAGE_COUNT),
      })),
    });
  }
  await scope.update([], () => ({ [LOCKS_KEY]: JSON.stringify(notes) }));
}
