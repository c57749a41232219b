import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSeeds } from './seedMessages.js';

const REFUSAL = { name: 'ServiceError' };
const HOSTILE_IDS = ['..', '../messages', '1:*', '*', 'x?$top=1#', 'x"\r\nA1 DELETE Trash'];

const encodeJson = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Replaces each string in a token that is JSON, plain or in Base64. Any other token is replaced. */
function replaceStrings(token, text) {
  const isPlain = /^[[{]/.test(token);
  try {
    const json = isPlain ? token : Buffer.from(token, 'base64url').toString();
    const value = JSON.parse(json, (key, item) => (typeof item === 'string' ? text : item));
    return isPlain ? JSON.stringify(value) : encodeJson(value);
  } catch {
    return text;
  }
}

export function describeForgedInput(openMailbox) {
  let mailbox;
  beforeAll(async () => {
    mailbox = await openMailbox(createSeeds([1, 2, 3]));
  });
  const listChanges = (cursor) =>
    mailbox.call('listChanges', { folderId: 'inbox', cursor, since: 0 });

  test.each(['forged', '../../labels', 'null', encodeJson(null), encodeJson([[]])])(
    'gives cursorExpired for the token %j',
    async (token) => {
      const failure = { reason: 'cursorExpired' };
      await expect(mailbox.listPage({ pageToken: token })).rejects.toMatchObject(failure);
      await expect(mailbox.search('hello', { pageToken: token })).rejects.toMatchObject(failure);
      await expect(listChanges(token)).rejects.toMatchObject(failure);
    },
  );

  test('sends no request to a URL in a token', async () => {
    const handleRequest = jest.fn((request, response) => response.end('{}'));
    const server = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    try {
      const url = `http://127.0.0.1:${server.address().port}/v1.0/me/messages`;
      const page = await mailbox.listPage({ limit: 1 });
      const { cursor } = await listChanges(page.cursor);
      const results = await Promise.allSettled([
        mailbox.listPage({ pageToken: url }),
        mailbox.listPage({ pageToken: replaceStrings(page.nextPageToken, url) }),
        listChanges(url),
        listChanges(replaceStrings(cursor, url)),
      ]);
      expect(handleRequest).not.toHaveBeenCalled();
      const errors = results.flatMap(({ reason }) => reason ?? []);
      expect(errors).toMatchObject(errors.map(() => REFUSAL));
    } finally {
      server.close();
    }
  });

  test.each(HOSTILE_IDS)('reads and changes nothing through the id %j', async (id) => {
    const target = { reference: id, folderId: 'inbox', id };
    await expect(mailbox.call('readMessage', target)).rejects.toMatchObject(REFUSAL);
    await expect(mailbox.listPage({ folderId: id })).rejects.toMatchObject(REFUSAL);
    await Promise.allSettled([
      mailbox.call('markMessages', { targets: [target], unread: false }),
      mailbox.call('moveMessages', { targets: [target], folderId: 'trash' }),
    ]);
    expect(await mailbox.listStored()).toMatchObject(Array(3).fill({ unread: true }));
  });
}
