import { selectUserPreference } from '../../preferences/preferencesSlice.js';
import { setUserPreference } from '../../preferences/preferenceThunks.js';
import { selectProfile } from '../../records/recordSelectors.js';

// The planner and mail's chunk both import this module, so it loads before Today and stays small.

const MUTED_ACCOUNTS_KEY = 'mutedMailAccountIds';

/** The user preference with the `{title, body}` of each snoozed message, by its snooze's id. */
export const SNOOZE_TEXTS_KEY = 'mailSnoozeTexts';

/** @type {(state: object) => string[] | undefined} */
export const selectMutedAccountIds = (state) => selectUserPreference(state, MUTED_ACCOUNTS_KEY);

/** @type {(state: object, accountId: string) => boolean} Whether it is silent on this device. */
export const selectIsMailMuted = (state, accountId) =>
  selectMutedAccountIds(state)?.includes(accountId) ?? false;

/** @type {(state: object) => boolean} Whether notifications must omit senders and subjects. */
export const selectHidesMailContent = (state) => selectProfile(state).lockEnabled;

/** @type {(accountId: string, isMuted: boolean) => Function} */
export const setMailMuted = (accountId, isMuted) => (dispatch, getState) => {
  const ids = (selectMutedAccountIds(getState()) ?? []).filter((id) => id !== accountId);
  return dispatch(setUserPreference(MUTED_ACCOUNTS_KEY, isMuted ? [...ids, accountId] : ids));
};

/** @type {(accountId: string, reference?: string) => object} Opens a message, or else the inbox. */
export const createInboxLink = (accountId, reference) =>
  reference
    ? { toolId: 'mail', noun: 'message', id: accountId, params: { reference, folder: 'inbox' } }
    : { toolId: 'mail', params: { account: accountId } };

/** The `NotificationLink` of the Outbox. */
export const OUTBOX_LINK = { toolId: 'mail', params: { folder: 'outbox' } };

/** @type {(command: {summary: {draftId: string}}) => string} Shared by a message's retries. */
export const getOutboxScheduleId = ({ summary }) => `mailOutbox/${summary.draftId}`;
