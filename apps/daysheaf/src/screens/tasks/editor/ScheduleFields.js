import { describeRepeat, taskCollection } from '@daysheaf/core';
import { selectProfile } from '@daysheaf/store';
import {
  DateField,
  FormField,
  SegmentedControl,
  SelectRow,
  TimeField,
  useFormatter,
} from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import RepeatFields from '../../../shared/RepeatFields.js';
import { convertToScheduleValues, getRepeatAnchor } from './scheduleValues.js';

const LATER_TIME_PRESETS = ['12:00', '18:00'];
const SCOPES = [
  { value: false, label: 'Only this time' },
  { value: true, label: 'All repeats' },
];
const ANCHOR_MODES = [
  { value: false, label: 'The due date' },
  { value: true, label: 'The day it’s completed' },
];

/** When a task is due and how it repeats. */
const ScheduleFields = ({ form, canRepeat }) => {
  const formatter = useFormatter();
  const { wakeTime } = useSelector(selectProfile);
  const { values, errors, baseTask, hasSubmitted, setValues } = form;
  const { dueDate, repeat } = values;
  const { startDate, movesSeries } = getRepeatAnchor(values, baseTask, formatter);
  const clearSchedule = () =>
    setValues(convertToScheduleValues(taskCollection.defaults, formatter));

  return (
    <>
      <DateField
        label="Due date"
        value={dueDate}
        onChange={(date) => (date ? setValues({ dueDate: date }) : clearSchedule())}
      />
      {dueDate && (
        <TimeField
          label="Time"
          placeholder="Any time"
          value={values.dueTime}
          error={hasSubmitted ? errors.dueTime : undefined}
          presets={[...new Set([wakeTime, ...LATER_TIME_PRESETS])]}
          onChangeText={(dueTime) => setValues({ dueTime })}
          onSubmitEditing={form.submit}
        />
      )}
      {movesSeries !== null && (
        <FormField label="This change is for">
          <SegmentedControl
            label="This change is for"
            options={SCOPES}
            value={movesSeries}
            onChange={(value) => setValues({ movesSeries: value })}
          />
        </FormField>
      )}
      {canRepeat && (
        <RepeatFields
          repeat={repeat}
          customText={baseTask.repeat && describeRepeat(baseTask.repeat)}
          startDate={startDate}
          hidesDays={repeat?.isAfterCompletion}
          error={hasSubmitted ? errors.repeat : undefined}
          onChange={(options) =>
            setValues({
              repeat: options && { isAfterCompletion: false, ...options },
              dueDate: dueDate ?? (options?.frequency === 'none' ? null : formatter.today),
            })
          }
        >
          <SelectRow
            label="Counted from"
            options={ANCHOR_MODES}
            value={repeat?.isAfterCompletion}
            onChange={(isAfterCompletion) =>
              setValues({ repeat: { ...repeat, isAfterCompletion } })
            }
          />
        </RepeatFields>
      )}
    </>
  );
};

export default ScheduleFields;
