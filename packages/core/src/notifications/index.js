export * from './listDueRequests.js';
export * from './planNotifications.js';
export * from './requests.js';
