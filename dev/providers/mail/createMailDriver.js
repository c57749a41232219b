import { ServiceError } from '@daysheaf/core';
import { simpleParser } from 'mailparser';
import { buildSeedMessage, getReceivedAt } from './buildSeedMessage.js';

/**
 * @typedef {{folder: string, raw: Buffer, receivedAt: number, unread: boolean, flagged: boolean}} StoredMessage
 *
 * @typedef {object} MailStore The mailboxes of one server. Each method can be async.
 * @property {(email: string) => boolean} has
 * @property {(email: string) => StoredMessage[]} list
 * @property {(email: string, messages: StoredMessage[]) => void} add
 * @property {(email: string, message: StoredMessage, changes: object) => void} change Takes an
 *   element of `list`, as does `remove`.
 * @property {(email: string, message: StoredMessage) => void} remove
 */

const listAddresses = (header = []) =>
  [header]
    .flat()
    .flatMap(({ value }) => value.flatMap((entry) => entry.group ?? entry))
    .map(({ address }) => address);

async function describeMessage({ raw, unread, flagged }) {
  const parsed = await simpleParser(raw, { skipImageLinks: true, skipTextToHtml: true });
  return {
    subject: parsed.subject ?? '',
    from: listAddresses(parsed.from)[0] ?? '',
    to: listAddresses(parsed.to),
    cc: listAddresses(parsed.cc),
    bcc: listAddresses(parsed.bcc),
    text: parsed.text ?? '',
    html: parsed.html || null,
    unread,
    flagged,
    messageId: parsed.messageId ?? null,
    inReplyTo: parsed.inReplyTo ?? null,
    references: [parsed.references ?? []].flat(),
    attachments: parsed.attachments.map(({ filename = '', content }) => ({
      name: filename,
      content: content.toString('base64'),
    })),
    raw: raw.toString('base64'),
  };
}

async function convertSeed(seed, email) {
  const { folder = 'inbox', unread = true, flagged = false } = seed;
  const receivedAt = getReceivedAt(seed);
  const raw = await buildSeedMessage({ ...seed, receivedAt }, { email });
  return { folder, raw, receivedAt, unread, flagged };
}

/**
 * Creates the driver methods that read and change mail as another client would, and `acceptSend`,
 * which records a send and delivers it to the recipients' inboxes.
 * @param {MailStore} store
 * @param {Set<MailStore>} [mailStores] The servers that exchange mail; `store` is added to them.
 */
export function createMailDriver(store, mailStores = new Set()) {
  const deliveries = [];
  mailStores.add(store);

  const listNewestFirst = async (email) =>
    (await store.list(email))
      .toReversed()
      .sort((first, second) => second.receivedAt - first.receivedAt);

  async function getBySubject({ email, subject }) {
    for (const message of await listNewestFirst(email)) {
      if ((await describeMessage(message)).subject === subject) return message;
    }
    throw new ServiceError('notFound', `No message has the subject ${subject}.`);
  }

  return {
    async acceptSend({ email, recipients, raw }) {
      deliveries.push({ email, recipients, raw, unread: false, flagged: false });
      const copy = { folder: 'inbox', raw, receivedAt: Date.now(), unread: true, flagged: false };
      for (const address of new Set(recipients.map((recipient) => recipient.toLowerCase()))) {
        for (const target of mailStores) {
          if (await target.has(address)) await target.add(address, [copy]);
        }
      }
    },
    methods: {
      async addMessages({ email, messages }) {
        await store.add(email, await Promise.all(messages.map((seed) => convertSeed(seed, email))));
      },
      async changeMessage({ changes, ...query }) {
        await store.change(query.email, await getBySubject(query), changes);
      },
      async removeMessage(query) {
        await store.remove(query.email, await getBySubject(query));
      },
      async listMessages({ email, folder = 'inbox' }) {
        const messages = (await listNewestFirst(email)).filter((entry) => entry.folder === folder);
        return Promise.all(messages.map(describeMessage));
      },
      listDeliveries: ({ email }) =>
        Promise.all(
          deliveries
            .filter((entry) => entry.email === email)
            .map(async (entry) => ({
              recipients: entry.recipients,
              ...(await describeMessage(entry)),
            })),
        ),
    },
  };
}
