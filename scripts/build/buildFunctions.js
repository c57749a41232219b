import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { ROOT_DIRECTORY } from './paths.js';

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');

/**
 * Writes a directory that `firebase deploy` can upload. Workspace packages cannot be installed
 * there, so they are bundled; the other dependencies go into a generated package.json.
 * @param {string} outputDirectory
 */
export async function buildFunctions(outputDirectory) {
  const { name, version, type, main, dependencies } = JSON.parse(
    await readFile(path.join(SOURCE_DIRECTORY, 'package.json')),
  );
  const registryDependencies = Object.fromEntries(
    Object.entries(dependencies).filter(([packageName]) => !packageName.startsWith('@daysheaf/')),
  );
  await build({
    entryPoints: [path.join(SOURCE_DIRECTORY, main)],
    outdir: outputDirectory,
    bundle: true,
    // Keeps the libraries behind a dynamic import out of the other functions' cold start.
    splitting: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(registryDependencies),
    sourcemap: true,
  });

  const manifest = { name, version, private: true, type, main, dependencies: registryDependencies };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

  // The Firebase CLI reads the functions' parameters from .env files in the deployed directory.
  const fileNames = await readdir(SOURCE_DIRECTORY);
  for (const fileName of fileNames.filter((candidate) => candidate.startsWith('.env'))) {
    await copyFile(path.join(SOURCE_DIRECTORY, fileName), path.join(outputDirectory, fileName));
  }
}
