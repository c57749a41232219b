import {
  selectAccess,
  selectHasCompletedFirstPull,
  selectUserPreference,
  setUserPreference,
} from '@daysheaf/store';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useAppLock } from '../../context/AppLockContext.js';
import { useLockFlow } from '../../shared/useLockFlow.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';

const DECLINED_PREFERENCE = 'hasDeclinedPasscode';

const selectIsAccountReady = (state) =>
  selectHasCompletedFirstPull(state) && selectAccess(state) === 'granted';

/**
 * Leads a user who wants the app lock to its passcode. A device with a screen lock asks until the
 * user declines. One without asks at each launch, since it cannot lock otherwise.
 */
const PasscodeOffer = ({ hasPasscode }) => {
  const dispatch = useReportingDispatch();
  const { isLocked, isSupported } = useAppLock();
  const { runFlow, stepView } = useLockFlow();
  const isAccountReady = useSelector(selectIsAccountReady);
  const hasDeclined = useSelector((state) => selectUserPreference(state, DECLINED_PREFERENCE));
  const needsPasscode = !hasPasscode && (isSupported === false || (isSupported && !hasDeclined));
  const isDue = needsPasscode && isAccountReady && !isLocked;
  const hasOfferedRef = useRef(false);

  const offerPasscode = useEffectEvent(async () => {
    const isAccepted = await runFlow('offerPasscode', { isSupported });
    if (isAccepted === false) dispatch(setUserPreference(DECLINED_PREFERENCE, true));
  });
  useEffect(() => {
    if (!isDue || hasOfferedRef.current) return;
    hasOfferedRef.current = true;
    offerPasscode();
  }, [isDue]);

  return stepView;
};

export default PasscodeOffer;
