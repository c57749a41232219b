import { defineColumns } from './findLayout.js';

/** Title columns that tables of other things have too. */
export const VAGUE_TITLE_NAMES = 'Name|Item|Items|What|Text|Content|Description';

/** The columns of a table of tasks: the usual ones, Outlook's, and those of `formatTasksCsv`. */
export const TASK_COLUMNS = defineColumns({
  title: `Title|Task|Task name|Task title|Tasks|To do|To dos|To do item|Assignment|Homework|Subject|Summary|Action|Action item|Activity|Chore|Aufgabe|Titel|Betreff|Tâche|Titre|Objet|Tarea|Título|Asunto|Taak|Onderwerp|Oggetto|Assunto|Task description|${VAGUE_TITLE_NAMES}`,
  notes:
    'Notes|Note|Description|Task description|Details|Comments|Comment|Content|Body|Remarks|Notizen|Beschreibung|Notas|Descripción|Notities',
  list: 'List|List name|Project|Projects|Project name|Folder|Liste|Projekt|Projet|Lista|Proyecto',
  dueDate:
    'Due date|Due|Due on|Due at|Due by|Date due|Deadline|Target date|Fällig am|Fällig|Échéance|Date d’échéance|Fecha de vencimiento|Vencimiento|Scadenza|Einddatum|End date|Date|When|Datum|Fecha',
  dueTime: 'Due time|Time',
  startDate: 'Start date|Start|Beginnt am',
  priority: 'Priority|Prio|Importance|Priorität|Priorité|Prioridad|Prioriteit',
  done: 'Done|Completed|Complete|Is done|Is completed|Finished|Checked|Erledigt|Terminé|Fait|Hecho|Completada',
  status: 'Status|State|Statut|État|Estado',
  percentage: '% Complete|Percent complete|% Done|% erledigt',
  doneAt:
    'Completed at|Completed on|Date completed|Completed date|Completion date|Completed time|Done at|Done date|Erledigt am',
  createdAt: 'Created at|Created|Created on|Created date|Date created|Created time',
  tags: 'Tags|Tag|Labels|Label|Categories|Category|Kategorien|Catégories|Categorías',
  duration: 'Duration (minutes)|Duration (min)|Minutes|Duration',
  reminder: 'Reminder',
  hasReminder: 'Reminder On/Off|Erinnerung Ein/Aus',
  reminderDate: 'Reminder date|Erinnerung am',
  reminderTime: 'Reminder time|Erinnerung um',
  repeat: 'Repeat|Repeats|Recurrence|Recurring|Frequency',
  rule: 'Repeat rule|RRULE',
  repeatStart: 'Repeat start',
  isAfterCompletion: 'Repeat after completion',
  timeZone: 'Time zone',
  id: 'Task number|ID|Task ID',
  parent: 'Parent number|Parent ID|Parent task ID|Parent|Parent task',
});
