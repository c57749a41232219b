import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

test('a mail preset connects, and so does the calendar of a tenant that has not approved mail', async () => {
  const { browser, functionsClient } = await renderSubscriberApp();
  const call = jest.spyOn(functionsClient, 'call');
  const listArguments = (functionName) =>
    call.mock.calls.filter(([name]) => name === functionName).map(([, data]) => data);
  await pressControl('button', 'Menu');
  await pressControl('button', 'Accounts');

  await pressControl('button', 'Add Other mail');
  await enterText('Email address', ' User@Fastmail.com');
  await pressControl('button', 'Continue');
  await enterText('Password', 'password');
  await pressControl('button', 'Connect');
  expect(listArguments('connectMailAccount')).toEqual([
    { address: 'user@fastmail.com', password: 'password' },
  ]);
  expect(screen.getByText('Account connected')).toBeOnTheScreen();

  jest.spyOn(browser, 'openConsentPage').mockResolvedValueOnce({ failure: 'adminConsentRequired' });
  await pressControl('button', 'Add Outlook');
  await pressControl('button', 'Connect calendar only');
  expect(listArguments('startAccountConnection')).toMatchObject([
    { omitsMail: false },
    { omitsMail: true },
  ]);
  expect(screen.getByRole('button', { name: 'Add mail' })).toBeOnTheScreen();
});
