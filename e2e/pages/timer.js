import { observeAudioElements } from './alarms.js';
import { expect, getButton, getDialog, getTextbox, openTool, test as appTest } from './app.js';

export const test = appTest.extend({
  /** Opens the Timer screen of a new account. It takes the options of `seedAccount`. */
  openTimer: ({ context, page, seedAccount, signIn }, use) =>
    use(async (account = {}) => {
      await context.addInitScript(observeAudioElements);
      await seedAccount(account);
      await signIn(page);
      await openTool(page, 'Timer');
    }),
});

export const getTimerCard = (page, name) =>
  page.getByRole('main').getByRole('group', { name, exact: true });

/** Starts a timer from the form. `texts` has the text of each field by its label. */
export async function startTimer(page, texts) {
  await getButton(page, 'New timer').click();
  const dialog = getDialog(page, 'New timer');
  for (const [label, text] of Object.entries(texts)) await getTextbox(dialog, label).fill(text);
  await page.keyboard.press('Enter');
  await expect(dialog).toBeHidden();
}
