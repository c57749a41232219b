import { selectHasPhone, selectIsOnPhone } from '@daysheaf/store';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext.js';

export const AWAITING_PHONE_TEXT = 'Not on your phone yet';

/**
 * @param {'alarms' | 'reminders' | 'tasks'} collection
 * @param {object | undefined} record
 * @returns {boolean} Whether this is a browser, and the user's phone has not planned this version.
 */
export function useIsAwaitingPhone(collection, record) {
  const { isInPage } = useServices().notifier;
  return useSelector(
    (state) =>
      isInPage && !!record && selectHasPhone(state) && !selectIsOnPhone(state, collection, record),
  );
}
