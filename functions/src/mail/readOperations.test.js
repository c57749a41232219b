import { MAIL } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { buildSeedMessage } from '../../../dev/providers/mail/buildSeedMessage.js';
import { READ_OPERATIONS } from './readOperations.js';
import { createFile } from './testSupport/createOutgoingMessage.js';

const target = { reference: 'reference', folderId: 'inbox' };
const MESSAGE = { body: { subject: 'Plan' } };

async function createAdapter(seed) {
  const raw = await buildSeedMessage({ subject: 'Plan', ...seed }, { email: 'sam@example.net' });
  return { readMessage: jest.fn(async () => ({ header: {}, raw })) };
}

async function readMessages(adapter, clock = { now: () => 0 }) {
  const request = { targets: Array(4).fill(target), timeZone: 'UTC' };
  return (await READ_OPERATIONS.messages(adapter, request, clock)).messages;
}

test('a batch ends once its bodies are large', async () => {
  const image = { ...createFile('a.png', Buffer.alloc(2_000_000), 'image/png'), contentId: 'a' };
  const adapter = await createAdapter({ html: '<img src="cid:a">', attachments: [image] });
  expect((await readMessages(adapter)).length).toBe(2);
});

test('a batch ends before the timeout', async () => {
  const adapter = await createAdapter();
  const clock = { now: () => (adapter.readMessage.mock.calls.length * MAIL.timeoutMs) / 2 };
  expect(await readMessages(adapter, clock)).toMatchObject([MESSAGE]);
});

test.each([
  ['responseTooLarge', [MESSAGE, { reason: 'responseTooLarge' }, MESSAGE, MESSAGE]],
  ['rateLimited', [MESSAGE, { reason: 'rateLimited' }]],
  ['needsReauth', { reason: 'needsReauth' }],
])('a batch reports %s of its second message', async (reason, expected) => {
  const adapter = await createAdapter();
  adapter.readMessage
    .mockImplementationOnce(adapter.readMessage.getMockImplementation())
    .mockRejectedValueOnce(new ServiceError(reason, 'The request failed.'));
  expect(await readMessages(adapter).catch((error) => error)).toMatchObject(expected);
});

test('an empty attachment has no content, and a missing one is notFound', async () => {
  const adapter = await createAdapter({ text: 'Hello', attachments: [createFile('empty', '')] });
  const readPart = (index) => READ_OPERATIONS.attachment(adapter, { target, index, offset: 0 });
  expect(await readPart(0)).toEqual({ content: '', nextOffset: null });
  await expect(readPart(1)).rejects.toMatchObject({ reason: 'notFound' });
});
