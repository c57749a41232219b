import { DAY_MS } from '@daysheaf/config';
import { createSinceCriteria, createUntilCriteria } from './dateCriteria.js';
import { findFolder, listFoldersExcept, openFolders } from './folders.js';
import { fetchIdentities, parseReferenceTime, parseUid } from './identities.js';
import { getUids } from './uidSets.js';

const MAX_PERIOD_MS = 30 * DAY_MS;

/** Nearby times share one SEARCH, which saves round trips. */
function groupIntoPeriods(times) {
  const periods = [];
  for (const timeMs of times.toSorted((first, second) => first - second)) {
    if (timeMs - periods.at(-1)?.startMs < MAX_PERIOD_MS) periods.at(-1).endMs = timeMs;
    else periods.push({ startMs: timeMs, endMs: timeMs });
  }
  return periods;
}

/** Finds the visible messages of the open folder that have one of `references`, by their dates. */
export async function findByReferences(session, references) {
  const times = references.map(parseReferenceTime).filter(Number.isFinite);
  const results = [];
  for (const { startMs, endMs } of groupIntoPeriods(times)) {
    const criteria = { ...createSinceCriteria(startMs), ...createUntilCriteria(endMs) };
    results.push(await session.search(criteria));
  }
  const candidates = await session.fetch(results.flat());
  const uids = getUids(candidates.filter(({ receivedAt }) => times.includes(receivedAt)));
  const messages = await fetchIdentities(session, uids);
  return messages.filter(({ reference }) => references.includes(reference));
}

/** An id can be outdated or come from another folder, so it counts only with its reference. */
async function findTargets(session, folder, targets) {
  const isSame = (target, { uid, reference }) =>
    reference === target.reference && uid === parseUid(folder, target.id);
  const uids = targets.flatMap(({ id }) => parseUid(folder, id) ?? []);
  const messages = (await fetchIdentities(session, uids)).filter((message) =>
    targets.some((target) => isSame(target, message)),
  );
  const missingReferences = targets
    .filter((target) => !messages.some((message) => isSame(target, message)))
    .map(({ reference }) => reference);
  return [...messages, ...(await findByReferences(session, missingReferences))];
}

/**
 * Looks for each target in its own folder, then in the others. Yields `{folder, messages}` while
 * that folder is open.
 * @param {object} session
 * @param {import('@daysheaf/core/mail').MailTarget[]} targets
 * @param {{isWritable?: boolean, likelyFolderId?: string}} [options] `likelyFolderId` is the first
 *   of the other folders to look in.
 */
export async function* locateMessages(session, targets, { isWritable, likelyFolderId } = {}) {
  for (const folderId of new Set(targets.map((target) => target.folderId))) {
    let missingTargets = targets.filter((target) => target.folderId === folderId);
    const folders = listLikelyFolders(session, folderId, likelyFolderId);
    for await (const folder of openFolders(session, folders, { isWritable })) {
      const messages = await findTargets(session, folder, missingTargets);
      if (messages.length > 0) yield { folder, messages };
      missingTargets = missingTargets.filter(
        (target) => !messages.some(({ reference }) => reference === target.reference),
      );
      if (missingTargets.length === 0) break;
    }
  }
}

/** Yields lazily, so that a message that is still in the inbox needs no LIST. */
async function* listLikelyFolders(session, ...firstIds) {
  for (const folderId of new Set(firstIds.filter(Boolean))) {
    const folder = await findFolder(session, folderId);
    if (folder) yield folder;
  }
  yield* await listFoldersExcept(session, firstIds);
}
