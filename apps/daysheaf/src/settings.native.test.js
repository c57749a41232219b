import { DAY_MS } from '@daysheaf/config';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createBilling } from '../../../packages/services/src/createBilling.js';
import {
  advanceTime,
  EMAIL,
  enterText,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

async function openSettings(serviceOverrides) {
  const services = await renderSubscriberApp(serviceOverrides);
  await pressControl('button', 'Menu');
  await pressControl('button', 'Settings');
  return services;
}

async function chooseOption(label, name) {
  await pressControl('button', new RegExp(`^${label}:`));
  await pressControl('radio', name);
}

async function writeRecord({ backend }, record) {
  backend.getAccount(EMAIL).writeRecords([record], Date.now());
  await advanceTime();
}

const writePlan = (services, fields) =>
  writeRecord(services, {
    collection: 'entitlements',
    id: 'current',
    fields: { plan: 'yearly', status: 'active', expiresAt: Date.now() + DAY_MS, ...fields },
  });

test('the time format and the first weekday sync, and scheduled notifications follow', async () => {
  const { backend, notifier } = await openSettings();
  const listBodies = async () => (await notifier.listPending()).map(({ body }) => body).join();
  expect(await listBodies()).toMatch(/\d\d:\d\d/);
  expect(await listBodies()).not.toMatch(/\d\s[ap]m/);

  await chooseOption('Time format', /^12-hour/);
  await chooseOption('First day of the week', 'Saturday');
  expect(screen.getByText(/^7:00 AM, suggested/)).toBeOnTheScreen();
  expect(await listBodies()).toMatch(/\d\s[ap]m/);
  expect(backend.getAccount(EMAIL).getRecord('profiles', 'current')).toMatchObject({
    firstWeekday: 6,
    timeFormat: '12h',
  });

  await chooseOption('Time format', /^Automatic, 24-hour/);
  expect(screen.getByText('Automatic (24-hour)')).toBeOnTheScreen();
  expect(await listBodies()).not.toMatch(/\d\s[ap]m/);
});

test('the default calendar falls back while it is hidden or deleted', async () => {
  const services = await openSettings();
  const writeCalendar = (fields) =>
    writeRecord(services, {
      collection: 'calendars',
      id: 'choir',
      fields: { name: 'Choir', ...fields },
    });
  await writeCalendar();
  await chooseOption('Default calendar on this device', /^Choir/);
  expect(screen.getByText('Choir')).toBeOnTheScreen();
  for (const fields of [{ visible: false }, { visible: true, deleted: true }]) {
    await writeCalendar(fields);
    expect(screen.getByText(/^(?!Choir).+, while your choice is hidden/)).toBeOnTheScreen();
  }
});

test("Manage subscription opens this platform's store, but not for a granted plan", async () => {
  const openUrl = jest.fn();
  const services = await openSettings({ billing: createBilling(), browser: { openUrl } });
  await pressControl('button', /Manage subscription/);
  await pressControl(
    'button',
    Platform.select({ ios: 'Open App Store', android: 'Open Google Play' }),
  );
  expect(new URL(openUrl.mock.lastCall[0]).hostname).toBe(
    Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' }),
  );

  await writePlan(services, { isGranted: true });
  expect(screen.getByText(/^Your plan was given to you/)).toBeOnTheScreen();
  await writePlan(services, { isGranted: true, status: 'expired' });
  expect(screen.getByText(/^This account has no subscription/)).toBeOnTheScreen();
});

test('sign-in methods load after a retry, and are linked, changed and unlinked', async () => {
  const { backend, networkMonitor } = await openSettings();
  jest.spyOn(networkMonitor, 'isOnline').mockReturnValue(false);
  await pressControl('button', /Sign-in methods/);
  expect(screen.getByText('Your sign-in methods didn’t load')).toBeOnTheScreen();
  networkMonitor.isOnline.mockRestore();
  await pressControl('button', 'Try again');
  expect(screen.queryByRole('button', { name: 'Unlink Email' })).toBeNull();

  await pressControl('button', 'Link Google');
  await pressControl('button', /Change email address/);
  await enterText('Email address', 'new@example.test');
  await pressControl('button', 'Send code');
  await enterText('6-digit code', backend.getSignInCode('new@example.test'));
  expect(screen.getByText('new@example.test')).toBeOnTheScreen();

  await pressControl('button', 'Unlink Email');
  fireEvent.press(screen.getAllByRole('button', { name: 'Unlink' }).at(-1));
  await advanceTime();
  expect(screen.getByText(/^Google can’t be unlinked/)).toBeOnTheScreen();
});

test('About shows the privacy statement and the licences', async () => {
  await openSettings();
  await pressControl('button', /About Daysheaf/);
  expect(screen.getByText(/Your data is never sold/)).toBeOnTheScreen();
  await pressControl('button', /Open-source licences/);
  await pressControl('button', /Typeface/);
  expect(screen.getByText(/The Inter Project Authors/)).toBeOnTheScreen();
});
