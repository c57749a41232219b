import { getImageSource } from '@daysheaf/core/notes';
import { selectRecords } from '../../index.js';
import {
  addNoteImage,
  duplicateNotes,
  readNote,
  removeNoteLock,
  saveNote,
  unlockNoteImages,
} from '../notes/index.js';
import { KEY } from './noteDevices.js';

export const CONTENT = `/9j/${'MARKERMARKER'.repeat(20)}`;
export const DATA_URL = `data:image/jpeg;base64,${CONTENT}`;

/** Replaces a note's body with the given images. */
export async function setImages(device, imageIds, { id = 'note', key = KEY } = {}) {
  const { note } = await device.dispatch(readNote(id, key));
  const content = imageIds.map((imageId) => ({
    type: 'image',
    attrs: { src: getImageSource(imageId) },
  }));
  await device.run(saveNote({ baseNote: note, document: { type: 'doc', content }, key }));
}

/** Makes a new image the body of the note "note", and resolves to its id. */
export async function insertImage(device, { key, content = CONTENT } = {}) {
  const { imageId } = await device.run(addNoteImage({ noteId: 'note', content, key }));
  await setImages(device, [imageId]);
  return imageId;
}

/** Duplicates the note "note", and resolves to the id of the copy. */
export async function duplicateNote(device) {
  await device.run(duplicateNotes(['note']));
  return device.select(selectRecords, 'notes').find(({ id }) => id !== 'note').id;
}

/** Removes the lock of the note "note", as its pane does. */
export async function unlockNote(device) {
  const { note } = await device.dispatch(readNote('note', KEY));
  await device.run(unlockNoteImages(note, KEY));
  await device.run(removeNoteLock('note', KEY));
}
