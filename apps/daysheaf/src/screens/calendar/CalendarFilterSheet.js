import { SPACING } from '@daysheaf/config';
import { getOrCompute } from '@daysheaf/core';
import { selectCalendars, setCalendarSettings } from '@daysheaf/store';
import {
  BottomSheet,
  ColourDot,
  ColourField,
  ListGroup,
  ListRow,
  Stack,
  Toggle,
} from '@daysheaf/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import { useImportPicker } from '../../shared/useImportPicker.js';
import HolidayCountryRow from './HolidayCountryRow.js';

const HOLIDAY_LICENCE_URL = 'https://github.com/commenthol/date-holidays#license';

function groupByAccount(calendars) {
  const groups = new Map();
  for (const calendar of calendars) {
    getOrCompute(groups, calendar.accountId ?? calendar.source, () => []).push(calendar);
  }
  return [...groups];
}

/** Pressing an own calendar opens its editor; pressing another one offers the colours. */
const CalendarRow = ({ calendar: { id, source, name, colour, visible, writable }, onEdit }) => {
  const dispatch = useReportingDispatch();
  const [isExpanded, setIsExpanded] = useState(false);
  const changeSettings = (changes) => dispatch(setCalendarSettings({ calendarId: id, ...changes }));
  const pressProps =
    source === 'own'
      ? { 'aria-label': `Edit ${name}`, trailingIcon: 'create-outline', onPress: onEdit }
      : {
          'aria-label': `Colour of ${name}`,
          'aria-expanded': isExpanded,
          trailingIcon: 'color-palette-outline',
          onPress: () => setIsExpanded(!isExpanded),
        };
  return (
    <>
      <ListRow
        leading={<ColourDot colour={colour} size={20} />}
        title={name}
        description={!writable && 'Read-only'}
        {...pressProps}
        accessory={
          <Toggle
            label={`Show ${name}`}
            isOn={visible}
            onChange={(isOn) => changeSettings({ visible: isOn })}
          />
        }
      />
      {isExpanded && (
        <View style={styles.colours}>
          <ColourField
            label="Colour"
            value={colour}
            onChange={(hex) => changeSettings({ colour: hex })}
          />
        </View>
      )}
    </>
  );
};

/** Shows, hides and colours the calendars of every source, and offers the ways to add one. */
const CalendarFilterSheet = ({ onClose }) => {
  const chooseFiles = useImportPicker();
  const { browser } = useServices();
  const { openTool, openRecordEditor } = useAppNavigation();
  const calendars = useSelector(selectCalendars);
  const closeBefore = (action) => () => {
    onClose();
    action();
  };
  const openEditor = (id) => closeBefore(() => openRecordEditor({ collection: 'calendars', id }));

  return (
    <BottomSheet title="Calendars" onClose={onClose}>
      <Stack>
        {groupByAccount(calendars).map(([key, group]) => (
          <ListGroup key={key} title={group[0].groupLabel}>
            {group.map((calendar) => (
              <CalendarRow key={calendar.id} calendar={calendar} onEdit={openEditor(calendar.id)} />
            ))}
          </ListGroup>
        ))}
        <ListGroup title="Add">
          <ListRow
            icon="link-outline"
            title="Connect an account"
            trailingIcon="chevron-forward"
            onPress={closeBefore(() => openTool('accounts'))}
          />
          <ListRow
            icon="add"
            title="New calendar"
            trailingIcon="chevron-forward"
            onPress={openEditor()}
          />
          <ListRow
            icon="download-outline"
            title="Import a calendar"
            trailingIcon="chevron-forward"
            onPress={closeBefore(chooseFiles)}
          />
          <HolidayCountryRow />
        </ListGroup>
        <ListRow
          role="link"
          description="Holiday dates from date-holidays, licensed under CC BY-SA 4.0"
          trailingIcon="open-outline"
          onPress={() => browser.openUrl(HOLIDAY_LICENCE_URL)}
        />
      </Stack>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({ colours: { padding: SPACING.md, paddingTop: 0 } });

export default CalendarFilterSheet;
