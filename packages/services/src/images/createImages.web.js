import { toByteArray } from 'base64-js';
import { pickFiles } from '../device/createFileSystem.web.js';
import {
  assertSourceSize,
  fitImage,
  LOSSY_QUALITY,
  parseDataUrlType,
  throwImageError,
} from './fitImage.js';

const getPayload = (dataUrl) => dataUrl.slice(dataUrl.indexOf(',') + 1);

// Safari cannot encode WebP, so transparent pixels of a lossy image become white. `toDataURL`
// would block the UI thread.
async function encodeBitmap(bitmap, { width, height, isLossless }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.fillStyle = 'white';
  if (!isLossless) context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  const blob = await new Promise((resolve) =>
    canvas.toBlob(resolve, isLossless ? 'image/png' : 'image/jpeg', LOSSY_QUALITY),
  );
  const reader = new FileReader();
  await new Promise((onload, onerror) =>
    Object.assign(reader, { onload, onerror }).readAsDataURL(blob),
  );
  return getPayload(reader.result);
}

function createBlob(dataUrl) {
  const type = parseDataUrlType(dataUrl);
  return new Blob([toByteArray(getPayload(dataUrl))], { type });
}

// expo-image-manipulator's web version keeps a full-size PNG of each source in memory for good.
async function scaleSource(source) {
  const blob = typeof source === 'string' ? createBlob(source) : source;
  assertSourceSize(blob.size);
  const bitmap = await createImageBitmap(blob);
  const { width, height } = bitmap;
  return fitImage({ width, height, type: blob.type }, (options) =>
    encodeBitmap(bitmap, options),
  ).finally(() => bitmap.close());
}

const scaleImage = (source) => scaleSource(source).catch(throwImageError);

/**
 * Creates the adapter for the browser's file input and canvas.
 * @returns {import('./createImages.js').Images}
 */
export function createImages() {
  return {
    async pickImage() {
      const [file] = await pickFiles({ type: 'image/*' });
      return file ? scaleImage(file) : null;
    },
    scaleImage,
    scaleImageFile: (bytes, type) => scaleImage(new Blob([bytes], { type })),
  };
}
