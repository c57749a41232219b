import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createSampleShopping } from '../../../dev/sampleData/index.js';
import { createTextSharing } from '../../../packages/services/src/device/createTextSharing.js';
import {
  EMAIL,
  enterText,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

async function renderShopping(records, serviceOverrides) {
  const services = await renderSubscriberApp(serviceOverrides);
  const account = services.backend.getAccount(EMAIL);
  account.writeRecords(records);
  await pressControl('button', /^Shopping/);
  const findItem = (text) =>
    account.listRecords('shoppingItems').find((item) => item.text === text);
  return { services, findItem };
}

const getInput = () => screen.getByLabelText('Add an item');

test('the return key adds an item, also when a key press crosses the clearing of the field', async () => {
  const { findItem } = await renderShopping([]);
  await enterText('Add an item', '2 kg potatoes');
  expect(getInput()).toHaveProp('submitBehavior', 'submit');
  fireEvent(getInput(), 'submitEditing');
  await enterText('Add an item', '2 kg potatoese');
  expect(getInput()).toHaveDisplayValue('e');
  expect(findItem('potatoes')).toMatchObject({ qty: '2 kg', listId: 'default' });
});

test('text that could not be stored returns to the field, before the next item', async () => {
  const { services } = await renderShopping([]);
  await enterText('Add an item', 'Milk');
  services.storage.failWrites('storageFull');
  fireEvent(getInput(), 'submitEditing');
  await enterText('Add an item', 'Tea');
  expect(getInput()).toHaveDisplayValue('Milk\nTea');
  expect(screen.queryByRole('checkbox', { name: 'Milk' })).toBeNull();
});

test('items are suggested, checked, cleared, reordered and moved', async () => {
  const { findItem } = await renderShopping(createSampleShopping());
  await enterText('Add an item', '2 l mi');
  await pressControl('button', 'Add Milk');
  expect(findItem('Milk')).toMatchObject({ qty: '2 l', cleared: false });

  await pressControl('checkbox', 'Eggs');
  await pressControl('button', 'Clear checked');
  expect(findItem('Eggs').cleared).toBe(true);

  await pressControl('button', 'Reorder Basil');
  await pressControl('button', 'Move to the top');
  expect(findItem('Basil').order).toBeLessThan(findItem('Potatoes').order);

  await pressControl('button', 'Open Basil');
  await enterText('Quantity', '1 pot');
  await pressControl('button', 'List: Groceries');
  fireEvent.press(screen.getAllByRole('radio', { name: 'Hardware' }).at(-1));
  await pressControl('button', 'Save');
  expect(findItem('Basil')).toMatchObject({ qty: '1 pot', listId: 'sample-hardware' });
});

test('a list is shared through the share sheet, or copied if none opens', async () => {
  const text = 'Hardware:\n☐ Picture hooks\n☐ AA batteries — 2 packs';
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'dismissedAction' });
  const clipboard = { copyText: jest.fn(async () => true) };
  await renderShopping(createSampleShopping(), { textSharing: createTextSharing(), clipboard });
  await pressControl('radio', 'Hardware');
  await pressControl('button', 'Share list');
  expect(share).toHaveBeenCalledWith({ title: 'Hardware', message: text }, { subject: 'Hardware' });
  expect(clipboard.copyText).not.toHaveBeenCalled();

  share.mockRejectedValueOnce(new Error('No activity can share text.'));
  await pressControl('button', 'Share list');
  expect(clipboard.copyText).toHaveBeenCalledWith(text);
});
