import { isNewerVersion } from './isNewerVersion.js';

test.each([
  ['1.10.0', '1.9.0'],
  ['10.0.0', '9.99.99'],
  ['1.0.10', '1.0.2'],
  ['1.0.0', '1.0.0-rc.1'],
  ['1.0.0-beta.11', '1.0.0-beta.2'],
])('%s is newer than %s', (newerVersion, olderVersion) => {
  expect(isNewerVersion(newerVersion, olderVersion)).toBe(true);
  expect(isNewerVersion(olderVersion, newerVersion)).toBe(false);
});

test.each(['1.0.0', '1.0.0+build.7', '2', '2.x.0', 'latest', '', null, undefined, 2])(
  '%p is not newer than 1.0.0',
  (version) => expect(isNewerVersion(version, '1.0.0')).toBe(false),
);
