import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { startControlServer } from '../control/startControlServer.js';
import { generateCredentialKey } from './credentialKey.js';
import { getEmulatorEnvironment } from './environment.js';
import { getStackPath } from './paths.js';
import { saveRealAccountSettings } from './realAccountFile.js';
import { startDataExport } from './startDataExport.js';
import { startEmulators } from './startEmulators.js';

/**
 * Starts the control server, the SMTP server and the emulators. Their addresses are put in
 * `process.env`, where the Admin SDK, the functions and the tests read them.
 * @param {{servers: object, signal: AbortSignal}} command The context that `runCommand` gives.
 * @param {object} options
 * @param {Record<string, number>} options.ports
 * @param {string} [options.dataDirectory] Keeps the data between runs. Without it the backend
 *   starts empty.
 * @param {boolean} [options.watchSources] Whether a changed file reloads the rules and functions.
 * @param {(message: object) => void} [options.onMail] Receives each message sent by SMTP.
 * @param {object | null} [options.realAccountSettings] Without it, the functions reach only loopback.
 */
export async function startBackend(
  { servers, signal },
  { ports, dataDirectory, watchSources = false, onMail, realAccountSettings = null },
) {
  const workingDirectory = getStackPath('backend');
  const stateDirectory = path.join(dataDirectory ?? workingDirectory, 'fakes');
  const exportDirectory = dataDirectory && path.join(dataDirectory, 'emulators');
  await rm(workingDirectory, { recursive: true, force: true });
  await mkdir(workingDirectory, { recursive: true });
  await mkdir(stateDirectory, { recursive: true });
  generateCredentialKey(stateDirectory);
  if (realAccountSettings) saveRealAccountSettings(realAccountSettings);
  Object.assign(process.env, getEmulatorEnvironment(), {
    DAYSHEAF_STATE_DIRECTORY: stateDirectory,
  });

  servers.add(await startControlServer({ ports, stateDirectory, onMail }));
  await startEmulators(
    { servers, signal },
    { workingDirectory, ports, watchSources, importDirectory: exportDirectory },
  );
  if (exportDirectory) servers.add(startDataExport({ hubPort: ports.hub, exportDirectory }));
}
