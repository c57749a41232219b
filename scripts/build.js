import path from 'node:path';
import { buildRelease } from './build/buildRelease.js';
import { ROOT_DIRECTORY } from './build/paths.js';

await buildRelease({ releaseDirectory: path.join(ROOT_DIRECTORY, 'dist') });
console.log('The release is in dist/.');
