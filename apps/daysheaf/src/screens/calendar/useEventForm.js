import { ServiceError } from '@daysheaf/core';
import {
  createEvent,
  selectClock,
  setCalendarSettings,
  setUserPreference,
  updateEvent,
} from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { NEW_RECORD_ID } from '../../context/useAppNavigation.js';
import { useDraftForm } from '../../shared/useDraftForm.js';
import { convertToFields, convertToValues, validateEventForm } from './eventFormValues.js';
import { createInitialFields } from './newEventDefaults.js';
import { LAST_CALENDAR_KEY, useCalendarChoices } from './useCalendarChoices.js';
import { describeGuestNotification, useChangeConfirmation } from './useChangeConfirmation.js';

/** Values that were entered for one calendar can exceed what another one stores. */
function findCalendarErrors({ alerts = [], guests = [] }, calendar, { formatCount }) {
  const { maxAlertCount, supportsGuests } = calendar;
  return {
    ...(alerts.length > maxAlertCount && {
      alerts: `This calendar allows ${formatCount(maxAlertCount, 'alert')} for an event.`,
    }),
    ...(guests.length > 0 &&
      !supportsGuests && {
        guests: 'This calendar can’t send invitations. Remove the guests or choose another one.',
      }),
  };
}

/**
 * The state of the event editor.
 * @param {object} options
 * @param {object} [options.details] An existing event.
 * @param {boolean} [options.isRemoved] Whether that event has gone, so that saving creates one.
 * @param {object} [options.params] The route parameters of a new event.
 * @param {() => void} options.onClose
 * @returns {{form: object, calendars: object[], calendar: object, confirmationDialog: object}}
 */
export function useEventForm({ details, isRemoved, params = {}, onClose }) {
  const store = useStore();
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const { confirmChange, confirmationDialog } = useChangeConfirmation();
  const { calendars, defaultCalendar } = useCalendarChoices(isRemoved ? null : details?.calendar);
  const [openedAtMs] = useState(() => selectClock(store.getState()).nowMs);
  const getCalendar = (calendarId) =>
    calendars.find(({ id }) => id === calendarId) ?? defaultCalendar;
  const initialFields = {
    ...(details?.fields ?? createInitialFields(params, openedAtMs, formatter)),
    calendarId: defaultCalendar.id,
    isSeries: Boolean(details?.occurrence.recurrenceId),
  };

  const askForScope = async (scopes, guests) => {
    const message = describeGuestNotification(
      [...new Set(guests)],
      isRemoved ? undefined : details,
    );
    const scope = await confirmChange({ verb: 'Save', scopes, message });
    if (!scope) throw new ServiceError('cancelled', 'The user did not confirm the change.');
    return scope;
  };

  const saveNewEvent = async ({ calendarId, ...fields }) => {
    await askForScope([], fields.guests);
    const { id, visible } = getCalendar(calendarId);
    const reference = await dispatch(createEvent({ calendarId: id, fields }));
    // The event is stored, so a failure from here on must not invite a second save.
    await Promise.allSettled([
      dispatch(setUserPreference(LAST_CALENDAR_KEY, reference.calendarId)),
      !visible && dispatch(setCalendarSettings({ calendarId: id, visible: true })),
    ]);
  };

  const saveChanges = async ({ calendarId, ...changes }, base) => {
    const fieldNames = Object.keys(changes);
    if (fieldNames.length === 0 && !calendarId) return;
    const isScopeAllowed = (scope) =>
      calendarId ? scope === 'all' : scope !== 'this' || !('rule' in changes);
    const changesTiming = 'times' in changes || 'rule' in changes;
    const notifiesGuests = fieldNames.some((name) => name !== 'alerts');
    const scope = await askForScope(
      ((changesTiming && details.timeScopes) || details.scopes).filter(isScopeAllowed),
      notifiesGuests ? [...base.guests, ...(changes.guests ?? [])] : [],
    );
    await dispatch(
      updateEvent({ reference: details.occurrence, scope, changes, base, calendarId }),
    );
  };

  const form = useDraftForm({
    draftId: `events:${details?.occurrence.key ?? NEW_RECORD_ID}`,
    record: details && initialFields,
    convertToValues: (base = initialFields) => convertToValues(base, formatter),
    convertToFields: (values, base = initialFields) => convertToFields(values, base),
    validate: ({ changes, values, baseRecord = initialFields }) => ({
      ...validateEventForm(changes, values, baseRecord),
      ...findCalendarErrors(changes, getCalendar(values.calendarId), formatter),
    }),
    onSave: ({ fields, changes, baseRecord }) =>
      details && !isRemoved ? saveChanges(changes, baseRecord) : saveNewEvent(fields),
    onClose,
  });

  return { form, calendars, calendar: getCalendar(form.values.calendarId), confirmationDialog };
}
