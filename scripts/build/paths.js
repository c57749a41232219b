import path from 'node:path';

/** Absolute path of the repository. */
export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Absolute path of the production app's Expo project. */
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/daysheaf');
