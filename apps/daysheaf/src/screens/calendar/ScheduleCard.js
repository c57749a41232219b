import { selectRecords, selectTodayOccurrences, selectTodayRange } from '@daysheaf/store';
import { ListGroup, ListRow, Section, Spinner } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { useIsFirstSyncRunning } from '../../shared/loadingState.js';
import TodayRows from '../../shared/TodayRows.js';
import EventRow from './EventRow.js';
import IncompleteSeriesNotice from './IncompleteSeriesNotice.js';
import { useCalendarImport } from './useCalendarImport.js';

const NoEventsRow = ({ onImport }) => {
  const { openTool } = useAppNavigation();
  const hasCalendars = useSelector((state) => selectRecords(state, 'calendars').length > 0);
  if (useIsFirstSyncRunning())
    return <ListRow leading={<Spinner />} title="Fetching your events" />;
  return hasCalendars ? (
    <ListRow
      icon="calendar-clear-outline"
      title="No events today"
      description="See the other days in Calendar."
      trailingIcon="chevron-forward"
      onPress={() => openTool('calendar')}
    />
  ) : (
    <ListRow
      icon="download-outline"
      tone="accent"
      title="Import a calendar"
      description="No events yet. Bring them in from an .ics file."
      trailingIcon="chevron-forward"
      onPress={onImport}
    />
  );
};

/** Today's events from all visible calendars. */
const ScheduleCard = () => {
  const { startImport, importDialog } = useCalendarImport();
  const dayRange = useSelector(selectTodayRange);
  const { occurrences, incompleteEventIds } = useSelector(selectTodayOccurrences);

  return (
    <Section title="Schedule" count={occurrences.length}>
      <IncompleteSeriesNotice eventIds={incompleteEventIds} />
      <TodayRows
        toolId="calendar"
        items={occurrences}
        renderItem={(occurrence) => (
          <EventRow key={occurrence.key} occurrence={occurrence} dayRange={dayRange} />
        )}
      />
      {occurrences.length === 0 && (
        <ListGroup>
          <NoEventsRow onImport={startImport} />
        </ListGroup>
      )}
      {importDialog}
    </Section>
  );
};

export default ScheduleCard;
