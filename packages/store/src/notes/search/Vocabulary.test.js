import { listWords } from '@daysheaf/core';
import fc from 'fast-check';
import { Vocabulary } from './Vocabulary.js';

test('matches as a substring scan does, after any additions, removals and searches', () => {
  const createText = (units, limits) => fc.string({ unit: fc.constantFrom(...units), ...limits });
  const texts = createText('ab \n', { maxLength: 12 });
  const words = fc.array(createText('ab', { minLength: 1, maxLength: 3 }), { maxLength: 3 });
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(3), texts, words)), (steps) => {
      const vocabulary = new Vocabulary();
      const entries = new Map();
      for (const [key, newText, queryWords] of steps) {
        if (entries.has(key)) vocabulary.removeText(entries.get(key).ids);
        entries.set(key, { text: newText, ids: vocabulary.addText(listWords(newText)) });
        for (const word of queryWords) {
          const hasWord = vocabulary.createMatcher(word);
          for (const { text, ids } of entries.values())
            expect(hasWord(ids)).toBe(text.includes(word));
        }
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('forgets a token with the last text that has it', () => {
  const vocabulary = new Vocabulary();
  const ids = vocabulary.addText(['code', '4711', '4711']);
  vocabulary.addText(['code']);
  vocabulary.removeText(ids);
  expect(['code', '4711'].map((word) => vocabulary.createMatcher(word)(ids))).toEqual([
    true,
    false,
  ]);
});
