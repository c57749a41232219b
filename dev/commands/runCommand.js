import { ExecaError } from 'execa';
import { CommandError } from '../stack/CommandError.js';
import { createServerGroup } from '../stack/createServerGroup.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

/**
 * Runs the body of a command, stops the servers that it added, and exits the process.
 * A stop signal aborts `signal`; further signals are ignored, so that the shutdown completes.
 * @param {(context: {servers: object, signal: AbortSignal}) => Promise<number | void>} runBody
 *   Resolves to the exit code.
 */
export async function runCommand(runBody) {
  const abortController = new AbortController();
  const { signal } = abortController;
  for (const signalName of STOP_SIGNALS) process.on(signalName, () => abortController.abort());
  // Writes fail once the terminal or pipe is closed; unhandled, that would skip the shutdown.
  for (const stream of [process.stdout, process.stderr]) {
    stream.on('error', () => abortController.abort());
  }

  const servers = createServerGroup();
  let exitCode;
  try {
    exitCode = await runBody({ servers, signal });
  } catch (error) {
    const isExpected = error instanceof CommandError || error instanceof ExecaError;
    if (!signal.aborted) console.error(isExpected ? error.message : error);
    exitCode = signal.aborted ? INTERRUPTED_EXIT_CODE : 1;
  }
  await servers.stop();
  process.exit(exitCode);
}
