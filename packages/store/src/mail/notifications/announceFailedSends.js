import { showNotification } from '../../notifications/notificationThunks.js';
import { selectSendCommands, selectStoredDrafts } from '../compose/composeSelectors.js';
import { loadDrafts } from '../compose/draftStorage.js';
import { describeSubject } from './describeMessage.js';
import {
  getOutboxScheduleId,
  OUTBOX_LINK,
  selectHidesMailContent,
  selectIsMailMuted,
} from './notificationOptions.js';
import { updateLedger } from './updateLedger.js';

const TITLES_BY_REASON = {
  outcomeUnknown: 'A message may not have been sent',
  partlyRejected: 'A message didn’t reach everyone',
};

// With `sentWithoutCopy`, every recipient has the message.
const isFailed = ({ status, reason }) => status === 'refused' && reason !== 'sentWithoutCopy';

async function announceFailure(session, command) {
  if (!selectStoredDrafts(session.getState())) await session.dispatch(loadDrafts());
  const state = session.getState();
  const draft = selectStoredDrafts(state)?.get(command.summary.draftId);
  const name = draft && !selectHidesMailContent(state) ? `“${describeSubject(draft)}”` : 'It';
  const scheduleId = getOutboxScheduleId(command);
  await session.dispatch(
    showNotification({
      id: `${scheduleId}@${command.id}`,
      scheduleId,
      kind: 'mail',
      title: TITLES_BY_REASON[command.reason] ?? 'A message wasn’t sent',
      body: `${name} is in your Outbox. Open it to see why.`,
      link: OUTBOX_LINK,
    }),
  );
}

/**
 * Notifies once of each of an account's sends that was refused or has an unknown outcome.
 * @param {import('../Mailbox.js').Mailbox} mailbox
 * @returns {Promise<void>} Never rejects.
 */
export async function announceFailedSends(mailbox) {
  const { session, accountId } = mailbox;
  const commands = selectSendCommands(session.getState()).filter(
    (command) => command.accountId === accountId && isFailed(command),
  );
  if (commands.length === 0) return;
  await updateLedger(mailbox, 'failedSends', (announcedIds) => ({
    ledger: commands.map(({ id }) => id),
    async announce() {
      if (selectIsMailMuted(session.getState(), accountId)) return;
      for (const command of commands.filter(({ id }) => !announcedIds?.includes(id))) {
        await announceFailure(session, command);
      }
    },
  }));
}
