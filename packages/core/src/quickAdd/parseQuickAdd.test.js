import { LIMITS } from '@daysheaf/config';
import { createAllDayTimes } from '../calendar/eventFields.js';
import { formatRepeatRule, parseRepeatOptions } from '../calendar/repeatOptions.js';
import { createRepeat, findNextOccurrence } from '../tasks/taskRepeats.js';
import { parseQuickAdd, splitTaskLines } from './index.js';
import {
  AFTER_COMPLETION_PHRASES,
  DATE_PHRASES,
  LABEL_PHRASES,
  OPTIONS,
  REPEAT_PHRASES,
} from './testSupport/phrases.js';
import { PLAIN_TITLES } from './testSupport/plainTitles.js';

const DEFAULTS = { dueAt: null, priority: 0, tags: [], repeat: null, parts: expect.any(Array) };
const parseText = (text, options) => parseQuickAdd(text, { ...OPTIONS, ...options });

test.each(DATE_PHRASES)('reads the due date of %j', (text, title, dueAt) => {
  expect(parseText(text)).toEqual({ ...DEFAULTS, title, dueAt });
});

test.each([
  ...REPEAT_PHRASES.map((row) => [...row, false]),
  ...AFTER_COMPLETION_PHRASES.map((row) => [...row, true]),
])('reads the repeat %j', (phrase, rule, dueAt, isAfterCompletion) => {
  const repeat = createRepeat({
    rule,
    startDate: dueAt.slice(0, 10),
    time: dueAt.slice(11, 16) || null,
    timeZone: OPTIONS.timeZone,
    isAfterCompletion,
  });
  expect(parseText(`Water plants ${phrase}`)).toEqual({
    ...DEFAULTS,
    title: 'Water plants',
    dueAt,
    repeat,
  });
});

test.each(LABEL_PHRASES)('reads the priority and tags of %j', (text, title, priority, tags) => {
  expect(parseText(text)).toEqual({ ...DEFAULTS, title, priority, tags });
});

test.each(PLAIN_TITLES)('leaves %j unchanged', (title) => {
  expect(parseText(` ${title} `)).toEqual({ ...DEFAULTS, title, parts: [] });
});

test('does not take an ordinal or the start of a word for a due date', () => {
  for (const title of ['Check 3rd floor printer', 'Marketing review']) {
    expect(parseText(title, { languageTag: 'en-US' })).toMatchObject({ title, dueAt: null });
  }
});

test.each([
  ['tomorrow 9am', '2027-03-27T12:00Z', 'Europe/Berlin', '2027-03-28T07:00:00Z'],
  ['tomorrow 2:30am', '2027-03-27T12:00Z', 'Europe/Berlin', '2027-03-28T01:30:00Z'],
  ['tomorrow 2:30am', '2027-10-30T12:00Z', 'Europe/Berlin', '2027-10-31T00:30:00Z'],
  ['in 2 hours', '2027-03-28T00:30:45Z', 'Europe/Berlin', '2027-03-28T02:30:00Z'],
  ['in 1 hour', '2027-10-31T00:30Z', 'Europe/Berlin', '2027-10-31T01:30:00Z'],
  ['in 1 day', '2027-03-27T22:30Z', 'Europe/Berlin', '2027-03-28'],
  // Los Angeles and Auckland, two host zones of `npm run test:zones`, skip these times.
  ['tomorrow 2:30am', '2027-03-13T12:00Z', 'UTC', '2027-03-14T02:30:00Z'],
  ['in 2 hours', '2027-09-26T00:30Z', 'UTC', '2027-09-26T02:30:00Z'],
  ['today', '2027-03-10T11:00Z', 'Pacific/Kiritimati', '2027-03-11'],
  ['today', '2027-03-10T10:00Z', 'Pacific/Pago_Pago', '2027-03-09'],
  ['next month', '2027-01-31T10:00Z', 'UTC', '2027-02-28'],
  ['29 February', '2027-01-31T10:00Z', 'UTC', '2028-02-29'],
  ['on the 31st', '2027-04-10T10:00Z', 'UTC', '2027-05-31'],
  ['this weekend', '2027-03-14T10:00Z', 'UTC', '2027-03-14'],
  ['next week', '2027-03-15T10:00Z', 'UTC', '2027-03-22'],
])('resolves %j at %s in %s', (phrase, now, timeZone, dueAt) => {
  const options = { nowMs: Date.parse(now), timeZone };
  expect(parseText(`Call ${phrase}`, options)).toMatchObject({ title: 'Call', dueAt });
});

test.each([
  ['en-US', '2027-05-04'],
  ['en-AU', '2027-04-05'],
  ['de-DE', '2027-04-05'],
  ['ar-EG', '2027-04-05'],
  ['ja-JP', '2027-05-04'],
  ['en-US@posix', '2027-05-04'],
])('reads numeric dates in the order of %s', (languageTag, dueAt) => {
  expect(parseText('Call on 5/4', { languageTag }).dueAt).toBe(dueAt);
});

test.each([
  ['every 31st', '2027-01-31', '2027-03-31'],
  ['every 3 months on the 31st', '2026-08-31', '2027-05-31'],
  ['every 29 February', '2024-02-29', '2028-02-29'],
])('keeps the day of %j when the first month lacks it', (phrase, startDate, nextDueAt) => {
  const options = { ...OPTIONS, nowMs: Date.parse('2027-02-10T10:00Z') };
  const task = parseText(`Pay ${phrase}`, options);
  expect(task).toMatchObject({ dueAt: '2027-02-28', repeat: { startDate } });
  expect(findNextOccurrence(task, options).dueAt).toBe(nextDueAt);
});

test('writes rules as the repeat editor does, apart from those that it has no options for', () => {
  const otherRules = REPEAT_PHRASES.flatMap(([phrase]) => {
    const { rule, startDate } = parseText(`Pay ${phrase}`).repeat;
    const times = createAllDayTimes(startDate);
    const options = parseRepeatOptions(rule, times);
    return options && formatRepeatRule(options, times) === rule ? [] : rule;
  });
  expect([...new Set(otherRules)]).toEqual([
    'FREQ=MONTHLY;BYMONTHDAY=1,15',
    'FREQ=MONTHLY;BYMONTHDAY=-1',
    'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1',
  ]);
});

test('lists parts as typed and in text order', () => {
  expect(parseText('#Home Pay  Every  Month AT 5pm until June !High').parts).toEqual([
    { type: 'tag', text: '#Home' },
    { type: 'repeat', text: 'Every  Month' },
    { type: 'due', text: 'AT 5pm' },
    { type: 'repeat', text: 'until June' },
    { type: 'priority', text: '!High' },
  ]);
});

test.each([
  ['Gym every Monday', ['every Monday'], { title: 'Gym every Monday' }],
  [
    'Pay every month on the 1st',
    ['every month on the 1st'],
    { title: 'Pay every month on the 1st' },
  ],
  ['Call Sam Friday p2', ['p2'], { title: 'Call Sam p2', dueAt: '2027-03-12' }],
  ['Read #home #homework', ['#home'], { title: 'Read #home', tags: ['homework'] }],
  ['Buy USA Today tomorrow', ['Today'], { title: 'Buy USA Today', dueAt: '2027-03-11' }],
])('parses %j with %j kept in the title', (text, ignoredTexts, expected) => {
  expect(parseText(text, { ignoredTexts })).toEqual({ ...DEFAULTS, ...expected });
});

test('parses text up to the length limit and no longer', () => {
  const text = ' tomorrow'.padStart(LIMITS.quickAddLength, 'x');
  expect(parseText(text).dueAt).toBe('2027-03-11');
  expect(parseText(`x${text}`)).toEqual({ ...DEFAULTS, title: `x${text}`, parts: [] });
});

test('splits pasted text into lines without list markers', () => {
  const text =
    '- Milk\r\n\r\n  * [x] Eggs\n- [ ] Tea\r•Jam\n12. Rice\n3) Oil\n-\n1.5 kg flour\n-5 °C bag';
  expect(splitTaskLines(text)).toEqual([
    'Milk',
    'Eggs',
    'Tea',
    'Jam',
    'Rice',
    'Oil',
    '1.5 kg flour',
    '-5 °C bag',
  ]);
});
