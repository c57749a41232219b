import { DAY_MS, SECOND_MS } from '@daysheaf/config';
import { floorToDay } from '@daysheaf/core';
import ICAL from 'ical.js';
import { applyContent, getContent } from '../calendarObjects/applyContent.js';
import {
  createCalendar,
  createComponent,
  formatComponent,
  setProperty,
  setTimestamps,
} from '../calendarObjects/contentLines.js';
import { createExportFormats } from '../calendarObjects/createExportFormats.js';
import { normaliseSeries } from '../calendarObjects/normaliseSeries.js';
import {
  DATE_FORMAT,
  DATE_LIST_NAMES,
  formatDateLine,
  setRecurrenceId,
  setRules,
  setTimes,
} from '../calendarObjects/timeProperties.js';
import { mapInSteps, runStepsInSlices } from '../steps.js';
import { CALENDAR_ID_PROPERTY, formatExportedUid } from './exportedIds.js';

const CALENDAR_END = 'END:VCALENDAR\r\n';

// Only the days of a DURATION follow the wall clock (RFC 5545, section 3.8.5.3).
function setNominalDuration(component, { start, end }, converter) {
  const localStartMs = Date.parse(`${start}Z`);
  const isInstant = end.endsWith('Z');
  const localEndMs = isInstant ? converter.toLocalMs(Date.parse(end)) : Date.parse(`${end}Z`);
  const endMs = isInstant ? Date.parse(end) : converter.toEpochMs(localEndMs);
  const nominalMs = floorToDay(Math.max(0, localEndMs - localStartMs));
  const exactMs = Math.max(0, endMs - converter.toEpochMs(localStartMs + nominalMs));
  const duration = `P${nominalMs / DAY_MS}DT${exactMs / SECOND_MS}S`;
  component.lines.delete('DTEND');
  setProperty(component, ['duration', {}, 'duration', duration]);
}

function* formatEvent(record, uid, getFormat) {
  const format = record.allDay ? DATE_FORMAT : getFormat(record, record.start);
  const converter = record.allDay ? undefined : format.converter;
  const event = record.recurrence ? normaliseSeries(record, converter) : record;

  function createEventComponent(override, timeFormat) {
    const component = createComponent('VEVENT', [['uid', {}, 'text', uid]]);
    setTimestamps(component, event.updatedAt);
    setTimes(component, override ?? event, timeFormat);
    applyContent(component, getContent(event, override), {});
    return component;
  }

  function getOverrideFormat({ allDay, start, timeZone }) {
    if (allDay) return DATE_FORMAT;
    return getFormat(timeZone && start.endsWith('Z') ? { timeZone } : event, start);
  }

  const master = createEventComponent(undefined, format);
  if (!event.recurrence) return formatComponent(master);
  if (converter && event.recurrence.hasNominalDuration)
    setNominalDuration(master, event, converter);
  setRules(master, event.recurrence.rules, format);
  for (const [name, listName] of Object.entries(DATE_LIST_NAMES)) {
    const formatItem = (item) => formatDateLine(name, item, format);
    master.lines.set(name, yield* mapInSteps(event[listName], formatItem));
  }
  let text = formatComponent(master);
  for (const override of event.overrides) {
    yield;
    const exception = createEventComponent(override, getOverrideFormat(override));
    setRecurrenceId(exception, override, format);
    text += formatComponent(exception);
  }
  return text;
}

function* formatCalendar(calendar, events) {
  const { getFormat, listDefinitions } = createExportFormats();
  const usedUids = new Set();
  const eventTexts = [];
  for (const event of events) {
    // The parts of a series that was split share one `externalId`.
    const hasOwnUid = event.externalId && !usedUids.has(event.externalId);
    const uid = hasOwnUid ? event.externalId : formatExportedUid(event.id);
    usedUids.add(uid);
    eventTexts.push(yield* formatEvent(event, uid, getFormat));
    yield;
  }

  const header = createCalendar();
  for (const [name, text] of [
    ['X-WR-CALNAME', calendar.name],
    ['X-APPLE-CALENDAR-COLOR', calendar.colour],
    [CALENDAR_ID_PROPERTY, calendar.id],
  ]) {
    setProperty(header, [
      name.toLowerCase(),
      {},
      'unknown',
      ICAL.design.icalendar.value.text.toICAL(text),
    ]);
  }
  header.children = yield* listDefinitions();
  return (
    formatComponent(header).slice(0, -CALENDAR_END.length) + eventTexts.join('') + CALENDAR_END
  );
}

/**
 * Formats an own calendar as an iCalendar file. Importing it gives the same occurrences, and
 * updates the exported records where the account has them.
 * @param {{calendar: object, events: object[], pause: import('../import/importTypes.js').Pause}}
 *   source `events` are the calendar's records that are not deleted.
 * @returns {Promise<string>}
 */
export function formatCalendarFile({ calendar, events, pause }) {
  return runStepsInSlices(formatCalendar(calendar, events), pause);
}
