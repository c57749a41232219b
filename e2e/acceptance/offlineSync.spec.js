import { expect, expectSyncStatus, getButton, getHeading, openTool } from '../pages/app.js';
import { addItem, expectItemTexts, test } from '../pages/shopping.js';

async function goOffline(page) {
  await expect(getHeading(page, 'This list is empty')).toBeVisible();
  await page.context().setOffline(true);
  await expectSyncStatus(page, 'Offline');
}

let secondDevice;
test.beforeEach(async ({ openShopping, signIn, openDevice, pageProblems }) => {
  // Other tools' code can still be loading when a device goes offline.
  pageProblems.allow(/ERR_INTERNET_DISCONNECTED/);
  await openShopping();
  secondDevice = await signIn(await openDevice());
  await openTool(secondDevice, 'Shopping');
});

test('Offline sync', async ({ page, context }) => {
  await goOffline(page);
  await addItem(page, '2 kg potatoes');
  await expectItemTexts(page, ['potatoes']);
  await expectSyncStatus(page, 'Offline, 2 pending');
  await expect(getHeading(secondDevice, 'This list is empty')).toBeVisible();

  await context.setOffline(false);
  await expect(getButton(secondDevice, 'Open potatoes, 2 kg')).toBeVisible();
  await expectSyncStatus(page, 'Synced');
});

test('two offline devices end with one list that shows each item once', async ({ page }) => {
  const devices = [page, secondDevice];
  for (const device of devices) await goOffline(device);
  await addItem(page, 'Milk\nTea');
  await addItem(secondDevice, 'Milk\nJam');
  for (const device of devices) await device.context().setOffline(false);

  for (const device of devices) {
    await expect(device.getByText('Groceries · 3 to buy')).toBeVisible();
    await expect(device.getByRole('checkbox')).toHaveCount(3);
    await expect(device.getByRole('radio')).toHaveCount(1);
  }
});
