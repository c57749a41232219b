import { assertImportCount } from '../importLimits.js';
import { createPlanner } from './planning/createPlanner.js';
import { planEvents } from './planning/planEvents.js';
import { planNotes } from './planning/planNotes.js';
import { planTasks } from './planning/planTasks.js';

/**
 * Decides which records an import writes. It stores nothing. Ids are derived from the items, so a
 * second import adds only what is missing and leaves the user's edits of tasks and notes alone.
 * @param {import('./importTypes.js').ImportContent} content Without `backup`.
 * @param {object} account
 * @param {(collection: string, id: string) => object | undefined} account.getRecord Also gives
 *   deleted records.
 * @param {(collection: string) => object[]} account.listRecords Without deleted records.
 * @param {import('./importTypes.js').Pause} [account.pause]
 * @returns {Promise<import('./importTypes.js').ImportPlan>} Rejects with `invalidFile` if there are
 *   too many records.
 */
export async function planImport(content, { getRecord, listRecords, pause = () => {} }) {
  const planner = createPlanner(content, { getRecord, listRecords, pause });
  const overflowNotes = await planTasks(content.files, planner);
  await planNotes([...content.files, { notes: overflowNotes }], planner);
  await planEvents(content.files, planner);
  const { tasks, notes, events } = planner.plan.counts;
  assertImportCount(tasks + notes + events, 'items');
  return planner.plan;
}
