import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';

/** The executable and first arguments that run the Expo CLI on loopback only. */
export const EXPO_COMMAND = [
  process.execPath,
  `--import=${import.meta.resolve('./restrictToLoopback.js')}`,
  createRequire(import.meta.url).resolve('expo/bin/cli'),
];

/**
 * Creates `cacheDirectory` and returns the variables that keep the Expo CLI offline.
 * @param {string} cacheDirectory Holds Metro's cache. That cache does not track app.json or
 *   `EXPO_PUBLIC_*` values, so builds that differ in those must not share one.
 * @returns {Record<string, string>}
 */
export function prepareExpoEnvironment(cacheDirectory) {
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Turns off Bonjour advertising and the download of the debugger application.
    EXPO_UNSTABLE_HEADLESS: '1',
    TMPDIR: cacheDirectory,
  };
}
