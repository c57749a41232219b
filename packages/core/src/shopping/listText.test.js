import fc from 'fast-check';
import { getItemKey } from './getItemKey.js';
import { collapseSpaces, formatListText, parseListText } from './listText.js';

const listTexts = (input) => parseListText(input).items.map(({ text }) => text);

test('pasted lines lose their markers, and empty rows and headings are skipped', () => {
  const input =
    '# Pancakes\r\n- 2 eggs\r\n\r\n• Milk\n  3. Flour \nTo serve:\n[x] Jam\n- [ ] Tea\n-\n* Note:';
  expect(listTexts(input)).toEqual(['eggs', 'Milk', 'Flour', 'Jam', 'Tea', 'Note:']);
});

test('a first line without a marker is an item, and so is a single line with a colon', () => {
  expect(listTexts('Milk\n- Eggs')).toEqual(['Milk', 'Eggs']);
  expect(listTexts('Milk:')).toEqual(['Milk:']);
});

test('cells of a spreadsheet row give a name and a quantity', () => {
  expect(parseListText('Rice\t2 kg').items).toEqual([{ text: 'Rice', qty: '2 kg' }]);
});

test('an item that is pasted twice keeps both quantities', () => {
  expect(parseListText('2 Eggs\nsalt\n3 eggs\nSalt').items).toEqual([
    { text: 'Eggs', qty: '2 + 3' },
    { text: 'salt', qty: null },
  ]);
});

test('a known name stays whole', () => {
  const { items } = parseListText('4 Roses\n4 limes', (line) => line === '4 Roses');
  expect(items.map(({ qty }) => qty)).toEqual([null, '4']);
});

test('the limits are stated', () => {
  const createLines = (length) => Array.from({ length }, (_, index) => `Item ${index}`).join('\n');
  expect(parseListText(createLines(200)).items).toHaveLength(200);
  expect(parseListText(createLines(201))).toEqual({
    items: [],
    error: 'Add up to 200 items at a time.',
  });
  expect(parseListText(`2 kg ${'🥔'.repeat(200)}`).error).toBeUndefined();
  expect(parseListText('a'.repeat(201)).error).toBe('Name can have up to 200 characters.');
  expect(parseListText(`Milk\n${'1 '.repeat(500_000)}`).error).toBe(
    'Item 2: Name can have up to 200 characters.',
  );
});

test('shared text has a title row and a line for each item', () => {
  const items = [
    { text: 'Basil', qty: 'a handful' },
    { text: 'Milk', qty: null },
  ];
  expect(formatListText('Groceries', items)).toBe('Groceries:\n☐ Basil — a handful\n☐ Milk');
});

test('shared text pastes back as the same items', () => {
  const textArbitrary = fc.string({ minLength: 1 }).map(collapseSpaces).filter(Boolean);
  const itemArbitrary = fc.oneof(
    fc.record({ text: textArbitrary, qty: textArbitrary }),
    fc.record({ text: textArbitrary.filter((text) => !/\d/.test(text)), qty: fc.constant(null) }),
  );
  const itemsArbitrary = fc.uniqueArray(itemArbitrary, { minLength: 1, selector: getItemKey });
  const property = fc.property(textArbitrary, itemsArbitrary, (name, items) => {
    expect(parseListText(formatListText(name, items))).toEqual({ items });
  });
  fc.assert(property, { seed: 8, numRuns: 500 });
});

test.each([
  ['Oat  milk', ' oat MILK', true],
  ['Crème', 'cre\u0300me', true],
  ['Baker’s yeast', "baker's yeast", true],
  ['pâte', 'pâté', false],
  ['dưa', 'dừa', false],
  ['Maße', 'Masse', false],
])('%j and %j are the same item: %j', (left, right, isSame) => {
  expect(getItemKey({ text: left }) === getItemKey({ text: right })).toBe(isSame);
});
