import { MINUTE_MS } from '@daysheaf/config';
import { getPorts } from '../ports.js';
import { createFakeDeviceCalendar } from './createFakeDeviceCalendar.js';
import { createFakeLocalAuthentication } from './createFakeLocalAuthentication.js';
import { createFakeNotifier } from './createFakeNotifier.js';
import { createFakeStates, DEFAULT_FAKE_STATES } from './createFakeStates.js';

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
  const createRequest = (id, minutes = 1) => ({ id, fireAt: START_MS + minutes * MINUTE_MS });

  test('keeps only the last 64 requests, without an error', async () => {
    const notifier = createFakeNotifier(options);
    const requests = Array.from({ length: 70 }, (_, index) => createRequest(`request-${index}`));
    for (const request of requests) await notifier.schedule(request);
    expect(await notifier.listPending()).toEqual(requests.slice(6));
    expect(notifier.calls).toHaveLength(70);
  });

  test('drops replaced, cancelled and delivered requests', async () => {
    const notifier = createFakeNotifier(options);
    await notifier.schedule(createRequest('delivered', 1));
    await notifier.schedule(createRequest('cancelled', 5));
    await notifier.schedule(createRequest('replaced', 5));
    await notifier.schedule(createRequest('replaced', 9));
    await notifier.cancel('cancelled');
    nowMs += 2 * MINUTE_MS;
    expect(await notifier.listPending()).toEqual([createRequest('replaced', 9)]);
  });

  test('refuses a time within the current second', async () => {
    await expect(
      createFakeNotifier(options).schedule({ id: 'now', fireAt: START_MS + 999 }),
    ).rejects.toMatchObject({ reason: 'invalidArgument' });
  });

  test('reports the permission state', async () => {
    states.notificationPermission = 'denied';
    expect(await createFakeNotifier(options).permissionState()).toBe('denied');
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
