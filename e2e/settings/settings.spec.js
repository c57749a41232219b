import {
  chooseMenuItem,
  expect,
  expectAccessible,
  expectLabels,
  getButton,
  getRadio,
  getSwitch,
  getTextbox,
  getToolTiles,
  openTab,
  SAMPLE_WEEK,
  test,
} from '../pages/app.js';
import { openTaskEditor } from '../pages/tasks.js';

test.beforeEach(async ({ page, seedAccount, signIn }) => {
  await seedAccount({ records: SAMPLE_WEEK });
  await signIn(page);
  await chooseMenuItem(page, 'Settings');
});

test('focus, pinned tools and wake time take effect', async ({ page }) => {
  await getRadio(page, 'Work').click();
  await getButton(page, /^Pin and reorder tools/).click();
  await getSwitch(page, 'Pin Tasks').click();
  await getButton(page, 'Close').click();
  await getButton(page, /^Wake time/).click();
  await getTextbox(page, 'Wake time').fill('6:45');
  await getButton(page, 'Save').click();
  await expectAccessible(page);

  await openTab(page, 'Today');
  await expectLabels(page.getByRole('region'), ['Schedule', 'Overdue', 'Due today', 'Tools']);
  await expect(getToolTiles(page).first()).toHaveAccessibleName(/^Tasks/);
  await expect(getRadio(await openTaskEditor(page, 'Water the plants'), /^6:45/)).toBeVisible();
});

test('the dark appearance survives a reload and keeps its contrast', async ({ page }) => {
  await getRadio(page, 'Dark').click();
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByRole('banner')).toHaveCSS('background-color', 'rgb(30, 30, 30)');
  for (const name of ['Today', 'Calendar', 'Tasks']) {
    await openTab(page, name);
    await expectAccessible(page);
  }
});
