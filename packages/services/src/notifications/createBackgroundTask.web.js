/**
 * A browser runs nothing for a closed tab, and an open one syncs by itself.
 * @returns {import('./createBackgroundTask.js').BackgroundTask}
 */
export const createBackgroundTask = () => ({ setHandler() {} });
