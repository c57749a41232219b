export { BACKUP_COLLECTIONS } from './backupFormat.js';
export { planRestore } from './planRestore.js';
export { writeExport } from './writeExport.js';
