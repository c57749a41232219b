import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import { registerBrowser } from '../testSupport/browserPages.js';
import {
  ALARM_FIELDS,
  createDateTrigger,
  createTestRequest,
} from '../testSupport/createTestRequest.js';
import { waitUntil } from '../testSupport/waitUntil.js';

const openProfile = registerBrowser(['notifications/createNotifier.web.js']);

const START_MS = Date.parse('2027-03-26T10:00:00Z');
const SOON = createDateTrigger(START_MS + MINUTE_MS);

let page;

// Playwright cannot click a system notification, so `window.shown` holds doubles.
function startNotifier({ permission, hasServiceWorker }) {
  Object.assign(window, { shown: [], deliveries: [], responses: [] });
  window.Notification = class {
    static permission = permission;
    static requestPermission = async () => (this.permission = 'granted');
    constructor(title, options) {
      window.shown.push(Object.assign(this, { title, ...options }));
    }
    close() {
      window.shown = window.shown.filter((notification) => notification !== this);
    }
  };
  const registration = {
    active: {},
    showNotification: async (title, options) => new Notification(title, options),
    getNotifications: async () => window.shown,
  };
  if (hasServiceWorker) navigator.serviceWorker.getRegistration = async () => registration;
  window.notifier = window.adapters.createNotifier({ clock: Date, logger: console });
  window.notifier.subscribeToDeliveries(({ id }) => window.deliveries.push([id, Date.now()]));
  window.notifier.setResponseHandler((response) => window.responses.push(response));
}

async function openPage({ permission = 'granted', hasServiceWorker = false } = {}) {
  page = await (await openProfile())();
  await page.clock.install({ time: START_MS - HOUR_MS });
  await page.clock.pauseAt(START_MS);
  await page.evaluate(startNotifier, { permission, hasServiceWorker });
}

const callNotifier = (...call) =>
  page.evaluate(([method, parameter]) => window.notifier[method](parameter), call);
const readGlobal = (name) => page.evaluate((key) => JSON.parse(JSON.stringify(window[key])), name);
const expectShownTags = (tags) =>
  waitUntil(async () => expect((await readGlobal('shown')).map(({ tag }) => tag)).toEqual(tags));

// During sleep the time passes and the timers stand still. One then fires within 15 s.
async function sleepUntil(timeMs) {
  await page.clock.setSystemTime(timeMs);
  await page.clock.runFor(15_000);
}

test('a request fires once at its time, unless it was replaced or cancelled', async () => {
  await openPage();
  const laterRequest = createTestRequest('replaced', createDateTrigger(START_MS + 30 * DAY_MS));
  for (const id of ['fired', 'replaced', 'cancelled']) {
    await callNotifier('schedule', createTestRequest(id, SOON));
  }
  await callNotifier('schedule', laterRequest);
  await callNotifier('cancel', 'cancelled');
  await page.clock.runFor(3 * MINUTE_MS);
  expect(await readGlobal('deliveries')).toEqual([['fired', SOON.fireAt]]);
  expect(await callNotifier('listPending')).toStrictEqual([laterRequest]);
  await expectShownTags(['fired']);
});

test('a null trigger and a date that has just passed fire at once', async () => {
  await openPage();
  await callNotifier('schedule', createTestRequest('a', null));
  await callNotifier('schedule', createTestRequest('b', createDateTrigger(START_MS - 1000)));
  await expectShownTags(['a', 'b']);
  expect(await callNotifier('listPending')).toEqual([]);
});

test('after sleep, only a request under 5 minutes late fires', async () => {
  await openPage();
  const wakeMs = Date.parse('2027-03-30T05:32:00Z');
  await callNotifier(
    'schedule',
    createTestRequest('old', createDateTrigger(wakeMs - 6 * MINUTE_MS)),
  );
  await callNotifier('schedule', createTestRequest('new', createDateTrigger(wakeMs - MINUTE_MS)));
  await callNotifier(
    'schedule',
    createTestRequest('later', createDateTrigger(wakeMs + 60 * MINUTE_MS)),
  );
  await sleepUntil(wakeMs);
  await expectShownTags(['new']);
  expect((await callNotifier('listPending')).map(({ id }) => id)).toEqual(['later']);
});

test('a due request whose timer is late is not lost to a cancellation', async () => {
  await openPage();
  await callNotifier('schedule', createTestRequest('a', SOON));
  await page.clock.setSystemTime(SOON.fireAt + 200);
  await callNotifier('cancel', 'a');
  await expectShownTags(['a']);
});

test('without permission, only subscribers learn of a delivery', async () => {
  await openPage({ permission: 'default' });
  expect(await callNotifier('permissionState')).toBe('undetermined');
  await callNotifier('schedule', createTestRequest('before', null));
  expect(await callNotifier('requestPermission')).toBe('granted');
  await callNotifier('schedule', createTestRequest('after', null));
  await expectShownTags(['after']);
  expect(await readGlobal('deliveries')).toHaveLength(2);

  await page.evaluate(() => delete window.Notification);
  expect(await callNotifier('requestPermission')).toBe('unavailable');
});

test.each([true, false])('shows and dismisses; hasServiceWorker: %s', async (hasServiceWorker) => {
  await openPage({ hasServiceWorker });
  await callNotifier('schedule', createTestRequest('alarm@1', null, ALARM_FIELDS));
  await callNotifier('schedule', createTestRequest('mail@1', null, { kind: 'mail' }));
  await expectShownTags(['alarm@1', 'mail@1']);
  const [alarm, mail] = await readGlobal('shown');
  expect(alarm).toMatchObject({ silent: true, requireInteraction: true });
  expect(mail).toMatchObject({ silent: null, requireInteraction: false });
  expect(alarm.actions?.map(({ title }) => title)).toEqual(
    hasServiceWorker ? ['Snooze', 'Stop'] : undefined,
  );

  await callNotifier('dismiss', 'alarm');
  await expectShownTags(['mail@1']);
  await callNotifier('dismiss');
  await expectShownTags([]);
});

test("a click and the service worker's messages reach the response handler", async () => {
  await openPage();
  const request = createTestRequest('a', null);
  await callNotifier('schedule', request);
  await expectShownTags(['a']);
  await page.evaluate(() => {
    const [notification] = window.shown;
    notification.onclick();
    for (const type of ['other', 'notificationResponse']) {
      const data = { type, action: 'done', request: notification.data };
      navigator.serviceWorker.dispatchEvent(new MessageEvent('message', { data }));
    }
  });
  expect(await readGlobal('responses')).toEqual([
    { action: 'open', request },
    { action: 'done', request },
  ]);
  await expectShownTags([]);
});
