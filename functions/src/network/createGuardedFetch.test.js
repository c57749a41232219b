import { once } from 'node:events';
import { createServer } from 'node:https';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { generate as generateCertificate } from 'selfsigned';
import { buildConnector, MockAgent, setGlobalDispatcher } from 'undici';
import { LOOPBACK_HOST } from '../../../dev/ports.js';
import { createGuardedFetch } from './createGuardedFetch.js';
import { createHostPolicy } from './createHostPolicy.js';
import { MAX_RESPONSE_BYTES } from './sendRequest.js';

const SERVER_URL = 'https://calendar.example.test';
const AUTHORIZATION = `Basic ${Buffer.from('user:pässword').toString('base64')}`;

let server;
let certificate;
let requests;

const HANDLERS = {
  '/': (response) => response.end('content'),
  '/redirect': (response, query) => response.writeHead(302, { Location: query.get('to') }).end(),
  '/loop': (response) => response.writeHead(307, { Location: '/loop' }).end(),
  '/status': (response, query) => response.writeHead(Number(query.get('code'))).end(),
  '/stalled': (response) => response.write('start'),
  '/dropped': (response) => response.destroy(),
  '/compressed': (response) =>
    response
      .writeHead(200, { 'Content-Encoding': 'gzip' })
      .end(gzipSync(Buffer.alloc(MAX_RESPONSE_BYTES + 1))),
};

// Whatever address the policy passes, the connector opens only this file's loopback server.
const hostPolicy = createHostPolicy({
  resolve: async (name) => [
    { address: name.startsWith('private.') ? '10.0.0.1' : '93.184.215.14' },
  ],
  connect: ({ host }) =>
    promisify(buildConnector({ ca: certificate.cert }))({
      protocol: 'https:',
      host,
      hostname: LOOPBACK_HOST,
      port: server.address().port,
    }),
});
const createFetch = (serverUrl = SERVER_URL, options = {}) =>
  createGuardedFetch({
    hostPolicy,
    credentials: { serverUrl, username: 'user', password: 'pässword' },
    ...options,
  });
const getRedirectUrl = (origin, location) =>
  `${origin}/redirect?to=${encodeURIComponent(location)}`;

beforeAll(async () => {
  // A request that bypassed the policy would use this dispatcher, which opens no socket.
  const offlineDispatcher = new MockAgent();
  offlineDispatcher.disableNetConnect();
  setGlobalDispatcher(offlineDispatcher);

  const altNames = ['*.example.test', '*.icloud.com'].map((value) => ({ type: 2, value }));
  certificate = await generateCertificate([{ name: 'commonName', value: 'example.test' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames }],
  });
  server = createServer({ key: certificate.private, cert: certificate.cert });
  server.on('request', async (request, response) => {
    const { host, authorization } = request.headers;
    requests.push({ host, authorization, method: request.method, body: await text(request) });
    const { pathname, searchParams } = new URL(request.url, SERVER_URL);
    HANDLERS[pathname](response, searchParams);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
});
beforeEach(() => {
  requests = [];
});
afterAll(() => server.close().closeAllConnections());

test('a redirect keeps the method, the body and the credentials', async () => {
  const init = { method: 'PROPFIND', body: '<propfind/>' };
  const response = await createFetch()(getRedirectUrl(SERVER_URL, '/'), init);
  expect([response.url, await response.text()]).toEqual([`${SERVER_URL}/`, 'content']);
  expect(requests[1]).toMatchObject({ ...init, authorization: AUTHORIZATION });
});

test.each([
  ['calendar.example.test', 'other.example.test', false],
  ['calendar.example.test', 'calendar.example.test:8443', false],
  ['calendar.example.test', 'p42-caldav.icloud.com', false],
  ['caldav.icloud.com', 'p42-caldav.icloud.com', true],
  ['caldav.icloud.com', 'www.icloud.com', false],
])('the credentials of %s go to %s: %s', async (typedHost, host, isTrusted) => {
  const fetch = createFetch(`https://${typedHost}`);
  const init = { headers: { Authorization: AUTHORIZATION } };
  await fetch(getRedirectUrl(`https://${typedHost}`, `https://${host}/`), init);
  await fetch(`https://${host}/`, init);
  const expectedRequest = { host, authorization: isTrusted ? AUTHORIZATION : undefined };
  expect(requests.slice(1)).toMatchObject([expectedRequest, expectedRequest]);
});

test.each([
  ['https://private.example.test/', 'privateHost'],
  ['https://127.0.0.1/', 'privateHost'],
  ['https://2130706433/', 'privateHost'],
  ['https://[::ffff:127.0.0.1]/', 'privateHost'],
  ['http://calendar.example.test/', 'insecureUrl'],
  ['data:text/calendar,content', 'insecureUrl'],
  ['https://uncertified.test/', 'invalidCertificate'],
])('%s fails with %s, also after a redirect', async (url, reason) => {
  await expect(createFetch()(url)).rejects.toMatchObject({ reason });
  await expect(createFetch()(getRedirectUrl(SERVER_URL, url))).rejects.toMatchObject({ reason });
  expect(requests).toHaveLength(1);
});

test.each([204, 304, 403, 412, 503])('returns status %i', async (status) => {
  expect(await createFetch()(`${SERVER_URL}/status?code=${status}`)).toMatchObject({ status });
});

test.each([
  [SERVER_URL, false],
  ['https://other.example.test', true],
])('status 401 from %s has isAnonymous %s', async (origin, isAnonymous) => {
  await expect(createFetch()(`${origin}/status?code=401`)).rejects.toMatchObject({
    reason: 'needsReauth',
    details: { isAnonymous },
  });
});

test.each([
  ['a redirect loop', '/loop', 'providerUnavailable', {}],
  ['a dropped connection', '/dropped', 'providerUnavailable', {}],
  ['a body that never ends', '/stalled', 'providerUnavailable', { timeoutMs: 300 }],
  ['a body that is too large once decompressed', '/compressed', 'responseTooLarge', {}],
])('%s is a failure', async (title, path, reason, options) => {
  const request = createFetch(SERVER_URL, options)(`${SERVER_URL}${path}`);
  await expect(request).rejects.toMatchObject({ reason });
});
