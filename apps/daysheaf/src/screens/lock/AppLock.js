import { selectActiveNoteKeys, selectProfile, selectSession } from '@daysheaf/store';
import { CoveredContext, PrivacyCover, useToastSuppression } from '@daysheaf/ui';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { AppLockContext } from '../../context/AppLockContext.js';
import { useServices } from '../../context/ServicesContext.js';
import HideableLayer from '../../shared/HideableLayer.js';
import { createLazyModule } from '../../shared/lazyModules.js';
import LockScreen from './LockScreen.js';
import PasscodeOffer from './PasscodeOffer.js';
import { useBackgroundTimeout } from './useBackgroundTimeout.js';

const LOCK_MESSAGE = { type: 'appLocked' };

const { loadModule: loadFlows } = createLazyModule(() => import('./flows/index.js'));

const selectIsLockRequested = (state) =>
  selectSession(state).status === 'signedIn' && selectProfile(state).lockEnabled;
const selectHasPasscode = (state) => selectActiveNoteKeys(state).length > 0;

/**
 * Hides `children` at launch and after `LOCK_TIMEOUT_MS` in the background until the user
 * authenticates. They stay mounted, so no input is lost. A device stays open while it has no screen
 * lock and the account no passcode. Outside the foreground a cover lies over the app, so that the
 * first frame after a return shows nothing either.
 */
const AppLock = ({ children }) => {
  const { localAuthentication, screenProtection, tabCoordinator } = useServices();
  const isRequested = useSelector(selectIsLockRequested);
  const hasPasscode = useSelector(selectHasPasscode);
  const [isSupported, setIsSupported] = useState();
  const [isLocked, setIsLocked] = useState(isRequested);
  const isEnabled = isRequested && (hasPasscode || isSupported !== false);
  if (isLocked && !isEnabled) setIsLocked(false);

  const { isInBackground, restartTimeout } = useBackgroundTimeout(() => setIsLocked(true));
  useEffect(() => {
    if (!isInBackground) localAuthentication.isAvailable().then(setIsSupported);
  }, [localAuthentication, isInBackground]);
  useEffect(
    () => tabCoordinator.subscribe(({ type }) => type === LOCK_MESSAGE.type && setIsLocked(true)),
    [tabCoordinator],
  );

  const [protectorCount, setProtectorCount] = useState(0);
  const [isInactive, setIsInactive] = useState(false);
  const isProtected = isEnabled || protectorCount > 0;
  const isCovered = isProtected && !isLocked && (isInBackground || isInactive);
  useEffect(
    () => (isProtected ? screenProtection.enable(setIsInactive) : undefined),
    [screenProtection, isProtected],
  );
  useToastSuppression(isLocked || isCovered);

  const protectScreen = useCallback(() => {
    setProtectorCount((count) => count + 1);
    return () => setProtectorCount((count) => count - 1);
  }, []);
  const appLock = useMemo(() => {
    const lockApp = () => {
      setIsLocked(true);
      tabCoordinator.broadcast(LOCK_MESSAGE);
    };
    return { isLocked, isEnabled, isSupported, lockApp, protectScreen, loadFlows };
  }, [isLocked, isEnabled, isSupported, protectScreen, tabCoordinator]);

  const unlockApp = () => {
    // Android's prompt can count as the background, and report the return only after its result.
    restartTimeout();
    setIsLocked(false);
  };

  return (
    <AppLockContext value={appLock}>
      <CoveredContext value={isCovered}>
        <HideableLayer isHidden={isLocked}>
          {children}
          {isRequested && <PasscodeOffer hasPasscode={hasPasscode} />}
        </HideableLayer>
        {isLocked && (hasPasscode || isSupported) && (
          <LockScreen isInBackground={isInBackground} onUnlock={unlockApp} />
        )}
        <PrivacyCover />
      </CoveredContext>
    </AppLockContext>
  );
};

export default AppLock;
