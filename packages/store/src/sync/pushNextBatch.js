import { LIMITS } from '@daysheaf/config';
import { COLLECTIONS, getRecordKey } from '@daysheaf/core';
import { lockClearVersions } from '../notes/lockClearVersions.js';
import { buildPushBatch } from './buildPushBatch.js';

const MAX_BATCH_EDIT_COUNT = 1_000;
const REFUSAL_REASONS = ['permissionDenied', 'invalidArgument'];

async function sendBatch({ services, replica }, request) {
  const { deviceId } = replica.view.manifest;
  try {
    return await services.recordBackend.push({ ...request, uid: replica.uid, deviceId });
  } catch (error) {
    if (REFUSAL_REASONS.includes(error.reason)) return { status: 'refused' };
    throw error;
  }
}

// Returns the oldest edits, and the reader of the whole server copies that they change.
async function readNextEdits(context) {
  const { replica, writer } = context;
  const sealedSequence = await writer.sealEdits();
  await lockClearVersions(context);
  const edits = replica.view.pendingEdits
    .listOldest(MAX_BATCH_EDIT_COUNT)
    .filter(({ sequence }) => sequence <= sealedSequence);

  const detachedEdits = edits.filter(({ collection }) => COLLECTIONS[collection]?.detachedField);
  const firstUnreadEdit = detachedEdits[LIMITS.pushRecordCount];
  const copies = await replica.readWholeCopies(detachedEdits.slice(0, LIMITS.pushRecordCount));
  return {
    edits: firstUnreadEdit ? edits.slice(0, edits.indexOf(firstUnreadEdit)) : edits,
    getCopy: (edit) =>
      copies.get(getRecordKey(edit)) ?? replica.view.serverCopies.getCopy(edit.collection, edit.id),
  };
}

/**
 * Settles the oldest pending edits: pushes one batch, or sets one edit aside as rejected. A refused
 * batch is halved until its first part commits or one edit remains.
 * @param {import('./SyncSession.js').SyncContext} context
 * @param {number} baseRevision The head revision that the server copies reflect.
 * @returns {Promise<number | null>} The new head revision, or null if a pull has to come first.
 */
export async function pushNextBatch(context, baseRevision) {
  const { replica, writer, services } = context;
  const revision = baseRevision + 1;
  const { edits, getCopy } = await context.outboxMutex.runExclusive(() => readNextEdits(context));
  const buildBatch = (maxEditCount) =>
    buildPushBatch(edits.slice(0, maxEditCount), {
      getCopy,
      uid: replica.uid,
      revision,
      createId: () => services.idGenerator.createId(),
    });

  let batch = buildBatch(edits.length);
  while (batch.editCount > 0) {
    const { writes, editCount } = batch;
    const { sequence } = edits[editCount - 1];
    if (writes.length === 0) {
      await writer.commit({ settledSequence: sequence });
      return baseRevision;
    }

    const request = { baseRevision, writes, acknowledgedSequence: sequence };
    const { status } = await sendBatch(context, request);
    if (status === 'stale') return null;
    if (status === 'committed') {
      await writer.commit({
        writes,
        cursors: Object.fromEntries(writes.map(({ collection }) => [collection, { revision }])),
        settledSequence: sequence,
        lastSyncedAt: services.clock.now(),
      });
      return revision;
    }
    batch = buildBatch(Math.floor(editCount / 2));
  }

  // A pull can hold records that are newer than its head, such as a locked note without its key.
  const head = await services.recordBackend.readHead(replica.uid);
  if (head?.revision !== baseRevision) return null;
  const [rejectedEdit] = edits;
  services.logger.warn('sync.editRejected', undefined, { collection: rejectedEdit.collection });
  await writer.commit({ rejectedEdit, settledSequence: rejectedEdit.sequence });
  return baseRevision;
}
