import { exportApp } from '../../scripts/build/exportApp.js';
import { getDevelopmentProject } from './getDevelopmentProject.js';
import { getStackPath } from './paths.js';
import { startStack } from './startStack.js';
import { startStaticServer } from './startStaticServer.js';

/**
 * Exports the development entry to the directory that the browser tests' stack serves.
 * @param {AbortSignal} signal
 */
export async function exportTestApp(signal) {
  console.log('Exporting the app…');
  await exportApp({
    ...getDevelopmentProject(),
    platform: 'web',
    outputDirectory: getStackPath('web'),
    signal,
  });
}

/**
 * Starts an empty backend and serves an export of the development entry.
 * @param {{servers: object, signal: AbortSignal}} command The context that `runCommand` gives.
 * @returns {ReturnType<typeof startStack>}
 */
export function startTestStack(command) {
  return startStack(command, {
    async startWebServer({ servers, signal }, ports) {
      await exportTestApp(signal);
      servers.add(await startStaticServer({ port: ports.web, directory: getStackPath('web') }));
    },
  });
}
