import { getOrCompute } from '@daysheaf/core';
import { deriveId } from '../../deriveId.js';

// The id of an imported task or note is `<scope>-<fingerprint>`. The scope stands for the names
// around the item, and the fingerprint for the item, so a renamed copy can be found among the ids.
const ID_PATTERN = /^([0-9a-f]{12})-([0-9a-f]{24})$/;

/** @type {(...names: string[]) => string} */
export const deriveScope = (...names) => deriveId(...names).slice(0, 12);

/** @type {(scope: string, fingerprint: string) => string} */
export const joinId = (scope, fingerprint) => `${scope}-${fingerprint}`;

/** @returns {(identity: string) => number} Counts how often it was called with `identity` before. */
export function createOccurrenceCounter() {
  const counts = new Map();
  return (identity) => {
    const count = counts.get(identity) ?? 0;
    counts.set(identity, count + 1);
    return count;
  };
}

/**
 * @param {{id: string}[]} records
 * @param {import('../importTypes.js').Pause} pause
 * @returns {Promise<{scopesByFingerprint: Map<string, string[]>, countsByScope: Map<string, number>}>}
 */
export async function indexImportedIds(records, pause) {
  const scopesByFingerprint = new Map();
  const countsByScope = new Map();
  for (const { id } of records) {
    await pause();
    const [, scope, fingerprint] = ID_PATTERN.exec(id) ?? [];
    if (!scope) continue;
    getOrCompute(scopesByFingerprint, fingerprint, () => []).push(scope);
    countsByScope.set(scope, (countsByScope.get(scope) ?? 0) + 1);
  }
  return { scopesByFingerprint, countsByScope };
}
