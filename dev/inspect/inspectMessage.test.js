import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inspectMessage } from './inspectMessage.js';

const { CORPUS_DIRECTORY } = process.env;
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'daysheaf-inspect-'));
const filePath = join(temporaryDirectory, 'input.eml');
const runCommand = (path) =>
  spawnSync(process.execPath, ['dev/inspect.js', 'message', path], { encoding: 'utf8' });

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test('prints a message as JSON', () => {
  writeFileSync(filePath, '\ufeffFrom: Ana <Ana@example.test>\rSubject: Lunch\r\rAt noon?');
  const { status, stdout } = runCommand(filePath);
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    subject: 'Lunch',
    fromAddress: 'Ana@example.test',
    text: 'At noon?',
    attachmentNames: [],
  });
});

test('reports a missing file on standard error with status 1', () => {
  expect(runCommand(join(temporaryDirectory, 'missing.eml'))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/no such file.*missing\.eml/),
  });
});

test.each([
  ['an empty file', '\n', /is empty/],
  ['other text', 'Shopping list\n\nTo: buy', /not a mail message/],
  ['a calendar', 'BEGIN:VCALENDAR\nEND:VCALENDAR', /not a mail message/],
  ['UTF-16', Buffer.from('Subject: Lunch\n\nAt noon?', 'utf16le'), /read as UTF-8/],
])('refuses %s', async (_, content, expectedMessage) => {
  writeFileSync(filePath, content);
  await expect(inspectMessage([filePath])).rejects.toThrow(expectedMessage);
});

describe('messages of real mail clients', () => {
  if (!CORPUS_DIRECTORY) {
    test.skip('need CORPUS_DIRECTORY', () => expect(CORPUS_DIRECTORY).toBeDefined());
    return;
  }
  const directory = join(CORPUS_DIRECTORY, 'mime');
  const cases = JSON.parse(readFileSync(join(directory, 'expected.json'), 'utf8'));
  test.each(cases)('$file gives its expected values', async (expected) => {
    const { file, subject, fromAddress, textIncludes, attachmentNames } = expected;
    expect(await inspectMessage([join(directory, file)])).toEqual({
      subject,
      fromAddress,
      text: expect.stringContaining(textIncludes),
      attachmentNames,
    });
  });
});
