import { selectStepTimers, updateStepTimers } from '@daysheaf/store';
import isEqual from 'fast-deep-equal';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';

/** Sets and clears the notifications of timed steps as runs change, here or on another device. */
const StepTimerNotifications = () => {
  const dispatch = useReportingDispatch();
  const timers = useSelector(selectStepTimers, isEqual);
  useEffect(() => {
    dispatch(updateStepTimers());
  }, [dispatch, timers]);
  return null;
};

export default StepTimerNotifications;
