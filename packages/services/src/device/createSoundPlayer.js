import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { getSoundAsset } from './soundAssets.js';

/**
 * @typedef {object} SoundPlayer
 * @property {(soundId: string, options?: {isLooping?: boolean, onBlocked?: () => void, onEnd?: () => void}) => () => void} play
 *   Never throws, and returns the function that stops the sound. `onBlocked` reports that it could
 *   not start: a browser wants a gesture first, or the file did not load. Without `onBlocked`,
 *   `onEnd` reports that too. Neither is called after a stop.
 */

const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'duckOthers' };

/**
 * Creates the adapter for expo-audio.
 * @param {import('../createLogger.js').Logger} logger
 * @returns {SoundPlayer}
 */
export function createSoundPlayer(logger) {
  const logFailure = (error) => logger.warn('sound.playFailed', error);
  return {
    play(soundId, { isLooping = false, onBlocked, onEnd } = {}) {
      let player;
      let subscription;
      let isStopped = false;

      function stopPlayback() {
        if (isStopped) return;
        isStopped = true;
        try {
          subscription?.remove();
          player?.pause();
          player?.remove();
          player?.release();
        } catch (error) {
          logFailure(error);
        }
      }

      function finishPlayback(callback) {
        if (isStopped) return;
        stopPlayback();
        callback?.();
      }

      function handleFailure(error) {
        logFailure(error);
        finishPlayback(onBlocked ?? onEnd);
      }

      async function startPlayback() {
        await setAudioModeAsync(AUDIO_MODE).catch(logFailure);
        if (isStopped) return;
        player = createAudioPlayer(getSoundAsset(soundId));
        player.loop = isLooping;
        subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
          if (error) handleFailure(new Error(error));
          else if (didJustFinish && !isLooping) finishPlayback(onEnd);
        });
        player.play();
      }

      startPlayback().catch(handleFailure);
      return stopPlayback;
    },
  };
}
