import { selectSourceProblems, selectTodayOccurrences, selectTodayRange } from '@daysheaf/store';
import { ListGroup, ListRow, Section, Spinner } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { useIsFirstSyncRunning } from '../../shared/loadingState.js';
import TodayRows from '../../shared/TodayRows.js';
import { useImportPicker } from '../../shared/useImportPicker.js';
import CalendarNotices from './CalendarNotices.js';
import EventRow from './EventRow.js';
import IncompleteSeriesNotice from './IncompleteSeriesNotice.js';
import { selectHasCalendars } from './NoCalendarsNotice.js';

const NoCalendarsGroup = () => {
  const chooseFiles = useImportPicker();
  const { openTool } = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="link-outline"
        tone="accent"
        title="Connect a calendar"
        description="Google, Outlook, iCloud and others"
        trailingIcon="chevron-forward"
        onPress={() => openTool('accounts')}
      />
      <ListRow
        icon="download-outline"
        tone="accent"
        title="Import a calendar"
        description="From an .ics file"
        trailingIcon="chevron-forward"
        onPress={chooseFiles}
      />
    </ListGroup>
  );
};

const NoEventsGroup = ({ dayRange }) => {
  const { openTool } = useAppNavigation();
  const hasCalendars = useSelector(selectHasCalendars);
  const problems = useSelector((state) => selectSourceProblems(state, dayRange));
  if (useIsFirstSyncRunning() || problems.some(({ kind }) => kind === 'loading')) {
    return (
      <ListGroup>
        <ListRow leading={<Spinner />} title="Fetching your events" />
      </ListGroup>
    );
  }
  if (!hasCalendars) return <NoCalendarsGroup />;
  return (
    <ListGroup>
      <ListRow
        icon="calendar-clear-outline"
        title={problems.length === 0 ? 'No events today' : 'Today’s events may be missing'}
        description="See the other days in Calendar."
        trailingIcon="chevron-forward"
        onPress={() => openTool('calendar')}
      />
    </ListGroup>
  );
};

/** Today's events from all visible calendars. */
const ScheduleCard = () => {
  const dayRange = useSelector(selectTodayRange);
  const { occurrences, incompleteEventIds } = useSelector(selectTodayOccurrences);

  return (
    <Section title="Schedule" count={occurrences.length}>
      <CalendarNotices range={dayRange} isBanner={false} />
      <IncompleteSeriesNotice eventIds={incompleteEventIds} />
      <TodayRows
        toolId="calendar"
        items={occurrences}
        renderItem={(occurrence) => (
          <EventRow key={occurrence.key} occurrence={occurrence} dayRange={dayRange} />
        )}
      />
      {occurrences.length === 0 && <NoEventsGroup dayRange={dayRange} />}
    </Section>
  );
};

export default ScheduleCard;
