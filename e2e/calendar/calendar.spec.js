import {
  expect,
  expectAccessible,
  expectSyncStatus,
  getButton,
  getDialog,
  getHeading,
  getRadio,
  getRegion,
  getSwitch,
  getTextbox,
  openTab,
  SAMPLE_WEEK,
  test,
} from '../pages/app.js';
import { chooseCalendarFile, getEventRows } from '../pages/calendar.js';
import { openCalendar } from '../pages/calendarGrid.js';
import { confirmImport, createFile, expectCounts } from '../pages/import.js';

const CHOIR_LINES = [
  'BEGIN:VCALENDAR',
  'VERSION:2.0',
  'X-WR-CALNAME:Choir',
  'BEGIN:VEVENT',
  'UID:rehearsal',
  'SUMMARY:Rehearsal',
  'DTSTART;TZID=Europe/Berlin:20270308T190000',
  'DURATION:PT2H',
  'RRULE:FREQ=WEEKLY;COUNT=3',
  'END:VEVENT',
  'END:VCALENDAR',
];
const CHOIR_FILE = createFile('choir.ics', CHOIR_LINES.join('\r\n'));

test('a truncated calendar gets a message and stores nothing', async ({
  page,
  seedAccount,
  signIn,
}) => {
  await seedAccount();
  await signIn(page);
  await openTab(page, 'Calendar');
  await getButton(page, 'Calendars').click();
  await chooseCalendarFile(page, createFile('choir.ics', CHOIR_LINES.slice(0, -1).join('\r\n')));
  await expect(page.getByText(/This calendar file is incomplete/)).toBeVisible();
  await expectAccessible(page);

  await page.goto('/calendar');
  await expectSyncStatus(page, 'Synced');
  await expect(page.getByText('No calendars yet.')).toBeVisible();
});

test('an imported series shows in the device’s zone, once, and loses one occurrence', async ({
  page,
  seedAccount,
  signIn,
}) => {
  await seedAccount();
  await signIn(page);
  await chooseCalendarFile(page, CHOIR_FILE);
  await expectCounts(page, 'To add', '1 event and 1 calendar');
  await confirmImport(page);
  await getButton(page, 'Show events').click();
  await expect(page).toHaveURL('/calendar?month=2027-03');
  await getButton(page, 'Calendars').click();
  await chooseCalendarFile(page, CHOIR_FILE);
  await expect(getHeading(page, 'Nothing new to import')).toBeVisible();
  await page.goBack();

  // New York starts daylight saving on 14 March, two weeks before Berlin.
  await expect(getEventRows(page, 'Rehearsal, 1:00 PM')).toHaveCount(1);
  await expect(getEventRows(page, 'Rehearsal, 2:00 PM')).toHaveCount(2);

  await getEventRows(page, 'Rehearsal, 1:00 PM').click();
  await expect(getDialog(page, 'Event')).toContainText('Monday, March 8, 2027');
  await expectAccessible(page);
  await getButton(page, 'Delete event').click();
  await getButton(page, 'This event').click();
  await expect(getEventRows(page, 'Rehearsal')).toHaveCount(2);
  await getButton(page, 'Undo').click();
  await expect(getEventRows(page, 'Rehearsal')).toHaveCount(3);

  await getButton(page, 'Next month').click();
  await expect(getHeading(page, 'No events in April 2027')).toBeVisible();
});

test('a calendar can be hidden, edited and deleted with its events', async ({
  page,
  seedAccount,
  signIn,
}) => {
  await seedAccount({ records: SAMPLE_WEEK });
  await signIn(page);
  await expectAccessible(page);
  await openTab(page, 'Calendar');
  await getRadio(page, 'Agenda').click();
  await expect(getHeading(page, 'Today · Tuesday, October 20')).toBeInViewport();
  await expectAccessible(page);

  await getButton(page, 'Calendars').click();
  await getSwitch(page, 'Show Personal').click();
  await getButton(page, 'Edit Work').click();
  await getTextbox(page, 'Name').fill('Office');
  await getRadio(page, 'Purple').click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await expect(getEventRows(page, 'Design review.*Office')).toBeVisible();
  await expect(getEventRows(page, 'Lunch at the market')).toBeHidden();

  await page.goto('/today/calendar/sample-work');
  await getButton(page, 'Delete calendar').click();
  await expect(getDialog(page, 'Delete “Office”?')).toContainText('its 7 events');
  await getButton(page, 'Delete').click();
  const review = getEventRows(getRegion(page, 'Schedule'), 'Design review');
  await expect(review).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(review).toBeVisible();
});

test('public holidays of the chosen country show, also offline', async ({
  page,
  seedAccount,
  signIn,
  setBackendReachable,
}) => {
  await seedAccount();
  await signIn(page);
  await openCalendar(page, 'week', '2026-11-26');
  await getButton(page, 'Calendars').click();
  await getButton(page, 'Public holidays: None').click();
  await getTextbox(page, 'Country').fill('united states');
  await expect(page.getByRole('link')).toContainText('date-holidays');
  await expectAccessible(page);
  await getRadio(page, 'United States of America').click();
  await page.keyboard.press('Escape');
  await expect(getEventRows(page, 'Thanksgiving Day.*November 26')).toBeVisible();

  await setBackendReachable(page, false);
  await page.reload();
  await getEventRows(page, 'Thanksgiving Day').click();
  await expect(getDialog(page, 'Event')).toContainText('Read-only');
});
