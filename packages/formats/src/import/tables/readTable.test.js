import Papa from 'papaparse';
import { getRefusal, runImport } from '../testSupport/runImport.js';

const TEXT = 'One, "two";\nthree | four';
const TABLES = {
  'todoist-csv': [
    ['TYPE', 'CONTENT', 'DESCRIPTION', 'PRIORITY', 'INDENT', 'DATE', 'DEADLINE'],
    ['task', 'Café', TEXT, '1', '1', '2027-04-21', ''],
    ['task', 'Second', '', '4', '2', '2027-05-06', ''],
  ],
  'ticktick-csv': [
    ['Folder Name', 'List Name', 'Title', 'Content', 'Due Date', 'Status', 'parentId'],
    ['', 'Home', 'Café', TEXT, '2027-04-21', '0', ''],
    ['', 'Home', 'Second', '', '2027-05-06', '2', ''],
  ],
  'outlook-csv': [
    ['Subject', 'Start Date', 'Start Time', 'Description', 'Location'],
    ['Café', '2027-04-21', '09:00', TEXT, ''],
    ['Second', '2027-05-06', '', '', ''],
  ],
  spreadsheet: [
    ['Task', 'Due date', 'Notes', 'Done', 'Tags'],
    ['Café', '2027-04-21', TEXT, 'Yes', ''],
    ['Second', '2027-05-06', '', '', ''],
  ],
};

const formatRows = (rows, options) => `${Papa.unparse(rows, { newline: '\n', ...options })}\n`;
const mapHeader = ([header, ...rows], convert) => formatRows([header.map(convert), ...rows]);
const spellDates = (rows, format) => formatRows(rows).replace(/2027-(\d\d)-(\d\d)/g, format);

const VARIANTS = {
  semicolons: (rows) => formatRows(rows, { delimiter: ';' }),
  tabs: (rows) => formatRows(rows, { delimiter: '\t' }),
  pipes: (rows) => formatRows(rows, { delimiter: '|' }),
  'a sep= line': (rows) => `sep=;\n${formatRows(rows, { delimiter: ';' })}`,
  'quotes around every cell': (rows) => formatRows(rows, { quotes: true }),
  CRLF: (rows) => formatRows(rows).replaceAll('\n', '\r\n'),
  CR: (rows) => formatRows(rows).replaceAll('\n', '\r'),
  'mixed line endings': (rows) => formatRows(rows).replace('\n', '\r\n'),
  'no final line break': (rows) => formatRows(rows).slice(0, -1),
  'a byte-order mark': (rows) => `\uFEFF${formatRows(rows, { quotes: true })}`,
  'title rows': (rows) =>
    `Tasks\nExported 3/4/2027, by Ann\n\n${formatRows(rows, { delimiter: ';' })}`,
  'empty rows': (rows) => formatRows(rows.flatMap((row) => [[''], row.map(() => ''), row])),
  'empty columns': (rows) =>
    formatRows(rows.map(([first, ...rest]) => ['', first, '', ...rest, ''])),
  'a lower-case header': (rows) => mapHeader(rows, (name) => name.toLowerCase().replace(' ', '_')),
  'an upper-case header': (rows) => mapHeader(rows, (name) => ` ${name.toUpperCase()} `),
  'reversed columns': (rows) => formatRows(rows.map((row) => [...row].reverse())),
  'padded cells': (rows) => formatRows(rows.map((row) => row.map((cell) => ` ${cell} `))),
  'spaces around quotes': (rows) => formatRows(rows, { delimiter: ' , ', quotes: true }),
  'short rows': (rows) =>
    formatRows(rows.map((row) => row.slice(0, row.findLastIndex(Boolean) + 1))),
  'a code fence': (rows) => ['```csv\n', formatRows(rows), '```\n'].join(''),
  'numbers with decimals': (rows) => formatRows(rows).replace(/,(\d),/g, ',$1.0E+00,'),
  'a repeated header': ([header, first, second]) => formatRows([header, first, header, second]),
  'day-first dates': (rows) => spellDates(rows, '$2.$1.27'),
  'month-first dates': (rows) => spellDates(rows, '$1/$2/2027'),
};

async function importRecords(text) {
  const { formatIds, records, skipped, dateQuestion } = await runImport({ 'Home.csv': text });
  return { formatIds, records, skipped, dateQuestion };
}

describe.each(Object.entries(TABLES))('%s', (formatId, rows) => {
  test('is read', async () => {
    const { formatIds, tasks, events } = await runImport({ 'Home.csv': formatRows(rows) });
    expect(formatIds).toEqual([formatId]);
    expect([...tasks, ...events]).toMatchObject([
      { title: 'Café', notes: TEXT },
      { title: 'Second' },
    ]);
  });

  test.each(Object.entries(VARIANTS))('gives the same records with %s', async (_, format) => {
    expect(await importRecords(format(rows))).toEqual(await importRecords(formatRows(rows)));
  });

  test('is refused when it ends with its header', async () => {
    expect(await getRefusal({ 'Home.csv': rows[0].join() })).toMatch(/no rows below its header/);
  });

  test('is refused when it ends inside a quoted cell', async () => {
    const text = formatRows(rows);
    const refusal = await getRefusal({ 'Home.csv': text.slice(0, text.indexOf('three')) });
    expect(refusal).toMatch(/cut off.*quoted cell of row 2/);
  });

  test('is refused when it ends in the middle of a row', async () => {
    const text = formatRows([...rows, rows[1], rows[2]]);
    const refusal = await getRefusal({ 'Home.csv': text.slice(0, text.lastIndexOf('Second') + 3) });
    expect(refusal).toMatch(/cut off.*middle of row 5/);
  });
});

test.each(['todoist-csv', 'ticktick-csv', 'outlook-csv'])(
  'refuses a %s file that ends in the middle of its first row',
  async (formatId) => {
    const text = formatRows(TABLES[formatId]);
    const refusal = await getRefusal({ 'Home.csv': text.slice(0, text.indexOf('fé')) });
    expect(refusal).toMatch(/cut off.*middle of row 2/);
  },
);

test('refuses a stray quote that would join rows, and accepts one that does not', async () => {
  const refusal = await getRefusal({ 'a.csv': 'Task,Notes\n"Dune" review,\nOther,"x"\n' });
  expect(refusal).toMatch(/Row 2 has a quotation mark/);
  const { tasks } = await runImport({ 'a.csv': 'Task,Notes\n"Read "Dune" now",\n12" pipe,\n' });
  expect(tasks).toMatchObject([{ title: 'Read "Dune" now' }, { title: '12" pipe' }]);
});

test('reads cells and CRLF line breaks that span slices', async () => {
  const rows = Array.from({ length: 60 }, (_, index) => [
    `T${index}`,
    `${'a "b",\n'.repeat(index * 40)}end`,
  ]);
  const text = formatRows([['Task', 'Notes'], ...rows]).replaceAll('\n', '\r\n');
  const { tasks } = await runImport({ 'a.csv': text });
  expect(tasks.map(({ title, notes }) => [title, notes])).toEqual(rows);
});

test('refuses too many rows and an endless row', async () => {
  expect(await getRefusal({ 'a.csv': `Task\n${'a\n'.repeat(100_001)}` })).toMatch(/100,000 rows/);
  expect(await getRefusal({ 'a.csv': `Task\n${'a'.repeat(9_000_000)}` })).toMatch(
    /Row 2 is over 1 MB/,
  );
});

test('ignores empty cells past a spreadsheet’s last column, and refuses a value there', async () => {
  const text = `Task,Notes\nFirst,a\nWide,b${','.repeat(20_000)}`;
  const { tasks } = await runImport({ 'a.csv': `${text}\n` });
  expect(tasks.map(({ title }) => title)).toEqual(['First', 'Wide']);
  expect(await getRefusal({ 'a.csv': `${text}c\n` })).toMatch(/Row 3 has more columns/);
});
