import { expect, expectAccessible, getButton, getDialog, getRadio } from '../pages/app.js';
import {
  chooseUnit,
  expectConversion,
  expectUnits,
  getAmountField,
  getResult,
  getUnitSearch,
  test,
} from '../pages/converter.js';

test.beforeEach(({ openConverter }) => openConverter());

test('a typed amount is converted, swapped, listed in other units and copied', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await expect(getResult(page)).toHaveText('0.621371192237 mi');
  await getAmountField(page).pressSequentially('26.2');
  await getButton(page, 'Swap units').click();
  await expectUnits(page, 'Miles', 'Kilometres');
  await expect(getResult(page)).toHaveText('42.1648128 km');
  await expectAccessible(page);

  await getRadio(page, 'Feet, 138,336').click();
  await expect(getResult(page)).toHaveText('138,336 ft');
  await getButton(page, 'Copy result').click();
  await expect(page.getByRole('alert')).toHaveText('Copied 138336');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('138336');

  await getButton(page, 'Clear amount').click();
  await expect(getAmountField(page)).toBeFocused();
  await expect(getResult(page)).toHaveText('5280 ft');
});

test('U3: temperatures have offsets, and the two gallons differ', async ({ page }) => {
  await getRadio(page, 'Temperature').click();
  await chooseUnit(page, 'From', 'Fahrenheit');
  await expectConversion(page, '15', '-9.44444444444 °C');
  await getButton(page, 'Clear amount').click();
  await getButton(page, 'Change sign').click();
  await page.keyboard.type('40');
  await expect(getResult(page)).toHaveText('-40 °C');

  await getRadio(page, 'Volume').click();
  await chooseUnit(page, 'From', 'US gallons');
  await chooseUnit(page, 'To', 'Litres');
  await expectConversion(page, '10', '37.85411784 L');
  await chooseUnit(page, 'From', 'Imperial gallons');
  await expect(getResult(page)).toHaveText('45.4609 L');
});

test('bad input gets a message and stays in the field', async ({ page }) => {
  const expectMessage = async (text, message) => {
    await expectConversion(page, text, '–');
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(getAmountField(page)).toHaveValue(text);
    await expect(page.getByRole('main')).not.toContainText(/NaN|Infinity/);
  };
  await expectMessage('ten', 'Enter a number, such as 12 or 2.5.');
  await expect(getButton(page, 'Copy result')).toBeHidden();
  await expectAccessible(page);
  await expectMessage('1e999999999', 'too large');
  await expectMessage('9'.repeat(5_000), 'Use at most 100 characters.');
  await chooseUnit(page, 'To', 'Metres');
  await expectConversion(page, '1e100', 'Too large to show');

  await expectConversion(page, '-', '–');
  await expect(page.getByRole('alert')).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Enter a number');

  await getRadio(page, 'Temperature').click();
  await expectConversion(page, '-273.15', '-459.67 °F');
  await expectMessage('-273.16', 'That is below absolute zero (-273.15 °C).');
  await getRadio(page, 'Fuel economy').click();
  await expectMessage('0', 'Fuel economy must be more than zero.');
});

test('search crosses categories, and each pair is remembered', async ({ page }) => {
  await chooseUnit(page, 'To', 'Yards');
  await getButton(page, 'Find a unit').click();
  await expect(getUnitSearch(page)).toBeFocused();
  await page.keyboard.type('furlong');
  await expect(page.getByText(/^No unit matches/)).toBeVisible();
  await getUnitSearch(page).fill('liters per');
  await expect(getRadio(page, 'Litres per 100 km').last()).toContainText('Fuel economy');
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expectUnits(page, 'Litres per 100 km', 'Miles per US gallon');

  await getButton(page, 'Find a unit').click();
  await expect(getUnitSearch(page)).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getDialog(page, 'Convert from')).toBeHidden();

  await expect(page).toHaveURL(/\/converter$/);
  await page.reload();
  await expectUnits(page, 'Litres per 100 km', 'Miles per US gallon');
  await expect(getRadio(page, 'Fuel economy')).toBeInViewport();
  await getRadio(page, 'Length').click();
  await expectUnits(page, 'Kilometres', 'Yards');
});

test.describe('in de-DE', () => {
  test.use({ locale: 'de-DE', colorScheme: 'dark' });

  test('U2: a comma is the decimal mark', async ({ page }) => {
    await chooseUnit(page, 'To', 'Metres');
    await getAmountField(page).pressSequentially('1,');
    await expect(getResult(page)).toHaveText('1000 m');
    await page.keyboard.type('5');
    await expect(getResult(page)).toHaveText('1500 m');
    await expectConversion(page, '0.0015', '1,5 m');
    await expectConversion(page, '1.500', '1.500.000 m');
    await expect(page.getByText('Read as 1500, not 1,5.')).toBeVisible();
    await expectAccessible(page);
  });
});
