import { getNoteTitle } from '@daysheaf/core';
import { createNoteContent, getImageSource } from '@daysheaf/core/notes';

/**
 * Hands a note as a Markdown file to the share sheet or the browser's downloads.
 * @param {object} note
 * @param {string} note.title
 * @param {object} note.document
 * @param {(imageId: string) => Promise<string>} note.loadImage Resolves to a data URL.
 * @returns {Function} A thunk that resolves to `{missingImageCount}`: an image that cannot be
 *   loaded does not keep the text from being exported.
 */
export function exportNote({ title, document, loadImage }) {
  return async (dispatch, getState, { services }) => {
    const { createMarkdownFile, formatMarkdown } = await import('@daysheaf/formats/files');
    const { imageIds, preview } = createNoteContent(document);
    const results = await Promise.allSettled(
      imageIds.map(async (imageId) => [getImageSource(imageId), await loadImage(imageId)]),
    );
    const imageUrls = new Map(results.map(({ value }) => value).filter(Boolean));
    const markdown = formatMarkdown({ title, document, imageUrls });
    await services.fileSystem.saveFile(
      createMarkdownFile(getNoteTitle({ title, preview, locked: false }), markdown),
    );
    return { missingImageCount: imageIds.length - imageUrls.size };
  };
}
