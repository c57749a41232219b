import { strToU8, zipSync } from 'fflate';
import { createFile } from '../pages/import.js';

const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

const createJsonFile = (name, value) => createFile(name, JSON.stringify(value));

export const CALENDAR_FILE = createFile(
  'club.ics',
  [
    'BEGIN:VCALENDAR\nVERSION:2.0\nX-WR-CALNAME:Club',
    'BEGIN:VEVENT\nUID:regatta\nSUMMARY:Regatta\nDTSTART:20270614T140000Z\nEND:VEVENT',
    'BEGIN:VTODO\nUID:oars\nSUMMARY:Varnish oars\nEND:VTODO',
    'END:VCALENDAR',
  ].join('\n'),
);

export const ENEX_TEXT = `<?xml version="1.0" encoding="UTF-8"?><en-export><note><title>Soup</title>
<content><![CDATA[<en-note><div>Leeks</div></en-note>]]></content></note></en-export>`;

/** One small file of each format, with the preview's `format`, `counts` and one `sample`. */
export const FORMAT_CASES = [
  {
    file: createFile(
      'Garden.csv',
      'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,AUTHOR,RESPONSIBLE,DATE,DATE_LANG,TIMEZONE\ntask,Water ferns,,1,1,,,every Friday,en,America/New_York',
    ),
    format: /^Todoist/,
    counts: '1 task and 1 list',
    sample: 'Water ferns',
  },
  {
    file: createFile(
      'backup.csv',
      '"Date: 2026-10-01+0000"\n"Version: 7.1"\n"Status: \n0 Normal"\nFolder Name,List Name,Title,Kind,Tags,Content,Is Check list,Start Date,Due Date,Reminder,Repeat,Priority,Status,taskId,parentId\n,Work,Send invoice,TEXT,,,N,,,,,5,0,1,',
    ),
    format: /^TickTick/,
    counts: '1 task and 1 list',
    sample: 'Send invoice',
  },
  {
    file: createJsonFile('Tasks.json', {
      kind: 'tasks#taskLists',
      items: [
        { title: 'Errands', items: [{ id: 'a', title: 'Post parcel', status: 'needsAction' }] },
      ],
    }),
    format: /^Google Tasks/,
    counts: '1 task and 1 list',
    sample: 'Post parcel',
  },
  {
    file: createJsonFile('Gifts.json', {
      title: 'Gifts',
      textContent: 'A scarf',
      isTrashed: false,
      userEditedTimestampUsec: 1.7e15,
    }),
    format: /^Google Keep/,
    counts: '1 note',
    sample: 'Gifts',
  },
  {
    file: createFile('Recipes.enex', ENEX_TEXT),
    format: /^Evernote/,
    counts: '1 note and 1 folder',
    sample: 'Soup',
  },
  {
    file: createFile('ideas.md', '# Reading list\n\n- [ ] Middlemarch'),
    format: /^Markdown/,
    counts: '1 note',
    sample: 'Reading list',
  },
  {
    file: createFile(
      'Outlook.csv',
      'Subject,Start Date,Start Time,End Date,End Time,All day event\nDentist,10/27/2026,9:00:00 AM,10/27/2026,10:00:00 AM,False',
    ),
    format: /^Outlook/,
    counts: '1 event and 1 calendar',
    sample: 'Dentist',
  },
  {
    file: CALENDAR_FILE,
    format: /^iCalendar/,
    counts: '1 task, 1 event, 1 list and 1 calendar',
    sample: 'Regatta',
  },
  {
    file: createFile('chores.csv', 'Task;Due date\nClean gutters;2026-11-02'),
    format: /^Spreadsheet/i,
    counts: '1 task and 1 list',
    sample: 'Clean gutters',
  },
];

/** Notes in two directories, with an image, a damaged image and a PDF. */
export const VAULT_FILE = createFile(
  'vault.zip',
  zipSync({
    'Travel/Lisbon.md': strToU8('Trams\n\n![](photos/tram.png)\n\n![](photos/torn.png)'),
    'Travel/photos/tram.png': PNG_BYTES,
    'Travel/photos/torn.png': PNG_BYTES.subarray(0, 20),
    'Work/Agenda.md': strToU8('Budget'),
    'Work/contract.pdf': strToU8('%PDF-1.7'),
  }),
);

/** A spreadsheet of `count` tasks in the list Garden. */
export const createTaskFile = (count) =>
  createFile(
    'tasks.csv',
    ['Title,List', ...Array.from({ length: count }, (_, index) => `Task ${index},Garden`)].join(
      '\n',
    ),
  );
