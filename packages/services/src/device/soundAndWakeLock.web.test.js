import { ALARM_SOUNDS } from '@daysheaf/config';
import { registerBrowser } from '../testSupport/browserPages.js';
import { waitUntil } from '../testSupport/waitUntil.js';

const openProfile = registerBrowser([
  'device/createScreenWakeLock.web.js',
  'device/createSoundPlayer.web.js',
]);

let page;

const expectEvents = (events) =>
  waitUntil(async () => expect(await page.evaluate(() => window.events)).toEqual(events));

beforeEach(async () => {
  page = await (await openProfile())();
  await page.evaluate(() => {
    window.events = [];
    const addEvent = (eventName) => void window.events.push(eventName);
    window.logger = { info: addEvent, warn: addEvent };
  });
});

describe('soundPlayer', () => {
  beforeEach(() =>
    page.evaluate(() => {
      const player = window.adapters.createSoundPlayer(window.logger);
      window.Audio = new Proxy(Audio, { construct: (Target) => (window.audio = new Target()) });
      window.playSound = (soundId, isLooping) =>
        player.play(soundId, {
          isLooping,
          onBlocked: () => window.events.push('blocked'),
          onEnd: () => window.events.push('end'),
        });
    }),
  );

  test.each(ALARM_SOUNDS)('loops $id until it is stopped', async ({ id }) => {
    await page.evaluate((soundId) => void (window.stopSound = window.playSound(soundId, true)), id);
    await page.waitForFunction(() => window.audio.currentTime > 0);
    const state = await page.evaluate(() => {
      window.stopSound();
      const { duration, loop, paused } = window.audio;
      return { duration, loop, paused };
    });
    expect(state).toEqual({ duration: 28, loop: true, paused: true });
    await expectEvents([]);
  });

  test('reports the end of a sound, but not of one stopped while it loaded', async () => {
    await page.evaluate(() => {
      window.playSound('chime')();
      window.stoppedAudio = window.audio;
      window.playSound('chime');
    });
    await expectEvents(['end']);
    expect(await page.evaluate(() => window.stoppedAudio.played.length)).toBe(0);
  });

  test('reports a refusal without a gesture as a block', async () => {
    await page.evaluate(() => {
      window.playSound('bells', true);
      window.audio.play = () => Promise.reject(new DOMException('', 'NotAllowedError'));
    });
    await expectEvents(['blocked']);
  });

  test.each([404, 200])(
    'reports a block for a non-audio response %i, and retries',
    async (status) => {
      await page.evaluate((responseStatus) => {
        const { fetch } = window;
        window.fetch = async () => new Response('<html>', { status: responseStatus });
        window.playSound('chime', true);
        window.fetch = fetch;
      }, status);
      await expectEvents(['sound.playFailed', 'blocked']);
      await page.evaluate(() => void window.playSound('chime'));
      await expectEvents(['sound.playFailed', 'blocked', 'end']);
    },
  );
});

describe('screenWakeLock', () => {
  const setVisibility = (value) =>
    page.evaluate((visibilityState) => {
      Object.defineProperty(document, 'visibilityState', {
        value: visibilityState,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  test('requests the lock again when the tab is visible, until it is released', async () => {
    await page.evaluate(() => {
      let lockCount = 0;
      navigator.wakeLock.request = async () => {
        const lockNumber = ++lockCount;
        window.events.push(`request ${lockNumber}`);
        return { release: async () => window.events.push(`release ${lockNumber}`) };
      };
      window.releaseLock = window.adapters.createScreenWakeLock(window.logger).acquire();
    });
    await setVisibility('hidden');
    await setVisibility('visible');
    await page.evaluate(() => window.releaseLock());
    await setVisibility('visible');
    await expectEvents(['request 1', 'request 2', 'release 1', 'release 2']);
  });

  test('does not throw when the browser refuses the lock or lacks the API', async () => {
    await page.evaluate(() => {
      const screenWakeLock = window.adapters.createScreenWakeLock(window.logger);
      navigator.wakeLock.request = () => Promise.reject(new DOMException('', 'NotAllowedError'));
      screenWakeLock.acquire()();
      delete Navigator.prototype.wakeLock;
      screenWakeLock.acquire()();
    });
    await expectEvents(['screenWakeLock.failed']);
  });
});
