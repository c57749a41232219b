import { DAY_MS } from '@daysheaf/config';
import { decryptImage, getVariantPath } from '@daysheaf/core/noteImages';
import { createNoteKeyEntry } from '../../../dev/sampleData/createNoteKeyEntry.js';
import { buildNote } from '../../../dev/sampleData/createSampleNotes.js';
import {
  createAccount,
  openClient,
  registerClientCleanup,
} from '../../../packages/services/src/testSupport/emulatorClients.js';
import { firestore, readRecord } from '../testSupport/backendClient.js';
import { purgeExpiredRecords } from '../trash/purgeExpiredRecords.js';

const CONTENT = '/9j/AAAA';
const KEYS = [1, 2].map((byte) => ({ id: `key-${byte}`, secret: new Uint8Array(32).fill(byte) }));

let uid;
let client;

registerClientCleanup();

function createNote(id, imageIds, { keyId, deletedAt } = {}) {
  const note = buildNote(id, { editedAt: 1 });
  const lock = keyId && { locked: true, keyId, body: '1AAAA', preview: '' };
  return { ...note, deletedAt, fields: { ...note.fields, imageIds, ...lock } };
}

/** Creates an account with `notes` and a clear variant of each image, stored for the given note. */
async function seedImages(notes, noteIdsByImageId) {
  ({ uid } = await createAccount({ records: [...KEYS.map(createNoteKeyEntry), ...notes] }));
  client = await openClient({ uid });
  for (const [imageId, noteId] of Object.entries(noteIdsByImageId)) {
    const variant = { imageId, keyId: null, noteId, content: CONTENT };
    await firestore.doc(getVariantPath(uid, variant)).set(variant);
  }
}

const listVariantIds = async () =>
  (await firestore.collection(`users/${uid}/noteImages`).get()).docs.map(({ id }) => id);

const lockImages = (notes) => client.functionsClient.call('lockNoteImages', { notes });

const purgeOnDay = (dayCount) =>
  purgeExpiredRecords({ firestore, clock: { now: () => Date.now() + dayCount * DAY_MS } }, uid);

async function emptyTrash(id) {
  const { revision } = await readRecord(uid, `notes/${id}`);
  const versions = [{ collection: 'notes', id, revision }];
  await client.functionsClient.call('emptyTrash', { versions });
}

test('the record backend creates, finds and reads an image, and cannot replace it', async () => {
  await seedImages([], {});
  const { recordBackend } = client;
  const data = { imageId: 'image', keyId: 'key-1', noteId: 'note', content: '1AAAA' };
  const request = { uid, path: getVariantPath(uid, data), data };
  expect(await recordBackend.hasDocument(request)).toBe(false);
  await recordBackend.createDocument(request);
  expect(await recordBackend.hasDocument(request)).toBe(true);
  expect(await recordBackend.readCacheDocument(request)).toEqual(data);
  await expect(recordBackend.createDocument(request)).rejects.toMatchObject({
    reason: 'permissionDenied',
  });
  client.setReachable(false);
  await expect(recordBackend.hasDocument(request)).rejects.toMatchObject({ reason: 'offline' });
  await expect(recordBackend.createDocument(request)).rejects.toMatchObject({ reason: 'offline' });
});

describe('lockNoteImages', () => {
  test('encrypts current and removed images, apart from those of an unlocked note', async () => {
    const imageIds = ['own', 'shared', 'twoKeys'];
    await seedImages(
      [
        createNote('locked', imageIds, { keyId: 'key-1' }),
        createNote('otherKey', ['twoKeys'], { keyId: 'key-2' }),
        createNote('unlocked', ['shared'], { deletedAt: 1 }),
      ],
      {
        own: 'locked',
        removed: 'locked',
        shared: 'locked',
        twoKeys: 'otherKey',
        unused: 'unlocked',
      },
    );
    await Promise.all([1, 2].map(() => lockImages([{ id: 'locked', imageIds }])));

    expect(await listVariantIds()).toEqual([
      'own.key-1',
      'removed.key-1',
      'shared',
      'twoKeys.key-1',
      'twoKeys.key-2',
      'unused',
    ]);
    const { content } = await readRecord(uid, 'noteImages/twoKeys.key-2');
    expect(await decryptImage(content, KEYS[1])).toBe(CONTENT);
  });

  test('changes nothing for a note that is unlocked or whose key is missing', async () => {
    await seedImages([createNote('a', ['first']), createNote('b', ['second'], { keyId: 'none' })], {
      first: 'a',
      second: 'b',
    });
    await lockImages(['a', 'b'].map((id) => ({ id, imageIds: [] })));
    expect(await listVariantIds()).toEqual(['first', 'second']);
  });

  test('handles more images than one query can name', async () => {
    const imageIds = Array.from({ length: 35 }, (unused, index) => `image-${index + 10}`);
    await seedImages(
      [createNote('copy', imageIds, { keyId: 'key-1' })],
      Object.fromEntries(imageIds.map((imageId) => [imageId, 'original'])),
    );
    await lockImages([{ id: 'copy', imageIds }]);
    expect(await listVariantIds()).toEqual(imageIds.map((imageId) => `${imageId}.key-1`));
  });
});

describe.each([
  ['Empty Trash', () => emptyTrash('purged')],
  ['the scheduled purge', () => purgeOnDay(31)],
])('%s', (title, purge) => {
  test('deletes a note’s images, and keeps those of other notes as they need them', async () => {
    await seedImages(
      [
        createNote('purged', ['own', 'copied', 'shared', 'private'], { deletedAt: 1 }),
        createNote('unlocked', ['shared']),
        createNote('locked', ['private'], { keyId: 'key-1' }),
      ],
      { own: 'purged', removed: 'purged', copied: 'unlocked', shared: 'purged', private: 'purged' },
    );
    await purge();
    expect(await listVariantIds()).toEqual(['private.key-1', 'shared']);
  });
});

test('the sweep encrypts a clear image that a lock has left behind', async () => {
  await seedImages([createNote('note', ['image'], { keyId: 'key-1' })], { image: 'note' });
  await purgeOnDay(0);
  await purgeOnDay(31);
  expect(await listVariantIds()).toEqual(['image.key-1']);
});

test('the sweep deletes an image that no note has named for 30 days', async () => {
  await seedImages([createNote('note', ['used'])], {
    used: 'note',
    undone: 'note',
    unused: 'note',
  });
  await purgeOnDay(0);
  await purgeOnDay(29);
  expect(await listVariantIds()).toEqual(['undone', 'unused', 'used']);
  expect((await firestore.doc(`purgeStates/${uid}`).get()).get('nextPurgeAt')).toBeLessThan(
    Date.now() + 31 * DAY_MS,
  );

  await firestore.doc(`users/${uid}/notes/note`).update({ imageIds: ['undone'] });
  await purgeOnDay(31);
  expect(await listVariantIds()).toEqual(['undone', 'used']);
});
