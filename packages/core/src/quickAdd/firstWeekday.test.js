import { parseQuickAdd } from './parseQuickAdd.js';

const [MONDAY, SATURDAY, SUNDAY] = [1, 6, 7];

// 10 March 2027 is a Wednesday, and 14 March a Sunday.
test.each([
  ['next week', '2027-03-10', MONDAY, '2027-03-15'],
  ['next week', '2027-03-10', SUNDAY, '2027-03-14'],
  ['next week', '2027-03-10', SATURDAY, '2027-03-13'],
  ['next week', '2027-03-14', SUNDAY, '2027-03-21'],
  ['next Sunday', '2027-03-10', MONDAY, '2027-03-21'],
  ['next Sunday', '2027-03-10', SUNDAY, '2027-03-14'],
  ['next Friday', '2027-03-14', MONDAY, '2027-03-19'],
  ['next Friday', '2027-03-14', SUNDAY, '2027-03-26'],
  ['next weekend', '2027-03-10', SUNDAY, '2027-03-20'],
])('"%s" on %s with firstWeekday %i is %s', (phrase, today, firstWeekday, dueAt) => {
  const nowMs = Date.parse(`${today}T10:00Z`);
  const options = { nowMs, timeZone: 'UTC', languageTag: 'en-GB', firstWeekday };
  expect(parseQuickAdd(`Call Ana ${phrase}`, options)).toMatchObject({ title: 'Call Ana', dueAt });
});
