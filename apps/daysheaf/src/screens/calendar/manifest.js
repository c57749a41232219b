import { selectSourceProblems, selectTodayOccurrences, selectTodayRange } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { createLazyComponent } from '../../shared/createLazyComponent.js';
import { useIsFirstSyncRunning } from '../../shared/loadingState.js';
import DefaultCalendarRow from './DefaultCalendarRow.js';
import HolidayCountryRow from './HolidayCountryRow.js';
import ScheduleCard from './ScheduleCard.js';
import { EXTERNAL_EVENTS } from './useOpenEvent.js';

const EventScreen = createLazyComponent(() => import('./EventScreen.js'));

function useEventCountText() {
  const { formatCount } = useFormatter();
  const { occurrences } = useSelector(selectTodayOccurrences);
  const problems = useSelector((state) => selectSourceProblems(state, selectTodayRange(state)));
  if (useIsFirstSyncRunning() || (occurrences.length === 0 && problems.length > 0)) return null;
  return `${occurrences.length > 0 ? formatCount(occurrences.length, 'event') : 'No events'} today`;
}

/** @type {import('../../context/ToolsContext.js').ToolManifest} */
export const calendarManifest = {
  id: 'calendar',
  title: 'Calendar',
  description: 'All your events together',
  icon: 'calendar',
  Screen: createLazyComponent(() => import('./CalendarScreen.js')),
  useSummary: useEventCountText,
  recordTypes: [
    { collection: 'events', noun: 'event', Editor: EventScreen, isCreatable: true },
    { collection: EXTERNAL_EVENTS, noun: 'external-event', Editor: EventScreen, isExternal: true },
    {
      collection: 'calendars',
      noun: 'calendar',
      Editor: createLazyComponent(() => import('./CalendarEditor.js')),
      isCreatable: true,
    },
  ],
  todayCards: [
    {
      id: 'schedule',
      Card: ScheduleCard,
      column: 'schedule',
      orderByFocus: { work: 10, personal: 30, both: 20 },
    },
  ],
  settingsRows: [
    { id: 'defaultCalendar', Row: DefaultCalendarRow },
    { id: 'holidayCountry', Row: HolidayCountryRow },
  ],
};
