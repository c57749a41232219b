import { getRecordKey, mergeEdits, noteCollection, noteKeyCollection } from '@daysheaf/core';
import { REPLACED_TEXT_PREFIX } from '../persistence/storageFormat.js';
import { lockVersion } from './bodyEncryption.js';

const isClear = (version) => version?.locked === false;
const isClearEdit = ({ base, changes }) => isClear(base) || isClear(changes);
const isNoteEdit = ({ collection }) => collection === noteCollection.name;

function findKey(view, note) {
  const key = note?.locked && view.getRecord(noteKeyCollection.name, note.keyId);
  return key?.publicKey ? key : null;
}

// The edits after the last one that leaves the note locked have removed the lock, and stay clear.
function findExposure({ view, uid }, edits) {
  const copy = view.serverCopies.getCopy(noteCollection.name, edits[0].id);
  let record = copy?.isValid ? copy.record : undefined;
  if (!record?.locked && !edits.some(({ changes }) => changes.locked)) return null;

  // A damaged copy cannot be read, and the next pull replaces it.
  const hasClearCopy =
    isClear(record) && !view.serverCopies.damagedCopies.has(getRecordKey(edits[0]));
  let exposure = null;
  edits.forEach((edit, index) => {
    ({ record } = mergeEdits(noteCollection, { record, edits: [edit], userId: uid }));
    const key = findKey(view, record);
    if (key) exposure = { key, hasClearCopy, edits: edits.slice(0, index + 1).filter(isClearEdit) };
  });
  const isExposed = exposure && (hasClearCopy || exposure.edits.length > 0);
  return isExposed ? { ...exposure, reference: edits[0] } : null;
}

const listExposures = (replica) =>
  replica.view.pendingEdits
    .listStoredByRecord()
    .filter(([edit]) => isNoteEdit(edit))
    .flatMap((edits) => findExposure(replica, edits) ?? []);

async function lockEdit(edit, key, services) {
  const lock = (version) => (isClear(version) ? lockVersion(version, key, services) : version);
  return { ...edit, base: await lock(edit.base), changes: await lock(edit.changes) };
}

async function lockExposures({ replica, writer, services }, exposures, sealedSequence) {
  // `planChunkWrites` does this only for a note that has a server copy.
  await replica.scope.update([], () =>
    Object.fromEntries(
      exposures.map(({ reference }) => [REPLACED_TEXT_PREFIX + reference.id, null]),
    ),
  );
  const lockedEdits = [];
  for (const { key, edits } of exposures) {
    for (const edit of edits.filter(({ sequence }) => sequence <= sealedSequence)) {
      lockedEdits.push(await lockEdit(edit, key, services));
    }
  }
  if (lockedEdits.length > 0) await writer.rewriteEdits(lockedEdits);

  for (const { reference, key } of exposures.filter(({ hasClearCopy }) => hasClearCopy)) {
    const copy = (await replica.readWholeCopies([reference])).get(getRecordKey(reference))?.record;
    if (!isClear(copy)) continue;
    const record = await lockVersion(copy, key, services);
    await writer.commit({ writes: [{ collection: noteCollection.name, record, isRewrite: true }] });
  }
}

/**
 * Encrypts each clear version that the device stores of a locked note: its server copy, and its
 * pending and rejected edits. It uses the public key, so it needs neither the user nor a
 * connection. A merge of the results can only produce locked conflict copies.
 * @param {import('../sync/SyncSession.js').SyncContext} context The caller holds its `outboxMutex`.
 * @returns {Promise<void>}
 */
export async function lockClearVersions(context) {
  const { replica, writer, services } = context;
  for (const edit of [...replica.view.rejectedEdits.values()].filter(isNoteEdit)) {
    const note = replica.view.getRecord(edit.collection, edit.id);
    const key = isClearEdit(edit) && findKey(replica.view, note);
    if (key) await writer.commit({ rejectedEdit: await lockEdit(edit, key, services) });
  }
  // An encrypted version can win a merge and thereby keep the lock against a later edit.
  while (listExposures(replica).length > 0) {
    // Another tab can still coalesce into an edit that is not sealed.
    const sealedSequence = await writer.sealEdits();
    await lockExposures(context, listExposures(replica), sealedSequence);
  }
}
