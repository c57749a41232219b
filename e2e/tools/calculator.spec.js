import {
  chooseMenuItem,
  expect,
  expectAccessible,
  expectScreen,
  getButton,
  getDialog,
  openTab,
  openTool,
  setFakeStates,
} from '../pages/app.js';
import {
  clickKeys,
  expectDisplay,
  getExpression,
  getResult,
  openHistory,
  test,
} from '../pages/calculator.js';
import { enterPasscode, expectLockScreen } from '../pages/lock.js';
import { KEY_ENTRY } from '../pages/noteEditor.js';
import { readPageData, readUserDocuments } from '../support/readStoredData.js';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const writeClipboard = (page, text) =>
  page.evaluate((value) => navigator.clipboard.writeText(value), text);
const expectClipboard = (page, text) =>
  expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(text);
const expectStored = (page, text) =>
  expect.poll(async () => (await readPageData(page)).indexedDB).toContain(text);

test('U1: the keypad calculates exactly, with a live result', async ({ page, openCalculator }) => {
  await openCalculator();
  await expectAccessible(page);
  await clickKeys(page, '4300.15-4299.21');
  await expectDisplay(page, '4,300.15 − 4,299.21', '0.94');
  await clickKeys(page, '=100/3=');
  await expectDisplay(page, '100 ÷ 3', '33.3333333333333');
  await clickKeys(page, '*3=');
  await expect(getResult(page)).toHaveText('100');

  await clickKeys(page, '2(');
  await getButton(page, '5').dblclick();
  await clickKeys(page, '+10%');
  await getButton(page, 'Change sign').click();
  await expectDisplay(page, '2 × (55 + −10%)', '99');

  await getButton(page, 'Clear').click();
  await clickKeys(page, '8/0=');
  await expect(page.getByRole('alert')).toHaveText('You can’t divide by zero.');
  await expectDisplay(page, '8 ÷ 0', '');
  await expectAccessible(page);
  await getButton(page, 'Backspace').click();
  await clickKeys(page, '4');
  await expectDisplay(page, '8 ÷ 4', '2');
  await expect(page.getByRole('alert')).toBeHidden();
});

test.describe('in de-DE', () => {
  test.use({ locale: 'de-DE' });

  test('U2: the decimal comma is typed, pasted and copied', async ({ page, openCalculator }) => {
    await openCalculator();
    await expect(getButton(page, 'Decimal point')).toHaveText(',');
    await page.keyboard.type('1,5+2.25=');
    await expectDisplay(page, '1,5 + 2,25', '3,75');
    await page.keyboard.type('1.500+1,500=');
    await expectDisplay(page, '1.500 + 1,500', '1.501,5');
    await writeClipboard(page, '1.234,5 € × 1,5');
    await page.keyboard.press('Control+v');
    await expectDisplay(page, '1.234,5 × 1,5', '1.851,75');
    await page.keyboard.press('Control+c');
    await expectClipboard(page, '1851,75');
  });
});

test('the hardware keyboard types, and still activates controls', async ({
  page,
  openCalculator,
}) => {
  await openCalculator();
  await clickKeys(page, '6*7');
  await page.keyboard.press('Enter');
  await expectDisplay(page, '6 × 7', '42');
  await clickKeys(page, '9');
  await page.keyboard.type('1 + 25');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('NumpadMultiply');
  await page.keyboard.press('3');
  await page.keyboard.press('NumpadEnter');
  await expectDisplay(page, '91 + 2 × 3', '97');
  await page.keyboard.press('Escape');
  await expectDisplay(page, '0', '');

  await clickKeys(page, '7');
  await page.keyboard.press('Tab');
  await expect(getButton(page, '8')).toBeFocused();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Space');
  await page.keyboard.type('+1\n');
  await expectDisplay(page, '788 + 1', '789');

  await getButton(page, 'Menu').click();
  await expect(getDialog(page, 'Menu')).toBeVisible();
  await page.keyboard.press('5');
  await page.keyboard.press('Escape');
  await expect(getDialog(page, 'Menu')).toBeHidden();
  await openTab(page, 'Today');
  await page.keyboard.press('5');
  await openTool(page, 'Calculator');
  await expectDisplay(page, '788 + 1', '789');
});

test('keys do not reach the calculator behind the lock', async ({ page, seedAccount, signIn }) => {
  await seedAccount({ records: [KEY_ENTRY], profile: { lockEnabled: true } });
  await signIn(page);
  await setFakeStates(page, { biometrics: 'unavailable' });
  await openTool(page, 'Calculator');
  await clickKeys(page, '1+2');
  await chooseMenuItem(page, 'Lock');
  await expectLockScreen(page);
  await page.getByRole('heading', { level: 1 }).click();
  await page.keyboard.type('34=');
  await enterPasscode(page);
  await expectDisplay(page, '1 + 2', '3');
});

test('Paste inserts, replaces with Undo, or names what it cannot read', async ({
  page,
  openCalculator,
}) => {
  const pasteText = async (text) => {
    await writeClipboard(page, text);
    await getButton(page, 'Paste').click();
  };
  await openCalculator();
  await clickKeys(page, '2*');
  await pasteText('$1,200 + 34.50 =');
  await expectDisplay(page, '2 × (1,200 + 34.5)', '2,469');
  await pasteText('12 apples');
  await expect(page.getByRole('alert')).toContainText('“apples” isn’t a number');
  await expectDisplay(page, '2 × (1,200 + 34.5)', '2,469');
  await pasteText('7');
  await expectDisplay(page, '7', '');
  await getButton(page, 'Undo').click();
  await getButton(page, 'Copy').click();
  await expectClipboard(page, '2469');
});

test('history entries are reused, deleted and cleared with Undo', async ({
  page,
  openCalculator,
}) => {
  await openCalculator();
  await page.keyboard.type('100/3=2+2=3*');
  await getButton(await openHistory(page), 'Use result 33.3333333333333').click();
  await expectDisplay(page, '3 × 33.3333333333333', '100');
  await clickKeys(page, '=');
  await getButton(await openHistory(page), 'Use calculation 2 + 2').click();
  await expectDisplay(page, '2 + 2', '4');

  const history = await openHistory(page);
  const entries = history.getByRole('listitem');
  const allEntries = [/3 × 33/, /2 \+ 2/, /100 ÷ 3/];
  await expectAccessible(page);
  await getButton(history, 'Delete 2 + 2').click();
  await expect(entries).toHaveText([/3 × 33/, /100 ÷ 3/]);
  await getButton(page, 'Undo').click();
  await expect(entries).toHaveText(allEntries);
  await getButton(history, 'Clear history').click();
  await expect(history.getByText('No calculations yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(entries).toHaveText(allEntries);
});

test('the last 50 entries and the input survive a reload, on this device only', async ({
  page,
  email,
  openCalculator,
  openDevice,
  signIn,
}) => {
  await openCalculator();
  await page.keyboard.type(`0${'+1='.repeat(52)}7654.321*`);
  await expectStored(page, '7654.321');
  await expect(page).toHaveURL(/\/calculator$/);
  await page.reload();
  await expectDisplay(page, '7,654.321 ×', '');
  const entries = (await openHistory(page)).getByRole('listitem');
  await expect(entries).toHaveCount(50);
  await expect(entries.first()).toContainText('51 + 1');

  const otherPage = await signIn(await openDevice());
  await openTool(otherPage, 'Calculator');
  await expectDisplay(otherPage, '0', '');
  await expect((await openHistory(otherPage)).getByText('No calculations yet')).toBeVisible();
  expect(JSON.stringify(await readUserDocuments(email))).not.toMatch(/7654\.321|52\/1/);
});

test('two tabs add to one history', async ({ page, openCalculator }) => {
  await openCalculator();
  await page.keyboard.type('11+11=');
  await expectStored(page, 'calculatorHistory');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/calculator');
  await expectScreen(otherTab, 'Calculator');
  await clickKeys(otherTab, '3+4=');
  await page.bringToFront();
  const entries = (await openHistory(page)).getByRole('listitem');
  await expect(entries).toHaveText([/3 \+ 4/, /11 \+ 11/]);
});

test('every key fits a small phone in both orientations', async ({ page, openCalculator }) => {
  await openCalculator();
  await page.keyboard.type('123456789+'.repeat(20));
  for (const [width, height] of [
    [360, 640],
    [320, 568],
    [640, 360],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(getExpression(page)).toBeInViewport({ ratio: 0.99 });
    const keys = page.getByRole('group', { name: 'Keypad' }).getByRole('button');
    await expect(keys.first()).toHaveText(width > height ? '7' : 'Copy');
    await expect(keys).toHaveCount(24);
    for (const key of await keys.all()) await expect(key).toBeInViewport({ ratio: 0.99 });
  }
  await expect(page.locator('input:visible, textarea:visible')).toHaveCount(0);
});
