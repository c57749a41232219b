import { LOCK_TIMEOUT_MS } from '@daysheaf/config';
import { selectProfile, selectSession } from '@daysheaf/store';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { AppLockContext } from '../../context/AppLockContext.js';
import { useServices } from '../../context/ServicesContext.js';
import HideableLayer from '../../shared/HideableLayer.js';
import LockScreen from './LockScreen.js';

const selectIsLockRequested = (state) =>
  selectSession(state).status === 'signedIn' && selectProfile(state).lockEnabled;

/**
 * Hides `children` at launch and after `LOCK_TIMEOUT_MS` in the background until the user
 * authenticates. They stay mounted, so no input is lost. A device without any lock stays open.
 */
const AppLock = ({ children }) => {
  const { appLifecycle, clock, localAuthentication } = useServices();
  const isRequested = useSelector(selectIsLockRequested);
  const [isSupported, setIsSupported] = useState();
  const [isLocked, setIsLocked] = useState(isRequested);
  const isEnabled = isRequested && isSupported !== false;
  if (isLocked && !isEnabled) setIsLocked(false);

  useEffect(() => {
    const checkSupport = () => localAuthentication.isAvailable().then(setIsSupported);
    let backgroundStartMs = null;
    checkSupport();
    return appLifecycle.subscribe((state) => {
      if (state === 'background') {
        backgroundStartMs ??= clock.now();
        return;
      }
      if (backgroundStartMs === null) return;
      // A negative duration means that the clock was set back.
      const durationMs = clock.now() - backgroundStartMs;
      if (durationMs >= LOCK_TIMEOUT_MS || durationMs < 0) setIsLocked(true);
      backgroundStartMs = null;
      checkSupport();
    });
  }, [appLifecycle, clock, localAuthentication]);

  const appLock = useMemo(
    () => ({ isSupported, isEnabled, lockApp: () => setIsLocked(true) }),
    [isSupported, isEnabled],
  );

  return (
    <AppLockContext value={appLock}>
      <HideableLayer isHidden={isLocked}>{children}</HideableLayer>
      {isLocked && isSupported && <LockScreen onUnlock={() => setIsLocked(false)} />}
    </AppLockContext>
  );
};

export default AppLock;
