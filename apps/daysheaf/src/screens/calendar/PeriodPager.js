import { getMonthStart } from '@daysheaf/core';
import { getPeriod, getPeriodDate, getPeriodIndex } from '@daysheaf/core/calendarLayout';
import { selectCalendarsById, selectClock, selectOccurrenceReader } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { CalendarGrid, Pager } from '@daysheaf/ui/calendar';
import { memo, useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { describeGridOccurrence } from './describeGridOccurrence.js';
import MonthAgenda from './MonthAgenda.js';
import OverflowDialog from './OverflowDialog.js';
import { useEventChanges } from './useEventChanges.js';
import { useOpenEvent } from './useOpenEvent.js';

const PeriodPage = ({ view, date, readOccurrences, ...gridProps }) => {
  const { firstWeekday, timeZone } = useFormatter();
  const period = useMemo(
    () => getPeriod({ view, date, firstWeekday, timeZone }),
    [view, date, firstWeekday, timeZone],
  );
  const { occurrences } = readOccurrences(period.range);
  return view === 'agenda' ? (
    <MonthAgenda key={date} period={period} occurrences={occurrences} />
  ) : (
    <CalendarGrid period={period} occurrences={occurrences} {...gridProps} />
  );
};

/** Shows the events of `period` between those of its neighbours, and acts on what the user does. */
const PeriodPager = ({ period, onShowPeriod, onStep }) => {
  const formatter = useFormatter();
  const readOccurrences = useSelector(selectOccurrenceReader);
  const calendarsById = useSelector(selectCalendarsById);
  const { nowMs } = useSelector(selectClock);
  const { openOccurrence, openNewEvent } = useOpenEvent();
  const { moveOccurrence, changeDialog } = useEventChanges();
  const [overflowItem, setOverflowItem] = useState(null);
  const { view } = period;
  const { firstWeekday } = formatter;

  const callbacks = useMemo(() => {
    const openDay = (date) => onShowPeriod({ view: 'day', date });
    return {
      describeOccurrence: (occurrence) =>
        describeGridOccurrence(occurrence, calendarsById[occurrence.calendarId], formatter),
      onOpen: openOccurrence,
      onMove: moveOccurrence,
      onCreate: openNewEvent,
      onOpenDay: openDay,
      onOpenOverflow: view === 'month' ? ({ day }) => openDay(day.date) : setOverflowItem,
    };
  }, [calendarsById, formatter, view, moveOccurrence, onShowPeriod, openNewEvent, openOccurrence]);

  const agendaDate = view === 'agenda' ? period.date : '';
  const renderPage = useCallback(
    (index, size) => {
      const firstDate = getPeriodDate(view, index, firstWeekday);
      const date = getMonthStart(agendaDate) === firstDate ? agendaDate : firstDate;
      return <PeriodPage {...{ view, date, readOccurrences, nowMs, size, callbacks }} />;
    },
    [view, agendaDate, firstWeekday, readOccurrences, nowMs, callbacks],
  );

  return (
    <>
      <Pager index={getPeriodIndex(period, firstWeekday)} renderPage={renderPage} onStep={onStep} />
      {overflowItem && <OverflowDialog item={overflowItem} onClose={() => setOverflowItem(null)} />}
      {changeDialog}
    </>
  );
};

export default memo(PeriodPager);
