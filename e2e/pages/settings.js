import { chooseMenuItem, expectScreen, getButton } from './app.js';

export async function openSettings(page) {
  await chooseMenuItem(page, 'Settings');
  await expectScreen(page, 'Settings');
}

/** Opens a page from the row whose title starts with `title`, which is also the page's heading. */
export async function openSettingsPage(page, title) {
  await getButton(page, new RegExp(`^${title}`)).click();
  await expectScreen(page, title);
}
