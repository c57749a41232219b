const listTakeoutSteps = (product) => [
  'Go to takeout.google.com and choose “Deselect all”.',
  `Tick ${product}, then choose “Next step”.`,
  'Keep the .zip file type and choose “Create export”.',
  'Download the zip when Google emails you, and choose it here as it is.',
];

/** The apps and files that can be imported, with the steps that export from each. */
export const IMPORT_SOURCES = [
  {
    name: 'Todoist',
    icon: 'checkmark-circle-outline',
    contents: 'Tasks',
    steps: [
      'In Todoist on a computer, open a project and its ⋯ menu.',
      'Choose “Export as CSV” (under “Manage data” in some versions), for each project.',
      'Choose the files here. Each becomes a list with the file’s name.',
    ],
    remark:
      'On a paid plan, Settings › Backups has every project in one zip. Todoist exports no completed tasks.',
  },
  {
    name: 'TickTick',
    icon: 'checkmark-circle-outline',
    contents: 'Tasks and notes',
    steps: [
      'Open TickTick in a web browser, then your avatar › Settings.',
      'In the Backup section, generate a backup.',
      'Choose the CSV file here. It has all your lists.',
    ],
  },
  {
    name: 'Google Tasks',
    icon: 'checkmark-circle-outline',
    contents: 'Tasks',
    steps: listTakeoutSteps('Tasks'),
  },
  {
    name: 'Google Keep',
    icon: 'document-text-outline',
    contents: 'Notes and images',
    steps: listTakeoutSteps('Keep'),
  },
  {
    name: 'Evernote',
    icon: 'document-text-outline',
    contents: 'Notes, images and tasks',
    steps: [
      'In Evernote for Mac or Windows, open Notebooks.',
      'Right-click a notebook, choose “Export notebook…” and the ENEX format.',
      'Choose the files here. Each becomes a folder with the file’s name.',
    ],
  },
  {
    name: 'Apple Notes',
    icon: 'document-text-outline',
    contents: 'Notes, as Markdown',
    steps: [
      'On iOS or iPadOS 26 or later, open a note, tap Share and then “Export as Markdown”.',
      'On macOS 26 or later, select a note and choose File › Export To › Markdown.',
      'Save your notes in one folder, and choose that folder here.',
    ],
    remark:
      'Notes may export only one note at a time. For many notes or an older system, use a Mac app that exports them all as Markdown.',
  },
  {
    name: 'Obsidian and other Markdown',
    icon: 'document-text-outline',
    contents: 'Notes and images',
    steps: [
      'Obsidian needs no export: a vault is a folder of Markdown files. In Bear, Joplin or Notion, export as Markdown.',
      'Choose the folder here, or a zip of it, so that the images come too.',
    ],
  },
  {
    name: 'Outlook',
    icon: 'calendar-outline',
    contents: 'Events and tasks',
    steps: [
      'In classic Outlook for Windows, choose File › Open & Export › Import/Export.',
      'Choose “Export to a file”, then “Comma Separated Values”.',
      'Pick Calendar or Tasks, save the file and choose it here.',
    ],
    remark:
      'A CSV file has no repeat rules. To keep them, use File › Save Calendar instead, or connect Outlook under Accounts.',
  },
  {
    name: 'Calendar apps',
    icon: 'calendar-outline',
    contents: 'Events and to-dos, as iCalendar (.ics)',
    steps: [
      'In Google Calendar on a computer, choose Settings › Import & export › Export.',
      'In Calendar on a Mac, select a calendar and choose File › Export › Export.',
      'Choose the .ics file or the zip here.',
    ],
    remark: 'An import is a copy. To keep a calendar in sync, connect it under Accounts.',
  },
  {
    name: 'A spreadsheet',
    icon: 'grid-outline',
    contents: 'Tasks, as CSV',
    steps: [
      'Put one task in each row, under the heading Title.',
      'If you like, add the columns Due date, Priority, List, Tags, Notes and Done.',
      'Save or download it as CSV (in Excel, “CSV UTF-8”), and choose it here.',
    ],
  },
  {
    name: 'A Daysheaf backup',
    icon: 'archive-outline',
    contents: 'Everything',
    steps: [
      'In the account that you are moving from, open Settings › Export.',
      'Choose the zip here as it is. A restore deletes nothing.',
    ],
  },
];
