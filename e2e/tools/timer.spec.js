import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@daysheaf/config';
import { answerRing, expectSounds, getRingingView } from '../pages/alarms.js';
import {
  advanceClockTo,
  chooseMenuItem,
  expect,
  expectAccessible,
  expectScreen,
  getButton,
  getDialog,
  getNotification,
  getRegion,
  getTextbox,
  listPendingRequests,
  openTab,
  openTool,
  readClock,
  setFakeStates,
} from '../pages/app.js';
import { KEY_ENTRY } from '../pages/noteEditor.js';
import { getTimerCard, startTimer, test } from '../pages/timer.js';

const getDigits = (page, name) => getTimerCard(page, name).getByRole('timer');
const pressOnCard = (page, name, label) => getButton(getTimerCard(page, name), label).click();
const advanceClockBy = async (page, delayMs) =>
  advanceClockTo(page, (await readClock(page)) + delayMs);
const expectPendingTitles = (page, titles) =>
  expect
    .poll(async () => (await listPendingRequests(page)).map(({ title }) => title).sort())
    .toEqual(titles);

test('several timers count down at once, and each is paused, extended and restarted alone', async ({
  page,
  openTimer,
}) => {
  await openTimer();
  await expect(page.getByText('No timers running')).toBeVisible();
  await expectAccessible(page);
  const startMs = (await readClock(page)) + MINUTE_MS;
  await page.clock.setFixedTime(startMs);
  await getButton(page, 'Start 10 min').dblclick();
  await startTimer(page, { Hours: '1', Minutes: '5', Seconds: '30', Name: 'Bread' });
  await expect(page.getByRole('timer')).toHaveText(['1:05:30', '10:00']);

  await page.clock.setFixedTime(startMs + 90 * SECOND_MS);
  await expect(page.getByRole('timer')).toHaveText(['1:04:00', '8:30']);
  await expect(getTimerCard(page, 'Bread')).toContainText(/Ends 11:1\d AM/);
  await pressOnCard(page, 'Bread', 'Pause');
  await expectPendingTitles(page, ['Time’s up: 10 min timer']);
  await page.clock.setFixedTime(startMs + 5 * MINUTE_MS);
  await expect(page.getByRole('timer')).toHaveText(['1:04:00', '5:00']);
  await expect(getTimerCard(page, '10 min timer').getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    '300',
  );
  await expectAccessible(page);

  await pressOnCard(page, 'Bread', 'Restart');
  await expect(getDigits(page, 'Bread')).toHaveText('1:05:30');
  await getButton(page, 'Undo').click();
  await pressOnCard(page, 'Bread', '+1 min');
  await pressOnCard(page, '10 min timer', 'Restart');
  await expect(page.getByRole('timer')).toHaveText(['1:05:00', '10:00']);
  await pressOnCard(page, 'Bread', 'Resume');
  await page.clock.setFixedTime(startMs + 6 * MINUTE_MS);
  await expect(page.getByRole('timer')).toHaveText(['1:04:00', '9:00']);
  await expectPendingTitles(page, ['Time’s up: 10 min timer', 'Time’s up: Bread']);
});

test('a timer is renamed, deleted with Undo, and started again from Recent', async ({
  page,
  openTimer,
}) => {
  await openTimer();
  await getButton(page, 'Start 30 min').click();
  await getButton(page, 'Rename 30 min timer').click();
  await getTextbox(page, 'Name').fill('Laundry');
  await page.keyboard.press('Enter');
  await expectPendingTitles(page, ['Time’s up: Laundry']);

  await pressOnCard(page, 'Laundry', 'Delete');
  await getButton(page, 'Undo').click();
  await expect(getTimerCard(page, 'Laundry')).toBeVisible();
  await pressOnCard(page, 'Laundry', 'Delete');
  await expectPendingTitles(page, []);

  await getButton(getRegion(page, 'Recent'), 'Start Laundry, 30 min').click();
  await expect(getDigits(page, 'Laundry')).toHaveText(/^(30:00|29:\d\d)$/);
  await getButton(page, 'Clear').click();
  await expect(getRegion(page, 'Recent')).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(getRegion(page, 'Recent')).toContainText('Laundry');
});

test('each limit has its message, and the input stays', async ({ page, openTimer }) => {
  await openTimer();
  await getButton(page, 'Set a timer').click();
  const dialog = getDialog(page, 'New timer');
  await expect(getTextbox(dialog, 'Minutes')).toBeFocused();
  for (const [label, text, message] of [
    ['Minutes', '0', 'Set at least 1 second.'],
    ['Minutes', 'ten', 'Enter the minutes as a whole number.'],
    ['Minutes', '6000', 'A timer can run for up to 99 hours.'],
    ['Name', 'a'.repeat(101), 'Name can have up to 100 characters.'],
  ]) {
    await getTextbox(dialog, label).fill(text);
    await getButton(dialog, 'Start').click();
    await expect(dialog.getByRole('alert').last()).toHaveText(message);
    await expect(getTextbox(dialog, label)).toHaveValue(text);
  }
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await getButton(page, 'Discard').click();

  for (let count = 0; count < 11; count += 1) await getButton(page, 'Start 1 h').click();
  await expect(
    page.getByText('You can have up to 10 timers. Stop or delete one first.'),
  ).toBeVisible();
  await expect(page.getByRole('timer')).toHaveCount(10);
});

test('two timers ring with one sound in front of another screen’s editor', async ({
  page,
  openTimer,
}) => {
  await openTimer();
  await startTimer(page, { Minutes: '10', Name: 'Pasta' });
  await startTimer(page, { Minutes: '11', Name: 'Sauce' });
  await openTab(page, 'Today');
  await expect(getButton(page, /^Timer, Next ends 10:1\d AM$/)).toBeVisible();
  await openTool(page, 'Tasks');
  await getButton(page, 'New task').click();
  await getTextbox(page, 'Title').fill('Buy basil');

  await advanceClockBy(page, 11 * MINUTE_MS + SECOND_MS);
  await expect(getRingingView(page)).toContainText('Also ended: Sauce');
  await expectSounds(page, ['loop']);
  await expectAccessible(page);
  await getButton(getRingingView(page), '+1 min').click();
  await expect(getRingingView(page).getByRole('heading')).toHaveText('Sauce');
  await advanceClockBy(page, MINUTE_MS + SECOND_MS);
  await answerRing(page, 'Stop all');

  await expectSounds(page, []);
  await expectPendingTitles(page, []);
  await expect(getTextbox(page, 'Title')).toHaveValue('Buy basil');
  await expect(getRegion(page, 'Notifications')).toBeHidden();
});

test('a timer rings at its second in front of the lock', async ({ page, openTimer }) => {
  await openTimer({ records: [KEY_ENTRY], profile: { lockEnabled: true } });
  await getButton(page, 'Start 10 min').click();
  await expectPendingTitles(page, ['Time’s up: 10 min timer']);
  const [{ trigger }] = await listPendingRequests(page);
  await setFakeStates(page, { biometrics: 'failure' });
  await chooseMenuItem(page, 'Lock');
  await expectScreen(page, 'Daysheaf is locked');

  await page.clock.pauseAt(trigger.fireAt - 2 * SECOND_MS);
  await expect(getRingingView(page)).toBeHidden();
  await page.clock.runFor(2 * SECOND_MS);
  await expect(getRingingView(page)).toBeVisible();
  await page.clock.resume();
  await expectSounds(page, ['loop']);
  await answerRing(page, 'Stop');
  await expectScreen(page, 'Daysheaf is locked');
});

test('an unanswered timer falls silent after 5 minutes, and stays until it is stopped', async ({
  page,
  openTimer,
}) => {
  await openTimer();
  await startTimer(page, { Minutes: '10', Name: 'Tea' });
  await advanceClockBy(page, 10 * MINUTE_MS + SECOND_MS);
  await expectSounds(page, ['loop']);
  await advanceClockBy(page, 5 * MINUTE_MS);
  await expect(getTimerCard(page, 'Tea')).toContainText(/Ended [56] min ago/);
  await expectSounds(page, []);
  await expect(getNotification(page, 'Time’s up: Tea')).toContainText('Missed');
  await expectAccessible(page);

  await getButton(getNotification(page, 'Time’s up: Tea'), 'Stop').click();
  await expect(page.getByText('No timers running')).toBeVisible();
  await expect(getRegion(page, 'Notifications')).toBeHidden();
});

test('timers survive a reload, and one that ended long ago is silent', async ({
  page,
  openTimer,
}) => {
  await openTimer();
  await startTimer(page, { Minutes: '10', Name: 'Tea' });
  await startTimer(page, { Minutes: '20', Name: 'Rice' });
  await pressOnCard(page, 'Rice', 'Pause');
  await expectPendingTitles(page, ['Time’s up: Tea']);
  const pausedText = await getDigits(page, 'Rice').textContent();
  await expect(page).toHaveURL(/\/timer$/);
  await page.reload();
  await expect(getDigits(page, 'Tea')).toHaveText(/^(10:00|[89]:\d\d)$/);
  await expectPendingTitles(page, ['Time’s up: Tea']);

  const laterMs = (await readClock(page)) + 3 * HOUR_MS;
  await page.goto('about:blank');
  await page.clock.setSystemTime(laterMs);
  await page.goto('/timer');
  await expect(getTimerCard(page, 'Tea')).toContainText(/Ended 2 h 5\d min ago/);
  await expect(getDigits(page, 'Rice')).toHaveText(pausedText);
  await expect(getNotification(page, 'Time’s up: Tea')).toBeVisible();
  await expectSounds(page, []);
  await pressOnCard(page, 'Tea', 'Stop');
  await expect(getRegion(page, 'Notifications')).toBeHidden();
});

test('two tabs agree, only one rings, and the other can stop it', async ({
  context,
  page,
  openTimer,
}) => {
  await openTimer();
  await startTimer(page, { Minutes: '10', Name: 'Tea' });
  const otherTab = await context.newPage();
  await otherTab.goto('/timer');
  await expectPendingTitles(otherTab, ['Time’s up: Tea']);
  await getButton(otherTab, 'Start 1 h').click();
  await expect(getTimerCard(page, '1 h timer')).toBeVisible();
  await pressOnCard(page, '1 h timer', 'Pause');
  await expect(getTimerCard(otherTab, '1 h timer')).toContainText('Paused');
  await expectPendingTitles(otherTab, []);
  await expectPendingTitles(page, ['Time’s up: Tea']);

  await advanceClockBy(page, 10 * MINUTE_MS + SECOND_MS);
  await expectSounds(page, ['loop']);
  await expect(getTimerCard(otherTab, 'Tea')).toContainText('Ended');
  await expectSounds(otherTab, []);
  await pressOnCard(otherTab, 'Tea', 'Stop');
  await expect(getRingingView(page)).toBeHidden();
  await expectSounds(page, []);
  await expectSounds(otherTab, []);
});

test('a timer is not on a second device', async ({ page, openDevice, openTimer, signIn }) => {
  await openTimer();
  await startTimer(page, { Minutes: '30', Name: 'Tea' });
  const otherDevice = await signIn(await openDevice());
  await openTool(otherDevice, 'Timer');

  await expect(otherDevice.getByText('No timers running')).toBeVisible();
  await expect(getRegion(otherDevice, 'Recent')).toBeHidden();
  await expectPendingTitles(otherDevice, []);
});
