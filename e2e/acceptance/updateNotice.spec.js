import { expect, expectAccessible, getButton } from '../pages/app.js';
import { getUpdateEntry, getUpdateToast, reloadAndCheck, test } from '../pages/updates.js';

test(
  'Update notice',
  { tag: '@server-state' },
  async ({ page, seedAccount, signIn, setWebVersion }) => {
    await seedAccount();
    await signIn(page);
    await setWebVersion('90.0.0');
    await reloadAndCheck(page);

    await expect(getUpdateToast(page)).toHaveText('Daysheaf 90.0.0 is available.');
    const { y } = await getUpdateToast(page).boundingBox();
    expect(y).toBeGreaterThan(page.viewportSize().height * 0.7);
    await expectAccessible(page);
    await getButton(page, 'Dismiss').click();
    await expect(getUpdateToast(page)).toBeHidden();
    await getButton(page, 'Menu').click();
    await expect(getUpdateEntry(page)).toContainText('Version 90.0.0');
    await expectAccessible(page);

    await reloadAndCheck(page);
    await getButton(page, 'Menu').click();
    await expect(getUpdateEntry(page)).toBeVisible();
    // A retrying assertion would also pass once a repeated toast had timed out.
    expect(await getUpdateToast(page).count()).toBe(0);
  },
);
