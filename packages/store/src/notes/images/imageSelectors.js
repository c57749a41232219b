import { getOrCompute, noteCollection, noteKeyCollection, ServiceError } from '@daysheaf/core';
import { listRequiredKeyIds } from '@daysheaf/core/noteImages';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { selectIsFullyLoaded, selectRecord } from '../../records/recordSelectors.js';
import { selectImageEntries } from './noteImageState.js';

const NO_NOTES = Object.freeze([]);

const listShardNotes = weakMapMemoize((shard) =>
  [...shard.values()].filter((note) => note.locked || note.imageIds?.length > 0),
);

/** Selects a value that changes with any note. */
export const selectNoteShards = (state) => state.replica.shardsByCollection[noteCollection.name];

const selectAffectedNotes = createSelector([selectNoteShards], (shards) =>
  shards.flatMap((shard) => listShardNotes(shard)),
);

const selectNotesByImageId = createSelector([selectAffectedNotes], (notes) => {
  const notesByImageId = new Map();
  for (const note of notes) {
    for (const imageId of note.imageIds) getOrCompute(notesByImageId, imageId, () => []).push(note);
  }
  return notesByImageId;
});

/**
 * @param {object} state
 * @param {{imageId: string, noteIds?: string[]}} image `noteIds` have named it earlier.
 * @returns {{notes: object[], noteIds: string[], revision: number,
 *   keyIds: (string | null)[] | null}} The notes that name it, the ids of all that ever did, the
 *   highest revision of `notes`, and the result of `listRequiredKeyIds`.
 */
export function selectImageUsage(state, { imageId, noteIds: formerIds = [] }) {
  const notes = selectNotesByImageId(state).get(imageId) ?? NO_NOTES;
  const formerNotes = formerIds.map((id) => selectRecord(state, noteCollection.name, id));
  return {
    notes,
    noteIds: [...new Set([...formerIds, ...notes.map(({ id }) => id)])],
    revision: Math.max(0, ...notes.map(({ revision }) => revision)),
    keyIds: listRequiredKeyIds(notes, formerNotes),
  };
}

/** Selects `{id, keyId, imageIds}` of each locked note, with the images that must not stay clear. */
export const selectLockedNoteImages = createSelector(
  [selectAffectedNotes, selectNotesByImageId, selectImageEntries],
  (notes, notesByImageId, entries) => {
    const isPrivate = (imageId) =>
      (notesByImageId.get(imageId) ?? NO_NOTES).every(({ locked }) => locked);
    return notes
      .filter(({ locked }) => locked)
      .map(({ id, keyId, imageIds }) => {
        const seenIds = entries
          .filter(({ noteIds }) => noteIds.includes(id))
          .map(({ imageId }) => imageId);
        return { id, keyId, imageIds: [...new Set([...imageIds, ...seenIds])].filter(isPrivate) };
      });
  },
);

/** Selects whether the last sync succeeded and left the notes as the server has them. */
export const selectIsInStep = (state) =>
  selectIsFullyLoaded(state) &&
  !state.sync.isActive &&
  !state.sync.failureReason &&
  state.replica.pendingCount === 0;

/** Selects the record of a key. Throws `notFound` if it has not been pulled. */
export function selectKeyRecord(state, keyId) {
  const record = selectRecord(state, noteKeyCollection.name, keyId);
  if (!record?.publicKey) throw new ServiceError('notFound', 'No key record has the given keyId.');
  return record;
}
