export { createPause } from './createPause.js';
export { exportAccount } from './exportAccount.js';
export { getImportSession } from './ImportSession.js';
