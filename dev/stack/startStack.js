import { assertPortsFree } from './assertPortsFree.js';
import { getStackPorts } from './environment.js';
import { assertEmulatorPrerequisites } from './prerequisites.js';
import { startBackend } from './startBackend.js';

/**
 * Checks prerequisites and ports, then starts the backend and a web server in parallel.
 * @param {{servers: object, signal: AbortSignal}} command The context that `runCommand` gives.
 * @param {object} [options] Also takes the options of `startBackend`.
 * @param {(command: object, ports: object) => Promise<void>} [options.startWebServer]
 * @returns {Promise<Record<string, number>>} The ports.
 */
export async function startStack(command, { startWebServer, ...backendOptions } = {}) {
  assertEmulatorPrerequisites();
  const ports = getStackPorts();
  await assertPortsFree(ports);

  console.log('Starting the emulators…');
  // Both starts settle before an error is thrown, so that every started server is stopped.
  const results = await Promise.allSettled([
    startBackend(command, { ports, ...backendOptions }),
    startWebServer?.(command, ports),
  ]);
  const rejection = results.find(({ status }) => status === 'rejected');
  if (rejection) throw rejection.reason;
  return ports;
}
