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
