import {
  expect,
  getButton,
  getDialog,
  getRadio,
  getTextbox,
  openTool,
  test as appTest,
} from './app.js';

export const getAmountField = (page) => getTextbox(page, 'Amount');
export const getResult = (page) => page.getByRole('status', { name: 'Result', exact: true });
export const getUnitSearch = (page) => page.getByRole('searchbox', { name: 'Search all units' });

/** Picks a unit of the current category. `side` is `'From'` or `'To'`. */
export async function chooseUnit(page, side, name) {
  await getButton(page, new RegExp(`^${side}: `)).click();
  await getRadio(getDialog(page, `Convert ${side.toLowerCase()}`), name).click();
  await expect(getButton(page, `${side}: ${name}`)).toBeVisible();
}

export async function expectUnits(page, fromName, toName) {
  await expect(getButton(page, `From: ${fromName}`)).toBeVisible();
  await expect(getButton(page, `To: ${toName}`)).toBeVisible();
}

export async function expectConversion(page, text, expectedResult) {
  await getAmountField(page).fill(text);
  await expect(getResult(page)).toHaveText(expectedResult);
}

export const test = appTest.extend({
  /** Opens the Converter screen of a new account. */
  openConverter: ({ page, seedAccount, signIn }, use) =>
    use(async () => {
      await seedAccount({ records: [] });
      await signIn(page);
      await openTool(page, 'Converter');
    }),
});
