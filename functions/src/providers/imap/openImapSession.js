import { MAIL } from '@daysheaf/config';
import { ImapFlow } from 'imapflow';
import { throwImapConnectError, throwImapError } from './imapErrors.js';
import { resolveEndpoint } from './resolveEndpoint.js';
import { formatUidSets } from './uidSets.js';

const MAX_LINE_BYTES = 16_000_000;
const MAX_REPLY_BYTES = MAIL.maxMessageBytes + MAX_LINE_BYTES;
const LOGOUT_TIMEOUT_MS = 1_000;
const BY_UID = Object.freeze({ uid: true });

async function fetchUidSet(client, uidSet, query) {
  const maxReceivedBytes = client.stats().received + MAX_REPLY_BYTES;
  const messages = [];
  for await (const message of client.fetch(uidSet, { ...query, internalDate: true }, BY_UID)) {
    if (client.stats().received > maxReceivedBytes) {
      client.close();
      throw Object.assign(new Error('FETCH exceeds MAX_REPLY_BYTES.'), {
        code: 'ResponseTooLarge',
      });
    }
    // Another client's flag changes arrive as further responses, without a date.
    if (!('internalDate' in message)) continue;
    message.receivedAt = Math.max(new Date(message.internalDate).getTime() || 0, 0);
    messages.push(message);
  }
  return messages;
}

/**
 * Logs in, and returns the commands that the adapter uses. They address messages by UID, apply to
 * the folder that was opened last, and reject with a `ServiceError`.
 */
export async function openImapSession(connection) {
  const { options, usesStartTls } = await resolveEndpoint(connection, connection.imap);
  const client = new ImapFlow({
    ...options,
    doSTARTTLS: usesStartTls,
    auth: { user: connection.imap.username, pass: connection.imap.password },
    clientInfo: { name: 'Daysheaf', vendor: false, version: false, 'support-url': false },
    disableAutoIdle: true,
    disableCompression: true,
    disableIMAP4rev2: true,
    maxLineLength: MAX_LINE_BYTES,
    maxLiteralSize: MAIL.maxMessageBytes,
    maxResponseSize: MAX_REPLY_BYTES,
  });
  let lastResponse = {};
  client.on('response', (response) => (lastResponse = response));
  // The running command rejects too. Without a listener, the event would end the process.
  client.on('error', () => client.close());
  await client.connect().catch((error) => {
    client.close();
    throwImapConnectError(error);
  });

  // SEARCH, STORE, COPY, MOVE and EXPUNGE resolve to false when they fail.
  async function checkResult(promise) {
    const result = await promise.catch(throwImapError);
    const { response, code } = client.usable ? lastResponse : {};
    return result || throwImapError({ responseStatus: response, serverResponseCode: code });
  }

  async function runOnUids(uids, runCommand) {
    const results = [];
    for (const uidSet of formatUidSets(uids)) results.push(await checkResult(runCommand(uidSet)));
    return results.flat();
  }

  let mailboxes;
  return {
    isUsable: () => client.usable,
    isOpen: ({ path }) => client.mailbox.path === path,
    hasCapability: (name) => client.capabilities.has(name),
    listMailboxes: async () => (mailboxes ??= await checkResult(client.list())),
    /** Resolves to the new path, which has the namespace's prefix. */
    async createMailbox(name) {
      mailboxes = undefined;
      return (await checkResult(client.mailboxCreate(name))).path;
    },
    /** Resolves to `folder` with its state. `modseq` is 0 without CONDSTORE. */
    async openFolder(folder, { isWritable = false } = {}) {
      const mailbox = await checkResult(client.mailboxOpen(folder.path, { readOnly: !isWritable }));
      const hasModseq = client.capabilities.has('CONDSTORE') && !mailbox.noModseq;
      return {
        ...folder,
        uidValidity: Number(mailbox.uidValidity ?? 0),
        uidNext: mailbox.uidNext ?? 1,
        messageCount: mailbox.exists,
        modseq: String((hasModseq && mailbox.highestModseq) || 0),
      };
    },
    /** Resolves to ascending UIDs. */
    search: (criteria) => checkResult(client.search(criteria, BY_UID)),
    searchAmong: (uids, criteria) =>
      runOnUids(uids, (uid) => client.search({ uid, ...criteria }, BY_UID)),
    /** Leaves out messages that are gone. Every result has `receivedAt`. */
    fetch: (uids, query) => runOnUids(uids, (uidSet) => fetchUidSet(client, uidSet, query)),
    setFlag: (uids, flag, isSet) =>
      runOnUids(uids, (uidSet) =>
        client[isSet ? 'messageFlagsAdd' : 'messageFlagsRemove'](uidSet, [flag], BY_UID),
      ),
    append: (path, raw, flags) => checkResult(client.append(path, raw, flags)),
    copy: (uids, path) => runOnUids(uids, (uidSet) => client.messageCopy(uidSet, path, BY_UID)),
    /** Needs MOVE. */
    move: (uids, path) => runOnUids(uids, (uidSet) => client.messageMove(uidSet, path, BY_UID)),
    /** Needs UIDPLUS: without it, this expunges every message that is flagged \Deleted. */
    expunge: (uids) => runOnUids(uids, (uidSet) => client.messageDelete(uidSet, BY_UID)),
    async close() {
      const timer = setTimeout(() => client.close(), LOGOUT_TIMEOUT_MS);
      await Promise.allSettled([client.logout()]);
      clearTimeout(timer);
      client.close();
    },
  };
}
