import { SPACING } from '@daysheaf/config';
import { getMonthStart } from '@daysheaf/core';
import { selectIsFullyLoaded, selectRecords } from '@daysheaf/store';
import {
  Button,
  ContentColumn,
  MonthStepper,
  StatusMessage,
  TitleBar,
  useFormatter,
} from '@daysheaf/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useIsFirstSyncRunning } from '../../shared/loadingState.js';
import CalendarListDialog from './CalendarListDialog.js';
import MonthAgenda from './MonthAgenda.js';
import { useCalendarImport } from './useCalendarImport.js';

const MONTH_PATTERN = /^[1-8]\d{3}-(0[1-9]|1[0-2])$/;

/** The month in the `month` route parameter (`YYYY-MM`), or else the current one. */
const CalendarScreen = ({ route, navigation }) => {
  const { today, formatCount, formatNumber } = useFormatter();
  const { startImport, importDialog } = useCalendarImport();
  const calendars = useSelector((state) => selectRecords(state, 'calendars'));
  const hasEvents = useSelector((state) => selectRecords(state, 'events').length > 0);
  const isFullyLoaded = useSelector(selectIsFullyLoaded);
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const [isListOpen, setIsListOpen] = useState(false);

  const month = route.params?.month;
  const monthStart = MONTH_PATTERN.test(month) ? `${month}-01` : getMonthStart(today);
  const showMonth = (date) => navigation.setParams({ month: date.slice(0, 7) });
  const hasCalendars = calendars.length > 0;
  const hiddenCount = calendars.filter(({ visible }) => !visible).length;
  const hiddenText = hiddenCount > 0 ? `, ${formatNumber(hiddenCount)} hidden` : '';

  const renderContent = () => {
    if (!isFullyLoaded) return <StatusMessage />;
    if (!hasEvents && isFirstSyncRunning) return <StatusMessage title="Fetching your events" />;
    if (!hasEvents) {
      return (
        <StatusMessage
          icon="calendar-outline"
          title="No events yet"
          description="Export your calendar from Google, Outlook or Apple Calendar as an .ics file, then import it here."
        >
          <Button label="Choose a file" onPress={startImport} />
        </StatusMessage>
      );
    }
    return (
      <>
        <ContentColumn direction="row" style={styles.toolbar}>
          <MonthStepper monthStart={monthStart} style={styles.stepper} onChange={showMonth} />
          <Button
            variant="plain"
            label="This month"
            isDisabled={monthStart === getMonthStart(today)}
            onPress={() => showMonth(today)}
          />
        </ContentColumn>
        <MonthAgenda
          key={`${monthStart}:${calendars.length - hiddenCount}`}
          monthStart={monthStart}
          hasHiddenCalendars={hiddenCount > 0}
        />
      </>
    );
  };

  return (
    <>
      <TitleBar
        title="Calendar"
        subtitle={hasCalendars && formatCount(calendars.length, 'calendar') + hiddenText}
        actions={[
          hasCalendars && {
            icon: 'options-outline',
            label: 'Calendars',
            onPress: () => setIsListOpen(true),
          },
          {
            icon: 'download-outline',
            label: 'Import a calendar',
            isPrimary: true,
            onPress: startImport,
          },
        ].filter(Boolean)}
      />
      {renderContent()}
      {isListOpen && (
        <CalendarListDialog calendars={calendars} onClose={() => setIsListOpen(false)} />
      )}
      {importDialog}
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    justifyContent: 'space-between',
    padding: SPACING.xs,
  },
  stepper: { flex: 1, maxWidth: 280 },
});

export default CalendarScreen;
