import { ApiError, assertRequest } from '../../ApiError.js';
import { compareMessages } from '../../mail/Mailbox.js';
import { containsPhrase } from '../../mail/parseContent.js';
import { omitEmpty } from './formatMessage.js';
import { assertLabelIds, listLabelIds } from './labels.js';

const TERM_PATTERN = /(-?)(?:"([^"]*)"|(\w+):(\S+)|(\S+))/g;
const FOLDER_ALIASES = { spam: 'junk', draft: 'drafts' };
const OPERATORS = {
  in: (value, { folders }) => folders.includes(FOLDER_ALIASES[value] ?? value),
  is: (value, { unread, flagged }) => ({ unread, read: !unread, starred: flagged })[value],
  has: (value, message, { hasAttachments }) => value === 'attachment' && hasAttachments,
  before: (seconds, { receivedAt }) => receivedAt < seconds * 1_000,
  after: (seconds, { receivedAt }) => receivedAt >= seconds * 1_000,
};

const matchesSearch = (search, message, content) =>
  [...search.matchAll(TERM_PATTERN)].every(([, negation, phrase, operator, value, word]) => {
    if (operator && !OPERATORS[operator])
      throw new ApiError(501, 'notImplemented', `The stand-in has no operator ${operator}.`);
    const isMatch = operator
      ? OPERATORS[operator](value, message, content)
      : containsPhrase(content, ['subject', 'from', 'to', 'cc', 'text'], phrase ?? word);
    return Boolean(isMatch) === !negation;
  });

/** Returns whether a message is in Spam or Trash. */
export const isDiscarded = ({ folders }) => folders.includes('junk') || folders.includes('trash');

/** Returns the `maxResults` of `query`, with Gmail's default and limit. */
export const getPageSize = (query) => Math.min(Number(query.get('maxResults')) || 100, 500);

function parsePageToken(token) {
  if (!token) return { receivedAt: Infinity };
  const [, id, receivedAt] = /^([\da-f]{16})(-?\d+)$/.exec(token) ?? [];
  assertRequest(id, 'invalidArgument', 'Invalid pageToken');
  return { id, receivedAt: Number(receivedAt) };
}

/** Answers `messages.list`. */
export function listMessages({ mailbox, query }) {
  const labelIds = query.getAll('labelIds');
  assertLabelIds(mailbox, labelIds);
  const includesDiscarded =
    query.get('includeSpamTrash') === 'true' ||
    labelIds.some((id) => ['SPAM', 'TRASH'].includes(id));
  const previous = parsePageToken(query.get('pageToken'));
  const messages = mailbox
    .listMessages()
    .filter((message) => compareMessages(previous, message) < 0)
    .filter((message) => includesDiscarded || !isDiscarded(message))
    .filter((message) => labelIds.every((id) => listLabelIds(mailbox, message).includes(id)))
    .filter((message) =>
      matchesSearch(query.get('q') ?? '', message, mailbox.readContent(message)),
    );
  const page = messages.slice(0, getPageSize(query));
  const hasNextPage = page.length < messages.length;
  return {
    messages: omitEmpty(page.map(({ id, threadId }) => ({ id, threadId }))),
    ...(hasNextPage && { nextPageToken: `${page.at(-1).id}${page.at(-1).receivedAt}` }),
    resultSizeEstimate: hasNextPage ? 201 : page.length,
  };
}
