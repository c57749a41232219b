import { createAction } from '@reduxjs/toolkit';
import { selectUserPreference } from '../preferences/preferencesSlice.js';

/** Name of the user preference that holds the summary until mail's code has loaded. */
export const MAIL_SUMMARY_PREFERENCE = 'mailSummary';

const INITIAL_STATE = {
  /** By account id, a Map of each cached `Folder` by its id. */
  folders: new Map(),
  /** By account id, its `MailFolder`s. */
  folderLists: new Map(),
  /** By folder key, why its last request failed. */
  failures: new Map(),
  /** `{messages}` of searches, conversations and opened messages, which no cursor keeps current. */
  results: new Map(),
  /** `{body, failureReason}` by message key. */
  bodies: new Map(),
  /** True by the key of each view that is loading a further page. */
  pagingViews: new Map(),
  /** The commands whose effects are predicted, oldest first. */
  commands: [],
};

/** Carries the properties of the state that it replaces. */
export const mailChanged = createAction('mail/changed');

/**
 * Holds the mail in memory. It is a plain reducer, because Immer would visit every header.
 * @param {object} state
 * @param {object} action
 * @returns {object}
 */
export function reduceMail(state = INITIAL_STATE, action) {
  return mailChanged.match(action) ? { ...state, ...action.payload } : state;
}

/**
 * @param {object} state
 * @returns {{unreadCount: number, unreadCountsByAccount: Record<string, number>,
 *   newestUnread: object[], accounts: Record<string, {syncedAt: number | null,
 *   failureReason: string | null}>} | null} The state of the inboxes.
 */
export function selectMailSummary(state) {
  const { summary = selectUserPreference(state, MAIL_SUMMARY_PREFERENCE) } = state.mail;
  return summary ?? null;
}
