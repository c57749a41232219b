import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { MAX_STARTUP_SCRIPT_KB } from './startupLimit.js';

const readWebFile = (filePath) =>
  readFileSync(path.join(process.env.DAYSHEAF_RELEASE_DIRECTORY, 'web', filePath));

test(`the scripts of index.html take at most ${MAX_STARTUP_SCRIPT_KB} kB gzipped`, () => {
  const scriptTags = [...String(readWebFile('index.html')).matchAll(/<script[^>]* src="(.+?)"/g)];
  const byteCount = scriptTags
    .map(([, scriptPath]) => gzipSync(readWebFile(scriptPath)).length)
    .reduce((sum, scriptByteCount) => sum + scriptByteCount, 0);
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount / 1000).toBeLessThanOrEqual(MAX_STARTUP_SCRIPT_KB);
});
