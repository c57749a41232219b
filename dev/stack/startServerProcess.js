import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { onExit } from 'signal-exit';
import { CommandError } from './CommandError.js';

const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;
const LOG_TAIL_LINE_COUNT = 25;

/**
 * Starts a server as a child process and waits until its log matches `readyPattern`.
 * The child gets its own process group, so Ctrl+C reaches it only through `stop`: the caller can
 * save data first, and the Firebase CLI, which abandons Java on a second signal, gets exactly one.
 * @param {object} options
 * @param {string} options.name Subject of the error messages.
 * @param {string[]} options.command The executable and its arguments.
 * @param {string} options.cwd
 * @param {Record<string, string>} options.environment Added to the current environment.
 * @param {string} options.logPath Receives standard output and standard error.
 * @param {RegExp} options.readyPattern
 * @param {RegExp} [options.failurePattern] Matches a failure that the process itself survives.
 * @param {AbortSignal} [options.signal] Cancels the start.
 * @returns {Promise<{failure: Promise<Error>, stop: () => Promise<void>}>} `failure` resolves
 *   when the process exits.
 */
export async function startServerProcess({
  name,
  command: [executable, ...commandArguments],
  cwd,
  environment,
  logPath,
  readyPattern,
  failurePattern,
  signal,
}) {
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logDescriptor = openSync(logPath, 'w');
  const child = spawn(executable, commandArguments, {
    cwd,
    env: { ...process.env, FORCE_COLOR: undefined, NO_COLOR: '1', ...environment },
    stdio: ['ignore', logDescriptor, logDescriptor],
    detached: true,
  });
  closeSync(logDescriptor);
  await once(child, 'spawn');

  const readLog = () => readFileSync(logPath, 'utf8');
  const createError = (problem) => {
    const logTail = readLog().trimEnd().split('\n').slice(-LOG_TAIL_LINE_COUNT).join('\n');
    return new CommandError(`${name} ${problem}. End of ${logPath}:\n${logTail}`);
  };
  const terminate = () => {
    if (!child.killed) child.kill('SIGTERM');
  };
  const exited = once(child, 'exit').finally(onExit(terminate));
  const stop = async () => {
    terminate();
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(killTimer);
  };

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  try {
    for (let log = ''; !readyPattern.test(log);) {
      await delay(POLL_INTERVAL_MS, undefined, { signal });
      log = readLog();
      const hasExited = child.exitCode !== null || child.signalCode !== null;
      if (hasExited || failurePattern?.test(log)) throw createError('failed to start');
      if (Date.now() > deadlineMs) throw createError(`did not start in ${START_TIMEOUT_MS} ms`);
    }
  } catch (error) {
    await stop();
    throw error;
  }
  return { failure: exited.then(() => createError('stopped unexpectedly')), stop };
}
