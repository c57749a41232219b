import { getDateRange, groupOccurrencesByDay, listOccurrences } from '@daysheaf/core';
import { selectVisibleEvents } from '@daysheaf/store';
import { SectionHeading, StatusMessage, useFormatter } from '@daysheaf/ui';
import VirtualList from '@daysheaf/ui/VirtualList';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import EventRow from './EventRow.js';
import IncompleteSeriesNotice from './IncompleteSeriesNotice.js';

const DayHeading = ({ date }) => {
  const { today, formatDate } = useFormatter();
  return date === today ? (
    <SectionHeading title={`Today · ${formatDate(date, 'long')}`} tone="accent" />
  ) : (
    <SectionHeading title={formatDate(date, 'long')} />
  );
};

const renderRow = ({ type, date, dayRange, occurrence }) =>
  type === 'heading' ? (
    <DayHeading date={date} />
  ) : (
    <EventRow occurrence={occurrence} dayRange={dayRange} />
  );

function createAgenda(events, monthStart, timeZone) {
  const range = getDateRange(monthStart, { months: 1 }, timeZone);
  const { occurrences, incompleteEventIds } = listOccurrences(events, range);
  const rows = groupOccurrencesByDay(occurrences, range).flatMap(({ date, dayRange, ...day }) => [
    { key: date, type: 'heading', date },
    ...day.occurrences.map((occurrence) => ({
      key: `${date}:${occurrence.key}`,
      type: 'event',
      dayRange,
      occurrence,
    })),
  ]);
  return { rows, incompleteEventIds };
}

/** The events of one month by day. The current month opens at today. */
const MonthAgenda = ({ monthStart, hasHiddenCalendars }) => {
  const { today, timeZone, formatDate } = useFormatter();
  const events = useSelector(selectVisibleEvents);
  const { rows, incompleteEventIds } = useMemo(
    () => createAgenda(events, monthStart, timeZone),
    [events, monthStart, timeZone],
  );

  if (rows.length === 0 && incompleteEventIds.length === 0) {
    return (
      <StatusMessage
        icon="calendar-clear-outline"
        title={`No events in ${formatDate(monthStart, 'month')}`}
        description={
          hasHiddenCalendars
            ? 'Some calendars are hidden. Show them under Calendars, or try another month.'
            : 'Try another month, or import another calendar.'
        }
      />
    );
  }
  const todayRowIndex = rows.findIndex(({ date }) => date >= today);
  return (
    <>
      <IncompleteSeriesNotice eventIds={incompleteEventIds} />
      <VirtualList
        rows={rows}
        renderRow={renderRow}
        initialRowIndex={todayRowIndex > 0 ? todayRowIndex : undefined}
      />
    </>
  );
};

export default MonthAgenda;
