import {
  DEFAULT_CALENDAR,
  FIRST_OWN_CALENDAR,
  selectCalendars,
  selectUserPreference,
} from '@daysheaf/store';
import { useSelector } from 'react-redux';

/** The preference that holds the calendar in which the user last created an event. */
export const LAST_CALENDAR_KEY = 'lastEventCalendarId';

/** The preference that holds the calendar chosen in Settings for new events, or null. */
export const PREFERRED_CALENDAR_KEY = 'defaultEventCalendarId';

/** `FIRST_OWN_CALENDAR` has no id until its first event creates it. */
export const getPreferenceId = ({ id }) => id ?? DEFAULT_CALENDAR.id;

/** Converts a calendar to an option of a `SelectRow`. */
export const createCalendarOption = ({ id, name, groupLabel, colour }) => ({
  value: id,
  label: name,
  description: groupLabel,
  colour,
});

/**
 * Lists the calendars that an event can be saved in. An existing event moves only between own
 * calendars, because another source would not keep all of its properties.
 * @param {object} [currentCalendar] The calendar of an existing event.
 * @returns {{calendars: object[], defaultCalendar: object, preferredId?: string | null}}
 */
export function useCalendarChoices(currentCalendar) {
  const writableCalendars = useSelector(selectCalendars).filter(({ writable }) => writable);
  const lastCalendarId = useSelector((state) => selectUserPreference(state, LAST_CALENDAR_KEY));
  const preferredId = useSelector(
    (state) => selectUserPreference(state, PREFERRED_CALENDAR_KEY) ?? null,
  );
  const ownCalendars = writableCalendars.filter(({ source }) => source === 'own');

  if (currentCalendar) {
    const otherCalendars = ownCalendars.filter(
      ({ id }) => currentCalendar.source === 'own' && id !== currentCalendar.id,
    );
    return { calendars: [currentCalendar, ...otherCalendars], defaultCalendar: currentCalendar };
  }
  const calendars = [
    ...writableCalendars,
    ...(ownCalendars.length > 0 ? [] : [FIRST_OWN_CALENDAR]),
  ];
  const visibleCalendars = calendars.filter(({ visible }) => visible);
  const defaultCalendar =
    visibleCalendars.find((calendar) => getPreferenceId(calendar) === preferredId) ??
    visibleCalendars.find(({ id }) => id === lastCalendarId) ??
    visibleCalendars.find(({ isPrimary }) => isPrimary) ??
    visibleCalendars[0] ??
    calendars[0];
  return { calendars, defaultCalendar, preferredId };
}
