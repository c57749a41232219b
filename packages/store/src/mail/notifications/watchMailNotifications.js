import { selectMailAccounts } from '../../accounts/accountSelectors.js';
import { combineStopFunctions } from '../../background/subscriptions.js';
import { selectNotificationStatus } from '../../notifications/notificationSelectors.js';
import { selectSendCommands } from '../compose/composeSelectors.js';
import { selectSnoozes } from '../selectors/snoozeSelectors.js';
import { announceFailedSends } from './announceFailedSends.js';
import { announceNewMail } from './announceNewMail.js';
import { getOutboxScheduleId } from './notificationOptions.js';
import { saveSnoozeTexts } from './saveSnoozeTexts.js';

const selectIsLeader = (state) => selectNotificationStatus(state).isLeader;
const selectAllFolders = (state) => state.mail.folders;

/**
 * Notifies of new mail and failed sends while this tab leads.
 * @param {import('../MailSession.js').MailSession} session
 * @returns {() => void} Stops this.
 */
export function watchMailNotifications(session) {
  const checkedInboxes = new WeakSet();
  let unsentIds = [];
  const subscribeAsLeader = (selectors, onChange) =>
    session.subscribe([selectIsLeader, ...selectors], () => {
      if (selectIsLeader(session.getState())) onChange();
    });

  function checkInboxes() {
    for (const mailbox of session.listMailboxes()) {
      const inbox = mailbox.folders.get('inbox');
      if (!inbox || checkedInboxes.has(inbox)) continue;
      checkedInboxes.add(inbox);
      announceNewMail(mailbox);
    }
  }

  function checkOutbox() {
    const logFailure = (error) => session.logFailure('mail.notifyFailed', error);
    const formerIds = unsentIds;
    unsentIds = selectSendCommands(session.getState())
      .filter(({ status }) => status !== 'answered')
      .map(getOutboxScheduleId);
    for (const id of formerIds.filter((formerId) => !unsentIds.includes(formerId))) {
      session.services.notifier.dismiss(id).catch(logFailure);
    }
    session.listMailboxes().forEach(announceFailedSends);
  }

  return combineStopFunctions([
    subscribeAsLeader([selectAllFolders], checkInboxes),
    subscribeAsLeader([selectSendCommands], checkOutbox),
    subscribeAsLeader([selectSnoozes, selectAllFolders, selectMailAccounts], () =>
      saveSnoozeTexts(session),
    ),
  ]);
}
