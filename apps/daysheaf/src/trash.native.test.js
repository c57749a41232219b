import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  EMAIL,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

test('Trash lists a deletion from another device and restores it', async () => {
  const account = (await renderSubscriberApp()).backend.getAccount(EMAIL);
  await pressControl('button', 'Menu');
  await pressControl('button', 'Trash');
  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();

  const fields = { title: 'Buy stamps', deleted: true };
  account.writeRecords([{ collection: 'tasks', id: 'stamps', fields }], Date.now());
  await advanceTime();
  expect(screen.getByText('30 days left')).toBeOnTheScreen();
  await pressControl('button', 'Empty Trash');
  expect(screen.getByText(/This removes 1 task /)).toBeOnTheScreen();
  await pressControl('button', 'Keep');

  await pressControl('button', 'Restore Buy stamps');
  expect(account.getRecord('tasks', 'stamps').deleted).toBe(false);
  expect(screen.getByText('Trash is empty')).toBeOnTheScreen();
});
