import { LIMITS } from '@daysheaf/config';
import { getZoneConverter, hasCalendar } from '@daysheaf/core';
import {
  selectEventDetailsReader,
  selectOccurrenceReader,
  selectSourceProblems,
} from '../calendar/calendarSelectors.js';
import { deleteEvent, refreshCalendars } from '../calendar/calendarThunks.js';
import { importCalendarFile } from '../calendar/importCalendarFile.js';
import { replyToEvent } from '../calendar/provider/providerEdits.js';
import { selectClock } from '../clock/clockSlice.js';
import { selectUserPreference } from '../preferences/preferencesSlice.js';
import { setUserPreference } from '../preferences/preferenceThunks.js';
import { selectRecord } from '../records/recordSelectors.js';
import { sendMessage } from './compose/sendThunks.js';

/** @typedef {import('@daysheaf/core/mail').MailInvitation} MailInvitation */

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
 *   providerEvent?: object, ownEvent?: object}} The last two are `{reference, scope}`.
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
  const createTarget = (reference) => reference && { reference, scope: getScope(invitation) };
  return {
    period: { allDay, startMs, endMs },
    range,
    conflicts: occurrences
      .filter((other) => !other.allDay && other.response !== 'declined')
      .filter((other) => !isSameEvent(other) && !isOwnCopy(other)),
    isCalendarComplete: selectSourceProblems(state, range).length === 0,
    response:
      providerCopy?.response ?? selectUserPreference(state, getResponseKey(invitation)) ?? null,
    providerEvent: createTarget(providerCopy),
    ownEvent: createTarget(occurrences.find(isOwnCopy)),
  };
}

function replyByMail({ accountId, invitation: { organiser, fields, calendarText }, response }) {
  const text = `${SUBJECT_PREFIXES[response]}: ${fields.title}`;
  const subject = [...text].slice(0, LIMITS.mailSubjectLength).join('');
  const invitationReply = { calendarText, response };
  return sendMessage({ accountId, message: { to: [organiser], subject, text, invitationReply } });
}

function importInvitation({ calendarText }) {
  const bytes = new TextEncoder().encode(calendarText);
  const readBytes = async () => bytes;
  return importCalendarFile({ name: 'Invitations.ics', byteCount: bytes.length, readBytes });
}

/**
 * Answers through the connected calendar that has the event. Without one, it mails the reply to the
 * organiser, and keeps the event in an own calendar unless it is declined.
 * @param {{message: {accountId: string}, invitation: MailInvitation, response: string}} request
 * @returns {Function} A thunk.
 */
export function answerInvitation({ message: { accountId }, invitation, response }) {
  return async (dispatch, getState) => {
    const readState = () => selectInvitationState(getState(), invitation);
    const account = selectRecord(getState(), 'accounts', accountId);
    // Mail usually arrives before the next sync of the calendar.
    if (!readState().providerEvent && hasCalendar(account)) {
      await dispatch(refreshCalendars({ accountId }));
    }
    const { providerEvent, ownEvent } = readState();
    if (providerEvent) return dispatch(replyToEvent({ ...providerEvent, response }));

    if (response !== 'declined') await dispatch(importInvitation(invitation));
    else if (ownEvent) await dispatch(deleteEvent(ownEvent));
    await dispatch(replyByMail({ accountId, invitation, response }));
    return dispatch(setUserPreference(getResponseKey(invitation), response));
  };
}
