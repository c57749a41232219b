import { HOUR_MS } from '@daysheaf/config';
import { selectMailAccounts } from '../../accounts/accountSelectors.js';
import { showNotification } from '../../notifications/notificationThunks.js';
import { hashMessageKey } from '../messageLists.js';
import { selectEffects } from '../selectors/cacheSelectors.js';
import { selectAccountSnoozes } from '../selectors/snoozeSelectors.js';
import { describeMessage } from './describeMessage.js';
import {
  createInboxLink,
  selectHidesMailContent,
  selectIsMailMuted,
} from './notificationOptions.js';
import { updateLedger } from './updateLedger.js';

/**
 * A message is new if it was received after `since` and is not in `seen`.
 * @typedef {object} ArrivalLedger
 * @property {number} since
 * @property {[string, number][]} seen References with their `receivedAt`, newest first.
 * @property {string[]} shown The references of unread messages that have their own notification.
 */

// Allows for a provider that lists a message late, and for a device's clock that runs ahead.
const ARRIVAL_TOLERANCE_MS = HOUR_MS;
const MAX_SEEN_COUNT = 200;
const MAX_SHOWN_COUNT = 50;
const MAX_SEPARATE_COUNT = 3;

const getScheduleId = (accountId, reference) => `mail/${hashMessageKey({ accountId, reference })}`;

// `since` is not before the end of the listing, so that no older page holds a new message.
function recordSeen(formerSeen, inbox) {
  const since = Math.max(inbox.syncedAt - ARRIVAL_TOLERANCE_MS, inbox.since);
  const listed = inbox.messages
    .slice(0, MAX_SEEN_COUNT + 1)
    .map(({ reference, receivedAt }) => [reference, receivedAt]);
  const seen = [...new Map([...formerSeen, ...listed])]
    .filter(([, receivedAt]) => receivedAt > since)
    .sort((left, right) => right[1] - left[1]);
  return { since: seen[MAX_SEEN_COUNT]?.[1] ?? since, seen: seen.slice(0, MAX_SEEN_COUNT) };
}

// The user already knows what they have sent, moved, marked or snoozed.
function listArrivals(state, accountId, inbox, { since, seen }) {
  if (selectIsMailMuted(state, accountId)) return [];
  const knownReferences = new Set([
    ...seen.map(([reference]) => reference),
    ...selectAccountSnoozes(state, accountId).map(({ reference }) => reference),
  ]);
  const ownAddresses = selectMailAccounts(state).map(({ address }) => address.toLowerCase());
  const { copiesByKey } = selectEffects(state, accountId);
  return inbox.messages.filter(
    ({ key, reference, receivedAt, unread, from }) =>
      receivedAt > since &&
      unread &&
      !copiesByKey.has(key) &&
      !ownAddresses.includes(from.address.toLowerCase()) &&
      !knownReferences.has(reference) &&
      knownReferences.add(reference),
  );
}

function describeArrivals(state, accountId, messages) {
  const { label } = selectMailAccounts(state).find(({ id }) => id === accountId);
  const hidesContent = selectHidesMailContent(state);
  const accountText = `In the inbox of ${label}`;
  if (messages.length <= MAX_SEPARATE_COUNT) {
    return messages.map((message) => ({
      ...(hidesContent ? { title: 'New message', body: accountText } : describeMessage(message)),
      id: getScheduleId(accountId, message.reference),
      link: createInboxLink(accountId, message.reference),
    }));
  }
  const senders = [...new Set(messages.map((message) => describeMessage(message).title))];
  const senderText =
    senders.slice(0, MAX_SEPARATE_COUNT).join(', ') +
    (senders.length > MAX_SEPARATE_COUNT ? ' and others' : '');
  return [
    {
      title: `${messages.length} new messages`,
      body: hidesContent ? accountText : `From ${senderText}`,
      id: `${getScheduleId(accountId, messages[0].reference)}/summary`,
      link: createInboxLink(accountId),
    },
  ];
}

/**
 * Notifies of the unread mail that has reached an inbox since any tab last did so, and removes the
 * notifications of messages that have been read or cleared. The first listing notifies of nothing.
 * @param {import('../Mailbox.js').Mailbox} mailbox
 * @returns {Promise<void>} Never rejects.
 */
export async function announceNewMail(mailbox) {
  const { session, accountId } = mailbox;
  const state = session.getState();
  const inbox = mailbox.folders.get('inbox');
  if (!inbox || inbox.isPreview) return;
  const isUnread = (reference) =>
    inbox.messages.find((message) => message.reference === reference)?.unread;

  await updateLedger(mailbox, 'arrivals', (ledger) => {
    const arrivals = ledger ? listArrivals(state, accountId, inbox, ledger) : [];
    const separateArrivals = arrivals.length > MAX_SEPARATE_COUNT ? [] : arrivals;
    const { seen = [], shown: formerShown = [] } = ledger ?? {};
    const unreadShown = formerShown.filter(isUnread);
    const shown = [...separateArrivals.map(({ reference }) => reference), ...unreadShown];

    async function announce() {
      for (const fields of describeArrivals(state, accountId, arrivals).reverse()) {
        await session.dispatch(
          showNotification({ ...fields, scheduleId: fields.id, kind: 'mail' }),
        );
      }
      for (const reference of formerShown.filter((item) => !unreadShown.includes(item))) {
        await session.services.notifier.dismiss(getScheduleId(accountId, reference));
      }
    }
    return {
      ledger: { ...recordSeen(seen, inbox), shown: shown.slice(0, MAX_SHOWN_COUNT) },
      announce,
    };
  });
}
