import { parseTimeOfDay, reminderCollection, validateFields } from '@daysheaf/core';
import {
  getDefaultReminderTime,
  hasScheduleChange,
  joinReminderSchedule,
  planReminderEdit,
  splitReminderSchedule,
} from '@daysheaf/core/reminderEdits';
import { createRecord, updateRecord } from '@daysheaf/store';
import { INVALID_TIME_MESSAGE, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../context/ServicesContext.js';
import { NEW_RECORD_ID } from '../../../context/useAppNavigation.js';
import { useDraftForm } from '../../../shared/useDraftForm.js';

const collection = reminderCollection.name;
const NEW_VALUES = { title: '', date: null, time: null, freq: null, weekdays: [], active: true };

const lacksWeekdays = ({ freq, weekdays }) => freq === 'weekly' && weekdays.length === 0;

function convertToValues(reminder, { timeZone, formatTimeOfDay }) {
  if (!reminder) return NEW_VALUES;
  const { time, ...parts } = splitReminderSchedule(reminder, timeZone);
  return { ...parts, time: formatTimeOfDay(time), title: reminder.title, active: reminder.active };
}

// Null while the inputs are incomplete.
function convertToSchedule(values, timeZone) {
  const time = parseTimeOfDay(values.time);
  if (!time || lacksWeekdays(values)) return null;
  return joinReminderSchedule({ ...values, time }, timeZone);
}

function validateEdit({ values, fields, changes }, nowMs) {
  const hasPassed = hasScheduleChange(changes) && !fields.repeat && fields.fireAt <= nowMs;
  return {
    ...validateFields(reminderCollection, { title: fields.title }),
    ...(hasPassed && { time: 'This time has passed. Choose a later date or time.' }),
    ...(!parseTimeOfDay(values.time) && { time: INVALID_TIME_MESSAGE }),
    ...(lacksWeekdays(values) && { weekdays: 'Choose at least one day.' }),
  };
}

/**
 * @param {object | undefined} record
 * @param {() => void} onClose
 * @returns {object} The `form` prop of `RecordForm`. `schedule` holds the `fireAt` and `repeat` of
 *   the inputs, or is null while they are incomplete.
 */
export function useReminderForm(record, onClose) {
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const { clock } = useServices();
  const { timeZone } = formatter;
  const readClock = () => ({ nowMs: clock.now(), timeZone });
  const [defaults] = useState(() => getDefaultReminderTime(readClock()));
  const addDefaults = (values) => ({
    ...values,
    date: values.date ?? defaults.date,
    time: values.time ?? formatter.formatTimeOfDay(defaults.time),
  });

  const saveEdit = (edit) => {
    const changes = planReminderEdit(edit, readClock());
    return dispatch(
      record
        ? updateRecord({ collection, id: record.id, changes, baseRecord: edit.baseRecord })
        : createRecord({ collection, fields: changes }),
    );
  };

  const form = useDraftForm({
    draftId: `${collection}:${record?.id ?? NEW_RECORD_ID}`,
    record,
    convertToValues: (baseRecord) => convertToValues(baseRecord, formatter),
    convertToFields: (values) => ({
      title: values.title.trim(),
      active: values.active,
      ...convertToSchedule(addDefaults(values), timeZone),
    }),
    validate: (edit) => validateEdit({ ...edit, values: addDefaults(edit.values) }, clock.now()),
    onSave: saveEdit,
    onClose,
  });
  const values = addDefaults(form.values);
  return {
    ...form,
    values,
    schedule: convertToSchedule(values, timeZone),
    // The default time depends on the clock, so a draft stores it as an edit.
    setValues: (changes) => form.setValues({ date: values.date, time: values.time, ...changes }),
  };
}
