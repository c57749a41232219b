import { noteCollection } from '@daysheaf/core';
import { selectRecord } from '@daysheaf/store';
import { useLayoutEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../../context/ServicesContext.js';
import { EditorImages } from './EditorImages.js';

/**
 * Connects an open editor to its note's images. The functions keep their identity for one `noteId`.
 * @param {object} options
 * @param {string} options.noteId The note need not be stored yet.
 * @param {object} [options.key] The `NoteKey`, while a locked note is open.
 * @param {Function} [options.requestNoteKey] Of `useNoteKeyRequest`, for an image that was pasted
 *   from a locked note.
 * @returns {{storeImage: (source: Blob | string) => Promise<string | null>,
 *   pickImage: (source: 'library' | 'camera') => Promise<string | null>,
 *   loadImage: (imageId: string) => Promise<string>}} The first two show a failure as a toast.
 */
export function useNoteImages({ noteId, key, requestNoteKey }) {
  const dispatch = useDispatch();
  const services = useServices();
  const note = useSelector((state) => selectRecord(state, noteCollection.name, noteId));
  const images = useMemo(
    () => new EditorImages({ noteId, dispatch, services }),
    [noteId, dispatch, services],
  );

  useLayoutEffect(() => {
    images.update({ note, key, requestNoteKey });
  }, [images, note, key, requestNoteKey]);

  return images;
}
