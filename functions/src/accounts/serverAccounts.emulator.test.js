import { LIMITS } from '@daysheaf/config';
import { callProvider } from '../../../dev/control/requestControl.js';
import { startLoopbackServer } from '../../../dev/control/startLoopbackServer.js';
import { createLoopbackHostPolicy } from '../../../dev/functions/createLoopbackHostPolicy.js';
import { getOrigin, LOOPBACK_HOST } from '../../../dev/ports.js';
import { createEntitledUser, dependencies } from '../calendar/testSupport/connectTestAccount.js';
import { getOutcome, ports } from '../testSupport/backendClient.js';
import { connectPasswordAccount, subscribeToCalendar } from './serverAccounts.js';
import {
  checkCredentials,
  countAccounts,
  createStandInAccount,
  expectNotStored,
  readAccount,
} from './testSupport/accountClient.js';

const CALDAV_HOST = `${LOOPBACK_HOST}:${ports.caldav}`;

let user;
let source;
beforeEach(async () => {
  user = await createEntitledUser();
  source = await createStandInAccount('caldav');
});

const createRequest = (changes) => ({
  provider: 'caldav',
  serverUrl: source.serverUrl,
  username: source.email,
  password: source.password,
  ...changes,
});
const callForAccountKey = async (name, data) => ({
  uid: user.uid,
  ...(await user.call(name, data)),
});
const connectServer = (changes) =>
  callForAccountKey('connectPasswordAccount', createRequest(changes));
const subscribeTo = (url) => callForAccountKey('subscribeToCalendar', { url });
const callWithPorts = (allowedPorts, { handle }, data) =>
  handle(
    { ...dependencies, hostPolicy: createLoopbackHostPolicy(allowedPorts) },
    { uid: user.uid, data },
  );

test.each(['caldav', 'icloud'])('connects %s and encrypts the password', async (provider) => {
  const serverUrl = provider === 'caldav' ? source.serverUrl : null;
  const accountKey = await connectServer({ provider, serverUrl, accountId: null });
  expect(await readAccount(accountKey)).toMatchObject({ provider, serverUrl, label: source.email });
  expect(await checkCredentials(accountKey)).toBe('accepted');
  await expectNotStored(accountKey, source.password);
});

test('Reconnect replaces a changed password, but never with a wrong one', async () => {
  const accountKey = await connectServer();
  const { accountId } = accountKey;
  expect(await getOutcome(connectServer({ accountId, password: 'wrong' }))).toBe('wrongPassword');
  expect(await checkCredentials(accountKey)).toBe('accepted');

  await callProvider(ports, 'caldav', 'revokeAccess', { email: source.email, password: 'new' });
  expect(await checkCredentials(accountKey)).toBe('needsReauth');
  expect(await connectServer({ accountId, password: 'new' })).toEqual(accountKey);
  expect(await checkCredentials(accountKey)).toBe('accepted');
});

test('a server error is not a wrong password', async () => {
  await callProvider(ports, 'caldav', 'setFault', { email: source.email, fault: 'serverError' });
  expect(await getOutcome(connectServer())).toBe('providerUnavailable');
});

test.each([
  ['', 'invalidUrl'],
  ['not an address', 'invalidUrl'],
  [`ftp://${CALDAV_HOST}/`, 'invalidUrl'],
  [getOrigin(ports.closed), 'insecureUrl'],
  [`https://${CALDAV_HOST}/`, 'privateHost'],
  [`webcal://${CALDAV_HOST}/`, 'privateHost'],
  [CALDAV_HOST, 'privateHost'],
])('the URL "%s" fails with %s', async (url, reason) => {
  expect(await getOutcome(connectServer({ serverUrl: url }))).toBe(reason);
  expect(await getOutcome(subscribeTo(url))).toBe(reason);
  expect(await countAccounts(user)).toBe(0);
});

test('a refused connection is an unreachable host', async () => {
  const request = createRequest({ serverUrl: getOrigin(ports.closed) });
  const connection = callWithPorts([ports.closed], connectPasswordAccount, request);
  expect(await getOutcome(connection)).toBe('hostUnreachable');
});

test('a redirect to a host that does not get the password is not a wrong password', async () => {
  const server = await startLoopbackServer((request, response) =>
    response.writeHead(301, { Location: source.serverUrl }).end(),
  );
  const request = createRequest({ serverUrl: server.origin });
  const connection = callWithPorts([server.port, ports.caldav], connectPasswordAccount, request);
  expect(await getOutcome(connection.finally(server.stop))).toBe('notCalendarServer');
});

test("a subscription takes the feed's name, and its URL is encrypted", async () => {
  const accountKey = await subscribeTo(` ${source.feedUrls.Work} `);
  expect(await readAccount(accountKey)).toMatchObject({ label: 'Work', address: LOOPBACK_HOST });
  await expectNotStored(accountKey, new URL(source.feedUrls.Work).pathname);
  expect(await subscribeTo(`${source.feedUrls.Work}#fragment`)).toEqual(accountKey);
});

test("the user information in a feed's URL becomes its credentials", async () => {
  const server = await startLoopbackServer(({ headers }, response) =>
    response
      .writeHead(headers.authorization === `Basic ${btoa('user:p@ss')}` ? 200 : 401)
      .end('BEGIN:VCALENDAR\r\nVERSION:2.0\r\nEND:VCALENDAR\r\n'),
  );
  const url = server.origin.replace('//', '//user:p%40ss@');
  const subscription = callWithPorts([server.port], subscribeToCalendar, { url });
  expect(await getOutcome(subscription.finally(server.stop))).toBe('accepted');
});

test('a URL without a feed is refused', async () => {
  expect(await getOutcome(subscribeTo(source.serverUrl))).toBe('notCalendarServer');
});

test('the account limit holds for concurrent calls, and counts only connected accounts', async () => {
  const calendars = Array.from({ length: LIMITS.accountCount + 1 }, (item, index) => ({
    name: `Feed ${index}`,
  }));
  const { feedUrls } = await createStandInAccount('caldav', { calendars });
  const [firstUrl, ...otherUrls] = Object.values(feedUrls);
  const subscribeToLastTwo = async () =>
    (await Promise.all(otherUrls.slice(-2).map((url) => getOutcome(subscribeTo(url))))).sort();
  const { accountId } = await subscribeTo(firstUrl);
  for (const url of otherUrls.slice(0, -2)) await subscribeTo(url);

  expect(await subscribeToLastTwo()).toEqual(['accepted', 'tooManyAccounts']);
  expect(await subscribeTo(firstUrl)).toMatchObject({ accountId });
  await user.call('disconnectAccount', { accountId });
  expect(await subscribeToLastTwo()).toEqual(['accepted', 'accepted']);
});
