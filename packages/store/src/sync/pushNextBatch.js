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
  const edits = await writer.sealEdits(MAX_BATCH_EDIT_COUNT);
  const buildBatch = (maxEditCount) =>
    buildPushBatch(edits.slice(0, maxEditCount), {
      serverCopies: replica.view.serverCopies,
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

  const [rejectedEdit] = edits;
  services.logger.warn('sync.editRejected', undefined, { collection: rejectedEdit.collection });
  await writer.commit({ rejectedEdit, settledSequence: rejectedEdit.sequence });
  return baseRevision;
}
