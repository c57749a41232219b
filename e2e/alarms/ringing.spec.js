import { MINUTE_MS, SECOND_MS } from '@daysheaf/config';
import {
  answerRing,
  createAlarm,
  expectSounds,
  getAlarmCard,
  getDeviceTime,
  getRingingView,
  openAlarmEditor,
  test,
} from '../pages/alarms.js';
import {
  advanceClockTo,
  chooseMenuItem,
  expect,
  expectAccessible,
  expectLabels,
  expectScreen,
  getButton,
  getCheckbox,
  getDialog,
  getNotification,
  getSwitch,
  getTextbox,
  listPendingRequests,
  readClock,
  setFakeStates,
} from '../pages/app.js';
import { KEY_ENTRY } from '../pages/noteEditor.js';

const RING_MS = getDeviceTime('11:00');
const TEA = createAlarm('tea', { time: '11:00', label: 'Tea', snoozeMin: 5, maxSnoozes: 1 });
const TEA_NAME = '11:00 AM, Tea';
const SNOOZE = 'Snooze 5 min, 1 snooze left';

const expectButtons = (page, labels) => expectLabels(page.getByRole('button'), labels);

async function advanceToRing(page) {
  await advanceClockTo(page, RING_MS);
  await expect(getRingingView(page)).toBeVisible();
}

async function snoozeThenStop(page, expectFormerScreen) {
  await advanceToRing(page);
  await expectButtons(page, [SNOOZE, 'Stop']);
  await answerRing(page, SNOOZE);
  await expectFormerScreen();
  await page.clock.fastForward(5 * MINUTE_MS);
  await answerRing(page, 'Stop');
  await expectFormerScreen();
}

test('acceptance check 7: after its one snooze, an alarm rings with Stop only', async ({
  page,
  openAlarms,
}) => {
  await openAlarms();
  await getButton(page, 'New alarm').click();
  await getTextbox(page, 'Time').fill('11:00');
  await getTextbox(page, 'Snooze minutes').fill('5');
  await getTextbox(page, 'Maximum snoozes').fill('1');
  await page.keyboard.press('Enter');
  const card = getAlarmCard(page, '11:00 AM');
  await expect(card).toContainText('Rings in');

  await advanceToRing(page);
  await expectSounds(page, ['loop']);
  await expectAccessible(page);
  const snoozeStartMs = await readClock(page);
  await answerRing(page, SNOOZE);
  await expectSounds(page, []);
  await expect(card).toContainText(/Snoozed until 11:0\d AM/);
  const snoozeEndMs = (await readClock(page)) + 5 * MINUTE_MS + SECOND_MS;

  await page.clock.pauseAt(snoozeStartMs + 5 * MINUTE_MS - SECOND_MS);
  await expect(getButton(card, 'End snooze')).toBeVisible();
  await expectSounds(page, []);
  await page.clock.resume();
  await advanceClockTo(page, snoozeEndMs);
  await expectButtons(page, ['Stop']);
  await expectSounds(page, ['loop']);
  await answerRing(page, 'Stop');
  await expectSounds(page, []);
  await expect(getSwitch(card, '11:00 AM')).not.toBeChecked();
});

test('an unanswered alarm stops after 5 minutes and is listed as missed', async ({
  page,
  openAlarms,
}) => {
  await openAlarms([TEA]);
  await advanceToRing(page);
  await advanceClockTo(page, RING_MS + 4 * MINUTE_MS);
  await expect(getRingingView(page)).toContainText('11:04 AM');
  await advanceClockTo(page, RING_MS + 5 * MINUTE_MS);
  await expect(getNotification(page, 'Tea')).toContainText(/Missed/);
  await expect(getRingingView(page)).toBeHidden();
  await expectSounds(page, []);
});

test('a ring and its snooze survive a reload, and the snooze can be ended', async ({
  page,
  openAlarms,
}) => {
  await openAlarms([TEA]);
  await advanceToRing(page);
  await page.reload();
  await answerRing(page, SNOOZE);
  const card = getAlarmCard(page, TEA_NAME);
  await expect(card).toContainText('Snoozed until');
  await expect
    .poll(() => listPendingRequests(page))
    .toContainEqual(expect.objectContaining({ category: 'lastAlarm' }));

  await page.reload();
  await getButton(card, 'End snooze').click();
  await expect(getButton(card, 'Skip next')).toBeVisible();
  await advanceClockTo(page, getDeviceTime('11:08'));
  await expect(card).toContainText(/Rings in 23 h (4\d|5[0-2]) min/);
});

test('Snooze and Stop work in front of the lock', async ({ page, openAlarms }) => {
  await openAlarms([TEA, KEY_ENTRY], { profile: { lockEnabled: true } });
  await setFakeStates(page, { biometrics: 'failure' });
  await chooseMenuItem(page, 'Lock');
  await expectScreen(page, 'Daysheaf is locked');
  await snoozeThenStop(page, () => expectScreen(page, 'Daysheaf is locked'));
});

test('Snooze and Stop work in front of the paywall', async ({
  page,
  seedAccount,
  submitSignInForm,
}) => {
  await seedAccount({ records: [TEA], plan: { plan: 'monthly', status: 'expired', expiresAt: 1 } });
  await page.clock.setSystemTime(getDeviceTime('10:05'));
  await page.goto('/sign-in');
  await submitSignInForm(page);
  const expectPaywall = () => expect(getButton(page, /^Restore/)).toBeVisible();
  await expectPaywall();
  await snoozeThenStop(page, expectPaywall);
});

test('Snooze and Stop work in front of an editor and its dialog', async ({ page, openAlarms }) => {
  await openAlarms([TEA]);
  const editor = await openAlarmEditor(page, TEA_NAME);
  await getTextbox(editor, 'Label').fill('Coffee');
  await getButton(editor, 'Cancel').click();
  await snoozeThenStop(page, () => expect(getDialog(page, 'Discard your changes?')).toBeVisible());
  await getButton(page, 'Keep editing').click();
  await expect(getTextbox(editor, 'Label')).toHaveValue('Coffee');
});

test('typing, Escape and Back do not answer a ring', async ({ page, openAlarms }) => {
  await openAlarms([TEA]);
  const editor = await openAlarmEditor(page, TEA_NAME);
  await getTextbox(editor, 'Label').fill('Green');
  await advanceToRing(page);
  await expect(getButton(page, 'Stop')).toBeEnabled();
  for (const key of ['Space', 't', 'Enter', 'Escape']) await page.keyboard.press(key);
  await page.keyboard.press('Tab');
  await expect(getButton(page, SNOOZE)).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getTextbox(editor, 'Label')).toHaveValue('Green');

  await page.clock.fastForward(5 * MINUTE_MS + SECOND_MS);
  await expectButtons(page, ['Stop']);
  await page.goBack();
  await expect(page).toHaveURL(/\/alarms$/);
  await answerRing(page, 'Stop');
});

test('a double press answers only one of two simultaneous alarms', async ({ page, openAlarms }) => {
  await openAlarms([TEA, createAlarm('walk', { time: '11:00', label: 'Walk' })]);
  await advanceToRing(page);
  await expect(getButton(page, 'Stop')).toBeEnabled();
  await page.clock.pauseAt(RING_MS + 2 * MINUTE_MS);
  await getButton(page, 'Stop').dblclick({ delay: 100 });
  await page.clock.resume();
  await expect(getRingingView(page).getByRole('heading')).toHaveText('Walk');
  await answerRing(page, 'Stop');
});

test('blocked audio is explained, and starts at the first key', async ({ page, openAlarms }) => {
  await openAlarms([TEA]);
  await page.evaluate(() => (window.isAudioBlocked = true));
  await advanceToRing(page);
  await expect(page.getByText(/keeping the sound off/)).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(() => (window.isAudioBlocked = false));
  await page.keyboard.press('a');
  await expectSounds(page, ['loop']);
  await expect(page.getByText(/keeping the sound off/)).toBeHidden();
});

test('only one of two tabs rings, and the other can stop it', async ({
  context,
  page,
  openAlarms,
}) => {
  await openAlarms([TEA]);
  const otherTab = await context.newPage();
  await otherTab.goto('/alarms');
  const otherCard = getAlarmCard(otherTab, TEA_NAME);
  await expect(otherCard).toContainText('Rings in');
  // The new tab takes the lead once it has started, and a key returns it.
  await expect.poll(() => listPendingRequests(otherTab)).not.toEqual([]);
  await expect.poll(() => listPendingRequests(page)).toEqual([]);
  await page.keyboard.press('Shift');
  await expect.poll(() => listPendingRequests(otherTab)).toEqual([]);

  await advanceToRing(page);
  await expect(otherCard).toContainText('Ringing now');
  await expectSounds(page, ['loop']);
  await expectSounds(otherTab, []);
  await answerRing(page, SNOOZE);
  await expect(otherCard).toContainText('Snoozed until');

  await page.clock.fastForward(6 * MINUTE_MS);
  await expect(getRingingView(page)).toBeVisible();
  await getButton(otherCard, 'Stop').click();
  await expect(getRingingView(page)).toBeHidden();
});

test('saving an alarm whose time has just passed does not ring it', async ({
  page,
  openAlarms,
}) => {
  await openAlarms();
  await getButton(page, 'New alarm').click();
  await getTextbox(page, 'Time').fill('10:58');
  await getCheckbox(page, 'Tuesday').click();
  await advanceClockTo(page, RING_MS);
  await getButton(page, 'Save').click();
  await expect(getAlarmCard(page, '10:58 AM')).toContainText('Rings in 7 days');
  await expect(getRingingView(page)).toBeHidden();
});

test('no alarm rings on a device where alarms are switched off', async ({ page, openAlarms }) => {
  await openAlarms([TEA]);
  await getSwitch(page, 'Ring on this device').click();
  await expect(page.getByText('Alarms don’t ring on this device.')).toBeVisible();
  await expectAccessible(page);
  await advanceClockTo(page, RING_MS);
  await expect(getAlarmCard(page, TEA_NAME)).toContainText('Ringing now, but not on this device');
  await expectSounds(page, []);

  await advanceClockTo(page, RING_MS + 10 * MINUTE_MS);
  await getButton(page, 'Turn on').click();
  await expect(getSwitch(page, 'Ring on this device')).toBeChecked();
  await advanceClockTo(page, getDeviceTime('11:00', 21));
  await expect(getRingingView(page)).toBeVisible();
});

test.describe('without the service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('an alarm rings and stops when no lazy code loads', async ({
    page,
    pageProblems,
    openAlarms,
  }) => {
    await openAlarms([TEA]);
    pageProblems.allow(/Failed to load resource|ERR_FAILED/);
    const html = await (await page.request.get('/today')).text();
    const isLazyChunk = ({ pathname }) => pathname.endsWith('.js') && !html.includes(pathname);
    await page.route(isLazyChunk, (route) => route.abort());
    await page.goto('/today');
    await expectScreen(page, 'Today');

    await advanceToRing(page);
    await expectSounds(page, ['loop']);
    await answerRing(page, 'Stop');
    await expectSounds(page, []);
  });
});
