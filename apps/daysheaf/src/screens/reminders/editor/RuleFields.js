import { getWeekday } from '@daysheaf/core';
import { listReminderTimes } from '@daysheaf/core/reminderEdits';
import { selectClock } from '@daysheaf/store';
import { ListGroup, ListRow, SelectRow, useFormatter } from '@daysheaf/ui';
import isEqual from 'fast-deep-equal';
import { useSelector } from 'react-redux';
import WeekdayField from '../../../shared/WeekdayField.js';
import { describeReminderRule } from '../describeReminderRule.js';

const PREVIEW_COUNT = 3;
const FREQUENCIES = [
  { value: null, label: 'Doesn’t repeat' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
];

const OccurrencePreview = ({ schedule, baseRecord }) => {
  const formatter = useFormatter();
  const clock = useSelector(selectClock);
  const doneUntil = isEqual(schedule.repeat, baseRecord?.repeat) ? baseRecord.doneUntil : null;
  const times = listReminderTimes({ ...schedule, doneUntil }, clock, PREVIEW_COUNT);
  return (
    <ListGroup>
      <ListRow
        role="group"
        aria-label="Next reminders"
        icon="notifications-outline"
        overline="Next reminders"
        title={describeReminderRule(schedule.repeat, formatter)}
        description={times.map(formatter.formatInstant).join('\n')}
      />
    </ListGroup>
  );
};

/** How a reminder repeats, and the occurrences that follow from it. */
const RuleFields = ({ form: { values, errors, schedule, baseRecord, setValues } }) => {
  const changeFrequency = (freq) => {
    const needsDay = freq === 'weekly' && values.weekdays.length === 0;
    setValues({ freq, ...(needsDay && { weekdays: [getWeekday(values.date)] }) });
  };
  return (
    <>
      <ListGroup>
        <SelectRow
          icon="repeat"
          label="Repeat"
          options={FREQUENCIES}
          value={values.freq}
          onChange={changeFrequency}
        />
      </ListGroup>
      {values.freq === 'weekly' && (
        <WeekdayField
          label="On these days"
          value={values.weekdays}
          error={errors.weekdays}
          onChange={(weekdays) => setValues({ weekdays })}
        />
      )}
      {schedule?.repeat && <OccurrencePreview schedule={schedule} baseRecord={baseRecord} />}
    </>
  );
};

export default RuleFields;
