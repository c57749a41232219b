import { unescape } from 'node:querystring';
import { PLAIN_TEXT_MARKER } from './html/formatPlainText.js';
import { extractText } from './html/extractText.js';
import { MESSAGE_LIMITS } from './messageLimits.js';

const DATA_IMAGE_PATTERN = /(?<=["'(=])data:(image\/[\w+.-]{1,20});base64,([\w+/=\s%]*)/gi;
const RASTER_TYPE_PATTERN = /^image\/(?:p?jpe?g|(?:x-)?png|gif|webp|bmp|avif)$/i;

/** Whether every browser can show a part as an image. */
export const isRasterImage = ({ contentType }) => RASTER_TYPE_PATTERN.test(contentType);

/**
 * @typedef {object} MessageContent
 * @property {string} text
 * @property {string} html Not sanitised. Empty for a plain-text message.
 * @property {(url: string) => {contentType: string, content: Buffer, index?: number} | undefined}
 *   findImage Finds the raster image that the message holds for a URL in `html`.
 * @property {boolean} isShortened
 */

const normaliseKey = (url) => unescape(url.trim()).replace(/^cid:/i, 'cid:');
const truncate = (text, maxLength) => text.slice(0, maxLength).toWellFormed();

function indexPartsByUrl(parts) {
  const entries = parts.flatMap((part) => [
    [part.cid && `cid:${part.cid}`, part],
    [part.headers.get('content-location'), part],
  ]);
  return new Map(
    entries
      .filter(([url]) => url && typeof url === 'string')
      .map(([url, part]) => [normaliseKey(url), part])
      .reverse(),
  );
}

/**
 * Reads the body of a message within `MESSAGE_LIMITS`.
 * @param {Awaited<ReturnType<typeof import('./readMime.js').readMime>>} mime
 * @returns {MessageContent}
 */
export function readContent(mime) {
  const imagesByUrl = indexPartsByUrl(mime.parts);
  // Images that are written into the HTML count towards the limit on images, not that on markup.
  const fullHtml = mime.html.replace(DATA_IMAGE_PATTERN, (_, contentType, data, index) => {
    const url = `data:,${index}`;
    imagesByUrl.set(url, { contentType, content: Buffer.from(unescape(data), 'base64') });
    return url;
  });
  const html = truncate(fullHtml, MESSAGE_LIMITS.htmlLength).trim();
  const hasWholeText = mime.text.trim() && !html.includes(PLAIN_TEXT_MARKER);
  const fullText = hasWholeText ? mime.text : extractText(html);
  const text = truncate(fullText, MESSAGE_LIMITS.textLength);
  return {
    text,
    html,
    findImage(url) {
      const image = imagesByUrl.get(normaliseKey(url));
      const isUntyped = image?.contentType === 'application/octet-stream';
      return image && (isUntyped || isRasterImage(image)) ? image : undefined;
    },
    isShortened:
      mime.isIncomplete ||
      fullHtml.length > MESSAGE_LIMITS.htmlLength ||
      fullText.length > text.length,
  };
}
