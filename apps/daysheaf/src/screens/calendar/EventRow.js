import { selectCalendarsById, selectClock } from '@daysheaf/store';
import { AgendaRow, useFormatter } from '@daysheaf/ui';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { listStatusTexts } from './listStatusTexts.js';
import { describeTimesOnDay, getEventTitle } from '../../shared/occurrenceTexts.js';
import { useOpenEvent } from './useOpenEvent.js';

/**
 * One occurrence as it appears on the day that `dayRange` spans. If that has a `date`, the row's
 * accessible name includes it. `onOpen` is called before the event opens.
 */
const EventRow = ({ occurrence, dayRange, onOpen }) => {
  const { calendarId, location, allDay, startMs, endMs, response } = occurrence;
  const formatter = useFormatter();
  const { openOccurrence } = useOpenEvent();
  const calendar = useSelector((state) => selectCalendarsById(state)[calendarId]);
  const { nowMs } = useSelector(selectClock);
  const isPast = nowMs >= Math.min(endMs, dayRange.toMs);
  const handlePress = () => {
    onOpen?.();
    openOccurrence(occurrence);
  };

  return (
    <AgendaRow
      title={getEventTitle(occurrence)}
      {...describeTimesOnDay(occurrence, dayRange, formatter)}
      dayText={dayRange.date && formatter.formatDate(dayRange.date, 'long')}
      details={[calendar?.name, ...listStatusTexts(occurrence), location]
        .filter(Boolean)
        .join(' · ')}
      colour={calendar?.colour}
      isCurrent={!allDay && !isPast && nowMs >= Math.max(startMs, dayRange.fromMs)}
      isPast={isPast}
      isDeclined={response === 'declined'}
      onPress={handlePress}
    />
  );
};

export default memo(EventRow);
