import { LIMITS } from '@daysheaf/config';
import { connectToEmulators } from '../../dev/control/connectToEmulators.js';
import { getStackPorts } from '../../dev/stack/environment.js';
import {
  chooseMenuItem,
  expect,
  expectAccessible,
  expectSyncStatus,
  getButton,
  getDialog,
  openTool,
} from '../pages/app.js';
import { enterPasscode } from '../pages/lock.js';
import {
  chooseNoteAction,
  closeNote,
  createEncryptedNoteEntry,
  getNoteBody,
  KEY_ENTRY,
  openNote,
} from '../pages/noteEditor.js';
import { getNoteRow } from '../pages/notes.js';
import { PNG_DATA_URL, test as richTextTest, transferContent } from '../pages/richText.js';

const PNG_PREFIX = 'iVBOR';
const LOCATION = 'GPS 38.7139 N';

const test = richTextTest.extend({
  /** Resolves to the account's image documents. */
  readServerImages: ({ email }, use) =>
    use(async () => {
      const { auth, firestore } = connectToEmulators(getStackPorts());
      const { uid } = await auth.getUserByEmail(email);
      const { docs } = await firestore.collection(`users/${uid}/noteImages`).get();
      return docs.map((snapshot) => snapshot.data());
    }),

  /** Asserts the `keyId` of each image document. */
  expectServerKeyIds: ({ readServerImages }, use) =>
    use((keyIds) =>
      expect
        .poll(async () => (await readServerImages()).map(({ keyId }) => keyId), { timeout: 60_000 })
        .toEqual(keyIds),
    ),

  /** Signs in on another device and resolves to its page, which shows the Notes screen. */
  openSecondDevice: ({ openDevice, signIn }, use) =>
    use(async () => {
      const page = await signIn(await openDevice());
      await openTool(page, 'Notes');
      return page;
    }),
});

const getImages = (page) => getNoteBody(page).getByRole('img', { name: 'Image' });

async function pasteImage(page) {
  await transferContent(getNoteBody(page), { fileUrls: [PNG_DATA_URL] });
  await expect(getImages(page)).toHaveJSProperty('naturalWidth', 1);
}

async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add image').click();
  await (await chooser).setFiles(file);
}

/** Draws noise, which compresses badly, beside a left edge that is transparent or else blue. */
async function createPhoto(page, { width, height, mimeType }) {
  const dataUrl = await page.evaluate(
    ([size, type]) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      const noise = context.createImageData(size.width, size.height);
      for (let index = 0; index < noise.data.length; index += 1) {
        noise.data[index] = index % 4 === 3 ? 255 : Math.random() * 255;
      }
      context.putImageData(noise, size.width / 4, 0);
      context.fillStyle = 'blue';
      if (type === 'image/jpeg') context.fillRect(0, 0, size.width / 4, size.height);
      return canvas.toDataURL(type);
    },
    [{ width, height }, mimeType],
  );
  return { name: 'photo', mimeType, buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** Adds an Exif segment that turns a JPEG clockwise by 90 degrees and holds `LOCATION`. */
function addExif(jpeg) {
  const tiff = Buffer.from('4d4d002a00000008000101120003000000010006000000000000', 'hex');
  const payload = Buffer.concat([Buffer.from('Exif\0\0'), tiff, Buffer.from(LOCATION)]);
  const header = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

/** Resolves to an image's aspect ratio and the colour of its top right or top left pixel. */
const inspectImage = (image, corner) =>
  image.evaluate(async (element, isRight) => {
    await element.decode();
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(element, isRight ? 1 - element.naturalWidth : 0, 0);
    const channels = [...context.getImageData(0, 0, 1, 1).data].map((value) => value > 127);
    return { ratio: element.naturalWidth / element.naturalHeight, channels: channels.map(Number) };
  }, corner === 'right');

/** Resolves to every value in the page's IndexedDB databases, as one text. */
const dumpStorage = async (page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('a pasted image and a file reach a second device, and Undo restores a removed one', async ({
  page,
  openDraft,
  openSecondDevice,
  expectServerKeyIds,
}) => {
  const body = await openDraft();
  await pasteImage(page);
  await chooseFile(page, await createPhoto(page, { width: 40, height: 20, mimeType: 'image/png' }));
  await expect(getImages(page)).toHaveCount(2);
  expect(await inspectImage(getImages(page).last())).toEqual({ ratio: 2, channels: [0, 0, 0, 0] });
  await expectServerKeyIds([null, null]);
  await expectAccessible(page);

  const otherPage = await openSecondDevice();
  await openNote(otherPage, 'Draft');
  await expect(getImages(otherPage)).toHaveCount(2);
  await body.press('Control+a');
  await body.press('Delete');
  await expect(getImages(otherPage)).toHaveCount(0);
  await getButton(page, 'Undo typing').click();
  await expect(getImages(otherPage).last()).toHaveJSProperty('naturalWidth', 40);
});

test('a large photo is scaled and turned upright, and loses its metadata', async ({
  page,
  openDraft,
  readServerImages,
  expectServerKeyIds,
}) => {
  await openDraft();
  const photo = await createPhoto(page, { width: 4_000, height: 3_000, mimeType: 'image/jpeg' });
  expect(photo.buffer.length).toBeGreaterThan(10 * LIMITS.noteImageBytes);
  await chooseFile(page, { ...photo, buffer: addExif(photo.buffer) });
  expect(await inspectImage(getImages(page), 'right')).toEqual({
    ratio: expect.closeTo(0.75),
    channels: [0, 0, 1, 1],
  });
  await expectServerKeyIds([null]);
  const storedFile = Buffer.from((await readServerImages())[0].content, 'base64');
  expect(storedFile.length).toBeLessThanOrEqual(LIMITS.noteImageBytes);
  expect(storedFile.includes(LOCATION)).toBe(false);
});

test('the transparent part of a large drawing turns white', async ({ page, openDraft }) => {
  await openDraft();
  const size = { width: 800, height: 800 };
  await chooseFile(page, await createPhoto(page, { ...size, mimeType: 'image/png' }));
  expect(await inspectImage(getImages(page))).toEqual({ ratio: 1, channels: [1, 1, 1, 1] });
});

test('a file that is no image or too large is refused', async ({ page, openDraft }) => {
  const body = await openDraft({ text: 'Kept' });
  await chooseFile(page, { name: 'a.png', mimeType: 'image/png', buffer: Buffer.from('text') });
  await expect(page.getByText('That isn’t an image Daysheaf can open.')).toBeVisible();

  await body.evaluate((element, byteCount) => {
    const clipboardData = new DataTransfer();
    clipboardData.items.add(new File([new Uint8Array(byteCount)], 'a.png', { type: 'image/png' }));
    element.dispatchEvent(new ClipboardEvent('paste', { bubbles: true, clipboardData }));
  }, LIMITS.noteImageSourceBytes + 1);
  await expect(page.getByText('That image is over 50 MB.')).toBeVisible();
  await expect(body).toHaveText('Kept');
});

test('an image added offline survives a reload, and replaces a placeholder once uploaded', async ({
  page,
  openDraft,
  openSecondDevice,
  setBackendReachable,
}) => {
  await openDraft();
  await setBackendReachable(page, false);
  await pasteImage(page);
  await closeNote(page);
  await expectSyncStatus(page, 'Offline, 2 pending');
  await expect(page).toHaveURL(/\/notes$/);
  await page.reload();
  await expectSyncStatus(page, 'Offline, 2 pending');
  await openNote(page, 'Draft');
  await expect(getImages(page)).toHaveJSProperty('naturalWidth', 1);
  await closeNote(page);

  await page.route(/:commit/, (route) =>
    route.request().postData()?.includes('/noteImages/') ? route.abort() : route.fallback(),
  );
  await setBackendReachable(page, true);
  await expectSyncStatus(page, '1 pending');
  const otherPage = await openSecondDevice();
  const otherBody = await openNote(otherPage, 'Draft');
  await expect(otherBody).toContainText('This image isn’t on this device yet.');
  await page.unroute(/:commit/);
  await expect(getImages(otherPage)).toHaveJSProperty('naturalWidth', 1, { timeout: 60_000 });
});

test('locking encrypts an image everywhere, and removing the lock reverses that', async ({
  page,
  openDraft,
  openSecondDevice,
  expectServerKeyIds,
}) => {
  await openDraft({}, [KEY_ENTRY]);
  await pasteImage(page);
  await expectServerKeyIds([null]);
  const otherPage = await openSecondDevice();
  await openNote(otherPage, 'Draft');
  await expect(getImages(otherPage)).toBeVisible();
  await closeNote(otherPage);
  expect(await dumpStorage(otherPage)).toContain(PNG_PREFIX);

  await chooseNoteAction(page, 'Lock note');
  await enterPasscode(page);
  await expectServerKeyIds([KEY_ENTRY.id]);
  for (const device of [page, otherPage]) {
    await expect.poll(() => dumpStorage(device)).not.toContain(PNG_PREFIX);
  }

  await getNoteRow(otherPage, 'Draft').click();
  await enterPasscode(otherPage);
  await expect(getImages(otherPage)).toHaveJSProperty('naturalWidth', 1);
  await chooseNoteAction(otherPage, 'Remove lock');
  await expectServerKeyIds([null, KEY_ENTRY.id]);
  await expect(getImages(page)).toHaveJSProperty('naturalWidth', 1, { timeout: 60_000 });
});

test('an image added to a locked note is never clear, until it is pasted into another', async ({
  page,
  openDraft,
  readServerImages,
  expectServerKeyIds,
}) => {
  const sentBodies = [];
  page.on('request', (request) => sentBodies.push(request.postData()));
  await openDraft({}, [KEY_ENTRY, createEncryptedNoteEntry('bank', { title: 'Bank' })]);
  await closeNote(page);
  await getNoteRow(page, 'Bank').click();
  await enterPasscode(page);
  await getNoteBody(page).click();
  await pasteImage(page);
  await expectServerKeyIds([KEY_ENTRY.id]);
  expect(sentBodies.join() + (await dumpStorage(page))).not.toContain(PNG_PREFIX);
  await closeNote(page);

  const [{ imageId }] = await readServerImages();
  const body = await openNote(page, 'Draft');
  await body.click();
  await transferContent(body, { html: `<img src="daysheaf-image:${imageId}">` });
  await expect(getImages(page)).toHaveJSProperty('naturalWidth', 1);
});

test('an image stays while its note is in Trash, and Empty Trash deletes it', async ({
  page,
  openDraft,
  expectServerKeyIds,
}) => {
  await openDraft();
  await pasteImage(page);
  await chooseNoteAction(page, 'Delete');
  await expectServerKeyIds([null]);
  expect(await dumpStorage(page)).toContain(PNG_PREFIX);

  await chooseMenuItem(page, 'Trash');
  await getButton(page, 'Empty Trash').click();
  await getButton(getDialog(page, 'Empty Trash?'), 'Empty Trash').click();
  await expectServerKeyIds([]);
  await expect.poll(() => dumpStorage(page)).not.toContain(PNG_PREFIX);
});
