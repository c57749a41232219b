import { ignoreReasons } from '../../http/createJsonClient.js';
import { parseToken, quoteSearchWords } from '../../http/mail/deviceInput.js';
import { getFolderMessagesPath } from './createFolderDirectory.js';
import {
  convertMessage,
  createHeaders,
  HEADER_FIELDS,
  linkQuerySchema,
  MAX_PAGE_SIZE,
  MESSAGES_PATH,
} from './graphMessages.js';
import { listGraphPage } from './listGraphPage.js';

const MUTABLE_ID_PATTERN = /^A[AQ]Mk/;
const UNSEARCHED_FOLDER_IDS = ['junk', 'trash'];

// `$search` ignores the preference for immutable ids. An id that cannot be translated still works
// until its message moves.
async function translateMutableIds(client, messages) {
  const inputIds = messages.map(({ id }) => id).filter((id) => MUTABLE_ID_PATTERN.test(id));
  if (inputIds.length === 0) return messages;
  const body = { inputIds, sourceIdType: 'restId', targetIdType: 'restImmutableEntryId' };
  const request = client.sendRequest('POST', '/me/translateExchangeIds', { body });
  const results = (await ignoreReasons(['notFound', 'providerRefused'], request))?.value ?? [];
  const targetIds = new Map(results.map(({ sourceId, targetId }) => [sourceId, targetId]));
  return messages.map((message) => ({ ...message, id: targetIds.get(message.id) ?? message.id }));
}

// `$search` takes no `$filter`. Its default properties are the sender, the subject and the body.
async function searchPage(client, { path, phrases, pageToken, limit }) {
  const terms = phrases.map((phrase) => `(${phrase} OR participants:${phrase})`);
  const query = {
    $search: `"${terms.join(' AND ').replaceAll('"', '\\"')}"`,
    $select: HEADER_FIELDS,
    $top: Math.min(limit, MAX_PAGE_SIZE),
  };
  const page = pageToken
    ? await client.sendRequest('GET', path + parseToken(linkQuerySchema, pageToken))
    : await client.sendRequest('GET', path, { query });
  const nextLink = page['@odata.nextLink'];
  return {
    messages: await translateMutableIds(client, page.value),
    nextPageToken: nextLink ? JSON.stringify(new URL(nextLink).search) : null,
  };
}

/** Implements `MailAdapter.searchMessages`. */
export async function searchGraphMessages(client, directory, request) {
  const { query, folderId, isUnreadOnly, limit } = request;
  const phrases = quoteSearchWords(query);
  const folder = folderId && (await directory.readFolder(folderId));
  if (!phrases || (folderId && !folder)) return { headers: [], nextPageToken: null };
  const path = folder ? getFolderMessagesPath(folder) : MESSAGES_PATH;
  const fetchPage = phrases.length > 0 ? searchPage : listGraphPage;
  const isMatch = (header) =>
    (header.unread || !isUnreadOnly) &&
    (folderId || !UNSEARCHED_FOLDER_IDS.includes(header.folderId));
  let { pageToken } = request;
  let headers;
  do {
    const page = await fetchPage(client, { path, phrases, isUnreadOnly, pageToken, limit });
    const pageHeaders = folderId
      ? page.messages.map((message) => convertMessage(message, folderId))
      : await createHeaders(directory, page.messages);
    headers = pageHeaders.filter(isMatch);
    pageToken = page.nextPageToken;
  } while (pageToken && headers.length === 0);
  headers.sort((first, second) => second.receivedAt - first.receivedAt);
  return { headers, nextPageToken: pageToken };
}
