import { CHIME_SOUND, MINUTE_MS } from '@daysheaf/config';
import { listDueRequests } from '@daysheaf/core/notifications';
import { selectNotifiesInApp } from '../notificationSelectors.js';
import { dueRequests } from '../storedValues.js';

const CHECKED_AT_KEY = 'notificationsCheckedAt';
const MAX_ON_TIME_DELAY_MS = 2 * MINUTE_MS;
const MAX_REQUEST_COUNT = 100;

/**
 * Updates `selectDueNotifications` where the system does not show notifications: in a browser, and
 * on a phone without permission. It chimes for those that are on time.
 * @param {object} input From `readPlannerInput`.
 * @returns {Function} A thunk.
 */
export function collectDueRequests(input) {
  return async (dispatch, getState, { services, runtime }) => {
    const { nowMs, isOpen } = input;
    const { scope } = runtime.replica;
    const isShownInApp = selectNotifiesInApp(getState(), services.notifier);
    const [storedTime] = await scope.getMany([CHECKED_AT_KEY]);
    const newRequests = (isShownInApp ? listDueRequests(input, Number(storedTime ?? nowMs)) : [])
      .filter(({ kind }) => kind !== 'mail')
      .map((request) => ({
        ...request,
        isMissed: nowMs - request.trigger.fireAt > MAX_ON_TIME_DELAY_MS,
      }));

    function mergeRequests(requests) {
      const openRequests = requests.filter(
        ({ kind, scheduleId, data }) => kind === 'alarm' || isOpen(scheduleId, data.occurrenceAt),
      );
      const entries = [...openRequests, ...newRequests].map((item) => [item.scheduleId, item]);
      return [...new Map(entries).values()]
        .sort((left, right) => left.trigger.fireAt - right.trigger.fireAt)
        .slice(-MAX_REQUEST_COUNT);
    }

    if (newRequests.some(({ isMissed }) => !isMissed)) services.soundPlayer.play(CHIME_SOUND);
    await dispatch(dueRequests.update(mergeRequests));
    const checkedAt = isShownInApp ? String(nowMs) : null;
    if (checkedAt !== storedTime) await scope.update([], () => ({ [CHECKED_AT_KEY]: checkedAt }));
  };
}
