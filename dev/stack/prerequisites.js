import { readFileSync } from 'node:fs';
import path from 'node:path';
import { execaSync } from 'execa';
import which from 'which';
import { CommandError } from './CommandError.js';
import { ROOT_DIRECTORY } from './paths.js';

const MIN_JAVA_VERSION = 11;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Throws a one-line message if Node is older than `engines.node` in package.json. */
export function assertNodeVersion() {
  const { engines } = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'package.json')));
  const minVersion = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(minVersion, 'en', { numeric: true }) < 0) {
    throw new CommandError(
      `Node ${process.versions.node} is too old: install Node ${minVersion} or later.`,
    );
  }
}

/** Throws a one-line message if Java or the Firebase CLI is missing. */
export function assertEmulatorPrerequisites() {
  const { stderr = '' } = execaSync('java', ['-version'], { reject: false });
  const javaVersion = Number(/version "(\d+)/.exec(stderr)?.[1] ?? 0);
  if (javaVersion < MIN_JAVA_VERSION) {
    throw new CommandError(
      `Java ${MIN_JAVA_VERSION} or later is not on PATH: install it for the Firestore emulator.`,
    );
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new CommandError(
      'The Firebase CLI is not on PATH: install it with "npm install --global firebase-tools@14".',
    );
  }
}

/**
 * Finds the browser that `CHROMIUM_PATH` names, or else Chromium on PATH.
 * @returns {string} Path of the executable.
 */
export function findChromium() {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS)
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new CommandError(
      'Chromium was not found: put "chromium" on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
