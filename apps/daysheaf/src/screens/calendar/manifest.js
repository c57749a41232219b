import { selectTodayOccurrences } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { createLazyComponent } from '../../shared/createLazyComponent.js';
import { useIsFirstSyncRunning } from '../../shared/loadingState.js';
import ImportSettingsRow from './ImportSettingsRow.js';
import ScheduleCard from './ScheduleCard.js';

function useEventCountText() {
  const { formatCount } = useFormatter();
  const { occurrences } = useSelector(selectTodayOccurrences);
  if (useIsFirstSyncRunning()) return null;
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
    {
      collection: 'events',
      noun: 'event',
      Editor: createLazyComponent(() => import('./EventDetail.js')),
    },
    {
      collection: 'calendars',
      noun: 'calendar',
      Editor: createLazyComponent(() => import('./CalendarEditor.js')),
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
  settingsRows: [{ id: 'importCalendar', Row: ImportSettingsRow }],
};
