import { rm } from 'node:fs/promises';
import path from 'node:path';
import { buildApp } from './buildApp.js';
import { buildFunctions } from './buildFunctions.js';

/**
 * Replaces `releaseDirectory` with the production functions and the app for every platform.
 * @param {Omit<Parameters<typeof buildApp>[0], 'platform'>} options
 */
export async function buildRelease(options) {
  await rm(options.releaseDirectory, { recursive: true, force: true });
  console.log('Building functions…');
  await buildFunctions(path.join(options.releaseDirectory, 'functions'));
  for (const platform of ['web', 'ios', 'android']) {
    console.log(`Building ${platform}…`);
    await buildApp({ ...options, platform });
  }
}
