import { MINUTE_MS, SECOND_MS } from '@daysheaf/config';
import { answerRing, expectSounds, getRingingView } from '../pages/alarms.js';
import {
  advanceClockTo,
  chooseMenuItem,
  expect,
  expectScreen,
  getButton,
  getDialog,
  getTextbox,
  listPendingRequests,
  openTool,
  readClock,
} from '../pages/app.js';
import { clickKeys, expectDisplay, openHistory } from '../pages/calculator.js';
import { buildGoal, buildGoalEntries, expectPercent, getGoalCard } from '../pages/goals.js';
import { createListRecords, getItemInput } from '../pages/shopping.js';
import { startTimer, test } from '../pages/timer.js';

test('the next user of a tab finds nothing of the previous one', async ({
  page,
  control,
  email,
  openTimer,
}) => {
  const goal = buildGoal('Run');
  const records = [goal, ...buildGoalEntries(goal, [5]), ...createListRecords('Party', ['Gin'])];
  await openTimer({ records });
  await startTimer(page, { Minutes: '30', Name: 'Roast' });
  await openTool(page, 'Stopwatch');
  await getButton(page, 'Start').click();
  await openTool(page, 'Shopping');
  await getItemInput(page).fill('Ginger');
  await openTool(page, 'Calculator');
  await clickKeys(page, '41+1=7');
  await chooseMenuItem(page, 'Sign out');
  await getButton(getDialog(page, 'Sign out?'), 'Sign out').click();

  const otherEmail = `other-${email}`;
  await control.seedAccount({ email: otherEmail, records: [goal] });
  await getTextbox(page, 'Email address').fill(otherEmail);
  await page.keyboard.press('Enter');
  await getTextbox(page, '6-digit code').fill(await control.waitForSignInCode(otherEmail));

  await openTool(page, 'Goals');
  await expectPercent(getGoalCard(page, 'Run'), 0);
  await openTool(page, 'Shopping');
  await expect(page.getByText('This list is empty')).toBeVisible();
  await expect(getItemInput(page)).toHaveValue('');
  await openTool(page, 'Stopwatch');
  await expect(getButton(page, 'Start')).toBeVisible();
  await openTool(page, 'Timer');
  await expect(page.getByText('No timers running')).toBeVisible();
  await expect(page.getByText('Roast')).toBeHidden();
  expect(await listPendingRequests(page)).toEqual([]);
  await openTool(page, 'Calculator');
  await expectDisplay(page, '0', '');
  await expect((await openHistory(page)).getByRole('listitem')).toHaveCount(0);
});

test('a timer rings in front of a nested dialog, which returns with its text', async ({
  page,
  openTimer,
}) => {
  await openTimer({ records: [buildGoal('Run')] });
  await startTimer(page, { Minutes: '10' });
  await openTool(page, 'Goals');
  await getButton(page, 'Open Run').click();
  await getButton(page, 'Log progress').click();
  await getTextbox(page, 'Amount (km)').fill('2.5');

  await advanceClockTo(page, (await readClock(page)) + 10 * MINUTE_MS + SECOND_MS);
  await expect(getRingingView(page)).toBeVisible();
  await answerRing(page, 'Stop');
  await expectSounds(page, []);
  await expect(getTextbox(page, 'Amount (km)')).toHaveValue('2.5');
});

test('a timer rings in front of the paywall', async ({ page, control, email, openTimer }) => {
  await openTimer();
  await startTimer(page, { Minutes: '10' });
  await control.setBillingMode(email, 'expired', { notifyBackend: true });
  await expectScreen(page, 'Your plan has ended');

  await advanceClockTo(page, (await readClock(page)) + 10 * MINUTE_MS + SECOND_MS);
  await expectSounds(page, ['loop']);
  await answerRing(page, 'Stop');
  await expectSounds(page, []);
  await expectScreen(page, 'Your plan has ended');
});
