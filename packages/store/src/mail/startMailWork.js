import { DAY_MS, MAIL, MINUTE_MS } from '@daysheaf/config';
import { addListener } from '@reduxjs/toolkit';
import { RetryingRunner } from '../background/RetryingRunner.js';
import { combineStopFunctions } from '../background/subscriptions.js';
import { selectClock } from '../clock/clockSlice.js';
import { selectCommands } from '../commands/commandSelectors.js';
import { selectIsOffline } from '../sync/syncSelectors.js';
import { syncActivityChanged } from '../sync/syncSlice.js';
import { subscribeToTabMessage, TAB_MESSAGE } from '../tabMessages.js';
import { mailSent } from './compose/mailSent.js';
import { startOutboxWork } from './compose/startOutboxWork.js';
import { PRIORITY } from './Mailbox.js';
import { createMailThunk } from './MailSession.js';
import { loadConversation } from './messageThunks.js';
import { watchMailNotifications } from './notifications/watchMailNotifications.js';
import { selectSnoozes } from './selectors/snoozeSelectors.js';
import { fillCache } from './work/fillCache.js';
import { maintainSummary } from './work/maintainSummary.js';
import { deleteSnoozes } from './work/readSnoozedFolder.js';
import { settleCommands } from './work/settleCommands.js';
import { subscribeToResume } from './work/subscribeToResume.js';
import { refreshFolder } from './work/syncFolder.js';

// Each is a little under its interval, so that the tick at its end finds the folder due.
const WATCHED_MAX_AGE_MS = MAIL.refreshIntervalMs / 2;
const UNWATCHED_MAX_AGE_MS = 4.5 * MINUTE_MS;
const SENT_COPY_DELAY_MS = 5_000;
const SNOOZE_RETENTION_MS = 30 * DAY_MS;

function refreshFolders(session, { accountId = null, folderId = 'inbox', maxAgeMs }) {
  for (const mailbox of session.listMailboxes(accountId)) {
    refreshFolder(mailbox, folderId, { priority: PRIORITY.background, maxAgeMs });
  }
}

function startLeaderWork(session) {
  const isActive = () => session.isLeader && !selectIsOffline(session.getState());
  const refresh = (request) => isActive() && refreshFolders(session, request);

  const [settlingRunner, fillingRunner] = [settleCommands, fillCache].map(
    (runTask) =>
      new RetryingRunner(async (accountId, signal) => {
        const mailbox = session.getMailbox(accountId);
        const shouldContinue = () => !signal.aborted && isActive() && mailbox.canRead;
        if (!shouldContinue()) return undefined;
        return runTask(mailbox, shouldContinue).catch((error) => {
          session.logFailure('mail.backgroundFailed', error);
          throw error;
        });
      }),
  );
  const requestRuns = (runner, options) =>
    session.listMailboxes().forEach(({ accountId }) => runner.requestRun(accountId, options));

  function resume(maxAgeMs) {
    refresh({ maxAgeMs });
    requestRuns(settlingRunner, { skipsBackoff: true });
    requestRuns(fillingRunner, { skipsBackoff: true });
  }

  let wasLeader = session.isLeader;
  function resumeIfElected() {
    if (session.isLeader && !wasLeader) resume(WATCHED_MAX_AGE_MS);
    wasLeader = session.isLeader;
  }

  function handleClockTick() {
    refresh({ maxAgeMs: UNWATCHED_MAX_AGE_MS });
    const { nowMs } = selectClock(session.getState());
    const snoozes = selectSnoozes(session.getState());
    const spentSnoozes = snoozes.filter(({ until }) => nowMs - until > SNOOZE_RETENTION_MS);
    if (!isActive() || spentSnoozes.length === 0) return;
    session
      .dispatch(deleteSnoozes(spentSnoozes))
      .catch((error) => session.logFailure('mail.saveFailed', error));
  }

  return combineStopFunctions([
    subscribeToResume(session, resume),
    // A tab that gains or loses the lead hears of a sync soon after.
    session.dispatch(addListener({ actionCreator: syncActivityChanged, effect: resumeIfElected })),
    session.subscribe([selectClock], handleClockTick),
    session.subscribe([selectCommands], () => requestRuns(settlingRunner)),
    session.subscribe([(state) => state.mail.folders, selectSnoozes, selectClock], () =>
      requestRuns(fillingRunner),
    ),
    subscribeToTabMessage(session.services, TAB_MESSAGE.mailRefreshRequested, (request) =>
      refresh({ ...request, maxAgeMs: WATCHED_MAX_AGE_MS }),
    ),
    () => [settlingRunner, fillingRunner].forEach((runner) => runner.stop()),
  ]);
}

// A provider can file the Sent copy, and deliver to the user's other accounts, a moment later.
function refreshAfterSends(session) {
  const timers = new Map();
  function refresh(accountId) {
    refreshFolders(session, { accountId, folderId: 'sent' });
    refreshFolders(session, {});
    if (session.conversationLink) session.dispatch(loadConversation(session.conversationLink));
  }

  function effect({ payload: { accountId } }) {
    refresh(accountId);
    clearTimeout(timers.get(accountId));
    timers.set(accountId, setTimeout(refresh, SENT_COPY_DELAY_MS, accountId));
  }
  return combineStopFunctions([
    session.dispatch(addListener({ actionCreator: mailSent, effect })),
    () => timers.forEach((timer) => clearTimeout(timer)),
  ]);
}

/**
 * Loads the mail cache, keeps it and the summary current, and sends the outbox. Every tab runs it;
 * only the leading one makes background requests and notifies.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function startMailWork() {
  const start = (session) =>
    combineStopFunctions([
      maintainSummary(session),
      startLeaderWork(session),
      refreshAfterSends(session),
      watchMailNotifications(session),
      session.dispatch(startOutboxWork()),
    ]);
  return createMailThunk(start, () => {});
}
