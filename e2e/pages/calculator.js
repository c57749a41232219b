import { KEYS } from '../../apps/daysheaf/src/screens/calculator/keys.js';
import {
  expect,
  getButton,
  getDialog,
  getRegion,
  getTextbox,
  openTool,
  test as appTest,
} from './app.js';

export const test = appTest.extend({
  /** Opens the calculator of a new account. */
  openCalculator: ({ page, seedAccount, signIn }, use) =>
    use(async () => {
      await seedAccount();
      await signIn(page);
      await openTool(page, 'Calculator');
    }),
});

export const getExpression = (page) => getTextbox(page, 'Expression');
export const getResult = (page) => page.getByRole('status', { name: 'Result', exact: true });

/** Clicks the key of each character, such as `12+3=`. */
export async function clickKeys(page, characters) {
  for (const character of characters) {
    await getButton(page, KEYS[character]?.label ?? character).click();
  }
}

export async function expectDisplay(page, expression, result) {
  await expect(getExpression(page)).toHaveText(expression);
  await expect(getResult(page)).toHaveText(result);
}

/** Returns the history, which a narrow window first opens as a sheet. */
export async function openHistory(page) {
  await expect(getExpression(page)).toBeVisible();
  if (!(await getButton(page, 'History').isVisible())) return getRegion(page, 'History');
  await getButton(page, 'History').click();
  return getDialog(page, 'History');
}
