import { MINUTE_MS } from '@daysheaf/config';
import { deleteRecords } from '../../../index.js';
import { dumpDevice, signInNoteDevices } from '../../testSupport/noteDevices.js';
import { DATA_URL, duplicateNote, insertImage, setImages } from '../../testSupport/noteImages.js';
import { advanceTime, useFakeTime } from '../../testSupport/testDevices.js';
import { createNote, readNoteImage } from '../index.js';
import { selectImageEntries } from './noteImageState.js';

let account;
let phone;
let laptop;

useFakeTime();
beforeEach(async () => {
  ({ account, phone, laptop } = await signInNoteDevices());
  await phone.run(createNote({ id: 'note' }));
});

async function purgeNote(id = 'note') {
  account.purgeRecord('notes', id);
  await advanceTime();
}

const countEntries = (device) => device.select(selectImageEntries).length;

test('a purge removes the current and earlier images from every cache, but Trash keeps them', async () => {
  await insertImage(phone);
  await laptop.run(readNoteImage(await insertImage(phone)));
  await phone.run(deleteRecords([{ collection: 'notes', id: 'note' }]));
  expect([phone, laptop].map(countEntries)).toEqual([2, 1]);
  await purgeNote();
  for (const device of [phone, laptop]) expect(await dumpDevice(device)).not.toContain('MARKER');
});

test('an image stays until the last note that names it is purged', async () => {
  await insertImage(phone);
  const id = await duplicateNote(phone);
  await purgeNote();
  expect(countEntries(phone)).toBe(1);
  await purgeNote(id);
  expect(countEntries(phone)).toBe(0);
});

test('an offline edit that recreates the note uploads its image again', async () => {
  const imageId = await insertImage(phone);
  await phone.setOnline(false);
  await setImages(phone, [imageId, 'other']);
  await purgeNote();
  account.cacheDocuments.clear();
  await phone.setOnline(true);
  await advanceTime(10 * MINUTE_MS);
  expect(await laptop.run(readNoteImage(imageId))).toBe(DATA_URL);
});
