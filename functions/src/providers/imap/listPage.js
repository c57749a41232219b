import { ServiceError } from '@daysheaf/core';
import { fetchHeaders } from './fetchHeaders.js';
import { comparePositions, findNewest } from './findNewest.js';
import { getUids } from './uidSets.js';

const PAGE_TOKEN_PATTERN = /^(\d{1,15})\.(\d{1,20})\.(\d{1,10})\.([\w-]{1,20})$/;

const formatPageToken = ({ receivedAt, uidValidity, uid, folderId }) =>
  [receivedAt, uidValidity, uid, folderId].join('.');

function parsePageToken(pageToken) {
  const match = PAGE_TOKEN_PATTERN.exec(pageToken);
  if (!match) throw new ServiceError('cursorExpired', 'pageToken is malformed.');
  const [receivedAt, uidValidity, uid] = match.slice(1, 4).map(Number);
  return { receivedAt, uidValidity, uid, folderId: match[4] };
}

/** Throws `cursorExpired` unless the open `folder` still has `uidValidity`. */
export function checkUidValidity(folder, uidValidity) {
  if (folder.uidValidity !== uidValidity) {
    throw new ServiceError('cursorExpired', 'UIDVALIDITY has changed.');
  }
}

/**
 * Lists one page of the messages of one or more folders, newest first.
 * @param {object} session
 * @param {Iterable<object> | AsyncIterable<object>} folders Each is open while it is the current one.
 * @param {object} options `pageToken`, `limit`, and the filters of `findNewest`.
 * @returns {Promise<{headers: object[], nextPageToken: string | null}>}
 */
export async function listPage(session, folders, { pageToken, limit, ...filters }) {
  const boundary = pageToken ? parsePageToken(pageToken) : null;
  const visitedFolders = [];
  const positions = [];
  for await (const folder of folders) {
    if (folder.id === boundary?.folderId) checkUidValidity(folder, boundary.uidValidity);
    visitedFolders.push(folder);
    positions.push(
      ...(await findNewest(session, folder, { count: limit + 1, boundary, ...filters })),
    );
  }

  const pagePositions = positions.sort(comparePositions).slice(0, limit);
  const headers = [];
  for (const folder of visitedFolders) {
    const uids = getUids(pagePositions.filter(({ folderId }) => folderId === folder.id));
    if (uids.length > 0 && !session.isOpen(folder)) {
      checkUidValidity(await session.openFolder(folder), folder.uidValidity);
    }
    headers.push(...(await fetchHeaders(session, folder, uids)));
  }
  const hasMore = positions.length > limit;
  if (hasMore && headers.length === 0) {
    throw new ServiceError('providerUnavailable', 'The page was removed while it was read.');
  }
  return {
    headers: headers.sort((first, second) => second.receivedAt - first.receivedAt),
    nextPageToken: hasMore ? formatPageToken(pagePositions.at(-1)) : null,
  };
}
