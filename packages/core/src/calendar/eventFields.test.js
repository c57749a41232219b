import { validateFields } from '../records/validateFields.js';
import {
  describeRule,
  eventFieldSchemas,
  findMeetingUrl,
  formatRepeatRule,
  getEventFields,
  getOwnResponse,
  parseRepeatOptions,
} from './index.js';
import { createTimes } from './testSupport/createEvent.js';

// The last Tuesday of February in Berlin, and still Monday in UTC.
const TIMES = createTimes('2027-02-23T00:30');

const listErrors = (fields) => Object.values(validateFields({ fields: eventFieldSchemas }, fields));

test.each([
  [{ times: { ...TIMES, end: '2027-02-22T23:00:00Z' } }, /end before/],
  [{ times: { ...createTimes('2027-02-23'), end: '2027-02-23' } }, /end before/],
  [{ times: { ...TIMES, end: '2027-02-30T10:00:00Z' } }, /valid date/],
  [{ times: { ...TIMES, allDay: true } }, /valid date/],
  [{ times: { ...TIMES, timeZone: null } }, /time zone/],
  [{ times: { ...TIMES, timeZone: 'Mars/Olympus' } }, /time zone/],
  [{ rule: 'FREQ=WEEKLY;COUNT=2;UNTIL=20270301' }, /repeats/],
  [{ rule: 'FREQ=DAILY\r\nSUMMARY:X' }, /repeats/],
  [{ alerts: [1, 2, 3, 4, 5, 6] }, /up to 5/],
  [{ alerts: [50_000] }, /4 weeks/],
  [{ guests: ['nobody'] }, /email address/],
])('the schemas refuse %j', (fields, message) => {
  expect(listErrors(fields)).toEqual([expect.stringMatching(message)]);
});

test('the guests exclude the user, who replies only when someone else organises', () => {
  const self = { email: 'user@example.test', isSelf: true, response: 'tentative' };
  const attendees = [{ email: 'Organiser@example.test' }, self, { email: 'guest@example.test' }];
  expect(getEventFields({ ...TIMES, alerts: [60, 5], attendees })).toMatchObject({
    alerts: [5, 60],
    guests: ['guest@example.test', 'organiser@example.test'],
  });
  expect(getOwnResponse({ attendees })).toBe('tentative');
  expect(getOwnResponse({ attendees: [{ ...self, isOrganiser: true }] })).toBeNull();
});

test.each([
  ['Join <https://us02web.zoom.us/j/123?pwd=a.1>.', 'https://us02web.zoom.us/j/123?pwd=a.1'],
  [
    'https://zoom.us/download or https://meet.google.com/abc-def.',
    'https://meet.google.com/abc-def',
  ],
  ['https://zoom.us@example.test/j/1 https://notzoom.us/j/1 http://zoom.us/j/1', null],
  ['https://example.test/?next=https://zoom.us/j/1', null],
])('the meeting link in "%s" is %s', (notes, expected) => {
  expect(findMeetingUrl({ meetingUrl: 'javascript:void 0', location: null, notes })).toBe(expected);
});

describe('repeat options', () => {
  const defaults = parseRepeatOptions(null, TIMES);

  test.each([
    [{ frequency: 'none' }, null],
    [{ frequency: 'daily', interval: 3, endMode: 'count', count: 4 }, 'Every 3 days, 4 times'],
    [
      { frequency: 'daily', endMode: 'date', endDate: '2027-06-01' },
      'Every day, until 1 June 2027',
    ],
    [{ frequency: 'weekly' }, 'Every week on Tuesday'],
    [{ frequency: 'weekly', weekdays: [2, 7] }, 'Every week on Tuesday and Sunday'],
    [{ frequency: 'monthly' }, 'Every month on the 23rd'],
    [{ frequency: 'monthly', monthlyMode: 'weekday' }, 'Every month on the fourth Tuesday'],
    [{ frequency: 'monthly', monthlyMode: 'lastWeekday' }, 'Every month on the last Tuesday'],
    [{ frequency: 'yearly' }, 'Every year on the 23rd of February'],
  ])('%j survive a round trip through their rule', (changes, description) => {
    const rule = formatRepeatRule({ ...defaults, ...changes }, TIMES);
    expect(describeRule(rule, TIMES)).toBe(description);
    expect(listErrors({ rule, times: TIMES })).toEqual([]);
    expect(parseRepeatOptions(rule, TIMES)).toEqual({ ...defaults, ...changes });
  });

  test.each([
    ['FREQ=YEARLY', { frequency: 'yearly' }],
    ['FREQ=WEEKLY;WKST=SU;INTERVAL=2;BYDAY=TH,TU', { interval: 2, weekdays: [2, 4] }],
    ['FREQ=MONTHLY;BYDAY=TU;BYSETPOS=-1', { monthlyMode: 'lastWeekday' }],
    ['FREQ=DAILY;UNTIL=20270301T230000Z', { endDate: '2027-03-01' }],
  ])('read %s, as other apps write it', (rule, expected) => {
    expect(parseRepeatOptions(rule, TIMES)).toMatchObject(expected);
  });

  test.each([
    'FREQ=HOURLY',
    'FREQ=MONTHLY;BYMONTHDAY=1,23',
    'FREQ=MONTHLY;BYDAY=2TU',
    'FREQ=WEEKLY;WKST=SU;INTERVAL=2;BYDAY=SU,TU',
    'RSCALE=HEBREW;FREQ=YEARLY',
  ])('cannot express %s', (rule) => {
    expect(parseRepeatOptions(rule, TIMES)).toBeNull();
  });
});
