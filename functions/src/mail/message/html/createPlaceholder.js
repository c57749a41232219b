import escapeHtml from 'escape-html';
import { normaliseLine } from '../parseHeaders.js';

const DEFAULT_WIDTH = 300;
const LABEL_HEIGHT = 40;
const CHARACTER_WIDTH = 7;
const MIN_VISIBLE_SIZE = 16;

/** @returns {number | undefined} The pixels that a `width` or `height` attribute states. */
export const parsePixels = (value) =>
  /^\d{1,4}(?:\.\d+)?(?:px)?$/.test(value) ? parseInt(value, 10) : undefined;

function formatSvgUrl(attributes, content = '') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`;
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

function formatLabel(text, width) {
  const maxLength = Math.floor(width / CHARACTER_WIDTH) - 1;
  const label = text.length > maxLength ? `${normaliseLine(text, maxLength - 1)}…` : text;
  return `<text x="50%" y="50%" dy=".35em" text-anchor="middle" font-family="sans-serif" font-size="14" fill="#565e6c">${escapeHtml(label)}</text>`;
}

/**
 * Draws what replaces an image that is not shown: a box of its size with its alternative text.
 * Spacers, tracking pixels and backgrounds become transparent.
 * @param {{width?: string, height?: string, alt?: string}} [attributes]
 * @returns {string} A data URL.
 */
export function createPlaceholder(attributes = {}) {
  const text = normaliseLine(attributes.alt ?? '', 200);
  const width = parsePixels(attributes.width);
  const statedHeight = parsePixels(attributes.height);
  if (!text && !statedHeight) return formatSvgUrl('width="1" height="0"');

  const height = statedHeight ?? Math.min(width ?? LABEL_HEIGHT, LABEL_HEIGHT);
  // Without a width the box has no aspect ratio, so it keeps its height when a style widens it.
  const size = `${width && statedHeight ? `width="${width}" ` : ''}height="${height}"`;
  if (Math.min(width ?? height, height) < MIN_VISIBLE_SIZE) return formatSvgUrl(size);
  const box = '<rect width="100%" height="100%" rx="4" fill="#eceef1"/>';
  return formatSvgUrl(size, box + (text && formatLabel(text, width ?? DEFAULT_WIDTH)));
}
