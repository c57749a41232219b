import { LIMITS } from '@daysheaf/config';
import fc from 'fast-check';
import { assertImportSize } from './index.js';
import {
  createComponent,
  createEasternZone,
  createEvent,
  createFile,
  importFile,
  listYear,
} from './testSupport/calendarFiles.js';

const FILE = createFile(
  createEasternZone('Office'),
  createEvent(
    'UID:a',
    'SUMMARY:Café ☕\\, upstairs',
    createComponent('VALARM', 'DESCRIPTION:Alarm'),
    'DESCRIPTION;ALTREP="data:text/html;a":One\\nTwo',
    'DTSTART;TZID=Office:20270202T100000',
    'DURATION:PT1H',
    'RRULE:FREQ=WEEKLY;COUNT=2',
    'EXDATE:20270209T150000Z',
  ),
);

function getRefusal(action) {
  try {
    action();
    return null;
  } catch (error) {
    if (error.reason !== 'invalidFile') throw error;
    return error.details.explanation;
  }
}

test('reads escaped text and ignores the properties of an alarm', () => {
  expect(listYear(importFile(FILE))).toMatchObject([
    { title: 'Café ☕, upstairs', notes: 'One\nTwo', start: '2027-02-02T15:00:00Z' },
  ]);
});

test.each([
  ['a byte-order mark', `\uFEFF${FILE}`],
  ['LF line endings', FILE.replaceAll('\r', '')],
  ['CR line endings', FILE.replaceAll('\n', '')],
  ['blank lines', `\n\n${FILE.replaceAll('\n', '\r\n\n')}`],
  ['trailing spaces', FILE.replaceAll('\r', ' \r')],
  ['no final line break', FILE.trim()],
  [
    'lower-case keywords',
    FILE.replace(/^(BEGIN|END|RRULE|DURATION|EXDATE).*|^[A-Z]+|TZID/gm, (text) =>
      text.toLowerCase(),
    ),
  ],
  ['text around the calendar', `Exported calendar\n${FILE}\x1a\0\0`],
  [
    'folds inside characters',
    Buffer.from(
      Buffer.from(FILE)
        .toString('latin1')
        .replace(/[^\r\n]{2}/g, '$&\r\n\t'),
      'latin1',
    ),
  ],
  ['a second copy appended', `${FILE}\uFEFF${FILE}`],
])('a file with %s gives the clean file’s result', (_, content) => {
  expect(importFile(content)).toEqual(importFile(FILE));
});

test.each([
  ['an empty file', '', /is empty/],
  ['a web page', '<html>Sign in</html>', /not a calendar file/],
  ['a contact', createComponent('VCARD', 'FN:Reception'), /not a calendar file/],
  ['Windows-1252 text', Buffer.from(FILE, 'latin1'), /not UTF-8/],
  ['UTF-16 text', Buffer.from(`\uFEFF${FILE}`, 'utf16le'), /not UTF-8/],
  ['an indented file', FILE.replaceAll('\n', '\n  '), /indented/],
  ['a missing END line', FILE.replace('END:VEVENT', ''), /where “END:VEVENT” belongs/],
  [
    'too many events',
    createFile('BEGIN:VEVENT\n'.repeat(LIMITS.importRecordCount + 1)),
    /100,000 events/,
  ],
])('%s is refused with its cause', (_, content, explanation) => {
  expect(getRefusal(() => importFile(content))).toMatch(explanation);
});

test('an archive is refused with the advice to unpack it', () => {
  expect(getRefusal(() => importFile('PK', {}, 'export.ical.zip'))).toMatch(/Unpack it/);
});

test('a file is refused from one byte over the size limit', () => {
  expect(getRefusal(() => assertImportSize(LIMITS.importFileBytes))).toBeNull();
  expect(getRefusal(() => assertImportSize(LIMITS.importFileBytes + 1))).toMatch(/100 MB/);
});

test('a download that stops at any byte is reported as incomplete', () => {
  const bytes = Buffer.from(FILE.trim());
  for (let length = 'BEGIN:VCALENDAR'.length; length < bytes.length; length += 1) {
    expect(getRefusal(() => importFile(bytes.subarray(0, length)))).toMatch(/incomplete/);
  }
});

test('a randomly damaged file is refused or gives valid records', () => {
  const edits = fc.record({
    index: fc.nat(FILE.length),
    removedCount: fc.nat(4),
    text: fc.constantFrom('', ...'\n:;,"=/-09Z '),
  });
  const applyEdit = (file, { index, removedCount, text }) =>
    file.slice(0, index) + text + file.slice(index + removedCount);
  fc.assert(
    fc.property(fc.array(edits, { minLength: 1, maxLength: 3 }), (editList) => {
      const explanation = getRefusal(() => listYear(importFile(editList.reduce(applyEdit, FILE))));
      return explanation === null || explanation.includes('calendar file');
    }),
    { seed: 1, numRuns: 500, unbiased: true },
  );
});
