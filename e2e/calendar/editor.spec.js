import {
  expect,
  expectAccessible,
  expectLabels,
  getButton,
  getCheckbox,
  getDialog,
  getSwitch,
  getTextbox,
  SAMPLE_WEEK,
  test,
} from '../pages/app.js';
import { chooseOption, editEvent, getEventRows } from '../pages/calendar.js';
import { openCalendar } from '../pages/calendarGrid.js';

const expectEvents = (page, patterns) =>
  expectLabels(
    getEventRows(page, '(Swim|Run|Yoga)'),
    patterns.map((pattern) => expect.stringMatching(pattern)),
  );

test('a series is created, then changed for one, the following and all events', async ({
  page,
  seedAccount,
  signIn,
}) => {
  await seedAccount();
  await signIn(page);
  await openCalendar(page, 'week');
  await getButton(page, 'New event').click();
  await getTextbox(page, 'Title').fill('Swim');
  await chooseOption(page, 'Repeat', 'Daily');
  await chooseOption(page, 'Repeat ends', 'After a number of times');
  await getTextbox(page, 'Number of times').fill('4');
  await getCheckbox(page, '30 minutes').click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  await editEvent(page, 'Swim.*Wednesday', { Title: 'Yoga' });
  await getButton(page, 'This event').click();
  await editEvent(page, 'Swim.*Thursday', { Title: 'Run', 'Start time': '12:30' });
  await getButton(page, 'This and following').click();
  await editEvent(page, 'Run.*Friday', { 'End time': '2pm' });
  await getButton(page, 'All events').click();
  const run = /^Run, 12:30\sPM to 2:00\sPM/;
  await expectEvents(page, [/^Swim, 11:00.*My calendar/, /^Yoga, 11:00/, run, run]);

  await getEventRows(page, 'Run.*Friday').click();
  await expect(getDialog(page, 'Event')).toContainText('30 minutes before');
  await getButton(page, 'Delete event').click();
  await getButton(page, 'This and following').click();
  await expectEvents(page, [/^Swim/, /^Yoga/, /^Run.*Thursday/]);
});

test('an event keeps the time zone that it was given', async ({ page, seedAccount, signIn }) => {
  await seedAccount();
  await signIn(page);
  await openCalendar(page, 'week');
  await getButton(page, 'New event').click();
  await getTextbox(page, 'Title').fill('Supplier call');
  await getTextbox(page, 'Start time').fill('17:00');
  await getButton(page, 'Time zone: New York').click();
  await getTextbox(page, 'City or country').fill('hamburg');
  await page.keyboard.press('Enter');
  await getButton(page, 'Save').click();

  await getEventRows(page, 'Supplier call, 11:00 AM').click();
  await expect(getDialog(page, 'Event')).toContainText('5:00 PM – 6:00 PM in Berlin');
});

test('invalid times are refused, and the typed text survives a reload and a deletion', async ({
  page,
  seedAccount,
  signIn,
  openDevice,
}) => {
  await seedAccount({ records: SAMPLE_WEEK });
  await signIn(page);
  await editEvent(page, 'Team stand-up', { Notes: 'Demo the prototype', 'End time': '8am' });
  await expect(getDialog(page, 'Edit event')).toContainText('Not saved yet');
  await page.reload();
  await expect(getTextbox(page, 'Notes')).toHaveValue('Demo the prototype');

  const secondPage = await signIn(await openDevice());
  await getEventRows(secondPage, 'Team stand-up').click();
  await getButton(secondPage, 'Delete event').click();
  await getButton(secondPage, 'This event').click();
  await expect(page.getByText('Saving adds it as a new event')).toBeVisible();
  await getSwitch(page, 'All day').click();
  await getButton(page, 'Save').click();
  await getEventRows(secondPage, 'Team stand-up, All day').click();
  await expect(getDialog(secondPage, 'Event')).toContainText('Demo the prototype');
});
