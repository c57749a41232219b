import { getImageSource, parseImageSource } from '@daysheaf/core/notes';
import { cleanPastedContent } from './cleanPastedContent.js';
import { insertImages } from './commands.js';

// A parsed document has no browsing context, so it runs no script and fetches nothing.
const parseHtml = (html) => new DOMParser().parseFromString(html, 'text/html').body;

/**
 * @param {import('@tiptap/core').Editor} editor
 * @param {{storeImage: Function, loadImage: Function}} host
 * @param {(imageId: string) => boolean} hasShown Whether this note has shown the image.
 * @returns {import('@tiptap/pm/view').EditorProps} The handlers of pasted and dropped content.
 */
export function createPasteHandlers(editor, host, hasShown) {
  const storedIds = new Set();
  const isOwnImage = (imageId) => hasShown(imageId) || storedIds.has(imageId);

  function needsStoring(image) {
    const imageId = parseImageSource(image.src);
    if (imageId) return !isOwnImage(imageId);
    // Google Docs draws the box of a checklist item as an image.
    return /^(data:image\/|blob:)/.test(image.src) && !image.matches('li[aria-checked] > img');
  }

  async function readImage({ src }) {
    // An image is encrypted and deleted with its note, so that of another note is copied.
    const imageId = parseImageSource(src);
    if (imageId) return host.loadImage(imageId);
    // WebKit replaces the images of pasted HTML with local blobs.
    return src.startsWith('blob:') ? (await fetch(src)).blob() : src;
  }

  async function pasteWithImages(body, images) {
    for (const image of images) {
      const imageId = await readImage(image).then(host.storeImage, () => null);
      if (editor.isDestroyed) return;
      if (imageId) {
        storedIds.add(imageId);
        image.src = getImageSource(imageId);
      } else {
        image.replaceWith(`[${image.alt || 'Image'}]`);
      }
    }
    editor.view.pasteHTML(body.innerHTML);
  }

  async function insertFiles(files, position) {
    const imageIds = [];
    for (const file of files) imageIds.push(await host.storeImage(file));
    if (imageIds.some(Boolean) && !editor.isDestroyed) {
      insertImages(editor, imageIds.filter(Boolean), position);
    }
  }

  function handleTransfer(transfer, position) {
    if (!transfer) return false;
    const body = parseHtml(transfer.getData('text/html'));
    // Word and Excel add a picture of the copied text, which the text takes precedence over.
    if (transfer.files.length > 0 && !body.textContent.trim()) {
      insertFiles([...transfer.files], position);
      return true;
    }
    const images = [...body.querySelectorAll('img')].filter(needsStoring);
    if (images.length === 0) return false;
    if (position !== undefined) editor.commands.setTextSelection(position);
    pasteWithImages(body, images);
    return true;
  }

  return {
    handlePaste: (_, event) => handleTransfer(event.clipboardData),
    handleDrop: (view, { dataTransfer, clientX: left, clientY: top }) =>
      handleTransfer(dataTransfer, view.posAtCoords({ left, top })?.pos),
    transformPastedHTML(html) {
      const body = parseHtml(html);
      cleanPastedContent(body, isOwnImage);
      return body.innerHTML;
    },
  };
}
