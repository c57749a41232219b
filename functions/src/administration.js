export { getOrCreateUser } from './auth/getOrCreateUser.js';
export { getAddressId } from './auth/signInHashes.js';
export { grantPlan, revokeGrant } from './billing/grants.js';
export { savePurchase } from './billing/subscriptions.js';
export * from './database/references.js';
export { createRecordVersion } from './database/serverRecords.js';
export { createAccountRecords } from './user/createAccountRecords.js';
export { PURGED_COLLECTION_NAMES } from './trash/purgedCollections.js';
export { releaseSchema, setLatestVersion } from './version/latestVersions.js';
