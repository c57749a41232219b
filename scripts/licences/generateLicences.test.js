import { readFileSync } from 'node:fs';
import { generateLicences, LICENCES_PATH } from './generateLicences.js';
import { listShippedPackages } from './listShippedPackages.js';

const storedLicences = JSON.parse(readFileSync(LICENCES_PATH, 'utf8'));
const listLabels = ({ packages }) => packages.map(({ name, licence }) => `${name}: ${licence}`);

function getStoredText(packageName) {
  const { paragraphIndexes } = storedLicences.packages.find(({ name }) => name === packageName);
  return paragraphIndexes.map((index) => storedLicences.paragraphs[index]).join('\n');
}

test('the app names every shipped package with its licence; if not, run `npm run licences`', () => {
  const storedLabels = listLabels(storedLicences);
  expect(listLabels(generateLicences()).filter((label) => !storedLabels.includes(label))).toEqual(
    [],
  );
});

test.each([
  ['react', /Copyright \(c\) Meta Platforms[^]+Permission is hereby granted/],
  ['firebase', /Apache License[^]+Grant of Patent License/],
  ['@expo-google-fonts/inter', /The Inter Project Authors[^]+SIL OPEN FONT LICENSE/],
])('the text of %s has its notice and terms', (name, pattern) => {
  expect(getStoredText(name)).toMatch(pattern);
});

test('listShippedPackages follows only the production dependencies of the app', () => {
  const packages = {
    'apps/app': { dependencies: { core: '*', outer: '1' }, devDependencies: { tester: '1' } },
    'packages/core': { dependencies: { '@expo/cli': '1', plain: '1' } },
    functions: { dependencies: { server: '1' } },
    'node_modules/core': { link: true },
    'node_modules/outer': { dependencies: { inner: '1' }, optionalDependencies: { arm64: '1' } },
    'node_modules/outer/node_modules/inner': { dependencies: { outer: '1' } },
    ...Object.fromEntries(
      ['@expo/cli', 'arm64', 'inner', 'plain', 'server', 'tester'].map((name) => [
        `node_modules/${name}`,
        {},
      ]),
    ),
  };
  expect(listShippedPackages({ packages })).toEqual([
    { name: 'inner', path: 'node_modules/outer/node_modules/inner' },
    { name: 'outer', path: 'node_modules/outer' },
    { name: 'plain', path: 'node_modules/plain' },
  ]);
});
