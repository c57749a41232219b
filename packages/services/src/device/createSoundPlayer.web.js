import { getSoundAsset } from './soundAssets.js';

// Safari cannot stream from the service worker's cache, which ignores Range headers.
async function createObjectUrl(soundId) {
  const response = await fetch(getSoundAsset(soundId));
  if (!response.ok) throw new Error(`The sound's response has status ${response.status}.`);
  return URL.createObjectURL(await response.blob());
}

/**
 * Creates a player on the Audio element. A sound is downloaded at its first use.
 * @param {import('../createLogger.js').Logger} logger
 * @returns {import('./createSoundPlayer.js').SoundPlayer}
 */
export function createSoundPlayer(logger) {
  const objectUrls = {};
  return {
    play(soundId, { isLooping = false, onBlocked, onEnd } = {}) {
      const audio = Object.assign(new Audio(), { loop: isLooping, onended: () => onEnd?.() });
      let isStopped = false;

      async function startPlayback() {
        objectUrls[soundId] ??= await createObjectUrl(soundId);
        if (isStopped) return;
        audio.src = objectUrls[soundId];
        await audio.play();
      }

      startPlayback().catch((error) => {
        if (isStopped) return;
        if (error.name !== 'NotAllowedError') {
          delete objectUrls[soundId];
          logger.warn('sound.playFailed', error);
        }
        (onBlocked ?? onEnd)?.();
      });
      return () => {
        isStopped = true;
        audio.pause();
      };
    },
  };
}
