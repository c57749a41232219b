import { hasCalendar } from '@daysheaf/core';
import { selectUsableAccount } from '../../accounts/accountSelectors.js';
import { mayBeApplied } from '../../commands/commandQueue.js';
import { selectRequest, trackRequest } from '../../requests/requestsSlice.js';
import { getAccountStorage } from '../../runtime.js';
import { hasCalendarEffect } from './commandEffects.js';
import { isIndexOutdated, selectDeviceIndex, selectUnreadableChunkIds } from './eventCache.js';
import { EventCacheWriter } from './EventCacheWriter.js';

const MONTHS_PER_STEP = 4;

const filterChunks = (chunks, isIncluded) =>
  Object.fromEntries(Object.entries(chunks).filter(([, location]) => isIncluded(location)));

/**
 * The server's index reflects the commands that were answered before it was read. For any other
 * command that was sent, that is unknown: its calendar is deferred, and keeps its old chunks.
 */
async function fetchUpdate(writer, readSentCommands) {
  const answeredIds = (await readSentCommands())
    .filter(({ status }) => status === 'answered')
    .map(({ id }) => id);
  const serverIndex = await writer.fetchServerIndex();
  const commands = await readSentCommands();
  const isDeferred = ({ calendarId }) =>
    commands.some(({ id, data }) => data.calendarId === calendarId && !answeredIds.includes(id));
  const settledIds = commands.filter(({ data }) => !isDeferred(data)).map(({ id }) => id);
  return { serverIndex, isDeferred, settledIds, isComplete: settledIds.length === commands.length };
}

async function copyServerIndex({ writer, getState, readSentCommands }, version) {
  const update = await fetchUpdate(writer, readSentCommands);
  const { serverIndex, isDeferred, settledIds, isComplete } = update;
  const copiedMonths = [];
  const isCopied = (location) => copiedMonths.includes(location.month) && !isDeferred(location);
  const getPartialIndex = () => ({
    ...writer.index,
    chunks: {
      ...filterChunks(writer.index.chunks, (location) => !isCopied(location)),
      ...filterChunks(serverIndex.chunks, isCopied),
    },
    months: [...new Set([...writer.index.months, ...(isComplete ? copiedMonths : [])])],
    serverMonths: serverIndex.months,
    // A mixture of two versions equals neither, and has to be completed in any case.
    ...(writer.index.hash !== serverIndex.hash && { hash: null, accountRevision: 0 }),
  });

  while (serverIndex.months.some((month) => !copiedMonths.includes(month))) {
    const remainingMonths = serverIndex.months.filter((month) => !copiedMonths.includes(month));
    const { loadedMonths } = getState().accountData;
    const visibleMonths = remainingMonths.filter((month) => loadedMonths.includes(month));
    const months =
      visibleMonths.length > 0 ? visibleMonths : remainingMonths.slice(0, MONTHS_PER_STEP);
    copiedMonths.push(...months);
    const chunkIds = Object.keys(filterChunks(serverIndex.chunks, isCopied));
    await writer.downloadChunks(chunkIds, selectUnreadableChunkIds(getState()));
    // A command's effect spans months, so they all change in the transaction that settles it.
    if (settledIds.length === 0) await writer.updateIndex(getPartialIndex());
  }

  const { hash, months, chunks } = serverIndex;
  const completeIndex = { chunks, months, serverMonths: months, hash, ...version };
  await writer.commit(isComplete ? completeIndex : getPartialIndex(), settledIds);
}

/**
 * Brings the device's copy of an account's events up to date, the months in use first. It removes
 * the copy of an account that was reconnected without its calendars.
 * @param {string} accountId
 * @param {AbortSignal} signal Aborted when this tab no longer leads.
 * @returns {Function} A thunk that rejects when it has to be repeated.
 */
export function updateEventCache(accountId, signal) {
  return async (dispatch, getState, context) => {
    const account = selectUsableAccount(getState(), accountId);
    if (!account) return;
    const storage = getAccountStorage(context.runtime);
    const index = selectDeviceIndex(getState(), accountId);
    const isSent = (command) =>
      command.accountId === accountId && hasCalendarEffect(command) && mayBeApplied(command);
    if (!hasCalendar(account)) {
      if (!getState().accountData.eventIndexes[accountId]) return;
      const answeredIds = (await storage.read()).commands
        .filter((command) => isSent(command) && command.status === 'answered')
        .map(({ id }) => id);
      const writer = await EventCacheWriter.open(context, accountId, signal);
      return writer.commit(undefined, answeredIds);
    }
    const needsDownload =
      isIndexOutdated(index, account) ||
      selectRequest(getState(), 'eventDownload', accountId).failureReason ||
      selectUnreadableChunkIds(getState()).some((id) => id in index.chunks) ||
      getState().accountData.commands.some(
        (command) => isSent(command) && command.status === 'answered',
      );
    if (!needsDownload && index.accountRevision >= account.revision) return;

    const version = { accountRevision: account.revision, lastSyncAt: account.lastSyncAt };
    const readSentCommands = async () => (await storage.read()).commands.filter(isSent);
    await dispatch(
      trackRequest({ name: 'eventDownload', id: accountId }, async () => {
        const writer = await EventCacheWriter.open(context, accountId, signal);
        if (needsDownload || writer.index.hash !== index.hash) {
          await copyServerIndex({ writer, getState, readSentCommands }, version);
        } else {
          await writer.updateIndex({ ...writer.index, ...version });
        }
      }),
    );
  };
}
