import { SECOND_MS } from '@daysheaf/config';
import { refreshPasscodeDelay } from '@daysheaf/store/lock';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

/** While `isActive`, counts down the milliseconds until the next passcode attempt is allowed. */
export function usePasscodeDelay(isActive) {
  const dispatch = useDispatch();
  const [delayMs, setDelayMs] = useState(0);
  useEffect(() => {
    if (!isActive) return undefined;
    // An attempt enforces the delay itself, and reports a storage failure.
    const refreshDelay = () =>
      dispatch(refreshPasscodeDelay()).then(setDelayMs, () => setDelayMs(0));
    refreshDelay();
    const timer = setInterval(refreshDelay, SECOND_MS);
    return () => clearInterval(timer);
  }, [dispatch, isActive]);
  return isActive ? delayMs : 0;
}
