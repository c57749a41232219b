import { ServiceError } from '@daysheaf/core';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { throwFileError } from '../device/throwFileError.js';
import {
  assertSourceSize,
  fitImage,
  LOSSY_QUALITY,
  parseDataUrlType,
  throwImageError,
} from './fitImage.js';

/**
 * All methods encode the upright pixels anew, without metadata, and resolve to a file in Base64
 * within `LIMITS.noteImageBytes`. They reject with `imageTooLarge` or `imageUnreadable`.
 * @typedef {object} Images
 * @property {(source: 'library' | 'camera') => Promise<string | null>} pickImage Null when it is
 *   cancelled. The camera can reject with `cameraDenied` or `cameraUnavailable`.
 * @property {(source: string | Blob) => Promise<string>} scaleImage Takes a Base64 data URL, or in
 *   a browser also a Blob.
 * @property {(bytes: Uint8Array, contentType: string) => Promise<string>} scaleImageFile
 */

// At full quality, the picker copies the file instead of encoding it a second time.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

async function renderImage(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

// JPEG would turn transparent pixels black on Android.
async function encodeImage(source, { isLossless, ...size }) {
  const image = await renderImage(source, size);
  try {
    const format = isLossless ? SaveFormat.PNG : SaveFormat.WEBP;
    const { uri, base64 } = await image.saveAsync({
      format,
      compress: LOSSY_QUALITY,
      base64: true,
    });
    new File(uri).delete();
    return base64;
  } finally {
    image.release();
  }
}

async function scaleSource(uri, type) {
  const image = await renderImage(uri).catch(throwImageError);
  const { width, height } = image;
  return fitImage({ width, height, type }, (options) => encodeImage(image, options))
    .catch(throwImageError)
    .finally(() => image.release());
}

async function launchCamera() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new ServiceError('cameraDenied', 'The camera permission is not granted.');
  return launchCameraAsync(PICKER_OPTIONS).catch((cause) => {
    // Before Android 10, the camera also asks for the storage permission.
    const isDenied = cause.code === 'ERR_USER_REJECTED_PERMISSIONS';
    const reason = isDenied ? 'cameraDenied' : 'cameraUnavailable';
    throw new ServiceError(reason, 'The camera could not be opened.', { cause });
  });
}

// The system's photo picker needs no permission.
async function pickImage(source) {
  const { canceled, assets } = await (source === 'camera'
    ? launchCamera()
    : launchImageLibraryAsync(PICKER_OPTIONS).catch(throwFileError));
  if (canceled) return null;
  const [{ uri, mimeType }] = assets;
  const cachedCopy = new File(uri);
  try {
    assertSourceSize(cachedCopy.size);
    return await scaleSource(uri, mimeType);
  } finally {
    cachedCopy.delete();
  }
}

const scaleImage = async (dataUrl) => scaleSource(dataUrl, parseDataUrlType(dataUrl));

let sourceFileCount = 0;

// Encoding a large source in Base64 would block the UI thread. The loaders cache images by URL.
async function scaleImageFile(bytes, contentType) {
  assertSourceSize(bytes.length);
  const file = new File(Paths.cache, `image-source-${Date.now()}-${++sourceFileCount}`);
  try {
    file.write(bytes);
    return await scaleSource(file.uri, contentType);
  } finally {
    if (file.exists) file.delete();
  }
}

/**
 * Creates the adapter for the phone's photo picker, camera and image codecs.
 * @returns {Images}
 */
export function createImages() {
  return { pickImage, scaleImage, scaleImageFile };
}
