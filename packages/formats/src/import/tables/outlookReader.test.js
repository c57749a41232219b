import { runImport } from '../testSupport/runImport.js';

const EVENT_HEADER =
  'Subject,Start Date,Start Time,End Date,End Time,All day event,Reminder on/off,Reminder Date,Reminder Time,Description,Location,Meeting Organizer,Priority,Private,Show time as';
const TASK_HEADER =
  'Subject,Start Date,Due Date,Reminder On/Off,Reminder Date,Reminder Time,Date Completed,% Complete,Total Work,Categories,Notes,Priority,Private,Sensitivity,Status';
const importLines = (lines, options) =>
  runImport({ 'Outlook.CSV': `${lines.join('\r\n')}\r\n` }, options);

describe('calendar', () => {
  test('reads times, all-day events, reminders and the columns that say something', async () => {
    const { events, formatIds } = await importLines([
      EVENT_HEADER,
      'Review,3/4/2027,1:30:00 PM,3/4/2027,2:00:00 PM,False,True,3/4/2027,1:15:00 PM,Agenda,Room 2,Ann,Normal,False,2',
      'Holiday,3/22/2027,12:00:00 AM,3/25/2027,12:00:00 AM,True,False,3/21/2027,11:45:00 PM,,,,Normal,False,3',
    ]);
    expect(formatIds).toEqual(['outlook-csv']);
    expect(events).toMatchObject([
      {
        start: '2027-03-04T13:30:00',
        end: '2027-03-04T14:00:00',
        alerts: [15],
        location: 'Room 2',
        notes: 'Agenda\n\nMeeting Organizer: Ann',
      },
      { start: '2027-03-22', end: '2027-03-25', allDay: true, alerts: [], notes: null },
    ]);
  });

  test.each([
    ['Betreff,Beginnt am,Beginnt um,Endet am,Endet um,Ganztägiges Ereignis,Ort', 'Aus'],
    ['Objet,Début,Début,Fin,Fin,Journée entière,Emplacement', 'Faux'],
    [
      'Objet,Date de début,Heure de début,Date de fin,Heure de fin,Journée entière,Emplacement',
      'Faux',
    ],
    [
      'Asunto,Fecha de comienzo,Comienzo,Fecha de finalización,Finalización,Todo el día,Location',
      'Falso',
    ],
  ])('reads the header %s', async (header, no) => {
    const { events } = await importLines([
      header,
      `Arzt,26.2.2027,08:00:00,26.2.2027,09:00:00,${no},Bern`,
    ]);
    expect(events).toMatchObject([
      { title: 'Arzt', start: '2027-02-26T08:00:00', end: '2027-02-26T09:00:00', location: 'Bern' },
    ]);
  });

  test('completes the ends that a file for Google Calendar leaves out', async () => {
    const { events, inferences } = await importLines([
      'Subject,Start Date,Start Time,End Date,End Time,All Day Event',
      'Birthday,2027-05-30,,,,TRUE',
      'Fair,2027-06-01,,2027-06-03,,TRUE',
      'Party,2027-06-05,10:00 PM,,1:00 AM,FALSE',
      'Midnights,2027-06-07,00:00,2027-06-08,00:00,',
    ]);
    expect(events.map(({ start, end }) => [start, end])).toEqual([
      ['2027-05-30', '2027-05-31'],
      ['2027-06-01', '2027-06-03'],
      ['2027-06-05T22:00:00', '2027-06-06T01:00:00'],
      ['2027-06-07', '2027-06-08'],
    ]);
    expect(inferences).toMatchObject([{ title: 'Fair' }]);
  });

  test('names the rows without a usable start and keeps the others', async () => {
    const { events, skipped } = await importLines([
      'Subject,Start Date,Start Time',
      'A,2027-02-30,09:00',
      'B,2027-03-01,late',
      'C,,',
      'D,2027-03-01,09:00',
    ]);
    expect(events).toMatchObject([{ title: 'D' }]);
    expect(skipped).toEqual([
      { title: 'A', explanation: '“2027-02-30” is not a date.' },
      { title: 'B', explanation: '“late” is not a time.' },
      { title: 'C', explanation: 'It has no start date.' },
    ]);
  });
});

test('reads tasks with their reminders, progress and categories', async () => {
  const { tasks, formatIds } = await importLines([
    TASK_HEADER,
    'Passport,3/1/2027,4/15/2027,True,4/15/2027,9:30:00 AM,,0.500,0,Admin;Travel,Photos,High,False,Normal,In Progress',
    'Paid,,1/2/2027,False,1/2/2027,8:00:00 AM,1/3/2027,1.000,0,,,Normal,False,Normal,Completed',
    'Ring,None,None,True,4/20/2027,6:00:00 PM,None,0.000,0,,,Low,False,Normal,Not Started',
    'Early,,4/22/2027,True,4/20/2027,6:00:00 PM,,0.000,0,,,Normal,False,Normal,Not Started',
  ]);
  expect(formatIds).toEqual(['outlook-csv']);
  expect(tasks).toMatchObject([
    {
      dueAt: '2027-04-15',
      reminderTime: '09:30',
      priority: 3,
      done: false,
      tags: [{ id: 'Admin' }, { id: 'Travel' }],
      notes: 'Photos\n\nStatus: In Progress\nProgress: 50%\nStart date: 1 March 2027',
    },
    { done: true, doneAt: Date.parse('2027-01-02T23:00:00Z'), reminderTime: null, notes: '' },
    { dueAt: '2027-04-20T16:00:00Z', reminderMinutes: 0, priority: 1, notes: '' },
    { dueAt: '2027-04-22', reminderTime: null, notes: 'Reminder: 20 April 2027 at 18:00' },
  ]);
});

test.each([
  'Oggetto,Data inizio,Ora inizio,Data fine,Ora fine,Luogo',
  'Onderwerp,Begindatum,Begintijd,Einddatum,Eindtijd,Locatie',
  'Assunto,Data de início,Hora de início,Data de término,Hora de término,Local',
])('reads a calendar with the header %s', async (header) => {
  const { events } = await runImport({
    'a.csv': `${header}\nDentist,21-4-2027,10:00:00,21-4-2027,11:00:00,Town\n`,
  });
  expect(events).toMatchObject([
    {
      title: 'Dentist',
      start: '2027-04-21T10:00:00',
      end: '2027-04-21T11:00:00',
      location: 'Town',
    },
  ]);
});
