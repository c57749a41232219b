import { buildSeedMessage } from '../../mail/buildSeedMessage.js';
import { openTestAccount } from '../../testSupport/openTestAccount.js';
import { startGoogleStandIn } from '../startGoogleStandIn.js';

const MESSAGE = {
  from: 'ana@example.test',
  subject: 'Lunch',
  text: "Fish & chips at Jo's",
  messageId: '<lunch@example.test>',
};

let standIn;
let account;
let message;
const request = (method, path, body) =>
  account.request(method, `${standIn.origin}/gmail/v1/users/me/${path}`, body);
const requestBatch = (paths) => {
  const parts = paths.map(
    (path, index) =>
      `--b\r\nContent-Type: application/http\r\nContent-ID: <${index}>\r\n\r\nGET /gmail/v1/users/me/${path}\r\n`,
  );
  const headers = { 'Content-Type': 'multipart/mixed; boundary=b' };
  return account.request(
    'POST',
    `${standIn.origin}/batch/gmail/v1`,
    `${parts.join('')}--b--`,
    headers,
  );
};

beforeAll(async () => {
  standIn = await startGoogleStandIn();
});
beforeEach(async () => {
  account = await openTestAccount(standIn, {}, { messages: [MESSAGE] });
  [message] = (await request('GET', 'messages')).body.messages;
});
afterAll(() => standIn.stop());

test('refuses the call of a batch that exceeds 6,000 units, and answers out of order', async () => {
  const { body } = await requestBatch(Array(100).fill(`messages/${message.id}?format=raw`));
  expect(body.match(/HTTP\/1.1 200/g)).toHaveLength(99);
  expect(body).toMatch(/HTTP\/1.1 403.*rateLimitExceeded/s);
  expect(body).toMatch(/<response-1>.*<response-0>/s);
  expect(await account.callDriver('getUsage')).toMatchObject({ quotaUsed: 5 + 99 * 60 });
});

test('escapes snippets, omits empty lists and refuses to set SENT', async () => {
  const { body } = await request('GET', `messages/${message.id}?format=metadata`);
  expect(body.snippet).toBe('Fish &amp; chips at Jo&#39;s');
  expect((await request('GET', 'messages?labelIds=SENT')).body).toEqual({ resultSizeEstimate: 0 });
  expect(
    (await request('POST', `messages/${message.id}/modify`, { addLabelIds: ['SENT'] })).status,
  ).toBe(400);
});

test('lists label changes until the history id expires', async () => {
  const path = `history?startHistoryId=${(await request('GET', 'profile')).body.historyId}`;
  await account.callDriver('changeMessage', { subject: 'Lunch', changes: { folder: 'archive' } });
  expect((await request('GET', path)).body.history).toMatchObject([
    { labelsRemoved: [{ message, labelIds: ['INBOX'] }] },
  ]);
  await account.callDriver('expireMailCursors');
  expect((await request('GET', path)).status).toBe(404);
});

test.each([
  ['everything', {}, true],
  ['no threadId', { threadId: null }, false],
  ['no references', { references: [] }, false],
  ['another subject', { subject: 'Dinner' }, false],
])('threads a reply with %s: %j, %s', async (name, changes, isThreaded) => {
  const reply = {
    threadId: message.threadId,
    subject: 'Re: Lunch',
    references: MESSAGE.messageId,
    ...changes,
  };
  const raw = (await buildSeedMessage(reply, { email: MESSAGE.from })).toString('base64url');
  const { status, body } = await request('POST', 'messages/send', {
    raw,
    threadId: reply.threadId,
  });
  expect([status, body.threadId === message.threadId]).toEqual([200, isThreaded]);
});

test('applies a fault only to its service', async () => {
  const readStatuses = async () => [
    (await request('GET', 'profile')).status,
    (await account.request('GET', `${standIn.origin}/calendar/v3/users/me/calendarList`)).status,
  ];
  await account.callDriver('setFault', { fault: 'serverError' });
  expect(await readStatuses()).toEqual([200, 503]);
  await account.callDriver('setFault', { fault: 'serverError', service: 'mail', count: 2 });
  expect(await readStatuses()).toEqual([503, 200]);
});
