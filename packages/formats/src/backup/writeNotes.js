import { getNoteTitle, getOrCompute, isEmptyNote, noteCollection } from '@daysheaf/core';
import { getVariantId } from '@daysheaf/core/noteImages';
import { getImageSource } from '@daysheaf/core/notes';
import { formatMarkdown } from '../markdown/formatMarkdown.js';
import { createPathAllocator } from './createPathAllocator.js';

const NOTE_BATCH_SIZE = 20;
const IMAGE_BATCH_SIZE = 4;

// `paths` gets the file of each variant, or null for one that cannot be read.
async function addImages({ source, backup, pause }, variants, paths) {
  const variantsById = new Map(variants.map((variant) => [getVariantId(variant), variant]));
  const newVariants = [...variantsById].filter(([variantId]) => !paths.has(variantId));
  for (let index = 0; index < newVariants.length; index += IMAGE_BATCH_SIZE) {
    const batch = newVariants.slice(index, index + IMAGE_BATCH_SIZE);
    const contents = await Promise.all(batch.map(([, variant]) => source.readImage(variant)));
    for (const [batchIndex, [variantId, variant]] of batch.entries()) {
      const content = contents[batchIndex];
      paths.set(variantId, content && (await backup.addImage({ ...variant, content })));
      await pause();
    }
  }
}

const listVariants = ({ imageIds, keyId }) => imageIds.map((imageId) => ({ imageId, keyId }));

function createDirectoryFinder(folders, allocatePath) {
  const namesById = new Map(folders.map(({ id, name, deleted }) => [id, !deleted && name]));
  const directoriesById = new Map();
  return (folderId) => {
    const title = namesById.get(folderId);
    if (!title) return 'Notes';
    return getOrCompute(directoriesById, folderId, () =>
      allocatePath({ directory: 'Notes', title }),
    );
  };
}

async function formatNote(note, { directory, imagePaths, pause }) {
  const { title, body, imageIds } = note;
  const root = '../'.repeat(directory.split('/').length);
  const imageUrls = new Map(
    imageIds
      .filter((imageId) => imagePaths.get(imageId))
      .map((imageId) => [getImageSource(imageId), root + encodeURI(imagePaths.get(imageId))]),
  );
  const document = JSON.parse(body);
  await pause();
  return formatMarkdown({ title, document, imageUrls, metadata: note });
}

/**
 * Writes every note and image to the backup, and the unlocked notes outside Trash as Markdown.
 * @param {import('./writeExport.js').ExportContext} context
 * @returns {Promise<{imageCount: number, missingImageCount: number}>}
 */
export async function writeNotes(context) {
  const { source, addCopy, backup, pause, advance } = context;
  const allocatePath = createPathAllocator();
  const findDirectory = createDirectoryFinder(source.records.noteFolders, allocatePath);
  const imagePaths = new Map();
  const lockedVariants = [];

  for (let index = 0; index < source.records.notes.length; index += NOTE_BATCH_SIZE) {
    const references = source.records.notes.slice(index, index + NOTE_BATCH_SIZE);
    const notes = await source.readWholeRecords(noteCollection.name, references);
    for (const note of notes.filter(({ locked }) => locked)) {
      lockedVariants.push(...listVariants(note));
    }
    await addImages(
      context,
      notes.filter(({ locked }) => !locked).flatMap(listVariants),
      imagePaths,
    );
    for (const note of notes) {
      await backup.addRecord(noteCollection.name, note);
      if (note.locked || note.deleted || isEmptyNote(note)) continue;
      const directory = findDirectory(note.folderId);
      const path = allocatePath({ directory, title: getNoteTitle(note), extension: '.md' });
      await addCopy(path, () => formatNote(note, { directory, imagePaths, pause }));
    }
    advance(references.length);
  }

  // A locked note shows the clear variant while an unlocked duplicate names the image.
  const privateVariants = lockedVariants.filter(({ imageId }) => !imagePaths.get(imageId));
  await addImages(context, privateVariants, imagePaths);
  const imageCount = [...imagePaths.values()].filter(Boolean).length;
  return { imageCount, missingImageCount: imagePaths.size - imageCount };
}
