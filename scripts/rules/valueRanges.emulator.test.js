import { readFileSync } from 'node:fs';
import { COLLECTIONS, isValidRecord } from '@daysheaf/core';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createRulesFixture } from './testSupport/createRulesFixture.js';
import { createSampleContent } from './testSupport/createSampleContent.js';

const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));
const createSteps = (length) =>
  createList(length, (index) => ({ id: `step-${index}`, title: 'Stretch', durationSec: 60 }));
const createIds = (length) => createList(length, (index) => `step-${index}`);
const createExceptions = (length) => createList(length, () => ({ id: '2027-03-10', time: null }));
const createTextRange = (maxLength, { isRequired }) => [
  ['a', '🌾'.repeat(maxLength), ...(isRequired ? [] : [''])],
  ['a'.repeat(maxLength + 1), ...(isRequired ? [''] : [])],
];

const LAST_INSTANT_MS = Date.UTC(9999, 11, 30);
const TIMES = [
  ['00:00', '23:59'],
  ['24:00', '23:60', '7:00', '07:00:00', '07:00\n'],
];
const WEEKDAYS = [
  [[], [1], [1, 2, 3, 4, 5, 6, 7]],
  [[0], [8], [1, 8], ['1'], [1.5], [1, 2, 3, 4, 5, 6, 7, 7]],
];
const DATES = [
  ['2027-01-01', '2027-12-31'],
  ['2027-00-01', '2027-13-01', '2027-01-00', '2027-01-32'],
];
const INSTANTS = [
  [0, LAST_INSTANT_MS],
  [-1, LAST_INSTANT_MS + 1, 0.5],
];
const OPTIONAL_IDS = [
  [null, 'a'],
  ['', 'a/b'],
];
// A secret in the clear would have 44 characters.
const WRAPPED_SECRETS = [[`1${'A'.repeat(80)}`], ['', `${'A'.repeat(43)}=`, `1${'A'.repeat(84)}`]];
const ROUTINE_RANGES = {
  name: createTextRange(100, { isRequired: true }),
  kind: [['morning', 'evening'], ['afternoon']],
  steps: [[[], createSteps(50)], [createSteps(51)]],
};

// By collection and field path: the accepted values, then the refused ones.
const RANGES = {
  profiles: {
    toolOrder: [
      [[], createIds(100)],
      [createIds(101), 'tasks', null],
    ],
  },
  reminders: {
    title: createTextRange(200, { isRequired: true }),
    fireAt: INSTANTS,
    doneUntil: INSTANTS,
    repeat: [[null], [{ freq: 'daily' }]],
    'repeat.freq': [
      ['daily', 'weekly', 'monthly', 'yearly'],
      ['hourly', 'none'],
    ],
    'repeat.weekdays': WEEKDAYS,
    'repeat.startDate': DATES,
    'repeat.time': TIMES,
  },
  alarms: {
    time: TIMES,
    weekdays: WEEKDAYS,
    ringAt: INSTANTS,
    exceptions: [[[], createExceptions(60)], [createExceptions(61)]],
    label: createTextRange(100, { isRequired: false }),
    sound: [
      ['a', 'a'.repeat(40)],
      ['', 'a'.repeat(41), 'a.wav'],
    ],
    snoozeMin: [
      [1, 30],
      [0, 31, 1.5],
    ],
    maxSnoozes: [
      [0, 10],
      [-1, 11, 0.5],
    ],
  },
  routines: ROUTINE_RANGES,
  routineRuns: {
    ...ROUTINE_RANGES,
    routineId: [['a'], ['', 'a/b']],
    date: DATES,
    startedAt: INSTANTS,
    finishedAt: INSTANTS,
    stepIndex: [
      [0, 50],
      [-1, 51, 0.5],
    ],
    completedStepIds: [[[], createIds(50)], [createIds(51)]],
    elapsedMs: [[0], [-1, 0.5]],
  },
  goals: {
    title: createTextRange(200, { isRequired: true }),
    target: [
      [0.001, 1, 1e12],
      [0, -1, 1e12 + 1, Infinity, NaN, '1'],
    ],
    unit: createTextRange(20, { isRequired: false }),
    startDate: [DATES[0], [null, ...DATES[1]]],
    deadline: [[null, ...DATES[0]], DATES[1]],
    archived: [[false, true], [null]],
  },
  goalEntries: {
    goalId: [['a'], [null, '', 'a/b']],
    at: INSTANTS,
    value: [
      [-1e12, 0.1, 1e12],
      [-1e12 - 1, 1e12 + 1, -Infinity, NaN, '1'],
    ],
  },
  phones: {
    alarms: [[null], [{ revision: 1 }]],
    'reminders.revision': [[0], [-1, 0.5]],
    'tasks.updatedAt': [[0], [-1, 0.5]],
  },
  tasks: {
    reminderMinutes: [
      [null, 0, 40_320],
      [-1, 40_321, 0.5],
    ],
    reminderTime: [[null, ...TIMES[0]], TIMES[1]],
  },
  notes: {
    title: createTextRange(200, { isRequired: false }),
    folderId: OPTIONAL_IDS,
    editedAt: [[0], [-1, 0.5]],
    keyId: [['a'], [null, '', 'a/b']],
    body: [
      ['1AAAA', '2AA+/A=='],
      ['', '0AAAA', '1AA AA', '1AAAA\n'],
    ],
    bodyVersion: OPTIONAL_IDS,
    imageIds: [[[], createIds(200)], [createIds(201)]],
  },
  noteFolders: {
    name: createTextRange(100, { isRequired: true }),
    position: [[-0.5, 1], [Infinity]],
  },
  noteKeys: {
    publicKey: [[`${'A'.repeat(43)}=`], ['', 'A'.repeat(44), `${'A'.repeat(44)}=`]],
    'passcodeWrap.envelope': WRAPPED_SECRETS,
    'passcodeWrap.salt': [['0f'.repeat(16)], ['', '0f'.repeat(17)]],
    'passcodeWrap.logCost': [
      [10, 17],
      [9, 18, 10.5],
    ],
    recoveryWrap: WRAPPED_SECRETS,
  },
};

function replaceValue(object, [name, ...innerNames], value) {
  const innerValue = innerNames.length > 0 ? replaceValue(object[name], innerNames, value) : value;
  return { ...object, [name]: innerValue };
}

let fixture;
beforeAll(async () => {
  fixture = await createRulesFixture(readFileSync('firestore.rules', 'utf8'));
});
afterAll(() => fixture.cleanUp());

describe.each(Object.entries(RANGES))('%s', (name, ranges) => {
  const collection = COLLECTIONS[name];

  test('accepts from the owner the push that it refuses from others', async () => {
    const [account, otherAccount] = [await fixture.createAccount(), await fixture.createAccount()];
    const records = [account.createRecord(createSampleContent(collection))];
    await assertFails(account.push(name, records, otherAccount.database));
    await assertFails(account.push(name, records, fixture.connectAs(null)));
    await assertSucceeds(account.push(name, records));
  });

  test.each(Object.keys(ranges))('limits %s as its schema does', async (path) => {
    const account = await fixture.createAccount();
    const [acceptedValues, refusedValues] = ranges[path];
    const sample = account.createRecord(createSampleContent(collection));
    for (const value of [...acceptedValues, ...refusedValues]) {
      const isValid = acceptedValues.includes(value);
      const record = replaceValue(sample, path.split('.'), value);
      expect([value, isValidRecord(collection, record)]).toEqual([value, isValid]);
      await (isValid ? assertSucceeds : assertFails)(account.push(name, [record]));
    }
  });
});
