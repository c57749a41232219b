import { getMonthStart } from '@daysheaf/core';
import {
  refreshCalendars,
  selectCalendarAccounts,
  selectCalendars,
  selectIsFullyLoaded,
  selectSyncingAccountIds,
} from '@daysheaf/store';
import { Dialog, StatusMessage, useFormatter } from '@daysheaf/ui';
import { CalendarBar, MonthPicker, useValueAfterFrame } from '@daysheaf/ui/calendar';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import CalendarFilterSheet from './CalendarFilterSheet.js';
import PeriodNotices from './PeriodNotices.js';
import PeriodPager from './PeriodPager.js';
import { useCalendarPeriod } from './useCalendarPeriod.js';
import { useOpenEvent } from './useOpenEvent.js';

const selectHasConnectedSources = (state) =>
  selectCalendarAccounts(state).length > 0 ||
  selectCalendars(state).some(({ source }) => source === 'device');

function getTitle({ view, date, days }, formatDate) {
  const dates = view === 'week' ? [days[0].date, days[6].date] : [date, date];
  const [first, last] = dates.map(getMonthStart);
  if (first === last) return formatDate(first, 'month');
  return `${formatDate(first, 'shortMonth')} – ${formatDate(last, 'shortMonth')}`;
}

/** The events of all visible calendars as a day, a week, a month or a month's agenda. */
const CalendarScreen = ({ route, navigation }) => {
  const dispatch = useDispatch();
  const { today, formatDate } = useFormatter();
  const { period, showPeriod, stepPeriod } = useCalendarPeriod(route, navigation);
  const { openNewEvent } = useOpenEvent();
  const isFullyLoaded = useSelector(selectIsFullyLoaded);
  const hasConnectedSources = useSelector(selectHasConnectedSources);
  const isSyncing = useSelector((state) => selectSyncingAccountIds(state).length > 0);
  const [overlayName, setOverlayName] = useState(null);
  const shownRange = useValueAfterFrame(period.range);
  const dateRef = useRef(period.date);
  useEffect(() => {
    dateRef.current = period.date;
  });

  const barProps = useMemo(
    () => ({
      actions: [
        hasConnectedSources && {
          icon: 'refresh',
          label: 'Refresh',
          isBusy: isSyncing,
          onPress: () => dispatch(refreshCalendars()),
        },
        { icon: 'options-outline', label: 'Calendars', onPress: () => setOverlayName('filter') },
        {
          icon: 'add',
          label: 'New event',
          isPrimary: true,
          onPress: () => openNewEvent({ date: dateRef.current }),
        },
      ].filter(Boolean),
      onChangeView: (view) => showPeriod({ view }),
      onShowToday: () => showPeriod({ date: today }),
      onPickDate: () => setOverlayName('datePicker'),
    }),
    [dispatch, hasConnectedSources, isSyncing, openNewEvent, showPeriod, today],
  );
  const closeOverlay = () => setOverlayName(null);
  const pickDate = (date) => {
    closeOverlay();
    showPeriod({ date });
  };

  return (
    <>
      <CalendarBar
        view={period.view}
        title={getTitle(period, formatDate)}
        shortTitle={formatDate(getMonthStart(period.date), 'shortMonth')}
        onStep={stepPeriod}
        {...barProps}
      />
      <PeriodNotices range={shownRange} />
      {isFullyLoaded ? (
        <PeriodPager period={period} onShowPeriod={showPeriod} onStep={stepPeriod} />
      ) : (
        <StatusMessage />
      )}
      {overlayName === 'datePicker' && (
        <Dialog
          title="Go to date"
          actions={[{ label: 'Cancel', onPress: closeOverlay }]}
          onClose={closeOverlay}
        >
          <MonthPicker value={period.date} isInDialog onChange={pickDate} />
        </Dialog>
      )}
      {overlayName === 'filter' && <CalendarFilterSheet onClose={closeOverlay} />}
    </>
  );
};

export default CalendarScreen;
