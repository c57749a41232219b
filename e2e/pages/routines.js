import { createSampleRoutines } from '../../dev/sampleData/index.js';
import {
  DEVICE_START_MS,
  expect,
  getButton,
  getDialog,
  getHeading,
  listPendingRequests,
  openTool,
  test as appTest,
} from './app.js';

/** "Weekday morning" with a 4-day streak, and "Lights out", whose streak has ended. */
export const SAMPLE_ROUTINES = createSampleRoutines({
  nowMs: DEVICE_START_MS,
  timeZone: 'America/New_York',
});

export const test = appTest.extend({
  /** Opens the Routines screen of a new account. */
  openRoutines: ({ page, seedAccount, signIn }, use) =>
    use(async (records = SAMPLE_ROUTINES) => {
      await seedAccount({ records });
      await signIn(page);
      await openTool(page, 'Routines');
    }),
});

/** Starts a routine and returns its Run screen. */
export async function startRun(page, name = 'Weekday morning') {
  await getButton(page, `Start ${name}`).click();
  await expect(page).toHaveURL(/\/run\//);
  return getDialog(page, name);
}

/** Presses a control of the Run screen, and waits for the heading that follows. */
export async function pressRunControl(run, label, expectedHeading) {
  await getButton(run, label).click();
  await expect(getHeading(run, expectedHeading)).toBeVisible();
}

/** Asserts tiles such as `Skipped: 1`. */
export async function expectStatistics(scope, names) {
  for (const name of names) {
    await expect(scope.getByRole('group', { name, exact: true })).toBeVisible();
  }
}

/** Asserts the titles of the timer notifications that the device has scheduled. */
export const expectPendingTimers = (page, titles) =>
  expect
    .poll(async () => {
      const requests = await listPendingRequests(page);
      return requests.filter(({ kind }) => kind === 'timer').map(({ title }) => title);
    })
    .toEqual(titles);
