import { act, fireEvent, screen } from '@testing-library/react-native';
import { MemoryProvider } from '../../../dev/fakes/memoryServices.js';
import {
  advanceTime,
  EMAIL,
  enterText,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

const TIMES = {
  allDay: false,
  start: '2027-02-01T15:00:00Z',
  end: '2027-02-01T16:00:00Z',
  timeZone: 'Europe/Berlin',
};

/** The test renderer measures nothing, and a grid draws its events once it has a size. */
async function showView(name) {
  await pressControl('radio', name);
  const layout = { x: 0, y: 0, width: 700, height: 900 };
  for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    // `fireEvent` skips a view whose pan responder is idle.
    act(() => view.props.onLayout({ nativeEvent: { layout } }));
  }
  await advanceTime();
}

async function renderWithProviderEvent(event) {
  const services = await renderSubscriberApp();
  const provider = new MemoryProvider(services.backend.getAccount(EMAIL), { label: 'Office' });
  provider.events.add({ calendarId: provider.calendarIds[0], times: TIMES, ...event });
  provider.sync();
  await advanceTime();
  return { services, provider };
}

test('every view shows an event, with its calendar’s new name', async () => {
  await renderSubscriberApp();
  await pressControl('tab', 'Calendar');
  await pressControl('button', 'Calendars');
  await pressControl('button', 'Edit Work');
  await enterText('Name', 'Office');
  await pressControl('button', 'Save');

  for (const name of ['Day', 'Week', 'Month', 'Agenda']) {
    await showView(name);
    await pressControl('button', /^Design review.*Office/);
    expect(screen.getByText('Monday, 1 February 2027')).toBeOnTheScreen();
    await pressControl('button', 'Close');
  }
});

test('an edit of a provider’s event is confirmed for its guests and reaches the source', async () => {
  const { provider } = await renderWithProviderEvent({ title: 'Audit' });
  await pressControl('button', /^Audit/);
  await pressControl('button', 'Edit event');
  await enterText('Start time', '17:30');
  await enterText('Guests', 'finance@example.test');
  await pressControl('button', 'Save');
  expect(screen.getByText('finance@example.test will be notified.')).toBeOnTheScreen();
  expect(provider.events.find('Audit').times).toEqual(TIMES);

  fireEvent.press(screen.getAllByRole('button', { name: 'Save' }).at(-1));
  await advanceTime();
  expect(provider.events.find('Audit').times).toMatchObject({
    start: '2027-02-01T16:30:00Z',
    end: '2027-02-01T17:30:00Z',
  });
});

test('an account is reconnected through the phone’s browser', async () => {
  const { services, provider } = await renderWithProviderEvent({ title: 'Audit' });
  const openConsentPage = jest.spyOn(services.browser, 'openConsentPage');
  provider.updateAccount({ status: 'needsReauth' });
  await advanceTime();
  expect(screen.getByText('“Office” needs reconnecting.')).toBeOnTheScreen();

  await pressControl('button', 'Details');
  await pressControl('button', 'Reconnect');
  expect(openConsentPage).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Account connected, without mail')).toBeOnTheScreen();
});
