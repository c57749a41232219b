import { selectRings } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';

/** @returns {object | undefined} The soonest `Ring` of all alarms that are on. */
export const useNextRing = () => useSelector((state) => selectRings(state)[0]);

/** @returns {string | null} The day and time of the next ring. */
export function useAlarmSummary() {
  const { formatInstant } = useFormatter();
  const ring = useNextRing();
  return ring ? formatInstant(ring.ringAt) : null;
}
