import fc from 'fast-check';
import { parseItem } from './parseItem.js';

test.each([
  ['2 kg potatoes', 'potatoes', '2 kg'],
  ['potatoes 2kg', 'potatoes', '2kg'],
  ['3x eggs', 'eggs', '3'],
  ['3 x eggs', 'eggs', '3'],
  ['3×eggs', 'eggs', '3'],
  ['eggs x12', 'eggs', '12'],
  ['eggs 12x', 'eggs', '12'],
  ['eggs (12)', 'eggs', '12'],
  ['1,5 l milk', 'milk', '1,5 l'],
  ['0.5L cream', 'cream', '0.5L'],
  ['½ lb butter', 'butter', '½ lb'],
  ['1 1/2 cups flour', 'flour', '1 1/2 cups'],
  ['flour 1 ½ kg', 'flour', '1 ½ kg'],
  ['1½ tsp. salt', 'salt', '1½ tsp.'],
  ['6 eggs', 'eggs', '6'],
  ['2 lemons', 'lemons', '2'],
  ['2 large onions', 'large onions', '2'],
  ['2-3 bananas', 'bananas', '2-3'],
  ['2 cans of tomatoes', 'tomatoes', '2 cans'],
  ['2 x 500 g mince', 'mince', '2 x 500 g'],
  ['mince 2x500g', 'mince', '2x500g'],
  ['Rice, 1000 g', 'Rice', '1000 g'],
  ['Rice - 1 kg', 'Rice', '1 kg'],
  ['Rice (1 kg)', 'Rice', '1 kg'],
  ['1 kg 00 flour', '00 flour', '1 kg'],
  ['00 flour 1 kg', '00 flour', '1 kg'],
  ['2% milk 1 gal', '2% milk', '1 gal'],
  ['2x 7up', '7up', '2'],
  ['5 spice 50 g', '5 spice', '50 g'],
  ['Vitamin B12 x2', 'Vitamin B12', '2'],
  ['Omega 3 x2', 'Omega 3', '2'],
  ['3 xylitol gums', 'xylitol gums', '3'],
  ['2 to 3 limes', 'limes', '2 to 3'],
  ['2 - 3 tbsp oil', 'oil', '2 - 3 tbsp'],
  ['1 and 1/2 cups sugar', 'sugar', '1 and 1/2 cups'],
  ['1 lb 2 oz beef', 'beef', '1 lb 2 oz'],
  ['200g/7oz butter', 'butter', '200g/7oz'],
  ['2 cups (250 g) flour', 'flour', '2 cups (250 g)'],
  ['1 (14 oz) can tomatoes', 'tomatoes', '1 (14 oz) can'],
  ['Eggs: 12', 'Eggs', '12'],
  ['Milk - 2', 'Milk', '2'],
  ['Omega 3 - 50 g', 'Omega 3', '50 g'],
  ['4 Äpfel', 'Äpfel', '4'],
  ['2 kg תפוחים', 'תפוחים', '2 kg'],
])('%j has a quantity', (line, text, qty) => {
  expect(parseItem(line)).toEqual({ text, qty });
});

test.each([
  '7up',
  '7 Up',
  '2% milk',
  '2 % milk',
  'Vitamin B12',
  '00 flour',
  '5 spice',
  '5-spice powder',
  '7 grain bread',
  '3 in 1 oil',
  '9 volt battery',
  '9V battery',
  '3M tape',
  '1000 island dressing',
  '2027 diary',
  'Omega 3',
  'WD-40',
  'A4 paper',
  '2x4 timber',
  '2 x 4 timber',
  'Timber 2 x 4',
  'Weetabix 24',
  '2 kg',
  '1 1/2 kg',
  '3 x',
  '12',
  '0 eggs',
])('%j stays whole', (line) => {
  expect(parseItem(line)).toEqual({ text: line, qty: null });
});

test('no word is lost, apart from those that only join the quantity to the name', () => {
  const word = fc.constantFrom(
    ...'2 1,5 ½ 00 kg l cans milk B12 7up 2% 3x x2 (4) of x -'.split(' '),
  );
  const normalise = (text) => [...text.replace(/of|[x()\s-]/g, '')].sort();
  const property = fc.property(fc.array(word, { minLength: 1, maxLength: 6 }), (words) => {
    const { text, qty } = parseItem(words.join(' '));
    expect(text).toMatch(/^\S(.*\S)?$/);
    expect(normalise(text + (qty ?? ''))).toEqual(normalise(words.join(' ')));
  });
  fc.assert(property, { seed: 8, numRuns: 2_000 });
});
