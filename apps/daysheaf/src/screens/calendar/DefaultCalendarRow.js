import { setUserPreference } from '@daysheaf/store';
import { SelectRow } from '@daysheaf/ui';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import {
  createCalendarOption,
  getPreferenceId,
  PREFERRED_CALENDAR_KEY,
  useCalendarChoices,
} from './useCalendarChoices.js';

const LAST_USED_OPTION = { value: null, label: 'The one used last' };

/** Chooses the calendar that the editor preselects for a new event on this device. */
const DefaultCalendarRow = () => {
  const dispatch = useReportingDispatch();
  const { calendars, defaultCalendar, preferredId } = useCalendarChoices();
  const options = calendars
    .filter(({ visible }) => visible)
    .map((calendar) => ({ ...createCalendarOption(calendar), value: getPreferenceId(calendar) }));
  const isUnavailable = preferredId !== null && !options.some(({ value }) => value === preferredId);
  return (
    <SelectRow
      icon="calendar-outline"
      label="Default calendar on this device"
      options={[LAST_USED_OPTION, ...options]}
      value={preferredId}
      valueText={
        isUnavailable
          ? `${defaultCalendar.name}, while your choice is hidden or unavailable`
          : undefined
      }
      onChange={(calendarId) => dispatch(setUserPreference(PREFERRED_CALENDAR_KEY, calendarId))}
    />
  );
};

export default DefaultCalendarRow;
