import { screen } from '@testing-library/react-native';
import {
  EMAIL,
  enterText,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

test('a goal is set, logged from its card and its page, corrected and archived', async () => {
  const { backend } = await renderSubscriberApp();
  await pressControl('button', 'Goals, Track your progress');
  await pressControl('button', 'Set a goal');
  await enterText('Title', 'Run');
  await enterText('Target', '10');
  await enterText('Unit', 'km');
  await pressControl('radio', 'In a month');
  await pressControl('button', 'Save');

  await pressControl('button', 'Log progress for Run');
  await enterText('Amount (km)', '10.5');
  await pressControl('button', 'Save');
  expect(screen.getByRole('progressbar', { name: 'Progress of Run' })).toHaveAccessibilityValue({
    now: 100,
  });

  await pressControl('button', 'Open Run');
  await pressControl('button', 'Log progress');
  await enterText('Amount (km)', '3.5');
  await pressControl('radio', 'Subtract');
  await pressControl('button', 'Save');
  expect(screen.getByLabelText(/^Progress from .*: 7 of 10 km\. .* ahead/)).toBeTruthy();
  expect(screen.getByText('You need 0.73 km a week to finish by 1 Mar 2027.')).toBeTruthy();

  await pressControl('button', 'Archive goal');
  const account = backend.getAccount(EMAIL);
  expect(account.listRecords('goals')).toMatchObject([{ target: 10, archived: true }]);
  expect(account.listRecords('goalEntries').map(({ value }) => value)).toEqual([10.5, -3.5]);
});
