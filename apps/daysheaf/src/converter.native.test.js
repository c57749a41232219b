import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

async function renderConverter(serviceOverrides) {
  await renderSubscriberApp(serviceOverrides);
  await pressControl('button', /^Converter, /);
}

const expectResult = (text) =>
  expect(screen.getByLabelText('Result')).toHaveAccessibilityValue({ text });

test('the sign button completes the decimal keypad, and the result is copied', async () => {
  const copyText = jest.fn(async () => true);
  await renderConverter({ clipboard: { copyText } });
  await pressControl('radio', 'Temperature');
  expect(screen.getByLabelText('Amount')).toHaveProp('inputMode', 'decimal');
  await enterText('Amount', '17,5');
  await pressControl('button', 'Change sign');
  expectResult('0.5');
  await pressControl('button', 'Copy result');
  expect(copyText).toHaveBeenCalledWith('0.5');

  fireEvent(screen.getByLabelText('Amount'), 'focus');
  await enterText('Amount', '-');
  expect(screen.queryByText(/^Enter a number/)).toBeNull();
  await enterText('Amount', '-300');
  expect(screen.getByText(/^That is below absolute zero/)).toBeTruthy();
});

test('a unit that is found in another category selects that category', async () => {
  await renderConverter();
  await pressControl('button', 'From: Kilometres');
  await enterText('Search all units', 'stone');
  await pressControl('radio', 'Stone');
  expect(screen.getByRole('radio', { name: 'Mass' })).toBeChecked();
  expectResult('14');
  await pressControl('radio', 'Ounces, 224');
  await pressControl('button', 'Swap units');
  await enterText('Amount', '112');
  expectResult('0.5');
});
