import {
  deleteEvent,
  replyToEvent,
  selectClock,
  selectEventDetailsReader,
  updateEvent,
} from '@daysheaf/store';
import { showToast } from '@daysheaf/ui';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import { getEventTitle } from '../../shared/occurrenceTexts.js';
import { describeGuestNotification, useChangeConfirmation } from './useChangeConfirmation.js';

const REPLY_VERBS = { accepted: 'Accept', tentative: 'Say maybe to', declined: 'Decline' };

function createEventChanges({ store, dispatch, confirmChange }) {
  // A change with a warning is confirmed first, so it needs no Undo.
  async function applyChange({ occurrence, scopes, verb, pastTense, message, createThunk }) {
    const scope = await confirmChange({ verb, scopes, message });
    if (!scope) return;
    await dispatch(async (dispatchThunk) => {
      const { undoThunk } = await dispatchThunk(
        createThunk({ reference: occurrence, scope, isUndoable: !message }),
      );
      showToast({
        message: `${pastTense} “${getEventTitle(occurrence)}”`,
        action: undoThunk && { label: 'Undo', onPress: () => dispatch(undoThunk) },
      });
    });
  }

  return {
    async moveOccurrence(occurrence, { allDay, start, end }) {
      const details = selectEventDetailsReader(store.getState())(occurrence);
      if (!details) return;
      const base = details.fields;
      const zone = base.times.timeZone ?? selectClock(store.getState()).timeZone;
      const changes = { times: { allDay, start, end, timeZone: allDay ? null : zone } };
      await applyChange({
        occurrence,
        scopes: details.timeScopes ?? details.scopes,
        verb: 'Reschedule',
        pastTense: 'Rescheduled',
        message: describeGuestNotification(base.guests, details),
        createThunk: (request) => updateEvent({ ...request, changes, base }),
      });
    },

    deleteOccurrence: ({ occurrence, scopes, calendar, fields }, onConfirmed) =>
      applyChange({
        occurrence,
        scopes,
        verb: 'Delete',
        pastTense: 'Deleted',
        message:
          describeGuestNotification(fields.guests) ??
          (calendar.source === 'device' ? 'This can’t be undone.' : undefined),
        createThunk(request) {
          onConfirmed();
          return deleteEvent(request);
        },
      }),

    async replyToInvitation({ occurrence }, response) {
      const scopes = occurrence.recurrenceId ? ['this', 'all'] : [];
      const scope = await confirmChange({ verb: REPLY_VERBS[response], scopes });
      if (scope) await dispatch(replyToEvent({ reference: occurrence, scope, response }));
    },
  };
}

/**
 * Changes to an event that are made outside its editor. Each asks first or offers Undo.
 * @returns {{
 *   moveOccurrence: (occurrence: object, period: object) => Promise<void>,
 *   deleteOccurrence: (details: object, onConfirmed: () => void) => Promise<void>,
 *   replyToInvitation: (details: object, response: string) => Promise<void>,
 *   changeDialog: import('react').ReactNode,
 * }} The functions have stable identities.
 */
export function useEventChanges() {
  const store = useStore();
  const dispatch = useReportingDispatch();
  const { confirmChange, confirmationDialog } = useChangeConfirmation();
  const changes = useMemo(
    () => createEventChanges({ store, dispatch, confirmChange }),
    [store, dispatch, confirmChange],
  );
  return { ...changes, changeDialog: confirmationDialog };
}
