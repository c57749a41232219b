import {
  addMissingDefaults,
  findRecordIssue,
  getOrCompute,
  noteCollection,
  noteKeyCollection,
  PROFILE_ID,
  profileCollection,
} from '@daysheaf/core';
import { getVariantId, listRequiredKeyIds } from '@daysheaf/core/noteImages';
import { formatCount, getRecordKind } from '../countRecords.js';
import { addSample, createEmptyPlan } from '../import/planning/createEmptyPlan.js';
import { BACKUP_COLLECTIONS } from './backupFormat.js';
import { canBeDeleted, createLaterCopy, planRecord } from './planRecord.js';

const COUNTS_BY_OUTCOME = { new: 'counts', updated: 'updatedCounts', existing: 'existingCounts' };
const METADATA_FIELD_NAMES = ['id', 'createdAt', 'updatedAt', 'deleted', 'fieldUpdatedAt'];
const NEWER_VERSION_REMEDY = 'Update Daysheaf before you restore this backup.';

/**
 * @typedef {object} RestoreContext
 * @property {(collection: string, id: string) => object | undefined} getRecord Also a deleted one.
 * @property {(collection: string) => object[]} listRecords The live ones.
 * @property {(imageId: string) => object[]} listImageNotes The notes that name the image.
 * @property {(variant: {imageId: string, keyId: string | null}) => Promise<boolean>} hasImage
 * @property {import('../import/importTypes.js').Pause} pause
 */

function getTitle({ trash }, record) {
  const title = record[trash?.titleField];
  return typeof title === 'string' && title ? title : `Untitled ${trash?.noun ?? 'setting'}`;
}

const hasUnknownField = ({ fields }, record) =>
  Object.keys(record).some((name) => !(name in fields) && !METADATA_FIELD_NAMES.includes(name));

function addRecord(plan, collection, record, account) {
  const { getRecord, retiresKeys } = account;
  const { id, deleted } = record;
  const addRemark = (remarks, explanation) =>
    remarks.push({ title: getTitle(collection, record), explanation });
  const issue = findRecordIssue(collection, { ...record, userId: '', revision: 0 });
  if (issue || (deleted && !canBeDeleted(collection))) {
    addRemark(plan.skipped, 'It has a value that this version of Daysheaf can’t store.');
    return;
  }
  const stored = getRecord(collection.name, id);
  const copy = createLaterCopy(collection, record, stored);
  if (copy && stored.locked && !copy.locked) {
    addRemark(plan.omissions, 'It is locked here, so the backup’s unlocked text is left out.');
  } else if (copy) {
    addRecord(plan, collection, copy, account);
  }
  const { outcome, request } = planRecord(collection, record, { stored, retiresKeys });
  if (outcome === 'purged') {
    if (collection.trash && !collection.trash.isHidden?.(record)) {
      addRemark(plan.skipped, 'It was already in Trash, and has since been removed for good.');
    }
    return;
  }
  const kind = deleted ? 'others' : getRecordKind(collection.name);
  plan[COUNTS_BY_OUTCOME[outcome]][kind] += 1;
  if (!request) return;
  plan.records.push({ collection: collection.name, id, ...request });
  addSample(plan, kind, record);
  if (hasUnknownField(collection, record)) {
    addRemark(plan.omissions, `It has details from a newer version. ${NEWER_VERSION_REMEDY}`);
  }
}

// Which variants an image needs depends on its notes as they will be after the restore.
async function addImages(plan, { images }, { getRecord, listImageNotes, hasImage, pause }) {
  const writtenNotesByImageId = new Map();
  const writtenIds = new Set();
  for (const { collection, id, fields } of plan.records) {
    if (collection !== noteCollection.name || !fields.imageIds) continue;
    writtenIds.add(id);
    const note = { ...getRecord(collection, id), ...fields, id };
    for (const imageId of note.imageIds) {
      getOrCompute(writtenNotesByImageId, imageId, () => []).push(note);
    }
    await pause();
  }
  const plannedVariantIds = new Set();
  for (const { imageId, keyId: sourceKeyId, readContent } of images) {
    const writtenNotes = writtenNotesByImageId.get(imageId) ?? [];
    const notes = [
      ...writtenNotes,
      ...listImageNotes(imageId).filter(({ id }) => !writtenIds.has(id)),
    ];
    for (const keyId of listRequiredKeyIds(notes, []) ?? []) {
      // A clear file can be encrypted for a note that was locked since, but not the reverse.
      const variant = { imageId, keyId: sourceKeyId ?? keyId };
      const note = notes.find((candidate) => candidate.keyId === variant.keyId);
      if (!note || plannedVariantIds.has(getVariantId(variant))) continue;
      plannedVariantIds.add(getVariantId(variant));
      const isNew = writtenNotes.length > 0 || !(await hasImage(variant));
      plan[isNew ? 'counts' : 'existingCounts'].images += 1;
      const image = { id: imageId, noteId: note.id, keyId: variant.keyId, readContent };
      if (isNew) plan.images.push({ ...image, isEncrypted: sourceKeyId !== null });
    }
    await pause();
  }
}

function describeBackup(plan, { isPartial, missingImageCount, records, otherPaths }) {
  const omit = (title, explanation) => plan.omissions.push({ title, explanation });
  if (isPartial) {
    omit('Incomplete backup', 'It was made on a device that hadn’t finished its first sync.');
  }
  if (missingImageCount > 0) {
    omit(formatCount(missingImageCount, 'note image'), 'Not available when the backup was made.');
  }
  for (const [name, { length }] of records) {
    if (BACKUP_COLLECTIONS.some((collection) => collection.name === name)) continue;
    const explanation = `From a tool that this version doesn’t have. ${NEWER_VERSION_REMEDY}`;
    plan.skipped.push({ title: formatCount(length, 'item'), explanation });
  }
  for (const path of otherPaths) {
    const explanation = 'A backup is restored on its own. Import this file afterwards.';
    plan.skipped.push({ title: path.split('/').at(-1), explanation });
  }
}

function describeLock(plan, { records }, { lockEnabled }) {
  if (!lockEnabled && records.get(profileCollection.name)?.[0].lockEnabled) {
    const explanation = 'A restore never changes it. You can turn it on in Settings.';
    plan.omissions.push({ title: 'App lock', explanation });
  }
  if (plan.records.some(({ collection }) => collection === noteKeyCollection.name)) {
    const explanation = 'They open with the passcode or recovery code that you had at the export.';
    plan.inferences.push({ title: 'Locked notes', explanation });
  }
}

/**
 * Plans the restore of a backup. It deletes nothing, and leaves the app lock as it is.
 * @param {import('./readBackup.js').Backup} backup
 * @param {RestoreContext} context The whole account must be on the device.
 * @returns {Promise<import('../import/importTypes.js').ImportPlan>} Its images
 *   are `{id, noteId, keyId, isEncrypted, readContent}`.
 */
export async function planRestore(backup, context) {
  const { getRecord, listRecords, pause } = context;
  const lockEnabled = getRecord(profileCollection.name, PROFILE_ID)?.lockEnabled ?? false;
  // An active key opens the app, so a second one would weaken its lock, and a first one replace it.
  const retiresKeys =
    lockEnabled || listRecords(noteKeyCollection.name).some(({ isRetired }) => !isRetired);

  const plan = createEmptyPlan(['Daysheaf backup']);
  describeBackup(plan, backup);
  for (const collection of BACKUP_COLLECTIONS) {
    const plannedIds = new Set();
    for (const item of backup.records.get(collection.name) ?? []) {
      if (plannedIds.has(item.id)) continue;
      plannedIds.add(item.id);
      const record = addMissingDefaults(collection, item);
      const lockFields = collection === profileCollection && { lockEnabled };
      addRecord(plan, collection, { ...record, ...lockFields }, { getRecord, retiresKeys });
      await pause();
    }
  }
  await addImages(plan, backup, context);
  describeLock(plan, backup, { lockEnabled });
  return plan;
}
