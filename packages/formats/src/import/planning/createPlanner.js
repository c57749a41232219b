import { getRecordKind } from '../../countRecords.js';
import { truncateText } from '../../truncateText.js';
import { addSample, createEmptyPlan } from './createEmptyPlan.js';

const MAX_REMARK_TITLE_LENGTH = 200;

/**
 * @typedef {object} Planner The look-ups of `planImport`, and the plan so far.
 * @property {import('../importTypes.js').ImportPlan} plan
 * @property {(collection: string, id: string) => object | undefined} getLiveRecord
 * @property {(collection: string, id: string) => boolean} claim Whether the record is still to be
 *   added. It counts one that is already here.
 * @property {(record: object, counts?: object) => void} addRecord
 * @property {(title: string, explanation: string) => void} skip Likewise `omit` and `infer`.
 */

/**
 * @param {import('../importTypes.js').ImportContent} content
 * @param {{getRecord: Function, listRecords: Function, pause: Function}} account
 * @returns {Planner}
 */
export function createPlanner(content, { getRecord, listRecords, pause }) {
  const plan = {
    ...createEmptyPlan([...new Set(content.files.map(({ label }) => label))]),
    inferences: [...content.inferences],
    omissions: [...content.omissions],
    skipped: [...content.skipped],
  };
  const claimedIds = new Set();
  const createRemarker = (remarks) => (title, explanation) => {
    remarks.push({
      title: truncateText(title, MAX_REMARK_TITLE_LENGTH) || 'Untitled',
      explanation,
    });
  };
  function getLiveRecord(collection, id) {
    const record = getRecord(collection, id);
    return record?.deleted ? undefined : record;
  }
  return {
    plan,
    nowMs: content.nowMs,
    getRecord,
    getLiveRecord,
    listRecords,
    pause,
    skip: createRemarker(plan.skipped),
    omit: createRemarker(plan.omissions),
    infer: createRemarker(plan.inferences),
    claim(collection, id) {
      const isNew = !claimedIds.has(id) && !getLiveRecord(collection, id);
      claimedIds.add(id);
      if (!isNew) plan.existingCounts[getRecordKind(collection)] += 1;
      return isNew;
    },
    addRecord(record, counts = plan.counts) {
      const kind = getRecordKind(record.collection);
      plan.records.push(record);
      counts[kind] += 1;
      addSample(plan, kind, record.fields);
    },
  };
}
