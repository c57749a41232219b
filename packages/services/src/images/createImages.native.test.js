import { LIMITS } from '@daysheaf/config';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { createImages } from './createImages.js';

const mockFileSizes = new Map();

jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.size = mockFileSizes.get(uri);
      this.delete = () => mockFileSizes.delete(uri);
    }
  },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { PNG: 'png', WEBP: 'webp' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const BYTES_PER_PIXEL = { png: 1, webp: 0.3 };
const { pickImage, scaleImage } = createImages();

let savedImages;
let unreleasedObjects;

function trackRelease(object) {
  unreleasedObjects.add(object);
  return Object.assign(object, { release: () => unreleasedObjects.delete(object) });
}

function createImageReference({ width, height }) {
  async function saveAsync({ format }) {
    const uri = `file:///saved-${savedImages.push({ width, height, format })}`;
    const file = Buffer.alloc(width * height * BYTES_PER_PIXEL[format]);
    mockFileSizes.set(uri, file.length);
    return { uri, base64: file.toString('base64') };
  }
  return trackRelease({ width, height, saveAsync });
}

/** Makes both pickers return a file. Without `size`, it cannot be decoded. */
function mockPickedFile({ size: sourceSize, mimeType = 'image/jpeg', byteCount = 1_000 }) {
  mockFileSizes.set('file:///picked', byteCount);
  const result = { canceled: false, assets: [{ uri: 'file:///picked', mimeType }] };
  launchImageLibraryAsync.mockResolvedValue(result);
  launchCameraAsync.mockResolvedValue(result);
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = sourceSize;
    const context = trackRelease({
      resize(newSize) {
        size = newSize;
        return context;
      },
      renderAsync: async () => (size ? createImageReference(size) : Promise.reject(new Error())),
    });
    return context;
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  savedImages = [];
  unreleasedObjects = new Set();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

afterEach(() => {
  expect([...mockFileSizes.keys()]).toEqual([]);
  expect(unreleasedObjects.size).toBe(0);
});

test.each(['library', 'camera'])('scales a photo from the %s to the limit', async (source) => {
  mockPickedFile({ size: { width: 3_000, height: 4_000 } });
  const byteCount = Buffer.from(await pickImage(source), 'base64').length;
  expect(byteCount).toBeLessThanOrEqual(LIMITS.noteImageBytes);
  expect(byteCount).toBeGreaterThan(LIMITS.noteImageBytes / 2);
  const { width, height } = savedImages.at(-1);
  expect(width / height).toBeCloseTo(0.75);
});

test.each([
  [500, ['png']],
  [1_000, ['png', 'webp']],
])('keeps the size and transparency of a PNG of %d pixels square', async (width, formats) => {
  mockPickedFile({ size: { width, height: width }, mimeType: 'image/png' });
  await pickImage('library');
  expect(savedImages).toEqual(formats.map((format) => ({ width, height: width, format })));
});

test('refuses an oversized file without decoding it', async () => {
  mockPickedFile({ byteCount: LIMITS.noteImageSourceBytes + 1 });
  await expect(pickImage('library')).rejects.toMatchObject({ reason: 'imageTooLarge' });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test('refuses a file that cannot be decoded', async () => {
  mockPickedFile({});
  await expect(pickImage('library')).rejects.toMatchObject({ reason: 'imageUnreadable' });
});

test.each(['https://example.test/a.png', 'file:///picked', 'data:text/plain;base64,AAAA'])(
  'does not open the pasted source %s',
  async (source) => {
    await expect(scaleImage(source)).rejects.toMatchObject({ reason: 'imageUnreadable' });
    expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
  },
);

test('tells a cancelled, a missing and a refused camera apart', async () => {
  launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickImage('camera')).toBeNull();
  launchCameraAsync.mockRejectedValueOnce(new Error('Camera not available'));
  await expect(pickImage('camera')).rejects.toMatchObject({ reason: 'cameraUnavailable' });
  launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await expect(pickImage('camera')).rejects.toMatchObject({ reason: 'cameraDenied' });
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(pickImage('camera')).rejects.toMatchObject({ reason: 'cameraDenied' });
});
