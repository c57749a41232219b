import { useState } from 'react';
import { useNoteImages } from '../images/useNoteImages.js';

/**
 * Extends `useNoteImages` with `pickedImageId`, which waits for the editor: Android's picker and
 * camera put the app in the background, so the app or the note can be locked when they return.
 * @param {object} options Those of `useNoteImages`.
 * @returns {object}
 */
export function useEditorImages(options) {
  const { storeImage, pickImage, loadImage } = useNoteImages(options);
  const [pickedImageId, setPickedImageId] = useState(null);
  const addImage = async (source) => setPickedImageId(await pickImage(source));
  return { storeImage, loadImage, addImage, pickedImageId, setPickedImageId };
}
