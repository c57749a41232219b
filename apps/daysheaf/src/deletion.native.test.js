import { ServiceError } from '@daysheaf/core';
import { screen } from '@testing-library/react-native';
import { getIdentities } from '../../../dev/fakes/memorySignInMethods.js';
import {
  advanceTime,
  EMAIL,
  enterText,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

async function openDeletionPage() {
  const services = await renderSubscriberApp();
  await pressControl('button', 'Menu');
  await pressControl('button', 'Settings');
  await pressControl('button', /Delete account/);
  await screen.findByText('Deleting doesn’t cancel a subscription');
  return { ...services, account: services.backend.getAccount(EMAIL) };
}

test('the account is deleted only after the word is typed', async () => {
  const { account } = await openDeletionPage();
  expect(screen.getByRole('button', { name: 'Export everything' })).toBeOnTheScreen();
  await pressControl('button', 'Delete my account');
  await pressControl('button', 'Delete for good');
  expect(screen.getByText('Type the word DELETE first.')).toBeOnTheScreen();
  expect(account.isDeleted).toBe(false);

  await enterText('Type DELETE to confirm', 'delete ');
  await pressControl('button', 'Delete for good');
  await advanceTime();
  expect(account.isDeleted).toBe(true);
  expect(screen.getByText(/^Your account was deleted/)).toBeOnTheScreen();
});

test("closing Apple's sheet deletes nothing, and offers to go on without Apple", async () => {
  const { account, auth } = await openDeletionPage();
  getIdentities(account).set('apple', EMAIL);
  const details = { problem: 'cancelled' };
  auth.requestAppleGrant = () =>
    Promise.reject(new ServiceError('appleNotConfirmed', 'The sheet was closed.', { details }));
  await pressControl('button', 'Delete my account');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressControl('button', 'Delete for good');
  expect(screen.getByText(/^Nothing was deleted/)).toBeOnTheScreen();
  expect(account.isDeleted).toBe(false);

  await pressControl('button', 'Delete without Apple');
  expect(account.isDeleted).toBe(true);
});
