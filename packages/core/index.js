export * from './src/calendar/index.js';
export * from './src/entitlement/entitlementCollection.js';
export * from './src/entitlement/hasToolAccess.js';
export * from './src/profile/profileCollection.js';
export * from './src/records/index.js';
export * from './src/ServiceError.js';
export * from './src/tasks/taskCollection.js';
export * from './src/profile/emailSchema.js';
