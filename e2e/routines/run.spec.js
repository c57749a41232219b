import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import {
  DEVICE_START_MS,
  expect,
  expectAccessible,
  expectSyncStatus,
  getButton,
  getDialog,
  getHeading,
  getNotification,
  getRegion,
  openTab,
  openTool,
} from '../pages/app.js';
import {
  expectPendingTimers,
  expectStatistics,
  pressRunControl,
  SAMPLE_ROUTINES,
  startRun,
  test,
} from '../pages/routines.js';
import { undoChange } from '../pages/tasks.js';

const RUN_START_MS = DEVICE_START_MS + HOUR_MS;

/** Stops the device's date at `offsetMs` after `RUN_START_MS`. Its timers go on running. */
const setRunTime = (page, offsetMs) => page.clock.setFixedTime(RUN_START_MS + offsetMs);

async function reloadAt(page, offsetMs) {
  await expectSyncStatus(page, 'Synced');
  await setRunTime(page, offsetMs);
  await page.reload();
}

test('a run goes through its steps and ends with a summary', async ({ page, openRoutines }) => {
  await openRoutines();
  await expectAccessible(page);
  await setRunTime(page, 0);
  const run = await startRun(page);
  const timer = run.getByRole('timer');
  await expect(getButton(run, 'Back')).toBeDisabled();

  await getButton(run, 'Next').dblclick();
  await expect(run.getByRole('progressbar', { name: 'Step 2 of 4' })).toBeVisible();
  await expect(timer).toHaveText('5:00');
  await expectAccessible(page);
  await setRunTime(page, 70_000);
  await expect(timer).toHaveText('3:50');

  await getButton(run, 'Pause').click();
  await expect(run.getByText('Paused')).toBeVisible();
  await expectPendingTimers(page, []);
  await setRunTime(page, 10 * MINUTE_MS + 70_000);
  await getButton(run, 'Resume').click();
  await expectPendingTimers(page, ['Time’s up: Stretch']);
  await expect(timer).toHaveText('3:50');
  await setRunTime(page, 15 * MINUTE_MS + 20_000);
  await expect(timer).toHaveText('+0:20');
  await expect(run.getByText('Time’s up', { exact: true })).toBeVisible();

  await pressRunControl(run, 'Next', 'Shower and dress');
  await pressRunControl(run, 'Next', 'Pack lunch');
  await pressRunControl(run, 'Back', 'Shower and dress');
  await pressRunControl(run, 'Skip', 'Pack lunch');
  await getButton(run, 'Finish').dblclick();
  await expect(getHeading(run, 'Routine complete')).toBeVisible();
  await expectStatistics(run, ['Done: 3 of 4', 'Skipped: 1', 'Time: 5 min 20 s', 'Streak: 5 days']);
  await expectAccessible(page);

  await getButton(run, 'Done').click();
  await expect(page.getByText('1 of 2 done today')).toBeVisible();
  await getButton(page, 'Done today: Weekday morning').click();
  await pressRunControl(run, 'Run again', 'Drink a glass of water');
});

test('a run survives a reload, and notifies on another screen', async ({ page, openRoutines }) => {
  await openRoutines();
  await setRunTime(page, 0);
  const run = await startRun(page);
  await pressRunControl(run, 'Next', 'Stretch');
  await expectPendingTimers(page, ['Time’s up: Stretch']);
  await setRunTime(page, 2 * MINUTE_MS);
  await page.reload();
  await expect(run.getByRole('timer')).toHaveText('3:00');

  await getButton(run, 'Close').click();
  await openTab(page, 'Today');
  await expect(getButton(page, 'Routines, In progress')).toBeVisible();
  await page.clock.setSystemTime(RUN_START_MS + 2 * MINUTE_MS);
  await page.clock.fastForward(3 * MINUTE_MS);
  await expect(getNotification(page, 'Time’s up: Stretch')).toBeVisible();

  await getButton(page, 'Resume Weekday morning').click();
  await pressRunControl(run, 'Next', 'Shower and dress');
  await getButton(run, 'Close').click();
  await expect(getNotification(page, 'Time’s up: Stretch')).toBeHidden();
  await expectPendingTimers(page, ['Time’s up: Shower and dress']);
});

test('another device continues a run, and stopping it there clears the timer', async ({
  page,
  openRoutines,
  openDevice,
  signIn,
}) => {
  await openRoutines();
  const run = await startRun(page);
  const laptop = await signIn(await openDevice());
  await pressRunControl(run, 'Next', 'Stretch');
  await expectPendingTimers(page, ['Time’s up: Stretch']);

  await expect(laptop.getByText('Step 2 of 4 · Stretch')).toBeVisible();
  await expectPendingTimers(laptop, []);
  await getButton(laptop, 'Resume Weekday morning').click();
  await getButton(laptop, 'Stop early').click();
  await expect(getHeading(run, 'Stopped early')).toBeVisible();
  await expectStatistics(run, ['Done: 1 of 4', 'Skipped: 0', 'Streak: 4 days']);
  await expectPendingTimers(page, []);

  await getButton(laptop, 'Delete run').click();
  await expect(getHeading(page, 'This run was deleted')).toBeVisible();
});

test('stopping can be undone, and an abandoned run does not block the next day', async ({
  page,
  openRoutines,
}) => {
  await openRoutines();
  const run = await startRun(page);
  await pressRunControl(run, 'Next', 'Stretch');
  await pressRunControl(run, 'Stop early', 'Stopped early');
  await undoChange(page, 'Stopped “Weekday morning”');
  await expect(getHeading(run, 'Stretch')).toBeVisible();
  await getButton(run, 'Close').click();
  await expect(page).toHaveURL('/routines');

  await reloadAt(page, DAY_MS);
  await expect(getButton(page, 'Start Weekday morning')).toBeVisible();
  await getButton(page, 'History of Weekday morning').click();
  await expect(page.getByRole('button', { name: /^Yesterday, .*Not finished/ })).toBeVisible();
});

test('Today follows the time of day, and a run after midnight counts for the evening', async ({
  page,
  seedAccount,
  signIn,
}) => {
  await seedAccount({ records: SAMPLE_ROUTINES });
  await signIn(page);
  const card = getRegion(page, 'Today’s routine');
  await expect(getButton(card, 'Start Weekday morning')).toBeVisible();
  await expect(getButton(page, 'Routines, Next: Weekday morning')).toBeVisible();
  await expectAccessible(page);

  // 00:35 on the next date.
  await reloadAt(page, 13.5 * HOUR_MS);
  const run = await startRun(page, 'Lights out');
  await pressRunControl(run, 'Next', 'Brush teeth');
  await pressRunControl(run, 'Next', 'Read');
  await pressRunControl(run, 'Finish', 'Routine complete');
  await getButton(run, 'Done').click();
  await expect(getButton(card, 'Done today: Lights out')).toBeVisible();
  await expect(getButton(page, 'Routines, Evening done')).toBeVisible();
  await expect(page).toHaveURL('/today');

  await reloadAt(page, DAY_MS + 10 * HOUR_MS);
  await expect(getButton(card, 'Start Lights out')).toBeVisible();
  await openTool(page, 'Routines');
  await expect(getButton(page, 'History of Lights out, 1-day streak')).toBeVisible();
});

test('the history shows streaks, and deleting a run changes them', async ({
  page,
  openRoutines,
}) => {
  await openRoutines();
  await getButton(page, 'History of Weekday morning, 4-day streak').click();
  await expect(page).toHaveURL('/routines/history/sample-morning');
  await page.reload();
  const history = getDialog(page, 'History');
  await expectStatistics(history, ['Current streak: 4 days', 'Best streak: 4 days']);
  await expectAccessible(page);

  await history.getByRole('button', { name: /^Sun, Oct 18, .* 4 of 4 done · 25 min$/ }).click();
  const run = getDialog(page, 'Weekday morning');
  await expectStatistics(run, ['Streak: 3 days']);
  await getButton(run, 'Delete run').click();
  await expectStatistics(history, ['Current streak: 1 day', 'Best streak: 2 days']);
  await undoChange(page, 'Deleted a run of “Weekday morning”');
  await expectStatistics(history, ['Current streak: 4 days']);

  await getButton(history, 'Close').click();
  await getButton(page, 'History').click();
  await expect(history.getByRole('button', { name: / done · / })).toHaveCount(9);
});
