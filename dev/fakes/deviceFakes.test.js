import { MINUTE_MS } from '@daysheaf/config';
import { getPorts } from '../ports.js';
import { createFakeDeviceCalendar } from './createFakeDeviceCalendar.js';
import { createFakeLocalAuthentication } from './createFakeLocalAuthentication.js';
import { createFakeNotifier } from './createFakeNotifier.js';
import { createFakeStates, DEFAULT_FAKE_STATES } from './createFakeStates.js';
import { createMemoryNotifier } from './memoryNotifier.js';

const START_MS = Date.parse('2027-02-01T10:00:00Z');

let nowMs;
let states;
const options = {
  fakeStates: { read: async () => states },
  clock: { now: () => nowMs, getTimeZone: () => 'Europe/Berlin' },
};

beforeEach(() => {
  nowMs = START_MS;
  states = { ...DEFAULT_FAKE_STATES };
});
afterEach(() => jest.restoreAllMocks());

test("a browser's overrides win, and the shared states still apply offline", async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce(Response.json({ biometrics: 'failure', purchaseSheet: 'cancelled' }))
    .mockRejectedValue(new TypeError('fetch failed'));
  const overrides = { biometrics: 'unavailable' };
  const fakeStates = createFakeStates({ ports: getPorts(), readOverrides: () => overrides });
  const expectedStates = { ...DEFAULT_FAKE_STATES, ...overrides, purchaseSheet: 'cancelled' };
  expect(await fakeStates.read()).toEqual(expectedStates);
  expect(await fakeStates.read()).toEqual(expectedStates);
});

test.each([
  ['success', true, true],
  ['failure', true, false],
  ['unavailable', false, false],
])('localAuthentication in the state %s', async (biometrics, isAvailable, isAuthenticated) => {
  states.biometrics = biometrics;
  const localAuthentication = createFakeLocalAuthentication(options);
  expect(await localAuthentication.isAvailable()).toBe(isAvailable);
  expect(await localAuthentication.authenticate()).toBe(isAuthenticated);
});

describe('notifier', () => {
  const trigger = { type: 'date', fireAt: START_MS + MINUTE_MS };
  let deviceNotifier;
  let notifier;

  beforeEach(() => {
    deviceNotifier = createMemoryNotifier({ clock: options.clock, capacity: 500 });
    notifier = createFakeNotifier({ ...options, deviceNotifier });
  });

  test('keeps only the last 64 requests, without an error', async () => {
    const requests = Array.from({ length: 70 }, (_, index) => ({
      id: `request-${index}`,
      trigger,
    }));
    for (const request of requests) await notifier.schedule(request);
    expect(await notifier.listPending()).toEqual(requests.slice(6));
    expect(notifier.calls).toHaveLength(70);
  });

  test("records its calls and passes them to the device's notifier", async () => {
    const request = { id: 'a', trigger };
    await notifier.schedule(request);
    await notifier.cancel('a');
    await notifier.dismiss('alarms/a');
    expect(notifier.calls).toEqual([
      { method: 'schedule', request },
      { method: 'cancel', id: 'a' },
      { method: 'dismiss', scheduleId: 'alarms/a' },
    ]);
    expect(deviceNotifier.calls).toEqual(notifier.calls);
  });

  test("a test's and the device's responses reach the handler", async () => {
    const handleResponse = jest.fn();
    notifier.setResponseHandler(handleResponse);
    await notifier.respond({ action: 'done' });
    await deviceNotifier.respond({ action: 'stop' });
    expect(handleResponse.mock.calls).toEqual([[{ action: 'done' }], [{ action: 'stop' }]]);
  });

  test.each([
    ['denied', 'denied', 'denied'],
    ['undetermined', 'undetermined', 'granted'],
    ['browser', 'unavailable', 'unavailable'],
  ])('the permission state %s is %s, and %s after a request', async (state, before, after) => {
    states.notificationPermission = state;
    deviceNotifier.permission = 'unavailable';
    expect(await notifier.permissionState()).toBe(before);
    expect(await notifier.requestPermission()).toBe(after);
    expect(await notifier.permissionState()).toBe(after);
  });
});

test('deviceCalendar refuses calls until a request is granted, and writes to a read-only calendar', async () => {
  states.calendarPermission = 'undetermined';
  const calendar = createFakeDeviceCalendar(options);
  await expect(calendar.listCalendars()).rejects.toMatchObject({ reason: 'permissionDenied' });
  expect(await calendar.requestPermission()).toBe('granted');
  const [target] = await calendar.listEvents('2027-02');
  await expect(
    calendar.deleteEvent({ calendarId: 'club', target, scope: 'all' }),
  ).rejects.toMatchObject({ reason: 'readOnly' });
});
