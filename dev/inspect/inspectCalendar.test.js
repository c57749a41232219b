import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inspectCalendar } from './inspectCalendar.js';

const { CORPUS_DIRECTORY } = process.env;
const RANGE = ['--from', '2027-03-01', '--to', '2027-04-01', '--zone', 'Europe/Berlin'];

function runCommand(content, options = RANGE) {
  const directory = mkdtempSync(join(tmpdir(), 'daysheaf-inspect-'));
  const filePath = join(directory, 'input.ics');
  writeFileSync(filePath, content);
  const args = ['dev/inspect.js', 'calendar', filePath, ...options];
  const result = spawnSync(process.execPath, args, { encoding: 'utf8' });
  rmSync(directory, { recursive: true });
  return result;
}

test('prints the occurrences in the range as JSON', () => {
  const { status, stdout } = runCommand(
    'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Lunch\nDTSTART:20270110T120000\nRRULE:FREQ=MONTHLY\nEND:VEVENT\nEND:VCALENDAR',
  );
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual([
    { title: 'Lunch', start: '2027-03-10T11:00:00Z', end: '2027-03-10T11:00:00Z', allDay: false },
  ]);
});

test.each([
  ['a file that is no calendar', RANGE, /not a calendar file/],
  ['an unknown zone', [...RANGE, '--zone', 'Berlin'], /--zone 'Berlin'/],
  ['missing options', [], /^Usage/],
])('reports %s on standard error with status 1', (_, options, expectedMessage) => {
  expect(runCommand('Shopping list', options)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(expectedMessage),
  });
});

describe('exports of real calendar apps', () => {
  if (!CORPUS_DIRECTORY) {
    test.skip('need CORPUS_DIRECTORY', () => expect(CORPUS_DIRECTORY).toBeDefined());
    return;
  }
  const directory = join(CORPUS_DIRECTORY, 'ical');
  const cases = JSON.parse(readFileSync(join(directory, 'expected.json'), 'utf8'));
  test.each(cases)('$file gives its expected occurrences', async (expected) => {
    const { file, rangeStart, rangeEnd, timeZone } = expected;
    const options = ['--from', rangeStart, '--to', rangeEnd, '--zone', timeZone];
    expect(await inspectCalendar([join(directory, file), ...options])).toEqual(
      expected.occurrences,
    );
  });
});
