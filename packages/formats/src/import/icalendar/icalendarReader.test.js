import fc from 'fast-check';
import {
  createAlarm,
  createComponent,
  createEasternZone,
  createEvent,
  createFile,
  importFile,
} from '../../icalendar/testSupport/calendarFiles.js';
import { getRefusal, runImport } from '../testSupport/runImport.js';

const UID = 'UID:0b7e6a52-53d1-4a0c-9d55-7f2c1e9a4b10';
const EVENT = createEvent('UID:fair', 'SUMMARY:Fair ☕', 'DTSTART:20270310');

const createTodo = (...lines) => createComponent('VTODO', ...lines);
const importItems = (...lines) => runImport({ 'Home.ics': createFile(...lines) });
const importTodo = (...lines) => importItems(createTodo(UID, 'SUMMARY:Pay rent', ...lines));

describe('a to-do', () => {
  test.each([
    [['DUE;VALUE=DATE:20270401'], '2027-04-01'],
    [['DUE:20270401T090001Z'], '2027-04-01T09:00:00Z'],
    [['DUE;TZID=America/Chicago:20270401T090000'], '2027-04-01T14:00:00Z'],
    [['DUE;TZID=Office:20270401T090000'], '2027-04-01T13:00:00Z'],
    [['DUE:20270401T090000'], '2027-04-01T07:00:00Z'],
    [['DTSTART;VALUE=DATE:20270401', 'DURATION:P2D'], '2027-04-03'],
    [['DTSTART;TZID=Europe/Berlin:20270327T120000', 'DURATION:PT24H'], '2027-03-28T11:00:00Z'],
    [['DTSTART;TZID=Europe/Berlin:20270327T120000', 'DURATION:P1D'], '2027-03-28T10:00:00Z'],
    [['DTSTART;VALUE=DATE:20270401'], null],
  ])('with %j is due at %s', async (lines, dueAt) => {
    const result = await importItems(
      createEasternZone('Office'),
      createTodo('SUMMARY:A', ...lines),
    );
    expect(result.tasks).toMatchObject([{ dueAt }]);
  });

  test.each([
    [['PRIORITY:4'], { priority: 3 }],
    [['PRIORITY:5'], { priority: 2 }],
    [['PRIORITY:9'], { priority: 1 }],
    [['STATUS:completed'], { done: true, doneAt: null }],
    [['COMPLETED:20270301T100000Z'], { done: true, doneAt: Date.parse('2027-03-01T10:00Z') }],
    [['STATUS:IN-PROCESS', 'PERCENT-COMPLETE:40'], { done: false, notes: 'Progress: 40%' }],
    [['ESTIMATED-DURATION:PT1H30M'], { durationMinutes: 90 }],
    [
      ['CATEGORIES:home,money', 'CATEGORIES:flat'],
      { tags: ['home', 'money', 'flat'].map((id) => ({ id })) },
    ],
    [
      ['DESCRIPTION:By transfer', 'URL:https://example.com', 'DTSTART:20270301', 'DUE:20270303'],
      { notes: 'By transfer\n\nLink: https://example.com\nStart: 1 March 2027' },
    ],
    [['DUE:20270230'], { dueAt: null, notes: 'Due: 20270230' }],
  ])('with %j becomes %j', async (lines, fields) => {
    expect((await importTodo(...lines)).tasks).toMatchObject([fields]);
  });

  test.each([
    [['DUE:20270401T090000Z'], { reminderMinutes: null }, 0],
    [['DUE:20270401T090000Z', createAlarm(':20270401T083000Z')], { reminderMinutes: 30 }, 0],
    [['DUE:20270401', createAlarm(';RELATED=END:PT9H')], { reminderTime: '09:00' }, 0],
    [
      ['DTSTART:20270401T080000Z', 'DUE:20270401T090000Z', createAlarm(':-PT5M')],
      { reminderMinutes: 65 },
      0,
    ],
    [
      ['DUE:20270401T090000Z', createAlarm(':PT0S'), createAlarm(':-PT1H')],
      { reminderMinutes: 60, notes: 'Reminder: 1 April 2027 at 11:00' },
      1,
    ],
    [['DUE:20270401T090000Z', createAlarm(':19760401T005545Z')], { reminderMinutes: null }, 1],
  ])('with %j has the reminder %j', async (lines, fields, omissionCount) => {
    const { tasks, omissions } = await importTodo(...lines);
    expect(tasks).toMatchObject([fields]);
    expect(omissions).toHaveLength(omissionCount);
  });

  test('is a subtask by either direction of RELATED-TO, in its calendar’s list', async () => {
    const { tasks, formatIds } = await importItems(
      'X-WR-CALNAME:Move',
      createTodo('UID:a', 'SUMMARY:Books', 'RELATED-TO:c'),
      createTodo('UID:b', 'SUMMARY:Plates', 'RELATED-TO;RELTYPE=SIBLING:a'),
      createTodo('UID:c', 'SUMMARY:Pack', 'RELATED-TO;RELTYPE=CHILD:b'),
    );
    expect(formatIds).toEqual(['vtodo']);
    expect(tasks.map(({ title, parentTitle, listName }) => [title, parentTitle, listName])).toEqual(
      [
        ['Pack', null, 'Move'],
        ['Books', 'Pack', 'Move'],
        ['Plates', 'Pack', 'Move'],
      ],
    );
  });

  test('that is cancelled or superseded is named as skipped', async () => {
    const { tasks, skipped } = await importItems(
      createTodo('UID:a', 'SUMMARY:New', 'SEQUENCE:2'),
      createTodo('UID:a', 'SUMMARY:Old', 'SEQUENCE:1'),
      createTodo('UID:b', 'SUMMARY:Dropped', 'STATUS:CANCELLED'),
    );
    expect(tasks).toMatchObject([{ title: 'New', listName: 'Home' }]);
    expect(skipped).toMatchObject([{ title: 'Old' }, { title: 'Dropped' }]);
  });
});

describe('a repeating to-do', () => {
  const SERIES = ['DTSTART:20270301T090000', 'DUE:20270301T170000', 'RRULE:FREQ=WEEKLY;COUNT=5'];

  test('continues after its completed and excluded occurrences', async () => {
    const { tasks, omissions } = await importItems(
      createTodo(UID, 'SUMMARY:Bins', ...SERIES, 'EXDATE:20270308T090000,20270322T090000'),
      createTodo(UID, 'RECURRENCE-ID:20270301T090000', 'DUE:20270301T170000', 'STATUS:COMPLETED'),
    );
    expect(tasks).toMatchObject([
      {
        dueAt: '2027-03-15T16:00:00Z',
        repeat: { rule: 'FREQ=WEEKLY;COUNT=3', startDate: '2027-03-15', time: '17:00' },
        notes: expect.stringContaining('Does not repeat on: 2027-03-22'),
      },
      { title: 'Bins', done: true, dueAt: '2027-03-01T16:00:00Z', repeat: null },
    ]);
    expect(omissions).toHaveLength(1);
  });

  test('whose occurrences are all done leaves only those', async () => {
    const { tasks } = await importItems(
      createTodo(UID, 'SUMMARY:Bins', 'DUE:20270301', 'RRULE:FREQ=DAILY;COUNT=1'),
      createTodo(UID, 'SUMMARY:Bins', 'RECURRENCE-ID:20270301', 'STATUS:COMPLETED'),
    );
    expect(tasks).toMatchObject([{ done: true, dueAt: '2027-03-01' }]);
  });

  test.each([
    [['DTSTART:20270315', 'RRULE:FREQ=DAILY'], '2027-03-15'],
    [['RRULE:FREQ=WEEKLY;BYDAY=FR'], '2027-03-12'],
  ])('with %j gets an inferred due date', async (lines, dueAt) => {
    const { tasks, inferences } = await importTodo(...lines);
    expect(tasks).toMatchObject([{ dueAt, repeat: { startDate: dueAt } }]);
    expect(inferences).toMatchObject([{ title: 'Pay rent' }]);
  });

  test('keeps its weekday where the user’s day differs', async () => {
    const due = 'DUE;TZID=America/Los_Angeles:20270315T200000';
    const { tasks } = await importTodo(due, 'RRULE:FREQ=WEEKLY;BYDAY=MO;FROM=COMPLETION');
    expect(tasks[0].repeat).toMatchObject({
      startDate: '2027-03-15',
      time: '20:00',
      isAfterCompletion: true,
    });
  });

  test('keeps a rule that a task cannot follow as text', async () => {
    const { tasks, omissions } = await importTodo('DUE:20270315T090000Z', 'RRULE:FREQ=HOURLY');
    expect(tasks).toMatchObject([{ repeat: null, notes: 'Repeat: FREQ=HOURLY' }]);
    expect(omissions).toHaveLength(1);
  });
});

test('a to-do with any mixture of odd values is imported or named as skipped', async () => {
  const times = ['20270301', '20270328T023000', '00000101T000000Z', '99991231T235959Z', 'soon'];
  const durations = ['PT1H', '-P1W', 'P99999999D', 'PT999999999999H', 'P'];
  const lines = Object.entries({
    'DTSTART;TZID=Pacific/Auckland': times,
    DUE: times,
    EXDATE: times,
    RDATE: times,
    COMPLETED: times,
    'RECURRENCE-ID': times,
    DURATION: durations,
    'ESTIMATED-DURATION': durations,
    PRIORITY: ['-1', '2.5', 'high'],
    RRULE: ['FREQ=DAILY;COUNT=1', 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', 'FREQ=HOURLY', 'often'],
  }).flatMap(([name, values]) => values.map((value) => `${name}:${value}`));
  const alarms = [...times, ...durations].map((trigger) => createAlarm(`:${trigger}`));
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray([...lines, ...alarms], { maxLength: 7 }), async (some) => {
      const { tasks, skipped } = await importTodo(...some);
      expect([...tasks, ...skipped]).toMatchObject([{ title: 'Pay rent' }]);
    }),
    { seed: 9, numRuns: 1_000 },
  );
}, 60_000);

test('a mixed file gives events, tasks and notes, and adds nothing the second time', async () => {
  const todo = createTodo(UID, 'SUMMARY:Pay rent');
  const journal = createComponent(
    'VJOURNAL',
    'SUMMARY:Monday',
    'DESCRIPTION:Rain',
    'DESCRIPTION:Sun',
  );
  const { account } = await importItems(todo);
  const files = { 'Home.ics': createFile(EVENT, todo, journal) };
  const result = await runImport(files, { account });
  expect(result).toMatchObject({
    formatIds: ['icalendar'],
    counts: { events: 1, calendars: 1, notes: 1, tasks: 0 },
    eventDates: { firstDate: '2027-03-10', lastDate: '2027-03-10' },
    notes: [{ title: 'Monday', folderName: 'Home', body: expect.stringMatching(/Rain.*Sun/) }],
  });
  expect(await runImport(files, { account })).toMatchObject({
    records: [],
    existingCounts: { events: 1, notes: 1, tasks: 1 },
  });
});

test('the parts that an own event cannot hold are named', async () => {
  const { omissions } = await importItems(
    createEvent('SUMMARY:Review', 'DTSTART:20270310', 'ATTENDEE:mailto:a@example.com', 'URL:'),
  );
  expect(omissions).toEqual([{ title: 'Review', explanation: expect.stringContaining('guests') }]);
});

test('files of one event each share the calendar of their directory, and the last version wins', async () => {
  const { calendars, events } = await runImport({
    'Sync/Club/1.ics': createFile(EVENT),
    'Sync/Club/2.ics': createFile(createEvent('UID:match', 'SUMMARY:Match', 'DTSTART:20270311')),
    'Sync/Club/3.ics': createFile(EVENT.replace('20270310', '20270312')),
  });
  expect(calendars).toMatchObject([{ name: 'Club' }]);
  expect(events).toMatchObject([{ start: '2027-03-12' }, { start: '2027-03-11' }]);
});

test('UTF-16 is read, and Windows-1252 and a truncated file are refused', async () => {
  const text = createFile(EVENT.replace('☕', 'é'));
  const { events } = await runImport({ 'a.ics': Buffer.from(`\uFEFF${text}`, 'utf16le') });
  expect(events).toMatchObject([{ title: 'Fair é' }]);
  expect(await getRefusal({ 'a.ics': Buffer.from(text, 'latin1') })).toMatch(/not UTF-8/);
  expect(await getRefusal({ 'a.ics': text.slice(0, -20) })).toMatch(/incomplete/);
});

test('an attachment of many megabytes leaves the lines around it intact', async () => {
  const attachment = `ATTACH;ENCODING=BASE64:${`${'QUJD'.repeat(18)}\r\n `.repeat(40_000)}`;
  const { tasks, omissions } = await importTodo(attachment, 'DUE:20270401');
  expect(tasks).toMatchObject([{ title: 'Pay rent', dueAt: '2027-04-01', notes: '' }]);
  expect(omissions).toMatchObject([{ explanation: 'Its attached files were left out.' }]);
});

test('a large file pauses throughout, can be cancelled, and gives the unpaused result', async () => {
  const titles = Array.from({ length: 1_500 }, (_, index) => `${'☕'.repeat(30)} ${index}`);
  const text = createFile(
    ...titles.map((title) => createEvent(`SUMMARY:${title}`, 'DTSTART:20270310T090000Z')),
  );
  let pauseCount = 0;
  const pause = () => void (pauseCount += 1);
  const { records, events } = await runImport({ 'Work.ics': text }, { pause });
  expect(events.map(({ title }) => title)).toEqual(titles);
  expect(records).toEqual(importFile(text).records);
  expect(pauseCount).toBeGreaterThan(2 * titles.length);

  function cancelPartWay() {
    pauseCount -= 1;
    if (pauseCount === titles.length) throw new Error('Cancelled');
  }
  await expect(runImport({ 'Work.ics': text }, { pause: cancelPartWay })).rejects.toThrow(
    'Cancelled',
  );
});
