import { alarmCollection, getLocalTime, parseTimeOfDay, validateFields } from '@daysheaf/core';
import { getAlarmTime, shiftTimeOfDay } from '@daysheaf/core/alarmEdits';
import { selectClock, selectProfile, selectRecords } from '@daysheaf/store';
import { INVALID_TIME_MESSAGE, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { NEW_RECORD_ID } from '../../../context/useAppNavigation.js';
import { useDraftForm } from '../../../shared/useDraftForm.js';
import { previewAlarmSave, saveAlarm, selectAlarmRing } from '../alarmThunks.js';
import { describeRing } from '../describeRing.js';

const COUNT_FIELD_NAMES = ['snoozeMin', 'maxSnoozes'];

const parseCount = (text) => (/^-?\d+$/.test(text.trim()) ? Number(text) : null);

/** The wake time for the first alarm, and the next full hour for later ones. */
function selectDefaultTime(state) {
  if (selectRecords(state, 'alarms').length === 0) return selectProfile(state).wakeTime;
  const { nowMs, timeZone } = selectClock(state);
  return shiftTimeOfDay(`${getLocalTime(nowMs, timeZone).slice(0, 2)}:00`, 60);
}

const convertToFields = ({ time, weekdays, label, sound, snoozeMin, maxSnoozes }) => ({
  time: parseTimeOfDay(time),
  weekdays,
  label: label.trim(),
  sound,
  snoozeMin: parseCount(snoozeMin),
  maxSnoozes: parseCount(maxSnoozes),
});

function validateEdit({ changes }) {
  const errors = validateFields(alarmCollection, changes);
  if (errors.time) errors.time = INVALID_TIME_MESSAGE;
  for (const name of COUNT_FIELD_NAMES) {
    if (changes[name] === null) errors[name] = `Enter a whole number. ${errors[name]}`;
  }
  return errors;
}

/**
 * @param {object | undefined} record
 * @param {() => void} onClose
 * @returns {object} The `form` prop of `RecordForm`. `ringText` says when the alarm would ring if it
 *   were saved now, and is null while the time is unreadable.
 */
export function useAlarmForm(record, onClose) {
  const dispatch = useDispatch();
  const store = useStore();
  const formatter = useFormatter();
  const id = record?.id;
  const isOn = useSelector((state) => Boolean(selectAlarmRing(state, id)));
  const [defaultTime] = useState(() => selectDefaultTime(store.getState()));

  const convertToValues = (alarm = { ...alarmCollection.defaults, time: defaultTime }) => ({
    time: formatter.formatTimeOfDay(getAlarmTime(alarm, { isOn, timeZone: formatter.timeZone })),
    weekdays: alarm.weekdays,
    label: alarm.label,
    sound: alarm.sound,
    snoozeMin: String(alarm.snoozeMin),
    maxSnoozes: String(alarm.maxSnoozes),
  });

  const form = useDraftForm({
    draftId: `alarms:${id ?? NEW_RECORD_ID}`,
    record,
    convertToValues,
    convertToFields,
    validate: validateEdit,
    onSave: ({ changes }) => dispatch(saveAlarm({ id, edits: changes, formatter })),
    onClose,
  });

  const { time, weekdays } = convertToFields(form.values);
  const ringText = useSelector((state) => {
    if (time === null) return null;
    const save = { id, edits: { time, weekdays }, clock: selectClock(state) };
    return describeRing(state, previewAlarmSave(state, save).nextRing, formatter);
  });
  return { ...form, ringText };
}
