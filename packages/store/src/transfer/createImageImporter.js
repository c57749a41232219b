import { LIMITS } from '@daysheaf/config';
import { createNoteContent, parseImageSource } from '@daysheaf/core/notes';

const EXPLANATIONS = {
  imageTooLarge: `An image is larger than ${LIMITS.noteImageSourceBytes / 1e6} MB.`,
  imageUnreadable: 'An image is damaged, or in a format that this device can’t show.',
  invalidFile: 'An image’s file is damaged.',
};

function removeImages(node, imageIds) {
  if (!node.content) return node;
  const content = node.content
    .filter(({ type, attrs }) => type !== 'image' || !imageIds.has(parseImageSource(attrs.src)))
    .map((child) => removeImages(child, imageIds));
  const isEmptied = content.length === 0 && node.content.length > 0;
  return { ...node, content: isEmptied ? [{ type: 'paragraph' }] : content };
}

/**
 * @param {object[]} images Those of an `ImportPlan` that need decoding.
 * @param {{imageWriter: object, services: object, pause: Function, onImage: () => void}} context
 * @returns {{addImages: (request: object) => Promise<object>, omissions: object[],
 *   failures: Map<string, string>}} `addImages` gives `imageWriter` the images of a note's request,
 *   and resolves to the request without those that could not be decoded.
 */
export function createImageImporter(images, { imageWriter, services, pause, onImage }) {
  const imagesById = new Map(images.map((image) => [image.id, image]));
  const visitedIds = new Set();
  const failures = new Map();
  const omissions = [];

  async function storeImage({ id, contentType, readBytes }, noteId) {
    try {
      const content = await services.images.scaleImageFile(await readBytes(), contentType);
      await pause();
      await imageWriter.addImported({ imageId: id, noteId, content });
    } catch (error) {
      if (!EXPLANATIONS[error.reason]) throw error;
      failures.set(id, EXPLANATIONS[error.reason]);
    }
  }

  async function addImages(request) {
    const { id: noteId, fields } = request;
    const noteImages = (fields.imageIds ?? []).flatMap((id) => imagesById.get(id) ?? []);
    for (const image of noteImages.filter(({ id }) => !visitedIds.has(id))) {
      await pause();
      visitedIds.add(image.id);
      await storeImage(image, noteId);
      onImage();
    }

    const failedImages = noteImages.filter(({ id }) => failures.has(id));
    if (failedImages.length === 0) return request;
    // The summary outlasts a lock, so it must not name an untitled note by its first line.
    const title = fields.title || 'Untitled';
    for (const { id, name } of failedImages) {
      omissions.push({ title: `${title}: ${name}`, explanation: failures.get(id) });
    }
    const document = removeImages(JSON.parse(fields.body), failures);
    return { ...request, fields: { ...fields, ...createNoteContent(document) } };
  }

  return { addImages, omissions, failures };
}
