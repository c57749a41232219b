import {
  chooseMenuItem,
  expect,
  expectAccessible,
  expectLabels,
  expectScreen,
  expectSyncStatus,
  getButton,
  getCheckbox,
  getDialog,
  getSwitch,
  getTab,
  getToolTiles,
  openTool,
  test,
} from '../pages/app.js';
import { dragPointer } from '../pages/calendarGrid.js';

const SMALL_PHONE = { width: 360, height: 640 };
const SMALL_DESKTOP = { width: 1280, height: 720 };
const MENU_TITLES = ['Accounts', 'Trash', 'Settings'];

const listTitles = (locator) =>
  locator.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel.split(',')[0]));
const listBoxes = (locator) =>
  locator.evaluateAll((elements) => elements.map((each) => each.getBoundingClientRect().toJSON()));
const getTabs = (page) => page.getByRole('navigation').getByRole('tab');

async function openEditor(page) {
  await getButton(page, 'Edit tools').click();
  const editor = getDialog(page, 'Edit tools');
  await expect(editor).toBeVisible();
  return editor;
}

/** Asserts that the grid starts with `firstTitles`, and that the navigation has the grid's order. */
async function expectOrder(page, firstTitles) {
  const listTileTitles = () => listTitles(getToolTiles(page));
  await expect
    .poll(async () => (await listTileTitles()).slice(0, firstTitles.length))
    .toEqual(firstTitles);
  const titles = await listTileTitles();
  if (!(await getTab(page, 'More').isVisible())) {
    await expectLabels(getTabs(page), ['Today', ...titles, ...MENU_TITLES]);
    return;
  }
  await expectLabels(getTabs(page), ['Today', ...titles.slice(0, 3), 'More']);
  await getTab(page, 'More').click();
  await expectLabels(getDialog(page, 'More tools').getByRole('button'), [
    'Close',
    ...titles.slice(3),
  ]);
  await page.keyboard.press('Escape');
}

async function expectFullyVisible(locator) {
  for (const element of await locator.all()) await expect(element).toBeInViewport({ ratio: 0.99 });
  const sizes = (await listBoxes(locator)).flatMap(({ width, height }) => [width, height]);
  expect(sizes).not.toEqual([]);
  expect(Math.min(...sizes)).toBeGreaterThanOrEqual(44);
}

test.describe('with a plan', () => {
  test.beforeEach(async ({ page, seedAccount, signIn }) => {
    await seedAccount();
    await signIn(page);
  });

  test('a pin and a drag survive a reload and reach a second device', async ({
    page,
    openDevice,
    signIn,
  }) => {
    const editor = await openEditor(page);
    await getSwitch(editor, 'Pin Notes').dblclick();
    await expectLabels(editor.getByRole('switch', { checked: true }), ['Pin Notes']);
    const from = await getButton(editor, 'Reorder Tasks').boundingBox();
    const to = await getButton(editor, 'Reorder Calendar').boundingBox();
    const start = { x: from.x + from.width / 2, y: from.y + from.height / 2 };
    await dragPointer(page, start, { y: to.y - from.y, isImmediate: true });
    await expectAccessible(page);
    await getButton(editor, 'Close').click();
    const expectedTitles = ['Notes', 'Tasks', 'Calendar', 'Mail', 'Reminders'];
    await expectOrder(page, expectedTitles);

    await expectSyncStatus(page, 'Synced');
    await page.reload();
    await expectOrder(page, expectedTitles);
    await expect(getToolTiles(page).first()).toHaveAccessibleName(/^Notes, pinned/);
    await expectOrder(await signIn(await openDevice()), expectedTitles);
  });

  test('the keyboard pins and moves a tool, which keeps the focus in view', async ({ page }) => {
    await page.setViewportSize({ ...page.viewportSize(), height: 480 });
    await getButton(page, 'Edit tools').press('Enter');
    const editor = getDialog(page, 'Edit tools');
    await getSwitch(editor, 'Pin Routines').press('Space');
    await expect(editor.getByRole('switch').first()).toBeFocused();
    await expect(getSwitch(editor, 'Pin Routines')).toBeInViewport({ ratio: 0.9 });

    await page.keyboard.press('Shift+Tab');
    for (let index = 1; index <= 6; index += 1) {
      await page.keyboard.press('ArrowDown');
      await expect(editor.getByRole('listitem').nth(index)).toContainText('Routines');
    }
    await expect(getButton(editor, 'Reorder Routines')).toBeFocused();
    await expect(getButton(editor, 'Reorder Routines')).toBeInViewport({ ratio: 0.9 });
    await expect(getSwitch(editor, 'Pin Routines')).not.toBeChecked();
    await getButton(editor, 'Reorder Mail').press('ArrowUp');
    await page.keyboard.press('Escape');
    await expectOrder(page, ['Mail', 'Calendar', 'Tasks']);
  });

  test('Settings opens the editor, whose default order keeps the pins and has Undo', async ({
    page,
  }) => {
    await chooseMenuItem(page, 'Settings');
    await getButton(page, /^Pin and reorder tools/).click();
    const editor = getDialog(page, 'Edit tools');
    const restoreButton = getButton(editor, 'Restore default order');
    await expect(restoreButton).toBeDisabled();
    await getSwitch(editor, 'Pin Tasks').click();
    await getButton(editor, 'Reorder Alarms').click();
    await getButton(page, 'Move to the top').click();
    const firstRow = editor.getByRole('listitem').first();
    await expect(firstRow).toContainText('Alarms');

    await restoreButton.click();
    await expect(firstRow).toContainText('Tasks');
    await getButton(editor, 'Undo').click();
    await expect(firstRow).toContainText('Alarms');
    await restoreButton.click();
    await getButton(editor, 'Close').click();
    await expect(page.getByText('Pinned: Tasks, Alarms')).toBeVisible();
    await openTool(page, 'Today');
    await expectOrder(page, ['Tasks', 'Alarms', 'Calendar', 'Mail']);
  });

  test('a pin and a move on two offline devices both count', async ({
    page,
    openDevice,
    signIn,
    setBackendReachable,
  }) => {
    const devices = [page, await signIn(await openDevice())];
    for (const device of devices) await setBackendReachable(device, false);
    await getSwitch(await openEditor(devices[0]), 'Pin Alarms').click();
    await getButton(await openEditor(devices[1]), 'Reorder Mail').press('ArrowUp');
    for (const device of devices) {
      await device.keyboard.press('Escape');
      await setBackendReachable(device, true);
    }
    for (const device of devices) await expectOrder(device, ['Alarms', 'Mail', 'Calendar']);
  });

  test('the tiles have one width, and More and the sidebar need no scrolling', async ({ page }) => {
    for (const viewport of [SMALL_DESKTOP, { width: 900, height: 720 }, SMALL_PHONE]) {
      await page.setViewportSize(viewport);
      await expect(getTab(page, viewport === SMALL_PHONE ? 'More' : 'Settings')).toBeVisible();
      await expectFullyVisible(getTabs(page));
      const widths = (await listBoxes(getToolTiles(page))).map(({ width }) => width);
      expect(Math.max(...widths) - Math.min(...widths)).toBeLessThan(1);
    }
    await getTab(page, 'More').click();
    await expect(getDialog(page, 'More tools')).toBeVisible();
    await expectFullyVisible(getDialog(page, 'More tools').getByRole('button'));
    await expectAccessible(page);
  });

  test('each tool opens from its URL, with its tab in view in a low window', async ({ page }) => {
    await page.setViewportSize({ ...page.viewportSize(), height: 480 });
    for (const title of await listTitles(getToolTiles(page))) {
      await page.goto(`/${title.toLowerCase()}`);
      await expectScreen(page, title === 'Mail' ? 'Inbox' : title);
      const selectedTab = page.getByRole('navigation').getByRole('tab', { selected: true });
      await expect(selectedTab).toHaveAccessibleName(new RegExp(`^(${title}|More)$`));
      await expectFullyVisible(selectedTab);
    }
  });
});

test('the question about pins fits on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await page.goto('/welcome/tools');
  await expect(getCheckbox(page, 'Calendar')).toBeVisible();
  await expectFullyVisible(page.getByRole('checkbox').or(getButton(page, 'Continue')));
  await page.getByRole('checkbox').last().click();
  await expect(page.getByRole('checkbox').last()).toBeChecked();
  await expectAccessible(page);
});
