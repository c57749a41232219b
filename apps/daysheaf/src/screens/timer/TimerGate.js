import { isTimerRinging } from '@daysheaf/core/timerState';
import {
  selectClock,
  selectCurrentRing,
  selectNotificationStatus,
  selectTimerNotifications,
} from '@daysheaf/store';
import { useEffect, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import RingLayer from '../../shared/RingLayer.js';
import { NOTIFICATION_ID_PREFIX, selectTimers } from './timerSelectors.js';

const selectRingingTimers = (state) =>
  selectTimers(state).filter((timer) => isTimerRinging(timer, selectClock(state).nowMs));

// An alarm goes first, so that two sounds never play at once.
const selectMayRing = (state) =>
  selectNotificationStatus(state).isLeader && !selectCurrentRing(state);

const selectNeedsCode = (state) =>
  selectTimers(state).length > 0 ||
  selectTimerNotifications(state).some(({ id }) => id.startsWith(NOTIFICATION_ID_PREFIX));

// Loads the code once there is a timer. Each tick of the clock repeats a failed load.
function useTimerCode() {
  const { logger } = useServices();
  const [code, setCode] = useState(null);
  const retryKey = useSelector((state) => !code && selectNeedsCode(state) && selectClock(state));
  useEffect(() => {
    if (!retryKey) return;
    import('./lazyComponents.js').then(setCode, (error) => logger.warn('timer.loadFailed', error));
  }, [logger, retryKey]);
  return code;
}

/** Replaces the app with a ringing timer, and keeps the timers' notifications in step. */
const TimerGate = ({ children }) => {
  const code = useTimerCode();
  const timers = useSelector(selectRingingTimers, shallowEqual);
  const isRingDue = timers.length > 0;
  const isRinging = useSelector((state) => isRingDue && selectMayRing(state));
  return (
    <>
      <RingLayer
        view={code && isRinging && <code.RingingTimer timers={timers} />}
        defersPrompt={isRingDue}
      >
        {children}
      </RingLayer>
      {code && <code.TimerReconciler />}
    </>
  );
};

export default TimerGate;
