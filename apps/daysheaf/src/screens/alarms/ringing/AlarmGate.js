import {
  answerAlarm,
  selectClock,
  selectCurrentRing,
  selectNotificationSettings,
  selectRings,
} from '@daysheaf/store';
import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../../context/ServicesContext.js';
import RingLayer from '../../../shared/RingLayer.js';
import RingingScreen from './RingingScreen.js';

// At launch this precedes `selectCurrentRing`, which waits for the tab to lead.
const selectIsRingDue = (state) =>
  selectNotificationSettings(state).alarms &&
  selectRings(state)[0]?.ringAt <= selectClock(state).nowMs;

/** Replaces the app with a sounding alarm. */
const AlarmGate = ({ children }) => {
  const dispatch = useDispatch();
  const { logger } = useServices();
  const ring = useSelector(selectCurrentRing, shallowEqual);
  const isRingDue = useSelector(selectIsRingDue);
  const [lastAnswer, setLastAnswer] = useState(null);
  const ringKey = ring && `${ring.alarm.id}@${ring.ringAt}`;
  const answer = lastAnswer?.ringKey === ringKey ? lastAnswer : null;
  const isRinging = ring !== null && (!answer || answer.hasSnoozeFailed);

  // The ring ends at the press, so Stop works even if the code that stores the answer cannot load.
  const answerRing = async (action) => {
    setLastAnswer({ ringKey, hasSnoozeFailed: false });
    try {
      await dispatch(answerAlarm(ring, action));
    } catch (error) {
      logger.warn('alarms.answerFailed', error);
      setLastAnswer({ ringKey, hasSnoozeFailed: action === 'snooze' });
    }
  };

  const view = isRinging && (
    <RingingScreen
      key={ringKey}
      ring={ring}
      hasSnoozeFailed={answer !== null}
      onAnswer={answerRing}
    />
  );
  return (
    <RingLayer view={view} defersPrompt={ring ? isRinging : isRingDue}>
      {children}
    </RingLayer>
  );
};

export default AlarmGate;
