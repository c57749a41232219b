import { LIMITS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';

const MAX_PIXEL_COUNT = 2_048 ** 2;
// A scrolling screenshot stays legible. WebP cannot hold a longer side.
const MAX_LONG_SIDE_LENGTH = 16_383;
const MAX_SCALE_STEP = 0.9;
const LOSSLESS_TYPES = ['image/png', 'image/gif'];

/** The quality of lossy encodings, from 0 to 1. */
export const LOSSY_QUALITY = 0.8;

const getDecodedByteCount = (base64) => Math.floor((base64.length * 3) / 4);

/**
 * Throws `imageTooLarge` for a source over `LIMITS.noteImageSourceBytes`.
 * @param {number} byteCount
 */
export function assertSourceSize(byteCount) {
  if (byteCount <= LIMITS.noteImageSourceBytes) return;
  throw new ServiceError('imageTooLarge', `byteCount ${byteCount} exceeds noteImageSourceBytes.`);
}

/**
 * Rethrows a failure to decode or encode an image as a `ServiceError`.
 * @param {Error} [cause]
 * @returns {never}
 */
export function throwImageError(cause) {
  if (cause instanceof ServiceError) throw cause;
  throw new ServiceError('imageUnreadable', 'The source is not a supported image.', { cause });
}

/**
 * @param {string} dataUrl
 * @returns {string} Its media type. Throws for any other URL, which a decoder would download, and
 *   as `assertSourceSize` does.
 */
export function parseDataUrlType(dataUrl) {
  const [, type] = /^data:(image\/[\w.+-]+);base64,/.exec(dataUrl) ?? throwImageError();
  assertSourceSize(getDecodedByteCount(dataUrl));
  return type;
}

/**
 * Encodes an image within `LIMITS.noteImageBytes`. A drawing stays lossless if it fits.
 * @param {{width: number, height: number, type?: string}} source
 * @param {(options: {width: number, height: number, isLossless: boolean}) => Promise<string>} encode
 * @returns {Promise<string>} The first result of `encode` that fits, in Base64.
 */
export async function fitImage({ width, height, type }, encode) {
  let isLossless = LOSSLESS_TYPES.includes(type);
  let scale = Math.min(
    1,
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
    MAX_LONG_SIDE_LENGTH / Math.max(width, height),
  );
  const scaleLength = (length) => Math.max(1, Math.round(length * scale));
  for (;;) {
    const size = { width: scaleLength(width), height: scaleLength(height) };
    const content = await encode({ ...size, isLossless });
    const ratio = LIMITS.noteImageBytes / getDecodedByteCount(content);
    if (ratio >= 1) return content;
    if (!isLossless) scale *= MAX_SCALE_STEP * Math.sqrt(ratio);
    isLossless = false;
  }
}
