import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { startControlServer } from '../control/startControlServer.js';
import { assertPortsFree } from './assertPortsFree.js';
import { createServerGroup } from './createServerGroup.js';
import { getEmulatorEnvironment, getStackPorts } from './environment.js';
import { getStackPath } from './paths.js';
import { assertEmulatorPrerequisites } from './prerequisites.js';
import { startDataExport } from './startDataExport.js';
import { startEmulators } from './startEmulators.js';

/**
 * Starts the emulators and the control server on the ports that `DAYSHEAF_PORT_OFFSET` selects.
 * @param {object} [options]
 * @param {string} [options.dataDirectory] Keeps the data between runs. Without it the backend
 *   starts empty.
 * @param {boolean} [options.watchSources] Whether a changed file reloads the rules and functions.
 * @param {(message: object) => void} [options.onMail] Receives each message sent by SMTP.
 * @param {AbortSignal} [options.signal] Cancels the start.
 * @returns {Promise<{ports: object, environment: object, failure: Promise<Error>, stop: Function}>}
 *   `environment` holds the variables that a process needs to use this backend; `failure` resolves
 *   if the emulators exit.
 */
export async function startBackend({ dataDirectory, watchSources = false, onMail, signal } = {}) {
  assertEmulatorPrerequisites();
  const ports = getStackPorts();
  const { web, ...backendPorts } = ports;
  await assertPortsFree(backendPorts);

  const workingDirectory = getStackPath('backend');
  const stateDirectory = path.resolve(dataDirectory ?? workingDirectory, 'fakes');
  const exportDirectory = dataDirectory && path.resolve(dataDirectory, 'emulators');
  await rm(workingDirectory, { recursive: true, force: true });
  await mkdir(workingDirectory, { recursive: true });
  await mkdir(stateDirectory, { recursive: true });
  const environment = { ...getEmulatorEnvironment(), DAYSHEAF_STATE_DIRECTORY: stateDirectory };
  // The control server runs in this process, so Google's libraries need the variables here too.
  Object.assign(process.env, environment);

  const servers = createServerGroup();
  try {
    servers.add(await startControlServer({ ports, stateDirectory, onMail }));
    const { failure } = servers.add(
      await startEmulators({
        workingDirectory,
        ports,
        environment,
        watchSources,
        importDirectory: exportDirectory,
        signal,
      }),
    );
    if (exportDirectory) servers.add(startDataExport({ hubPort: ports.hub, exportDirectory }));
    return { ports, environment, failure, stop: servers.stop };
  } catch (error) {
    await servers.stop();
    throw error;
  }
}
