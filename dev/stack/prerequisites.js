import { execaSync } from 'execa';
import which from 'which';
import { CommandError } from './CommandError.js';

const MIN_JAVA_VERSION = 11;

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
