import {
  expect,
  expectAccessible,
  expectScreen,
  expectSyncStatus,
  getButton,
  getCheckbox,
  getDialog,
  getRadio,
  getTextbox,
  SAMPLE_WEEK,
  test,
} from '../pages/app.js';
import { openTaskEditor, quickAddTask, saveEditor } from '../pages/tasks.js';

test('an open editor keeps its text and another device’s change to the same task', async ({
  page,
  seedAccount,
  signIn,
  openDevice,
}) => {
  await seedAccount({ records: SAMPLE_WEEK });
  await signIn(page);
  const secondDevice = await signIn(await openDevice());

  const editor = await openTaskEditor(page, 'Water the plants');
  await getTextbox(editor, 'Title').fill('Water the ferns');
  const secondEditor = await openTaskEditor(secondDevice, 'Water the plants');
  await getRadio(secondEditor, 'High').click();
  await saveEditor(secondEditor);
  await expect(page.getByLabel('Open Water the plants, Today, High')).toBeAttached();
  await saveEditor(editor);

  for (const device of [page, secondDevice]) {
    await expect(getButton(device, 'Open Water the ferns, Today, High')).toBeVisible();
  }
});

test('two tabs share offline edits, which sync after one of them closes', async ({
  page,
  seedAccount,
  signIn,
  openDevice,
  setBackendReachable,
}) => {
  await seedAccount();
  await signIn(page);
  await setBackendReachable(page, false);
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await expectScreen(secondTab, 'Today');

  await quickAddTask(page, 'From the first tab');
  await quickAddTask(secondTab, 'From the second tab');
  await expect(getCheckbox(secondTab, 'From the first tab')).toBeVisible();
  await secondTab.close();
  await getButton(page, 'Sync status: Offline, 2 pending').click();
  await expect(getDialog(page, 'Sync')).toContainText('saved on this device');
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await setBackendReachable(page, true);
  await expectSyncStatus(page, 'Synced');
  const secondDevice = await signIn(await openDevice());
  await expect(secondDevice.getByRole('checkbox')).toHaveCount(2);
});
