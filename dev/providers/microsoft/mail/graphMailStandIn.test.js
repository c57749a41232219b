import { buildSeedMessage } from '../../mail/buildSeedMessage.js';
import { openTestAccount } from '../../testSupport/openTestAccount.js';
import { startMicrosoftStandIn } from '../startMicrosoftStandIn.js';

const MESSAGE = { from: 'ana@example.test', subject: 'Lunch', text: 'At noon?' };
const MEBIBYTE = 1024 * 1024;

let standIn;
let account;
const request = (method, path, ...rest) =>
  account.request(method, new URL(path, `${standIn.origin}/v1.0/me/`), ...rest);
const postMime = (path, raw) =>
  request('POST', path, raw.toString('base64'), { 'Content-Type': 'text/plain' });

beforeAll(async () => {
  standIn = await startMicrosoftStandIn();
});
beforeEach(async () => {
  account = await openTestAccount(standIn, {}, { messages: [MESSAGE] });
});
afterAll(() => standIn.stop());

test('throttles more than 4 concurrent requests', async () => {
  const requestTogether = (length) =>
    Promise.all(Array.from({ length }, () => request('GET', 'messages')));
  expect((await requestTogether(4)).map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  // The first round opens the connections, so that those of the second arrive together.
  const replies = [...(await requestTogether(20)), ...(await requestTogether(20))];
  expect(replies.find(({ status }) => status === 429).headers.get('Retry-After')).toBe('1');
  expect((await account.callDriver('getUsage')).peakConcurrency).toBeGreaterThan(4);
});

test.each([
  [{}, 404],
  [{ Prefer: 'IdType="ImmutableId"' }, 200],
])('with the headers %j, the id of a moved message gives %i', async (headers, expectedStatus) => {
  const [{ id }] = (await request('GET', 'messages', undefined, headers)).body.value;
  await request('POST', `messages/${id}/move`, { destinationId: 'archive' }, headers);
  expect((await request('GET', `messages/${id}/$value`, undefined, headers)).status).toBe(
    expectedStatus,
  );
});

test('refuses a filter that does not start with the sort field', async () => {
  const { body } = await request(
    'GET',
    'messages?$filter=isRead eq false&$orderby=receivedDateTime desc',
  );
  expect(body.error.code).toBe('InefficientFilter');
});

test('repeats partial items in a delta, until its token expires', async () => {
  const { value, '@odata.deltaLink': link } = (
    await request('GET', 'mailFolders/inbox/messages/delta')
  ).body;
  await account.callDriver('changeMessage', { subject: 'Lunch', changes: { unread: false } });
  expect((await request('GET', link)).body.value).toEqual(
    Array(2).fill({ id: value[0].id, isRead: true }),
  );
  await account.callDriver('expireMailCursors');
  expect((await request('GET', link)).status).toBe(410);
});

test('takes a large attachment only through an upload session without Authorization', async () => {
  const content = Buffer.alloc(3.5 * MEBIBYTE, 'a');
  expect((await postMime('sendMail', content)).status).toBe(413);

  const { body: draft } = await postMime('messages', await buildSeedMessage(MESSAGE, account));
  const { body } = await request('POST', `messages/${draft.id}/attachments/createUploadSession`, {
    AttachmentItem: { attachmentType: 'file', name: 'plan.bin', size: content.length },
  });
  const headers = { 'Content-Range': `bytes 0-${content.length - 1}/${content.length}` };
  expect((await request('PUT', body.uploadUrl, content.toString(), headers)).status).toBe(401);
  expect((await fetch(body.uploadUrl, { method: 'PUT', body: content, headers })).status).toBe(201);
  await request('POST', `messages/${draft.id}/send`);
  expect(await account.callDriver('listDeliveries')).toMatchObject([
    {
      text: 'At noon?\n',
      attachments: [{ name: 'plan.bin', content: content.toString('base64') }],
    },
  ]);
});
