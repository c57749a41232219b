import { recordIdSchema } from '@daysheaf/core';
import { LOCK_BATCH_NOTE_COUNT, LOCK_NOTE_IMAGE_COUNT } from '@daysheaf/core/noteImages';
import * as v from 'valibot';
import { reconcileImagesOfNotes } from './reconcileImages.js';

const noteSchema = v.strictObject({
  id: recordIdSchema,
  imageIds: v.pipe(v.array(recordIdSchema), v.maxLength(LOCK_NOTE_IMAGE_COUNT)),
});

/**
 * Callable that encrypts the clear images of locked notes with their public keys. `imageIds` can
 * include images that a note no longer names. The stored notes decide what happens to each.
 */
export const lockNoteImages = {
  schema: v.strictObject({
    notes: v.pipe(v.array(noteSchema), v.maxLength(LOCK_BATCH_NOTE_COUNT)),
  }),
  async handle({ firestore }, { uid, data: { notes } }) {
    await reconcileImagesOfNotes(firestore, { uid, notes, isClearOnly: true });
    return {};
  },
};
