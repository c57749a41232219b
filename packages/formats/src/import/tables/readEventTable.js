import { DAY_MS, LIMITS, MINUTE_MS } from '@daysheaf/config';
import { floorToDay, formatEventTime } from '@daysheaf/core';
import { createEventEntry } from '../../icalendar/createEventEntry.js';
import { ItemError, quoteText } from '../../importErrors.js';
import { isBlank, parseBoolean } from './cellValues.js';
import { createDateReader } from './createDateReader.js';
import { formatDetail } from './createTaskDraft.js';
import { defineColumns } from './findLayout.js';
import { parseCellTime } from './parseCellDate.js';
import { readTable } from './readTable.js';

/** Outlook's calendar columns in seven languages. French repeats two names. */
export const EVENT_COLUMNS = defineColumns({
  title: 'Subject|Betreff|Objet|Asunto|Oggetto|Onderwerp|Assunto',
  startDate:
    'Start Date|Beginnt am|Date de début|Fecha de comienzo|Data inizio|Begindatum|Data de início|Début',
  startTime:
    'Start Time|Beginnt um|Heure de début|Comienzo|Ora inizio|Begintijd|Hora de início|Début',
  endDate:
    'End Date|Endet am|Date de fin|Fecha de finalización|Data fine|Einddatum|Data de término|Fin',
  endTime: 'End Time|Endet um|Heure de fin|Finalización|Ora fine|Eindtijd|Hora de término|Fin',
  isAllDay:
    'All day event|All day|Ganztägiges Ereignis|Ganztaegiges Ereignis|Journée entière|Todo el día|Giornata intera|Gebeurtenis, duurt hele dag|O dia inteiro',
  hasReminder:
    'Reminder on/off|Erinnerung Ein/Aus|Rappel actif/inactif|Promemoria attivato/disattivato',
  reminderDate: 'Reminder Date|Erinnerung am|Date de rappel|Date du rappel|Data promemoria',
  reminderTime: 'Reminder Time|Erinnerung um|Heure du rappel|Ora promemoria',
  notes: 'Description|Beschreibung|Descripción|Descrizione|Beschrijving|Descrição',
  location: 'Location|Ort|Emplacement|Ubicación|Luogo|Locatie|Local',
  availability: 'Show time as|Zeitspanne zeigen als|Afficher la disponibilité|Mostra ora come',
});

/** @type {(cell: {text: string}) => boolean} False for the defaults that fill Outlook's columns. */
export const isInformative = ({ text }) =>
  !isBlank(text) && parseBoolean(text) !== false && !/^(?:normale?|0 \w+)$/i.test(text);

function readPoint(dateText, timeText, readDate) {
  const value = readDate(dateText);
  if (dateText && !value) throw new ItemError(`${quoteText(dateText)} is not a date.`);
  const timeMs = parseCellTime(timeText);
  if (timeMs === null && !isBlank(timeText))
    throw new ItemError(`${quoteText(timeText)} is not a time.`);
  return { ...value, timeMs: timeMs ?? value?.timeMs ?? null };
}

function getAllDayEndMs(start, end, infer) {
  const endMs = end.timeMs > 0 ? end.dateMs + DAY_MS : end.dateMs;
  if (!(endMs > start.dateMs)) return start.dateMs + DAY_MS;
  if (end.timeMs === null) {
    infer(
      'Its end date has no time. As in Outlook and Google Calendar, it ends as that day begins.',
    );
  }
  return endMs;
}

function getTimedEndMs(start, end) {
  if (end.timeMs === null && !(end.dateMs > start.dateMs)) return null;
  const endMs = (end.dateMs ?? start.dateMs) + (end.timeMs ?? start.timeMs);
  return end.dateMs === undefined && end.timeMs < start.timeMs ? endMs + DAY_MS : endMs;
}

function readTimes(values, readDate, infer) {
  if (!values.startDate) throw new ItemError('It has no start date.');
  const start = readPoint(values.startDate, values.startTime, readDate);
  const end = readPoint(values.endDate, values.endTime, readDate);
  if (start.isYearInferred) {
    infer(
      `${quoteText(values.startDate)} has no year and is read as ${new Date(start.dateMs).getUTCFullYear()}.`,
    );
  }
  const spansWholeDays = start.timeMs === 0 && !end.timeMs && end.dateMs > start.dateMs;
  if (start.timeMs === null || (parseBoolean(values.isAllDay) ?? spansWholeDays)) {
    return {
      isAllDay: true,
      startMs: floorToDay(start.dateMs),
      endMs: getAllDayEndMs(start, end, infer),
    };
  }
  const endMs = getTimedEndMs(start, end);
  const offsetMs = start.offsetMs ?? 0;
  return {
    isAllDay: false,
    startMs: start.dateMs + start.timeMs - offsetMs,
    endMs: endMs === null ? null : endMs - (end.offsetMs ?? offsetMs),
    offsetMs: start.offsetMs,
  };
}

function readAlerts(values, { startMs, offsetMs }, readDate, omit) {
  if (!(parseBoolean(values.hasReminder) ?? values.reminderDate)) return [];
  const date = readDate(values.reminderDate);
  const localMs = date?.dateMs + (parseCellTime(values.reminderTime) ?? date?.timeMs ?? 0);
  const minutes = Math.round((startMs + (offsetMs ?? 0) - localMs) / MINUTE_MS);
  if (minutes >= 0 && minutes <= LIMITS.eventAlertMinutes) return [minutes];
  omit('Its reminder is not within the four weeks before it starts.');
  return [];
}

function createEntry({ number, values, extras }, readDate, context) {
  const { title, location } = values;
  const times = readTimes(values, readDate, (explanation) => context.infer(title, explanation));
  const details = extras.filter(isInformative).map(formatDetail).join('\n');
  return createEventEntry({
    rowIndex: number,
    title,
    location,
    notes: [values.notes, details].filter(Boolean).join('\n\n'),
    alerts: readAlerts(values, times, readDate, (explanation) => context.omit(title, explanation)),
    start: formatEventTime(times.startMs, times.isAllDay),
    end: times.endMs === null ? null : formatEventTime(times.endMs, times.isAllDay),
    timeZone: Number.isFinite(times.offsetMs) ? 'UTC' : null,
  });
}

/**
 * Adds a calendar with an event for each row of a table of `EVENT_COLUMNS`.
 * @param {import('../importTypes.js').ImportSource} source
 * @param {import('./findLayout.js').TableLayout} layout
 * @param {import('../importTypes.js').ImportContext} context
 */
export async function readEventTable(source, layout, context) {
  const rows = await readTable(source, layout, { ...EVENT_COLUMNS, pause: context.pause });
  const dateFields = ['startDate', 'endDate', 'reminderDate'];
  const readDate = await createDateReader(rows, dateFields, source, context);
  const entries = [];
  for (const row of rows) {
    await context.pause();
    try {
      entries.push(createEntry(row, readDate, context));
    } catch (error) {
      if (!(error instanceof ItemError)) throw error;
      context.skip(row.values.title || `Row ${row.number}`, error.explanation);
    }
  }
  if (entries.length > 0) context.addCalendar({ fileName: source.fileName, entries });
}
