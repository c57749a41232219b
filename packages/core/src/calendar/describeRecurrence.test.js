import { describeRecurrence } from './describeRecurrence.js';
import { createEvent } from './testSupport/createEvent.js';

test.each([
  [undefined, null],
  ['FREQ=DAILY;COUNT=5', 'Every day, 5 times'],
  ['FREQ=WEEKLY;INTERVAL=2', 'Every 2 weeks on Tuesday'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
  [
    'FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270330T220000Z',
    'Every week on Tuesday and Thursday, until 31 March 2027',
  ],
  ['FREQ=MONTHLY', 'Every month on the 2nd'],
  ['FREQ=MONTHLY;BYMONTHDAY=11,-1', 'Every month on the 11th and last day'],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', 'Every month on the last weekday'],
  ['FREQ=YEARLY', 'Every year on 2 February'],
  ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', 'Every year on the fourth Thursday of November'],
  ['FREQ=YEARLY;BYWEEKNO=5', 'On a custom schedule'],
  ['FREQ=NEVER', 'On a custom schedule'],
])('%s reads “%s”', (rule, expected) => {
  expect(describeRecurrence(createEvent({ rule }))).toBe(expected);
});
