import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createScreenWakeLock } from './createScreenWakeLock.js';
import { createSoundPlayer } from './createSoundPlayer.js';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const logger = { warn: jest.fn() };
const flushPromises = () => new Promise(setImmediate);

beforeEach(() => jest.resetAllMocks());

describe('soundPlayer', () => {
  const callbacks = { onBlocked: jest.fn(), onEnd: jest.fn() };
  let player;
  const sendStatus = (status) => player.addListener.mock.lastCall[1](status);

  async function playSound(options) {
    const stopSound = createSoundPlayer(logger).play('bells', { ...callbacks, ...options });
    await flushPromises();
    return stopSound;
  }

  beforeEach(() => {
    const methodNames = ['addListener', 'pause', 'play', 'release', 'remove'];
    player = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
    createAudioPlayer.mockReturnValue(player);
    setAudioModeAsync.mockResolvedValue();
  });

  test('loops, also in silent mode, until it is stopped', async () => {
    const stopSound = await playSound({ isLooping: true });
    expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
    expect(player.loop).toBe(true);
    expect(player.play).toHaveBeenCalledTimes(1);
    sendStatus({ didJustFinish: true });
    expect(player.pause).not.toHaveBeenCalled();
    stopSound();
    stopSound();
    expect(player.release).toHaveBeenCalledTimes(1);
    expect(callbacks.onEnd).not.toHaveBeenCalled();
  });

  test.each([
    [{ didJustFinish: true }, 'onEnd'],
    [{ error: 'The file did not load.' }, 'onBlocked'],
  ])('the status %j calls %s and releases the player', async (status, callbackName) => {
    await playSound();
    sendStatus(status);
    expect(callbacks[callbackName]).toHaveBeenCalledTimes(1);
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  test('a sound that is stopped at once never starts', async () => {
    createSoundPlayer(logger).play('bells')();
    await flushPromises();
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  test('plays although the audio mode cannot be set', async () => {
    setAudioModeAsync.mockRejectedValue(new Error('The session is busy.'));
    await playSound();
    expect(player.play).toHaveBeenCalledTimes(1);
  });
});

test('screenWakeLock releases only the tag of its holder, and logs a failure', async () => {
  activateKeepAwakeAsync.mockResolvedValueOnce().mockRejectedValueOnce(new Error('No activity.'));
  const screenWakeLock = createScreenWakeLock(logger);
  const releaseFirst = screenWakeLock.acquire();
  screenWakeLock.acquire();
  releaseFirst();
  await flushPromises();
  const [firstCall, secondCall] = activateKeepAwakeAsync.mock.calls;
  expect(firstCall).not.toEqual(secondCall);
  expect(deactivateKeepAwake.mock.calls).toEqual([firstCall]);
  expect(logger.warn).toHaveBeenCalledTimes(1);
});
