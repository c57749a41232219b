import { selectNotificationStatus, selectTimerNotifications } from '@daysheaf/store';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { storedTimers } from './timerSelectors.js';
import { reconcileTimers } from './timerThunks.js';

/**
 * Repairs what an interrupted write left, and removes timers that were stopped on a notification.
 * Only the leading tab does, so that tabs do not overwrite each other.
 */
const TimerReconciler = () => {
  const dispatch = useDispatch();
  const { logger } = useServices();
  const isLeader = useSelector((state) => selectNotificationStatus(state).isLeader);
  const timerState = useSelector(storedTimers.select);
  const notifications = useSelector(selectTimerNotifications);
  useEffect(() => {
    if (!isLeader) return;
    dispatch(reconcileTimers()).catch((error) => logger.warn('timer.reconcileFailed', error));
  }, [dispatch, logger, isLeader, timerState, notifications]);
  return null;
};

export default TimerReconciler;
