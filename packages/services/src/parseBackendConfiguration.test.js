import { parseBackendConfiguration } from './parseBackendConfiguration.js';

const SETTINGS = { apiKey: 'key', projectId: 'project', authDomain: 'example.test', appId: 'app' };

test('an absent or empty origin selects the default host', () => {
  expect(
    parseBackendConfiguration({ ...SETTINGS, authOrigin: '', firestoreOrigin: undefined }),
  ).toEqual(SETTINGS);
});

test('the error names every missing setting', () => {
  expect(() =>
    parseBackendConfiguration({ apiKey: ' ', projectId: undefined, appId: 'a' }),
  ).toThrow(
    'Invalid Firebase configuration: apiKey is missing; projectId is missing; authDomain is missing.',
  );
});

test.each([
  ['https://api.example.test/', 'https://api.example.test'],
  ['http://127.0.0.1:4602', 'http://127.0.0.1:4602'],
  ['http://localhost:4602', 'http://localhost:4602'],
])('the origin %s is accepted', (authOrigin, expectedOrigin) => {
  expect(parseBackendConfiguration({ ...SETTINGS, authOrigin }).authOrigin).toBe(expectedOrigin);
});

test.each([
  'http://api.example.test',
  'http://localhost.example.test',
  'https://api.example.test/v1',
  'https://user:password@api.example.test',
  '127.0.0.1:4602',
])('the origin %s is refused', (functionsOrigin) => {
  expect(() => parseBackendConfiguration({ ...SETTINGS, functionsOrigin })).toThrow(
    'functionsOrigin must be an HTTPS origin',
  );
});
