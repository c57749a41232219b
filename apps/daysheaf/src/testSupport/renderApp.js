import { DAY_MS } from '@daysheaf/config';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createMemoryServices } from '../../../../dev/fakes/memoryServices.js';
import { createSampleWeek } from '../../../../dev/sampleData/index.js';
import { createApp } from '../createApp.js';

export const EMAIL = 'user@example.test';
const NOW_MS = Date.parse('2027-02-01T09:00:00Z');

/** Gives each test fake timers, and fails it on a console error. */
export function setUpAppTests() {
  beforeEach(() => {
    jest.useFakeTimers({ now: NOW_MS });
    jest.spyOn(console, 'error');
  });
  afterEach(() => {
    const errorCalls = console.error.mock.calls;
    console.error.mockRestore();
    jest.useRealTimers();
    expect(errorCalls).toEqual([]);
  });
}

export const advanceTime = (durationMs = 1_000) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function renderApp(services = createMemoryServices()) {
  const App = createApp(services);
  render(<App />);
  await advanceTime();
  await advanceTime();
  return services;
}

/** Signs in to an account that has a plan and the sample week. */
export async function renderSubscriberApp(serviceOverrides) {
  const services = createMemoryServices(serviceOverrides);
  const plan = { plan: 'yearly', status: 'active', expiresAt: NOW_MS + 30 * DAY_MS };
  services.backend
    .getAccount(EMAIL)
    .writeRecords([
      { collection: 'entitlements', id: 'current', fields: plan },
      ...createSampleWeek({ nowMs: NOW_MS, timeZone: services.clock.getTimeZone() }),
    ]);
  await renderApp(services);
  await pressControl('button', 'Sign in');
  await pressControl('button', 'Continue with Apple');
  return services;
}
