import { EMPTY_TIMER_STATE, timerStateSchema } from '@daysheaf/core/timerState';
import { defineStoredValue, selectTimerNotifications } from '@daysheaf/store';

export const NOTIFICATION_ID_PREFIX = 'countdowns/';

export const storedTimers = defineStoredValue('countdowns', EMPTY_TIMER_STATE, timerStateSchema);

/** The id names the run, so that Stop on an old notification cannot end a later one. */
export const getNotificationId = ({ id, endAt }) => `${NOTIFICATION_ID_PREFIX}${id}/${endAt}`;

/** @type {(state: object) => object[]} The timers, without those stopped on their notification. */
export function selectTimers(state) {
  const stoppedIds = selectTimerNotifications(state).flatMap(({ id, isStopped }) =>
    isStopped ? id : [],
  );
  return storedTimers
    .select(state)
    .timers.filter((timer) => !stoppedIds.includes(getNotificationId(timer)));
}
