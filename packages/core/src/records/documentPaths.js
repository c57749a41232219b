/**
 * Returns the path of a user's sync head.
 * @param {string} uid
 * @returns {string}
 */
export const getHeadPath = (uid) => `users/${uid}/metadata/syncState`;

/**
 * Returns the path of one of a user's collections.
 * @param {string} uid
 * @param {string} collectionName
 * @returns {string}
 */
export const getCollectionPath = (uid, collectionName) => `users/${uid}/${collectionName}`;

/**
 * Returns the path of the index of a connected account's cached events.
 * @param {string} uid
 * @param {string} accountId
 * @returns {string}
 */
export const getEventIndexPath = (uid, accountId) => `users/${uid}/eventIndexes/${accountId}`;

/**
 * Returns the path of a chunk of cached events.
 * @param {string} uid
 * @param {string} chunkId
 * @returns {string}
 */
export const getEventChunkPath = (uid, chunkId) => `users/${uid}/eventChunks/${chunkId}`;
