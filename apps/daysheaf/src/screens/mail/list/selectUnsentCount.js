import { selectOutbox } from '@daysheaf/store/mail';

/** @type {(state: object) => number} The Outbox's messages that wait for the user's decision. */
export const selectUnsentCount = (state) =>
  selectOutbox(state).filter(({ status }) => status === 'failed' || status === 'unknown').length;
