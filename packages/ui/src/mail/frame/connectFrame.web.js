import { FONT_FAMILIES } from '@daysheaf/config';
import { isSafeUrl } from '@daysheaf/core/isSafeUrl';
import { FRAME_FONT_FAMILY } from './createFrameDocument.js';

// Content that would be smaller than this scrolls sideways instead.
const MIN_SCALE = 0.45;
const WEIGHTS_BY_FAMILY = new Map([
  [FONT_FAMILIES.regular, '400'],
  [FONT_FAMILIES.semibold, '600'],
  [FONT_FAMILIES.bold, '700'],
]);

let fontFaces = [];

// The app loads these faces once for all frames, so the frame's policy can forbid every font.
function getFontFaces() {
  if (fontFaces.length > 0) return fontFaces;
  fontFaces = [...document.querySelectorAll('style')]
    .flatMap(({ sheet }) => [...(sheet?.cssRules ?? [])])
    .filter((rule) => rule instanceof CSSFontFaceRule)
    .flatMap(({ style }) => {
      const weight = WEIGHTS_BY_FAMILY.get(
        style.getPropertyValue('font-family').replaceAll('"', ''),
      );
      const source = style.getPropertyValue('src');
      return weight ? new FontFace(FRAME_FONT_FAMILY, source, { weight, display: 'swap' }) : [];
    });
  return fontFaces;
}

// Chromium does not restyle a frame when a face of another document finishes loading.
async function addFontFace(frameDocument, fontFace) {
  if (fontFace.status !== 'loaded') await fontFace.load();
  frameDocument.fonts.add(fontFace);
}

function observeSize(frame, signal) {
  const { body, documentElement } = frame.contentDocument;
  const content = body.firstElementChild;
  let animationFrameId;

  function fitContent() {
    if (!frame.contentWindow || body.clientWidth === 0) return;
    content.style.zoom = '';
    const scale = body.clientWidth / body.scrollWidth;
    if (scale < 1 && scale >= MIN_SCALE) content.style.zoom = Math.floor(scale * 1_000) / 1_000;
    const scrollbarHeight = frame.contentWindow.innerHeight - documentElement.clientHeight;
    const overflowHeight = body.scrollHeight - body.clientHeight;
    const height = body.getBoundingClientRect().height + overflowHeight + scrollbarHeight;
    frame.style.height = `${Math.ceil(height)}px`;
  }

  // Resizing an observed element inside the observer's callback is reported as an error.
  function scheduleFit() {
    cancelAnimationFrame(animationFrameId);
    animationFrameId = requestAnimationFrame(fitContent);
  }

  const observer = new ResizeObserver(scheduleFit);
  observer.observe(body);
  observer.observe(frame);
  body.addEventListener('load', scheduleFit, { capture: true, signal });
  fitContent();
  signal.addEventListener('abort', () => {
    observer.disconnect();
    cancelAnimationFrame(animationFrameId);
  });
}

/**
 * Gives a loaded frame the app's font and the height of its content, and passes its links and its
 * Escape key to the app.
 * @param {HTMLIFrameElement} frame
 * @param {(url: string) => void} onOpenLink
 * @returns {() => void} Disconnects the frame.
 */
export function connectFrame(frame, onOpenLink) {
  const frameDocument = frame.contentDocument;
  const controller = new AbortController();
  const { signal } = controller;
  const addListener = (type, listener) =>
    frameDocument.addEventListener(type, listener, { signal });
  // A face that fails to load leaves the system font.
  Promise.allSettled(getFontFaces().map((fontFace) => addFontFace(frameDocument, fontFace)));
  addListener('click', (event) => {
    const link = event.target.closest('a[href]');
    if (!link) return;
    event.preventDefault();
    if (isSafeUrl(link.href)) onOpenLink(link.href);
  });
  for (const type of ['keydown', 'keyup']) {
    addListener(type, ({ key }) => {
      if (key === 'Escape') frame.dispatchEvent(new KeyboardEvent(type, { key, bubbles: true }));
    });
  }
  observeSize(frame, signal);
  return () => controller.abort();
}
