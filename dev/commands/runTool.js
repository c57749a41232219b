import { execa } from 'execa';
import { ROOT_DIRECTORY } from '../stack/paths.js';

/**
 * Runs an installed command-line tool in the repository's root, with its output on the terminal.
 * @param {string[]} command The executable and its arguments.
 * @param {{environment?: Record<string, string>, signal: AbortSignal}} options
 * @returns {Promise<number>} The exit code.
 */
export async function runTool([executable, ...toolArguments], { environment, signal }) {
  const result = await execa(executable, toolArguments, {
    cwd: ROOT_DIRECTORY,
    env: environment,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    cancelSignal: signal,
    killSignal: 'SIGINT',
  });
  signal.throwIfAborted();
  if (result.exitCode === undefined) throw result;
  return result.exitCode;
}
