import { getInstantMs, parseTimeOfDay, shiftDate } from '@daysheaf/core';
import {
  Button,
  ChoiceSheet,
  DateRow,
  INVALID_TIME_MESSAGE,
  ListGroup,
  Stack,
  TimeField,
  useFormatter,
} from '@daysheaf/ui';
import { useState } from 'react';
import { useServices } from '../../../context/ServicesContext.js';

/**
 * Offers `choices`, or passes a typed future instant to `onSubmit`. It holds the typed values above
 * the sheet, whose content unmounts behind the app lock and a ringing alarm.
 */
const SnoozeSheet = ({ choices, onSubmit, onClose }) => {
  const { clock } = useServices();
  const { today, timeZone, formatDate, formatTimeOfDay } = useFormatter();
  const [date, setDate] = useState(shiftDate(today, { days: 1 }));
  const [timeText, setTimeText] = useState(formatTimeOfDay('09:00'));
  const [error, setError] = useState();

  const submitTime = () => {
    const time = parseTimeOfDay(timeText);
    const untilMs = time && getInstantMs(date, time, timeZone);
    if (!time) setError(INVALID_TIME_MESSAGE);
    else if (untilMs <= clock.now()) setError('That time has passed. Choose a later one.');
    else onSubmit(untilMs);
  };
  return (
    <ChoiceSheet title="Snooze until" choices={choices} onClose={onClose}>
      <Stack gap="ms">
        <ListGroup title="Another date">
          <DateRow
            icon="calendar-outline"
            label="Date"
            value={date}
            valueText={formatDate(date, 'long')}
            onChange={setDate}
          />
        </ListGroup>
        <TimeField
          label="Time"
          value={timeText}
          error={error}
          onChangeText={setTimeText}
          onSubmitEditing={submitTime}
        />
        <Button label="Snooze" onPress={submitTime} />
      </Stack>
    </ChoiceSheet>
  );
};

export default SnoozeSheet;
