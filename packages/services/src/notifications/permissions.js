import { Platform } from 'react-native';
import { hasBlockedChannel } from './channels.js';

/**
 * @param {import('expo-notifications').NotificationPermissionsStatus} permission
 * @returns {Promise<'granted' | 'denied' | 'undetermined'>} `denied` also if alarms would be silent.
 */
export async function getPermissionState({ status, granted, canAskAgain, ios }) {
  if (Platform.OS === 'ios') {
    return status === 'granted' && ios?.allowsSound === false ? 'denied' : status;
  }
  if (status === 'granted') return (await hasBlockedChannel()) ? 'denied' : 'granted';
  // The status is `denied` before the first prompt too, and `granted` is only the runtime permission.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}
