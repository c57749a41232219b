import fc from 'fast-check';
import { validateFields } from '../records/validateFields.js';
import { splitDueAt } from '../tasks/dueDates.js';
import { taskCollection } from '../tasks/taskCollections.js';
import { findRepeatDate } from '../time/findRepeatDate.js';
import { getLocalDate } from '../time/localDates.js';
import { parseQuickAdd } from './index.js';
import {
  AFTER_COMPLETION_PHRASES,
  DATE_PHRASES,
  LABEL_PHRASES,
  REPEAT_PHRASES,
} from './testSupport/phrases.js';
import { PLAIN_TITLES } from './testSupport/plainTitles.js';

const TEXTS = [...DATE_PHRASES, ...REPEAT_PHRASES, ...AFTER_COMPLETION_PHRASES, ...LABEL_PHRASES]
  .map(([text]) => text)
  .concat(PLAIN_TITLES);

const textArbitrary = fc
  .array(
    fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...TEXTS) },
      { weight: 6, arbitrary: fc.constantFrom(...TEXTS.flatMap((text) => text.split(' '))) },
      fc.nat(1_100).map(String),
      fc.string({ unit: 'binary', maxLength: 4 }),
    ),
    { maxLength: 8 },
  )
  .map((fragments) => fragments.join(' '));

const optionsArbitrary = fc.record({
  nowMs: fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2033, 0) }),
  timeZone: fc.constantFrom('UTC', 'America/New_York', 'Asia/Kathmandu', 'Australia/Lord_Howe'),
  languageTag: fc.constantFrom('en-US', 'en-GB', 'ja-JP'),
});

function assertProperty(checkResult, arbitrary = textArbitrary) {
  const property = fc.property(arbitrary, optionsArbitrary, (text, options) => {
    checkResult(parseQuickAdd(text, options), text, options);
  });
  fc.assert(property, { seed: 5, numRuns: 1_000 });
}

const listWords = (text) => (text.match(/[\p{L}\p{N}]+/gu) ?? []).sort();

test('never throws', () => {
  assertProperty(
    ({ title }) => expect(typeof title).toBe('string'),
    fc.oneof(textArbitrary, fc.string({ unit: 'binary' }), fc.string()),
  );
});

test('puts every typed word in the title or in one part', () => {
  assertProperty(({ title, parts }, text) => {
    expect(listWords([title, ...parts.map((part) => part.text)].join(' '))).toEqual(
      listWords(text),
    );
  });
});

test('gives the text back once every part is ignored', () => {
  assertProperty((firstResult, text, options) => {
    const ignoredTexts = [];
    let result = firstResult;
    // Ignoring the last of two dates makes the other one a part.
    while (result.parts.length > 0) {
      const partTexts = result.parts.map((part) => part.text);
      expect(partTexts.filter((partText) => ignoredTexts.includes(partText))).toEqual([]);
      ignoredTexts.push(...partTexts);
      result = parseQuickAdd(text, { ...options, ignoredTexts });
    }
    expect(result).toEqual({
      title: text.trim(),
      dueAt: null,
      priority: 0,
      tags: [],
      repeat: null,
      parts: [],
    });
  });
});

test('returns fields that pass the task schema', () => {
  assertProperty(({ dueAt, priority, repeat, tags }) => {
    const fields = { dueAt, priority, repeat, tags: tags.map((id) => ({ id })) };
    expect(validateFields(taskCollection, fields)).toEqual({});
  });
});

test('makes a repeat due on its first occurrence, never before today', () => {
  assertProperty(
    ({ dueAt, repeat }, _, { nowMs, timeZone }) => {
      expect(splitDueAt(dueAt, timeZone)).toEqual({
        date: findRepeatDate(repeat, getLocalDate(nowMs, timeZone)),
        time: repeat.time,
      });
    },
    fc.constantFrom(...REPEAT_PHRASES.map(([phrase]) => `Pay ${phrase}`)),
  );
});
