import { CALENDAR_SYNC } from '@daysheaf/config';
import { selectAccounts } from '../../accounts/accountSelectors.js';
import { selectClock } from '../../clock/clockSlice.js';
import { selectRecord } from '../../records/recordSelectors.js';
import { selectRequest } from '../../requests/requestsSlice.js';
import { selectIsOffline } from '../../sync/syncSelectors.js';
import { listRangeMonths } from '../requestedMonths.js';
import { isIndexOutdated, selectDeviceIndex } from './eventCache.js';
import { selectProviderCalendars } from './providerSelectors.js';

// `contention` is a race with a sync or another tab, which the next attempt resolves.
function findRequestFailure(state, accountId, requestNames) {
  if (selectIsOffline(state)) return undefined;
  return requestNames
    .map((name) => selectRequest(state, name, accountId))
    .filter(({ isActive, failureReason }) => !(isActive && failureReason === 'offline'))
    .find(({ failureReason }) => failureReason && failureReason !== 'contention')?.failureReason;
}

function findAccountProblem(state, account, months) {
  if (account.status === 'needsReauth') return { kind: 'needsReauth' };
  if (account.status === 'error') return { kind: 'failed', failureReason: account.failureReason };

  const index = selectDeviceIndex(state, account.id);
  const isOutdated = isIndexOutdated(index, account);
  // A calendar's chunks are not replaced while one of its commands has no answer.
  const requestNames = ['calendarSync', 'eventDownload', ...(isOutdated ? ['command'] : [])];
  const failureReason = findRequestFailure(state, account.id, requestNames);
  if (failureReason) return { kind: 'failed', failureReason };

  const isOffline = selectIsOffline(state);
  const { eventChunks, loadedMonths } = state.accountData;
  const unreadableMonths = eventChunks
    .filter(({ accountId, events }) => accountId === account.id && !events)
    .map(({ month }) => month);
  const absentMonths = months.filter(
    (month) => !index.months.includes(month) || unreadableMonths.includes(month),
  );
  if (absentMonths.length > 0) {
    const isFetching =
      isOutdated ||
      selectRequest(state, 'calendarSync', account.id).isActive ||
      absentMonths.every((month) => index.serverMonths.includes(month));
    return { kind: isFetching && !isOffline ? 'loading' : 'notLoaded' };
  }
  if (months.some((month) => !loadedMonths.includes(month))) return { kind: 'loading' };

  const ageMs = selectClock(state).nowMs - selectLastSyncAt(state, account);
  return ageMs > CALENDAR_SYNC.staleAfterMs || (isOutdated && isOffline) ? { kind: 'stale' } : null;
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
  return selectAccounts(state).flatMap((account) => listAccountProblems(state, account, months));
}
