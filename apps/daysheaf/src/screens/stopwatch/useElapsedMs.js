import { correctClockRollback, getElapsedMs } from '@daysheaf/core/stopwatch';
import { useLayoutEffect, useRef } from 'react';
import { useIsScreenVisible } from '../../shared/useIsScreenVisible.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import { useTickingValue } from '../../shared/useTickingValue.js';
import { storedStopwatch } from './storedStopwatch.js';

/**
 * Renders the caller in each frame while `stopwatch` runs and is visible. If the clock has been set
 * backwards, it stores a correction before the frame is painted.
 * @returns {number}
 */
export function useElapsedMs(stopwatch) {
  const dispatch = useReportingDispatch();
  const isVisible = useIsScreenVisible();
  const nowMs = useTickingValue(
    (timeMs) => timeMs,
    () => (stopwatch.startedAt === null ? null : 0),
  );

  const readingRef = useRef({});
  useLayoutEffect(() => {
    if (!isVisible) return;
    const reading = readingRef.current;
    readingRef.current = { stopwatch, nowMs };
    const previousNowMs = reading.stopwatch === stopwatch ? reading.nowMs : nowMs;
    const corrected = correctClockRollback(stopwatch, nowMs, previousNowMs);
    if (corrected !== stopwatch) dispatch(storedStopwatch.update(() => corrected));
  }, [dispatch, isVisible, nowMs, stopwatch]);

  return getElapsedMs(stopwatch, nowMs);
}
