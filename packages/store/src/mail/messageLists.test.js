import { foldText, listWords } from '@daysheaf/core';
import fc from 'fast-check';
import {
  compareMessages,
  hashMessageKey,
  mergeChangedRange,
  mergeMessages,
} from './messageLists.js';
import { searchMessages } from './selectors/searchMessages.js';

const OPTIONS = { seed: 1, numRuns: 300 };

test('merging only the changed range equals a whole merge', () => {
  const entryArbitrary = fc.record({
    key: fc.constantFrom('a', 'b'),
    receivedAt: fc.nat(12),
    presence: fc.constantFrom('both', 'both', 'both', 'both', 'before', 'after'),
  });
  const listsArbitrary = fc.array(fc.array(entryArbitrary), { maxLength: 4 });
  const property = fc.property(listsArbitrary, (entryLists) => {
    const [before, after] = ['after', 'before'].map((excluded) =>
      entryLists.map((list) =>
        list.filter(({ presence }) => presence !== excluded).sort(compareMessages),
      ),
    );
    const listIndexes = (messages) => messages.map((message) => entryLists.flat().indexOf(message));
    expect(listIndexes(mergeChangedRange(after, before, mergeMessages(before)))).toEqual(
      listIndexes(mergeMessages(after)),
    );
  });
  fc.assert(property, OPTIONS);
});

test('a search finds what a scan of every subject finds', () => {
  const unit = fc.constantFrom('a', 'B', 'é', 'ж', '束', '😀', ' ');
  const property = fc.property(
    fc.array(fc.string({ unit, minLength: 60, maxLength: 200 })),
    fc.string({ unit, maxLength: 5 }),
    (subjects, query) => {
      const from = { name: '', address: '' };
      const messages = subjects.map((subject) => ({ subject, from, to: [], snippet: '' }));
      const words = listWords(query);
      expect(searchMessages(messages, words)).toEqual(
        messages.filter(({ subject }) => words.every((word) => foldText(subject).includes(word))),
      );
    },
  );
  fc.assert(property, OPTIONS);
});

test('the id of a snooze is the same in every release', () => {
  expect(hashMessageKey({ accountId: 'account', reference: 'reference' })).toBe('346ex6xb65rhi');
});
