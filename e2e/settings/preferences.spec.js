import { createAlarm, getAlarmCard, openAlarmEditor } from '../pages/alarms.js';
import {
  chooseMenuItem,
  expect,
  expectAccessible,
  getButton,
  getRadio,
  getSwitch,
  getTextbox,
  listPendingRequests,
  openTab,
  openTool,
  SAMPLE_WEEK,
  test,
} from '../pages/app.js';
import { chooseOption } from '../pages/calendar.js';
import { openSettings } from '../pages/settings.js';
import { expectTaskRow } from '../pages/tasks.js';

const CHOIR = { collection: 'calendars', id: 'choir', fields: { name: 'Choir' } };
const DEFAULT_CALENDAR_LABEL = 'Default calendar on this device';

test.beforeEach(async ({ page, seedAccount, signIn }) => {
  const alarm = createAlarm('nap', { time: '15:30', label: 'Nap', weekdays: [1, 6] });
  await seedAccount({ records: [...SAMPLE_WEEK, CHOIR, alarm] });
  await signIn(page);
  await openSettings(page);
});

test('the time format applies to alarms, notifications and another device', async ({
  page,
  openDevice,
  signIn,
}) => {
  const listBodies = async () => (await listPendingRequests(page)).map(({ body }) => body).join();
  await expect.poll(listBodies).toMatch(/\d\s[AP]M/);
  await getButton(page, 'Time format: Automatic (12-hour)').click();
  await expectAccessible(page);
  await getRadio(page, /^24-hour/).click();
  await expect.poll(listBodies).not.toMatch(/\d\s[AP]M/);

  const otherPage = await signIn(await openDevice());
  for (const device of [page, otherPage]) {
    await openTool(device, 'Alarms');
    await expect(getAlarmCard(device, '15:30, Nap')).toBeVisible();
  }
});

test('the first weekday applies to the calendar, weekday chips and quick add', async ({ page }) => {
  const expectWeekFrom = async (pattern) => {
    await openTab(page, 'Calendar');
    await expect(getButton(page, /day, October \d+/).first()).toHaveAccessibleName(pattern);
  };
  await expectWeekFrom(/^Sunday, October 18/);
  await openSettings(page);
  await chooseOption(page, 'First day of the week', 'Saturday');
  await expectWeekFrom(/^Saturday, October 17/);

  await openTab(page, 'Tasks');
  await getTextbox(page, 'Add a task').fill('Wash the car next week');
  await page.keyboard.press('Enter');
  await expectTaskRow(page, 'Wash the car, Mon, Oct 26');

  await openTool(page, 'Alarms');
  await expect(page.getByText(/Sat, Mon/)).toBeVisible();
  const editor = await openAlarmEditor(page, '3:30 PM, Nap');
  await expect(editor.getByRole('checkbox').first()).toHaveAccessibleName('Saturday');
});

test('a new event starts in the default calendar, not the one used last', async ({ page }) => {
  const expectNewEventIn = async (name) => {
    await openTab(page, 'Calendar');
    await getButton(page, 'New event').click();
    await expect(getButton(page, /^Calendar: /)).toHaveAccessibleName(name);
  };
  await chooseOption(page, DEFAULT_CALENDAR_LABEL, /^Choir/);
  await expectNewEventIn('Calendar: Choir');
  await getTextbox(page, 'Title').fill('Lunch');
  await chooseOption(page, 'Calendar', /^Work/);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
  await expectNewEventIn('Calendar: Choir');
});

test("a device's calendar can be the default until it is switched off", async ({ page }) => {
  const toggleDeviceCalendars = async () => {
    await chooseMenuItem(page, 'Accounts');
    await getSwitch(page, 'Calendars on this device').click();
    await openSettings(page);
  };
  await toggleDeviceCalendars();
  await getButton(page, `${DEFAULT_CALENDAR_LABEL}: The one used last`).click();
  const deviceCalendar = getRadio(page, /^Home, .*this device/i);
  await expect(deviceCalendar).toBeVisible();
  await expect(getRadio(page, /^Running club/)).toBeHidden();
  await deviceCalendar.click();
  await expect(getButton(page, `${DEFAULT_CALENDAR_LABEL}: Home`)).toBeVisible();
  await toggleDeviceCalendars();
  await expect(getButton(page, /while your choice is hidden or unavailable$/)).toBeVisible();
});
