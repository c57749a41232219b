import { DAY_MS } from '@daysheaf/config';
import { createSampleWeek } from '../../dev/sampleData/index.js';
import { expect, test as baseTest } from '../support/fixtures.js';

export { expect, expectAccessible } from '../support/fixtures.js';

/** The time at which a device's clock starts: a Tuesday morning in the browsers' time zone. */
export const DEVICE_START_MS = Date.parse('2026-10-20T10:05:00-04:00');
export const SAMPLE_WEEK = createSampleWeek({
  nowMs: DEVICE_START_MS,
  timeZone: 'America/New_York',
});

const matchTitle = (title) => new RegExp(`^${title}(, \\d+ unread)?$`);
const createRoleGetter = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });
export const getButton = createRoleGetter('button');
export const getCheckbox = createRoleGetter('checkbox');
export const getDialog = createRoleGetter('dialog');
export const getHeading = createRoleGetter('heading');
export const getRadio = createRoleGetter('radio');
export const getRegion = createRoleGetter('region');
export const getSwitch = createRoleGetter('switch');
export const getTextbox = createRoleGetter('textbox');

export const expectScreen = (page, name) =>
  expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
export const expectSyncStatus = (page, status) =>
  expect(getButton(page, `Sync status: ${status}`)).toBeVisible();

/** Asserts the accessible labels, in document order, of all elements that `locator` matches. */
export const expectLabels = (locator, labels) =>
  expect
    .poll(() => locator.evaluateAll((elements) => elements.map((element) => element.ariaLabel)))
    .toEqual(labels);

/** Returns a tab of the bottom bar or the sidebar, whatever its unread count. */
export const getTab = (page, title) =>
  page.getByRole('navigation').getByRole('tab', { name: matchTitle(title) });

export const getToolTiles = (page) =>
  getRegion(page, 'Tools').getByRole('button', { name: /^(?!Edit tools$)/ });

export async function openTab(page, name) {
  await getTab(page, name).click();
  await expectScreen(page, name);
}

/** Opens a tool from its tab or, if a narrow window has none for it, from More. */
export async function openTool(page, name) {
  await expect(getTab(page, 'Today')).toBeVisible();
  if (await getTab(page, name).isVisible()) return openTab(page, name);
  await getTab(page, 'More').click();
  await getButton(getDialog(page, 'More tools'), matchTitle(name)).click();
  await expectScreen(page, name);
}

/** Returns the card of a notification that the app itself shows. */
export const getNotification = (page, name) =>
  getRegion(page, 'Notifications').getByRole('group', { name, exact: true });

export async function chooseMenuItem(page, name) {
  await getButton(page, 'Menu').click();
  await getButton(getDialog(page, 'Menu'), name).click();
}

export const listPendingRequests = (page) =>
  page.evaluate(() => window.daysheafFakes.notifier.listPending());

export const readClock = (page) => page.evaluate(() => Date.now());

/** Moves an installed clock to `time` (epoch milliseconds or ISO), and fires the due timers. */
export async function advanceClockTo(page, time) {
  // The jump would fire expo-font's timeout for a font that is still loading.
  await page.evaluate(() => document.fonts.ready.then(() => {}));
  const targetMs = new Date(time).getTime();
  // `fastForward` takes a 32-bit duration.
  const earliestMs = targetMs - DAY_MS;
  if ((await readClock(page)) < earliestMs) await page.clock.setSystemTime(earliestMs);
  await page.clock.fastForward(Math.max(targetMs - (await readClock(page)), 0));
}

/** Sets states of the device fakes for this browser only. */
export const setFakeStates = (page, states) =>
  page.evaluate((json) => localStorage.setItem('daysheaf.fakes', json), JSON.stringify(states));

export const test = baseTest.extend({
  /** Completes the e-mail and code steps of the sign-in screen. */
  submitSignInForm: ({ control, email }, use) =>
    use(async (page) => {
      await control.clearSignInLimits(email);
      await getTextbox(page, 'Email address').fill(email);
      await page.keyboard.press('Enter');
      await getTextbox(page, '6-digit code').fill(await control.waitForSignInCode(email));
    }),

  /** Signs in to a seeded account and waits for the first sync. */
  signIn: ({ submitSignInForm }, use) =>
    use(async (page, { deviceTimeMs = DEVICE_START_MS } = {}) => {
      await page.clock.setSystemTime(deviceTimeMs);
      await page.goto('/sign-in');
      await submitSignInForm(page);
      await expectScreen(page, 'Today');
      await expectSyncStatus(page, 'Synced');
      return page;
    }),
});
