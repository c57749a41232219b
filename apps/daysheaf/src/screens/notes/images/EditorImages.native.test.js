import { LIMITS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { addNoteImage, readNoteImage, restoreNoteImage } from '@daysheaf/store/notes';
import { showToast } from '@daysheaf/ui';
import { EditorImages } from './EditorImages.js';

jest.mock('@daysheaf/ui', () => ({ showToast: jest.fn() }));
jest.mock('@daysheaf/store/notes', () => ({
  addNoteImage: jest.fn(),
  readNoteImage: jest.fn(),
  restoreNoteImage: jest.fn(),
}));

const DATA_URL = 'data:image/jpeg;base64,/9j/';
const KEY = { id: 'key' };
const NOTE = { imageIds: ['image'] };
const services = { images: { pickImage: jest.fn() }, logger: { warn: jest.fn() } };

let images;
beforeEach(() => {
  jest.resetAllMocks();
  images = new EditorImages({ noteId: 'note', dispatch: async (result) => result, services });
  readNoteImage.mockImplementation(async (imageId, key) => {
    if (key === KEY) return DATA_URL;
    throw new ServiceError('keyRequired', 'key is missing.', { details: { keyId: KEY.id } });
  });
});

test('explains a refused camera, and says nothing when the picker is cancelled', async () => {
  services.images.pickImage.mockResolvedValueOnce(null);
  expect(await images.pickImage('camera')).toBeNull();
  expect(showToast).not.toHaveBeenCalled();
  services.images.pickImage.mockRejectedValueOnce(new ServiceError('cameraDenied', 'Denied.'));
  expect(await images.pickImage('camera')).toBeNull();
  expect(showToast.mock.calls[0][0].message).toContain('Settings');
  expect(addNoteImage).not.toHaveBeenCalled();
});

test('opens no picker for a note that has the most images', async () => {
  images.update({ note: { imageIds: Array(LIMITS.noteImageCount).fill('image') } });
  expect(await images.pickImage('library')).toBeNull();
  expect(services.images.pickImage).not.toHaveBeenCalled();
  expect(showToast.mock.calls[0][0].message).toContain('200 images');
});

test('stores an image again when Undo brings it back', async () => {
  images.update({ note: NOTE, key: KEY });
  await images.loadImage('image');
  images.update({ note: { imageIds: [] }, key: KEY });
  expect(restoreNoteImage).not.toHaveBeenCalled();
  images.update({ note: NOTE, key: KEY });
  expect(restoreNoteImage.mock.calls).toEqual([['image', DATA_URL]]);
});

test('forgets the decrypted images when the note is locked again', async () => {
  images.update({ note: { ...NOTE, locked: true }, key: KEY });
  await images.loadImage('image');
  images.update({ note: { ...NOTE, locked: true } });
  await expect(images.loadImage('image')).rejects.toMatchObject({ reason: 'keyRequired' });
});

test('offers, without prompting, to unlock an image that exists only encrypted', async () => {
  const requestNoteKey = jest.fn(async () => KEY);
  images.update({ note: NOTE, requestNoteKey });
  await expect(images.loadImage('image')).rejects.toMatchObject({ reason: 'keyRequired' });
  expect(requestNoteKey).not.toHaveBeenCalled();
  await showToast.mock.calls[0][0].action.onPress();
  expect(await images.loadImage('image')).toBe(DATA_URL);
});
