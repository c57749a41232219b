import { groupOccurrencesByDay } from '@daysheaf/core';
import { selectCalendars } from '@daysheaf/store';
import { SectionHeading, StatusMessage, useFormatter } from '@daysheaf/ui';
import VirtualList from '@daysheaf/ui/VirtualList';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import EventRow from './EventRow.js';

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

const listRows = (occurrences, days) =>
  groupOccurrencesByDay(occurrences, days).flatMap(({ day, dayOccurrences }) => [
    { key: day.date, type: 'heading', date: day.date },
    ...dayOccurrences.map((occurrence) => ({
      key: `${day.date}:${occurrence.key}`,
      type: 'event',
      dayRange: day,
      occurrence,
    })),
  ]);

/** The events of one month by day. It opens at the period's date, also after filtering. */
const MonthAgenda = ({ period, occurrences }) => {
  const { formatDate } = useFormatter();
  const calendars = useSelector(selectCalendars);
  const visibleCount = calendars.filter(({ visible }) => visible).length;
  const rows = useMemo(() => listRows(occurrences, period.days), [occurrences, period.days]);

  if (rows.length === 0) {
    return (
      <StatusMessage
        icon="calendar-clear-outline"
        title={`No events in ${formatDate(period.date, 'month')}`}
        description={
          visibleCount < calendars.length
            ? 'Some calendars are hidden. Show them under Calendars, or try another month.'
            : 'Add an event with the plus button, or try another month.'
        }
      />
    );
  }
  const dateRowIndex = rows.findIndex(({ date }) => date >= period.date);
  return (
    <VirtualList
      key={visibleCount}
      rows={rows}
      renderRow={renderRow}
      initialRowIndex={dateRowIndex > 0 ? dateRowIndex : undefined}
    />
  );
};

export default MonthAgenda;
