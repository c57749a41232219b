import { listWords } from '@daysheaf/core';
import fc from 'fast-check';
import { createExcerpt, splitAtMatches } from './excerpts.js';

const formatSegments = (segments) =>
  segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
const formatExcerpt = (text, query) => formatSegments(createExcerpt(text, listWords(query)));

test.each([
  ['Café in Zürich', 'zurich CAFE', '[Café] in [Zürich]'],
  ['Cafe\u0301 in Zu\u0308rich', 'café', '[Cafe\u0301] in Zu\u0308rich'],
  ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
  ['Maß', 'mas', '[Maß]'],
  ['ﬁnal oﬃce plan', 'plan', 'ﬁnal oﬃce [plan]'],
  ['İSTANBUL ΟΔΟΣ', 'οδος istanbul', '[İSTANBUL] [ΟΔΟΣ]'],
  ['明天开会讨论', '开会', '明天[开会]讨论'],
  ['내일 회의', '회의', '내일 [회의]'],
  ['🎉🎉 party', 'party', '🎉🎉 [party]'],
  ['banana', 'ana', 'b[anana]'],
  ['a.c abc (x)', 'a.c (x', '[a.c] abc [(x])'],
])('splitAtMatches marks %j for %j', (text, query, expected) => {
  expect(formatSegments(splitAtMatches(text, listWords(query)))).toBe(expected);
});

describe('createExcerpt', () => {
  test('starts at a word before the match, and marks both cuts', () => {
    const excerpt = formatExcerpt(`${'Straße '.repeat(500)}Ziel${' weiter'.repeat(50)}`, 'ziel');
    expect(excerpt).toMatch(/^…Straße Straße Straße \[Ziel\]( weiter){17} …$/);
  });

  test('starts at the line of the match, and joins the next ones', () => {
    expect(formatExcerpt('Flour\nTwo eggs\nMilk', 'eggs')).toBe('Two [eggs] · Milk');
  });

  test('has a short lead in a script without spaces', () => {
    expect(formatExcerpt(`${'明天'.repeat(40)}开会`, '开会')).toBe('…明天明天明天明天[开会]');
  });

  test('is the start of a text without a match', () => {
    expect(formatExcerpt('Flour\nMilk', 'eggs')).toBe('Flour · Milk');
    expect(formatExcerpt('', 'eggs')).toBe('');
  });

  test('marks exactly the match, whatever folding does to the text around it', () => {
    const units = ['a', ' ', '\n', 'ß', 'é', 'e\u0301', 'ﬃ', '…', 'İ', 'Σ', '한', '🎉', '𝐀'];
    const texts = fc.string({ unit: fc.constantFrom(...units), maxLength: 1_500, size: 'max' });
    fc.assert(
      fc.property(texts, texts, (before, after) => {
        const excerpt = formatExcerpt(`${before}Zürich${after}`, 'zurich');
        expect(excerpt.match(/\[.*\]/g)).toEqual(['[Zürich]']);
        expect(excerpt.isWellFormed()).toBe(true);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
