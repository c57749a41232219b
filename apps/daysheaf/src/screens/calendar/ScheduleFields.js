import { SPACING } from '@daysheaf/config';
import {
  DateRow,
  FormField,
  ListGroup,
  ListRow,
  SelectRow,
  TimeField,
  Toggle,
  useFormatter,
} from '@daysheaf/ui';
import { useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { findScheduleError, keepDuration } from './scheduleValues.js';
import { listZoneOptions } from './timeZones.js';

/** The all-day switch, start, end and time zone of an event. The end follows a new start. */
const ScheduleFields = ({ schedule, error, onChange, onSubmit }) => {
  const formatter = useFormatter();
  const { allDay, timeZone } = schedule;
  const readableScheduleRef = useRef(schedule);
  const zoneOptions = useMemo(
    () => listZoneOptions([timeZone, formatter.timeZone]),
    [timeZone, formatter.timeZone],
  );

  const changeSchedule = (changes) => onChange({ ...schedule, ...changes });
  const changeStart = (changes) => {
    if (!findScheduleError(schedule)) readableScheduleRef.current = schedule;
    onChange(keepDuration({ ...schedule, ...changes }, readableScheduleRef.current, formatter));
  };

  return (
    <FormField error={error}>
      <ListGroup>
        <ListRow
          title="All day"
          accessory={
            <Toggle
              label="All day"
              isOn={allDay}
              onChange={(isOn) => changeSchedule({ allDay: isOn })}
            />
          }
        />
        <DateTimeRow label="Start" schedule={schedule} onChange={changeStart} onSubmit={onSubmit} />
        <DateTimeRow
          label="End"
          schedule={schedule}
          onChange={changeSchedule}
          onSubmit={onSubmit}
        />
        {!allDay && (
          <SelectRow
            label="Time zone"
            searchLabel="City or country"
            options={zoneOptions}
            value={timeZone}
            onChange={(value) => changeSchedule({ timeZone: value })}
          />
        )}
      </ListGroup>
    </FormField>
  );
};

const DateTimeRow = ({ label, schedule, onChange, onSubmit }) => {
  const { today, formatDate } = useFormatter();
  const [dateName, timeName] = [`${label.toLowerCase()}Date`, `${label.toLowerCase()}Time`];
  const date = schedule[dateName];
  return (
    <DateRow
      overline={label}
      label={`${label} date`}
      value={date}
      valueText={formatDate(date, date.startsWith(today.slice(0, 4)) ? 'short' : 'withYear')}
      onChange={(value) => onChange({ [dateName]: value })}
      accessory={
        !schedule.allDay && (
          <TimeField
            label={`${label} time`}
            isLabelHidden
            value={schedule[timeName]}
            selectTextOnFocus
            onChangeText={(text) => onChange({ [timeName]: text })}
            onSubmitEditing={onSubmit}
            style={styles.time}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({ time: { width: 116, marginRight: SPACING.xs } });

export default ScheduleFields;
