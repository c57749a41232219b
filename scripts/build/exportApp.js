import { execa } from 'execa';
import { EXPO_COMMAND, prepareExpoEnvironment } from './expoCli.js';

/**
 * Exports the minified bundle and the assets of an Expo project for one platform.
 * A failure rejects with Expo's output in the error message.
 * @param {object} options
 * @param {string} options.projectDirectory
 * @param {'web' | 'ios' | 'android'} options.platform
 * @param {string} options.outputDirectory Replaced by the export.
 * @param {string} options.cacheDirectory See `prepareExpoEnvironment`.
 * @param {string[]} [options.flags] Further flags of `${EXPO_COMMAND} export`.
 * @param {Record<string, string>} [options.environment]
 * @param {AbortSignal} [options.signal]
 */
export async function exportApp({
  projectDirectory,
  platform,
  outputDirectory,
  cacheDirectory,
  flags = [],
  environment,
  signal,
}) {
  await execa({
    cwd: projectDirectory,
    env: { ...prepareExpoEnvironment(cacheDirectory), NODE_ENV: 'production', ...environment },
    cancelSignal: signal,
  })`${EXPO_COMMAND} export --platform ${platform} --output-dir ${outputDirectory} ${flags}`;
}
