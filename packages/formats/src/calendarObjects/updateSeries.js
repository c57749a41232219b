import { getSeriesChanges, shiftRecurrenceId } from '@daysheaf/core';
import { formatSpan } from '../icalendar/formatSpan.js';
import { convertToZone } from '../icalendar/timeValues.js';
import { applyContent } from './applyContent.js';
import {
  convertToLocalTimes,
  formatTime,
  isRuleStart,
  placeTimes,
  readLocalSeries,
  setLocalTimes,
} from './localSeries.js';
import { chooseTimeFormat, removeEntries, SERIES_PROPERTIES } from './openDraft.js';
import { convertToLocalRule, setRule, setTimeList, setTimes } from './timeProperties.js';

const INHERITED_FIELDS = ['title', 'location', 'notes', 'alerts'];

// An exception restates its series, so it follows in each field that it has not changed.
function applySeriesContent(draft, changes) {
  const { master, exceptions } = draft;
  for (const entry of [master, ...exceptions.filter(({ isCancelled }) => !isCancelled)]) {
    const ownFields = INHERITED_FIELDS.filter(
      (name) => entry !== draft.entry && String(entry[name]) !== String(master[name]),
    );
    const sharedChanges = Object.entries(changes).filter(([name]) => !ownFields.includes(name));
    applyContent(entry.component, Object.fromEntries(sharedChanges), draft);
  }
}

function keepOnlyOccurrence(draft, times) {
  const { entry, master, exceptions } = draft;
  const otherEntries = [master, ...exceptions].filter((other) => other !== entry);
  removeEntries(draft, otherEntries);
  for (const name of SERIES_PROPERTIES) entry.component.lines.delete(name);
  setTimes(entry.component, times, chooseTimeFormat(draft, entry, times));
}

function hasOwnTimes(exception, series, zone) {
  if (exception.isCancelled) return false;
  const ownTimes = placeTimes(formatSpan(exception), convertToZone(exception.start, zone));
  const regularTimes = placeTimes(series.times, series.parseId(exception));
  return ownTimes.start !== regularTimes.start || ownTimes.end !== regularTimes.end;
}

function getChangedSeries(draft, series, { times, rule }) {
  const format = times ? chooseTimeFormat(draft, draft.master, times) : series.format;
  const originalStartMs = series.parseId({ id: draft.occurrence.recurrenceId });
  const changes = getSeriesChanges({
    series,
    occurrence: {
      times: convertToLocalTimes(draft.times, series.format),
      recurrenceId: formatTime(originalStartMs, series.times.allDay),
    },
    changes: {
      ...(times && { times: convertToLocalTimes(times, format) }),
      ...(rule && { rule: convertToLocalRule(rule, format) }),
    },
  });
  return { times: series.times, rule: series.rule, ...changes, format };
}

// Exclusions and exceptions follow the series. One that was moved by itself stays where it is.
function reschedule(draft, changes) {
  const { master, exceptions } = draft;
  const series = readLocalSeries(draft);
  const { times, rule, format } = getChangedSeries(draft, series, changes);
  const isMoved = times !== series.times;
  function shiftStart(localMs) {
    if (!isMoved) return localMs;
    const recurrenceId = formatTime(localMs, series.times.allDay);
    const move = { recurrenceId, oldTimes: series.times, newTimes: times, rule };
    return Date.parse(shiftRecurrenceId(move));
  }

  setRule(master.component, rule, format);
  if (isMoved) {
    setLocalTimes(master.component, times, format);
    for (const [name, starts] of Object.entries(series.timeLists)) {
      setTimeList(master.component, name, starts.map(shiftStart), format);
    }
  }
  for (const exception of exceptions) {
    const { component } = exception;
    const oldStartMs = series.parseId(exception);
    const startMs = shiftStart(oldStartMs);
    const isExtraDate = series.timeLists.RDATE.includes(oldStartMs);
    if (changes.rule && !isExtraDate && !isRuleStart({ times, rule }, startMs)) {
      removeEntries(draft, [exception]);
    } else if (isMoved) {
      setTimeList(component, 'RECURRENCE-ID', [startMs], format);
      if (exception === draft.entry && changes.times) {
        setTimes(component, changes.times, format);
      } else if (!hasOwnTimes(exception, series, master.start.zone)) {
        setLocalTimes(component, placeTimes(times, startMs), format);
      }
    }
  }
}

/**
 * Applies changes that were made on one occurrence to its whole series.
 * @param {import('./openDraft.js').Draft} draft
 * @param {object} changes Changed event fields.
 */
export function updateSeries(draft, changes) {
  applySeriesContent(draft, changes);
  if (changes.rule === null) keepOnlyOccurrence(draft, changes.times ?? draft.times);
  else if (changes.times || changes.rule) reschedule(draft, changes);
}
