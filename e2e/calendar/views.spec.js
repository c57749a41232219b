import { createRecordBuilder } from '../../dev/sampleData/createRecordBuilder.js';
import {
  DEVICE_START_MS,
  expect,
  expectAccessible,
  getButton,
  getDialog,
  getHeading,
  getRadio,
  getTextbox,
  openTab,
  SAMPLE_WEEK,
  test,
} from '../pages/app.js';
import {
  dragEvent,
  dragPointer,
  expectHours,
  findSlot,
  getGridArea,
  getGridEvents,
  openCalendar,
} from '../pages/calendarGrid.js';

const { buildEvent } = createRecordBuilder({
  nowMs: DEVICE_START_MS,
  timeZone: 'America/New_York',
});
const WORKSHOPS = [...'ABCDE'].map((letter) => ({
  title: `Workshop ${letter}`,
  day: 3,
  time: '11:00',
}));
// Day 12 is 1 November, when clocks go back; day 145 is 14 March, when they go forward.
const EXTRA_EVENTS = [
  ...WORKSHOPS,
  { title: 'Interview', day: 0, time: '11:30', minutes: 45 },
  { title: 'Night train', day: -2, time: '22:00', minutes: 480 },
  { title: 'Early shift', day: 12, time: '00:00' },
  { title: 'First backup', day: 12, time: '01:00', minutes: 30 },
  {
    title: 'Second backup',
    day: 12,
    time: '01:00',
    start: '2026-11-01T06:00:00Z',
    end: '2026-11-01T06:30:00Z',
  },
  { title: 'Night shift', day: 145, time: '00:30' },
  { title: 'Breakfast', day: 145, time: '09:00' },
].map((event, index) => buildEvent(`event-${index}`, { calendarId: 'sample-work', ...event }));

const expectPeriod = (page, view, date) =>
  expect(page).toHaveURL(`/calendar?view=${view}&date=${date}`);

async function expectEditorTimes(page, startTime, endTime) {
  await expect(getTextbox(page, 'Start time')).toHaveValue(startTime);
  await expect(getTextbox(page, 'End time')).toHaveValue(endTime);
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.beforeEach(async ({ page, seedAccount, signIn }) => {
  await seedAccount({
    records: [...SAMPLE_WEEK, ...EXTRA_EVENTS],
    profile: { holidayCountry: 'US' },
  });
  await signIn(page);
  await openTab(page, 'Calendar');
});

test('the week opens at the current hour and keeps every event reachable', async ({ page }) => {
  await expect(getRadio(page, 'Week')).toBeChecked();
  const nowLine = page.getByRole('img', { name: 'Current time' });
  await expect(nowLine).toBeInViewport();
  await expectHours(nowLine, [10, 10]);

  const review = getGridEvents(
    page,
    'Design review, 11:00 AM to 12:00 PM, Tuesday, October 20, Work',
  );
  await expectHours(review, [11, 12]);
  await expect(review).toHaveCSS('border-left-color', 'rgb(59, 130, 246)');
  const { x, width } = await review.boundingBox();
  expect((await getGridEvents(page, 'Interview').boundingBox()).x).toBeGreaterThan(x + width);
  await expectHours(getGridEvents(page, 'Night train').first(), [22, 24]);
  await expectHours(getGridEvents(page, 'Night train').last(), [0, 6]);
  await expect(getGridEvents(getGridArea(page, 'All day'), 'Anniversary, All day')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, /^\+\d more, Friday, October 23/).click();
  await getGridEvents(getDialog(page, 'Friday, October 23'), 'Workshop E').click();
  await expect(getDialog(page, 'Event')).toContainText('Workshop E');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await review.press('Enter');
  await expect(getDialog(page, 'Event')).toContainText('Design review');
});

test('the view and the date are in the URL, and the device remembers the view', async ({
  page,
}) => {
  await getButton(page, 'Next week').click();
  await expectPeriod(page, 'week', '2026-10-27');
  await expect(getGridEvents(page, 'Design review')).toBeHidden();
  await expect(getGridEvents(page, 'Team stand-up').first()).toBeInViewport();
  await page.reload();
  await expect(
    getGridEvents(page, 'Trade fair, All day, Sunday, October 25 to Monday'),
  ).toHaveCount(1);

  await getRadio(page, 'Month').click();
  await expectAccessible(page);
  await getButton(page, /^\+\d more, Friday, October 23/).click();
  await expectPeriod(page, 'day', '2026-10-23');
  await expect(getGridEvents(page, 'Workshop')).toHaveCount(WORKSHOPS.length);
  await expect(getGridEvents(page, 'Workshop A')).toBeInViewport();
  await expectAccessible(page);

  await getButton(page, 'Go to date').click();
  await getButton(page, 'Next year').click();
  await expectAccessible(page);
  await getRadio(page, 'Friday, October 1, 2027').click();
  await getButton(page, 'Previous day').click();
  await expectPeriod(page, 'day', '2027-09-30');

  await getRadio(page, 'Agenda').click();
  await getButton(page, 'Today').click();
  await expectPeriod(page, 'agenda', '2026-10-20');
  await page.goto('/calendar?view=year&date=2026-02-30');
  await expect(getHeading(page, 'Today · Tuesday, October 20')).toBeInViewport();
  await expect(getRadio(page, 'Agenda')).toBeChecked();
  await expectAccessible(page);
});

test('a link to a month opens its agenda', async ({ page }) => {
  await page.goto('/calendar?month=2027-03');
  await expect(getHeading(page, 'Monday, March 1')).toBeInViewport();
  await getButton(page, 'Next month').click();
  await expectPeriod(page, 'agenda', '2027-04-01');
});

test('a drag moves or resizes an event, and Escape or Undo takes it back', async ({ page }) => {
  const meeting = getGridEvents(page, 'Budget meeting');
  await dragEvent(meeting, {
    minutes: 120,
    async beforeDrop() {
      await expect(page.getByText(/^12:00\sPM – 1:30\sPM$/).last()).toBeVisible();
      await page.keyboard.press('Escape');
    },
  });
  await dragEvent(meeting, { minutes: 50, days: 3 });
  await expect(meeting).toHaveAccessibleName(/10:45\sAM to 12:15\sPM, Saturday/);
  await dragEvent(meeting, { minutes: 45, isResize: true });
  await expectHours(meeting, [10.75, 13]);
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Undo').click();
  await expectHours(meeting, [10.75, 12.25]);

  await dragEvent(meeting, {
    minutes: page.viewportSize().height / 2 - 90,
    beforeDrop: () => expect(getGridEvents(page, 'Night train').first()).toBeInViewport(),
  });
  await expect(meeting).toHaveAccessibleName(/^Budget meeting, (9|10|11):\d\d\sPM/);
});

test('a tap or a drag on free time starts a new event there', async ({ page }) => {
  await dragPointer(page, await findSlot(page, 6, 10), { y: 105 });
  await expect(getButton(page, 'Start date: Sat, Oct 24')).toBeVisible();
  await expectEditorTimes(page, '10:00 AM', '11:45 AM');
  await dragPointer(page, await findSlot(page, 0, 14.5), { isImmediate: true });
  await expectEditorTimes(page, '2:30 PM', '3:30 PM');
});

test('bars move by whole days, unless their calendar is read-only', async ({ page }) => {
  await getButton(page, 'Next week').click();
  const fair = getGridEvents(page, 'Trade fair');
  await dragEvent(fair, { days: 2 });
  await expect(fair).toHaveAccessibleName(/Tuesday, October 27 to Wednesday, October 28/);
  await dragEvent(fair, { days: 1, isResize: true });
  await expect(fair).toHaveAccessibleName(/Tuesday, October 27 to Thursday, October 29/);

  await getRadio(page, 'Month').click();
  const holiday = getGridEvents(page, 'Columbus Day');
  await dragEvent(holiday, {
    days: 1,
    beforeDrop: () => expect(page.getByText('Columbus Day')).toHaveCount(1),
  });
  const meeting = getGridEvents(page, 'Budget meeting');
  await dragEvent(meeting, { days: 3 });
  await expect(meeting).toHaveAccessibleName(/10:00\sAM to 11:30\sAM, Saturday, October 24/);
  await expect(holiday).toHaveAccessibleName(/Monday, October 12/);
});

test('a finger swipes and scrolls over an event without moving it', async ({ page, hasTouch }) => {
  test.skip(!hasTouch, 'A mouse drags instead');
  const meeting = getGridEvents(page, 'Budget meeting, 10:00 AM to 11:30 AM, Wednesday');
  const point = await findSlot(page, 3, 11);
  await dragPointer(page, point, { x: -150, isImmediate: true });
  await expectPeriod(page, 'week', '2026-10-27');
  await dragPointer(page, point, { x: 150, isImmediate: true });
  await expect(meeting).toBeInViewport();
  await dragPointer(page, point, { y: -300, isImmediate: true });
  await expect(meeting).not.toBeInViewport();
  await expectHours(meeting, [10, 11.5]);

  await getRadio(page, 'Agenda').click();
  await expectPeriod(page, 'agenda', '2026-10-20');
  await dragPointer(page, point, { x: 150, isImmediate: true });
  await expectPeriod(page, 'agenda', '2026-09-01');
});

test('a long swipe turns the page instead of going back', async ({ page, hasTouch }) => {
  test.skip(!hasTouch, 'A mouse drags instead');
  const swipeRight = (y) => dragPointer(page, { x: 15, y }, { x: 300, isImmediate: true });
  const dayHeading = await getButton(page, /October 18, 2026$/).boundingBox();
  await swipeRight(dayHeading.y + dayHeading.height / 2);
  await expectPeriod(page, 'week', '2026-10-13');
  await getRadio(page, 'Agenda').click();
  await expectPeriod(page, 'agenda', '2026-10-13');
  for (const date of ['2026-09-01', '2026-08-01', '2026-07-01']) {
    await swipeRight(400);
    await expectPeriod(page, 'agenda', date);
  }
  await expect(getButton(page, /Independence Day/).first()).toBeInViewport();
});

test('the day on which clocks go back shows both passes of the hour', async ({ page }) => {
  await openCalendar(page, 'week', '2026-11-01');
  await expectHours(page.getByText('Clocks go back').locator('..'), [1, 2]);
  await expectHours(getGridEvents(page, 'First backup, 1:00 AM EDT'), [1, 1.5]);
  await expectHours(getGridEvents(page, 'Second backup, 1:00 AM EST'), [1, 1.5]);
  await dragEvent(getGridEvents(page, 'Second backup'), { minutes: 30 });
  await expectHours(getGridEvents(page, 'Second backup, 1:30 AM EST to 2:00 AM'), [1.5, 2]);
  await dragEvent(getGridEvents(page, 'Early shift'), { minutes: 180 });
  await expectHours(getGridEvents(page, 'Early shift, 3:00 AM to 4:00 AM'), [3, 4]);
});

test('the day on which clocks go forward keeps events at their hours', async ({ page }) => {
  await openCalendar(page, 'day', '2027-03-14');
  await expectHours(page.getByText('Clocks go forward').locator('..'), [2, 3]);
  await expectHours(getGridEvents(page, 'Breakfast, 9:00 AM to 10:00 AM'), [9, 10]);
  await dragEvent(getGridEvents(page, 'Night shift'), { minutes: 150, isResize: true });
  await expectHours(getGridEvents(page, 'Night shift, 12:30 AM to 4:00 AM'), [0.5, 4]);
});

test.describe('in a British locale and dark mode', () => {
  test.use({ locale: 'en-GB', colorScheme: 'dark' });

  test('the week starts on Monday and has a 24-hour clock', async ({ page }) => {
    await expect(getButton(page, /October 2026$/).first()).toHaveAccessibleName(/^Monday/);
    await expect(getGridEvents(page, 'Supplier call, 14:00 to 14:30')).toBeVisible();
    await expectAccessible(page);
  });
});
