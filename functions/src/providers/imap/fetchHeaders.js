import { decodeSnippet } from '../../mail/message/decodeSnippet.js';
import { parseHeaderFields } from '../../mail/message/parseHeaders.js';
import { readBodyStructure } from './bodyStructure.js';
import { formatId, IDENTITY_QUERY, identifyMessage, isVisible } from './identities.js';

const PLAIN_SNIPPET_BYTES = 1_024;
// The text of an HTML part often follows several kilobytes of styles.
const HTML_SNIPPET_BYTES = 16_384;
// A server can refuse or garble an item of a malformed message, so each query asks for less.
const HEADER_QUERIES = [{ ...IDENTITY_QUERY, bodyStructure: true }, IDENTITY_QUERY];
const MAX_REFUSAL_COUNT = 40;

/** Fetches what the server gives, and bisects a refused command to leave out only the cause. */
async function fetchReadable(session, uids, query) {
  let refusalCount = 0;
  async function fetchRange(rangeUids) {
    try {
      return await session.fetch(rangeUids, query);
    } catch (error) {
      const isRefusal =
        error.reason === 'providerRefused' || error.cause?.serverResponseCode === 'SERVERBUG';
      if (!isRefusal || ++refusalCount > MAX_REFUSAL_COUNT) throw error;
      if (rangeUids.length === 1) return [];
      const middleIndex = rangeUids.length >> 1;
      return [
        ...(await fetchRange(rangeUids.slice(0, middleIndex))),
        ...(await fetchRange(rangeUids.slice(middleIndex))),
      ];
    }
  }
  return fetchRange(uids);
}

async function fetchMessages(session, uids) {
  const messagesByUid = new Map();
  const listMissingUids = () => uids.filter((uid) => !messagesByUid.has(uid));
  const addMessage = (message) => messagesByUid.set(message.uid, message);
  for (const query of HEADER_QUERIES) {
    (await fetchReadable(session, listMissingUids(), query)).forEach(addMessage);
  }
  (await session.fetch(listMissingUids(), { flags: true, size: true })).forEach(addMessage);
  return uids
    .flatMap((uid) => messagesByUid.get(uid) ?? [])
    .filter(isVisible)
    .map((message) => ({
      ...identifyMessage(message),
      ...readBodyStructure(message.bodyStructure),
    }));
}

/** Sends one command for each combination of part number and type. */
async function fetchSnippets(session, messages) {
  const groups = new Map();
  for (const { uid, textPart } of messages.filter((message) => message.textPart)) {
    const { part: key = '1', type } = textPart;
    const groupKey = `${key} ${type}`;
    if (!groups.has(groupKey)) {
      groups.set(groupKey, { key, isHtml: type === 'text/html', partsByUid: new Map() });
    }
    groups.get(groupKey).partsByUid.set(uid, textPart);
  }
  const snippetsByUid = new Map();
  for (const { key, isHtml, partsByUid } of groups.values()) {
    const maxLength = isHtml ? HTML_SNIPPET_BYTES : PLAIN_SNIPPET_BYTES;
    const query = { bodyParts: [{ key, maxLength }] };
    for (const { uid, bodyParts } of await fetchReadable(session, [...partsByUid.keys()], query)) {
      const content = bodyParts?.get(key);
      if (!content || !partsByUid.has(uid)) continue;
      const { encoding, parameters } = partsByUid.get(uid);
      const charset = parameters?.charset;
      snippetsByUid.set(uid, decodeSnippet({ content, encoding, charset, isHtml }));
    }
  }
  return snippetsByUid;
}

function decodeFields(fields) {
  const [from, to, cc, subject] = ['from', 'to', 'cc', 'subject'].map((name) =>
    Buffer.from(fields[name] ?? '', 'latin1'),
  );
  return parseHeaderFields({ from, to, cc, subject });
}

/**
 * Fetches the headers of `uids` in the open `folder`, in that order, without those that are gone.
 * @returns {Promise<import('@daysheaf/core/mail').MailHeader[]>}
 */
export async function fetchHeaders(session, folder, uids) {
  const messages = await fetchMessages(session, uids);
  const snippetsByUid = await fetchSnippets(session, messages);
  return messages.map(
    ({ uid, reference, threadId, fields, receivedAt, flags, hasAttachments }) => ({
      id: formatId(folder, uid),
      reference,
      folderId: folder.id,
      threadId,
      ...decodeFields(fields),
      snippet: snippetsByUid.get(uid) ?? '',
      receivedAt,
      unread: !flags?.has('\\Seen'),
      flagged: Boolean(flags?.has('\\Flagged')),
      hasAttachments,
    }),
  );
}
