import { spawnSync } from 'node:child_process';
import { inspectQuickAdd } from './inspectQuickAdd.js';

const CLOCK_ARGUMENTS = ['--now', '2027-03-10T10:00:00Z', '--zone', 'Europe/Berlin'];
const runCommand = (text) =>
  spawnSync(process.execPath, ['dev/inspect.js', 'quick-add', text, ...CLOCK_ARGUMENTS], {
    encoding: 'utf8',
  });

test('prints a task as JSON', () => {
  const { status, stdout } = runCommand('Call Sam Friday 3pm p2 #work');
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    title: 'Call Sam',
    dueAt: '2027-03-12T14:00:00Z',
    priority: 2,
    tags: ['work'],
    repeat: null,
  });
});

test('reports an empty title on standard error with status 1', () => {
  expect(runCommand('tomorrow p1')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'Enter a title.\n',
  });
});

test.each([
  ['a long title', ['x'.repeat(201), ...CLOCK_ARGUMENTS], /up to 200 characters/],
  ['a long tag', [`Call #${'x'.repeat(61)}`, ...CLOCK_ARGUMENTS], /up to 60 characters/],
  ['missing options', ['Call'], /^Usage/],
  ['unquoted text', ['Call', 'Sam', ...CLOCK_ARGUMENTS], /^Usage/],
  ['an unknown zone', ['Call', '--now', '2027-03-10', '--zone', 'Mars'], /--zone 'Mars'/],
  ['an invalid date', ['Call', '--now', '2027-02-30', '--zone', 'UTC'], /--now '2027-02-30'/],
  ['a time without a date', ['Call', '--now', '10:00', '--zone', 'UTC'], /--now '10:00'/],
])('refuses %s', (_, args, expectedMessage) => {
  expect(() => inspectQuickAdd(args)).toThrow(expectedMessage);
});
