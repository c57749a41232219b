import { LIMITS } from '@daysheaf/config';

/**
 * @typedef {{type: string, text?: string, attrs?: object, marks?: object[], content?: NoteNode[]}} NoteNode
 *   A node of Tiptap's JSON. A note's document is the node of type `doc`.
 */

const IMAGE_SOURCE_PREFIX = 'daysheaf-image:';

/** The document of a new note. */
export const EMPTY_DOCUMENT = Object.freeze({ type: 'doc', content: [{ type: 'paragraph' }] });

/** @type {(imageId: string) => string} The `src` attribute of a stored image's node. */
export const getImageSource = (imageId) => IMAGE_SOURCE_PREFIX + imageId;

/** @type {(source: unknown) => string | null} Reverses `getImageSource`; null for any other source. */
export const parseImageSource = (source) =>
  typeof source === 'string' && source.startsWith(IMAGE_SOURCE_PREFIX)
    ? source.slice(IMAGE_SOURCE_PREFIX.length)
    : null;

function appendText(node, parts) {
  if (node.text !== undefined) {
    parts.push(node.text);
    return parts;
  }
  for (const child of node.content ?? []) appendText(child, parts);
  if (parts.length > 0 && parts.at(-1) !== '\n') parts.push('\n');
  return parts;
}

/**
 * @param {NoteNode} document
 * @returns {string} Its text, with one line for each block that has any.
 */
export function getDocumentText(document) {
  return appendText(document, []).join('').trim();
}

function addImageIds(node, imageIds) {
  const imageId = node.type === 'image' && parseImageSource(node.attrs?.src);
  if (imageId) imageIds.add(imageId);
  for (const child of node.content ?? []) addImageIds(child, imageIds);
  return imageIds;
}

/**
 * @param {NoteNode} document
 * @returns {{locked: false, keyId: null, body: string, preview: string, imageIds: string[]}} The
 *   content fields of an unlocked note, apart from `bodyVersion`.
 */
export function createNoteContent(document) {
  const { notePreviewLength } = LIMITS;
  const codePoints = [...getDocumentText(document).slice(0, 2 * notePreviewLength)];
  return {
    locked: false,
    keyId: null,
    body: JSON.stringify(document),
    preview: codePoints.slice(0, notePreviewLength).join(''),
    imageIds: [...addImageIds(document, new Set())],
  };
}
