import { hasSameDueAt } from './hasSameDueAt.js';
import { indexImportedIds, joinId } from './itemIds.js';

const MAX_CANDIDATE_COUNT = 20;
const EXPLANATIONS = {
  copy: 'It has the same tasks as a file that was imported under another name, so it counts as a copy of that file.',
  extension:
    'Most of its tasks were imported from a file with another name, and will be added again. To add only the new ones, give it that file’s name.',
};

// A copy has only known tasks, and most of those that remain. The comparison of details tells it
// from another project that was made from the same template. One with new tasks can be either.
async function findRelation(scope, { items }, storedCount, { getRecord, pause }) {
  let unknownCount = 0;
  let liveCount = 0;
  let equalCount = 0;
  for (const { task, fingerprint } of items) {
    await pause();
    const record = getRecord('tasks', joinId(scope, fingerprint));
    if (!record) unknownCount += 1;
    if (!record || record.deleted) continue;
    liveCount += 1;
    const firstLine = (task.notes ?? '')
      .trim()
      .split(/[\r\n]/, 1)[0]
      .slice(0, 100);
    if (hasSameDueAt(record, task) && record.notes.includes(firstLine)) equalCount += 1;
  }
  const isSimilar = 2 * liveCount > storedCount && 2 * equalCount >= liveCount;
  if (!isSimilar || unknownCount >= liveCount) return null;
  return unknownCount === 0 ? 'copy' : 'extension';
}

/**
 * Gives each group that is a renamed copy of an imported file the `scope` of that file.
 * @param {{name: string, scope: string, isNamedByFile: boolean, items: object[]}[]} groups
 * @param {import('./createPlanner.js').Planner} planner
 */
export async function adoptScopesOfOriginals(groups, planner) {
  const storedIds = await indexImportedIds(planner.listRecords('tasks'), planner.pause);
  const claimedScopes = new Set(groups.map(({ scope }) => scope));
  for (const group of groups) {
    await planner.pause();
    if (!group.isNamedByFile || storedIds.countsByScope.has(group.scope)) continue;
    const [rarestScopes = []] = group.items
      .map(({ fingerprint }) => storedIds.scopesByFingerprint.get(fingerprint))
      .filter(Boolean)
      .sort((left, right) => left.length - right.length);
    let relation = null;
    for (const scope of rarestScopes.slice(0, MAX_CANDIDATE_COUNT)) {
      if (claimedScopes.has(scope)) continue;
      const storedCount = storedIds.countsByScope.get(scope);
      relation = (await findRelation(scope, group, storedCount, planner)) ?? relation;
      if (relation !== 'copy') continue;
      claimedScopes.add(scope);
      group.scope = scope;
      break;
    }
    if (relation) planner.infer(group.name, EXPLANATIONS[relation]);
  }
}
