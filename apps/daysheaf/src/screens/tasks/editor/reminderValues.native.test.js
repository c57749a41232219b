import { convertToReminderFields, findReminderError } from './reminderValues.js';

const VALUES = { dueDate: '2027-02-20', dueTime: '', reminderMinutes: 0, reminderTime: 'soon' };

test.each([
  ['6pm', '18:00'],
  [null, null],
  ['soon', '09:00'],
])('the input %j changes the time 09:00 to %j', (reminderTime, expectedTime) => {
  const fields = convertToReminderFields({ ...VALUES, reminderTime }, { reminderTime: '09:00' });
  expect(fields.reminderTime).toBe(expectedTime);
});

test('an unreadable time blocks saving only while its input is shown', () => {
  expect(findReminderError(VALUES)).toBe('Enter a time such as 9:30 am or 14:00.');
  expect(findReminderError({ ...VALUES, dueTime: '9am' })).toBe(false);
  expect(findReminderError({ ...VALUES, dueDate: null })).toBe(false);
});
