import { COLLECTIONS } from '@daysheaf/core';

/** Large fields outside the synced collections, which no query uses. */
const UNINDEXED_FIELDS = [
  { collectionGroup: 'accountCredentials', fieldPath: 'ciphertext' },
  { collectionGroup: 'calendarSyncStates', fieldPath: '*' },
  { collectionGroup: 'commandResults', fieldPath: 'checkpoint' },
  { collectionGroup: 'eventChunks', fieldPath: '*' },
  { collectionGroup: 'eventIndexes', fieldPath: '*' },
  { collectionGroup: 'noteImages', fieldPath: '*' },
];

/** The fields by which the functions find a note's images and an image's notes. */
const IMAGE_FIELDS = [
  ...['imageId', 'noteId'].map((fieldPath) => ({
    collectionGroup: 'noteImages',
    fieldPath,
    indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION' }],
  })),
  {
    collectionGroup: 'notes',
    fieldPath: 'imageIds',
    indexes: [{ arrayConfig: 'CONTAINS', queryScope: 'COLLECTION' }],
  },
];

/** The fields by which the purge finds the records of a purged parent. */
const PARENT_FIELDS = Object.values(COLLECTIONS)
  .filter(({ purgedWith }) => purgedWith)
  .map(({ name, purgedWith }) => ({
    collectionGroup: name,
    fieldPath: purgedWith.fieldName,
    indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION' }],
  }));

/**
 * Generates the content of firestore.indexes.json. Synced records are pulled by `revision`, so
 * their other fields are exempt from indexing and from its limit of 40,000 entries per document.
 * An exemption does not apply to the composite index with which the purge finds deleted records.
 * @param {string[]} syncedCollectionNames
 * @param {string[]} expiringCollectionNames Collections with a TTL policy on `deleteAt`.
 * @param {string[]} purgedCollectionNames
 * @returns {object}
 */
export function generateIndexes(
  syncedCollectionNames,
  expiringCollectionNames,
  purgedCollectionNames,
) {
  const revisionIndexes = [{ order: 'ASCENDING', queryScope: 'COLLECTION' }];
  return {
    indexes: purgedCollectionNames.map((collectionGroup) => ({
      collectionGroup,
      queryScope: 'COLLECTION',
      fields: ['deleted', 'revision'].map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
    })),
    fieldOverrides: [
      ...syncedCollectionNames.flatMap((collectionGroup) => [
        // Firestore refuses a wildcard override that has a `ttl` key, even a false one.
        { collectionGroup, fieldPath: '*', indexes: [] },
        { collectionGroup, fieldPath: 'revision', indexes: revisionIndexes },
      ]),
      ...UNINDEXED_FIELDS.map((field) => ({ ...field, indexes: [] })),
      ...IMAGE_FIELDS,
      ...PARENT_FIELDS,
      ...expiringCollectionNames.map((collectionGroup) => ({
        collectionGroup,
        fieldPath: 'deleteAt',
        ttl: true,
        indexes: [],
      })),
    ],
  };
}
