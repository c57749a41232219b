import { EXPO_COMMAND, prepareExpoEnvironment } from '../../scripts/build/expoCli.js';
import { getOrigin } from '../ports.js';
import { getDevelopmentProject } from './getDevelopmentProject.js';
import { getStackPath } from './paths.js';
import { startServerProcess } from './startServerProcess.js';

/** Metro compiles at the first request, which would leave the first visitor with a blank page. */
async function compileEntryBundle(origin, signal) {
  const html = await (await fetch(origin, { signal })).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  await (await fetch(new URL(bundlePath, origin), { signal })).arrayBuffer();
}

/**
 * Serves the development entry on loopback, with Fast Refresh.
 * @param {{servers: object, signal: AbortSignal}} command The context that `runCommand` gives.
 * @param {Record<string, number>} ports
 */
export async function startMetro({ servers, signal }, ports) {
  console.log('Compiling the app…');
  const { projectDirectory, cacheDirectory } = getDevelopmentProject();
  servers.add(
    await startServerProcess({
      name: 'The Expo development server',
      command: [...EXPO_COMMAND, 'start', '--localhost', `--port=${ports.web}`],
      cwd: projectDirectory,
      environment: prepareExpoEnvironment(cacheDirectory),
      logPath: getStackPath('metro.log'),
      readyPattern: /Waiting on http/,
      signal,
    }),
  );
  await compileEntryBundle(getOrigin(ports.web), signal);
}
