import { LIMITS } from '@daysheaf/config';
import { MESSAGE_LIMITS } from '../messageLimits.js';
import { isRasterImage } from '../readContent.js';
import { collapseQuote } from './collapseQuote.js';
import { createPlaceholder, parsePixels } from './createPlaceholder.js';
import { enhanceText } from './enhanceText.js';
import { renderWithinLimits } from './renderWithinLimits.js';
import { normaliseUrl, sanitiseTree } from './sanitiseTree.js';
import { convertToThemeColour } from './themeColours.js';

/** @typedef {import('../readContent.js').MessageContent} MessageContent */

const REMOTE_SCHEMES = ['http', 'https'];
const MIN_SHRINKING_IMAGE_WIDTH = 200;

const formatDataUrl = ({ contentType, content }) =>
  `data:${contentType};base64,${content.toString('base64')}`;

// The frame limits an image to its own width, which would distort one with a fixed height.
function keepAspectRatio(attributes) {
  const [width, height] = [attributes.width, attributes.height].map(parsePixels);
  if (!(width >= MIN_SHRINKING_IMAGE_WIDTH && height)) return attributes;
  return { ...attributes, style: `${attributes.style}height:auto;aspect-ratio:${width}/${height}` };
}

// Counts every use of an image, since each one repeats its data.
function createImageBudget(maxBytes) {
  let remainingBytes = maxBytes;
  return function reserveBytes({ content }) {
    if (content.length > remainingBytes) return false;
    remainingBytes -= content.length;
    return true;
  };
}

function renderDisplayTree(tree, { findImage, subject, parts }) {
  const result = { hasRemoteContent: false, hasOwnColours: false, inlineIndexes: new Set() };
  const reserveBytes = createImageBudget(MESSAGE_LIMITS.inlineImageBytes);
  collapseQuote(tree.body, subject);
  enhanceText(tree.body);
  const html = sanitiseTree(tree, {
    resolveImage(url, attributes) {
      const image = findImage(url);
      if (image && reserveBytes(image)) {
        result.inlineIndexes.add(image.index);
        return formatDataUrl(image);
      }
      const remoteUrl = normaliseUrl(url, REMOTE_SCHEMES);
      if (!remoteUrl) return attributes ? createPlaceholder(attributes) : null;
      result.hasRemoteContent = true;
      return `${createPlaceholder(attributes)}#${remoteUrl}`;
    },
    adaptColour(property, value) {
      const themeValue = convertToThemeColour(property, value);
      result.hasOwnColours ||= themeValue === null;
      return themeValue ?? value;
    },
    adaptAttributes(tagName, attributes) {
      result.hasOwnColours ||= Boolean(attributes.bgcolor || attributes.background);
      return tagName === 'img' ? keepAspectRatio({ alt: '', ...attributes }) : attributes;
    },
  });
  if (html.length > MESSAGE_LIMITS.renderedLength) throw new RangeError('html is too long');
  // Apple Mail sends photos as inline parts that no HTML refers to. They also stay attachments.
  const photos = parts
    .filter((part) => part.contentDisposition === 'inline' && !part.related && isRasterImage(part))
    .filter((part) => !result.inlineIndexes.has(part.index) && reserveBytes(part))
    .map((part) => `<p><img alt="Attached image" src="${formatDataUrl(part)}" /></p>`);
  return { ...result, html: html + photos.join('') };
}

function renderForwardedTree(tree, findImage) {
  const inlineIndexes = new Set();
  const reserveBytes = createImageBudget(LIMITS.mailAttachmentBytes);
  const html = sanitiseTree(tree, {
    resolveImage(url) {
      const image = findImage(url);
      if (!image) return normaliseUrl(url, REMOTE_SCHEMES);
      if (!image.cid) return reserveBytes(image) ? formatDataUrl(image) : null;
      inlineIndexes.add(image.index);
      return `cid:${image.cid}`;
    },
    adaptColour: (_, value) => value,
    adaptAttributes: (_, attributes) => attributes,
  });
  return { html, inlineIndexes };
}

/**
 * Renders a message for `MessageFrame`. A remote image is written as a placeholder's data URL with
 * the remote URL as its fragment, so the HTML requests nothing until the frame removes that prefix.
 * @param {MessageContent} content
 * @param {{subject: string, parts: import('../readMime.js').MimePart[]}} message
 * @returns {{html: string, hasRemoteContent: boolean, hasOwnColours: boolean,
 *   inlineIndexes: Set<number>}}
 */
export function renderForDisplay(content, message) {
  return renderWithinLimits(content, (tree) => renderDisplayTree(tree, { ...content, ...message }));
}

/**
 * Renders a message for its recipients' clients, with its `cid:` links and remote images.
 * @param {MessageContent} content
 * @returns {{html: string, inlineIndexes: Set<number>}}
 */
export function renderForForwarding(content) {
  return renderWithinLimits(content, (tree) => renderForwardedTree(tree, content.findImage));
}
