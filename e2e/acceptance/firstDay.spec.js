import path from 'node:path';
import {
  expect,
  expectAccessible,
  expectLabels,
  expectScreen,
  getButton,
  getCheckbox,
  getToolTiles,
  test,
} from '../pages/app.js';
import { chooseCalendarFile, getEventRows } from '../pages/calendar.js';
import { confirmImport } from '../pages/import.js';
import { answerQuestions } from '../pages/onboarding.js';
import { quickAddTask } from '../pages/tasks.js';

const { CORPUS_DIRECTORY } = process.env;
// On this day the corpus expects one occurrence, from 15:15 to 15:30 UTC.
const EVENT_DAY_MS = Date.parse('2020-10-20T13:00:00Z');

test('a newcomer plans a day and finds it in a second browser', async ({
  page,
  openDevice,
  submitSignInForm,
}) => {
  test.skip(!CORPUS_DIRECTORY, 'CORPUS_DIRECTORY is not set.');
  await page.clock.setSystemTime(EVENT_DAY_MS);
  await page.goto('/');
  await answerQuestions(page, ['Personal', null, 'Tasks', null]);
  await submitSignInForm(page);
  await getButton(page, 'Start free trial').dblclick();
  await expectScreen(page, 'Today');
  await expect(page.getByText('Nothing due today')).toBeVisible();
  await expectAccessible(page);

  await quickAddTask(page, 'Book the venue');
  await chooseCalendarFile(page, path.join(CORPUS_DIRECTORY, 'ical/google-weekly-dst-chicago.ics'));
  await confirmImport(page);
  await page.goBack();

  // Other answers on the second device must not replace the stored profile.
  const secondDevice = await openDevice();
  await secondDevice.clock.setSystemTime(EVENT_DAY_MS);
  await secondDevice.goto('/');
  await answerQuestions(secondDevice, ['Work', null, 'Calendar', null]);
  await submitSignInForm(secondDevice);

  for (const device of [secondDevice, page]) {
    await expect(getCheckbox(device, 'Book the venue')).toBeVisible();
    await expect(getEventRows(device, 'Event#2, 11:15 AM, 11:30 AM')).toBeVisible();
    await expectLabels(device.getByRole('region'), ['Due today', 'Schedule', 'Tools']);
    await expectLabels(getToolTiles(device), [
      'Tasks, pinned, 1 remaining',
      'Calendar, 1 event today',
      'Mail, All your mail in one inbox',
      'Notes, Write it down',
      'Reminders, Once or on repeat',
      'Alarms, Wake up on time',
      'Routines, Step by step',
      'Goals, Track your progress',
      'Shopping, Nothing to buy',
      'Timer, Count down',
      'Stopwatch, Time and laps',
      'Calculator, Sums and percentages',
      'Converter, Miles, cups and more',
    ]);
  }
});
