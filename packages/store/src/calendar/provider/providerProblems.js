import { CALENDAR_SYNC } from '@daysheaf/config';
import { selectCalendarAccounts } from '../../accounts/accountSelectors.js';
import { selectClock } from '../../clock/clockSlice.js';
import { getQueueKey, mayBeApplied } from '../../commands/commandQueue.js';
import { selectCommands } from '../../commands/commandSelectors.js';
import { selectRecord } from '../../records/recordSelectors.js';
import { selectRequest } from '../../requests/requestsSlice.js';
import { selectIsOffline } from '../../sync/syncSelectors.js';
import { listRangeMonths } from '../requestedMonths.js';
import { CALENDAR_COMMAND_FUNCTION } from './commandEffects.js';
import { isIndexOutdated, selectDeviceIndex } from './eventCache.js';
import { selectProviderCalendars } from './providerSelectors.js';

// `contention` is a race with a sync or another tab, which the next attempt resolves.
function getReportedFailure({ isActive, failureReason }) {
  const isReconnecting = isActive && failureReason === 'offline';
  return isReconnecting || failureReason === 'contention' ? null : failureReason;
}

function listAbsentMonths(state, accountId, months) {
  const unreadableMonths = state.accountData.eventChunks
    .filter((chunk) => chunk.accountId === accountId && !chunk.events)
    .map(({ month }) => month);
  const storedMonths = selectDeviceIndex(state, accountId).months;
  return months.filter(
    (month) => !storedMonths.includes(month) || unreadableMonths.includes(month),
  );
}

function findAccountProblem(state, account, months) {
  if (account.status === 'needsReauth') return { kind: 'needsReauth' };
  if (account.status === 'error') return { kind: 'failed', failureReason: account.failureReason };

  const isOffline = selectIsOffline(state);
  const index = selectDeviceIndex(state, account.id);
  const absentMonths = listAbsentMonths(state, account.id, months);
  const needsDownload =
    isIndexOutdated(index, account) ||
    absentMonths.some((month) => index.serverMonths.includes(month));
  const queueKey = getQueueKey({ accountId: account.id, functionName: CALENDAR_COMMAND_FUNCTION });
  const isSending = selectCommands(state).some(
    (command) => getQueueKey(command) === queueKey && mayBeApplied(command),
  );
  const sync = selectRequest(state, 'calendarSync', account.id);
  const download = selectRequest(state, 'eventDownload', account.id);
  const command = selectRequest(state, 'command', queueKey);

  // A failure counts until any tab has made up for it. An unanswered command defers the download.
  const failureReason =
    (sync.startedAt >= account.lastSyncAt && getReportedFailure(sync)) ||
    (needsDownload && (getReportedFailure(download) || (isSending && getReportedFailure(command))));
  if (failureReason && !isOffline) return { kind: 'failed', failureReason };
  if (absentMonths.length > 0) {
    return { kind: (needsDownload || sync.isActive) && !isOffline ? 'loading' : 'notLoaded' };
  }
  if (needsDownload && !isOffline && !isSending) return { kind: 'loading' };
  const ageMs = selectClock(state).nowMs - selectLastSyncAt(state, account);
  if (ageMs > CALENDAR_SYNC.staleAfterMs || (needsDownload && isOffline)) return { kind: 'stale' };
  const isInMemory = months.every((month) => state.accountData.loadedMonths.includes(month));
  return isInMemory ? null : { kind: 'loading' };
}

function selectLastSyncAt(state, account) {
  const index = selectDeviceIndex(state, account.id);
  return isIndexOutdated(index, account) ? index.lastSyncAt : account.lastSyncAt;
}

function listAccountProblems(state, account, months) {
  const accountId = account.id;
  const calendars = selectProviderCalendars(state).filter((info) => info.accountId === accountId);
  const visibleCalendars = calendars.filter(({ visible }) => visible);
  if (calendars.length > 0 && visibleCalendars.length === 0) return [];

  const problem = findAccountProblem(state, account, months);
  const lastSyncAt = selectLastSyncAt(state, account);
  const problems = problem
    ? [{ ...problem, id: accountId, label: account.label, accountId, lastSyncAt }]
    : [];
  if (account.status !== 'ok') return problems;
  for (const { id, name } of visibleCalendars) {
    const { failureReason, skippedEventCount } = selectRecord(state, 'providerCalendars', id);
    const source = { id, label: name, accountId };
    if (failureReason) problems.push({ ...source, kind: 'failed', failureReason });
    else if (skippedEventCount > 0)
      problems.push({ ...source, kind: 'skippedEvents', skippedEventCount });
  }
  return problems;
}

/**
 * @param {object} state
 * @param {{fromMs: number, toMs: number, timeZone: string}} range
 * @returns {object[]} At most one problem for each account and each of its visible calendars.
 */
export function selectProviderProblems(state, range) {
  const months = listRangeMonths(range);
  return selectCalendarAccounts(state).flatMap((account) =>
    listAccountProblems(state, account, months),
  );
}
