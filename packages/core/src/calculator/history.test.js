import * as v from 'valibot';
import {
  addEntry,
  CALCULATION_SCHEMA,
  HISTORY_SCHEMA,
  isNewResult,
  restoreEntries,
} from './index.js';
import { pressKeys } from './testSupport/pressKeys.js';

const createEntry = (id) => ({ id, at: 0, expression: ['1.5', '/', '7'], result: ['3/14'] });
const createEntries = (ids) => Array.from(ids, createEntry);

test.each([
  ['2+3', true],
  ['5%', true],
  ['2+3=', false],
  ['-5+', false],
  ['5/0', false],
  ['', false],
])('Equals after "%s" makes an entry: %s', (keys, isExpected) => {
  expect(isNewResult(pressKeys(keys), pressKeys(`${keys}=`))).toBe(isExpected);
});

test('the history keeps the newest 50 entries', () => {
  const entries = Array.from({ length: 52 }, (_, index) => createEntry(String(index)));
  expect(entries.reduce(addEntry, [])).toEqual(entries.slice(2).reverse());
});

test('Undo restores positions, and keeps later additions and deletions', () => {
  expect(restoreEntries(createEntries('xad'), createEntries('abcd'), ['b'])).toEqual(
    createEntries('xabd'),
  );
});

test.each([
  null,
  'text',
  { ...createEntry('b'), at: 1e20 },
  { ...createEntry('b'), result: ['1/0'] },
  { ...createEntry('b'), result: [] },
  { ...createEntry('b'), expression: [')', '1'] },
  { ...createEntry('b'), expression: ['1,5'] },
  { ...createEntry('b'), expression: Array(5_000).fill('(') },
])('an invalid stored entry is left out and the others open (%#)', (invalidEntry) => {
  const storedValue = [createEntry('a'), invalidEntry, createEntry('c')];
  expect(v.parse(HISTORY_SCHEMA, storedValue)).toEqual(createEntries('ac'));
});

test('a stored calculation must follow the grammar', () => {
  expect(v.is(CALCULATION_SCHEMA, { tokens: ['-', '(', '1.', '+'], source: null })).toBe(true);
  expect(v.is(CALCULATION_SCHEMA, { tokens: ['1', '2'], source: null })).toBe(false);
  expect(v.is(CALCULATION_SCHEMA, { tokens: [7], source: null })).toBe(false);
  expect(v.is(CALCULATION_SCHEMA, { tokens: ['1', '+'], source: ['1'] })).toBe(false);
});
