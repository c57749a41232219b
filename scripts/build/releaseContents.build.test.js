import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEVELOPMENT_SIGN_IN_KEY } from '../../dev/control/signInKey.js';
import { DEFAULT_FAKE_STATES } from '../../dev/fakes/createFakeStates.js';
import { TEST_LOGIN_EMAIL } from '../../dev/sampleData/index.js';

const releaseDirectory = process.env.DAYSHEAF_RELEASE_DIRECTORY;
const DEVELOPMENT_PATH_PATTERN =
  /^(dev|e2e|bench|scripts|test)\/|@daysheaf\/dev|\/testSupport\/|\.test\.js$/;

function listFiles(directoryName) {
  return readdirSync(path.join(releaseDirectory, directoryName), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function readSources(sourceMapPath) {
  return JSON.parse(readFileSync(path.join(releaseDirectory, sourceMapPath))).sources;
}

function expectOnlyProductionModules(modulePaths, entryPath) {
  expect(modulePaths).toContain(entryPath);
  expect(modulePaths.filter((modulePath) => DEVELOPMENT_PATH_PATTERN.test(modulePath))).toEqual([]);
}

const listModulePaths = (platform) =>
  listFiles(`${platform}/_expo/static/js`)
    .flatMap((bundle) => readSources(`source-maps/${platform}/${path.basename(bundle)}.map`))
    .map((source) => source.replace(/^\//, ''));

test.each(['web', 'ios', 'android'])('no %s bundle has a module from dev/', (platform) => {
  expectOnlyProductionModules(listModulePaths(platform), 'apps/daysheaf/index.js');
});

test.each(['expo-audio', 'expo-notifications', 'expo-task-manager'])(
  'only the phones load %s',
  (packageName) => {
    const hasPackage = (platform) =>
      listModulePaths(platform).some((modulePath) => modulePath.includes(`/${packageName}/`));
    expect(['web', 'ios', 'android'].filter(hasPackage)).toEqual(['ios', 'android']);
  },
);

test.each(['web', 'ios', 'android'])(
  "the %s bundles have neither Paper's unused components nor a second icon set",
  (platform) => {
    const modulePaths = listModulePaths(platform);
    const listFileNames = (pattern) =>
      modulePaths
        .filter((modulePath) => pattern.test(modulePath))
        .map((modulePath) => path.parse(modulePath).name);
    const paperFileNames = listFileNames(/\/react-native-paper\//);
    expect(paperFileNames).toContain('Button');
    expect(paperFileNames).not.toContain('DataTable');
    expect(listFileNames(/\/vector-icons\/build\/[A-Z]/)).toEqual(['Ionicons']);
  },
);

test('the functions have no module from dev/', () => {
  const modulePaths = readSources('functions/index.js.map').map((source) =>
    path.relative('', path.resolve(releaseDirectory, 'functions', source)),
  );
  expectOnlyProductionModules(modulePaths, 'functions/index.js');
});

test.each([TEST_LOGIN_EMAIL, DEFAULT_FAKE_STATES.identityEmail, DEVELOPMENT_SIGN_IN_KEY])(
  'no file contains the development value %s',
  (value) => {
    expect(listFiles('.').filter((filePath) => readFileSync(filePath).includes(value))).toEqual([]);
  },
);

test('the web directory publishes no source map', () => {
  expect(listFiles('web').filter((filePath) => filePath.endsWith('.map'))).toEqual([]);
});
