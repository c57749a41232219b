import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

const FIRST_CHANNEL_API_LEVEL = 26;
// From level 33, USE_EXACT_ALARM is granted at installation and cannot be revoked.
const REVOCABLE_EXACT_ALARM_API_LEVELS = [31, 32];

async function openNotificationSettings() {
  await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
    extra: { 'android.provider.extra.APP_PACKAGE': applicationId },
  });
}

async function openExactAlarmSettings() {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${applicationId}`,
  });
}

/** @type {() => {openSettings: () => Promise<void>, openExactAlarmSettings?: () => Promise<void>}} */
export function createSettingsLinks() {
  if (Platform.OS !== 'android' || Platform.Version < FIRST_CHANNEL_API_LEVEL) {
    return { openSettings: () => Linking.openSettings() };
  }
  return {
    openSettings: openNotificationSettings,
    ...(REVOCABLE_EXACT_ALARM_API_LEVELS.includes(Platform.Version) && { openExactAlarmSettings }),
  };
}
