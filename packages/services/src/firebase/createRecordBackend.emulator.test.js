import { LIMITS } from '@daysheaf/config';
import { getEventChunkPath, getEventIndexPath, taskCollection } from '@daysheaf/core';
import { getDeletionMarkerReference, getHeadReference } from '@daysheaf/functions/administration';
import {
  admin,
  createAccount,
  openClient,
  registerClientCleanup,
} from '../testSupport/emulatorClients.js';
import { waitUntil } from '../testSupport/waitUntil.js';

let uid;
let client;
let initialHead;

beforeEach(async () => {
  ({ uid } = await createAccount());
  client = await openClient({ uid });
  initialHead = await client.recordBackend.readHead(uid);
});

afterEach(() => jest.restoreAllMocks());
registerClientCleanup();

function createPush(ids, { baseRevision = initialHead.revision, deviceId = 'phone', fields } = {}) {
  const createRecord = (id) => ({
    ...taskCollection.defaults,
    id,
    title: `Task ${id}`,
    userId: uid,
    createdAt: 1,
    updatedAt: 1,
    deleted: false,
    revision: baseRevision + 1,
    fieldUpdatedAt: {},
    ...fields,
  });
  const writes = ids.map((id) => ({ collection: 'tasks', record: createRecord(id) }));
  return { uid, baseRevision, deviceId, acknowledgedSequence: ids.length, writes };
}

const pushTasks = (ids, options) => client.recordBackend.push(createPush(ids, options));
const pullTasks = (options) =>
  client.recordBackend.pullPage({
    uid,
    collection: 'tasks',
    afterRevision: 0,
    limit: 1000,
    ...options,
  });

/** Passes the first commit request to `handleCommit(sendRequest)`. */
function interceptCommit(handleCommit) {
  const originalFetch = globalThis.fetch;
  const spy = jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => {
    const sendRequest = () => originalFetch(url, options);
    if (!String(url).includes(':commit')) return sendRequest();
    spy.mockRestore();
    return handleCommit(sendRequest);
  });
}

async function expectAllRequestsToReject(reason) {
  await expect(pushTasks(['a'])).rejects.toMatchObject({ reason });
  await expect(pullTasks()).rejects.toMatchObject({ reason });
  await expect(client.recordBackend.readHead(uid)).rejects.toMatchObject({ reason });
}

describe('push', () => {
  test("stores the records and keeps the head's other collections and devices", async () => {
    const { revision } = initialHead;
    const firstPush = createPush(['a', 'b']);
    expect(await client.recordBackend.push(firstPush)).toEqual({
      status: 'committed',
      revision: revision + 1,
    });
    expect((await pullTasks()).records).toEqual(firstPush.writes.map(({ record }) => record));

    await pushTasks(['c'], { baseRevision: revision + 1, deviceId: 'laptop' });
    expect(await client.recordBackend.readHead(uid)).toEqual({
      revision: revision + 2,
      collectionRevisions: { profiles: revision, tasks: revision + 2 },
      acknowledgedSequences: { phone: 2, laptop: 1 },
    });
  });

  test('commits the largest batch', async () => {
    const ids = Array.from({ length: LIMITS.pushRecordCount }, (_, index) => `task-${index}`);
    const fields = { notes: 'n'.repeat(LIMITS.taskNotesLength) };
    expect(await pushTasks(ids, { fields })).toMatchObject({ status: 'committed' });
    expect((await pullTasks()).records).toHaveLength(LIMITS.pushRecordCount);
  });

  test('is stale when the head has advanced', async () => {
    await pushTasks(['a']);
    expect(await pushTasks(['b'])).toEqual({ status: 'stale' });
    expect((await pullTasks()).records).toMatchObject([{ id: 'a' }]);
  });

  test('is stale when another device commits between its read and its commit', async () => {
    const otherClient = await openClient({ uid });
    interceptCommit(async (sendRequest) => {
      await otherClient.recordBackend.push(createPush(['winner'], { deviceId: 'laptop' }));
      return sendRequest();
    });
    expect(await pushTasks(['loser'])).toEqual({ status: 'stale' });
    expect((await pullTasks()).records).toMatchObject([{ id: 'winner' }]);
  });

  test('is stale for an account without a head', async () => {
    await getHeadReference(admin.firestore, uid).delete();
    expect(await client.recordBackend.readHead(uid)).toBeNull();
    expect(await pushTasks(['a'])).toEqual({ status: 'stale' });
  });

  test.each([
    ['that the rules refuse', { priority: 9 }, 'permissionDenied'],
    ['with an undefined field', { notes: undefined }, 'invalidArgument'],
    ['over 1 MiB', { fieldUpdatedAt: { notes: 'n'.repeat(1_100_000) } }, 'invalidArgument'],
  ])('rejects a record %s permanently and logs nothing', async (description, fields, reason) => {
    const consoleSpies = ['warn', 'error'].map((level) => jest.spyOn(console, level));
    await expect(pushTasks(['a'], { fields })).rejects.toMatchObject({ reason });
    expect(await client.recordBackend.readHead(uid)).toEqual(initialHead);
    for (const spy of consoleSpies) expect(spy).not.toHaveBeenCalled();
  });

  test('is repeated when the server refuses an expired token', async () => {
    interceptCommit(async () => Response.json({ error: { message: 'Expired' } }, { status: 401 }));
    expect(await pushTasks(['a'])).toMatchObject({ status: 'committed' });
  });

  test.each([429, 503])('rejects with unavailable on HTTP %i', async (status) => {
    interceptCommit(async () => Response.json({ error: { message: 'Busy' } }, { status }));
    await expect(pushTasks(['a'])).rejects.toMatchObject({ reason: 'unavailable' });
  });

  test('of a deleted account is no permanent rejection of its records', async () => {
    await getDeletionMarkerReference(admin.firestore, uid).set({});
    await expect(pushTasks(['a'])).rejects.toMatchObject({ reason: 'unauthenticated' });
    await expect(client.recordBackend.readHead(uid)).rejects.toMatchObject({
      reason: 'permissionDenied',
    });
  });
});

test('pullPage pages by revision and id, also inside one revision', async () => {
  const { revision } = initialHead;
  await pushTasks(['old']);
  await pushTasks(['z', 'x', 'y'], { baseRevision: revision + 1 });
  await pushTasks(['b', 'a'], { baseRevision: revision + 2 });

  const pages = [];
  let pageCursor = null;
  do {
    const page = await pullTasks({ afterRevision: revision + 1, pageCursor, limit: 2 });
    pages.push(page.records.map(({ id }) => id));
    pageCursor = page.nextPageCursor;
  } while (pageCursor);
  expect(pages).toEqual([['x', 'y'], ['z', 'a'], ['b']]);
});

describe('every request', () => {
  test('rejects with offline while the backend is unreachable, and queues nothing', async () => {
    client.setReachable(false);
    await expectAllRequestsToReject('offline');
    client.setReachable(true);
    expect(await pushTasks(['b'])).toMatchObject({ status: 'committed' });
    expect((await pullTasks()).records).toMatchObject([{ id: 'b' }]);
  });

  test('rejects with offline when the token cannot be refreshed', async () => {
    client.expireIdToken();
    client.setReachable(false, ['auth']);
    await expectAllRequestsToReject('offline');
  });

  test('rejects with unauthenticated after sign-out', async () => {
    await client.auth.signOut();
    await expectAllRequestsToReject('unauthenticated');
  });

  test("rejects with unauthenticated under another user's session", async () => {
    await client.signIn((await createAccount()).uid);
    await expectAllRequestsToReject('unauthenticated');
  });

  test.each([
    ['disabled', () => admin.auth.updateUser(uid, { disabled: true })],
    ['deleted', () => admin.auth.deleteUser(uid)],
  ])('rejects with unauthenticated once the user is %s', async (description, revokeSession) => {
    await revokeSession();
    client.expireIdToken();
    await expectAllRequestsToReject('unauthenticated');
  });
});

test('subscribeToHead reports changes, also when the sign-in comes after it', async () => {
  const listeningClient = await openClient();
  const revisions = [];
  const unsubscribe = listeningClient.recordBackend.subscribeToHead(uid, (head) =>
    revisions.push(head.revision),
  );
  await listeningClient.signIn(uid);
  await waitUntil(() => expect(revisions).toEqual([initialHead.revision]));

  const { revision } = await pushTasks(['a']);
  await waitUntil(() => expect(revisions).toEqual([initialHead.revision, revision]));
  unsubscribe();
  expect(listeningClient.logger.warn).not.toHaveBeenCalled();
});

test.each([
  ['index', getEventIndexPath, { hash: 'a', months: ['2027-02'], chunks: {} }],
  ['chunk', getEventChunkPath, { month: '2027-02', eventsJson: '[]' }],
])(
  'a cached event %s is read by its owner only, and is null when missing',
  async (name, getPath, document) => {
    const path = getPath(uid, 'cached');
    expect(await client.recordBackend.readCacheDocument({ uid, path })).toBeNull();
    await admin.firestore.doc(path).set(document);
    expect(await client.recordBackend.readCacheDocument({ uid, path })).toEqual(document);

    const otherUser = await createAccount();
    const { recordBackend } = await openClient(otherUser);
    await expect(
      recordBackend.readCacheDocument({ uid: otherUser.uid, path }),
    ).rejects.toMatchObject({ reason: 'permissionDenied' });
  },
);
