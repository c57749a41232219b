import { parseBasicTime, ServiceError, splitSeries } from '@daysheaf/core';
import { isExceptionOf } from './externalEvents.js';
import {
  formatTime,
  isRuleStart,
  placeTimes,
  readLocalSeries,
  setLocalTimes,
} from './localSeries.js';
import { removeEntries } from './openDraft.js';
import { readTimeFormat, setRule, setTimeList } from './timeProperties.js';

/** @typedef {import('./openDraft.js').Draft} Draft */

/**
 * Splits a series before the draft's occurrence, and keeps one part.
 * @param {Draft} draft Not at the start of the series.
 * @param {'head' | 'tail'} part
 */
export function trimSeries(draft, part) {
  const { component } = draft.master;
  const series = readLocalSeries(draft);
  const { format, times, rule, timeLists, parseId } = series;
  const splitMs = parseBasicTime(draft.occurrence.recurrenceId);
  const isTail = part === 'tail';
  const isKept = (localMs) => (isTail ? localMs >= splitMs : localMs < splitMs);

  if (rule) {
    const recurrenceId = formatTime(splitMs, times.allDay);
    const { headRule, tail } = splitSeries({ series, recurrenceId });
    // A rule takes its defaults from DTSTART, so another start would change its pattern.
    if (isTail && tail.rule && !isRuleStart(series, splitMs)) {
      throw new ServiceError('unsupportedRule', 'The series is split at an RDATE');
    }
    setRule(component, isTail ? tail.rule : headRule, format);
  }
  if (isTail) setLocalTimes(component, placeTimes(times, splitMs), format);
  for (const [name, starts] of Object.entries(timeLists)) {
    setTimeList(component, name, starts.filter(isKept), format);
  }
  const otherExceptions = draft.exceptions.filter((exception) => !isKept(parseId(exception)));
  removeEntries(draft, otherExceptions);
}

/**
 * Removes the draft's occurrence from its series.
 * @param {Draft} draft
 */
export function excludeOccurrence(draft) {
  const { master, exceptions, occurrence, timeZone } = draft;
  const { lines } = master.component;
  const oldLines = lines.get('EXDATE') ?? [];
  const startMs = parseBasicTime(occurrence.recurrenceId);
  setTimeList(master.component, 'EXDATE', [startMs], readTimeFormat(master, timeZone));
  lines.set('EXDATE', [...oldLines, ...lines.get('EXDATE')]);
  removeEntries(
    draft,
    exceptions.filter((entry) => isExceptionOf(entry, occurrence) && !entry.includesFuture),
  );
}
