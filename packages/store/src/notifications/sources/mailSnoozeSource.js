import { MINUTE_MS } from '@daysheaf/config';
import { getOrCompute } from '@daysheaf/core';
import { createTimeFinder } from '@daysheaf/core/notifications';
import { selectMailAccounts } from '../../accounts/accountSelectors.js';
import {
  createInboxLink,
  selectHidesMailContent,
  selectIsMailMuted,
  selectMutedAccountIds,
  SNOOZE_TEXTS_KEY,
} from '../../mail/notifications/notificationOptions.js';
import { selectUserPreference } from '../../preferences/preferencesSlice.js';
import { selectRecords } from '../../records/recordSelectors.js';

const collection = 'mailSnoozes';
const selectSnoozeTexts = (state) => selectUserPreference(state, SNOOZE_TEXTS_KEY);

function describeSnoozes(state, account, snoozes) {
  const body = `Back in the inbox of ${account.label}`;
  if (snoozes.length > 1) {
    return { title: `${snoozes.length} snoozed messages`, body, link: createInboxLink(account.id) };
  }
  const [{ id, reference }] = snoozes;
  const text = !selectHidesMailContent(state) && selectSnoozeTexts(state)?.[id];
  return {
    title: text ? `Back from snooze: ${text.title}` : 'Snoozed message',
    body: text ? text.body : body,
    link: createInboxLink(account.id, reference),
  };
}

// The inbox shows a message again at the first minute boundary from `until` on.
function listAccountSchedules(state, account) {
  const snoozesByTime = new Map();
  for (const snooze of selectRecords(state, collection)) {
    if (snooze.accountId !== account.id) continue;
    const fireAt = Math.ceil(snooze.until / MINUTE_MS) * MINUTE_MS;
    getOrCompute(snoozesByTime, fireAt, () => []).push(snooze);
  }
  return [...snoozesByTime].map(([fireAt, snoozes]) => ({
    id: `${collection}/${account.id}/${fireAt}`,
    kind: 'mail',
    findNext: createTimeFinder([fireAt]),
    describe: () => describeSnoozes(state, account, snoozes),
  }));
}

/** @type {import('./index.js').NotificationSource['list']} */
function listSchedules(state) {
  const accounts = selectMailAccounts(state).filter(({ id }) => !selectIsMailMuted(state, id));
  return { schedules: accounts.flatMap((account) => listAccountSchedules(state, account)) };
}

/** @type {import('./index.js').NotificationSource} One schedule for each account and minute. */
export const mailSnoozeSource = {
  id: collection,
  selectors: [
    (state) => state.replica.shardsByCollection[collection],
    selectMailAccounts,
    selectMutedAccountIds,
    selectSnoozeTexts,
    selectHidesMailContent,
  ],
  list: listSchedules,
};
