import { SECOND_MS } from '@daysheaf/config';
import { waitForState } from '../../background/subscriptions.js';
import { isUnanswered } from '../../commands/commandQueue.js';
import { retryRequested } from '../../requests/requestsSlice.js';
import { selectIsOffline } from '../../sync/syncSelectors.js';
import { selectSendCommands } from '../compose/composeSelectors.js';
import { PRIORITY } from '../Mailbox.js';
import { createMailThunk } from '../MailSession.js';
import { selectCanRead } from '../selectors/cacheSelectors.js';
import { refreshFolder } from '../work/syncFolder.js';
import { announceFailedSends } from './announceFailedSends.js';
import { announceNewMail } from './announceNewMail.js';
import { selectIsMailMuted } from './notificationOptions.js';
import { saveSnoozeTexts } from './saveSnoozeTexts.js';

// Leaves time to notify within the 12 s of the task's step.
const SEND_TIMEOUT_MS = 10 * SECOND_MS;

const selectIsSendingOver = (state) =>
  selectIsOffline(state) ||
  !selectSendCommands(state).some(
    (command) => isUnanswered(command) && selectCanRead(state, command.accountId),
  );

async function checkInbox(mailbox) {
  const state = mailbox.session.getState();
  if (selectIsOffline(state) || selectIsMailMuted(state, mailbox.accountId)) return;
  await refreshFolder(mailbox, 'inbox', { priority: PRIORITY.background });
  await announceNewMail(mailbox);
}

// The account workers, which the task has started, do the sending.
async function sendOutbox(session) {
  session.dispatch(retryRequested());
  await session.dispatch(waitForState(selectIsSendingOver, SEND_TIMEOUT_MS));
  await Promise.all(session.listMailboxes().map(announceFailedSends));
}

/**
 * Mail's part of a phone's periodic task: it refreshes the inboxes that notify, waits for the
 * Outbox to be sent, and notifies. A slow account does not delay the others.
 * @returns {Function} A thunk that resolves when its notifications are shown.
 */
export function refreshMailInBackground() {
  return createMailThunk(async (session) => {
    await Promise.all([...session.listMailboxes().map(checkInbox), sendOutbox(session)]);
    await saveSnoozeTexts(session);
  });
}
