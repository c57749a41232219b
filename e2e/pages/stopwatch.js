import { getButton, getRegion, openTool, readClock, test as appTest } from './app.js';

export const test = appTest.extend({
  /** Opens the Stopwatch screen of a new account. `options` go to `signIn`. */
  openStopwatch: ({ page, seedAccount, signIn }, use) =>
    use(async (options) => {
      await seedAccount({});
      await signIn(page, options);
      await openTool(page, 'Stopwatch');
    }),
});

export const getTime = (page) => page.getByRole('timer');
export const getLapRows = (page) => getRegion(page, 'Laps').getByRole('group');

/** Moves the device's date by `offsetMs` and stops it there. Its timers go on running. */
export async function shiftDate(page, offsetMs) {
  await page.clock.setFixedTime((await readClock(page)) + offsetMs);
}

/** Stops the device's date, starts the stopwatch, and records a lap after each duration. */
export async function recordLaps(page, durationsMs) {
  await shiftDate(page, 0);
  await getButton(page, 'Start').click();
  for (const durationMs of durationsMs) {
    await shiftDate(page, durationMs);
    await getButton(page, 'Lap').click();
  }
}
