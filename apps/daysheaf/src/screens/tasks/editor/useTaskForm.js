import {
  createTags,
  formatDuration,
  parseDuration,
  pickFields,
  taskCollection,
  validateFields,
} from '@daysheaf/core';
import { saveTask } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useDispatch } from 'react-redux';
import { NEW_RECORD_ID } from '../../../context/useAppNavigation.js';
import { useDraftForm } from '../../../shared/useDraftForm.js';
import { useFilterFields } from '../useFilterFields.js';
import {
  convertToReminderFields,
  convertToReminderValues,
  findReminderError,
} from './reminderValues.js';
import {
  convertToScheduleFields,
  convertToScheduleValues,
  findScheduleErrors,
} from './scheduleValues.js';

const SCHEDULE_FIELD_NAMES = ['dueAt', 'repeat'];

const splitText = (text, separator) =>
  text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);

/** @returns {{id: string}[]} The added tags, with those that are still in the input. */
export const listTags = ({ tags, tagText }) =>
  createTags([...tags.map(({ id }) => id), ...splitText(tagText, /,#?|(?:^|\s)#/)]);

/** @returns {string[]} The titles of the added subtasks, with those that are still in the input. */
export const listSubtaskTitles = ({ subtaskTitles, subtaskText }) => [
  ...subtaskTitles,
  ...splitText(subtaskText, '\n'),
];

function convertToValues(task, formatter) {
  const { title = '', notes, priority, listId, tags, durationMinutes } = task;
  return {
    title,
    notes,
    priority,
    listId,
    tags,
    tagText: '',
    duration: durationMinutes ? formatDuration(durationMinutes) : '',
    subtaskTitles: [],
    subtaskText: '',
    ...convertToScheduleValues(task, formatter),
    ...convertToReminderValues(task, formatter),
  };
}

function convertToFields(values, task, formatter) {
  const { title, notes, priority, listId, duration } = values;
  return {
    title: title.trim(),
    notes,
    priority,
    listId,
    tags: listTags(values),
    durationMinutes: parseDuration(duration),
    ...convertToScheduleFields(values, task, formatter),
    ...convertToReminderFields(values, task),
  };
}

function validateEdit({ values, fields, changes }, task, formatter) {
  const { tags, durationMinutes, ...fieldErrors } = validateFields(taskCollection, changes);
  const isDurationUnreadable = values.duration.trim() !== '' && fields.durationMinutes === null;
  const valueErrors = {
    ...findScheduleErrors(values, task, formatter),
    reminderTime: findReminderError(values),
    tagText: tags,
    duration: isDurationUnreadable ? 'Enter a duration such as 45 min or 1 h 30.' : durationMinutes,
    subtaskText: listSubtaskTitles(values)
      .map((title) => validateFields(taskCollection, { title }).title)
      .find(Boolean),
  };
  const valueEntries = Object.entries(valueErrors).filter(([, message]) => message);
  return { ...fieldErrors, ...Object.fromEntries(valueEntries) };
}

/**
 * @param {object | undefined} record
 * @param {() => void} onClose
 * @returns {object} The `form` prop of `RecordForm`. `baseTask` is the version being edited, and
 *   `editedTask` is that version with the inputs applied.
 */
export function useTaskForm(record, onClose) {
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const filterFields = useFilterFields();
  // A stored draft can have a base record that lacks newer fields.
  const getTask = (baseRecord) => ({ ...taskCollection.defaults, ...(baseRecord ?? filterFields) });

  const saveEdit = ({ values, fields, changes, baseRecord }) => {
    // `repeat` names the zone in which `dueAt` is written.
    const hasNewSchedule = SCHEDULE_FIELD_NAMES.some((name) => name in changes);
    return dispatch(
      saveTask({
        baseRecord,
        changes: { ...changes, ...(hasNewSchedule && pickFields(fields, SCHEDULE_FIELD_NAMES)) },
        subtaskTitles: listSubtaskTitles(values),
      }),
    );
  };

  const form = useDraftForm({
    draftId: `tasks:${record?.id ?? NEW_RECORD_ID}`,
    record,
    convertToValues: (baseRecord) => convertToValues(getTask(baseRecord), formatter),
    convertToFields: (values, baseRecord) =>
      convertToFields(values, getTask(baseRecord), formatter),
    validate: (edit) => validateEdit(edit, getTask(edit.baseRecord), formatter),
    onSave: saveEdit,
    onClose,
  });
  const baseTask = getTask(form.baseRecord);
  const editedTask = { ...baseTask, ...convertToFields(form.values, baseTask, formatter) };
  return { ...form, baseTask, editedTask };
}
