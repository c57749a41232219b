import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { exportApp } from './exportApp.js';
import { generateServiceWorker } from './generateServiceWorker.js';
import { APP_DIRECTORY } from './paths.js';

// The Hermes compiler is not published for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

async function moveSourceMaps(platformDirectory, sourceMapDirectory) {
  await mkdir(sourceMapDirectory, { recursive: true });
  const filePaths = await readdir(platformDirectory, { recursive: true });
  for (const filePath of filePaths.filter((name) => name.endsWith('.map'))) {
    await rename(
      path.join(platformDirectory, filePath),
      path.join(sourceMapDirectory, path.basename(filePath)),
    );
  }
}

/**
 * Builds the production app into `<releaseDirectory>/<platform>`. Its source maps, which are not
 * deployed, go to `<releaseDirectory>/source-maps/<platform>`.
 * @param {object} options
 * @param {'web' | 'ios' | 'android'} options.platform
 * @param {string} options.releaseDirectory
 * @param {Record<string, string>} [options.environment] `EXPO_PUBLIC_*` settings.
 * @param {AbortSignal} [options.signal]
 */
export async function buildApp({ platform, releaseDirectory, environment, signal }) {
  const outputDirectory = path.join(releaseDirectory, platform);
  // An empty cache, since a used one can hold the settings of an earlier build.
  const cacheDirectory = await mkdtemp(path.join(os.tmpdir(), 'daysheaf-build-'));
  try {
    await exportApp({
      projectDirectory: APP_DIRECTORY,
      platform,
      outputDirectory,
      cacheDirectory,
      flags: ['--source-maps', 'external', ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode'])],
      environment,
      signal,
    });
  } finally {
    await rm(cacheDirectory, { recursive: true });
  }
  await moveSourceMaps(outputDirectory, path.join(releaseDirectory, 'source-maps', platform));
  if (platform === 'web') await generateServiceWorker(outputDirectory);
}
