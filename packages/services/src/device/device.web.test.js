import { registerBrowser } from '../testSupport/browserPages.js';
import { waitUntil } from '../testSupport/waitUntil.js';

const openProfile = registerBrowser([
  'device/createLocalAuthentication.web.js',
  'device/createLocale.web.js',
  'device/createNetworkMonitor.web.js',
  'device/createTabCoordinator.web.js',
  'storage/createSecureStorage.web.js',
  'storage/createStorage.web.js',
]);

const openPage = async (contextOptions) => (await openProfile(contextOptions))();
const expectEvents = (page, events) =>
  waitUntil(async () => expect(await page.evaluate(() => window.events)).toEqual(events));

describe('tabCoordinator', () => {
  let openTab;

  beforeEach(async () => {
    openTab = await openProfile();
  });

  async function openCandidate({ visibilityState = 'visible' } = {}) {
    const tab = await openTab();
    await tab.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value });
      window.events = [];
      window.coordinator = window.adapters.createTabCoordinator();
      window.coordinator.subscribe((message) => window.events.push(message));
      window.releaseLeadership = window.coordinator.requestLeadership({
        onAcquire: () => window.events.push('acquire'),
        onLose: () => window.events.push('lose'),
      });
    }, visibilityState);
    if (visibilityState === 'visible') await expectEvents(tab, ['acquire']);
    return tab;
  }

  test('leadership moves to the tab that was opened or used last', async () => {
    const firstTab = await openCandidate();
    const secondTab = await openCandidate();
    await expectEvents(firstTab, ['acquire', 'lose']);

    await firstTab.keyboard.type('several keys');
    await expectEvents(firstTab, ['acquire', 'lose', 'acquire']);
    await expectEvents(secondTab, ['acquire', 'lose']);
  });

  test('a hidden tab takes over only when the leader closes', async () => {
    const leaderTab = await openCandidate();
    const hiddenTab = await openCandidate({ visibilityState: 'hidden' });
    expect((await hiddenTab.evaluate(() => navigator.locks.query())).pending).toHaveLength(1);
    await expectEvents(hiddenTab, []);

    await leaderTab.close();
    await expectEvents(hiddenTab, ['acquire']);
  });

  test('a frozen leader blocks no other tab, and learns of its loss when it resumes', async () => {
    const frozenTab = await openCandidate();
    const session = await frozenTab.context().newCDPSession(frozenTab);
    await session.send('Debugger.enable');
    const paused = new Promise((resolve) => session.once('Debugger.paused', resolve));
    const resumed = frozenTab.evaluate('debugger');
    await paused;

    await openCandidate();
    await session.send('Debugger.resume');
    await resumed;
    await expectEvents(frozenTab, ['acquire', 'lose']);
  });

  test('a released tab hands the lock back and competes no more', async () => {
    const firstTab = await openCandidate();
    const secondTab = await openCandidate();
    await secondTab.evaluate(() => window.releaseLeadership());
    await secondTab.keyboard.press('a');
    await expectEvents(firstTab, ['acquire', 'lose', 'acquire']);
    await expectEvents(secondTab, ['acquire']);
    expect((await secondTab.evaluate(() => navigator.locks.query())).pending).toEqual([]);
  });

  test('a broadcast reaches the other tabs only', async () => {
    const senderTab = await openCandidate();
    const receiverTab = await openCandidate({ visibilityState: 'hidden' });
    await senderTab.evaluate(() => window.coordinator.broadcast({ type: 'changed' }));
    await expectEvents(receiverTab, [{ type: 'changed' }]);
    await expectEvents(senderTab, ['acquire']);
  });
});

describe('localAuthentication', () => {
  const callMethod = (page, methodName) =>
    page.evaluate((name) => {
      const { createLocalAuthentication, createSecureStorage, createStorage } = window.adapters;
      return createLocalAuthentication(createSecureStorage(createStorage()))[name]();
    }, methodName);

  test('registers one credential, and then succeeds only for a verified user', async () => {
    const page = await openPage();
    const session = await page.context().newCDPSession(page);
    await session.send('WebAuthn.enable');
    expect(await callMethod(page, 'isAvailable')).toBe(false);

    const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
      options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true },
    });
    expect(await callMethod(page, 'isAvailable')).toBe(true);

    for (const isUserVerified of [true, true, false]) {
      await session.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
      expect(await callMethod(page, 'authenticate')).toBe(isUserVerified);
    }
    const { credentials } = await session.send('WebAuthn.getCredentials', { authenticatorId });
    expect(credentials).toHaveLength(1);
  });
});

test.each([
  ['en-US', 7, false],
  ['de-DE', 1, true],
])(
  'locale reads the week and the clock of %s',
  async (languageTag, firstWeekday, uses24HourClock) => {
    const page = await openPage({ locale: languageTag });
    expect(await page.evaluate(() => window.adapters.createLocale().getSettings())).toEqual({
      languageTag,
      firstWeekday,
      uses24HourClock,
    });
  },
);

test("networkMonitor follows the browser's connection", async () => {
  const page = await openPage();
  await page.evaluate(() => {
    const monitor = window.adapters.createNetworkMonitor();
    window.events = [];
    const unsubscribe = monitor.subscribe((isOnline) =>
      window.events.push([isOnline, monitor.isOnline()]),
    );
    const setOnline = (value) => {
      Object.defineProperty(navigator, 'onLine', { value, configurable: true });
      window.dispatchEvent(new Event(value ? 'online' : 'offline'));
    };
    setOnline(false);
    setOnline(true);
    unsubscribe();
    setOnline(false);
  });
  await expectEvents(page, [
    [false, false],
    [true, true],
  ]);
});

test("an update beyond the browser's quota rejects with storageFull and writes nothing", async () => {
  const page = await openPage();
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 200_000 });
  const outcome = await page.evaluate(async () => {
    const scope = window.adapters.createStorage().openScope('device');
    const incompressibleText = Array.from({ length: 100_000 }, Math.random).join();
    const error = await scope
      .update([], () => ({ small: '1', large: incompressibleText }))
      .catch((cause) => cause);
    return { reason: error?.reason, keys: await scope.getKeys() };
  });
  expect(outcome).toEqual({ reason: 'storageFull', keys: [] });
});
