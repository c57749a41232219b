import { COLLECTIONS } from '@daysheaf/core';
import { EXPIRING_COLLECTIONS, PURGED_COLLECTION_NAMES } from '@daysheaf/functions/administration';
import { generateIndexes } from './generateIndexes.js';
import { generateRules } from './generateRules.js';

/**
 * Generates the Firestore configuration from the collection definitions.
 * @returns {Record<string, string>} Text by file name in the repository's root.
 */
export function generateFirestoreFiles() {
  const indexes = generateIndexes(
    Object.keys(COLLECTIONS),
    EXPIRING_COLLECTIONS,
    PURGED_COLLECTION_NAMES,
  );
  return {
    'firestore.rules': generateRules(Object.values(COLLECTIONS)),
    'firestore.indexes.json': `${JSON.stringify(indexes, null, 2)}\n`,
  };
}
