import { MAIL } from '@daysheaf/config';
import { getFolder, listFoldersExcept, openFolders } from './folders.js';
import { fetchIdentities } from './identities.js';
import { listPage } from './listPage.js';
import { getUids } from './uidSets.js';

const MAX_THREAD_CANDIDATE_COUNT = 2_000;
const MAX_SUBJECT_WORD_COUNT = 3;
const SEARCHED_FIELDS = ['subject', 'from', 'to', 'cc', 'body'];
// Reply and forward markers in any language, and list tags.
const SUBJECT_PREFIX_PATTERN = /^(\s*(\p{L}{1,6}(\[\d+\])?\s?[:：]|\[[^\]]*\]))+/u;

/** Keeps the UIDs that match all of `criteriaList`: one imapflow query cannot repeat a key. */
async function searchEach(session, uids, criteriaList) {
  let matchingUids = uids;
  for (const criteria of criteriaList) {
    matchingUids = await session.searchAmong(matchingUids, criteria);
  }
  return matchingUids;
}

/** The longest word tends to match the fewest messages. */
const sortLongestFirst = (words) =>
  [...new Set(words)].sort((first, second) => second.length - first.length);

/** Implements the adapter's `searchMessages`. */
export async function searchMessages(session, { query, folderId, isUnreadOnly, pageToken, limit }) {
  const folders = folderId
    ? [await getFolder(session, folderId)].filter(Boolean)
    : await listFoldersExcept(session, ['junk', 'trash']);
  const criteriaList = sortLongestFirst(query.match(/[^\s\p{Cc}]+/gu)).map((word) => ({
    or: SEARCHED_FIELDS.map((field) => ({ [field]: word })),
  }));
  return listPage(session, openFolders(session, folders), {
    pageToken,
    limit,
    criteria: isUnreadOnly ? { seen: false } : {},
    filterUids: (uids) => searchEach(session, uids, criteriaList),
  });
}

/**
 * Implements the adapter's `listThread`. iCloud cannot search References, so this searches the
 * subject and compares the thread ids of the matches.
 */
export async function listThread(session, { threadId, subject }) {
  const folders = await listFoldersExcept(session, ['junk', 'trash', 'drafts']);
  const words = subject.replace(SUBJECT_PREFIX_PATTERN, '').match(/[\p{L}\p{N}]+/gu);
  const criteriaList = sortLongestFirst(words)
    .slice(0, MAX_SUBJECT_WORD_COUNT)
    .map((word) => ({ subject: word }));
  const seenKeys = new Set();
  function isFirstCopy({ messageId, reference }) {
    const key = messageId ?? reference;
    return !seenKeys.has(key) && seenKeys.add(key);
  }
  const { headers } = await listPage(session, openFolders(session, folders), {
    limit: MAIL.maxThreadSize,
    criteria: criteriaList[0],
    maxCandidateCount: MAX_THREAD_CANDIDATE_COUNT,
    async filterUids(uids) {
      const matchingUids = await searchEach(session, uids, criteriaList.slice(1));
      const messages = await fetchIdentities(session, matchingUids);
      return getUids(
        messages.filter((message) => message.threadId === threadId).filter(isFirstCopy),
      );
    },
  });
  return headers;
}
