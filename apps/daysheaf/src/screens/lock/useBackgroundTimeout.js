import { createLockTimer } from '@daysheaf/store';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';

/**
 * Calls `onTimeout` when the app returns from the background after its lock timer has expired.
 * `isInBackground` becomes false in the same render.
 * @param {() => void} onTimeout
 * @returns {{isInBackground: boolean, restartTimeout: () => void}}
 */
export function useBackgroundTimeout(onTimeout) {
  const { appLifecycle, clock } = useServices();
  const [isInBackground, setIsInBackground] = useState(false);
  const [timer] = useState(() => createLockTimer(clock));

  const handleStateChange = useEffectEvent((state) => {
    setIsInBackground(state === 'background');
    if (state === 'background') {
      timer.start();
      return;
    }
    if (timer.hasExpired()) onTimeout();
    timer.stop();
  });
  useEffect(() => appLifecycle.subscribe((state) => handleStateChange(state)), [appLifecycle]);

  return { isInBackground, restartTimeout: timer.restart };
}
