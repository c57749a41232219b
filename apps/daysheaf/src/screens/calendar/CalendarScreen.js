import {
  loadCalendarRange,
  refreshCalendars,
  selectAccounts,
  selectCalendars,
  selectIsFullyLoaded,
  selectSyncingAccountIds,
} from '@daysheaf/store';
import { Dialog, Notice, StatusMessage, useFormatter } from '@daysheaf/ui';
import { CalendarBar, MonthPicker } from '@daysheaf/ui/calendar';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsFirstSyncRunning } from '../../shared/loadingState.js';
import CalendarFilterSheet from './CalendarFilterSheet.js';
import CalendarNotices from './CalendarNotices.js';
import NoCalendarsNotice from './NoCalendarsNotice.js';
import PeriodPager from './PeriodPager.js';
import { useCalendarImport } from './useCalendarImport.js';
import { useCalendarPeriod } from './useCalendarPeriod.js';
import { useOpenEvent } from './useOpenEvent.js';

const selectHasConnectedSources = (state) =>
  selectAccounts(state).length > 0 ||
  selectCalendars(state).some(({ source }) => source === 'device');

/** The events of all visible calendars as a day, a week, a month or a month's agenda. */
const CalendarScreen = ({ route, navigation }) => {
  const dispatch = useDispatch();
  const { today } = useFormatter();
  const { period, showPeriod, stepPeriod } = useCalendarPeriod(route, navigation);
  const { openNewEvent } = useOpenEvent();
  const { startImport, importDialog } = useCalendarImport();
  const isFullyLoaded = useSelector(selectIsFullyLoaded);
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const hasConnectedSources = useSelector(selectHasConnectedSources);
  const isSyncing = useSelector((state) => selectSyncingAccountIds(state).length > 0);
  const [overlayName, setOverlayName] = useState(null);
  useEffect(() => {
    dispatch(loadCalendarRange(period.range));
  }, [dispatch, period.range]);

  const changeView = useCallback((view) => showPeriod({ view }), [showPeriod]);
  const openFilter = useCallback(() => setOverlayName('filter'), []);
  const refresh = useCallback(() => dispatch(refreshCalendars()), [dispatch]);
  const closeOverlay = () => setOverlayName(null);
  const pickDate = (date) => {
    closeOverlay();
    showPeriod({ date });
  };
  const importFile = () => {
    closeOverlay();
    startImport();
  };

  return (
    <>
      <CalendarBar
        view={period.view}
        date={period.date}
        actions={[
          hasConnectedSources && {
            icon: 'refresh',
            label: 'Refresh',
            isBusy: isSyncing,
            onPress: refresh,
          },
          { icon: 'options-outline', label: 'Calendars', onPress: openFilter },
          {
            icon: 'add',
            label: 'New event',
            isPrimary: true,
            onPress: () => openNewEvent({ date: period.date }),
          },
        ].filter(Boolean)}
        onChangeView={changeView}
        onStep={stepPeriod}
        onShowToday={() => showPeriod({ date: today })}
        onPickDate={() => setOverlayName('datePicker')}
      />
      {isFirstSyncRunning ? (
        <Notice isBanner message="Fetching your events" />
      ) : (
        <CalendarNotices range={period.range} />
      )}
      <NoCalendarsNotice />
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
          <MonthPicker value={period.date} hasYearSteps onChange={pickDate} />
        </Dialog>
      )}
      {overlayName === 'filter' && (
        <CalendarFilterSheet onImport={importFile} onClose={closeOverlay} />
      )}
      {importDialog}
    </>
  );
};

export default CalendarScreen;
