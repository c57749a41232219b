import { formatDuration, getTaskReminderTime } from '@daysheaf/core';
import { selectClock } from '@daysheaf/store';
import { ListGroup, ListRow, SelectRow, Stack, Text, TimeField, useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import NotificationBanner from '../../../shared/NotificationBanner.js';
import { AWAITING_PHONE_TEXT, useIsAwaitingPhone } from '../../../shared/usePhoneStatus.js';
import { hasOnlyDueDate } from './reminderValues.js';

const ROW_PROPS = { icon: 'notifications-outline', label: 'Reminder' };
const LEAD_MINUTES = [null, 0, 5, 15, 30, 60, 1_440];
const LEAD_LABELS = { null: 'None', 0: 'At the due time', 1_440: '1 day before' };
const TIME_PRESETS = ['09:00', '12:00', '18:00'];
const DAY_OPTIONS = [
  { value: false, label: 'None' },
  { value: true, label: 'At a time on the day' },
];

const LeadTimeChoice = ({ form: { values, baseTask, setValues } }) => (
  <ListGroup>
    <SelectRow
      {...ROW_PROPS}
      options={[...new Set([...LEAD_MINUTES, baseTask.reminderMinutes])].map((value) => ({
        value,
        label: LEAD_LABELS[value] ?? `${formatDuration(value)} before`,
      }))}
      value={values.reminderMinutes}
      onChange={(reminderMinutes) => setValues({ reminderMinutes })}
    />
  </ListGroup>
);

const TimeOfDayChoice = ({ form: { values, errors, hasSubmitted, setValues, submit } }) => {
  const { formatTimeOfDay } = useFormatter();
  const text = values.reminderTime;
  return (
    <>
      <ListGroup>
        <SelectRow
          {...ROW_PROPS}
          options={DAY_OPTIONS}
          value={text !== null}
          onChange={(isSet) =>
            setValues({ reminderTime: isSet ? (text ?? formatTimeOfDay(TIME_PRESETS[0])) : null })
          }
        />
      </ListGroup>
      {text !== null && (
        <TimeField
          label="Remind me at"
          value={text}
          error={hasSubmitted ? errors.reminderTime : undefined}
          presets={TIME_PRESETS}
          onChangeText={(reminderTime) => setValues({ reminderTime })}
          onSubmitEditing={submit}
        />
      )}
    </>
  );
};

/** When a task notifies, and what keeps it from doing so. */
const ReminderField = ({ form, record }) => {
  const { nowMs, timeZone } = useSelector(selectClock);
  const isAwaitingPhone = useIsAwaitingPhone('tasks', record);
  if (form.values.dueDate === null) {
    return (
      <ListGroup>
        <ListRow icon={ROW_PROPS.icon} overline="Reminder" description="Needs a due date" />
      </ListGroup>
    );
  }

  const reminderAt = getTaskReminderTime(form.editedTask, timeZone);
  const isAhead = reminderAt > nowMs;
  const hint = isAhead
    ? isAwaitingPhone && AWAITING_PHONE_TEXT
    : reminderAt !== null && 'This reminder’s time has passed.';
  const Choice = hasOnlyDueDate(form.values) ? TimeOfDayChoice : LeadTimeChoice;
  return (
    <Stack gap="ms">
      <Choice form={form} />
      {hint && (
        <Text role="status" variant="small" tone="textMuted">
          {hint}
        </Text>
      )}
      {isAhead && <NotificationBanner />}
    </Stack>
  );
};

export default ReminderField;
