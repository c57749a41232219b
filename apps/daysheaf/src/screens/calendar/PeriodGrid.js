import { selectCalendarsById, selectClock } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { CalendarGrid } from '@daysheaf/ui/calendar';
import { memo, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { describeGridOccurrence } from './describeGridOccurrence.js';
import OverflowDialog from './OverflowDialog.js';
import { useEventChanges } from './useEventChanges.js';
import { useOpenEvent } from './useOpenEvent.js';

/** Connects the day, week and month grids to the calendars, the editor and the store. */
const PeriodGrid = ({ period, occurrences, onShowPeriod }) => {
  const formatter = useFormatter();
  const calendarsById = useSelector(selectCalendarsById);
  const { nowMs } = useSelector(selectClock);
  const { openOccurrence, openNewEvent } = useOpenEvent();
  const { moveOccurrence, changeDialog } = useEventChanges();
  const [overflowItem, setOverflowItem] = useState(null);
  const isMonth = period.view === 'month';

  const callbacks = useMemo(() => {
    const openDay = (date) => onShowPeriod({ view: 'day', date });
    return {
      describeOccurrence: (occurrence) =>
        describeGridOccurrence(occurrence, calendarsById[occurrence.calendarId], formatter),
      onOpen: openOccurrence,
      onMove: moveOccurrence,
      onCreate: openNewEvent,
      onOpenDay: openDay,
      onOpenOverflow: isMonth ? ({ day }) => openDay(day.date) : setOverflowItem,
    };
  }, [
    calendarsById,
    formatter,
    isMonth,
    moveOccurrence,
    onShowPeriod,
    openNewEvent,
    openOccurrence,
  ]);

  return (
    <>
      <CalendarGrid period={period} occurrences={occurrences} nowMs={nowMs} callbacks={callbacks} />
      {overflowItem && <OverflowDialog item={overflowItem} onClose={() => setOverflowItem(null)} />}
      {changeDialog}
    </>
  );
};

export default memo(PeriodGrid);
