import { LIMITS } from '@daysheaf/config';
import { getZoneConverter } from '@daysheaf/core';
import { waitForState } from '../background/subscriptions.js';
import {
  selectEventDetailsReader,
  selectOccurrenceReader,
  selectSourceProblems,
} from '../calendar/calendarSelectors.js';
import { syncCalendarAccount } from '../calendar/provider/accountSync.js';
import { isIndexOutdated, selectDeviceIndex } from '../calendar/provider/eventCache.js';
import { replyToEvent } from '../calendar/provider/providerEdits.js';
import { saveCalendarText } from '../calendar/saveCalendarText.js';
import { selectClock } from '../clock/clockSlice.js';
import { selectUserPreference } from '../preferences/preferencesSlice.js';
import { setUserPreference } from '../preferences/preferenceThunks.js';
import { selectRecord } from '../records/recordSelectors.js';
import { sendMessage } from './compose/sendThunks.js';

/** @typedef {import('@daysheaf/core/mail').MailInvitation} MailInvitation */

const DOWNLOAD_TIMEOUT_MS = 10_000;
const SUBJECT_PREFIXES = { accepted: 'Accepted', tentative: 'Tentative', declined: 'Declined' };

// A rescheduled event needs a new reply.
const getResponseKey = ({ uid, fields }) => `invitationResponses/${fields.start} ${uid}`;

const getScope = ({ isSeries, calendarText }) =>
  !isSeries && /^RECURRENCE-ID/im.test(calendarText) ? 'this' : 'all';

/**
 * Compares an invitation with the visible calendars. A connected calendar's copy is recognised by
 * its title and start, and an own calendar's by its UID. All-day and declined events never conflict.
 * @param {object} state
 * @param {MailInvitation} invitation
 * @returns {{period: {allDay: boolean, startMs: number, endMs: number}, range: object,
 *   conflicts: object[], isCalendarComplete: boolean, response: string | null,
 *   providerCopy?: object, hasOwnCopy: boolean}}
 */
export function selectInvitationState(state, invitation) {
  const { title, allDay, start, end } = invitation.fields;
  const { timeZone } = selectClock(state);
  const { toEpochMs } = getZoneConverter({ timeZone: allDay ? timeZone : 'UTC' });
  const [startMs, endMs] = [start, end].map((time) => toEpochMs(Date.parse(time)));
  const range = { fromMs: startMs, toMs: Math.max(endMs, startMs + 1), timeZone };

  const { occurrences } = selectOccurrenceReader(state)(range);
  const isSameEvent = (other) => other.startMs === startMs && other.title.trim() === title.trim();
  const isOwnCopy = ({ eventId }) =>
    selectRecord(state, 'events', eventId)?.externalId === invitation.uid;
  const providerCopy = occurrences.find(
    (other) => isSameEvent(other) && selectEventDetailsReader(state)(other)?.canReply,
  );
  return {
    period: { allDay, startMs, endMs },
    range,
    conflicts: occurrences
      .filter((other) => !other.allDay && other.response !== 'declined')
      .filter((other) => !isSameEvent(other) && !isOwnCopy(other)),
    isCalendarComplete: selectSourceProblems(state, range).length === 0,
    response:
      providerCopy?.response ?? selectUserPreference(state, getResponseKey(invitation)) ?? null,
    providerCopy,
    hasOwnCopy: occurrences.some(isOwnCopy),
  };
}

function refreshEvents(accountId) {
  const isCurrent = (state) =>
    !isIndexOutdated(
      selectDeviceIndex(state, accountId),
      selectRecord(state, 'accounts', accountId) ?? {},
    );
  return async (dispatch) => {
    await dispatch(syncCalendarAccount(accountId));
    await dispatch(waitForState(isCurrent, DOWNLOAD_TIMEOUT_MS));
  };
}

function replyByMail({ accountId, invitation: { organiser, fields, calendarText }, response }) {
  const text = `${SUBJECT_PREFIXES[response]}: ${fields.title}`;
  const subject = [...text].slice(0, LIMITS.mailSubjectLength).join('');
  const invitationReply = { calendarText, response };
  return sendMessage({ accountId, message: { to: [organiser], subject, text, invitationReply } });
}

const importText = (text) => saveCalendarText({ text, calendarName: 'Invitations' });

/**
 * Removes an invitation's event or occurrence from the own calendar, wherever it is by now.
 * @param {MailInvitation} invitation
 * @returns {Function} A thunk.
 */
export function removeInvitedEvent({ calendarText }) {
  return importText(calendarText.replace(/^METHOD\b.*/im, 'METHOD:CANCEL'));
}

/**
 * Answers through the connected calendar that has the event. Without one, it mails the reply to the
 * organiser, and keeps the event in an own calendar unless it is declined.
 * @param {{message: {accountId: string}, invitation: MailInvitation, response: string}} request
 * @returns {Function} A thunk.
 */
export function answerInvitation({ message: { accountId }, invitation, response }) {
  return async (dispatch, getState) => {
    const findProviderCopy = () => selectInvitationState(getState(), invitation).providerCopy;
    // Mail usually arrives before the next sync of the calendar.
    if (!findProviderCopy()) await dispatch(refreshEvents(accountId));
    const reference = findProviderCopy();
    if (reference)
      return dispatch(replyToEvent({ reference, scope: getScope(invitation), response }));

    await dispatch(
      response === 'declined'
        ? removeInvitedEvent(invitation)
        : importText(invitation.calendarText),
    );
    await dispatch(replyByMail({ accountId, invitation, response }));
    return dispatch(setUserPreference(getResponseKey(invitation), response));
  };
}
