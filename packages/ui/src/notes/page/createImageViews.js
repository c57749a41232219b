import { parseImageSource } from '@daysheaf/core/notes';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 120_000;

/**
 * Shows image nodes from the data URLs of `loadImage`, never from their own `src`.
 * @param {(imageId: string) => Promise<string>} loadImage Called once for each image that loads.
 * @returns {{createNodeView: Function, hasShown: (imageId: string) => boolean}}
 */
export function createImageViews(loadImage) {
  const loadsById = new Map();

  function createNodeView({ attrs }) {
    const imageId = parseImageSource(attrs.src);
    const dom = document.createElement('figure');
    const listeners = new AbortController();
    let retryDelayMs = FIRST_RETRY_DELAY_MS;
    let retryTimer;

    function showStatus(status, text) {
      dom.dataset.status = status;
      dom.textContent = text;
    }

    async function showImage() {
      clearTimeout(retryTimer);
      showStatus('loading', 'Loading image…');
      try {
        if (!loadsById.get(imageId)) loadsById.set(imageId, loadImage(imageId));
        const image = new Image();
        image.alt = attrs.alt || 'Image';
        image.src = await loadsById.get(imageId);
        image.onerror = () => showStatus('invalid', 'This image can’t be shown.');
        showStatus('loaded', '');
        dom.append(image);
      } catch {
        loadsById.set(imageId, null);
        showStatus('failed', 'This image isn’t on this device yet. Tap to try again.');
        if (!listeners.signal.aborted) retryTimer = setTimeout(showImage, retryDelayMs);
        retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      }
    }

    const retryLoad = () => dom.dataset.status === 'failed' && showImage();
    dom.addEventListener('click', retryLoad);
    window.addEventListener('online', retryLoad, { signal: listeners.signal });
    if (imageId) showImage();
    else showStatus('invalid', 'This image can’t be shown.');

    return {
      dom,
      ignoreMutation: () => true,
      destroy() {
        listeners.abort();
        clearTimeout(retryTimer);
      },
    };
  }

  return { createNodeView, hasShown: (imageId) => loadsById.has(imageId) };
}
