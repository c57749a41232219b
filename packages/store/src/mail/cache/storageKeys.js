/** Key of the list of stored bodies, least recently used first. */
export const BODY_INDEX_KEY = 'mailBodies';
/** Prefix of the keys of every account's cached mail. The account's id follows it. */
export const ACCOUNTS_PREFIX = 'mailCache/';

/** @type {(accountId: string) => string} */
export const getAccountPrefix = (accountId) => `${ACCOUNTS_PREFIX}${accountId}/`;

/** @type {(keys: string[]) => Record<string, null>} The changes that delete `keys`. */
export const createDeletions = (keys) => Object.fromEntries(keys.map((key) => [key, null]));
