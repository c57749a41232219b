import { COLLECTIONS, ServiceError } from '@daysheaf/core';

async function pullCollection({ services, replica, writer }, collection, head) {
  const cursor = replica.view.manifest.cursors[collection];
  const afterRevision = cursor?.revision ?? 0;
  const limit = COLLECTIONS[collection].pageRecordCount;
  const request = { uid: replica.uid, collection, afterRevision, limit };
  const fetchPage = (pageCursor) => services.recordBackend.pullPage({ ...request, pageCursor });
  const storePage = ({ records }, nextCursor) =>
    writer.commit({
      writes: records.map((record) => ({ collection, record })),
      cursors: { [collection]: nextCursor },
    });

  let page = await fetchPage(cursor?.pageCursor ?? null);
  while (page.nextPageCursor) {
    const pageCursor = page.nextPageCursor;
    [page] = await Promise.all([
      fetchPage(pageCursor),
      storePage(page, { revision: afterRevision, pageCursor }),
    ]);
  }
  await storePage(page, { revision: head.revision });
}

async function getAcknowledgementChanges({ replica, writer, services }, head) {
  const { deviceId, settledSequence } = replica.view.manifest;
  const acknowledgedSequence = head.acknowledgedSequences[deviceId] ?? 0;
  if (acknowledgedSequence <= settledSequence) return {};
  const sealedSequence = await writer.readSealedSequence();
  if (acknowledgedSequence <= sealedSequence) return { settledSequence: acknowledgedSequence };
  // Storage was restored from a backup, so the server has seen sequences that it will use again.
  return { settledSequence: sealedSequence, deviceId: services.idGenerator.createId() };
}

/**
 * Stores every record written up to `head`, one collection after another, and then drops the edits
 * that `head` acknowledges. An interrupted pull resumes after its last stored page.
 * @param {import('./SyncSession.js').SyncContext} context
 * @param {object} head The sync head, read before this call.
 * @returns {Promise<void>} Rejects with `serverBehind` if the device has seen a later revision.
 */
export async function pullChanges(context, head) {
  const { replica, writer, services, onTransfer } = context;
  for (const collection of Object.keys(COLLECTIONS)) {
    const cursor = replica.view.manifest.cursors[collection];
    const pulledRevision = cursor?.revision ?? 0;
    if (pulledRevision > head.revision) {
      throw new ServiceError(
        'serverBehind',
        `Head revision ${head.revision} is lower than the pulled revision ${pulledRevision}.`,
      );
    }
    if ((head.collectionRevisions[collection] ?? 0) > pulledRevision) {
      onTransfer();
      await pullCollection(context, collection, head);
    } else if (!cursor) {
      await writer.commit({ cursors: { [collection]: { revision: head.revision } } });
    }
  }
  await writer.commit({
    ...(await getAcknowledgementChanges(context, head)),
    lastSyncedAt: services.clock.now(),
  });
}
