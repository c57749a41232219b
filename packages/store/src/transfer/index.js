export { exportAccount } from './exportAccount.js';
export { getImportSession } from './ImportSession.js';
