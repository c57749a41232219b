import { selectNotifiesInApp } from '@daysheaf/store';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext.js';

/**
 * Loops a ring's sound, unless the phone's notifications play it.
 * @param {string} soundId
 * @returns {{isBlocked: boolean, retryPlayback: () => void}} A browser blocks audio until a press
 *   or key, whose handler calls `retryPlayback`.
 */
export function useRingSound(soundId) {
  const { notifier, soundPlayer } = useServices();
  const notifiesInApp = useSelector((state) => selectNotifiesInApp(state, notifier));
  const [isBlocked, setIsBlocked] = useState(false);
  const shouldPlay = notifiesInApp && !isBlocked;

  useEffect(() => {
    if (!shouldPlay) return undefined;
    return soundPlayer.play(soundId, { isLooping: true, onBlocked: () => setIsBlocked(true) });
  }, [soundPlayer, soundId, shouldPlay]);

  return { isBlocked, retryPlayback: () => setIsBlocked(false) };
}
