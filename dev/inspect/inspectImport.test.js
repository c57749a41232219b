import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { runImport } from '../../packages/formats/src/import/testSupport/runImport.js';
import { inspectImport } from './inspectImport.js';

const { CORPUS_DIRECTORY } = process.env;
const AMBIGUOUS_FILES = { 'Home.csv': 'Title,Due date\nPaint,03/04/2027\n' };

function runCommand(contentsByPath, options = []) {
  const directory = mkdtempSync(join(tmpdir(), 'daysheaf-inspect-'));
  for (const [path, content] of Object.entries(contentsByPath)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), content);
  }
  const paths = Object.keys(contentsByPath).map((path) => join(directory, path.split('/')[0]));
  const args = ['dev/inspect.js', 'import', ...paths, ...options];
  const result = spawnSync(process.execPath, args, { encoding: 'utf8' });
  rmSync(directory, { recursive: true });
  return result;
}

test('prints the records of files and directories without ids or the current time', () => {
  const files = { ...AMBIGUOUS_FILES, 'Ideas/Plan.md': 'Text', 'Scan.pdf': '%PDF-' };
  const { status, stdout } = runCommand(files, [
    '--date-order',
    'monthFirst',
    '--now',
    '2031-01-01',
  ]);
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    format: 'spreadsheet,markdown',
    tasks: [expect.objectContaining({ title: 'Paint', dueAt: '2027-03-04' })],
    notes: [expect.objectContaining({ title: 'Plan', text: 'Text', folder: 'Ideas' })],
    events: [],
    skippedRecords: [{ title: 'Scan.pdf', explanation: expect.stringMatching(/PDF/) }],
  });
  expect(stdout).not.toMatch(/[0-9a-f]{12}|2031/);
});

test.each([
  ['an empty file', { 'Notes.md': '' }, [], /is empty/],
  ['ambiguous dates', AMBIGUOUS_FILES, [], /2027-04-03 with --date-order dayFirst/],
  ['an unknown zone', AMBIGUOUS_FILES, ['--zone', 'Berlin'], /--zone 'Berlin'/],
  ['a missing argument', {}, [], /^Usage/],
])('reports %s on standard error with status 1', (_, files, options, expectedMessage) => {
  expect(runCommand(files, options)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(expectedMessage),
  });
});

describe('exports of other apps', () => {
  if (!CORPUS_DIRECTORY) {
    test.skip('need CORPUS_DIRECTORY', () => expect(CORPUS_DIRECTORY).toBeDefined());
    return;
  }
  const directory = join(CORPUS_DIRECTORY, 'imports');
  const cases = JSON.parse(readFileSync(join(directory, 'expected.json'), 'utf8'));
  beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterAll(() => jest.restoreAllMocks());

  test.each(cases)('$file gives its expected values', async ({ file, titles, ...expected }) => {
    const { format, tasks, notes, events } = await inspectImport([join(directory, file)]);
    expect({
      format,
      taskCount: tasks.length,
      noteCount: notes.length,
      eventCount: events.length,
    }).toEqual(expected);
    expect([...tasks, ...notes, ...events].map(({ title }) => title)).toEqual(
      expect.arrayContaining(titles),
    );
  });

  test.each(cases)(
    '$file adds nothing when it is re-saved under another name',
    async ({ file }) => {
      const text = readFileSync(join(directory, file), 'utf8');
      const { account } = await runImport({ [file.split('/')[1]]: text });
      const copy = `\uFEFF${text.replace(/^\uFEFF/, '').replace(/\r?\n/g, '\r\n')}`;
      const { records } = await runImport(
        { [`Copy.${file.split('.').at(-1)}`]: copy },
        { account },
      );
      expect(records).toEqual([]);
    },
  );
});
