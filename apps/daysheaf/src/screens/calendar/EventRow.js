import { selectClock, selectRecord } from '@daysheaf/store';
import { AgendaRow, useFormatter } from '@daysheaf/ui';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { describeTimesOnDay, getEventTitle } from './occurrenceTexts.js';

/** One occurrence as it appears on the day that `dayRange` spans. */
const EventRow = ({ occurrence, dayRange }) => {
  const { eventId, calendarId, recurrenceId, location, allDay, startMs, endMs } = occurrence;
  const formatter = useFormatter();
  const { openRecordEditor } = useAppNavigation();
  const calendar = useSelector((state) => selectRecord(state, 'calendars', calendarId));
  const { nowMs } = useSelector(selectClock);
  const isPast = nowMs >= Math.min(endMs, dayRange.toMs);
  const params = recurrenceId ? { occurrence: recurrenceId } : undefined;

  return (
    <AgendaRow
      title={getEventTitle(occurrence)}
      {...describeTimesOnDay(occurrence, dayRange, formatter)}
      details={[calendar?.name, location].filter(Boolean).join(' · ')}
      colour={calendar?.colour}
      isCurrent={!allDay && !isPast && nowMs >= Math.max(startMs, dayRange.fromMs)}
      isPast={isPast}
      onPress={() => openRecordEditor({ collection: 'events', id: eventId, params })}
    />
  );
};

export default memo(EventRow);
