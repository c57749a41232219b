import fc from 'fast-check';
import { getItemKey } from './getItemKey.js';
import { collapseSpaces, formatListText, parseListText } from './index.js';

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

test.each([
  ['Apple Notes', 'Groceries\n\t◦\tMilk\n\t✓\tEggs\n\t⁃\tTea\n\ufffc', 'Milk|Eggs|Tea'],
  ['Word', '\uf0b7\tMilk\n1.\tEggs\n● Tea\n○ Jam\n■ Oil', 'Milk|Eggs|Tea|Jam|Oil'],
  ['emoji', '✅ Milk\n⬜ Eggs\n☑\ufe0f Tea\n▪\ufe0f Jam\n✔\ufe0f Oil', 'Milk|Eggs|Tea|Jam|Oil'],
  ['markers without a space', '-milk\n*eggs\n3.Tea\n1.5 kg rice', 'milk|eggs|Tea|rice=1.5 kg'],
  ['Markdown', '**Dairy:**\n- [x] ~~Milk~~\n---\n* **2 kg** rice\n*Tea*', 'Milk|rice=2 kg|Tea'],
  ['direction marks', '\u200f2 kg תפוחים\n\u2060\n\u200e- Milk', 'תפוחים=2 kg|Milk'],
  ['a recipe', 'Ingredients\n▢2 tsp salt\n▢ 1 egg, cold, beaten', 'salt=2 tsp|egg, cold, beaten=1'],
  ['a series', '2 kg rice, 6 eggs, 1,5 l milk', 'rice=2 kg|eggs=6|milk=1,5 l'],
  [
    'a series with "and"',
    'milk,tea (green, loose); eggs, and jam,',
    'milk|tea (green, loose)|eggs|jam',
  ],
  ['a series with a measure', 'milk, eggs, rice, 2 kg', 'milk|eggs|rice=2 kg'],
  ['two items with quantities', '2 kg rice, 6 eggs', 'rice=2 kg|eggs=6'],
  ['one item with commas', 'Rice, brown, 2 kg', 'Rice, brown=2 kg'],
  ['cells', 'Rice\t2 kg\nOmega 3\t1\n3\t7up\nOil\t2\tl', 'Rice=2 kg|Omega 3=1|7up=3|Oil=2 l'],
  ['cells with checkboxes', 'FALSE\tMilk\t2\nTRUE\tEggs\t\nFALSE\t\t', 'Milk=2|Eggs'],
  ['a header row', 'Qty\tItem\na few\tFigs\n\t4 Roses\n\t', 'Figs=a few|4 Roses'],
  ['more columns', '\tItem\tQuantity\tUnit\tPrice\nA\tRice\t2\tkg\t$3\n\tTea', 'Rice=2 kg|Tea'],
  ['a header without a quantity', 'Item\tShop\n2 kg rice\tMarket', 'rice=2 kg'],
])('text with %s gives its items', (description, input, expectedText) => {
  const describeItem = ({ text, qty }) => (qty ? `${text}=${qty}` : text);
  expect(parseListText(input).items.map(describeItem).join('|')).toBe(expectedText);
});

test('a row of a table that has no name is refused', () => {
  expect(parseListText('Item\tQty\nRice\t1\n\t2').error).toMatch(/^Item 2: .*name/i);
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
  expect(parseListText('Salt, fat, acid', () => true).items).toHaveLength(1);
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
  expect(parseListText(`Milk\n${'1 '.repeat(5_000)}`).error).toBe(
    'Item 2: Name can have up to 200 characters.',
  );
  expect(parseListText('-\n'.repeat(500_000)).error).toBe(
    'This text is too long. Add up to 200 items at a time.',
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
