import { MINUTE_MS } from '@daysheaf/config';
import { createTimeFinder } from '@daysheaf/core/notifications';
import { isUnanswered, sendsMail } from '../../commands/commandQueue.js';
import {
  getOutboxScheduleId,
  OUTBOX_LINK,
  selectIsMailMuted,
  selectMutedAccountIds,
} from '../../mail/notifications/notificationOptions.js';
import { ceilToSecond } from '../notificationThunks.js';

const MAX_WAIT_MS = 3 * MINUTE_MS;

const selectStoredCommands = (state) => state.accountData.commands;

// A phone can suspend the app after the server has accepted the message, hence "may".
function createSchedule(command) {
  const fireAt = ceilToSecond(command.queuedAt + MAX_WAIT_MS);
  return {
    id: getOutboxScheduleId(command),
    kind: 'mail',
    findNext: createTimeFinder([fireAt]),
    describe: () => ({
      title: 'A message is still in your Outbox',
      body: 'It may not have been sent yet. Open Daysheaf to check.',
      link: OUTBOX_LINK,
    }),
  };
}

/** @type {import('./index.js').NotificationSource['list']} */
function listSchedules(state) {
  const commands = selectStoredCommands(state)
    .filter((command) => sendsMail(command) && isUnanswered(command) && command.queuedAt)
    .filter(({ accountId }) => !selectIsMailMuted(state, accountId));
  return { schedules: commands.map(createSchedule) };
}

/**
 * Planned when a message is queued and cancelled by its answer, so it fires with the app closed.
 * @type {import('./index.js').NotificationSource}
 */
export const mailOutboxSource = {
  id: 'mailOutbox',
  selectors: [selectStoredCommands, selectMutedAccountIds],
  list: listSchedules,
};
