import { requestNotificationPermission, selectNotificationStatus } from '@daysheaf/store';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext.js';
import { useReportingDispatch } from './useReportingDispatch.js';

/**
 * @returns {{severity: string, message: string, action?: {label: string, onPress: Function}} | null}
 *   What keeps this device from showing notifications, and its remedy.
 */
export function usePermissionProblem() {
  const dispatch = useReportingDispatch();
  const { isInPage, openSettings } = useServices().notifier;
  const { permission, hasSchedulingFailed } = useSelector(selectNotificationStatus);

  if (permission === 'undetermined') {
    return {
      severity: isInPage ? 'info' : 'warning',
      message: isInPage
        ? 'Allow notifications to see them while you’re in another window.'
        : 'Allow notifications, or nothing rings while Daysheaf is closed.',
      action: { label: 'Allow', onPress: () => dispatch(requestNotificationPermission()) },
    };
  }
  if (permission === 'denied' && isInPage) {
    return {
      severity: 'warning',
      message:
        'Notifications are blocked, so they show only inside this tab. Allow them in your browser’s site settings, at the left of the address bar.',
    };
  }
  if (permission === 'denied') {
    return {
      severity: 'warning',
      message: 'Notifications are off, so nothing rings while Daysheaf is closed.',
      action: { label: 'Open settings', onPress: () => dispatch(() => openSettings()) },
    };
  }
  if (permission === 'unavailable') {
    return { severity: 'info', message: 'This browser shows notifications only inside this tab.' };
  }
  const message = 'Some notifications couldn’t be set on this device. Daysheaf keeps trying.';
  return hasSchedulingFailed ? { severity: 'error', message } : null;
}
