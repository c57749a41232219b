import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

async function renderCalculator(serviceOverrides) {
  await renderSubscriberApp(serviceOverrides);
  await pressControl('button', /^Calculator, /);
}

async function pressKeys(...labels) {
  for (const label of labels) fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

test('a result from the history keeps its exact value', async () => {
  await renderCalculator();
  await pressKeys('1', '0', '0', 'Divided by', '3', 'Equals');
  expect(screen.getByLabelText('Result 33.3333333333333')).toBeTruthy();
  await pressKeys('Clear', '3', 'Times', 'History');
  await pressKeys('Use result 33.3333333333333');
  expect(screen.getByText('3 × 33.3333333333333')).toBeTruthy();
  expect(screen.getByLabelText('Result 100')).toBeTruthy();
});

test('Paste and Copy use the clipboard, and a refusal keeps the expression', async () => {
  const copyText = jest.fn(async () => true);
  const readText = jest
    .fn()
    .mockResolvedValueOnce('$1,200 + 10%')
    .mockRejectedValueOnce(new Error('Permission denied'));
  await renderCalculator({ clipboard: { copyText, readText } });
  await pressKeys('Paste');
  await pressKeys('Copy');
  expect(copyText).toHaveBeenCalledWith('1320');
  await pressKeys('Paste');
  expect(screen.getByText(/^The clipboard couldn’t be read/)).toBeTruthy();
  expect(screen.getByText('1,200 + 10%')).toBeTruthy();
});

test('a key press renders no key again', async () => {
  await renderCalculator();
  const getKeyProps = () => screen.getByLabelText('9').props;
  const propsBefore = getKeyProps();
  await pressKeys('1', 'Plus', '1', 'Equals');
  expect(screen.getByLabelText('Result 2')).toBeTruthy();
  expect(getKeyProps()).toBe(propsBefore);
});
