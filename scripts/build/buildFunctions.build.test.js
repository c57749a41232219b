import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { getEmulatorEnvironment } from '../../dev/stack/environment.js';

const deploymentDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'daysheaf-functions-'));

afterAll(() => fs.rmSync(deploymentDirectory, { recursive: true }));

function linkInstalledPackage(packageName) {
  const packageDirectory = ['functions/node_modules', 'node_modules']
    .map((directory) => path.resolve(directory, packageName))
    .find(fs.existsSync);
  const linkPath = path.join(deploymentDirectory, 'node_modules', packageName);
  fs.mkdirSync(path.dirname(linkPath), { recursive: true });
  fs.symlinkSync(packageDirectory, linkPath);
}

test('the functions load outside the workspace with only their declared dependencies', () => {
  const builtDirectory = path.join(process.env.DAYSHEAF_RELEASE_DIRECTORY, 'functions');
  fs.cpSync(builtDirectory, deploymentDirectory, { recursive: true });
  const manifest = JSON.parse(fs.readFileSync(path.join(deploymentDirectory, 'package.json')));
  const packageNames = Object.keys(manifest.dependencies);
  expect(packageNames.filter((name) => name.startsWith('@daysheaf/'))).toEqual([]);
  packageNames.forEach(linkInstalledPackage);

  const script = `console.log(JSON.stringify(Object.keys(await import('./${manifest.main}'))))`;
  const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    cwd: deploymentDirectory,
    env: getEmulatorEnvironment(),
  });
  expect(JSON.parse(output)).toEqual(
    expect.arrayContaining(['requestSignInCode', 'initializeAccount', 'verifyPurchase']),
  );
});
