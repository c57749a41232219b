import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  EMAIL,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

const listTabs = () => screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);

test('the editor pins and moves tools, and keeps those of a newer version', async () => {
  const account = (await renderSubscriberApp()).backend.getAccount(EMAIL);
  const fields = { pinnedTools: ['journal'], toolOrder: ['journal'] };
  account.writeRecords([{ collection: 'profiles', id: 'current', fields }]);
  await advanceTime();
  await pressControl('button', 'Edit tools');
  await pressControl('switch', 'Pin Alarms');
  await pressControl('button', 'Reorder Mail');
  await pressControl('button', 'Move up');
  await pressControl('button', 'Restore default order');
  expect(account.getRecord('profiles', 'current').toolOrder).toEqual([]);
  await pressControl('button', 'Undo');
  await pressControl('button', 'Close');

  expect(listTabs()).toEqual(['Today', 'Alarms', 'Mail', 'Calendar', 'More']);
  const { pinnedTools, toolOrder } = account.getRecord('profiles', 'current');
  expect(pinnedTools).toEqual(['journal', 'alarms']);
  expect(toolOrder.slice(0, 4)).toEqual(['journal', 'alarms', 'mail', 'calendar']);

  await pressControl('tab', 'More');
  fireEvent.press(screen.getByLabelText('Notes'));
  await advanceTime();
  expect(screen.getByRole('heading', { name: 'Notes' })).toBeOnTheScreen();
});

test('a pin that the device cannot store is taken back and explained in the editor', async () => {
  const { storage } = await renderSubscriberApp();
  await pressControl('button', 'Edit tools');
  storage.failWrites('storageFull');
  await pressControl('switch', 'Pin Alarms');
  expect(screen.getByRole('alert', { name: /out of space/ })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Pin Alarms' })).not.toBeChecked();
});
