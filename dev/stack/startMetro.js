import { EXPO_COMMAND, prepareExpoEnvironment } from '../../scripts/build/expoCli.js';
import { getDevelopmentProject } from './getDevelopmentProject.js';
import { getStackPath } from './paths.js';
import { startServerProcess } from './startServerProcess.js';

/**
 * Serves the development entry on loopback, with Fast Refresh.
 * @param {{port: number, signal: AbortSignal}} options
 * @returns {ReturnType<typeof startServerProcess>}
 */
export function startMetro({ port, signal }) {
  const { projectDirectory, cacheDirectory } = getDevelopmentProject();
  return startServerProcess({
    name: 'The Expo development server',
    command: [...EXPO_COMMAND, 'start', '--localhost', `--port=${port}`],
    cwd: projectDirectory,
    environment: prepareExpoEnvironment(cacheDirectory),
    logPath: getStackPath('metro.log'),
    readyPattern: /Waiting on http/,
    signal,
  });
}
