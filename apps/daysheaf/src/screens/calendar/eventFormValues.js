import { eventFieldSchemas, parseEmailAddress, validateFields } from '@daysheaf/core';
import isEqual from 'fast-deep-equal';
import { convertToRepeat, findRepeatError, formatRepeat } from '../../shared/repeatValues.js';
import { convertToSchedule, convertToTimes, findScheduleError } from './scheduleValues.js';

/** Splits typed or pasted addresses. In a list with `Name <address>` entries, names are dropped. */
function splitAddresses(text) {
  const hasNames = text.includes('<');
  return (text.match(/<?[^\s,;<>"]+/g) ?? [])
    .filter((word) => !hasNames || /^<|@/.test(word))
    .map((word) => word.replace('<', ''));
}

/** @returns {string[]} The added guests, with the valid addresses that are still in the input. */
export const listGuests = ({ guests, guestText }) =>
  [...new Set([...guests, ...splitAddresses(guestText).map(parseEmailAddress)])]
    .filter(Boolean)
    .sort();

/** @returns {string | undefined} The message for the first typed address that is invalid. */
export function findGuestError(guestText) {
  const invalidAddress = splitAddresses(guestText).find((text) => !parseEmailAddress(text));
  return invalidAddress && `“${invalidAddress}” isn’t an email address.`;
}

const isRepeatEdited = (values, baseFields) => !isEqual(values.repeat, convertToRepeat(baseFields));

// An untouched repeat keeps the stored rule, also when the event moves to another weekday.
function convertToRule(values, times, baseFields) {
  const { repeat, schedule } = values;
  if (
    !repeat ||
    !isRepeatEdited(values, baseFields) ||
    findRepeatError(repeat, schedule.startDate)
  ) {
    return baseFields.rule;
  }
  return formatRepeat(repeat, times);
}

/**
 * @param {object} fields Event fields, `calendarId` and `isSeries`.
 * @param {object} formatter
 * @returns {object} The editor's input values.
 */
export function convertToValues({ times, rule, isSeries, ...fields }, formatter) {
  // Sources also report UTC for an event that was given no zone.
  const timeZone = times.timeZone === 'UTC' && !isSeries ? null : times.timeZone;
  return {
    ...fields,
    schedule: convertToSchedule({ ...times, timeZone }, formatter),
    repeat: convertToRepeat({ rule, times, isSeries }),
    guestText: '',
  };
}

/**
 * @param {object} values
 * @param {object} baseFields The fields on which the editor was opened.
 * @returns {object} Event fields and `calendarId`. An invalid input leaves its field unchanged.
 */
export function convertToFields(values, baseFields) {
  const { calendarId, title, location, notes, alerts, schedule } = values;
  const times = convertToTimes(schedule, baseFields.times) ?? baseFields.times;
  return {
    calendarId,
    title: title.trim(),
    location: location.trim(),
    notes,
    times,
    rule: convertToRule(values, times, baseFields),
    alerts,
    guests: listGuests(values),
  };
}

/**
 * @param {object} changes
 * @param {object} values
 * @param {object} baseFields
 * @returns {Record<string, string>} Messages by the name of the input value.
 */
export function validateEventForm(changes, values, baseFields) {
  const { times, rule, ...fieldErrors } = validateFields({ fields: eventFieldSchemas }, changes);
  const errors = {
    ...fieldErrors,
    schedule: findScheduleError(values.schedule) ?? times,
    repeat:
      (isRepeatEdited(values, baseFields) &&
        findRepeatError(values.repeat, values.schedule.startDate)) ||
      rule,
    guestText: findGuestError(values.guestText),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}
